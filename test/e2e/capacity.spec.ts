import {addEntry, addEvent, addReservation, addTicket} from '../support/rows';
import {
  expectFigure,
  openDoorTab,
  scanByTyping,
  swipeIn,
  tapGa,
} from './steps/door';
import {button, fillIn, group, LAPTOP, signIn, text} from './support/actions';
import {expect, test} from './support/fixtures';

test('the counter keeps a capacity over all entrances and doors', async ({
  page,
  context,
  club,
  anotherDevice,
}) => {
  const ticket = await addTicket(club, await addEvent(club));
  await addEntry(club, {name: 'Andre Cole', comp: true});
  await addReservation(club, {name: 'Luis Diaz'});
  const counter = group(page, /^Inside: /);
  await signIn(page, await club.hire('door'));
  await scanByTyping(page, ticket.code);
  await expectFigure(page, 'Inside', 1);
  await expect(button(page, 'Out')).toHaveCount(0);

  const office = await anotherDevice({viewport: LAPTOP});
  await signIn(office, club.owner, 'settings/venue');
  await fillIn(office, {Capacity: '10'});
  await button(office, 'Save').click();
  await expectFigure(page, 'Inside', '1 of 10');
  await expect(button(page, 'Back in')).toBeDisabled();

  await openDoorTab(page, 'Guest list');
  await swipeIn(page, 'Andre Cole', 4);
  await openDoorTab(page, 'Reservations');
  await swipeIn(page, 'Luis Diaz', 3);
  await expectFigure(page, 'Inside', '8 of 10');
  await expect(counter).not.toContainText(/full/i);
  await office.goto('/app/door/ga');
  await tapGa(office, {men: 1});
  await expect(counter).toContainText('Nearly full');
  await tapGa(office, {women: 1});
  await expect(counter).toContainText('Full');

  await context.setOffline(true);
  await openDoorTab(page, 'GA');
  await button(page, 'Out').click({clickCount: 2});
  await expectFigure(page, 'Inside', '8 of 10');
  await expect(text(page, 'Offline count')).toBeVisible();
  await expectFigure(page, 'Counted', 2);
  await context.setOffline(false);
  await expectFigure(office, 'Inside', '8 of 10');

  await button(office, 'Back in').click();
  await expectFigure(page, 'Inside', '9 of 10');
  await expect(group(office, 'Tonight, all doors')).toContainText(
    'Attendance10',
  );
  await button(page, 'Remove a man').click();
  await expectFigure(office, 'Inside', '8 of 10');
  await expect(group(office, 'Tonight, all doors')).toContainText(
    'Attendance9',
  );
});

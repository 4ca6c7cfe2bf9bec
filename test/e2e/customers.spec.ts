import {admit, arrive, send} from '../support/operations';
import {addEntry, addEvent, addTicket} from '../support/rows';
import {fillReservation, saveReservation} from './steps/reservations';
import {
  answer,
  button,
  expectAccessible,
  field,
  group,
  heading,
  signIn,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a customer is found, banned, recognised by their number, and erased', async ({
  page,
  club,
}) => {
  const ana = {name: 'Ana Díaz', phone: '+12125550142'};
  const ticket = await addTicket(club, await addEvent(club), ana);
  await send(club.owner, admit(ticket), arrive(await addEntry(club, ana), 3));
  await addEntry(club, {name: 'Ben Okafor'});

  await signIn(page, club.owner, 'customers');
  await expect(group(page, 'Ben Okafor')).toBeVisible();
  await page.getByRole('searchbox').fill('555-0142');
  await expect(group(page, 'Ben Okafor')).toBeHidden();
  await group(page, 'Ana Díaz').click();
  await expect(tile(page, 'Visits')).toHaveAccessibleName(
    'Visits: 1, Last on Jan 15, 2027',
  );
  await expect(tile(page, 'Spend')).toContainText('$30');
  await expect(group(page, 'Friday Live')).toContainText('Checked in');
  await expect(group(page, 'Guest list')).toContainText('3 of 4 came');

  await button(page, 'Ban').click();
  await field(page, 'Reason').fill('Fight at the bar');
  await field(page, 'Ends after').fill('2027-02-01');
  await answer(page, 'Save');
  await expect(text(page, 'Banned through Feb 1, 2027')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/app/reservations/edit');
  await fillReservation(page, {Phone: '(212) 555-0142', 'Party size': '2'});
  await expect(text(page, 'Fight at the bar')).toBeVisible();
  await button(page, 'Use name').click();
  await saveReservation(page);
  await expect(group(page, 'Ana Díaz')).toContainText('Banned');

  await group(page, 'Ana Díaz').click();
  await button(page, 'Open the customer').click();
  await button(page, 'Erase personal details').click();
  await answer(page, 'Erase');
  await expect(heading(page, 'Erased guest')).toBeVisible();
  await expect(tile(page, 'Spend')).toContainText('$30');
  await expect(page.getByText(/Díaz|0142|Fight/)).toHaveCount(0);
});

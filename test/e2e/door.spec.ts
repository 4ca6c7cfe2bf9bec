import {addCover, addEntry, addEvent, addTicket} from '../support/rows';
import {friday, saturday} from '../support/times';
import {
  expectColour,
  expectFigure,
  expectOnline,
  expectPending,
  expectVerdict,
  openCharge,
  openDoorTab,
  scanResult,
  swipeIn,
  syncNow,
  takeCash,
  takeCashCover,
  tapGa,
} from './steps/door';
import {addParty, toggle} from './steps/guests';
import {createPromotion, expectPromotionUses, setCover} from './steps/pricing';
import {
  answer,
  button,
  expectAccessible,
  group,
  heading,
  signIn,
  swipe,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {connectPrinter, printedReceipts} from './support/printer';

test('check 2: a second scan is amber, with the first check-in time', async ({
  page,
  club,
  server,
  camera,
}) => {
  const event = await addEvent(club);
  const ticket = await addTicket(club, event, {name: 'Ana Díaz'});
  const refunded = await addTicket(club, event, {status: 'refunded'});
  await signIn(page, await club.hire('door', 'Dana'));
  server.clock.set(friday('23:10'));
  await syncNow(page);
  await expectAccessible(page);

  await camera.show(ticket.code);
  await expectColour(page, 'green');
  // The code is still in view, and an amber result would never clear.
  await expect(scanResult(page)).toBeHidden();
  await camera.show(refunded.code);
  await expectColour(page, 'red');
  await expectVerdict(page, 'Ticket was refunded');
  camera.clear();

  server.clock.set(friday('23:40'));
  await page.reload();
  await camera.show(ticket.code);
  await expectColour(page, 'amber');
  await expect(scanResult(page)).toContainText(
    /Already used.*Ana Díaz.*General.*First checked in at 23:10 by Dana/,
  );
  await expectAccessible(page);

  await camera.show('not one of our codes');
  await expectVerdict(page, 'Not a valid ticket');
  await expectFigure(page, 'Inside', 1);
});

test('check 3: two men and a woman cost 50 on Saturday at 01:30', async ({
  page,
  club,
  server,
}) => {
  await signIn(page, club.owner);
  await setCover(page);
  server.clock.set(friday('01:30'));
  await page.goto('/app/door/ga');
  await expect(text(page, 'Men $20.00 · Women $10.00')).toBeVisible();
  await expectAccessible(page);

  await takeCashCover(page, {men: 2, women: 1}, '$50.00');
  await takeCashCover(page, {women: 1}, '$10.00');
  await expectFigure(page, 'Counted', 4);
  await expectFigure(page, 'Charged', 4);

  server.clock.set(friday('02:01'));
  await syncNow(page);
  await openCharge(page);
  await expect(page.getByRole('dialog')).toContainText('No cover set');
  await expectFigure(page, 'Total', '$0.00');
});

test('check 4: a 50% promotion makes it 25, and is used once', async ({
  page,
  club,
  server,
}) => {
  await addCover(club);
  server.clock.set(friday('01:30'));
  await signIn(page, club.owner);
  await createPromotion(page);
  await page.goto('/app/door/ga');

  await tapGa(page, {men: 2, women: 1});
  await openCharge(page);
  await expectFigure(page, 'Total', '$50.00');
  await expectAccessible(page);
  await answer(page, 'Promotion: None');
  await page.getByRole('radio', {name: 'Half price'}).click();
  await takeCash(page, '$25.00');
  await takeCashCover(page, {men: 1}, '$20.00');
  await expectPromotionUses(page, 'Half price', '1 use');
});

test('check 5: three of a party of four arrive, and the dashboard counts them', async ({
  page,
  club,
}) => {
  await addCover(club);
  await addEntry(club, {name: 'Andre Cole'});
  await signIn(page, club.owner);
  await expect(tile(page, 'Guest list')).toContainText('0 arrived');
  await page.goto('/app/door/guests');
  const row = group(page, 'Andre Cole');

  await swipeIn(page, 'Andre Cole', 3);
  await expect(heading(page, 'Charge cover')).toBeVisible();
  await answer(page, 'Close');
  await expect(row).toContainText(/3 unpaid.*3\/4.*Partial/);
  await expectAccessible(page);

  await row.getByText('Andre Cole').click();
  await answer(page, 'Charge cover');
  await answer(page, 'All men');
  await answer(page, 'Increase Women');
  await takeCash(page, '$50.00');
  await expect(row).not.toContainText('unpaid');

  await swipe(row, 'left');
  await expect(row).toContainText('0/4');
  await swipeIn(page, 'Andre Cole', 3);
  await expectFigure(page, 'Arrived', 3);
  // Nothing more is due, so no Charge stands in the way.
  await button(page, 'Back to the office').click();
  await expect(tile(page, 'Guest list')).toContainText('3 arrived');
});

test('check 6: an all-time guest is on the next night with no arrivals', async ({
  page,
  club,
  server,
}) => {
  await addEntry(club, {name: 'Bianca Ross', comp: true});
  await signIn(page, await club.hire('host'), 'door');
  await expect(page.getByRole('tab')).toHaveText([
    'Guest list',
    'Reservations',
  ]);
  const row = group(page, 'Bianca Ross');

  await addParty(page, {name: 'One Night'});
  await swipeIn(page, 'One Night');
  await row.getByText('Bianca Ross').click();
  await answer(page, 'Edit');
  await toggle(page, 'All-time list');
  await answer(page, 'Save');
  await swipeIn(page, 'Bianca Ross', 3);
  await expect(row).toContainText(/All-time.*3\/4/);
  await expectFigure(page, 'Inside', 4);

  server.clock.set(friday('23:30'));
  await syncNow(page);
  await expect(button(page, 'Undo One Night')).toBeHidden();
  await swipe(row, 'left');
  await expect(text(page, 'Too late to undo')).toBeVisible();

  server.clock.set(saturday('22:00'));
  await syncNow(page);
  await expect(text(page, 'Sat, Jan 16')).toBeVisible();
  await expect(row).toContainText(/All-time.*0\/4/);
  await expect(group(page, 'One Night')).toBeHidden();
  await expectFigure(page, 'Inside', 0);
});

test('check 9: offline taps and cash are 2 pending, and then reach another device', async ({
  page,
  context,
  club,
  anotherDevice,
}) => {
  await addCover(club);
  const other = await anotherDevice();
  await signIn(other, club.owner, 'door?tab=ga');
  await signIn(page, await club.hire('door'));
  await openDoorTab(page, 'GA');

  await context.setOffline(true);
  await takeCashCover(page, {women: 3}, '$30.00');
  await expectPending(page, 2);
  await text(page, 'Offline – 2 pending').click();
  await expect(page.getByRole('dialog')).toContainText(
    /\$30\.00 in cash.*Counter taps.*Women 3/,
  );
  await expectAccessible(page);
  await answer(page, 'Close');
  await expectFigure(other, 'Women', 0);

  await context.setOffline(false);
  await expectOnline(page);
  for (const device of [page, other]) {
    await expectFigure(device, 'Women', 3);
    await expectFigure(device, 'Charged', 3);
  }
});

test('check 10: with no printer the sale is saved, and reprints later', async ({
  page,
  club,
}) => {
  await addEvent(club);
  await signIn(page, await club.hire('door'));
  await openDoorTab(page, 'GA');
  await button(page, 'Walk-up ticket').click();
  await answer(page, 'Increase Tickets');
  await takeCash(page, '$60.00');
  await expectFigure(page, 'Inside', 2);
  await expectFigure(page, 'Counted', 0);

  await button(page, 'Print').click();
  await expect(page.getByRole('alert')).toContainText('Receipt not printed');
  await expect
    .poll(() => club.rows('sales'))
    .toMatchObject([{status: 'paid', amountCents: 6000}]);

  await connectPrinter(page);
  await button(page, 'More').click();
  await button(page, /^Sales/).click();
  await group(page, 'Walk-up ticket').click();
  await button(page, 'Reprint').click();
  await expect
    .poll(() => printedReceipts(page))
    .toEqual([expect.stringMatching(/REPRINT.*Total \$60\.00.*QR .*QR /s)]);
});

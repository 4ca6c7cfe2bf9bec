import {sumBy} from 'es-toolkit';
import {FRIDAY, friday, SATURDAY} from '../support/times';
import {
  expectOnline,
  expectPending,
  openCharge,
  openDoorTab,
  scanByTyping,
  swipeIn,
  takeCash,
  takeCashCover,
  tapGa,
} from './steps/door';
import {
  buyTickets,
  connectPayments,
  createEvent,
  publishEvent,
} from './steps/events';
import {addParty} from './steps/guests';
import {createPromotion, setCover} from './steps/pricing';
import {expectRevenueByType, expectTile, openReports} from './steps/reports';
import {addTables, bookTable} from './steps/reservations';
import {answer, button, signIn} from './support/actions';
import {expect, test} from './support/fixtures';

test("check 11: after the other checks' steps, revenue by type is the sum of paid Sales", async ({
  page,
  context,
  club,
  server,
  anotherDevice,
}) => {
  await club.hire('server');
  server.clock.set(friday('01:30'));
  await signIn(page, club.owner);
  await setCover(page);
  await createPromotion(page);
  await connectPayments(page);
  await createEvent(page, {quantity: 3});
  const [code] = await buyTickets(
    await anotherDevice(),
    await publishEvent(page),
    {quantity: 2},
  );
  await addTables(page, {label: 'T1'});
  await page.goto('/app/reservations');
  await bookTable(page, {
    Name: 'Table Guest',
    'Party size': '4',
    Time: '23:00',
    Deposit: '250',
    table: 'T1',
    server: 'Test Server',
  });

  await page.goto('/app/door/scan');
  await scanByTyping(page, code);
  await scanByTyping(page, code, 'Already used');

  await openDoorTab(page, 'Guest list');
  await addParty(page, {name: 'List Guest', size: 4, allTime: true});
  await swipeIn(page, 'List Guest', 3);
  await answer(page, 'All women');
  await takeCash(page, '$30.00');

  await openDoorTab(page, 'GA');
  await tapGa(page, {men: 2, women: 1});
  await openCharge(page);
  await answer(page, 'Promotion: None');
  await page.getByRole('radio', {name: 'Half price'}).click();
  await takeCash(page, '$25.00');

  await context.setOffline(true);
  await takeCashCover(page, {women: 3}, '$30.00');
  await button(page, 'Walk-up ticket').click();
  await takeCash(page, '$30.00');
  await expectPending(page, 3);
  await context.setOffline(false);
  await expectOnline(page);

  await button(page, 'Back to the office').click();
  await openReports(page, FRIDAY, SATURDAY);
  await expectRevenueByType(page, {
    'Pre-sale tickets': '$60.00',
    'Guest list covers': '$30.00',
    'GA covers': '$55.00',
    'Walk-up tickets': '$30.00',
  });
  await expectTile(page, 'Revenue', '$175.00');
  const paid = (await club.rows('sales')).filter(
    ({status}) => status === 'paid',
  );
  expect(sumBy(paid, sale => sale.amountCents)).toBe(17_500);
});

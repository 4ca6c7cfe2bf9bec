import {receiptNumber} from '../../core/src/charges';
import {cashCover, send} from '../support/operations';
import {addCover, addEvent, addPromotion, addTicket} from '../support/rows';
import {openDoorTab, takeCashCover} from './steps/door';
import {
  answer,
  button,
  choose,
  expectAccessible,
  fillIn,
  group,
  LAPTOP,
  signIn,
  text,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {connectPrinter, printedReceipts} from './support/printer';

test('door staff reprint their own Sales offline, and a manager refunds it from their drawer', async ({
  page,
  context,
  club,
  anotherDevice,
}) => {
  const door = await club.hire('door');
  await addCover(club);
  await addTicket(club, await addEvent(club));
  const promotion = await addPromotion(club);
  const cover = cashCover(2, 1, 2500, {promotionId: promotion.id});
  await send(door, cover);
  await send(club.owner, cashCover(1, 0, 2000));

  const saleOf = amount => group(page, 'GA cover').filter({hasText: amount});
  await signIn(page, door);
  await connectPrinter(page);
  await openDoorTab(page, 'GA');
  await expect(text(page, '$20.00').first()).toBeVisible();
  await context.setOffline(true);
  await takeCashCover(page, {women: 1}, '$10.00');
  await button(page, 'More').click();
  await button(page, /^Sales/).click();
  await expect(group(page, 'GA cover')).toHaveCount(2);
  await expect(saleOf('$10.00')).toContainText('Waiting to sync');
  for (const amount of ['$25.00', '$10.00']) {
    await saleOf(amount).click();
    await button(page, 'Reprint').click();
    await page.goBack();
  }
  await expect.poll(() => printedReceipts(page)).toHaveLength(2);
  const [synced, queued] = await printedReceipts(page);
  expect(queued).toContain('Total $10.00');
  expect(synced.split('\n')).toEqual(
    expect.arrayContaining([
      'REPRINT',
      '2 × Cover, men $40.00',
      '1 × Cover, women $10.00',
      'Half price -$25.00',
      'Total $25.00',
      'Cashier Test Door',
    ]),
  );
  await context.setOffline(false);

  const office = await anotherDevice({viewport: LAPTOP});
  await signIn(office, club.owner, 'sales');
  await expect(group(office, 'Pre-sale ticket')).toBeVisible();
  await button(office, 'Filters').click();
  await choose(office, 'Paid by', 'Cash');
  await answer(office, 'Done');
  await expect(group(office, 'Pre-sale ticket')).toHaveCount(0);
  await fillIn(office, {'Receipt number': receiptNumber(cover.localId)});
  await expect(group(office, 'GA cover')).toHaveCount(1);
  await group(office, 'GA cover').click();
  await button(office, 'Refund').click();
  await fillIn(office, {Reason: 'Turned away'});
  await answer(office, 'Refund $25.00');
  await expect(text(office, 'by Test Owner · Turned away')).toBeVisible();
  await expectAccessible(office);

  expect(await club.rows('sales')).toContainEqual(
    expect.objectContaining({
      id: cover.localId,
      refundDrawerId: door.member.id,
    }),
  );
  await expect(saleOf('$25.00')).toContainText('Refunded');
  await expect(saleOf('$10.00')).toContainText('Paid');
});

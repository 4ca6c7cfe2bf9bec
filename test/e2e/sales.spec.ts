import {receiptNumber} from '../../core/src/charges';
import {cashCover, send} from '../support/operations';
import {addCover, addEvent, addPromotion, addTicket} from '../support/rows';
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

test('door staff reprint their own Sale offline, and a manager refunds it from their drawer', async ({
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

  await signIn(page, door, 'sales');
  await connectPrinter(page);
  await expect(group(page, 'GA cover')).toHaveCount(1);
  await context.setOffline(true);
  await group(page, 'GA cover').click();
  await button(page, 'Reprint').click();
  await expect.poll(() => printedReceipts(page)).toHaveLength(1);
  expect((await printedReceipts(page))[0].split('\n')).toEqual(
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
  await button(office, 'Filter sales').click();
  await choose(office, 'Paid by', 'Cash');
  await answer(office, 'Show sales');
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
  await expect(group(page, 'GA cover')).toContainText('Refunded');
});

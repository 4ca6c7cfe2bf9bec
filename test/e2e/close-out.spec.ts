import {sumBy} from 'es-toolkit';
import {admit, cashCover, send} from '../support/operations';
import {addCover, addEvent, addTicket} from '../support/rows';
import {FRIDAY, friday} from '../support/times';
import {downloadCsv, openReports} from './steps/reports';
import {
  answer,
  button,
  choose,
  expectAccessible,
  fillIn,
  group,
  signIn,
  text,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {connectPrinter, printedReceipts} from './support/printer';

const enterAmount = async (page, action, amount) => {
  await button(page, action).click();
  await fillIn(page, {Amount: amount});
  await answer(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
};

test('a manager closes the night, and a phone syncs late', async ({
  page,
  club,
  server,
}) => {
  const dana = await club.hire('door', 'Dana');
  const cover = await addCover(club);
  const ticket = await addTicket(club, await addEvent(club), {
    name: 'Zoë Díaz',
  });
  const refunded = cashCover(2, 0, 4000);
  await send(dana, admit(ticket), refunded, cashCover(318, 0, 636_000));
  await club.owner.post(`/sales/${refunded.localId}/refund`, {
    reason: 'Left at once',
    drawerMemberId: dana.member.id,
  });
  server.clock.set(friday('04:00'));
  await signIn(page, club.owner, 'close-out');
  await connectPrinter(page);

  await test.step('the drawer is counted 30 short', async () => {
    await group(page, 'Dana').click();
    await expect(text(page, 'Last synced Fri, Jan 15, 23:0')).toBeVisible();
    await expect(text(page, 'This phone has gone quiet')).toBeVisible();
    await enterAmount(page, 'Set float', '300');
    await enterAmount(page, 'Add a drop', '500');
    await button(page, 'Remove the $500.00 drop').click();
    await answer(page, 'Remove');
    await enterAmount(page, 'Add a drop', '5,000');
    await expect(group(page, 'Expected')).toContainText('$1,660.00');

    await button(page, 'Count and sign off').click();
    await fillIn(page, {'Cash counted': '1650', Note: 'Counted twice'});
    await send(dana, cashCover(1, 0, 2000));
    await expect(
      text(page, 'changed from $1,660.00 to $1,680.00'),
    ).toBeVisible();
    await answer(page, 'Sign off');
    await answer(page, 'Sign off anyway');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(group(page, 'Difference')).toContainText('$30.00 short');
  });

  await test.step('a late sale is listed and printed beside the figures', async () => {
    await club.owner.patch(`/cover-schedules/${cover.id}`, {
      priceMenCents: 3000,
    });
    const offline = {at: friday('01:30')};
    await send(dana, cashCover(2, 1, 5000, offline), admit(ticket, offline));
    await expect(group(page, 'Late total')).toContainText('$50.00');
    await expect(group(page, 'Cash sales')).toContainText('$6,420.00');
    await expect(group(page, 'Difference')).toContainText('$30.00 short');
    await expectAccessible(page);

    await button(page, 'Print').click();
    await expect.poll(() => printedReceipts(page)).toHaveLength(1);
    const [receipt] = await printedReceipts(page);
    for (const line of [
      'Expected $1,680.00',
      'Difference -$30.00',
      'Signed off by Test Owner',
      '01:30 Cash sale $50.00',
    ])
      expect(receipt).toContain(line);
  });

  await test.step("the night's flags are handled", async () => {
    await button(page, 'Back').click();
    await expect(text(page, '$6,470.00')).toBeVisible();
    await text(page, 'This night has open flags').click();
    await expect(group(page, 'Duplicate scan')).toContainText(
      'Dana let in Zoë Díaz on a ticket that Dana had already scanned at 23:00.',
    );
    const mispriced = group(page, 'Different price');
    await expect(mispriced).toContainText('expected $70.00');
    await expectAccessible(page);
    await button(mispriced, 'Mark as handled').click();
    await expect(mispriced).toBeHidden();
    await page.getByRole('radio', {name: 'Handled'}).click();
    await expect(mispriced).toContainText('Handled by Test Owner');
  });

  await test.step('the activity log tells the story', async () => {
    await page.goto('/app/activity');
    const signature = text(page, 'Test Owner signed off Dana’s drawer');
    await expect(signature).toContainText('$30.00 short');
    await expect(text(page, 'now men $30.00, women $10.00')).toBeVisible();
    await choose(page, 'Show', 'Refunds');
    await expect(signature).toBeHidden();
    await expect(text(page, 'Test Owner refunded $40.00.')).toBeVisible();
  });

  await test.step('the Sales CSV holds the same cash, with the late sale', async () => {
    await page.goto('/app/');
    await openReports(page, 'Tonight');
    const rows = await downloadCsv(page, 'Sales');
    const cash = rows.filter(row => row.Cashier === 'Dana');
    expect(sumBy(cash, row => Number(row.Amount))).toBe(6470);
    expect(sumBy(cash, row => Number(row.Revenue))).toBe(6430);
    expect(cash.at(-1)).toMatchObject({
      Night: FRIDAY,
      Time: expect.stringContaining('2027-01-16 01:30'),
      Amount: '50.00',
    });
  });
});

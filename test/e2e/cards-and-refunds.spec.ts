import {connectGateway, turnOnTerminal} from '../support/checkout';
import {addCover, addEvent} from '../support/rows';
import {
  expectFigure,
  expectPending,
  openCharge,
  scanByTyping,
  tapGa,
} from './steps/door';
import {
  answer,
  button,
  fillIn,
  group,
  heading,
  signIn,
  text,
} from './support/actions';
import {expect, test} from './support/fixtures';

const expectSales = (club, ...expected) =>
  expect
    .poll(async () =>
      (await club.rows('sales'))
        .map(sale => `${sale.method} ${sale.amountCents} ${sale.status}`)
        .sort(),
    )
    .toEqual(expected.sort());

const expectPaid = (page, words) => expect(text(page, words)).toBeVisible();

/** The test gateway declines 13.00, and is slow over 14.00. */
const startCard = async (page, club, priceMenCents) => {
  await addCover(club, {priceMenCents});
  await signIn(page, await club.hire('door'), 'door/ga');
  await tapGa(page, {men: 1});
  await openCharge(page);
  await answer(page, 'Card');
};

test('a walk-up is paid by card, and its refund blocks the ticket', async ({
  page,
  club,
  server,
}) => {
  await addEvent(club);
  await signIn(page, club.owner, 'door/ga');
  await button(page, 'Walk-up ticket').click();
  await expect(button(page, 'Card')).toBeDisabled();
  await connectGateway(club);
  await answer(page, 'Card');
  await expectPaid(page, '$30.00 paid by card');
  await expectFigure(page, 'Inside', 1);
  await expectSales(club, 'card 3000 paid');

  const refundsBefore = server.payments.refunds.size;
  await page.goto('/app/sales');
  await group(page, 'Walk-up ticket').click();
  await button(page, 'Refund').click();
  await fillIn(page, {Reason: 'Left at once'});
  await answer(page, 'Refund $30.00');
  await expectSales(club, 'card 3000 refunded');
  expect(
    [...server.payments.refunds.values()].slice(refundsBefore),
  ).toMatchObject([{amountCents: 3000}]);

  const [ticket] = await club.rows('tickets');
  await page.goto('/app/door/scan');
  await scanByTyping(page, ticket.code, 'Ticket was refunded');
});

test('a declined card is marked failed, and cash is offered', async ({
  page,
  context,
  club,
}) => {
  await connectGateway(club);
  await startCard(page, club, 1300);
  await expect(heading(page, 'Card declined')).toBeVisible();
  await answer(page, 'Take cash instead');
  await expectPaid(page, '$13.00 paid in cash');
  await expectSales(club, 'card 1300 failed', 'cash 1300 paid');
  await expectFigure(page, 'Charged', 1);

  await context.setOffline(true);
  await tapGa(page, {women: 1});
  await expectPending(page, 1);
  await openCharge(page);
  await expectFigure(page, 'Total', '$10.00');
  await expect(button(page, 'Card')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('connection');
});

test('a slow card can be cancelled, or waited for', async ({
  page,
  club,
  server,
}) => {
  await connectGateway(club);
  await startCard(page, club, 1400);
  await expect(heading(page, 'Waiting for the card')).toBeVisible();
  await expectSales(club, 'card 1400 pending');
  await answer(page, 'Cancel');
  await expectSales(club, 'card 1400 failed');

  const chargesBefore = server.payments.charges.size;
  await answer(page, 'Card');
  await expect.poll(() => server.payments.charges.size).toBe(chargesBefore + 1);
  server.payments.settle();
  await expectPaid(page, '$14.00 paid by card');
  await expectSales(club, 'card 1400 failed', 'card 1400 paid');
});

test('cash that replaces a card whose result never came is the only money kept', async ({
  page,
  context,
  club,
  server,
}) => {
  await connectGateway(club);
  const chargesBefore = server.payments.charges.size;
  const refundsBefore = server.payments.refunds.size;
  await startCard(page, club, 1400);
  await expect.poll(() => server.payments.charges.size).toBe(chargesBefore + 1);

  await context.setOffline(true);
  await expect(heading(page, 'No result yet')).toBeVisible();
  await answer(page, 'Cancel');
  await answer(page, 'Cash');
  await expectPaid(page, '$14.00 paid in cash');
  server.payments.settle();
  await context.setOffline(false);
  await expectSales(club, 'card 1400 failed', 'cash 1400 paid');
  await expect
    .poll(() => [...server.payments.refunds.values()].slice(refundsBefore))
    .toMatchObject([{amountCents: 1400}]);
});

test('an approval on the terminal outlives an outage and a restart', async ({
  page,
  club,
}) => {
  await turnOnTerminal(club);
  await startCard(page, club, 2000);
  await page.route('**/confirm', route => route.abort());
  await answer(page, 'Approved');
  await answer(page, 'Carry on');
  await page.goto('about:blank');
  await page.unrouteAll();
  await expectSales(club, 'card 2000 pending');
  await page.goto('/app/');
  await expectSales(club, 'card 2000 paid');
});

test("staff confirm a card on the venue's own terminal", async ({
  page,
  club,
}) => {
  await turnOnTerminal(club);
  await startCard(page, club, 2000);
  await expect(heading(page, 'Key in $20.00')).toBeVisible();
  await answer(page, 'Declined');
  await answer(page, 'Try another card');
  await answer(page, 'Approved');
  await expectPaid(page, '$20.00 paid by card');
  await expectSales(club, 'card 2000 failed', 'card 2000 paid');
  expect(await club.rows('sales')).toContainEqual(
    expect.objectContaining({status: 'paid', staffConfirmed: true}),
  );
});

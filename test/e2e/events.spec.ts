import {addEvent} from '../support/rows';
import {
  buyTickets,
  connectPayments,
  createEvent,
  pickTickets,
  publishEvent,
} from './steps/events';
import {
  answer,
  button,
  expectAccessible,
  field,
  fillIn,
  group,
  heading,
  LAPTOP,
  signIn,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {connectPrinter, printedReceipts} from './support/printer';

const show = (page, name) => page.getByRole('radio', {name}).click();
const act = (page, name) => page.getByRole('button', {name}).click();
const openBuyer = (page, name) => group(page, name).first().click();

test('check 1: a ticket type of quantity 2 refuses a third purchase', async ({
  page,
  club,
  anotherDevice,
}) => {
  await signIn(page, club.owner, 'events');
  await expect(heading(page, 'No upcoming events')).toBeVisible();
  await createEvent(page, {quantity: 2});
  const link = await publishEvent(page);
  const ticketSales = page.url();
  await expect(text(page, 'Paid tickets can’t be sold online')).toBeVisible();
  await button(page, 'Copy link').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  await connectPayments(page);
  await page.goto(ticketSales);

  const [first, third] = [await anotherDevice(), await anotherDevice()];
  await pickTickets(third, link, {name: 'Too Late', email: 'late@example.com'});
  await buyTickets(first, link, {quantity: 2});
  await button(third, 'Continue to payment').click();
  await expect(heading(third, 'Sold out')).toBeVisible();

  await expect(tile(page, 'Sold')).toHaveAccessibleName(/^Sold: 2,/);
  await expect(tile(page, 'Revenue')).toContainText('$60.00');
  await expect(group(page, 'General admission')).toContainText('Sold out');
  await expectAccessible(page);
  await show(page, 'Buyers');
  await expect(group(page, 'Ana Díaz')).toHaveCount(2);
  await expect(group(page, 'Too Late')).toHaveCount(0);
});

test('a manager edits, comps, voids, refunds, copies and cancels', async ({
  page,
  club,
  server,
  anotherDevice,
}) => {
  const event = await addEvent(club);
  const email = 'buyer@example.com';
  await page.setViewportSize(LAPTOP);
  await signIn(page, club.owner);
  await connectPayments(page);
  await connectPrinter(page);
  const buyer = await anotherDevice();
  await buyTickets(buyer, `/e/${event.id}`, {quantity: 3, email});
  await page.goto('/app/events');

  await test.step('edit', async () => {
    await act(page, 'Edit event');
    await fillIn(page, {Price: '40', Quantity: '2'});
    await button(page, 'Add a ticket type').click();
    const late = group(page, 'Ticket type 2');
    await late.getByRole('switch').click();
    await fillIn(late, {
      'Ticket name': 'Late entry',
      Price: '19,99',
      Quantity: '50',
      'Sale starts on': '2027-01-16',
      'Sale starts at': '01:00',
    });
    await button(page, 'Save').click();
    await expect(text(page, 'General has 3 sold')).toBeVisible();
    await field(group(page, 'Ticket type 1'), 'Quantity').fill('10');
    await button(page, 'Save').click();
    await expect(group(page, 'Late entry')).toContainText(
      '$19.99 · From Sat, Jan 16, 01:00',
    );
  });

  await test.step('comp and void', async () => {
    await act(page, 'Comp tickets');
    await fillIn(page, {'Guest name': 'Guest DJ'});
    await answer(page, 'Give tickets');
    await answer(page, 'Done');
    await expect(tile(page, 'Sold')).toHaveAccessibleName('Sold: 4, 1 comp');
    await show(page, 'Buyers');
    await openBuyer(page, 'Guest DJ');
    await act(page, 'Void ticket');
    await answer(page, 'Void ticket');
    await expect(group(page, 'Ticket')).toContainText('Void');
    await button(page, 'Back').click();
  });

  await test.step('resend, reprint and refund', async () => {
    await fillIn(page, {'Name, phone, e-mail or code': 'diaz'});
    await expect(group(page, 'Guest DJ')).toHaveCount(0);
    await openBuyer(page, 'Ana Díaz');
    await act(page, 'Resend by e-mail');
    await fillIn(page.getByRole('dialog'), {'E-mail': 'right@example.com'});
    await answer(page, 'Send');
    const {subject} = await server.mailbox.take('right@example.com');
    expect(subject).toContain('Friday Live');

    await button(page, 'Reprint').click();
    await expect
      .poll(() => printedReceipts(page))
      .toEqual([expect.stringContaining('General $30.00')]);

    await button(page, 'Refund').click();
    await fillIn(page, {Reason: 'Cannot come'});
    await answer(page, 'Refund $30.00');
    await expect(text(page, 'by Test Owner · Cannot come')).toBeVisible();
    await button(page, 'Back').click();
    await show(page, 'Overview');
    await expect(tile(page, 'Revenue')).toContainText('$60.00');
    await expect(tile(page, 'Sold')).toHaveAccessibleName(/^Sold: 2,/);
  });

  await test.step('copy, and delete the copy', async () => {
    await act(page, 'Copy to another night');
    await answer(page, 'Make a copy');
    await expect(button(page, 'Publish')).toBeVisible();
    await expect(text(page, 'Fri, Jan 22 · 22:00–04:00')).toBeVisible();
    await button(page, 'Delete draft').click();
    await answer(page, 'Delete');
    await expect(heading(page, 'Events')).toBeVisible();
    await expect(text(page, 'Fri, Jan 22 ·')).toHaveCount(0);
  });

  await test.step('close, then cancel with refunds', async () => {
    await act(page, 'Close sales');
    await answer(page, 'Close sales');
    await expect(button(page, 'Reopen sales')).toBeVisible();
    await button(page, 'Cancel event').click();
    await answer(page, 'Cancel event');
    await expect(text(page, '3 of 3 refunded')).toBeInViewport();
    await expect(tile(page, 'Revenue')).toContainText('$0.00');
  });
});

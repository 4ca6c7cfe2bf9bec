import {expect} from '@playwright/test';
import {PASSWORD} from '../../support/venue';
import {answer, button, fillIn, group, heading, text} from '../support/actions';

export const connectPayments = async (page, password = PASSWORD) => {
  await page.goto('/app/settings/payments');
  await button(page, 'Connect an account').click();
  await fillIn(page, {
    'Account ID': 'test-account',
    'Secret key': 'test-key',
    'Your password': password,
  });
  await answer(page, 'Connect');
  await expect(text(page, /^Connected$/)).toBeVisible();
};

/** A draft for tonight, 22:00 to 04:00. It ends on the event's Ticket sales. */
export const createEvent = async (
  page,
  {name = 'Friday Live', price = '30', quantity = 100} = {},
) => {
  await page.goto('/app/events');
  await button(page, 'Create an event').click();
  await fillIn(page, {
    'Event name': name,
    Price: price,
    Quantity: String(quantity),
  });
  await button(page, 'Save draft').click();
  await expect(heading(page, 'Ticket sales')).toBeVisible();
};

/** Publishes the open event, and gives its checkout link. */
export const publishEvent = async page => {
  await button(page, 'Publish').click();
  return text(group(page, 'Checkout link'), /^http/).innerText();
};

/** Fills in the buyer's page, short of paying. */
export const pickTickets = async (
  buyer,
  link,
  {quantity = 1, name = 'Ana Díaz', email = 'ana@example.com'} = {},
) => {
  await buyer.goto(link);
  await buyer.getByRole('combobox').first().selectOption(String(quantity));
  await fillIn(buyer, {Name: name, 'E-mail': email});
};

/** Buys the first ticket type, and gives the codes on the order page. */
export const buyTickets = async (buyer, link, order?) => {
  await pickTickets(buyer, link, order);
  await button(buyer, /^(Continue to payment|Get tickets)$/).click();
  const codes = buyer.getByRole('code');
  await expect(codes).toHaveCount(order?.quantity ?? 1);
  return (await codes.allInnerTexts()).map(code => code.replace(/\s/g, ''));
};

import {httpGateway} from '../../server/src/payments/httpGateway';
import {GATEWAY_KEY} from '../support/checkout';
import {startGateway} from '../support/gateway';
import {addEvent} from '../support/rows';
import {startTestServer} from '../support/testServer';
import {PASSWORD} from '../support/venue';
import {
  answer,
  button,
  expectAccessible,
  field,
  fillIn,
  heading,
  signIn,
  text,
} from './support/actions';
import {APP_FOLDER} from './support/buildApp';
import {test as base, expect} from './support/fixtures';

// The real adapter, on a gateway that has a page to pay on and sends no webhook.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const gateway = await startGateway();
    gateway.behaviour.webhooks = 0;
    const server = await startTestServer({
      appFolder: APP_FOLDER,
      payments: httpGateway(gateway.url, ''),
    });
    await provide(server);
    await server.stop();
    await gateway.stop();
  },
});

test('a venue connects its gateway, and a buyer pays there at the second try', async ({
  page,
  club,
  server,
  anotherDevice,
}) => {
  const event = await addEvent(club, {quantity: 2});
  const buyer = await anotherDevice();
  await buyer.goto(`/e/${event.id}`);
  await expect(heading(buyer, 'Tickets are not sold online yet')).toBeVisible();

  await signIn(page, club.owner, 'settings/payments');
  await button(page, 'Connect an account').click();
  await fillIn(page, {
    'Account ID': 'test-club',
    'Secret key': 'mistyped',
    'Your password': PASSWORD,
  });
  await answer(page, 'Connect');
  await expect(text(page, 'The gateway does not accept')).toBeVisible();
  await fillIn(page, {'Secret key': GATEWAY_KEY});
  await answer(page, 'Connect');
  await expect(text(page, '2 card readers')).toBeVisible();

  const order = async cardAnswer => {
    await field(buyer, 'General').selectOption('2');
    await fillIn(buyer, {Name: 'Ana Díaz', 'E-mail': 'ana@example.com'});
    await expectAccessible(buyer);
    await button(buyer, 'Continue to payment').click();
    await expect(text(buyer, '10 min left')).toBeVisible();
    // Their own hold has the last tickets, and they can find it again.
    await buyer.goto(`/e/${event.id}`);
    await buyer.getByRole('link', {name: 'Finish your order'}).click();
    await buyer.getByRole('link', {name: 'Pay $60.00'}).click();
    await button(buyer, cardAnswer).click();
  };
  await buyer.reload();
  await order('Decline');
  await buyer.getByRole('link', {name: 'Try again'}).click();
  await order('Pay');

  await expect(buyer.getByRole('img', {name: 'QR code'})).toHaveCount(2);
  await expectAccessible(buyer);
  expect((await server.mailbox.take('ana@example.com')).link).toBe(buyer.url());
});

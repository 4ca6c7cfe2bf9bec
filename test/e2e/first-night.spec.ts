import {PASSWORD} from '../support/venue';
import {setPasswordFromMail} from './steps/accounts';
import {
  expectFigure,
  expectVerdict,
  openDoorTab,
  swipeIn,
  takeCashCover,
} from './steps/door';
import {
  buyTickets,
  connectPayments,
  createEvent,
  publishEvent,
} from './steps/events';
import {addParty} from './steps/guests';
import {setCover} from './steps/pricing';
import {expectRevenueByType, expectTile, openDashboard} from './steps/reports';
import {
  button,
  choose,
  enterPassword,
  field,
  fillIn,
  heading,
  openTab,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a new user runs a first night, through the screens alone', async ({
  page,
  server,
  camera,
  anotherDevice,
}) => {
  const [owner, buyer] = ['founder@example.com', 'first.buyer@example.com'];

  await test.step('sign up and create a venue', async () => {
    await page.goto('/');
    await button(page, 'Create an account').click();
    await fillIn(page, {'Your name': 'Founder', 'E-mail': owner});
    await button(page, 'Send me a link').click();
    await setPasswordFromMail(page, server, owner, PASSWORD);
    await enterPassword(page, owner);
    await field(page, 'Venue name').fill('First Club');
    await choose(page, 'Country', 'United States');
    await button(page, 'Create venue').click();
    await expect(page).toHaveURL(/dashboard/);
  });

  await test.step('set a cover, publish an event and sell two tickets', async () => {
    await setCover(page);
    await connectPayments(page);
    await createEvent(page);
    await buyTickets(await anotherDevice(), await publishEvent(page), {
      quantity: 2,
      email: buyer,
    });
  });

  await test.step("scan the QR code from the buyer's mail", async () => {
    const [qrCode] = (await server.mailbox.take(buyer)).attachments;
    await page.goto('/app/');
    await openTab(page, 'Door');
    await camera.showPng(qrCode.content);
    await expectVerdict(page);
    await expectFigure(page, 'Inside', '1');
  });

  await test.step('swipe a party in, count GA and take its cover', async () => {
    await openDoorTab(page, 'Guest list');
    await addParty(page, {name: 'Sam Rivera', size: 4, comp: true});
    await swipeIn(page, 'Sam Rivera', 3);
    await openDoorTab(page, 'GA');
    await takeCashCover(page, {men: 2, women: 1}, '$50.00');
    await expectFigure(page, 'Inside', '7');
  });

  await test.step('see it all on the dashboard', async () => {
    await button(page, 'Back to the office').click();
    await openDashboard(page);
    await expectTile(page, 'Tickets sold', '2, 1 scanned');
    await expectTile(page, 'Guest list', '4, 3 arrived');
    await expectTile(page, 'General admission', '3, 2 men · 1 woman');
    await expectRevenueByType(page, {
      'Pre-sale tickets': '$60.00',
      'GA covers': '$50.00',
    });
    await tile(page, 'Guest list').click();
    await expect(heading(page, 'Guest list')).toBeVisible();
  });
});

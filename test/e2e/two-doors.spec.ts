import {addCover, addEntry, addEvent, addTicket} from '../support/rows';
import {
  expectFigure,
  expectOnline,
  expectPending,
  openDoorTab,
  scanByTyping,
  swipeIn,
  takeCashCover,
} from './steps/door';
import {
  answer,
  button,
  enterPassword,
  group,
  heading,
  signIn,
  text,
  waitUntilInstalled,
} from './support/actions';
import {expect, test} from './support/fixtures';

const API = /\/(sync|health)$/;

const openDoor = async (page, club, name) => {
  const staff = await club.hire('door', name);
  await signIn(page, staff);
  await expectFigure(page, 'Inside', 0);
  return staff;
};

const takeThreeWomen = async page => {
  await openDoorTab(page, 'GA');
  await takeCashCover(page, {women: 3}, '$30.00');
  await expectPending(page, 2);
};

const expectThemOnce = async (page, club) => {
  await expect
    .poll(() => club.rows('sales'))
    .toMatchObject([{amountCents: 3000, status: 'paid'}]);
  await expectOnline(page);
  await openDoorTab(page, 'GA');
  await expectFigure(page, 'Women', 3);
  await expectFigure(page, 'Charged', 3);
};

test.describe('installed', () => {
  test.use({serviceWorkers: 'allow'});

  test('the whole door works after a restart with no network', async ({
    page,
    context,
    club,
  }) => {
    await addCover(club);
    await addEntry(club, {name: 'Andre Cole', partySize: 1, comp: true});
    const ticket = await addTicket(club, await addEvent(club));
    await openDoor(page, club, 'Dana');
    await waitUntilInstalled(page);

    await context.setOffline(true);
    await takeThreeWomen(page);
    await page.reload();
    await expectPending(page, 2);
    await openDoorTab(page, 'Scan');
    await scanByTyping(page, ticket.code);
    await scanByTyping(page, ticket.code, 'Already used');
    await scanByTyping(page, 'UNKNOWN', 'Last sync at 23:0');
    await openDoorTab(page, 'Guest list');
    await swipeIn(page, 'Andre Cole');
    await expectPending(page, 4);

    await context.setOffline(false);
    await expectThemOnce(page, club);
    await expectFigure(page, 'Inside', 5);
    expect(await club.rows('checkIns')).toHaveLength(5);
  });
});

test('while the server hangs the door decides alone, and who it turned away can come back', async ({
  page,
  club,
}) => {
  const event = await addEvent(club);
  const known = await addTicket(club, event);
  await openDoor(page, club, 'Dana');
  let release;
  const hang = new Promise(resolve => (release = resolve));
  await page.route(API, route => hang.then(() => route.continue()));

  const justBought = await addTicket(club, event);
  await scanByTyping(page, justBought.code, 'Not a valid ticket');
  await scanByTyping(page, known.code);
  await expect(text(page, /^Offline – \d pending/)).toBeVisible();

  release();
  await expectOnline(page);
  await expectFigure(page, 'Inside', 1);
  await scanByTyping(page, justBought.code);
  await expectFigure(page, 'Inside', 2);
});

test('work whose reply was lost counts once', async ({page, club}) => {
  await addCover(club);
  await openDoor(page, club, 'Dana');
  await page.route(API, async route => {
    await route.fetch();
    await route.abort();
  });
  await takeThreeWomen(page);
  await expect.poll(() => club.rows('sales')).toHaveLength(1);

  await page.unrouteAll({behavior: 'wait'});
  await expectThemOnce(page, club);
  expect(await club.rows('checkIns')).toHaveLength(3);
});

test('a captive portal is no answer, before the first download or after a restart', async ({
  page,
  club,
}) => {
  await addCover(club);
  const raisePortal = () =>
    page.route(API, route =>
      route.fulfill({contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>'}),
    );
  await raisePortal();
  await signIn(page, await club.hire('door'));
  await expect(heading(page, 'Tonight isn’t on this device yet')).toBeVisible();
  await page.unrouteAll();
  await expectFigure(page, 'Inside', 0);

  await raisePortal();
  await takeThreeWomen(page);
  await page.reload();
  await expectPending(page, 2);
  expect(await club.rows('sales')).toEqual([]);

  await page.unrouteAll();
  await expectThemOnce(page, club);
});

test('one ticket at two offline doors is one person inside, and a flag', async ({
  page,
  club,
  anotherDevice,
}) => {
  const ticket = await addTicket(club, await addEvent(club));
  const back = await anotherDevice();
  await openDoor(page, club, 'Dana');
  await signIn(back, club.owner, 'door');
  await expectFigure(back, 'Inside', 0);

  for (const door of [page, back]) {
    await door.context().setOffline(true);
    await scanByTyping(door, ticket.code);
    await expectPending(door, 1);
  }
  // The later scan reaches the server first.
  for (const door of [back, page]) {
    await door.context().setOffline(false);
    await expectOnline(door);
  }

  await scanByTyping(back, ticket.code, 'by Dana');
  for (const door of [page, back]) await expectFigure(door, 'Inside', 1);
  await back.goto('/app/flags');
  await expect(text(back, 'Duplicate scan')).toHaveCount(1);
});

test('a 401 keeps a full queue for its own user', async ({
  page,
  context,
  club,
  server,
}) => {
  await addCover(club);
  const dana = await openDoor(page, club, 'Dana');
  const enterAs = async ({user, venue}) => {
    await expect(
      text(page, 'It will be sent when Dana signs in here.'),
    ).toBeVisible();
    await enterPassword(page, user.email);
    await page.getByRole('button', {name: venue.name}).click();
  };
  await context.setOffline(true);
  await takeThreeWomen(page);
  await server.db
    .deleteFrom('signInTokens')
    .where('userId', '=', dana.user.id)
    .execute();
  await context.setOffline(false);

  await enterAs(await club.hire('door', 'Eli'));
  await expectFigure(page, 'Inside', 0);
  await button(page, 'More').click();
  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  expect(await club.rows('sales')).toEqual([]);

  await enterAs(dana);
  await expectThemOnce(page, club);
  expect(await club.rows('sales')).toMatchObject([{memberId: dana.member.id}]);
});

test('two tabs share one queue, and the work of a closed one is still sent', async ({
  page,
  context,
  club,
}) => {
  await addCover(club);
  await addEntry(club, {name: 'Andre Cole', comp: true});
  await openDoor(page, club, 'Dana');
  const second = await context.newPage();
  await second.goto('/app/door');
  await expectFigure(second, 'Inside', 0);

  await context.setOffline(true);
  await takeThreeWomen(second);
  await openDoorTab(page, 'Guest list');
  await swipeIn(page, 'Andre Cole', 2);
  await expectPending(page, 3);
  await second.close();

  await context.setOffline(false);
  await expect(group(page, 'Andre Cole')).toContainText('2/4');
  await expectThemOnce(page, club);
  await expectFigure(page, 'Inside', 5);
  expect(await club.rows('checkIns')).toHaveLength(4);
});

test('what the server refuses needs attention, and blocks nothing', async ({
  page,
  context,
  club,
  server,
}) => {
  await addCover(club);
  const entry = await addEntry(club, {
    name: 'Andre Cole',
    partySize: 1,
    comp: true,
  });
  await openDoor(page, club, 'Dana');
  await context.setOffline(true);
  await openDoorTab(page, 'Guest list');
  await swipeIn(page, 'Andre Cole');
  await openDoorTab(page, 'GA');
  await takeCashCover(page, {women: 3}, '$30.00');
  await server.db
    .deleteFrom('guestEntries')
    .where('id', '=', entry.id)
    .execute();

  await context.setOffline(false);
  await expectThemOnce(page, club);
  await button(page, '1 needs attention').click();
  await expect(page.getByRole('dialog')).toContainText(/1 arrived.*not found/);
  await answer(page, 'Dismiss');
  await answer(page, 'Close');
  await expect(text(page, 'needs attention')).toBeHidden();
});

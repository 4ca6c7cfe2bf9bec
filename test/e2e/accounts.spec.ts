import {openVenue, PASSWORD} from '../support/venue';
import {setPasswordFromMail} from './steps/accounts';
import {
  answer,
  button,
  choose,
  enterPassword,
  expectAccessible,
  field,
  fillIn,
  heading,
  LAPTOP,
  openTab,
  signIn,
  text,
  waitUntilInstalled,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a new user signs up, creates a venue, and signs out', async ({
  page,
  server,
}) => {
  const email = 'marta@example.com';
  await page.goto('/app/');
  await button(page, 'Create an account').click();
  await fillIn(page, {'Your name': 'Marta Díaz', 'E-mail': 'marta'});
  await button(page, 'Send me a link').click();
  await expect(text(page, 'Enter an e-mail address')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a link').click();
  await expect(heading(page, 'Check your mail')).toBeVisible();
  await setPasswordFromMail(page, server, email, PASSWORD);
  await enterPassword(page, email);

  await expect(button(page, 'Currency: Yen (JPY)')).toBeVisible();
  await field(page, 'Venue name').fill('Velvet Room');
  await choose(page, 'Country', 'United States');
  await expectAccessible(page);
  await button(page, 'Create venue').click();

  await openTab(page, 'More');
  await expect(text(page, 'Velvet Room')).toBeVisible();
  await expect(page).toHaveTitle('More · Ropeline');
  await expectAccessible(page);
  expect(
    await server.db
      .selectFrom('venues')
      .selectAll()
      .where('name', '=', 'Velvet Room')
      .execute(),
  ).toMatchObject([
    {timezone: 'America/New_York', currency: 'USD', country: 'US'},
  ]);

  await button(page, 'Sign out').click();
  await answer(page, 'Sign out');
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a reset signs other devices out, and the password can be changed again', async ({
  page,
  server,
  club,
  anotherDevice,
}) => {
  const {email} = club.owner.user;
  const lostPhone = await anotherDevice();
  await signIn(lostPhone, club.owner);

  await page.goto('/app/');
  await enterPassword(page, email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('password');
  await button(page, 'Forgot your password?').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a link').click();
  await setPasswordFromMail(page, server, email, 'a second password');
  await expect(text(lostPhone, 'You were signed out')).toBeVisible();

  await enterPassword(page, email, 'a second password');
  await button(page, /Test Club/).click();
  await openTab(page, 'More');
  await button(page, /^Settings/).click();
  await button(page, /Your account/).click();
  await button(page, /Change password/).click();
  await fillIn(page, {
    'Current password': PASSWORD,
    'New password': 'a third password',
  });
  await answer(page, 'Save');
  await expect(text(page, 'This isn’t your password.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Current password').fill('a second password');
  await answer(page, 'Save');
  await expect(text(page, 'Password changed')).toBeVisible();
  await server.nobody.post('/auth/sign-in', {
    email,
    password: 'a third password',
  });
});

test.describe('with the app installed', () => {
  test.use({serviceWorkers: 'allow'});

  test('a restart offline opens the app, and a form keeps what was typed', async ({
    page,
    context,
    club,
  }) => {
    await signIn(page, club.owner, 'settings/venue');
    await waitUntilInstalled(page);
    await context.setOffline(true);
    await page.reload();
    await expect(text(page, 'No connection')).toBeVisible();

    await fillIn(page, {'Venue name': 'The Annex', Capacity: 'lots'});
    await button(page, 'Save').click();
    await expect(text(page, 'Enter a whole number.')).toBeVisible();
    await field(page, 'Capacity').fill('450');
    await button(page, 'Save').click();
    await expect(text(page, 'The server can’t be reached')).toBeVisible();
    await button(page, 'Back').click();
    await answer(page, 'Keep editing');

    await context.setOffline(false);
    await expect(text(page, 'No connection')).toBeHidden();
    await button(page, 'Save').click();
    await expect(heading(page, 'Settings')).toBeVisible();
    await expect(text(page, 'The Annex')).toBeVisible();
    expect(await club.owner.get('/venue')).toMatchObject({capacity: 450});
  });
});

test('a page from a captive portal counts as no connection', async ({
  page,
  club,
}) => {
  await signIn(page, club.owner, 'settings/account');
  await button(page, /Change name/).click();
  await field(page, 'Your name').fill('Noor Haddad');
  await page.route('**/*', route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>'}),
  );
  await answer(page, 'Save');
  await expect(text(page, 'The server can’t be reached')).toBeVisible();

  await page.unroute('**/*');
  await expect(text(page, 'No connection')).toBeHidden();
  await answer(page, 'Save');
  await expect(text(page, 'Noor Haddad')).toBeVisible();
});

test('access follows the role in each venue, and changes at once', async ({
  page,
  server,
  club,
}) => {
  const host = await club.hire('host');
  const annex = await openVenue(server, {name: 'The Annex'});
  const seat = await annex.insert('members', {
    userId: host.user.id,
    role: 'server',
    displayName: 'Test Host',
  });
  await page.setViewportSize(LAPTOP);
  const rail = page.getByRole('navigation');

  await signIn(page, host, 'no/such/screen');
  await expect(heading(page, 'Nothing here')).toBeVisible();
  await page.goto('/app/settings/venue');
  await expect(heading(page, 'No permission')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Your account/)).toBeVisible();
  await expect(button(page, /Venue details/)).toBeHidden();
  await expectAccessible(page);

  await club.owner.patch(`/members/${host.member.id}`, {role: 'owner'});
  await expect(rail).toContainText('Owner');
  await openTab(page, 'Settings');
  await expect(button(page, /Venue details/)).toBeVisible();

  await openTab(page, 'More');
  await button(page, 'Switch venue').click();
  await button(page, /The Annex/).click();
  await expect(rail).toContainText('The Annex');
  await expect(rail).toContainText('Server');

  await annex.owner.patch(`/members/${seat.id}`, {active: false});
  await expect(heading(page, 'Your venues')).toBeVisible();
  await expect(button(page, /The Annex/)).toBeHidden();
});

import {PASSWORD} from '../support/venue';
import {
  fillReservation,
  saveReservation,
  tableCard,
} from './steps/reservations';
import {
  answer,
  button,
  expectAccessible,
  field,
  fillIn,
  group,
  heading,
  signIn,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';

const roleChoice = (page, role) =>
  page.getByRole('radio', {name: new RegExp(`^${role} `)});

const invite = async (page, name, email, role) => {
  await button(page, 'Invite staff').click();
  await fillIn(page, {Name: name, 'E-mail': email});
  await roleChoice(page, role).click();
  await answer(page, 'Send invite');
  await expect(group(page, name)).toContainText(role);
};

const join = async (page, {server, venue}, email) => {
  await page.goto((await server.mailbox.take(email)).link);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Set password').click();
  await expect(field(page, 'Password')).toBeHidden();
  await signIn(page, {user: {email}, venue});
  await expect(heading(page, 'No reservations')).toBeVisible();
};

test('an invited host seats a table, and its server sees the party arrive', async ({
  page: owner,
  club,
  anotherDevice,
}) => {
  await club.owner.post('/tables/run', {
    label: 'T1',
    lastLabel: 'T3',
    capacity: 6,
  });
  await signIn(owner, club.owner, 'settings/staff');
  await invite(owner, 'Hana Sato', 'hana@example.com', 'Host');
  await invite(owner, 'Sam Reyes', 'sam@example.com', 'Server');
  await expectAccessible(owner);
  const [host, waiter] = [await anotherDevice(), await anotherDevice()];
  await join(host, club, 'hana@example.com');
  await join(waiter, club, 'sam@example.com');
  const party = group(waiter, 'Ana Díaz');

  await test.step('the host books T1 from the board', async () => {
    await button(host, 'Board').click();
    await tableCard(host, 'T1').click();
    await fillReservation(host, {
      Name: 'Ana Díaz',
      'Party size': '6',
      'Minimum spend': '1500',
      server: 'Sam Reyes',
    });
    await saveReservation(host);
    await expect(tableCard(host, 'T1')).toContainText(
      /Booked.*Ana Díaz.*Sam Reyes.*\$1,500/,
    );
    await expectAccessible(host);
    await expect(party).toContainText('T1 · 6 guests');
  });

  await test.step('seating can be undone', async () => {
    await tableCard(host, 'T1').click();
    await answer(host, 'Seat');
    await answer(host, 'Seat 6 guests');
    await expect(party).toContainText(/6\/6 in.*Seated/);
    await answer(host, 'Undo arrival');
    await expect(party).toContainText('Booked');
  });

  await test.step('five are seated offline, and then move to T2', async () => {
    await host.context().setOffline(true);
    await answer(host, 'Seat');
    await answer(host, 'Decrease Here now');
    await answer(host, 'Seat 5 guests');
    await expect(text(host, '5 of 6 seated on this device')).toBeVisible();
    await host.context().setOffline(false);
    await expect(group(host, 'Ana Díaz')).toContainText('5/6 in');

    await answer(host, 'Move');
    await tableCard(host.getByRole('dialog').last(), 'T2').click();
    await expect(tableCard(host, 'T1')).toContainText('Free');
    await expect(party).toContainText(/T2 · 5\/6 in.*Seated/);
    await expect(tile(waiter, 'Seated')).toHaveAccessibleName('Seated: 1');
  });

  await test.step('a new role and a deactivation reach open screens', async () => {
    await group(owner, 'Hana Sato').click();
    await roleChoice(owner, 'Server').click();
    await answer(owner, 'Save');
    await expect(heading(host, 'No reservations')).toBeVisible();
    await expect(button(host, 'Add a reservation')).toHaveCount(0);

    await group(owner, 'Sam Reyes').click();
    await answer(owner, 'Deactivate');
    await expect(heading(owner, 'Deactivate Sam Reyes?')).toBeVisible();
    await answer(owner, 'Deactivate');
    await expect(party).toBeHidden();
    await expect(heading(waiter, 'Reservations')).toBeHidden();
    await button(owner, 'Reactivate Sam Reyes').click();
    await expect(heading(owner, 'Deactivated')).toBeHidden();
  });
});

test('a manager resends and revokes an invite, and cannot reach the roles above', async ({
  page,
  club,
  server,
}) => {
  const email = 'dee@example.com';
  await signIn(page, await club.hire('manager'), 'settings/staff');
  await expect(group(page, 'Test Owner')).toBeVisible();
  await expect(group(page, 'Test Owner').getByRole('button')).toHaveCount(0);
  await button(page, 'Invite staff').click();
  await expect(page.getByRole('radio')).toHaveText([
    /^Door staff/,
    /^Host/,
    /^Server/,
    /^Promoter/,
  ]);
  await expectAccessible(page);
  await answer(page, 'Close');

  await invite(page, 'Dee Park', email, 'Door staff');
  await server.mailbox.take(email);
  await group(page, 'Dee Park').click();
  await answer(page, 'Resend invite');
  const {link} = await server.mailbox.take(email);
  expect((await fetch(link)).status).toBe(200);

  await group(page, 'Dee Park').click();
  await answer(page, 'Revoke invite');
  await expect(heading(page, 'Revoke this invite?')).toBeVisible();
  await answer(page, 'Revoke invite');
  await expect(group(page, 'Dee Park')).toBeHidden();
  expect((await fetch(link)).status).toBe(410);
});

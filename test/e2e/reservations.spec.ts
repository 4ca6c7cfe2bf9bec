import {addReservation} from '../support/rows';
import {SATURDAY} from '../support/times';
import {
  addTables,
  bookTable,
  fillReservation,
  saveReservation,
  tableCard,
} from './steps/reservations';
import {
  answer,
  button,
  choose,
  expectAccessible,
  field,
  group,
  heading,
  LAPTOP,
  signIn,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('check 7: a second reservation on a held table is refused as an overlap', async ({
  page,
  club,
}) => {
  await signIn(page, club.owner);
  await addTables(page, {label: 'T1', upTo: 'T12', section: 'Main floor'});
  await expectAccessible(page);
  await page.goto('/app/reservations');
  await bookTable(page, {
    Name: 'Ana Díaz',
    'Party size': '6',
    Time: '23:00',
    'Minimum spend': '1500',
    Deposit: '250',
    table: 'T1',
  });

  await button(page, 'Add a reservation').click();
  await fillReservation(page, {
    Name: 'Ben Okafor',
    'Party size': '8',
    Time: '23:30',
    table: 'T1',
  });
  await button(page, 'Save reservation').click();
  await expect(
    text(
      page,
      'This overlaps another reservation: T1 is held for Ana Díaz from 23:00 until 01:00.',
    ),
  ).toBeVisible();
  await expectAccessible(page);
  expect(await club.rows('reservations')).toHaveLength(1);

  await field(page, 'Time').fill('01:00');
  await choose(page, 'Hold for', 'Until closing');
  await expect(text(page, 'T1 seats 6, and this party is 8.')).toBeVisible();
  await saveReservation(page);
  await expect(group(page, 'Ben Okafor')).toContainText('01:00');
  await expect(tile(page, 'Covers')).toHaveAccessibleName('Covers: 14');
  await expect(tile(page, 'Min. spend')).toContainText('$1,500.00');

  await page.goto('/app/settings/tables');
  await tableCard(page, 'T1').click();
  await answer(page, 'Remove table');
  await answer(page, 'Remove');
  await expect(text(page, 'T1 is still held for')).toBeVisible();
});

test('check 8: a server sees only their own reservation, and no edit control', async ({
  page,
  club,
}) => {
  const [sam, kim] = [
    await club.hire('server', 'Sam'),
    await club.hire('server', 'Kim'),
  ];
  const {id} = await addReservation(club, {
    name: 'Ana Díaz',
    serverMemberId: sam.member.id,
  });
  await addReservation(club, {
    name: 'Ben Okafor',
    serverMemberId: kim.member.id,
  });
  await addReservation(club, {name: 'Cy Unassigned'});

  await signIn(page, sam);
  await expect(group(page, 'Ana Díaz')).toBeVisible();
  await expect(text(page, /Ben Okafor|Cy Unassigned/)).toHaveCount(0);
  await expect(tile(page, 'Covers')).toHaveAccessibleName('Covers: 6');
  await expect(button(page, /^(Add a reservation|Board)$/)).toHaveCount(0);
  await expectAccessible(page);

  await group(page, 'Ana Díaz').click();
  await expect(heading(page, 'Ana Díaz')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
  await club.update('reservations', id, {serverMemberId: kim.member.id});
  await expect(heading(page, 'Nothing here')).toBeVisible();

  await page.goto(`/app/reservations/edit?id=${id}`);
  await expect(heading(page, 'No permission').first()).toBeVisible();
});

test('a host finds a later booking, and keeps both their edit and a colleague’s', async ({
  page,
  club,
}) => {
  const {id} = await addReservation(club, {
    name: 'Łukasz O’Neil',
    night: SATURDAY,
  });
  await page.setViewportSize(LAPTOP);
  await signIn(page, await club.hire('host'));
  await page.getByRole('searchbox').fill('oneil lukasz');
  await expect(group(page, 'Łukasz O’Neil')).toContainText('Sat, Jan 16');
  await group(page, 'Łukasz O’Neil').click();
  await button(page, 'Edit reservation').click();
  await field(page, 'Note').fill('Birthday');

  await club.update('reservations', id, {partySize: 9});
  await button(page, 'Save reservation').click();
  await expect(
    text(page, 'Check their changes, then try again.'),
  ).toBeVisible();
  await button(page, 'Load').click();
  await expect(field(page, 'Party size')).toHaveValue('9');
  await saveReservation(page);
  await expect(text(page, 'Birthday')).toBeVisible();

  await button(page, 'Cancel reservation').click();
  await answer(page, 'Cancel reservation');
  await expect(group(page, 'Łukasz O’Neil')).toContainText('Cancelled');
  await page.getByRole('radio', {name: 'Expected'}).click();
  await expect(group(page, 'Łukasz O’Neil')).toBeHidden();
  await button(page, 'Filters').click();
  await choose(page, 'Show', 'Cancelled');
  await answer(page, 'Done');
  await expect(group(page, 'Łukasz O’Neil')).toBeVisible();
  await expectAccessible(page);
  expect(await club.rows('reservations')).toMatchObject([
    {partySize: 9, note: 'Birthday', status: 'cancelled'},
  ]);
});

import {arrive, send} from '../support/operations';
import {addEntry, addEvent} from '../support/rows';
import {friday} from '../support/times';
import {addParty, fillParty} from './steps/guests';
import {
  answer,
  button,
  expectAccessible,
  field,
  fillIn,
  group,
  LAPTOP,
  openTab,
  signIn,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a promoter works within their terms, and 62 arrivals at 5 pay 310', async ({
  page,
  club,
  server,
  anotherDevice,
}) => {
  const promoter = await club.hire('promoter', 'Pia Novak');
  const event = await addEvent(club);
  const phone = '+12125550142';
  const {customerId} = await addEntry(club, {name: 'House Guest', phone});
  await club.insert('customerMarks', {customerId, kind: 'vip', reason: ''});

  const office = await anotherDevice({viewport: LAPTOP});
  await signIn(office, club.owner, 'promoters');
  await button(office, 'Edit terms').click();
  await fillIn(office.getByRole('dialog'), {
    'Guests per night': '70',
    'Of those, comps': '2',
    'List closes at': '23:30',
    'Pay per arrival': '5',
  });
  await answer(office, 'Save');
  await expect(group(office, 'Pay per arrival')).toContainText('$5.00');

  await test.step('they see and fill only their own list', async () => {
    await signIn(page, promoter);
    await expect(text(page, 'Nobody on the list yet')).toBeVisible();
    await addParty(page, {name: 'Coach Party', size: 65, phone});
    await expect(group(page, 'Your allowance')).toContainText('5 of 70 left');
    await expect(text(page, /House Guest|VIP/)).toHaveCount(0);

    await button(page, 'Add a party').click();
    await fillParty(page, {name: 'Best Friend', size: 3, freeUntil: '00:30'});
    await expect(field(page, 'All-time list')).toHaveCount(0);
    await button(page, 'Add to the list').click();
    await expect(text(page, '2 of your 2 comps left')).toBeVisible();
    await field(page, 'Party size').fill('2');
    await button(page, 'Add to the list').click();
    await expect(group(page, 'Best Friend')).toContainText('Free until 00:30');
    await expectAccessible(page);
  });

  await test.step('arrivals earn, and each event has their link', async () => {
    const {items} = await club.owner.get('/guest-list?search=coach');
    await send(club.owner, arrive(items[0], 62));
    await expect(group(page, 'Coach Party')).toContainText('62/65');
    await expect(tile(office, 'Payout')).toContainText('$310.00');

    await button(page, 'Earnings and links').click();
    await expect(tile(page, 'Payout')).toContainText('$310.00');
    await button(page, 'Copy the link for Friday Live').click();
    await expect(text(page, 'Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      `${server.url}/e/${event.id}?promoter=${promoter.member.id}`,
    );
  });

  await test.step('after closing, only the venue changes the list', async () => {
    server.clock.set(friday('23:31'));
    await page.goto('/app/guests');
    await expect(group(page, 'Your allowance')).toContainText('Closed');
    await expect(button(page, 'Add a party')).toHaveCount(0);

    await openTab(office, 'Guests');
    await expect(group(office, 'Coach Party')).toContainText('VIP');
    await group(office, 'Best Friend').click();
    await field(office, 'Party size').fill('9');
    await button(office, 'Save').click();
    await expect(group(page, 'Best Friend')).toContainText('0/9');

    await group(office, 'Best Friend').click();
    await button(office, 'Remove from the list').click();
    await answer(office, 'Remove');
    await expect(group(page, 'Best Friend')).toHaveCount(0);
  });
});

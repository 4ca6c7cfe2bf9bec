import {
  admit,
  arrive,
  cashCover,
  pass,
  seat,
  send,
  tap,
} from '../support/operations';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../support/rows';
import {FRIDAY, friday, SATURDAY} from '../support/times';
import {
  downloadCsv,
  expectRevenueByType,
  expectTile,
  openReportArea,
  openReports,
  pickRange,
} from './steps/reports';
import {
  button,
  expectAccessible,
  fillIn,
  group,
  heading,
  signIn,
  text,
  tile,
} from './support/actions';
import {expect, test} from './support/fixtures';

const workTheNight = async club => {
  await addCover(club);
  const promotion = await addPromotion(club);
  const event = await addEvent(club);
  const ticket = await addTicket(club, event, {name: 'Zoë Díaz'});
  await addTicket(club, event);
  await send(
    club.owner,
    admit(ticket, {at: friday('22:10')}),
    admit(ticket),
    arrive(await addEntry(club), 3, {at: friday('22:40')}),
    seat(await addReservation(club, {depositCents: 20000}), 4, {
      at: friday('22:45'),
    }),
    tap('men', 1, {at: friday('22:50')}),
    tap('women', 1, {at: friday('22:50')}),
    pass(-1),
    cashCover(2, 1, 2500, {promotionId: promotion.id}),
    cashCover(2, 1, 5000),
  );
};

test('the dashboard guides a new venue, then follows its night live', async ({
  page,
  club,
}) => {
  await club.owner.patch('/venue', {capacity: 10});
  await signIn(page, club.owner);
  await expect(text(page, '0 of 5 done')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Set your cover/).click();
  await expect(page).toHaveURL(/covers/);
  await page.goBack();

  await workTheNight(club);
  await expect(heading(page, 'Friday Live')).toBeVisible();
  await expectRevenueByType(page, {
    'GA covers': '$75.00',
    'Pre-sale tickets': '$60.00',
  });
  await expect(page.getByRole('img', {name: 'Revenue: $135.00'})).toBeVisible();
  await expect(group(page, 'Deposits')).toContainText('$200.00');
  await expect(
    page.getByRole('img', {name: 'Inside: 9 · of 10 · Nearly full'}),
  ).toBeVisible();
  await expectTile(page, 'Tickets sold', '2, 1 scanned');
  await expectTile(page, 'Guest list', '4, 3 arrived');
  await expectTile(page, 'Reservations', '1, 1 seated');
  await expectTile(page, 'General admission', '2, 1 man · 1 woman');
  await expectAccessible(page);

  const arrivals = group(page, 'Arrivals').getByRole('img').first();
  await arrivals.click({position: {x: 95, y: 100}});
  await expect(arrivals).toContainText('From 22:309');

  await expect(text(page, '2 of 5 done')).toBeVisible();
  await button(page, 'Hide this guide').click();
  await button(page, 'Next night').click();
  await expectTile(page, 'Guest list', '0');
  await page.reload();
  await expect(heading(page, 'Saturday night')).toBeVisible();
  await expect(text(page, 'of 5 done')).toBeHidden();
  await tile(page, 'Guest list').click();
  await expect(page).toHaveURL(new RegExp(`guests.*${SATURDAY}`));
});

test('reports cover the venue, events, customers and staff, and export', async ({
  page,
  club,
}) => {
  await workTheNight(club);
  await signIn(page, club.owner);
  await openReports(page, 'Last night');
  await expect(heading(page, 'Nothing on these nights')).toBeVisible();

  await button(page, /^Date range: /).click();
  await fillIn(page, {'First night': SATURDAY, 'Last night': FRIDAY});
  await expect(text(page, 'Pick the first night or a later one')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await pickRange(page, '2027-01-09', FRIDAY);
  await expectTile(page, 'Revenue', '$135.00');
  await expectRevenueByType(page, {
    'GA covers': '$75.00',
    'Pre-sale tickets': '$60.00',
  });
  await expect(page.getByRole('img', {name: 'Peak inside: 10'})).toBeVisible();
  await expect(group(page, 'Not recorded')).toContainText('80%');
  await expect(
    group(page, /^Half price, Uses: 1, Discounts: \$25/),
  ).toBeVisible();
  await expectAccessible(page);

  await openReportArea(page, 'Events');
  await expect(group(page, /^General, Sold: 2, Scanned: 1/)).toBeVisible();
  await openReportArea(page, 'Customers');
  await expect(
    button(
      group(page, 'Top guests by spend'),
      'Zoë Díaz, Visits: 1, Spend: $30.00',
    ),
  ).toBeVisible();

  expect(await downloadCsv(page, 'Ticket buyers')).toContainEqual(
    expect.objectContaining({
      Name: 'Zoë Díaz',
      Price: '30.00',
      'Checked in at': '2027-01-15 22:10',
    }),
  );

  await openReportArea(page, 'Staff');
  await expect(
    group(page, /^Test Owner, Check-ins: 10, Undos: 0, Sales: 2/),
  ).toBeVisible();
  await expect(group(group(page, 'Flags'), /Total: 1, Open: 1$/)).toBeVisible();
  await button(page, 'Review').click();
  await expect(page).toHaveURL(/flags/);
});

import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {asFile, upload, workbook} from '../../test/support/imports';
import {scan, send} from '../../test/support/operations';
import {addEvent, addTicket} from '../../test/support/rows';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const TITLES = [
  'Order #',
  'First Name',
  'Last Name',
  'Email',
  'Ticket Type',
  'Attendee Status',
  'Barcode #',
];
const [ADA, BO, CY] = ['1001', '2001', '3001'].map(
  end => `009876543210987654321${end}`,
);
const ROWS = [
  [77, 'Ada', 'Kovač', 'ada@example.com', 'Early', 'Attending', ADA],
  [77, 'Bo', 'Lind', 'not an address', 'Early', 'Attending', BO],
  [78, 'Cy', 'Roux', '', 'Late', 'Refunded', CY],
];

const clubWithEvent = async () => {
  const club = await openVenue(server);
  const event = await addEvent(club);
  const uploadFile = bytes =>
    upload(club.owner, 'tickets', asFile(bytes), {eventId: event.id});
  const save = async rows => (await uploadFile(Papa.unparse(rows))).save();
  const verdicts = async (...codes) =>
    (await send(club.owner, ...codes.map(code => scan(code)))).map(
      ({reason}) => reason ?? 'green',
    );
  return {club, event, uploadFile, save, verdicts};
};
const outcomes = rows => rows.map(row => row.problem ?? row.outcome);

test.for([
  ['CSV', rows => `\ufeff${Papa.unparse(rows)}`],
  [
    'titled CSV',
    rows => Papa.unparse([['Attendees'], [], ...rows], {delimiter: ';'}),
  ],
  ['XLSX', workbook],
])(
  '25-digit codes from %s scan, and are attendance but not revenue or stock',
  async ([, write]) => {
    const {club, uploadFile, verdicts} = await clubWithEvent();
    const {preview, save} = await uploadFile(await write([TITLES, ...ROWS]));
    expect(await preview()).toMatchObject([
      {
        code: ADA,
        name: 'Ada Kovač',
        email: 'ada@example.com',
        typeName: 'Early',
      },
      {code: BO, email: null, outcome: 'new'},
      {code: CY, refunded: true},
    ]);
    expect(await club.rows('tickets')).toEqual([]);

    await Promise.all([save(), save()]);
    expect(await verdicts(ADA, BO, CY, ADA, ADA.slice(2))).toEqual([
      'green',
      'green',
      'refunded',
      'already_used',
      'unknown_code',
    ]);
    expect(await club.rows('checkIns')).toHaveLength(2);
    expect(await club.rows('customers')).toHaveLength(3);
    expect(await club.rows('sales')).toEqual([]);
    expect(await club.rows('ticketTypes')).toMatchObject([{soldCount: 0}]);
  },
);

test('a second import updates, and never takes a check-in back', async () => {
  const {club, save, verdicts} = await clubWithEvent();
  await save([TITLES, ...ROWS]);
  await verdicts(ADA);
  expect(outcomes(await save([TITLES, ...ROWS]))).toEqual([
    'known',
    'known',
    'known',
  ]);

  const later = [
    ['Barcode', 'Status'],
    [ADA, 'refunded'],
    [BO, 'paid'],
    [BO, 'CANCELLED'],
    [CY, 'paid'],
  ];
  expect(outcomes(await save(later))).toEqual([
    'known',
    'repeated',
    'changed',
    'changed',
  ]);
  expect(await verdicts(ADA, BO, CY)).toEqual([
    'already_used',
    'refunded',
    'green',
  ]);
  const names = (await club.rows('tickets')).map(ticket => ticket.buyerName);
  expect(names.sort()).toEqual(['Ada Kovač', 'Bo Lind', 'Cy Roux']);
});

test('codes keep their letter case, and doubtful rows stay out', async () => {
  const {club, event, save, verdicts} = await clubWithEvent();
  const ours = await addTicket(club, event);
  const rows = await save([
    ['Order code', 'Attendee name', 'Status', 'Secret'],
    ['A1', 'Ada', 'paid', 'aB3+/xYz=='],
    ['A2', '', 'paid', 'AB3+/XYZ=='],
    ['A3', 'Cy', 'partially refunded', 'c3'],
    ['A4', 'Di', 'paid', ''],
    ['A5', 'Ed', 'refunded', ours.code],
  ]);
  expect(outcomes(rows)).toEqual([
    'new',
    'new',
    'status',
    'no_code',
    'own_code',
  ]);
  expect(
    await verdicts('aB3+/xYz==', 'AB3+/XYZ==', 'ab3+/xyz==', ours.code),
  ).toEqual(['green', 'green', 'unknown_code', 'green']);
});

test.for([
  ['an exponent', () => 'Barcode,Billing name\n9.87654E+22,Ada'],
  ['a decimal comma', () => 'Barcode;Billing name\n9,87654E+22;Ada'],
  ['groups of thousands', () => 'Barcode\n"987,654,321,098"'],
  ['zeros', () => 'Barcode\n98765432109876500000000'],
  [
    'a number cell',
    () => workbook([['Barcode'], [Number('9876543210987654321')]]),
  ],
])(
  'a barcode that a spreadsheet rounded to %s is refused',
  async ([, write]) => {
    const {club, uploadFile} = await clubWithEvent();
    const {save} = await uploadFile(await write());
    expect(outcomes(await save())).toEqual(['rounded_code']);
    expect(await club.rows('tickets')).toEqual([]);
  },
);

test("another venue's event is not found", async () => {
  const {event} = await clubWithEvent();
  const {owner} = await openVenue(server);
  for (const path of ['/imports/tickets', '/imports/tickets/preview'])
    expect(
      (await owner.call('POST', path, {eventId: event.id, rows: []})).status,
    ).toBe(404);
});

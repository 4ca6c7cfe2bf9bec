import {range} from 'es-toolkit';
import {unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {asFile, upload, workbook} from '../../test/support/imports';
import {addEntry} from '../../test/support/rows';
import {FRIDAY, SATURDAY} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const uploadList = (staff, source, options?) =>
  upload(staff, 'guests', source, {night: FRIDAY, ...options});

const TITLES = ['Name', 'Phone', 'Party size', 'Comp', 'Note'];
const ROWS = [
  ['Anaïs Müller', '+16465550111', 4, 'yes', 'Birthday, table near the bar'],
  ['Björn Åberg', '(646) 555-0112', 1, 'no', ''],
  ['Inés Peña', '', 2, '', 'With the band'],
];
const PARTIES = [
  {
    name: 'Anaïs Müller',
    phone: '+16465550111',
    partySize: 4,
    comp: true,
    note: 'Birthday, table near the bar',
  },
  {name: 'Björn Åberg', phone: '+16465550112', partySize: 1, comp: false},
  {name: 'Inés Peña', phone: null, partySize: 2, note: 'With the band'},
];
const csv = (rows, options?) => Papa.unparse(rows, options);
const TABLE = [TITLES, ...ROWS];
const EMPTY = ['', '', '', '', ''];
const UNTIDY = [
  ['Friday, main room'],
  EMPTY,
  ['NAME', 'MOBILE', 'guests', 'Free?', 'Notes'],
  ROWS[0],
  EMPTY,
  ...ROWS.slice(1),
  [],
];

const SHAPES = {
  'a plain CSV file': () => asFile(csv(TABLE)),
  'semicolons in Windows-1252, with a title and empty rows': () =>
    asFile(iconv.encode(csv(UNTIDY, {delimiter: ';'}), 'win1252')),
  'tabs in UTF-16': () =>
    asFile(iconv.encode(csv(TABLE, {delimiter: '\t'}), 'utf16')),
  'quoted cells between bars, with a byte order mark': () =>
    asFile(
      `\ufeff${csv(TABLE, {delimiter: '|', quotes: true, newline: '\r'})}`,
    ),
  'quoted cells with Windows line ends': () => ({
    text: csv(TABLE, {quotes: true}) + '\r\n',
  }),
  'columns in another order': () => ({
    text: csv(TABLE.map(row => row.toReversed())),
  }),
  'an XLSX file': async () => asFile(await workbook(UNTIDY)),
  'texted lines': () => ({
    text: `1) Anaïs Müller +3 (646) 555-0111 comp, Birthday, table near the bar
      2) Björn Åberg \u202a+1 646 555 0112\u202c

      • Inés Peña plus one (With the band)`,
  }),
};

test.for(Object.keys(SHAPES))('%s gives the same list', async shape => {
  const club = await openVenue(server);
  const {preview, save} = await uploadList(club.owner, await SHAPES[shape]());
  expect(await preview()).toMatchObject(PARTIES);
  expect(await club.rows('customers')).toEqual([]);

  await Promise.all([save(), save(), save()]);
  expect((await club.owner.get('/guest-list')).items).toMatchObject(PARTIES);
});

test.for([
  ['First name,Last name,+1s\nAda,King,2', 'Ada King', 3],
  ['Guests;Mobile\nAda King +2;', 'Ada King', 3],
  ['1\tAda King\t2\n2\tBo\t5', 'Ada King', 2],
  ['Name,Age\nAda King,27', 'Ada King', 1],
  ['Name\nAda King x4', 'Ada King', 4],
  ['"Big" Ada +1\nBo', '"Big" Ada', 2],
])('columns are guessed in %j', async ([text, name, partySize]) => {
  const {owner} = await openVenue(server);
  const [first] = await (await uploadList(owner, {text})).preview();
  expect(first).toMatchObject({outcome: 'new', name, partySize});
});

test('each duplicate, bad row and banned guest is pointed out', async () => {
  const club = await openVenue(server);
  await addEntry(club, {name: 'Regular', phone: '+16465550111', night: null});
  const {customerId} = await addEntry(club, {
    phone: '+16465550199',
    night: SATURDAY,
  });
  await club.insert('customerMarks', {customerId, kind: 'banned', reason: ''});
  const text = csv([
    TITLES,
    ['Reg', '646 555 0111'],
    ['Inés Peña'],
    ['ines pena'],
    ['', '646 555 0113'],
    ['Short Number', '555'],
    ['Many', '', 'lots'],
    ['Nobody', '', 0],
    ['Unsure', '', 1, 'maybe'],
    ['N'.repeat(2000)],
    ['Trouble', '646 555 0199'],
    ['Late arrivals:'],
    ['Total', '', 12],
  ]);

  const rows = await (await uploadList(club.owner, {text})).save();
  expect(rows.map(row => `${row.line} ${row.problem ?? row.outcome}`)).toEqual([
    '2 known',
    '3 new',
    '4 repeated',
    '5 no_name',
    '6 phone',
    '7 party_size',
    '8 party_size',
    '9 comp',
    '10 name',
    '11 new',
    '12 heading',
  ]);
  expect(rows.filter(row => row.banned)).toMatchObject([{name: 'Trouble'}]);
  expect((await club.owner.get('/guest-list/snapshot')).parties).toBe(3);

  const promoter = await club.hire('promoter');
  const theirs = await (await uploadList(promoter, {text})).preview();
  expect(theirs.filter(row => row.banned || row.outcome === 'known')).toEqual(
    [],
  );
});

test("a promoter's import stays within their allowance", async () => {
  const club = await openVenue(server);
  const promoter = await club.hire('promoter');
  const save = async (text, options?) =>
    (await uploadList(promoter, {text}, options)).save();
  await expect(save('Ada x30\nBo x21')).rejects.toThrow('over_allowance');
  await expect(save('Ada', {comp: true})).rejects.toThrow('over_allowance');
  await save('Ada x50');
  await save('Ada x50');
  expect(await club.rows('guestEntries')).toMatchObject([
    {partySize: 50, promoterMemberId: promoter.member.id},
  ]);
});

/** A workbook whose sheet is rewritten, and whose headers all claim 1 kB. */
const lyingWorkbook = async rewrite => {
  const files = unzipSync(await workbook([['Name']]));
  const sheet = 'xl/worksheets/sheet1.xml';
  files[sheet] = Buffer.from(rewrite(Buffer.from(files[sheet]).toString()));
  const archive = Buffer.from(zipSync(files, {level: 1}));
  archive.writeUInt32LE(1024, archive.indexOf(sheet) - 8);
  archive.writeUInt32LE(1024, archive.lastIndexOf(sheet) - 22);
  return asFile(archive);
};

test.for([
  [
    'more than 50,000 rows',
    () => ({text: csv([TITLES, ...range(50_001).map(() => ['Ada'])])}),
  ],
  ['larger than 10 MB', () => asFile(Buffer.alloc(10 * 1024 * 1024 + 1, 'a'))],
  [
    'too large once it is unpacked',
    () => lyingWorkbook(xml => xml + ' '.repeat(101 * 1024 * 1024)),
  ],
  [
    'cannot be read',
    async () => asFile((await workbook(TABLE)).subarray(0, 900)),
  ],
  ['cannot be read', () => ({text: 'Ada\0'})],
  [
    'Row 2 opens a quotation mark',
    () => ({text: 'Name,Note\nAda,"Booth\nBo,'}),
  ],
  ['Row 2 is too long', () => ({text: `Name,Note\n${'a,'.repeat(200_000)}`})],
  ['no rows', () => ({text: 'Name,Phone\n,\n'})],
  ['no rows', () => asFile('')],
])('a list is refused: %s', async ([words, source]) => {
  const {owner} = await openVenue(server);
  const {status, body} = await owner.call(
    'POST',
    '/imports/guests/sheet',
    await source(),
  );
  expect(body.message).toContain(words);
  expect([400, 413]).toContain(status);
});

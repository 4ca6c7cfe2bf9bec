import '../../src/device/phone/polyfills';
import {range} from 'es-toolkit';
import {printableText} from '../../src/printing/printableText';
import {saleReceipt, ticketReceipt} from '../../src/printing/receipts';
import {createThermalPrinters} from '../../src/printing/thermalPrinters';
import {readEscPos} from '../support/escPosReader';
import {startEpson} from '../support/loopbackEpson';
import {sampleSale} from '../support/sampleSale';

const printers = createThermalPrinters(async () => []);
const HELLO = [{kind: 'text', text: 'Hello'}];
let epson;

beforeEach(async () => {
  epson = await startEpson();
});
afterEach(() => epson.stop());

const print = (blocks, paperWidth = 80) =>
  printers.print(
    {blocks, paperWidth},
    printers.atAddress('epson', epson.address).id,
  );

const paperFor = async (blocks, paperWidth?) => {
  await print(blocks, paperWidth);
  return (await epson.papers()).at(-1);
};

const textOf = paper => paper.lines.map(line => line.text).filter(Boolean);

test('a sale prints in 42 columns, in the venue’s time, with its QR code', async () => {
  const paper = await paperFor(saleReceipt({...sampleSale, reprint: true}));

  expect(textOf(paper)).toEqual([
    '      Café Noir',
    '            Jan 9, 2027, 01:30',
    '                 REPRINT',
    '------------------------------------------',
    '2 × Men                             €40.00',
    '1 × Women                           €10.00',
    'Half price                         -€25.00',
    '------------------------------------------',
    'Total                               €25.00',
    'Paid by                               Cash',
    'Cashier                       Łucja Жукова',
    'Receipt                          3F2A-91BC',
    '------------------------------------------',
    '           7K3M 9QXT 2B4D 6F8H',
  ]);
  expect(paper.lines.slice(0, 3)).toMatchObject([
    {scale: 2, bold: true},
    {scale: 1, bold: false},
    {scale: 1, bold: true},
  ]);
  expect(paper.qrCodes).toEqual([{code: '7K3M9QXT2B4D6F8H', cellSize: 8}]);
  expect(paper.cuts).toBe(1);
});

test('an imported ticket wraps on narrow paper and keeps its exact code', async () => {
  const ticket = ticketReceipt({
    venue: {name: 'Bombay', timezone: 'Asia/Kolkata', currency: 'INR'},
    at: '2027-01-02T10:00:00Z',
    eventName: 'The longest night of the whole winter 🎉',
    startsAt: '2027-01-08T16:30:00Z',
    typeName: 'Balcony table for twelve',
    holderName: 'Çağla Işık 李',
    priceCents: 123_456_700,
    code: 'billet-é€-42',
  });
  const paper = await paperFor(ticket, 58);

  expect(textOf(paper).slice(3, 9)).toEqual([
    'The longest night of the whole',
    '            winter',
    'Starts      Jan 8, 2027, 22:00',
    'Name              Çagla Işik ?',
    'Balcony table for twelve',
    '                1234567.00 INR',
  ]);
  expect(paper.qrCodes[0].code).toBe('billet-é€-42');
});

test('every character that is let through comes out as itself', async () => {
  const allowed = range(0x21, 0x2200)
    .map(point => String.fromCodePoint(point))
    .filter(character => printableText(character) === character)
    .join('');
  const paper = await paperFor([{kind: 'text', text: allowed}]);

  expect(allowed.length).toBeGreaterThan(300);
  expect(textOf(paper).join('').replace(/ /g, '')).toBe(allowed);
});

test('a name cannot cut the paper or open the cash drawer', async () => {
  const hostile = 'Al\x1bp\x00\x19\x1dV\x00\x10\x14\x01\x9b\nex';
  expect(() => readEscPos(Buffer.from(hostile))).toThrow('Unknown command');

  const paper = await paperFor([
    {kind: 'title', text: hostile},
    {kind: 'text', text: hostile},
    {kind: 'row', label: hostile, value: hostile},
    {kind: 'amount', label: hostile, amountCents: 1, currency: 'USD'},
  ]);

  expect(
    textOf(paper)
      .join()
      .match(/AlpV ex/g),
  ).toHaveLength(5);
  expect(paper.cuts).toBe(1);
});

test.each([
  ['outOfPaper', {4: 0x60}],
  ['outOfPaper', {2: 0x20}],
  ['coverOpen', {2: 0x04}],
  ['coverOpen', {2: 0x24, 4: 0x60}],
])('%s is named for status %j, and nothing is sent', async (reason, bits) => {
  epson.statusBits = bits;
  await expect(print(HELLO)).rejects.toMatchObject({reason});
  expect(await epson.papers()).toEqual([]);

  epson.statusBits = {};
  await print(HELLO);
  expect(await epson.papers()).toHaveLength(1);
});

test('low paper still prints', async () => {
  epson.statusBits = {4: 0x0c};
  expect((await paperFor(HELLO)).cuts).toBe(1);
});

test('a refused connection is a printer not found', async () => {
  await epson.stop();
  await expect(print(HELLO)).rejects.toMatchObject({reason: 'notFound'});
});

test('a printer that never answers is given up, with nothing sent', async () => {
  epson.silent = true;
  await expect(print(HELLO)).rejects.toMatchObject({reason: 'busy'});
  expect(await epson.papers()).toEqual([]);
});

test('a dropped connection is tried again, and prints once', async () => {
  epson.connectionsToDrop = 2;
  await print(HELLO);
  expect(await epson.papers()).toHaveLength(1);
});

test('jobs for one printer go one after another, in order', async () => {
  const names = ['one', 'two', 'three', 'four'];
  await Promise.all(names.map(text => print([{kind: 'text', text}])));

  const papers = await epson.papers();
  expect(papers.map(paper => textOf(paper)[0].trim())).toEqual(names);
  expect(epson.mostAtOnce).toBe(1);
});

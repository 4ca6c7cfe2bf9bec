import {expect, test} from 'vitest';
import {readGuestRow} from '../src/imports/guestRows';
import {splitTextedLine} from '../src/imports/textedLines';

const read = (line, country = 'US') => {
  const [name, phone, partySize, comp, note] = splitTextedLine(line, country);
  return readGuestRow(
    {line: 1, values: {name, phone, partySize, comp, note}},
    country,
  );
};

const HOME = '+12125550142';

test.for([
  ['Ada King', 1, null],
  ['12. Ada King +1', 2, null],
  ['- Ada King+2', 3, null],
  ['Ada King (+ 2)', 3, null],
  ['Ada King + 2 guests', 3, null],
  ['Ada King PLUS TWO', 3, null],
  ['Ada King x4', 4, null],
  ['4x Ada King', 4, null],
  ['Ada King (4)', 4, null],
  ['Ada King - 4', 4, null],
  ['Ada King: 12 people', 12, null],
  ['Ada King, party of 6', 6, null],
  ['Ada King +1 212 555 0142', 1, HOME],
  ['Ada King +1 (212) 555-0142', 1, HOME],
  ['Ada King +1 +1 212 555 0142', 2, HOME],
  ['Ada King plus 1 212 555 0142', 2, HOME],
  // Run together, these would be possible numbers in Belgium and Russia.
  ['Ada King +3 (212) 555-0142', 4, HOME],
  ['Ada King +7 212 555 0142', 8, HOME],
  ['Ada King 4 212.555.0142', 4, HOME],
  ['Ada King 212-555-0142 +3', 4, HOME],
  ['Ada King 212-555-0142 (4)', 4, HOME],
  ['212.555.0142 Ada King', 1, HOME],
  ['Ada King +44 7700 900123', 1, '+447700900123'],
  ['Ada King +7 916 123 4567', 1, '+79161234567'],
])('%s', ([line, partySize, phone]) => {
  expect(read(line)).toMatchObject({
    outcome: 'new',
    name: 'Ada King',
    note: '',
    partySize,
    phone,
  });
});

test('outside North America, +1 before a local number is a plus-one', () => {
  expect(read('Ada +1 07700 900123', 'GB')).toMatchObject({
    partySize: 2,
    phone: '+447700900123',
  });
});

test.for(['50 Cent', 'Anne-Marie O’Neil', 'Sam Free', 'Malcolm X', '王伟'])(
  '%s is only a name',
  name => {
    expect(read(name)).toMatchObject({
      outcome: 'new',
      name,
      partySize: 1,
      comp: false,
    });
  },
);

test('what follows the name is a comp or a note', () => {
  expect(read('Ada +1 - free, arrives late')).toMatchObject({
    name: 'Ada',
    comp: true,
    note: 'arrives late',
  });
});

test.for([
  ['Friday guest list', 'heading'],
  ['My people:', 'heading'],
  ['Ada 555 01423', 'phone'],
  ['Ada +900', 'party_size'],
  ['+2', 'no_name'],
])('%s is refused', ([line, problem]) => {
  expect(read(line).problem).toBe(problem);
});

import {expect, test} from 'vitest';
import {parsePhone} from '../src/phones';
import {matchesSearch, searchTerms, searchTextOf} from '../src/search';

const finds = (query, name, phone = null) =>
  matchesSearch(searchTextOf(name, phone), searchTerms(query));

test.each([
  ['diaz', 'Díaz'],
  ['lukasz', 'Łukasz'],
  ['oneil', 'O’Neil'],
  ["O'NEIL sean", 'Seán O’Neil'],
  ['nguyen', 'Nguyễn'],
  ['ismail', 'İsmail'],
  ['mary jane', 'Mary-Jane'],
  ['maryjane', 'Mary-Jane'],
  ['mary-jane', 'Mary Jane'],
  ['иван', 'Иван'],
  ['54', 'Studio 54'],
])('%j finds %s', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test('any four or more digits of a number find it, however they are typed', () => {
  const results = ['0142', '(212) 555-0142', '+1 212', '142', '0999'].map(
    query => finds(query, 'Ana', '+12125550142'),
  );
  expect(results).toEqual([true, true, true, false, false]);
  expect(finds('07700 900123', 'Ana', '+447700900123')).toBe(true);
});

test("a number is read with the venue's country", () => {
  expect(
    ['(212) 555-0142', '+12125550142', '555'].map(typed =>
      parsePhone(typed, 'US'),
    ),
  ).toEqual(['+12125550142', '+12125550142', null]);
});

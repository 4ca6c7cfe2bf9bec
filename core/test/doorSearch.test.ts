import fc from 'fast-check';
import {expect, test} from 'vitest';
import {Book} from '../src/door/Book';
import {searchParties} from '../src/door/parties';
import {matchesSearch, searchTerms, searchTextOf} from '../src/search';

const venue = {timezone: 'America/New_York', nightCutoff: '06:00'};
const words = fc.string({unit: fc.constantFrom(...'ab '), maxLength: 4});
const step = fc.record({
  kind: fc.constantFrom('load', 'change', 'remove'),
  id: fc.constantFrom('001', '002', '003', '011', '012'),
  name: words,
  query: words.map(rest => `a${rest}`),
});

test('search keeps up with guests who are added, renamed and removed', () =>
  fc.assert(
    fc.property(fc.array(step, {minLength: 20}), steps => {
      const book = new Book({venue});
      for (const {kind, id, name, query} of steps) {
        const entry = {id, night: null, searchText: searchTextOf(name, null)};
        if (kind === 'load') book.load({venue, entries: [entry]});
        if (kind === 'change') book.entries.change(entry);
        if (kind === 'remove') book.load({venue, removedEntryIds: [id]});

        const found = searchParties(book, query, 0).map(({row}) => row);
        const matching = book.entries
          .all()
          .filter(row => matchesSearch(row.searchText, searchTerms(query)));
        expect(found).toHaveLength(matching.length);
        expect(new Set(found)).toEqual(new Set(matching));
      }
    }),
    {seed: 1},
  ));

test('a change to a guest leaves a full list of results as it was', () => {
  const entries = Array.from({length: 80}, (_, index) => ({
    id: `00${index}`,
    night: null,
    searchText: searchTextOf('Ana', null),
  }));
  const book = new Book({venue, entries});
  const before = searchParties(book, 'ana', 0);
  book.entries.change({...entries[0]});
  expect(searchParties(book, 'ana', 0)).toEqual(before);
});

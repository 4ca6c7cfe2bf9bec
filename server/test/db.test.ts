import {matchesSearch, searchTerms, searchTextOf} from '@ropeline/core/search';
import fc from 'fast-check';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {eventually} from '../../test/support/eventually';
import {matchesByTrigrams} from '../src/db/trigrams';
import {useServer} from './useServer';

const server = useServer();

test('a search by trigrams finds whom the door finds', async () => {
  const unit = fc.constantFrom(...'aabbzé12ж明 -');
  const texts = fc
    .sample(fc.string({unit, maxLength: 8}), {seed: 1, numRuns: 300})
    .map(name => searchTextOf(name, '+12121212121'));

  await fc.assert(
    fc.asyncProperty(fc.string({unit, maxLength: 5}), async query => {
      const {rows} = await sql`select text from unnest(${texts}::text[]) text
        where ${matchesByTrigrams('text', query)}`.execute(server.db);
      expect(rows.map(({text}) => text)).toEqual(
        texts.filter(text => matchesSearch(text, searchTerms(query))),
      );
    }),
    {seed: 1, numRuns: 200, examples: [['ab'], ['12'], ['1212'], ['ab 2']]},
  );
});

test('a table that has doubled is analysed without autovacuum', async () => {
  await sql`create table grown with (autovacuum_enabled = off) as
    select generate_series(1, 5000)`.execute(server.db);
  const knownRows = async () => {
    const {rows} =
      await sql`select reltuples from pg_class where relname = 'grown'`.execute(
        server.db,
      );
    return Math.max(0, rows[0].reltuples);
  };
  expect(await eventually(knownRows)).toBe(5000);
});

import type {DoorSets, LargeSet} from '@ropeline/core/contract/doorRows';
import {CompiledQuery} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {found} from '../http/errors';
import {COVERAGE, coverageValues, COVERED} from './coverage';
import {mayHold, rowsAsJson} from './sets';

// A row that changes during a download comes again with the next sync.

const PAGE_ROWS = 2000;
const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000';

const selectPage = (name: LargeSet, condition: string) =>
  `select ${rowsAsJson(name, condition, `order by id limit ${PAGE_ROWS}`)} as page`;

const readPage = async <Name extends LargeSet>(
  db: Db,
  statement: string,
  values: unknown[],
) => {
  const {rows} = await db.executeQuery<{page: DoorSets[Name]}>(
    CompiledQuery.raw(statement, values),
  );
  const {page} = found(rows[0]);
  return {page, next: page[PAGE_ROWS - 1]?.id ?? null};
};

export const downloadCodes = async (
  db: Db,
  {venue}: Actor,
  eventId: string,
  after = BEFORE_ANY_ID,
) => {
  const statement = `${selectPage('tickets', 'event_id = $2 and id > $3')} from events where venue_id = $1 and id = $2`;
  const {page, next} = await readPage<'tickets'>(db, statement, [
    venue.id,
    eventId,
    after,
  ]);
  return {tickets: page, next};
};

export const downloadRows = async (
  db: Db,
  actor: Actor,
  name: LargeSet,
  after = BEFORE_ANY_ID,
) => {
  if (!mayHold(actor.member.role, name)) return {next: null};
  const statement = `${COVERAGE} ${selectPage(name, `${COVERED[name]} and id > $5`)}`;
  const {page, next} = await readPage(db, statement, [
    ...coverageValues(actor),
    after,
  ]);
  return {[name]: page, next};
};

import {
  coversSame,
  type Changes,
  type Cursor,
} from '@ropeline/core/contract/door';
import {
  LARGE_SETS,
  SMALL_SETS,
  type SetName,
} from '@ropeline/core/contract/doorRows';
import {addNights, nightOf} from '@ropeline/core/nights';
import type {Role} from '@ropeline/core/permissions';
import {isNil, memoize, omitBy} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {runPrepared} from '../db/prepared';
import {found} from '../http/errors';
import {COVERAGE, coverageValues, COVERED} from './coverage';
import {mayHold, rowsAsJson, tableOf} from './sets';

/** A phone that is further behind downloads the night again, in pages. */
const MAX_ROWS = 4000;

const withCursor = (columns: string[]) => `${COVERAGE}
  select s.seq, s.tableoid::bigint as database, scope.first, scope.event_ids::text[], ${columns.join(', ')}
  from venue_sequences s, scope where s.venue_id = $1`;

const heldBy = <Name extends SetName>(role: Role, names: Name[]) =>
  names.filter(name => mayHold(role, name));

const startStatement = memoize((role: Role) =>
  withCursor(
    heldBy(role, SMALL_SETS).map(
      name => `${rowsAsJson(name, COVERED[name])} as "${name}"`,
    ),
  ),
);

// "is true" keeps the plan on the index by seq, where only the changed rows lie.
const changedRows = (role: Role) => [
  ...heldBy(role, LARGE_SETS).map(
    name =>
      `${rowsAsJson(name, `seq > $5 and (${COVERED[name]}) is true${tableOf(name) === 'sales' ? ' and member_id is not null' : ''}`, `order by seq limit ${MAX_ROWS}`)} as "${name}"`,
  ),
  `array(select id::text from guest_entries where venue_id = $1 and seq > $5
    and (${COVERED.entries}) is not true order by seq limit ${MAX_ROWS}) as removed_entry_ids`,
];

const NEWER_STAMPS = 'select from set_stamps where venue_id = $1 and seq > $5';

/** Much quicker to set up, but gives no row once a small set has changed. */
const usualStatement = memoize(
  (role: Role) =>
    `${withCursor(changedRows(role))} and not exists (${NEWER_STAMPS})`,
);

const changesStatement = memoize((role: Role) =>
  withCursor([
    ...changedRows(role),
    ...heldBy(role, SMALL_SETS).map(
      name => `case when exists (${NEWER_STAMPS} and name = '${tableOf(name)}')
        then ${rowsAsJson(name, COVERED[name])} end as "${name}"`,
    ),
  ]),
);

type Snapshot = Pick<Cursor, 'seq' | 'database' | 'eventIds'> & {first: string};

/** The row is one statement's, so the changes and the cursor come from one snapshot. */
const toCopy = (actor: Actor, row?: Snapshot) => {
  const {seq, database, eventIds, first, ...sets} = found(row);
  const cursor: Cursor = {
    seq,
    database,
    eventIds,
    role: actor.member.role,
    from: first,
    to: addNights(nightOf(actor.now, actor.venue), 1),
  };
  const changes: Changes = {...omitBy(sets, isNil), venue: actor.venue};
  return {cursor, changes};
};

export const readChanges = async (
  db: Db,
  actor: Actor,
  known: Cursor | null,
) => {
  const {role} = actor.member;
  const coverage = coverageValues(actor);
  const read = async (statement: string, ...values: unknown[]) =>
    (await runPrepared<Snapshot>(db, statement, [...coverage, ...values]))[0];

  if (known) {
    const {cursor, changes} = toCopy(
      actor,
      (await read(usualStatement(role), known.seq)) ??
        (await read(changesStatement(role), known.seq)),
    );
    const isSameCopy = known.seq <= cursor.seq && coversSame(known, cursor);
    const isComplete = [...LARGE_SETS, 'removedEntryIds' as const].every(
      name => (changes[name]?.length ?? 0) < MAX_ROWS,
    );
    if (isSameCopy && isComplete) return {cursor, changes, download: false};
  }
  return {
    ...toCopy(actor, await read(startStatement(role))),
    download: true,
  };
};

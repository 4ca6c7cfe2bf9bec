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
const changesStatement = memoize((role: Role) =>
  withCursor([
    ...heldBy(role, LARGE_SETS).map(
      name =>
        `${rowsAsJson(name, `seq > $5 and (${COVERED[name]}) is true${tableOf(name) === 'sales' ? ' and member_id is not null' : ''}`, `order by seq limit ${MAX_ROWS}`)} as "${name}"`,
    ),
    ...heldBy(role, SMALL_SETS).map(
      name => `case when (select seq from set_stamps where venue_id = $1 and name = '${tableOf(name)}') > $5
        then ${rowsAsJson(name, COVERED[name])} end as "${name}"`,
    ),
    `array(select id::text from guest_entries where venue_id = $1 and seq > $5
      and (${COVERED.entries}) is not true order by seq limit ${MAX_ROWS}) as removed_entry_ids`,
  ]),
);

type Snapshot = Pick<Cursor, 'seq' | 'database' | 'eventIds'> & {first: string};

/** One statement, so the rows and the cursor come from one snapshot. */
const readSnapshot = async (
  db: Db,
  actor: Actor,
  statement: string,
  ...values: unknown[]
) => {
  const [row] = await runPrepared<Snapshot>(db, statement, [
    ...coverageValues(actor),
    ...values,
  ]);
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
  if (known) {
    const {cursor, changes} = await readSnapshot(
      db,
      actor,
      changesStatement(role),
      known.seq,
    );
    const isSameCopy = known.seq <= cursor.seq && coversSame(known, cursor);
    const isComplete = [...LARGE_SETS, 'removedEntryIds' as const].every(
      name => (changes[name]?.length ?? 0) < MAX_ROWS,
    );
    if (isSameCopy && isComplete) return {cursor, changes, download: false};
  }
  return {
    ...(await readSnapshot(db, actor, startStatement(role))),
    download: true,
  };
};

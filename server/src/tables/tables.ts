import type {NewTable, TableChanges} from '@ropeline/core/contract/tables';
import {nightOf} from '@ropeline/core/nights';
import {inFloorOrder, runOfLabels} from '@ropeline/core/tables';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict, found} from '../http/errors';
import {ACTIVE_STATUSES} from '../reservations/statuses';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';

const MAX_TABLES = 1000;

const tablesOf = (db: Db, venueId: string) =>
  db.selectFrom('tables').selectAll().where('venueId', '=', venueId);

export const listTables = async (db: Db, venueId: string) =>
  inFloorOrder(await tablesOf(db, venueId).execute());

export const findTable = async (db: Db, venueId: string, id: string) =>
  found(await tablesOf(db, venueId).where('id', '=', id).executeTakeFirst());

const assertRoomFor = async (
  trx: Db,
  venueId: string,
  labels: string[],
  ownId: string | null = null,
) => {
  const others = await tablesOf(trx, venueId)
    .select(
      sql<boolean>`lower(label) in (select lower(unnest(${labels}::text[])))`.as(
        'taken',
      ),
    )
    .where('retired', '=', false)
    .where('id', 'is distinct from', ownId)
    .execute();
  const namesake = others.find(({taken}) => taken);
  if (namesake)
    throw conflict(
      'label_taken',
      `There is already a table called ${namesake.label}.`,
    );
  if (others.length + labels.length > MAX_TABLES)
    throw conflict(
      'too_many_tables',
      `A venue can have up to ${MAX_TABLES} tables.`,
    );
};

export const addTables = (
  services: Services,
  venueId: string,
  {lastLabel, ...first}: NewTable & {lastLabel?: string},
) =>
  changeVenue(services, venueId, async trx => {
    const labels = lastLabel
      ? runOfLabels(first.label, lastLabel)
      : [first.label];
    await assertRoomFor(trx, venueId, labels);
    return trx
      .insertInto('tables')
      .values(labels.map(label => ({...first, venueId, label})))
      .returningAll()
      .execute();
  });

export const editTable = (
  services: Services,
  venueId: string,
  id: string,
  changes: TableChanges,
) =>
  changeVenue(services, venueId, async trx => {
    const table = {...(await findTable(trx, venueId, id)), ...changes};
    if (!table.retired) await assertRoomFor(trx, venueId, [table.label], id);
    await trx
      .updateTable('tables')
      .set(table)
      .where('venueId', '=', venueId)
      .where('id', '=', id)
      .execute();
    return table;
  });

export const removeTable = (
  services: Services,
  {venue, now}: Actor,
  id: string,
) =>
  changeVenue(services, venue.id, async trx => {
    const {label} = await findTable(trx, venue.id, id);
    const history = trx
      .selectFrom('reservations')
      .select('name')
      .where('venueId', '=', venue.id)
      .where('tableId', '=', id)
      .limit(1);
    const upcoming = await history
      .where('night', '>=', nightOf(now, venue))
      .where('status', 'in', ACTIVE_STATUSES)
      .executeTakeFirst();
    if (upcoming)
      throw conflict(
        'table_in_use',
        `${label} is still held for ${upcoming.name}. Move or cancel that reservation first.`,
      );

    const retired = (await history.executeTakeFirst()) !== undefined;
    const isThisTable = sql<boolean>`venue_id = ${venue.id} and id = ${id}`;
    if (retired)
      await trx
        .updateTable('tables')
        .set({retired})
        .where(isThisTable)
        .execute();
    else await trx.deleteFrom('tables').where(isThisTable).execute();
    return {retired};
  });

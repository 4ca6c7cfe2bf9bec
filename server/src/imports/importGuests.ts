import type {GuestBatch, GuestRow} from '@ropeline/core/contract/imports';
import {readGuestRow} from '@ropeline/core/imports/guestRows';
import {
  guestSet,
  isToSave,
  markRepeatedGuests,
  nameKeyOf,
} from '@ropeline/core/imports/rows';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {insertEntries} from '../guests/insertEntries';
import {visibleTo} from '../guests/readEntries';
import {creditedPromoter} from '../promoters/allowance';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {markBanned} from './banned';

const readRows = ({venue}: Actor, {rows, comp}: GuestBatch) =>
  rows
    .map(row => readGuestRow(row, venue.country))
    .map(row => (comp ? {...row, comp} : row));

/** A promoter's rows are held against their own entries only, so they learn of no others. */
const markListed = async (
  db: Db,
  actor: Actor,
  night: string,
  rows: GuestRow[],
) => {
  const entries = await sql<Pick<GuestRow, 'name' | 'phone'>>`
    select name, phone from guest_entries e
    where ${visibleTo(actor)} and (night = ${night} or night is null)
      and (phone = any(${rows.flatMap(row => row.phone ?? [])})
        or rtrim(search_text, '0123456789') = any(${rows.map(nameKeyOf)}))`.execute(
    db,
  );
  const listed = guestSet(entries.rows);
  return markRepeatedGuests(
    rows.map(row =>
      isToSave(row) && listed.has(row) ? {...row, outcome: 'known'} : row,
    ),
  );
};

export const previewGuests = async (
  db: Db,
  actor: Actor,
  batch: GuestBatch,
) => {
  await creditedPromoter(db, actor, batch.promoterMemberId);
  const rows = await markListed(db, actor, batch.night, readRows(actor, batch));
  return markBanned(db, actor, batch.night, rows);
};

export const saveGuests = async (
  services: Services,
  actor: Actor,
  batch: GuestBatch,
) => {
  const {night, compUntil = null} = batch;
  const read = await markBanned(
    services.db,
    actor,
    night,
    readRows(actor, batch),
  );
  return changeVenue(services, actor.venue.id, async trx => {
    const rows = await markListed(trx, actor, night, read);
    const parties = rows
      .filter(isToSave)
      .map(({name, phone, partySize, comp, note}) => ({
        name,
        phone,
        partySize,
        comp,
        compUntil,
        note,
      }));
    await insertEntries(trx, actor, batch, parties);
    return rows;
  });
};

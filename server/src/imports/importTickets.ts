import {randomUUID} from 'node:crypto';
import type {TicketBatch, TicketRow} from '@ropeline/core/contract/imports';
import {isToSave, markRepeatedTickets} from '@ropeline/core/imports/rows';
import {readTicketRows} from '@ropeline/core/imports/ticketRows';
import {searchTextOf} from '@ropeline/core/search';
import {hashTicketCode} from '@ropeline/core/ticketCodes';
import {isEqual, partition} from 'es-toolkit';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {dropUnusedCustomers} from '../customers/dropUnused';
import {matchCustomers} from '../customers/matchCustomers';
import {insertRows, updateRows} from '../db/bulk';
import type {Db} from '../db/database';
import {findEvent} from '../events/readEvents';
import {conflict} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {markBanned} from './banned';

const readRows = async (db: Db, actor: Actor, batch: TicketBatch) => {
  const event = await findEvent(db, actor.venue.id, batch.eventId);
  if (event.status === 'cancelled')
    throw conflict(
      'event_cancelled',
      'This event is cancelled, so no ticket would get in.',
    );
  const rows = markRepeatedTickets(
    readTicketRows(batch.rows, actor.venue.country),
  );
  return markBanned(
    db,
    actor,
    event.night,
    rows.map(row => ({...row, codeHash: hashTicketCode(row.code)})),
  );
};
type Row = TicketRow & {codeHash: string};

const savedTickets = (db: Db, eventId: string, rows: Row[]) =>
  db
    .selectFrom('tickets')
    .select(['id', 'codeHash', 'origin', 'status', 'checkedInAt', 'customerId'])
    .select(['buyerName', 'buyerPhone', 'buyerEmail', 'importedType'])
    .select(
      sql<boolean>`exists (select from customers
        where venue_id = tickets.venue_id and id = customer_id and erased_at is not null)`.as(
        'isErased',
      ),
    )
    .where('eventId', '=', eventId)
    .where('codeHash', '=', sql<string>`any(${rows.map(row => row.codeHash)})`)
    .execute();
type Saved = Awaited<ReturnType<typeof savedTickets>>[number];

/** What happened at our door, or what a manager voided, outranks the export. */
const statusAfter = ({refunded}: Row, saved?: Saved): Saved['status'] => {
  if (saved?.status === 'checked_in' || saved?.status === 'void')
    return saved.status;
  if (refunded) return 'refunded';
  return saved?.checkedInAt ? 'checked_in' : 'valid';
};

/** An export that leaves a detail out does not erase it. */
const detailsAfter = (row: Row, saved?: Saved) => ({
  status: statusAfter(row, saved),
  buyerName: row.name || (saved?.buyerName ?? ''),
  buyerPhone: row.phone ?? saved?.buyerPhone ?? null,
  buyerEmail: row.email ?? saved?.buyerEmail ?? null,
  importedType: row.typeName || (saved?.importedType ?? null),
});

const NO_DETAILS = {name: '', phone: null, email: null};

const compare = (read: Row, saved?: Saved): Row & {saved?: Saved} => {
  const row = saved?.isErased ? {...read, ...NO_DETAILS} : read;
  if (!saved || !isToSave(row)) return row;
  if (saved.origin !== 'import')
    return {...row, outcome: 'bad', problem: 'own_code'};
  const isSame = isEqual(saved, {...saved, ...detailsAfter(row, saved)});
  return {...row, saved, outcome: isSame ? 'known' : 'changed'};
};

const compareWithSaved = async (db: Db, eventId: string, rows: Row[]) => {
  const tickets = await savedTickets(db, eventId, rows);
  const byHash = new Map(tickets.map(ticket => [ticket.codeHash, ticket]));
  return rows.map(row => compare(row, byHash.get(row.codeHash)));
};
type Compared = ReturnType<typeof compare>;

/** A ticket keeps its customer unless it gains another number before it is used. */
const needsCustomer = ({name, phone, saved}: Compared) =>
  saved?.customerId
    ? phone !== null && phone !== saved.buyerPhone && !saved.checkedInAt
    : name !== '' || phone !== null;

const writeTickets = async (
  trx: Db,
  {venue, now}: Actor,
  eventId: string,
  rows: Compared[],
) => {
  const matched = await matchCustomers(
    trx,
    venue.id,
    rows.filter(needsCustomer),
  );
  const customerIds = new Map(matched.map(row => [row.code, row.customerId]));
  const columnsOf = ({saved, ...row}: Compared) => {
    const details = detailsAfter(row, saved);
    return {
      ...details,
      id: saved?.id ?? randomUUID(),
      searchText: searchTextOf(details.buyerName, details.buyerPhone),
      customerId: customerIds.get(row.code) ?? saved?.customerId ?? null,
    };
  };

  const [added, changed] = partition(rows, row => row.outcome === 'new');
  if (added.length > 0)
    await insertRows(
      'tickets',
      venue.id,
      added.map(row => ({
        ...columnsOf(row),
        eventId,
        origin: 'import' as const,
        code: row.code,
        codeHash: row.codeHash,
        createdAt: now,
      })),
    ).execute(trx);
  if (changed.length === 0) return;
  await updateRows('tickets', venue.id, changed.map(columnsOf)).execute(trx);
  await dropUnusedCustomers(
    trx,
    venue.id,
    matched.flatMap(({saved}) => saved?.customerId ?? []),
  );
};

export const previewTickets = async (
  db: Db,
  actor: Actor,
  batch: TicketBatch,
) => compareWithSaved(db, batch.eventId, await readRows(db, actor, batch));

export const saveTickets = async (
  services: Services,
  actor: Actor,
  batch: TicketBatch,
) => {
  const read = await readRows(services.db, actor, batch);
  return changeVenue(services, actor.venue.id, async trx => {
    const rows = await compareWithSaved(trx, batch.eventId, read);
    await writeTickets(trx, actor, batch.eventId, rows.filter(isToSave));
    return rows;
  });
};

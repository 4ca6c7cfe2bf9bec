import {
  isInOrder,
  MAX_TICKET_TYPES,
  type ListedTicketType,
  type TicketTypeChanges,
} from '@ropeline/core/contract/events';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {type Db} from '../db/database';
import {conflict, found, invalid} from '../http/errors';
import {listedTypes, versionOf} from './listedTypes';
import {findEvent, type EventRow} from './readEvents';
import {lockStock} from './stock';

/** A change to one event, under the venue lock. */
type Edit = {trx: Db; actor: Actor; event: EventRow};

export const typesOfEvent = (trx: Db, eventId: string) =>
  listedTypes(trx, [eventId]).execute();

export const openEdit = async (
  trx: Db,
  actor: Actor,
  eventId: string,
): Promise<Edit> => {
  const event = await findEvent(trx, actor.venue.id, eventId);
  if (event.status === 'cancelled')
    throw conflict(
      'event_cancelled',
      'This event is cancelled. Copy it to another night instead.',
    );
  return {trx, actor, event};
};

/** Checkout holds stock without the venue lock, so the types need their own. */
const lockTypes = async ({trx, actor, event}: Edit) => {
  const types = await typesOfEvent(trx, event.id);
  const ids = types.map(type => type.id);
  const stock = await lockStock(trx, actor.venue.id, ids, actor.now);
  return types.map(type => ({
    ...type,
    held: found(stock.find(({id}) => id === type.id)).held,
  }));
};
type LockedType = Awaited<ReturnType<typeof lockTypes>>[number];

const assertCoversSales = (
  {name, quantity, soldCount, held}: LockedType,
  newQuantity: number,
  field: string,
) => {
  // Offline doors may have oversold it, which must not block other edits.
  if (newQuantity < Math.min(quantity, soldCount + held))
    throw conflict(
      'below_sold',
      `${name} has ${soldCount} sold${held > 0 ? ` and ${held} in checkout` : ''}, so its quantity cannot go below ${soldCount + held}.`,
      {[field]: 'belowSold'},
    );
};

const saveType = async (
  {trx, actor, event}: Edit,
  before: LockedType | undefined,
  type: ListedTicketType & {position: number},
  fieldPrefix = '',
) => {
  const {name, priceCents, quantity, position} = type;
  const saleStart = type.saleStart ? new Date(type.saleStart) : null;
  const saleEnd = type.saleEnd ? new Date(type.saleEnd) : null;
  const values = {name, priceCents, quantity, position, saleStart, saleEnd};
  if (!isInOrder(type.saleStart, type.saleEnd))
    throw invalid({[`${fieldPrefix}saleEnd`]: 'endBeforeStart'});
  if (!before)
    return trx
      .insertInto('ticketTypes')
      .values({...values, venueId: event.venueId, eventId: event.id})
      .returning(['id', 'eventId'])
      .executeTakeFirstOrThrow();

  assertCoversSales(before, quantity, `${fieldPrefix}quantity`);
  if (priceCents !== before.priceCents && event.status !== 'draft')
    await recordActivity(trx, actor, {
      kind: 'ticket_price',
      eventName: event.name,
      typeName: name,
      fromCents: before.priceCents,
      toCents: priceCents,
    });
  await trx
    .updateTable('ticketTypes')
    .set({...values, removed: false})
    .where('id', '=', before.id)
    .execute();
  return before;
};

const removeType = async ({trx}: Edit, {id, name, hasSales}: LockedType) => {
  // Also one that has ended, since its payment can still land.
  const hold = await trx
    .selectFrom('ticketHolds')
    .select('holderId')
    .where('ticketTypeId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (hasSales || hold)
    throw conflict(
      'type_has_sales',
      `${name} has orders, so it cannot be removed. End its sale instead.`,
    );
  await trx
    .updateTable('ticketTypes')
    .set({removed: true, quantity: 0})
    .where('id', '=', id)
    .execute();
};

export const replaceTypes = async (
  edit: Edit,
  listed: ListedTicketType[],
  editedVersion?: string,
) => {
  const types = await lockTypes(edit);
  if (editedVersion && editedVersion !== versionOf(types))
    throw conflict(
      'stale',
      'These ticket types have changed since you opened them. Open the event again to see how.',
    );
  const unlisted = new Map(types.map(type => [type.id, type]));
  for (const [position, type] of listed.entries()) {
    const before = type.id ? found(unlisted.get(type.id)) : undefined;
    if (before) unlisted.delete(before.id);
    await saveType(
      edit,
      before,
      {...type, position},
      `ticketTypes.${position}.`,
    );
  }
  for (const type of unlisted.values()) await removeType(edit, type);
};

export const addType = async (
  trx: Db,
  actor: Actor,
  eventId: string,
  type: ListedTicketType,
) => {
  const edit = await openEdit(trx, actor, eventId);
  const position = (await typesOfEvent(trx, eventId)).length;
  if (position >= MAX_TICKET_TYPES)
    throw conflict(
      'too_many_types',
      `An event can have ${MAX_TICKET_TYPES} ticket types at most.`,
    );
  return saveType(edit, undefined, {...type, position});
};

export const editType = async (
  trx: Db,
  actor: Actor,
  id: string,
  changes: TicketTypeChanges,
) => {
  const {eventId} = found(
    await trx
      .selectFrom('ticketTypes')
      .select('eventId')
      .where('venueId', '=', actor.venue.id)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  const edit = await openEdit(trx, actor, eventId);
  const before = found((await lockTypes(edit)).find(type => type.id === id));
  return saveType(edit, before, {...before, ...changes});
};

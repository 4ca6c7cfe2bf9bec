import type {EventStatus} from '@ropeline/core/contract/enums';
import {hasEnded} from '@ropeline/core/eventStates';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict} from '../http/errors';
import {openEdit} from './saveTicketTypes';

const setStatus = (trx: Db, id: string, status: EventStatus) =>
  trx
    .updateTable('events')
    .set({status})
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow();

/** It needs no ticket type, since all its tickets may be sold elsewhere. */
export const publishEvent = async (trx: Db, actor: Actor, id: string) => {
  const {event} = await openEdit(trx, actor, id);
  if (hasEnded(event, actor.now))
    throw conflict(
      'event_ended',
      'This event has ended. Change its date before putting it on sale.',
    );
  return setStatus(trx, id, 'on_sale');
};

export const closeSales = async (trx: Db, actor: Actor, id: string) => {
  const {event} = await openEdit(trx, actor, id);
  if (event.status === 'draft')
    throw conflict('not_published', 'This event is not on sale yet.');
  return setStatus(trx, id, 'closed');
};

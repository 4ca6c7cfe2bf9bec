import {eventRoutes} from '@ropeline/core/contract/events';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {found} from '../http/errors';
import {ok} from '../http/serve';
import type {Feature} from '../services';
import {changeVenue} from '../venues/lock';
import {closeSales, publishEvent} from './publishing';
import {listEvents, readEvent} from './readEvents';
import {copyEvent, createEvent, deleteDraft, editEvent} from './saveEvents';
import {addType, editType} from './saveTicketTypes';

export const events: Feature = ({serve, services}) => {
  const saveEvent = async (
    actor: Actor,
    write: (trx: Db) => Promise<{id: string}>,
  ) => {
    const {id} = await changeVenue(services, actor.venue.id, write);
    return readEvent(services, actor, id);
  };
  const saveType = async (
    actor: Actor,
    write: (trx: Db) => Promise<{id: string; eventId: string}>,
  ) => {
    const {id, eventId} = await changeVenue(services, actor.venue.id, write);
    const {ticketTypes} = await readEvent(services, actor, eventId);
    return found(ticketTypes.find(type => type.id === id));
  };

  serve(eventRoutes.list, ({actor, query}) =>
    listEvents(services, actor, query),
  );
  serve(eventRoutes.read, ({actor, params}) =>
    readEvent(services, actor, params.id),
  );
  serve(eventRoutes.create, ({actor, body}) =>
    saveEvent(actor, trx => createEvent(trx, actor, body)),
  );
  serve(eventRoutes.edit, ({actor, params, body}) =>
    saveEvent(actor, trx => editEvent(trx, actor, params.id, body)),
  );
  serve(eventRoutes.copy, ({actor, params, body}) =>
    saveEvent(actor, trx => copyEvent(trx, actor, params.id, body)),
  );
  serve(eventRoutes.publish, ({actor, params}) =>
    saveEvent(actor, trx => publishEvent(trx, actor, params.id)),
  );
  serve(eventRoutes.close, ({actor, params}) =>
    saveEvent(actor, trx => closeSales(trx, actor, params.id)),
  );
  serve(eventRoutes.remove, ({actor, params}) =>
    ok(
      changeVenue(services, actor.venue.id, trx =>
        deleteDraft(trx, actor, params.id),
      ),
    ),
  );
  serve(
    eventRoutes.types,
    async ({actor, params}) =>
      (await readEvent(services, actor, params.id)).ticketTypes,
  );
  serve(eventRoutes.addType, ({actor, params, body}) =>
    saveType(actor, trx => addType(trx, actor, params.id, body)),
  );
  serve(eventRoutes.editType, ({actor, params, body}) =>
    saveType(actor, trx => editType(trx, actor, params.id, body)),
  );
};

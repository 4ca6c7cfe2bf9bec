import {ticketRoutes} from '@ropeline/core/contract/tickets';
import type {Feature} from '../services';
import {listTickets, readTicket} from './readTickets';
import {voidTicket} from './voidTicket';

export const tickets: Feature = ({serve, services}) => {
  serve(ticketRoutes.list, ({actor, params, query}) =>
    listTickets(services.db, actor, params.id, query),
  );
  serve(ticketRoutes.read, ({actor, params}) =>
    readTicket(services, actor, params.id),
  );
  serve(ticketRoutes.void, async ({actor, params}) => {
    await voidTicket(services, actor, params.id);
    return readTicket(services, actor, params.id);
  });
};

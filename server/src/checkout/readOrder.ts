import type {SaleStatus, TicketStatus} from '@ropeline/core/contract/enums';
import {id} from '@ropeline/core/contract/fields';
import type {Selectable} from 'kysely';
import type {Db, Tables} from '../db/database';
import {runPrepared} from '../db/prepared';
import {found} from '../http/errors';
import type {GatewayStatus} from '../payments/payments';
import {PUBLIC_EVENT, type PublicEvent} from './offer';

const READ = `
  select o.*, ${PUBLIC_EVENT} as event,
    (select json_build_object('id', id, 'status', status, 'payUrl', pay_url)
      from charges where order_id = o.id) as charge,
    (select coalesce(json_agg(json_build_object('code', t.code, 'status', t.status,
        'typeName', y.name,
        'saleStatus', (select status from sales where venue_id = t.venue_id and id = t.sale_id),
        'ticketTypeId', y.id) order by y.position, y.id, t.id), '[]')
      from tickets t join ticket_types y on y.id = t.ticket_type_id
      where t.order_id = o.id) as tickets
  from orders o join events e on e.id = o.event_id join venues v on v.id = o.venue_id
  where o.id = $1`;

export type Order = Selectable<Tables['orders']> & {
  event: PublicEvent;
  charge: {id: string; status: GatewayStatus; payUrl: string | null} | null;
  tickets: {
    code: string;
    status: TicketStatus;
    ticketTypeId: string;
    typeName: string;
    saleStatus: SaleStatus | null;
  }[];
};

export const readOrder = async (db: Db, orderId: string) =>
  found((await runPrepared<Order>(db, READ, [id.safeParse(orderId).data]))[0]);

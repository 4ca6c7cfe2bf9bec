import type {EventStatus} from '@ropeline/core/contract/enums';
import {id} from '@ropeline/core/contract/fields';
import type {Stock} from '@ropeline/core/orders';
import {saleStateOf} from '@ropeline/core/ticketSales';
import {runPrepared} from '../db/prepared';
import {found} from '../http/errors';
import type {Services} from '../services';

/** An event as buyers see it. */
export type PublicEvent = {
  id: string;
  name: string;
  description: string;
  status: EventStatus;
  startsAt: string;
  endsAt: string;
  venueId: string;
  venueName: string;
  timezone: string;
  currency: string;
  country: string;
};

/** Needs `events e` and `venues v`. */
export const PUBLIC_EVENT = `
  json_build_object('id', e.id, 'name', e.name, 'description', e.description,
    'status', e.status, 'startsAt', iso(e.starts_at), 'endsAt', iso(e.ends_at),
    'venueId', v.id, 'venueName', v.name, 'timezone', v.timezone,
    'currency', v.currency, 'country', v.country)`;

const READ = `
  select ${PUBLIC_EVENT} as event, v.payment_account_id as account_id,
    (select id from members
    where venue_id = v.id and id = $2 and active and role = 'promoter') as promoter_id,
    (select coalesce(json_agg(json_build_object('id', t.id, 'name', t.name,
        'priceCents', t.price_cents, 'saleStart', iso(t.sale_start), 'saleEnd', iso(t.sale_end),
        'unsold', t.quantity - t.sold_count,
        'held', (select coalesce(sum(h.quantity), 0) from ticket_holds h
          where h.ticket_type_id = t.id and h.expires_at > $3)
      ) order by t.position, t.id), '[]')
      from ticket_types t where t.event_id = e.id and not t.removed) as types
  from events e join venues v on v.id = e.venue_id
  where e.id = $1 and e.status <> 'draft'`;

type Read = {
  event: PublicEvent;
  accountId: string | null;
  promoterId: string | null;
  types: (Stock & {
    name: string;
    priceCents: number;
    saleStart: string | null;
    saleEnd: string | null;
  })[];
};

/** What a checkout link sells now. Both ids are as a stranger typed them. */
export const readOffer = async (
  {db, clock, payments}: Services,
  eventId: unknown,
  promoterId: unknown,
) => {
  const now = clock.now();
  const [row] = await runPrepared<Read>(db, READ, [
    id.safeParse(eventId).data,
    id.safeParse(promoterId).data,
    now,
  ]);
  const offer = found(row);
  const accountId = payments && offer.accountId;
  const types = offer.types.map(type => {
    const state = saleStateOf(offer.event, type, now);
    const cannotPay = state === 'on_sale' && type.priceCents > 0 && !accountId;
    return {...type, state: cannotPay ? ('no_payments' as const) : state};
  });
  return {...offer, accountId, types};
};

export type Offer = Awaited<ReturnType<typeof readOffer>>;

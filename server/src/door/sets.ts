import {
  doorSets,
  type RowOf,
  type SetName,
} from '@ropeline/core/contract/doorRows';
import {can, type Permission, type Role} from '@ropeline/core/permissions';
import {memoize} from 'es-toolkit';
import {sqlName} from '../db/bulk';

type Source<Name extends SetName> = {
  table: string;
  permission: Permission;
  /** SQL for the fields that are not simply a column of the same name. */
  computed?: Partial<Record<keyof RowOf<Name>, string>>;
};

const clock = (column: string) => `left(${column}::text, 5)`;

/** Where each of the door's sets comes from, and who may hold it. */
const SOURCES: {[Name in SetName]: Source<Name>} = {
  tickets: {
    table: 'tickets',
    permission: 'door.scan',
    computed: {name: 'buyer_name', phone: 'buyer_phone'},
  },
  entries: {
    table: 'guest_entries',
    permission: 'door.open',
    computed: {
      compUntil: clock('comp_until'),
      removed: 'removed_at is not null',
    },
  },
  checkIns: {
    table: 'check_ins',
    permission: 'door.open',
    computed: {at: 'iso(at)'},
  },
  passages: {
    table: 'passages',
    permission: 'door.open',
    computed: {at: 'iso(at)'},
  },
  paidHeads: {
    table: 'sales',
    permission: 'door.charge',
    computed: {heads: "heads * (status = 'paid')::int"},
  },
  sales: {
    table: 'sales',
    permission: 'door.charge',
    computed: {
      createdAt: 'iso(created_at)',
      ticketCodes:
        'array(select code from tickets where sale_id = t.id and event_id = t.event_id order by code collate "C")',
    },
  },
  events: {
    table: 'events',
    permission: 'door.open',
    computed: {startsAt: 'iso(starts_at)', endsAt: 'iso(ends_at)'},
  },
  ticketTypes: {
    table: 'ticket_types',
    permission: 'door.scan',
    computed: {
      remaining: 'quantity - sold_count',
      saleStart: 'iso(sale_start)',
      saleEnd: 'iso(sale_end)',
    },
  },
  reservations: {
    table: 'reservations',
    permission: 'door.open',
    computed: {time: clock('time')},
  },
  tables: {table: 'tables', permission: 'door.open'},
  schedules: {
    table: 'cover_schedules',
    permission: 'door.charge',
    computed: {fromTime: clock('from_time'), toTime: clock('to_time')},
  },
  promotions: {table: 'promotions', permission: 'door.charge'},
  members: {table: 'members', permission: 'door.open'},
  marks: {
    table: 'customer_marks',
    permission: 'door.open',
    computed: {id: 'customer_id'},
  },
};

export const tableOf = (name: SetName) => SOURCES[name].table;

export const mayHold = (role: Role, name: SetName) =>
  can(role, SOURCES[name].permission);

const columnsOf = memoize((name: SetName) => {
  const computed: Record<string, string> = SOURCES[name].computed ?? {};
  return Object.keys(doorSets.shape[name].element.shape)
    .map(field => `${computed[field] ?? sqlName(field)} as "${field}"`)
    .join(', ');
});

/** SQL for some of a set's rows as one JSON array. `$1` is the venue. */
export const rowsAsJson = (name: SetName, condition: string, tail = '') => `(
  select coalesce(json_agg(r), '[]') from (
    select ${columnsOf(name)} from ${tableOf(name)} t
    where venue_id = $1 and (${condition}) ${tail}
  ) r)`;

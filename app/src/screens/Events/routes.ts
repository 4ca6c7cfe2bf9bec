import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type {AreaScreens} from '../../navigation/declarations';
import {EventEditorScreen} from './editor/EventEditorScreen';
import {EventsScreen} from './EventsScreen';
import {TicketSalesScreen} from './sales/TicketSalesScreen';
import {TicketScreen} from './tickets/TicketScreen';

export type EventsParams = {
  Events: undefined;
  EventEditor: {id?: string} | undefined;
  TicketSales: {id: string};
  Ticket: {id: string};
};

export const eventsScreens: AreaScreens<EventsParams> = {
  Events: {
    component: EventsScreen,
    path: 'events',
    title: 'events.title',
    permission: 'events.manage',
    listed: {in: 'tabs', icon: CalendarDays, order: 20},
  },
  EventEditor: {
    component: EventEditorScreen,
    path: 'events/editor',
    title: 'events.editor.title',
    permission: 'events.manage',
  },
  TicketSales: {
    component: TicketSalesScreen,
    path: 'events/:id',
    title: 'events.sales.title',
    permission: 'events.manage',
  },
  Ticket: {
    component: TicketScreen,
    path: 'events/tickets/:id',
    title: 'tickets.title',
    permission: 'events.manage',
  },
};

import type {AreaScreens} from '../../navigation/declarations';
import {GuestImportScreen} from './GuestImportScreen';
import {TicketImportScreen} from './TicketImportScreen';

export type ImportsParams = {
  GuestImport: {night?: string} | undefined;
  TicketImport: {eventId: string};
};

export const importsScreens: AreaScreens<ImportsParams> = {
  GuestImport: {
    component: GuestImportScreen,
    path: 'guests/import',
    title: 'imports.guests.title',
    permission: 'guests.edit',
  },
  TicketImport: {
    component: TicketImportScreen,
    path: 'events/:eventId/import',
    title: 'imports.tickets.title',
    permission: 'events.manage',
  },
};

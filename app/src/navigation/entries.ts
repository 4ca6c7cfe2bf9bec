import {can, type Role} from '@ropeline/core/permissions';
import {sortBy} from 'es-toolkit';
import {createContext, useContext} from 'react';
import {TAB_NAMES, type NamedScreen} from './declarations';

/** What a role is offered in the tabs and the menus. */
export const entriesFor = (screens: NamedScreen[], role: Role) =>
  sortBy(
    screens.flatMap(({name, path, title, permission, listed, door}) =>
      listed && (!permission || can(role, permission))
        ? [{...listed, name, path, door, label: listed.label ?? title}]
        : [],
    ),
    ['order'],
  );

export type Entry = ReturnType<typeof entriesFor>[number];

// Handed down, because a screen that imported every screen would import itself.
export const EntriesContext = createContext<Entry[]>([]);
export const useEntries = () => useContext(EntriesContext);

const HOMES: Record<Role, string> = {
  owner: 'Dashboard',
  manager: 'Dashboard',
  door: 'Door',
  host: 'Reservations',
  server: 'Reservations',
  promoter: 'Guests',
};

export const homeOf = (role: Role, entries: Entry[]) =>
  entries.find(({name}) => name === HOMES[role])?.name ?? 'More';

export const homeTabOf = (role: Role, entries: Entry[]) =>
  homeOf(
    role,
    entries.filter(({name}) => TAB_NAMES.includes(name)),
  );

import type {Permission} from '@ropeline/core/permissions';
import type {ParseKeys} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import type {ComponentType} from 'react';

export const TAB_NAMES = [
  'Dashboard',
  'Events',
  'Guests',
  'Reservations',
  'More',
];
export const MORE_MENUS = ['night', 'insight', 'people', 'setup'] as const;
export const SETTINGS_MENUS = [
  'venueSettings',
  'doorSettings',
  'ownSettings',
] as const;

export type Menu =
  (typeof MORE_MENUS)[number] | (typeof SETTINGS_MENUS)[number];

type Listing = {
  in: Menu | 'tabs';
  icon: LucideIcon;
  order: number;
  /** When the title is too long for a tab. */
  label?: ParseKeys;
  /** One line under the label in a menu. */
  hint?: ParseKeys;
};

export type Declaration = {
  /** The browser's address under /app/, such as `events/:eventId`. */
  path: string;
  title: ParseKeys;
  permission?: Permission;
  listed?: Listing;
  /** Takes the dark palette and the whole window. */
  door?: boolean;
  /** The paths of a navigator inside this screen. */
  nested?: Record<string, string>;
};

/** What each `screens/<Area>/routes.ts` exports. */
export type AreaScreens<Params> = {
  [Name in keyof Params]: Declaration & {
    component: ComponentType<{route: {params: Params[Name]}}>;
  };
};

export type NamedScreen = Declaration & {
  name: string;
  component: ComponentType;
};

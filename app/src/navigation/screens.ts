import {
  entranceScreens,
  venuesScreens,
  type EntranceParams,
  type VenuesParams,
} from '../screens/Accounts/routes';
import {activityScreens, type ActivityParams} from '../screens/Activity/routes';
import {closeOutScreens, type CloseOutParams} from '../screens/CloseOut/routes';
import {
  customersScreens,
  type CustomersParams,
} from '../screens/Customers/routes';
import {
  dashboardScreens,
  type DashboardParams,
} from '../screens/Dashboard/routes';
import {doorScreens, type DoorParams} from '../screens/Door/routes';
import {eventsScreens, type EventsParams} from '../screens/Events/routes';
import {flagsScreens, type FlagsParams} from '../screens/Flags/routes';
import {guestsScreens, type GuestsParams} from '../screens/Guests/routes';
import {importsScreens, type ImportsParams} from '../screens/Imports/routes';
import {paymentsScreens, type PaymentsParams} from '../screens/Payments/routes';
import {pricingScreens, type PricingParams} from '../screens/Pricing/routes';
import {printersScreens, type PrintersParams} from '../screens/Printers/routes';
import {problemsScreens, type ProblemsParams} from '../screens/Problems/routes';
import {
  promotersScreens,
  type PromotersParams,
} from '../screens/Promoters/routes';
import {reportsScreens, type ReportsParams} from '../screens/Reports/routes';
import {
  reservationsScreens,
  type ReservationsParams,
} from '../screens/Reservations/routes';
import {salesScreens, type SalesParams} from '../screens/Sales/routes';
import {settingsScreens, type SettingsParams} from '../screens/Settings/routes';
import {staffScreens, type StaffParams} from '../screens/Staff/routes';
import {tablesScreens, type TablesParams} from '../screens/Tables/routes';
import type {Declaration, NamedScreen} from './declarations';

export type ScreenParams = EntranceParams &
  VenuesParams &
  ActivityParams &
  CloseOutParams &
  CustomersParams &
  DashboardParams &
  DoorParams &
  EventsParams &
  FlagsParams &
  GuestsParams &
  ImportsParams &
  PaymentsParams &
  PricingParams &
  PrintersParams &
  ProblemsParams &
  PromotersParams &
  ReportsParams &
  ReservationsParams &
  SalesParams &
  SettingsParams &
  StaffParams &
  TablesParams;

/** The props of a screen that takes parameters. */
export type RouteProps<Name extends keyof ScreenParams> = {
  route: {params: ScreenParams[Name]};
};

// Each area has checked its components against its own parameters.
const named = (screens: Record<string, Declaration>) =>
  Object.entries(screens).map(
    ([name, screen]) => ({...screen, name}) as NamedScreen,
  );

export const signedOutScreens = named(entranceScreens);
export const venueChoiceScreens = named(venuesScreens);
export const memberScreens = named({
  ...activityScreens,
  ...closeOutScreens,
  ...customersScreens,
  ...dashboardScreens,
  ...doorScreens,
  ...eventsScreens,
  ...flagsScreens,
  ...guestsScreens,
  ...importsScreens,
  ...paymentsScreens,
  ...pricingScreens,
  ...printersScreens,
  ...problemsScreens,
  ...promotersScreens,
  ...reportsScreens,
  ...reservationsScreens,
  ...salesScreens,
  ...settingsScreens,
  ...staffScreens,
  ...tablesScreens,
  ...venuesScreens,
});

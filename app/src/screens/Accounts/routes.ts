import type {AreaScreens} from '../../navigation/declarations';
import {CreateVenueScreen} from './CreateVenueScreen';
import {ResetScreen} from './ResetScreen';
import {ServerAddressScreen} from './ServerAddressScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';
import {VenuePickerScreen} from './VenuePickerScreen';

export type EntranceParams = {
  SignIn: undefined;
  SignUp: undefined;
  Reset: undefined;
  ServerAddress: undefined;
};

export const entranceScreens: AreaScreens<EntranceParams> = {
  SignIn: {
    component: SignInScreen,
    path: 'sign-in',
    title: 'accounts.signIn.title',
  },
  SignUp: {
    component: SignUpScreen,
    path: 'sign-up',
    title: 'accounts.signUp.title',
  },
  Reset: {component: ResetScreen, path: 'reset', title: 'accounts.reset.title'},
  ServerAddress: {
    component: ServerAddressScreen,
    path: 'server',
    title: 'accounts.server.title',
  },
};

export type VenuesParams = {VenuePicker: undefined; CreateVenue: undefined};

export const venuesScreens: AreaScreens<VenuesParams> = {
  VenuePicker: {
    component: VenuePickerScreen,
    path: 'venues',
    title: 'accounts.venues.title',
  },
  CreateVenue: {
    component: CreateVenueScreen,
    path: 'venues/new',
    title: 'accounts.createVenue.title',
  },
};

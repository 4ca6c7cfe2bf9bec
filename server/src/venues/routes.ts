import {venueRoutes} from '@ropeline/core/contract/venues';
import type {Feature} from '../services';
import {isCurrencyLocked} from './currency';
import {createVenue, editVenue, listMemberships} from './venues';

export const venues: Feature = ({serve, services}) => {
  serve(venueRoutes.list, ({user}) => listMemberships(services.db, user));
  serve(venueRoutes.create, ({user, body}) =>
    createVenue(services, user, body),
  );
  serve(venueRoutes.read, async ({actor: {venue}}) => ({
    ...venue,
    currencyLocked: await isCurrencyLocked(services.db, venue.id),
  }));
  serve(venueRoutes.edit, ({actor, body}) => editVenue(services, actor, body));
};

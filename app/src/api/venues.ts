import {venueRoutes} from '@ropeline/core/contract/venues';
import {addEndpoints, mutation, query} from './api';

export const {
  useMembershipsQuery,
  useVenueDetailsQuery,
  useCreateVenueMutation,
  useEditVenueMutation,
} = addEndpoints(build => ({
  memberships: query(build, venueRoutes.list),
  venueDetails: query(build, venueRoutes.read),
  createVenue: mutation(build, venueRoutes.create),
  editVenue: mutation(build, venueRoutes.edit),
}));

import {guestRoutes} from '@ropeline/core/contract/guests';
import {addEndpoints, mutation, pagedQuery, query} from './api';

export const {
  useGuestEntriesInfiniteQuery,
  useGuestSnapshotQuery,
  useGuestEntryQuery,
  useAddGuestEntryMutation,
  useEditGuestEntryMutation,
  useRemoveGuestEntryMutation,
} = addEndpoints(build => ({
  guestEntries: pagedQuery(build, guestRoutes.list),
  guestSnapshot: query(build, guestRoutes.snapshot),
  guestEntry: query(build, guestRoutes.read),
  addGuestEntry: mutation(build, guestRoutes.add),
  editGuestEntry: mutation(build, guestRoutes.edit),
  removeGuestEntry: mutation(build, guestRoutes.remove),
}));

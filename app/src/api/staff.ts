import {staffRoutes} from '@ropeline/core/contract/staff';
import {addEndpoints, mutation, query} from './api';

export const {
  useStaffQuery,
  useStaffNamesQuery,
  useInvitesQuery,
  useEditMemberMutation,
  useInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} = addEndpoints(build => ({
  staff: query(build, staffRoutes.list),
  staffNames: query(build, staffRoutes.names),
  invites: query(build, staffRoutes.invites),
  editMember: mutation(build, staffRoutes.edit),
  invite: mutation(build, staffRoutes.invite),
  resendInvite: mutation(build, staffRoutes.resendInvite),
  revokeInvite: mutation(build, staffRoutes.revokeInvite),
}));

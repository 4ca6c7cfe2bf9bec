import {z} from 'zod';
import {ROLES} from '../permissions';
import {byId, done, email, name} from './fields';
import {route} from './route';
import {member} from './venues';

const role = z.enum(ROLES, 'required');

const staffMember = member.extend({email: z.string()});
export type StaffMember = z.infer<typeof staffMember>;

const invite = staffMember
  .pick({id: true, email: true, displayName: true, role: true})
  .extend({expiresAt: z.string()});
export type Invite = z.infer<typeof invite>;

const newInvite = z.object({email, displayName: name, role});
export type NewInvite = z.infer<typeof newInvite>;

const memberChanges = z
  .object({displayName: name, role, active: z.boolean()})
  .partial();
export type MemberChanges = z.infer<typeof memberChanges>;

export const staffRoutes = {
  list: route({
    method: 'GET',
    path: '/members',
    summary: 'List the staff',
    access: 'staff.manage',
    response: z.array(staffMember),
  }),
  names: route({
    method: 'GET',
    path: '/members/names',
    summary: 'List staff names and roles, to pick a server or a promoter',
    access: 'door.open',
    response: z.array(
      member.pick({id: true, displayName: true, role: true, active: true}),
    ),
  }),
  edit: route({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Rename, deactivate or change the role of a member',
    access: 'staff.manage',
    params: byId,
    body: memberChanges,
    response: staffMember,
  }),
  invite: route({
    method: 'POST',
    path: '/members',
    summary: 'Invite someone to the staff by e-mail',
    access: 'staff.manage',
    body: newInvite,
    response: invite,
  }),
  invites: route({
    method: 'GET',
    path: '/invites',
    summary: 'List invites that are not yet accepted',
    access: 'staff.manage',
    response: z.array(invite),
  }),
  resendInvite: route({
    method: 'POST',
    path: '/invites/:id/resend',
    summary: 'Mail a new link for an invite',
    access: 'staff.manage',
    params: byId,
    response: invite,
  }),
  revokeInvite: route({
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    access: 'staff.manage',
    params: byId,
    response: done,
  }),
};

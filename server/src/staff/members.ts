import type {MemberChanges} from '@ropeline/core/contract/staff';
import {canManageRole, ROLES, type Role} from '@ropeline/core/permissions';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import type {Db} from '../db/database';
import {conflict, forbidden, found} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';

export const membersOf = (db: Db, venueId: string) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('members')
    .select('email')
    .where('venueId', '=', venueId)
    .orderBy('displayName');

export const findMember = async (db: Db, venueId: string, id: string) =>
  found(
    await membersOf(db, venueId)
      .where('members.id', '=', id)
      .executeTakeFirst(),
  );

export const assertManages = ({member}: Actor, role: Role) => {
  if (!canManageRole(member.role, role))
    throw forbidden('Only an owner can manage owners and managers.');
};

const assertOwnerRemains = async (trx: Db, venueId: string) => {
  const owner = await membersOf(trx, venueId)
    .where('role', '=', 'owner')
    .where('active', '=', true)
    .executeTakeFirst();
  if (!owner)
    throw conflict(
      'last_owner',
      'A venue needs an owner. Make someone else owner first.',
    );
};

/** Or someone on the way out could invite themselves back in. */
const revokeInvitesBeyond = async (
  trx: Db,
  {id, role, active}: {id: string; role: Role; active: boolean},
) => {
  const beyond = ROLES.filter(
    invited => !active || !canManageRole(role, invited),
  );
  if (beyond.length > 0)
    await trx
      .deleteFrom('invites')
      .where('invitedBy', '=', id)
      .where('role', 'in', beyond)
      .execute();
};

export const editMember = async (
  services: Services,
  actor: Actor,
  id: string,
  changes: MemberChanges,
) => {
  const venueId = actor.venue.id;
  const edited = await changeVenue(services, venueId, async trx => {
    const before = await findMember(trx, venueId, id);
    const after = {...before, ...changes};
    const {role, active, displayName} = after;
    assertManages(actor, before.role);
    assertManages(actor, role);

    await trx
      .updateTable('members')
      .set({role, active, displayName})
      .where('id', '=', id)
      .execute();
    await assertOwnerRemains(trx, venueId);
    await revokeInvitesBeyond(trx, after);
    if (role !== before.role)
      await recordActivity(trx, actor, {
        kind: 'role',
        memberName: displayName,
        from: before.role,
        to: role,
      });
    if (active !== before.active)
      await recordActivity(trx, actor, {
        kind: 'access',
        memberName: displayName,
        active,
      });
    return after;
  });
  services.nudges.accessChanged(edited.userId);
  return edited;
};

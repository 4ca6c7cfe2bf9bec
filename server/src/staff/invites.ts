import type {NewInvite} from '@ropeline/core/contract/staff';
import {DAY_MS} from '@ropeline/core/nights';
import type {Actor} from '../accounts/authorize';
import {mailLink, throttleMail} from '../accounts/mailedLinks';
import {throttle} from '../accounts/throttle';
import {recordActivity} from '../activity/recordActivity';
import type {Db} from '../db/database';
import {conflict, found} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {assertManages, membersOf} from './members';

const INVITE_DAYS = 7;
const INVITES_BY_ONE_USER = 100;

export const invitesOf = (db: Db, venueId: string) =>
  db.selectFrom('invites').selectAll().where('venueId', '=', venueId);

/** Inviting an address again replaces its invite, and ends the earlier link. */
export const invite = async (
  services: Services,
  actor: Actor,
  {email, displayName, role}: NewInvite,
) => {
  const {venue, member, now} = actor;
  assertManages(actor, role);
  await throttleMail(services, email);
  await throttle(services, `invite ${member.userId}`, INVITES_BY_ONE_USER);

  const expiresAt = new Date(now.getTime() + INVITE_DAYS * DAY_MS);
  const saved = await changeVenue(services, venue.id, async trx => {
    const existing = await membersOf(trx, venue.id)
      .where('email', '=', email)
      .executeTakeFirst();
    if (existing) {
      throw conflict(
        'already_member',
        `${existing.displayName} is already on the staff list${existing.active ? '' : ', deactivated. Reactivate them there'}.`,
      );
    }
    const earlier = await trx
      .deleteFrom('invites')
      .where('venueId', '=', venue.id)
      .where('email', '=', email)
      .returningAll()
      .executeTakeFirst();
    if (earlier) assertManages(actor, earlier.role);
    if (earlier?.role !== role)
      await recordActivity(trx, actor, {
        kind: 'invite',
        memberName: displayName,
        role,
      });
    return trx
      .insertInto('invites')
      .values({
        id: earlier?.id,
        venueId: venue.id,
        email,
        displayName,
        role,
        invitedBy: member.id,
        expiresAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

  await mailLink(
    services,
    {
      purpose: 'invite',
      email,
      name: displayName,
      inviteId: saved.id,
      expiresAt,
    },
    {
      subject: `Join ${venue.name} on Ropeline`,
      body: `${member.displayName} has invited you to join the staff of ${venue.name}.`,
      action: 'Accept the invite',
      footnote: `The link works once, for ${INVITE_DAYS} days.`,
    },
  );
  return saved;
};

export const resendInvite = async (
  services: Services,
  actor: Actor,
  id: string,
) =>
  invite(
    services,
    actor,
    found(
      await invitesOf(services.db, actor.venue.id)
        .where('id', '=', id)
        .executeTakeFirst(),
    ),
  );

export const revokeInvite = (services: Services, actor: Actor, id: string) =>
  changeVenue(services, actor.venue.id, async trx => {
    const revoked = await trx
      .deleteFrom('invites')
      .where('venueId', '=', actor.venue.id)
      .where('id', '=', id)
      .returning('role')
      .executeTakeFirst();
    assertManages(actor, found(revoked).role);
  });

export const acceptInvite = async (trx: Db, id: string, userId: string) => {
  const seat = await trx
    .deleteFrom('invites')
    .where('id', '=', id)
    .returning(['venueId', 'role', 'displayName'])
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('members')
    .values({...seat, userId})
    .execute();
};

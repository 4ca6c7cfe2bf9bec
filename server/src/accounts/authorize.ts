import type {User} from '@ropeline/core/contract/accounts';
import {id} from '@ropeline/core/contract/fields';
import type {Access} from '@ropeline/core/contract/route';
import type {Member, Venue} from '@ropeline/core/contract/venues';
import {DAY_MS, toMillis} from '@ropeline/core/nights';
import {can} from '@ropeline/core/permissions';
import {runPrepared} from '../db/prepared';
import {forbidden, HttpError, signedOut} from '../http/errors';
import type {Services} from '../services';
import {signInExpiry} from './signIn';
import {hashToken} from './tokens';

/** Who is acting, in which venue, and when. */
export type Actor = {member: Member; venue: Venue; now: Date};

export type Caller = {user: User; tokenHash: string; actor?: Actor};

type Found = User & {
  expiresAt: string;
  member: Member | null;
  venue: Venue | null;
};

const FIND_CALLER = `
  select u.id, u.email, u.name, t.expires_at, seat.member, seat.venue
  from sign_in_tokens t
  join users u on u.id = t.user_id
  left join lateral (
    select
      json_build_object('id', m.id, 'venueId', v.id, 'userId', u.id, 'role', m.role,
        'displayName', m.display_name, 'active', m.active) as member,
      json_build_object('id', v.id, 'name', v.name, 'timezone', v.timezone,
        'currency', v.currency, 'country', v.country, 'capacity', v.capacity,
        'nightCutoff', left(v.night_cutoff::text, 5), 'ownTerminal', v.own_terminal,
        'paymentAccountId', v.payment_account_id, 'createdAt', iso(v.created_at)) as venue
    from members m join venues v on v.id = m.venue_id
    where m.user_id = u.id and m.venue_id = $2
  ) seat on true
  where t.token_hash = $1 and t.expires_at > $3`;

/** Loads the user and the Member afresh, so that a change of role acts at once. */
export const authorize = async (
  {doorDb: db, clock}: Services,
  access: Exclude<Access, 'public'>,
  {token, venueId}: {token?: string; venueId: unknown},
): Promise<Caller> => {
  if (!token) throw signedOut();
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [row] = await runPrepared<Found>(db, FIND_CALLER, [
    tokenHash,
    id.safeParse(venueId).data,
    now,
  ]);
  if (!row) throw signedOut();
  const {expiresAt, member, venue, ...user} = row;

  // Sliding once a day keeps a write out of nearly every request.
  const renewed = signInExpiry(now);
  if (renewed.getTime() - toMillis(expiresAt) > DAY_MS) {
    await db
      .updateTable('signInTokens')
      .set({expiresAt: renewed})
      .where('tokenHash', '=', tokenHash)
      .execute();
  }

  if (access === 'user') return {user, tokenHash};
  if (!member || !venue)
    throw new HttpError(
      404,
      'venue_not_found',
      'X-Venue-Id must name a venue of yours.',
    );
  if (access !== 'pastOrPresentMember') {
    if (!member.active)
      throw forbidden('You no longer have access to this venue.');
    if (!can(member.role, access)) throw forbidden();
  }
  return {user, tokenHash, actor: {member, venue, now}};
};

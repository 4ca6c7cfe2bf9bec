import {hash} from '@node-rs/argon2';
import type {Services} from '../services';
import {acceptInvite} from '../staff/invites';
import {lockVenue} from '../venues/lock';
import {replacePassword} from './profile';
import {findUser} from './signIn';
import {hashToken} from './tokens';

/** What a mailed link is for. Reading it spends nothing: mail scanners open links. */
export const readLink = async ({db, clock}: Services, token: string) => {
  const link = await db
    .selectFrom('mailedTokens as link')
    .leftJoin('users', 'users.email', 'link.email')
    .leftJoin('invites', 'invites.id', 'link.inviteId')
    .leftJoin('venues', 'venues.id', 'invites.venueId')
    .selectAll('link')
    .select([
      'users.id as userId',
      'venues.id as venueId',
      'venues.name as venueName',
    ])
    .where('tokenHash', '=', hashToken(token))
    .where('link.expiresAt', '>', clock.now().toISOString())
    .executeTakeFirst();
  // An invite never changes an existing user's password.
  return (
    link && {...link, needsPassword: link.purpose !== 'invite' || !link.userId}
  );
};

export type MailedLink = NonNullable<Awaited<ReturnType<typeof readLink>>>;

/** False when someone spent the link in the meantime. */
export const spendLink = async (
  {db, nudges}: Services,
  link: MailedLink,
  password: string,
) => {
  const {email, name, venueId, inviteId} = link;
  const passwordHash = await hash(password);
  const user = await db.transaction().execute(async trx => {
    if (venueId) await lockVenue(trx, venueId);
    const spent = await trx
      .deleteFrom('mailedTokens')
      .where('tokenHash', '=', link.tokenHash)
      .executeTakeFirst();
    if (!spent.numDeletedRows) return null;

    const account =
      (await findUser(trx, email)) ??
      (await trx
        .insertInto('users')
        .values({email, name, passwordHash})
        .returningAll()
        .executeTakeFirstOrThrow());
    if (inviteId) await acceptInvite(trx, inviteId, account.id);
    else await replacePassword(trx, account, passwordHash);
    return account;
  });
  if (!user) return false;
  nudges.accessChanged(user.id);
  if (venueId) nudges.venueChanged(venueId);
  return true;
};

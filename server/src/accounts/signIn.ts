import {hash, verify} from '@node-rs/argon2';
import {DAY_MS} from '@ropeline/core/nights';
import type {Db} from '../db/database';
import {HttpError} from '../http/errors';
import type {Services} from '../services';
import {clearThrottles, throttle} from './throttle';
import {newToken} from './tokens';

// The looser limit on the account lets one stranger lock out only themselves.
const GUESSES = {fromOneAddress: 10, fromAnywhere: 100};

const wrongCredentials = () =>
  new HttpError(
    401,
    'wrong_credentials',
    'The e-mail or the password is wrong.',
  );

export const signInExpiry = (now: Date) =>
  new Date(now.getTime() + 30 * DAY_MS);

export const findUser = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export const issueSignInToken = async (db: Db, userId: string, now: Date) => {
  const {token, tokenHash} = newToken();
  await db
    .insertInto('signInTokens')
    .values({tokenHash, userId, expiresAt: signInExpiry(now)})
    .execute();
  return token;
};

/** The lock waits for a reset under way, which the token would otherwise outlive. */
const issueUnlessReset = (
  {db, clock}: Services,
  {id, passwordHash}: {id: string; passwordHash: string},
) =>
  db.transaction().execute(async trx => {
    const unchanged = await trx
      .selectFrom('users')
      .select('id')
      .where(({and}) => and({id, passwordHash}))
      .forShare()
      .executeTakeFirst();
    if (!unchanged) throw wrongCredentials();
    return issueSignInToken(trx, id, clock.now());
  });

export const signIn = async (
  services: Services,
  {email, password}: {email: string; password: string},
  address: string,
) => {
  const {db} = services;
  const accountKey = `sign-in ${email}`;
  const addressKey = `${accountKey} ${address}`;
  await throttle(services, addressKey, GUESSES.fromOneAddress);
  await throttle(services, accountKey, GUESSES.fromAnywhere);

  const user = await findUser(db, email);
  // An unknown address takes as long as a wrong password.
  if (!user) await hash(password);
  if (!user || !(await verify(user.passwordHash, password)))
    throw wrongCredentials();

  await clearThrottles(db, addressKey, accountKey);
  return {
    token: await issueUnlessReset(services, user),
    user: {id: user.id, email, name: user.name},
  };
};

export const signOut = async (
  {db, nudges}: Services,
  userId: string,
  tokenHash: string,
) => {
  await db
    .deleteFrom('signInTokens')
    .where('tokenHash', '=', tokenHash)
    .execute();
  nudges.accessChanged(userId);
};

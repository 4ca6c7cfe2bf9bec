import {hash, verify} from '@node-rs/argon2';
import type {User} from '@ropeline/core/contract/accounts';
import type {Db} from '../db/database';
import {found, invalid} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import type {Caller} from './authorize';
import {findUser} from './signIn';
import {clearThrottles, throttle} from './throttle';

const GUESSES = 10;

/** Asks a signed-in user for their password again, before something weighty. */
export const confirmPassword = async (
  services: Services,
  user: User,
  password: string,
  field = 'password',
) => {
  const key = `confirm ${user.id}`;
  await throttle(services, key, GUESSES);
  const {passwordHash} = found(await findUser(services.db, user.email));
  if (!(await verify(passwordHash, password)))
    throw invalid({[field]: 'wrongPassword'});
  await clearThrottles(services.db, key);
};

/** Also ends whatever else could get in: other devices and unused links. */
export const replacePassword = async (
  trx: Db,
  user: User,
  passwordHash: string,
  keptTokenHash = '',
) => {
  await trx
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', user.id)
    .execute();
  await trx
    .deleteFrom('signInTokens')
    .where('userId', '=', user.id)
    .where('tokenHash', '<>', keptTokenHash)
    .execute();
  await trx
    .deleteFrom('mailedTokens')
    .where('email', '=', user.email)
    .where('purpose', '<>', 'invite')
    .execute();
};

export const changePassword = async (
  services: Services,
  {user, tokenHash}: Caller,
  {
    currentPassword,
    newPassword,
  }: {currentPassword: string; newPassword: string},
) => {
  await confirmPassword(services, user, currentPassword, 'currentPassword');
  const passwordHash = await hash(newPassword);
  await services.db
    .transaction()
    .execute(trx => replacePassword(trx, user, passwordHash, tokenHash));
  services.nudges.accessChanged(user.id);
};

export const renameUser = async (
  services: Services,
  user: User,
  name: string,
) => {
  const {db} = services;
  await db.updateTable('users').set({name}).where('id', '=', user.id).execute();
  const seats = await db
    .selectFrom('members')
    .select(['id', 'venueId'])
    .where('userId', '=', user.id)
    .where('active', '=', true)
    .execute();
  for (const {id, venueId} of seats) {
    await changeVenue(services, venueId, trx =>
      trx
        .updateTable('members')
        .set({displayName: name})
        .where('id', '=', id)
        .execute(),
    );
  }
  return {...user, name};
};

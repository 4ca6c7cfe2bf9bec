import {randomUUID} from 'node:crypto';
import {hashSync} from '@node-rs/argon2';
import {capitalize} from 'es-toolkit';
import {issueSignInToken} from '../../server/src/accounts/signIn';
import {changeVenue} from '../../server/src/venues/lock';
import {apiClient} from './apiClient';
import {NEW_YORK} from './times';

export const PASSWORD = 'a long test password';
const passwordHash = hashSync(PASSWORD);

/** A signed-in user with no venue. */
export const addUser = async (server, name = 'Test User') => {
  const user = await server.db
    .insertInto('users')
    .values({
      email: `${randomUUID().slice(0, 13)}@example.com`,
      name,
      passwordHash,
    })
    .returning(['id', 'email', 'name'])
    .executeTakeFirstOrThrow();
  const token = await issueSignInToken(server.db, user.id, server.clock.now());
  return {user, ...apiClient(server.url, {token})};
};

/** A new venue with its owner signed in. Each member is also an API client. */
export const openVenue = async (server, fields = {}) => {
  const founder = await addUser(server, 'Test Owner');
  const {venue, member} = await founder.post('/venues', {
    name: 'Test Club',
    ...NEW_YORK,
    ...fields,
  });
  const asStaff = ({user, token}, seat) => ({
    user,
    venue,
    member: seat,
    ...apiClient(server.url, {token, venueId: venue.id}),
  });

  /** Writes straight to the database, under the venue's lock. */
  const write = work => changeVenue(server.services, venue.id, work);
  const insert = (table, row) =>
    write(trx =>
      trx
        .insertInto(table)
        .values({venueId: venue.id, ...row})
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
  const update = (table, id, changes) =>
    write(trx =>
      trx
        .updateTable(table)
        .set(changes)
        .where('venueId', '=', venue.id)
        .where('id', '=', id)
        .execute(),
    );
  const rows = table =>
    server.db
      .selectFrom(table)
      .selectAll()
      .where('venueId', '=', venue.id)
      .execute();

  const hire = async (role, displayName = `Test ${capitalize(role)}`) => {
    const account = await addUser(server, displayName);
    return asStaff(
      account,
      await insert('members', {userId: account.user.id, role, displayName}),
    );
  };

  return {
    server,
    venue,
    owner: asStaff(founder, member),
    hire,
    write,
    insert,
    update,
    rows,
  };
};

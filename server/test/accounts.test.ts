import {hash} from '@node-rs/argon2';
import {DAY_MS, MINUTE_MS} from '@ropeline/core/nights';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {apiClient} from '../../test/support/apiClient';
import {startTestServer} from '../../test/support/testServer';
import {addUser, PASSWORD} from '../../test/support/venue';
import {replacePassword} from '../src/accounts/profile';
import {useServer} from './useServer';

const server = useServer({logLevel: 'silent'});

const submit = (link, password) =>
  fetch(link, {method: 'POST', body: new URLSearchParams({password})});
const signIn = (email, password, on = server) =>
  on.nobody.call('POST', '/auth/sign-in', {email, password});
const waitingFor = async trx =>
  (
    await sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`.execute(
      trx,
    )
  ).rows.length;
const resetLink = async email => {
  await server.nobody.post('/auth/reset', {email});
  return (await server.mailbox.take(email)).link;
};

test('a sign-up link survives being opened, and is spent once by POST', async () => {
  await server.nobody.post('/auth/sign-up', {
    name: 'New Owner',
    email: ' New@Example.com ',
  });
  const {link} = await server.mailbox.take('new@example.com');

  const page = await fetch(link);
  expect(page.headers.get('content-security-policy')).toContain(
    "script-src 'none'",
  );
  expect((await submit(link, 'short')).status).toBe(400);
  const answers = await Promise.all([
    submit(link, PASSWORD),
    submit(link, PASSWORD),
  ]);
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 410]);

  const {body} = await signIn('NEW@example.com', PASSWORD);
  expect(await apiClient(server.url, body).get('/me')).toMatchObject({
    name: 'New Owner',
  });
});

test('passwords and tokens are stored only as hashes', async () => {
  const {user, token} = await addUser(server);
  await submit(await resetLink(user.email), 'another long password');
  const linkToken = (await resetLink(user.email)).split('/').at(-1);
  const stored = JSON.stringify(
    await Promise.all(
      ['users', 'signInTokens', 'mailedTokens'].map(table =>
        server.db.selectFrom(table).selectAll().execute(),
      ),
    ),
  );
  expect(stored).toContain('$argon2id$');
  for (const secret of [token, linkToken, 'another long password'])
    expect(stored).not.toContain(secret);
});

test('a link expires after 30 minutes', async () => {
  const {user} = await addUser(server);
  const link = await resetLink(user.email);
  server.clock.advance(31 * MINUTE_MS);
  expect((await submit(link, 'another long password')).status).toBe(410);
});

test('a reset signs out every device and ends the other links', async () => {
  const phone = await addUser(server);
  const [first, second] = [
    await resetLink(phone.user.email),
    await resetLink(phone.user.email),
  ];
  await submit(first, 'another long password');

  expect((await phone.call('GET', '/me')).status).toBe(401);
  expect((await submit(second, 'a third long password')).status).toBe(410);
  expect((await signIn(phone.user.email, PASSWORD)).status).toBe(401);
  expect((await signIn(phone.user.email, 'another long password')).status).toBe(
    200,
  );
});

test('a sign-in that is under way does not outlive a reset', async () => {
  const {user} = await addUser(server);
  const passwordHash = await hash('another long password');
  const {signingIn} = await server.db.transaction().execute(async trx => {
    await replacePassword(trx, user, passwordHash);
    const signingIn = signIn(user.email, PASSWORD);
    // It has either been answered, or waits for this transaction.
    await Promise.race([
      signingIn,
      expect.poll(() => waitingFor(trx), {timeout: 10_000}).toBe(1),
    ]);
    return {signingIn};
  });
  expect((await signingIn).status).toBe(401);
});

test('answers do not reveal which addresses have accounts', async () => {
  const {user} = await addUser(server);
  for (const path of ['/auth/sign-up', '/auth/reset', '/auth/sign-in']) {
    const [known, unknown] = await Promise.all(
      [user.email, 'stranger@example.com'].map(email =>
        server.nobody.call('POST', path, {
          email,
          name: 'Someone',
          password: 'wrong',
        }),
      ),
    );
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  }
});

test('wrong guesses are throttled across server processes, for a while', async () => {
  const {user} = await addUser(server);
  const other = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock: server.clock,
  });
  const guesses = await Promise.all(
    Array.from({length: 14}, (_, n) =>
      signIn(user.email, 'wrong', n % 2 ? server : other),
    ),
  );
  await other.stop();

  expect(guesses.filter(({status}) => status === 401)).toHaveLength(10);
  expect((await signIn(user.email, PASSWORD)).status).toBe(429);
  server.clock.advance(16 * MINUTE_MS);
  expect((await signIn(user.email, PASSWORD)).status).toBe(200);
});

test('a token slides for 30 days, and ends at sign-out', async () => {
  const [used, idle] = [await addUser(server), await addUser(server)];
  server.clock.advance(20 * DAY_MS);
  await used.get('/me');
  server.clock.advance(20 * DAY_MS);
  expect((await used.call('GET', '/me')).status).toBe(200);
  expect((await idle.call('GET', '/me')).status).toBe(401);

  await used.post('/auth/sign-out');
  expect((await used.call('GET', '/me')).status).toBe(401);
});

test('changing the password needs the old one, and keeps only this device', async () => {
  const laptop = await addUser(server);
  const phone = apiClient(
    server.url,
    (await signIn(laptop.user.email, PASSWORD)).body,
  );
  const change = currentPassword =>
    laptop.call('POST', '/me/password', {
      currentPassword,
      newPassword: 'another long password',
    });

  expect((await change('wrong')).body.fields).toEqual({
    currentPassword: 'wrongPassword',
  });
  expect((await change(PASSWORD)).status).toBe(200);
  expect((await laptop.call('GET', '/me')).status).toBe(200);
  expect((await phone.call('GET', '/me')).status).toBe(401);
});

test('sign-up says so when its mail cannot be sent', async () => {
  server.mailbox.behaviour.refusing = true;
  const answer = await server.nobody.call('POST', '/auth/sign-up', {
    name: 'A',
    email: 'unlucky@example.com',
  });
  server.mailbox.behaviour.refusing = false;
  expect(answer).toMatchObject({status: 503, body: {code: 'mail_failed'}});
});

import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {fileURLToPath} from 'node:url';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {apiClient} from '../../test/support/apiClient';
import {createTestDatabase} from '../../test/support/database';
import {startMailbox} from '../../test/support/mailbox';
import {
  backOffice,
  buildWorkspace,
  startProductionServer,
} from '../../test/support/productionServer';
import {openVenue} from '../../test/support/venue';

const BUNDLE = fileURLToPath(new URL('../dist/main.js', import.meta.url));

beforeAll(() => void buildWorkspace('server'));

test('the built server holds nothing from dev/ or test/', () => {
  const {sources} = JSON.parse(readFileSync(`${BUNDLE}.map`, 'utf8'));
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter(path => /\/(dev|test)\//.test(path))).toEqual([]);
});

test('without settings it names each one that is missing', () => {
  const {status, stderr} = spawnSync(process.execPath, [BUNDLE], {
    cwd: tmpdir(),
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.match(/^[A-Z_]+(?= must)/gm)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

test('it starts on an empty database with no accounts, works, and stops cleanly', async () => {
  const [database, mailbox] = [
    await createTestDatabase('template0'),
    await startMailbox(),
  ];
  const server = await startProductionServer({
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
  });
  const office = backOffice(server, database.url);
  onTestFinished(async () => {
    await Promise.all([
      server.stop('SIGKILL'),
      office.db.destroy(),
      mailbox.stop(),
    ]);
    await database.drop();
  });
  expect(await office.db.selectFrom('users').selectAll().execute()).toEqual([]);

  await apiClient(server.url).post('/auth/sign-up', {
    name: 'First',
    email: 'first@example.com',
  });
  const {link} = await mailbox.take('first@example.com');
  expect(await (await fetch(link)).text()).toContain('Choose a password');

  const {owner} = await openVenue(office);
  expect(
    JSON.stringify(
      await owner.post('/imports/guests/sheet', {
        base64: btoa('Name,Party size\nGuest,2'),
      }),
    ),
  ).toContain('Guest');
  expect(await owner.get('/payments')).toMatchObject({gateway: null});
  expect(await server.stop()).toBe(0);
});

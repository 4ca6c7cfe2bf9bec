import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {readSettings} from '../src/settings';
import {useServer} from './useServer';

const appFolder = mkdtempSync(join(tmpdir(), 'ropeline-'));
mkdirSync(join(appFolder, 'assets'));
writeFileSync(join(appFolder, 'index.html'), 'the app');
writeFileSync(join(appFolder, 'assets/main-1a2b.js'), '');
afterAll(() => rmSync(appFolder, {recursive: true}));

const server = useServer({appFolder});

test('health checks the database', async () => {
  expect(await server.nobody.get('/health')).toEqual({
    ok: true,
    service: 'ropeline',
  });
});

test('the API describes itself from the contract', async () => {
  const {paths} = await server.nobody.get('/openapi.json');
  expect(paths['/members/{id}'].patch).toMatchObject({
    description: 'Roles: owner, manager.',
    security: [{token: [], venue: []}],
  });
});

test.each(['/', '/app', '/app/', '/app/events/123'])(
  '%s opens the app, under a strict policy',
  async path => {
    const {status, body, headers} = await server.nobody.call('GET', path);
    expect([status, body]).toEqual([200, 'the app']);
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'self'",
    );
    expect(headers.get('cache-control')).toBe('no-cache');
  },
);

test('hashed files are cached for good, and a missing one is not the app', async () => {
  expect(
    (await server.nobody.call('GET', '/app/assets/main-1a2b.js')).headers.get(
      'cache-control',
    ),
  ).toContain('immutable');
  expect((await server.nobody.call('GET', '/app/assets/gone.js')).status).toBe(
    404,
  );
});

test('an unknown path is JSON for a program and a page for a person', async () => {
  expect((await server.nobody.call('GET', '/nothing')).body.code).toBe(
    'not_found',
  );
  const page = await fetch(`${server.url}/nothing`, {
    headers: {accept: 'text/html'},
  });
  expect(await page.text()).toContain('<h1>Page not found</h1>');
});

test('one address gets 1,200 requests a minute, pages included, and others go on', async () => {
  const statusFor = async (remoteAddress, url) =>
    (await server.app.inject({url, remoteAddress})).statusCode;
  for (let count = 0; count < 1200; count++) await statusFor('127.0.0.2', '/');
  for (const url of ['/health', '/e/unknown', '/password/unknown'])
    expect(await statusFor('127.0.0.2', url)).toBe(429);
  expect(await statusFor('127.0.0.3', '/health')).toBe(200);
});

test('settings are refused with one line for each mistake', () => {
  const env = {
    DATABASE_URL: 'mysql://db',
    PUBLIC_URL: 'https://a.example/club',
    PORT: 'eighty',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'a@b.example',
  };
  expect(() => readSettings(env)).toThrow(
    /^DATABASE_URL must .*\nPUBLIC_URL must have no path\nPORT must be a number from 1 to 65535$/,
  );
});

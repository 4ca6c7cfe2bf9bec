import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import manifest from '../../package.json';
import {openPool} from '../../server/src/db/database';
import {apiClient} from './apiClient';
import {eventually} from './eventually';
import {freePort} from './freePort';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const [, ...START_ARGUMENTS] = manifest.scripts.start.split(' ');

export const buildWorkspace = name =>
  execFileSync('npm', ['run', '--silent', 'build', '-w', name], {cwd: ROOT});

/** The built server as a process of its own, on loopback. */
export const startProductionServer = async settings => {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // Blank settings keep out those of a developer's own .env.
  const env = {
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    TRUST_PROXY: '127.0.0.1',
    MAIL_FROM: 'Ropeline <door@example.com>',
    SECRET_KEY: 'a secret key that only tests use',
    PAYMENT_GATEWAY_URL: '',
    SMS_URL: '',
    ...settings,
  };
  let child, exited;
  process.on('exit', () => child.kill('SIGKILL'));

  const start = async () => {
    child = spawn(process.execPath, START_ARGUMENTS, {
      cwd: ROOT,
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    exited = once(child, 'exit');
    await eventually(
      () =>
        apiClient(url)
          .get('/health')
          .catch(() => null),
      'the server to start',
      60_000,
    );
  };
  await start();

  return {
    url,
    start,
    pid: () => child.pid,
    /** Gives the exit code, which is null if the signal ended it. */
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};

/** What `openVenue` needs to set a club up in a running server's database. */
export const backOffice = ({url}, databaseUrl) => {
  const db = openPool(databaseUrl, 2, '-c application_name=back_office');
  return {
    url,
    db,
    clock: {now: () => new Date()},
    services: {db, nudges: {venueChanged: () => {}}},
  };
};

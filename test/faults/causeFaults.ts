import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';

const HANG_MS = 12_000;

/** Breaks one thing after another while the doors are open, and counts what it did. */
export const causeFaults = async (
  {servers, db, gateway, mailbox},
  dice,
  isOpen,
) => {
  const faults = {
    'servers killed': async () => {
      const server = dice.oneOf(servers);
      if ((await server.stop('SIGKILL')) !== null)
        throw new Error('A server had died by itself.');
      await server.start();
    },
    'database cuts': () =>
      sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend'
          and application_name <> 'back_office'`.execute(db),
    'gateway outages': async () => {
      gateway.behaviour.fault = async () =>
        dice.chance(0.4)
          ? sleep(HANG_MS)
          : dice.oneOf(['error', 'drop-request', 'drop-reply']);
      await sleep(2000);
      gateway.reset();
    },
    'SMTP hangs': async () => {
      mailbox.behaviour.hanging = true;
      await sleep(2000);
      mailbox.behaviour.hanging = false;
    },
  };

  const counts = {};
  while (isOpen()) {
    await sleep(dice.between(300, 2000));
    const name = dice.oneOf(Object.keys(faults));
    await faults[name]();
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
};

import {sql} from 'kysely';
import type {Services} from '../services';

const SWEEP_MS = 1000;
// Ends just before a tick, so that a backlog is taken up again at once.
const TURN_MS = 3800;
const ASKED_AT_ONCE = 32;
// Leaves room inside the 5 seconds in which a door is promised an answer.
const PATIENCE_MS = 3500;

/** Waits a little for work that calls the gateway, and leaves it to go on by itself. */
export const waitBriefly = (
  {background}: Services,
  work: () => Promise<unknown>,
) =>
  new Promise<void>(resolve => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    background.run('asking the gateway', () =>
      work().finally(() => {
        clearTimeout(timer);
        resolve();
      }),
    );
  });

/**
 * Keeps working on whatever `find` gives. A turn is kept short, because
 * shutdown waits for it.
 */
export const sweep = <Item>(
  services: Services,
  name: string,
  find: (services: Services) => Promise<Item[]>,
  work: (services: Services, item: Item) => Promise<unknown>,
  everyMs = SWEEP_MS,
) =>
  services.background.every(everyMs, name, async () => {
    const until = performance.now() + TURN_MS;
    while (performance.now() < until) {
      const items = await find(services);
      const succeeded = await Promise.all(
        items.map(item =>
          work(services, item).then(
            () => true,
            (err: unknown) => services.log.warn({err}, `${name} failed`),
          ),
        ),
      );
      if (!succeeded.includes(true)) return;
    }
  });

/**
 * Gives the ids of pending rows whose turn has come, and puts off their next
 * turn, by more as they age. So no two processes ask about the same one.
 */
export const claimDue = async (
  {db, clock}: Services,
  table: 'charges' | 'refunds',
) => {
  const now = sql`${clock.now()}::timestamptz`;
  const {rows} = await sql<{id: string}>`
    update ${sql.table(table)} set check_at = ${now} +
      least(greatest((${now} - created_at) / 8, interval '2 seconds'), interval '5 minutes')
    where id = any(array(
      select id from ${sql.table(table)} where status = 'pending' and check_at <= ${now}
      order by check_at limit ${ASKED_AT_ONCE} for no key update skip locked))
    returning id`.execute(db);
  return rows.map(({id}) => id);
};

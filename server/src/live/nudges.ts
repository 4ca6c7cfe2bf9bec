import {EventEmitter} from 'node:events';
import {throttle} from 'es-toolkit';
import type {FastifyBaseLogger} from 'fastify';
import type pg from 'pg';
import type {Database} from '../db/database';

const MERGE_MS = 25;
const RECONNECT_MS = 500;

type Heard = {
  venue: [venueId: string];
  access: [userId: string];
  reconnected: [];
};

/**
 * Tells every server process that a venue's data or a user's access changed.
 * Call it after the commit: a NOTIFY inside a transaction slows all writers.
 */
export const startNudges = async (
  database: Database,
  log: FastifyBaseLogger,
) => {
  const heard = new EventEmitter<Heard>();
  const unsent = new Set<string>();
  let client: pg.Client | null = null;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  const flush = throttle(() => {
    if (!client || unsent.size === 0) return;
    const messages = [...unsent];
    unsent.clear();
    client
      .query("select pg_notify('ropeline', unnest($1::text[]))", [messages])
      .catch(() => messages.forEach(message => unsent.add(message)));
  }, MERGE_MS);

  const listen = async () => {
    const next = database.newListener();
    next.on('error', err => log.warn({err}, 'live connection lost'));
    next.on('notification', ({payload = ''}) => {
      const [topic, id = ''] = payload.split(':');
      heard.emit(topic === 'access' ? 'access' : 'venue', id);
    });
    await next.connect();
    // A nudge is no data, so it need not wait for the disk.
    await next.query('set synchronous_commit = off; listen ropeline');
    if (stopped) return next.end();
    next.once('end', listenAgain);
    client = next;
    heard.emit('reconnected');
    flush();
  };

  const listenAgain = () => {
    client = null;
    if (!stopped)
      retry = setTimeout(() => listen().catch(listenAgain), RECONNECT_MS);
  };

  const send = (message: string) => {
    unsent.add(message);
    flush();
  };

  await listen();
  return {
    heard,
    venueChanged: (venueId: string) => send(`venue:${venueId}`),
    accessChanged: (userId: string) => send(`access:${userId}`),
    stop: async () => {
      stopped = true;
      clearTimeout(retry);
      flush.cancel();
      await client?.end();
    },
  };
};

export type Nudges = Awaited<ReturnType<typeof startNudges>>;

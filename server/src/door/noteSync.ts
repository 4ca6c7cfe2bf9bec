import {MINUTE_MS} from '@ropeline/core/nights';
import type {Actor} from '../accounts/authorize';
import {runPrepared} from '../db/prepared';
import type {Services} from '../services';

const NOTE = `
  insert into member_syncs values ($1, $2, $3)
  on conflict (venue_id, member_id) do update set synced_at = excluded.synced_at`;

const notedMinutes = new Map<string, number>();

/** Close-out shows the minute of a member's last sync, so most syncs need write nothing. */
export const noteSync = (
  {background, doorDb}: Services,
  {venue, member, now}: Actor,
) => {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  if (notedMinutes.get(member.id) === minute) return;
  background.run('sync note', async () => {
    await runPrepared(doorDb, NOTE, [venue.id, member.id, now]);
    notedMinutes.set(member.id, minute);
  });
};

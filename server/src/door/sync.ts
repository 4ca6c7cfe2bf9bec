import type {Cursor, SyncAnswer} from '@ropeline/core/contract/door';
import {can} from '@ropeline/core/permissions';
import type {Actor} from '../accounts/authorize';
import {runPrepared} from '../db/prepared';
import {forbidden} from '../http/errors';
import type {Services} from '../services';
import {applyBatch} from './applyBatch';
import {readChanges} from './readChanges';
import {readOperation} from './readOperation';

// Close-out shows the minute, so most syncs need write nothing.
const NOTE_SYNC = `
  insert into member_syncs select $1, $2, $3
  where not exists (select from member_syncs where venue_id = $1::uuid and member_id = $2::uuid
    and date_trunc('minute', synced_at) = date_trunc('minute', $3::timestamptz))
  on conflict (venue_id, member_id) do update set synced_at = excluded.synced_at`;

export const sync = async (
  services: Services,
  actor: Actor,
  {cursor, operations}: {cursor: Cursor | null; operations: unknown[]},
): Promise<SyncAnswer> => {
  const {member, venue, now} = actor;
  const mayRead = member.active && can(member.role, 'door.open');
  // Whoever has lost access can still hand in their queue, for the manager to see.
  if (!mayRead && operations.length === 0) throw forbidden();

  const uploads = operations.map(sent => readOperation(sent, now));
  const results =
    uploads.length > 0 ? await applyBatch(services, actor, uploads) : [];
  const serverTime = now.toISOString();
  if (!mayRead)
    return {results, serverTime, changes: null, cursor: null, download: false};

  const copy = await readChanges(services.doorDb, actor, cursor);
  services.background.run('sync note', () =>
    runPrepared(services.doorDb, NOTE_SYNC, [venue.id, member.id, now]),
  );
  return {results, serverTime, ...copy};
};

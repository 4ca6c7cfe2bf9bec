import type {Cursor, SyncAnswer} from '@ropeline/core/contract/door';
import {can} from '@ropeline/core/permissions';
import type {Actor} from '../accounts/authorize';
import {forbidden} from '../http/errors';
import type {Services} from '../services';
import {applyBatch} from './applyBatch';
import {noteSync} from './noteSync';
import {readChanges} from './readChanges';
import {readOperation} from './readOperation';

export const sync = async (
  services: Services,
  actor: Actor,
  {cursor, operations}: {cursor: Cursor | null; operations: unknown[]},
): Promise<SyncAnswer> => {
  const {member, now} = actor;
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
  noteSync(services, actor);
  return {results, serverTime, ...copy};
};

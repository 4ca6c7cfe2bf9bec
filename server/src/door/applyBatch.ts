import type {OperationResult} from '@ropeline/core/contract/door';
import type {Book} from '@ropeline/core/door/Book';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {insertRows} from '../db/bulk';
import {isRejectedData} from '../db/database';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {decideBatch} from './decideBatch';
import {needsOf, readBook} from './readBook';
import type {Upload} from './readOperation';
import {ifAny, writeBook} from './writeBook';

const undoActivity = (book: Book, uploads: Upload[]) => {
  const {added, edited} = book.checkIns.changed();
  return [...edited, ...added].flatMap(({id, source, claimed, undoneBy}) => {
    const undo =
      undoneBy &&
      uploads.find(
        ({operation}) =>
          operation?.kind === 'undo' && operation.checkInId === id,
      );
    return undo
      ? [
          {
            memberId: undoneBy,
            at: undo.at,
            detail: {kind: 'undo', source, count: claimed} as const,
          },
        ]
      : [];
  });
};

const applyTogether = (
  {doorDb, nudges}: Services,
  actor: Actor,
  uploads: Upload[],
) => {
  const {venue, now} = actor;
  const needs = uploads.map(({localId, operation}) => ({
    localIds: [localId],
    ...(operation && needsOf(operation, venue)),
  }));
  return changeVenue({db: doorDb, nudges}, venue.id, async trx => {
    const {book, seen} = await readBook(trx, actor, needs);
    const {results, records} = decideBatch(book, actor, uploads, seen);
    const receivedAt = now.toISOString();
    await writeBook(trx, book, [
      ifAny(
        records,
        rows => sql`${insertRows(
          'operations',
          venue.id,
          rows.map(row => ({...row, receivedAt})),
        )}
        on conflict (venue_id, local_id) do update set question = excluded.question, refusal = excluded.refusal`,
      ),
      ifAny(undoActivity(book, uploads), rows =>
        insertRows('activity', venue.id, rows),
      ),
    ]);
    return results;
  });
};

/** One transaction. If the database rejects it, each operation gets its own. */
export const applyBatch = async (
  services: Services,
  actor: Actor,
  uploads: Upload[],
): Promise<OperationResult[]> => {
  try {
    return await applyTogether(services, actor, uploads);
  } catch (error) {
    if (!isRejectedData(error)) throw error;
    if (uploads.length === 1) {
      services.log.warn({err: error}, 'operation rejected');
      return applyTogether(
        services,
        actor,
        uploads.map(upload => ({...upload, operation: null})),
      );
    }
  }
  const results = [];
  for (const upload of uploads)
    results.push(...(await applyBatch(services, actor, [upload])));
  return results;
};

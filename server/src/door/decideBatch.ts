import type {OperationResult} from '@ropeline/core/contract/door';
import type {Refusal} from '@ropeline/core/contract/operations';
import {applyOperation} from '@ropeline/core/door/applyOperation';
import type {Book} from '@ropeline/core/door/Book';
import {judgeScan} from '@ropeline/core/door/verdicts';
import {DAY_MS, nightOf, toMillis} from '@ropeline/core/nights';
import {can} from '@ropeline/core/permissions';
import type {Actor} from '../accounts/authorize';
import type {SeenOperation} from './readBook';
import {describeRefused, type Upload} from './readOperation';

/** Applies each upload to the book at most once, in order. */
export const decideBatch = (
  book: Book,
  {member, venue, now}: Actor,
  uploads: Upload[],
  seenBefore: SeenOperation[],
) => {
  const seen = new Map(seenBefore.map(record => [record.localId, record]));
  const toRecord = new Map<string, SeenOperation>();
  const record = ({localId, question}: Upload, refusal: Refusal | null) => {
    const entry = {localId, memberId: member.id, question, refusal};
    seen.set(localId, entry);
    toRecord.set(localId, entry);
  };

  const apply = ({operation}: Upload) => {
    if (!member.active) return 'forbidden';
    return operation ? applyOperation(book, operation, member) : 'malformed';
  };

  /** A fact overrides its question. Anything else gets the first result again. */
  const repeat = (upload: Upload, first: SeenOperation): OperationResult => {
    const {localId, operation, question} = upload;
    if (first.refusal)
      return {localId, status: 'refused', reason: first.refusal};
    if (!first.question || question || first.memberId !== member.id)
      return {localId, status: 'already_applied'};
    if (operation?.kind === 'withdraw') return conclude(upload, apply(upload));
    record(upload, null);
    return {localId, status: 'already_applied'};
  };

  const conclude = (
    upload: Upload,
    reason: Refusal | undefined,
  ): OperationResult => {
    const {localId, at, operation} = upload;
    if (reason && upload.question) return {localId, status: 'refused', reason};

    record(upload, reason ?? null);
    const happening = {
      id: localId,
      at,
      night: nightOf(at, venue),
      memberId: member.id,
    };
    if (reason) {
      book.flag('refused', happening, null, {
        reason,
        ...describeRefused(upload),
      });
      return {localId, status: 'refused', reason};
    }
    if (now.getTime() - toMillis(at) > DAY_MS)
      book.flag('late_sync', happening, null, {operationKind: operation?.kind});
    return {localId, status: 'applied'};
  };

  const mayScan = member.active && can(member.role, 'door.scan');

  const decide = (upload: Upload) => {
    const first = seen.get(upload.localId);
    if (first) return repeat(upload, first);
    // With no question before it, a withdrawal only spends the localId.
    return conclude(
      upload,
      mayScan && upload.operation?.kind === 'withdraw'
        ? undefined
        : apply(upload),
    );
  };

  const results = uploads.map((upload): OperationResult => {
    const {operation, question} = upload;
    const ticket =
      mayScan && question && operation?.kind === 'admit'
        ? judgeScan(book, operation).ticket
        : undefined;
    return {...decide(upload), ticket};
  });
  return {results, records: [...toRecord.values()]};
};

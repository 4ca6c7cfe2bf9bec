import type {OperationResult} from '@ropeline/core/contract/door';
import type {Operation} from '@ropeline/core/contract/operations';
import {partition, pick, sortBy} from 'es-toolkit';
import {
  readItems,
  removeItems,
  saveItem,
  type Owner,
  type QueueItem,
  type StoredItem,
} from '../db/queueStore';
import {doorChanged} from '../store/doorSlice';
import type {DoorSetting} from './doorSetting';
import {StorageFailure} from './StorageFailure';

const ABANDONED_AFTER_MS = 3000;

/** A young question may still be open in another browser tab. */
export const mayStillBeAsked = ({askedAt}: StoredItem) =>
  askedAt !== undefined && Math.abs(Date.now() - askedAt) < ABANDONED_AFTER_MS;

export const withdrawalOf = ({localId, at}: Operation): Operation => ({
  kind: 'withdraw',
  localId,
  at,
});

/** The facts that the server has yet to confirm, in the store and on disk. */
export class DoorQueue {
  /** Applied by the server. They stay on disk until the saved copy shows them. */
  private settled: {operation: Operation; seq: number}[] = [];
  private items: QueueItem[] = [];
  private readonly knownIds = new Set<string>();
  private lastOrder = 0;
  private readonly owner: Owner;
  private readonly setting: DoorSetting;

  constructor(setting: DoorSetting) {
    this.setting = setting;
    this.owner = pick(setting.member, ['userId', 'venueId', 'displayName']);
  }

  waiting() {
    return this.items.filter(item => !item.refusal).map(item => item.operation);
  }

  /** What a copy at this cursor does not show yet. */
  beyond(seq: number) {
    return [
      ...this.settled
        .filter(item => item.seq > seq)
        .map(item => item.operation),
      ...this.waiting(),
    ];
  }

  /** Takes in what an earlier run or another tab left on disk. True if there was any. */
  async adopt() {
    const strays = (
      await readItems(this.setting.storage, this.owner, this.knownIds)
    ).filter(
      item =>
        !this.knownIds.has(item.operation.localId) && !mayStillBeAsked(item),
    );
    if (strays.length === 0) return false;
    for (const {operation, order} of strays) {
      this.knownIds.add(operation.localId);
      this.lastOrder = Math.max(this.lastOrder, order);
    }
    this.show(sortBy([...this.items, ...strays], ['order']));
    return true;
  }

  async add(operation: Operation) {
    const item = await this.save({operation});
    this.show([...this.items, item]);
  }

  /** For a question that the server applied at this cursor. */
  async addSettled(operation: Operation, seq: number) {
    await this.save({operation});
    this.settled.push({operation, seq});
  }

  /** If the app dies before it shows the answer, its next run withdraws the question. */
  async beginQuestion(operation: Operation) {
    await this.save({operation: withdrawalOf(operation), askedAt: Date.now()});
  }

  async remove(localId: string) {
    await removeItems(this.setting.storage, this.owner, [localId]);
    this.show(this.items.filter(item => item.operation.localId !== localId));
  }

  /** An operation leaves the queue only when a result names it. */
  settle(sent: Operation[], results: OperationResult[], seq: number) {
    if (sent.length === 0) return;
    const resultOf = new Map(
      sent.map(operation => [
        operation,
        results.find(result => result.localId === operation.localId),
      ]),
    );
    this.show(
      this.items.flatMap(item => {
        const result = resultOf.get(item.operation);
        if (!result) return [item];
        if (result.status !== 'refused') {
          this.settled.push({operation: item.operation, seq});
          return [];
        }
        const refused = {...item, refusal: result.reason ?? 'malformed'};
        // If this is not saved, the operation is only sent and refused again.
        saveItem(this.setting.storage, {...refused, owner: this.owner}).catch(
          () => {},
        );
        return [refused];
      }),
    );
  }

  async forgetSettledUpTo(seq: number) {
    const [shown, rest] = partition(this.settled, item => item.seq <= seq);
    this.settled = rest;
    await removeItems(
      this.setting.storage,
      this.owner,
      shown.map(item => item.operation.localId),
    );
  }

  private show(items: QueueItem[]) {
    this.items = items;
    this.setting.dispatch(doorChanged({queue: items}));
  }

  private async save(fields: Pick<StoredItem, 'operation' | 'askedAt'>) {
    const {storage, dispatch} = this.setting;
    // The clock orders two tabs' work, and the counter survives a clock set back.
    this.lastOrder = Math.max(this.lastOrder + 1, Date.now());
    const item = {...fields, order: this.lastOrder};
    this.knownIds.add(item.operation.localId);
    try {
      await saveItem(storage, {...item, owner: this.owner});
    } catch {
      // A question left on disk is then adopted, and so withdrawn.
      this.knownIds.delete(item.operation.localId);
      dispatch(doorChanged({storageFailed: true}));
      throw new StorageFailure();
    }
    return item;
  }
}

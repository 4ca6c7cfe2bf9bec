import type {Changes, Cursor} from '@ropeline/core/contract/door';
import type {Operation} from '@ropeline/core/contract/operations';
import {applyOperation} from '@ropeline/core/door/applyOperation';
import {Book} from '@ropeline/core/door/Book';
import {CopyStore} from '../db/CopyStore';
import {copyChanged, doorChanged} from '../store/doorSlice';
import type {DoorQueue} from './DoorQueue';
import type {DoorSetting} from './doorSetting';
import {oneAtATime} from './oneAtATime';

export type Snapshot = {changes: Changes; cursor: Cursor; serverTime: string};

/** The phone's copy of the night, with its queue laid over it. */
export class DoorCopy {
  /** Null until the first download is done. */
  book: Book | null = null;
  cursor: Cursor | null = null;
  private syncedAt = '';
  private readonly disk: CopyStore;
  private readonly setting: DoorSetting;
  private readonly queue: DoorQueue;

  constructor(setting: DoorSetting, queue: DoorQueue) {
    this.setting = setting;
    this.queue = queue;
    this.disk = new CopyStore(setting.storage, setting.member);
  }

  async open() {
    // An unreadable copy loses nothing: the server has it all.
    const stored = await this.disk.read().catch(() => null);
    if (stored?.head.cursor.role !== this.setting.member.role) return;
    this.book = new Book(stored.changes);
    this.cursor = stored.isWhole ? stored.head.cursor : null;
    this.setting.dispatch(doorChanged({syncedAt: stored.head.syncedAt}));
    this.replay();
  }

  /** Starts over with a finished download. */
  replace(snapshot: Snapshot) {
    this.book = new Book({venue: snapshot.changes.venue});
    this.disk.clear(snapshot.cursor.seq);
    this.take(snapshot);
  }

  take({changes, cursor, serverTime}: Snapshot) {
    this.cursor = cursor;
    this.syncedAt = serverTime;
    this.disk.take(changes, cursor.seq);
    this.replay(changes);
    this.setting.dispatch(doorChanged({syncedAt: serverTime}));
    void this.save();
  }

  show(operation: Operation) {
    if (this.book) applyOperation(this.book, operation, this.setting.member);
    this.setting.dispatch(copyChanged());
  }

  /** Goes back to the server's rows, and applies the queue to them afresh. */
  replay(changes?: Changes) {
    const {book, cursor, queue, setting} = this;
    if (!book) return;
    book.load(changes ?? {venue: book.venue});
    for (const operation of queue.beyond(cursor?.seq ?? 0))
      applyOperation(book, operation, setting.member);
    setting.dispatch(copyChanged());
  }

  readonly save = oneAtATime(async () => {
    const {book, cursor, syncedAt, setting} = this;
    if (!book || !cursor || setting.signal.aborted) return;
    const storageFailed = await this.disk
      .save({venue: book.venue, cursor, syncedAt})
      // Also when the disk is full, to make room for new facts.
      .finally(() => this.queue.forgetSettledUpTo(cursor.seq))
      .then(
        () => false,
        () => true,
      );
    setting.dispatch(doorChanged({storageFailed}));
  });
}

import {coversSame, doorRoutes, MAX_BATCH} from '@ropeline/core/contract/door';
import type {Operation} from '@ropeline/core/contract/operations';
import {withTimeout} from 'es-toolkit';
import {doorChanged} from '../store/doorSlice';
import type {DoorCopy} from './DoorCopy';
import type {DoorQueue} from './DoorQueue';
import type {DoorSetting} from './doorSetting';
import {oneAtATime} from './oneAtATime';
import {startDownload} from './startDownload';

const PATIENCE_MS = 700;
const HEARTBEAT_MS = 15_000;
const RETRY_MS = 2000;

/** Uploads the queue and keeps the copy current. */
export class DoorSync {
  private download: ReturnType<typeof startDownload> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRetrying = false;
  private readonly setting: DoorSetting;
  private readonly queue: DoorQueue;
  private readonly copy: DoorCopy;

  constructor(setting: DoorSetting, queue: DoorQueue, copy: DoorCopy) {
    this.setting = setting;
    this.queue = queue;
    this.copy = copy;
    setting.signal.addEventListener('abort', () => clearTimeout(this.timer));
  }

  /** Never rejects: a failure only brings the next try closer. */
  readonly run = oneAtATime(async () => {
    const {signal} = this.setting;
    clearTimeout(this.timer);
    if (signal.aborted) return;
    const answer = await this.exchange().catch(() => null);
    if (signal.aborted) return;
    this.isRetrying = !answer;
    if (!answer) this.setAnswering(false);
    if (answer?.results.length === MAX_BATCH) void this.run();
    this.timer = setTimeout(this.run, answer ? HEARTBEAT_MS : RETRY_MS);
  });

  /** Offline, a new fact waits for the next try, so that no tap resends the whole queue. */
  async upload() {
    if (!this.isRetrying) await this.run();
  }

  /** A question travels behind the whole queue, so that must fit in one batch. */
  canAsk() {
    return (
      this.setting.getState().door.answering &&
      this.queue.waiting().length < MAX_BATCH
    );
  }

  /** The server's result and its cursor, or null if they do not come in time. */
  async ask(operation: Operation) {
    const answer = await withTimeout(
      () => this.exchange({...operation, question: true}),
      PATIENCE_MS,
    ).catch(() => null);
    const result = answer?.results.find(
      ({localId}) => localId === operation.localId,
    );
    if (answer && result) return {...result, seq: answer.cursor?.seq ?? 0};
    this.setAnswering(false);
    return null;
  }

  private async exchange(...questions: Operation[]) {
    const {queue, copy, setting} = this;
    const {book} = copy;
    const facts = queue.waiting().slice(0, MAX_BATCH);
    const answer = await setting.call(doorRoutes.sync, {
      body: {cursor: copy.cursor, operations: [...facts, ...questions]},
    });
    if (setting.signal.aborted) return answer;

    const {results, changes, cursor, serverTime} = answer;
    queue.settle(facts, results, cursor?.seq ?? 0);
    this.setAnswering(true);

    // A question overtakes a running sync, so answers can come out of order.
    const snapshot =
      changes && cursor && book === copy.book
        ? {changes, cursor, serverTime}
        : null;
    if (
      snapshot &&
      !answer.download &&
      snapshot.cursor.seq >= (copy.cursor?.seq ?? 0)
    )
      copy.take(snapshot);
    else copy.replay();

    if (snapshot && answer.download) {
      if (!this.download || !coversSame(this.download.cursor, snapshot.cursor))
        this.download = startDownload(setting.call, snapshot);
      void this.finishDownload();
    }
    return answer;
  }

  private readonly finishDownload = oneAtATime(async () => {
    const {download} = this;
    const snapshot = await download?.resume();
    if (!download || download !== this.download || this.setting.signal.aborted)
      return;
    if (snapshot) {
      this.download = null;
      this.copy.replace(snapshot);
    }
    clearTimeout(this.timer);
    this.timer = setTimeout(this.run, snapshot ? 0 : RETRY_MS);
  });

  private setAnswering(answering: boolean) {
    this.setting.dispatch(doorChanged({answering}));
  }
}

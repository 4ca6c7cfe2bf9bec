import {doorChanged, doorClosed} from '../store/doorSlice';
import {doorActions} from './doorActions';
import {DoorCopy} from './DoorCopy';
import {DoorQueue} from './DoorQueue';
import type {DoorSetting} from './doorSetting';
import {DoorSync} from './DoorSync';

const ADOPT_EVERY_MS = 5000;

/** Runs one member's door until it is closed. */
export const openDoor = (outside: Omit<DoorSetting, 'signal'>) => {
  const closing = new AbortController();
  const {signal} = closing;
  // Work that ends after closing must not reach the next member's screen.
  const setting: DoorSetting = {
    ...outside,
    signal,
    dispatch: action => signal.aborted || outside.dispatch(action),
  };
  const queue = new DoorQueue(setting);
  const copy = new DoorCopy(setting, queue);
  const sync = new DoorSync(setting, queue, copy);

  const adopt = () =>
    queue.adopt().catch(() => {
      setting.dispatch(doorChanged({storageFailed: true}));
    });

  const opened = adopt().then(() => copy.open());
  const syncNow = () => opened.then(sync.run);
  void syncNow();

  const adopting = setInterval(async () => {
    if (!(await adopt())) return;
    copy.replay();
    void syncNow();
  }, ADOPT_EVERY_MS);

  return {
    ...doorActions(setting, {queue, copy, sync, opened}),
    book: () => copy.book,
    syncNow,
    /** Takes a refused operation off this phone. The manager still has it. */
    dismiss: (localId: string) => queue.remove(localId),
    /** Resolves once the copy is no longer being written. */
    close: () => {
      closing.abort();
      clearInterval(adopting);
      outside.dispatch(doorClosed());
      return copy.save();
    },
  };
};

export type Door = ReturnType<typeof openDoor>;

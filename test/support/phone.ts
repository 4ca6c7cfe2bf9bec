import {configureStore} from '@reduxjs/toolkit';
import {isNil, omitBy} from 'es-toolkit';
import {
  doorSlice,
  selectPending,
  selectRefused,
} from '../../app/src/store/doorSlice';
import {openDoor} from '../../app/src/sync/openDoor';
import {eventually} from './eventually';
import {memoryStorage} from './memoryStorage';

const fail = () => Promise.reject(new Error('No answer'));

/** What the network can do to a request. Set one as a phone's `network`. */
export const networks = {
  working: send => send(),
  down: fail,
  losingReplies: send => send().then(fail),
  repeating: send => Promise.all([send(), send()]).then(answers => answers[1]),
};

/** The app's real door code, without its screens, for a member from `openVenue`. */
export const startPhone = (staff, {now}) => {
  const call = async ({method, path}, {params = {}, query = {}, body}) => {
    const address = `${path.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(omitBy(query, isNil))}`;
    const answer = await phone.network(
      () => staff.call(method, address, body),
      body,
    );
    if (answer.status !== 200)
      throw new Error(`${address} gave ${answer.status}`);
    return answer.body;
  };

  const boot = storage => {
    const {getState, dispatch} = configureStore({
      reducer: {door: doorSlice.reducer},
      middleware: () => [],
    });
    return Object.assign(
      phone,
      {storage, getState},
      openDoor({member: staff.member, storage, call, now, getState, dispatch}),
    );
  };

  const phone = {
    network: networks.working,
    member: staff.member,
    pending: () => selectPending(phone.getState()).length,
    refused: () => selectRefused(phone.getState()),
    /** Like a crash: the new run sees the disk as it is this instant. */
    restart: () => {
      const disk = new Map(phone.storage.values);
      phone.close();
      return boot(memoryStorage(disk));
    },
    /** Reconnects, and waits until the queue is empty and the copy is current. */
    catchUp: async () => {
      phone.network = networks.working;
      await eventually(async () => {
        const before = phone.getState().door.syncedAt;
        await phone.syncNow();
        return (
          before &&
          phone.pending() === 0 &&
          phone.getState().door.syncedAt !== before
        );
      }, 'the phone to catch up');
      return phone;
    },
  };
  return boot(memoryStorage());
};

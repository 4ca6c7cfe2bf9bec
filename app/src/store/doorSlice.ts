import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Operation} from '@ropeline/core/contract/operations';
import type {QueueItem} from '../db/queueStore';

export type DoorState = {
  /** What waits for the server, and what the server refused. */
  queue: QueueItem[];
  /** Rises when the night's copy changes. Its rows are too many to keep here. */
  revision: number;
  /** While false, the door decides alone. */
  answering: boolean;
  syncedAt: string | null;
  storageFailed: boolean;
};

const initialState: DoorState = {
  queue: [],
  revision: 0,
  answering: true,
  syncedAt: null,
  storageFailed: false,
};

export const doorSlice = createSlice({
  name: 'door',
  initialState,
  reducers: {
    doorChanged: (state, {payload}: PayloadAction<Partial<DoorState>>) =>
      Object.assign(state, payload),
    copyChanged: state => {
      state.revision += 1;
    },
    doorClosed: () => initialState,
  },
});

export const {doorChanged, copyChanged, doorClosed} = doorSlice.actions;

const selectQueue = ({door}: {door: DoorState}) => door.queue;

export const selectRefused = createSelector(selectQueue, queue =>
  queue.filter(item => item.refusal),
);

const isTap = ({kind}: Operation) => kind === 'count' || kind === 'pass';

/** What waits, as staff count it: a run of taps is one. */
export const selectPending = createSelector(selectQueue, queue => {
  const groups: [Operation, ...Operation[]][] = [];
  for (const {operation, refusal} of queue) {
    if (refusal) continue;
    const last = groups[groups.length - 1];
    if (last && isTap(last[0]) && isTap(operation)) last.push(operation);
    else groups.push([operation]);
  }
  return groups;
});

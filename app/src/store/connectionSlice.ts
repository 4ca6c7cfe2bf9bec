import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type Connection = {
  /** Whether the API answers, whatever the Wi-Fi says. */
  online: boolean;
  /** The server's clock less this device's, in milliseconds. */
  clockOffset: number;
  /** Rises whenever open queries should ask again. */
  revision: number;
};

type Answer = {serverTime: number; sentAt: number; receivedAt: number};

const CLOCK_TOLERANCE_MS = 250;
export const NEW_CONNECTION: Connection = {
  online: true,
  clockOffset: 0,
  revision: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: NEW_CONNECTION,
  reducers: {
    apiAnswered: (state, {payload}: PayloadAction<Answer>) => {
      state.online = true;
      // The server read its clock at some point during the request, so a slow
      // answer only bounds the offset and must not replace a good one.
      const least = payload.serverTime - payload.receivedAt;
      const most = payload.serverTime - payload.sentAt;
      if (
        state.clockOffset < least - CLOCK_TOLERANCE_MS ||
        state.clockOffset > most + CLOCK_TOLERANCE_MS
      ) {
        state.clockOffset = least;
      }
    },
    apiWentSilent: state => {
      state.online = false;
    },
    revised: state => {
      state.revision++;
    },
  },
});

export const {apiAnswered, apiWentSilent, revised} = connectionSlice.actions;

/** The server may know something new. Open queries and the door both listen. */
export const nudged = createAction('connection/nudged');

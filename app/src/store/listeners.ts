import {createListenerMiddleware} from '@reduxjs/toolkit';
import {api} from '../api/api';
import type {Device} from '../device/device';
import {nudged, revised} from './connectionSlice';
import {savedClockOffset, savedSession, secretOf} from './savedState';
import type {AppState} from './store';

const REFRESH_GAP_MS = 1000;

export const createListeners = ({tokenStore}: Device) => {
  const listeners = createListenerMiddleware<AppState>();

  const saveOnChange = <Value>(
    select: (state: AppState) => Value,
    save: (value: Value) => Promise<void>,
  ) =>
    listeners.startListening({
      predicate: (_action, state, before) => select(state) !== select(before),
      effect: (_action, {getState}) => save(select(getState())),
    });

  saveOnChange(
    state => secretOf(state.session),
    secret => (secret ? tokenStore.write(secret) : tokenStore.clear()),
  );
  saveOnChange(
    state => state.session,
    ({token, expired, ...session}) => savedSession.write(session),
  );
  saveOnChange(state => state.connection.clockOffset, savedClockOffset.write);

  listeners.startListening({
    predicate: (_action, {session}, {session: before}) =>
      before.token !== null &&
      (session.user?.id !== before.user?.id ||
        session.venueId !== before.venueId),
    effect: (_action, {dispatch}) => {
      dispatch(api.util.resetApiState());
    },
  });

  // The first nudge refreshes at once, and the rest of a burst once a second.
  let refreshing = false;
  let stale = false;
  listeners.startListening({
    actionCreator: nudged,
    effect: async (_action, {dispatch, delay}) => {
      stale = true;
      if (refreshing) return;
      refreshing = true;
      while (stale) {
        stale = false;
        dispatch(revised());
        await delay(REFRESH_GAP_MS);
      }
      refreshing = false;
    },
  });

  return listeners;
};

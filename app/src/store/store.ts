import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {api} from '../api/api';
import {connectHttp} from '../api/http';
import type {Device} from '../device/device';
import {connectionSlice} from './connectionSlice';
import {doorSlice} from './doorSlice';
import {createListeners} from './listeners';
import {readSavedState} from './savedState';
import {sessionSlice} from './sessionSlice';

const reducer = combineSlices(sessionSlice, connectionSlice, doorSlice, api);

export type AppState = ReturnType<typeof reducer>;

const createStore = (device: Device, preloadedState: Partial<AppState>) =>
  configureStore({
    reducer,
    preloadedState,
    // The state holds the token and guests' details.
    devTools: false,
    middleware: defaults =>
      // Both checks would walk the night's 50,000 rows on every action.
      defaults({immutableCheck: false, serializableCheck: false})
        .prepend(createListeners(device).middleware)
        .concat(api.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];

/** Starts from what this device saved, so it needs no network. */
export const openStore = async (device: Device) => {
  const store = createStore(device, await readSavedState(device));
  connectHttp(store);
  return store;
};

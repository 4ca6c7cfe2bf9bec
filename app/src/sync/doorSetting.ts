import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Action} from '@reduxjs/toolkit';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@ropeline/core/contract/route';
import type {Member} from '@ropeline/core/contract/venues';
import type {DoorState} from '../store/doorSlice';

/** Calls the API as one member, whoever signs in later. */
export type Call = <R extends Route>(
  route: R,
  input: RouteInput<R>,
) => Promise<RouteOutput<R>>;

/** All that an open door needs from the app round it. */
export type DoorSetting = {
  member: Member;
  storage: AsyncStorage;
  call: Call;
  /** The device's clock, corrected by the server's. */
  now: () => number;
  getState: () => {door: DoorState};
  dispatch: (action: Action) => void;
  /** Aborts when the door closes. */
  signal: AbortSignal;
};

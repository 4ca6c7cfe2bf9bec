import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '@ropeline/core/contract/accounts';
import type {Membership} from '@ropeline/core/contract/venues';
import {isEqual} from 'es-toolkit';

export type Session = {
  serverUrl: string | null;
  token: string | null;
  user: User | null;
  memberships: Membership[];
  venueId: string | null;
  /** The server ended the last session, which Sign in then explains. */
  expired: boolean;
};

export const NO_SESSION: Session = {
  serverUrl: null,
  token: null,
  user: null,
  memberships: [],
  venueId: null,
  expired: false,
};

type SignIn = {token: string; user: User; memberships: Membership[]};

const openMembership = ({memberships, venueId}: Session) =>
  memberships.find(({venue}) => venue.id === venueId);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: NO_SESSION,
  reducers: {
    serverChosen: (_state, {payload}: PayloadAction<string>) => ({
      ...NO_SESSION,
      serverUrl: payload,
    }),
    signedIn: ({serverUrl}, {payload}: PayloadAction<SignIn>) => ({
      ...NO_SESSION,
      ...payload,
      serverUrl,
    }),
    signedOut: ({serverUrl}) => ({...NO_SESSION, serverUrl}),
    sessionExpired: ({serverUrl}) => ({
      ...NO_SESSION,
      serverUrl,
      expired: true,
    }),
    userChanged: (state, {payload}: PayloadAction<User>) => {
      state.user = payload;
    },
    membershipsLoaded: (state, {payload}: PayloadAction<Membership[]>) => {
      // They load again on every nudge, and nearly every screen reads them.
      if (isEqual(original(state.memberships), payload)) return;
      state.memberships = payload;
      if (!openMembership(state)) state.venueId = null;
    },
    venueOpened: (state, {payload}: PayloadAction<Membership>) => {
      state.venueId = payload.venue.id;
      if (!openMembership(state)) state.memberships.push(payload);
    },
  },
  selectors: {selectMembership: openMembership},
});

export const {
  serverChosen,
  signedIn,
  signedOut,
  sessionExpired,
  userChanged,
  membershipsLoaded,
  venueOpened,
} = sessionSlice.actions;
export const {selectMembership} = sessionSlice.selectors;

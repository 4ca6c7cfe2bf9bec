import {accountRoutes} from '@ropeline/core/contract/accounts';
import {venueRoutes} from '@ropeline/core/contract/venues';
import {noop} from 'es-toolkit';
import {callApi, sessionHeaders} from '../api/http';
import {signedIn, signedOut} from './sessionSlice';
import type {AppDispatch, AppState} from './store';

export const signIn =
  (body: {email: string; password: string}) =>
  async (dispatch: AppDispatch) => {
    const {token, user} = await callApi(accountRoutes.signIn, {body});
    const headers = sessionHeaders({token, venueId: null});
    const memberships = await callApi(venueRoutes.list, {}, {headers});
    dispatch(signedIn({token, user, memberships}));
  };

/** Works offline too: the token is then only forgotten, and runs out by itself. */
export const signOut =
  () => (dispatch: AppDispatch, getState: () => AppState) => {
    const headers = sessionHeaders(getState().session);
    callApi(accountRoutes.signOut, {}, {headers}).catch(noop);
    dispatch(signedOut());
  };

import {addListener} from '@reduxjs/toolkit';
import type {Member} from '@ropeline/core/contract/venues';
import {MINUTE_MS} from '@ropeline/core/nights';
import {can} from '@ropeline/core/permissions';
import {noop} from 'es-toolkit';
import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import {callApi, sessionHeaders} from '../api/http';
import {wipeCopies} from '../db/CopyStore';
import {storage} from '../db/storage';
import {nudged} from '../store/connectionSlice';
import {useAppSelector, useAppStore, useOnline} from '../store/hooks';
import {selectMembership} from '../store/sessionSlice';
import type {Call} from './doorSetting';
import {openDoor, type Door} from './openDoor';
import {uploadLeftovers} from './uploadLeftovers';
import {DoorContext} from './useDoor';

const callAs =
  (token: string, venueId: string): Call =>
  (route, input) =>
    callApi(route, input, {headers: sessionHeaders({token, venueId})});

/** A new name must not close the door under an open Charge. */
const isSameSeat = (a?: Member, b?: Member) =>
  a?.id === b?.id && a?.role === b?.role;

/** Keeps the member's door running behind every screen, so that its queue always drains. */
export const DoorProvider = ({children}: PropsWithChildren) => {
  const store = useAppStore();
  const {token, user, memberships} = useAppSelector(state => state.session);
  const member = useAppSelector(state => {
    const seat = selectMembership(state)?.member;
    return seat && can(seat.role, 'door.open') ? seat : undefined;
  }, isSameSeat);
  const online = useOnline();
  const [door, setDoor] = useState<Door | null>(null);
  const closed = useRef(Promise.resolve());

  useEffect(() => {
    if (!token || !member) return;
    const {dispatch, getState} = store;
    const opened = openDoor({
      member,
      storage,
      dispatch,
      getState,
      call: callAs(token, member.venueId),
      now: () => Date.now() + getState().connection.clockOffset,
    });
    const stopListening = dispatch(
      addListener({actionCreator: nudged, effect: opened.syncNow}),
    );
    setDoor(opened);
    return () => {
      stopListening();
      closed.current = opened.close();
      setDoor(null);
    };
  }, [store, token, member]);

  // Signing out, or losing the door, wipes the night's copy. The queue stays.
  useEffect(() => {
    const kept = memberships
      .map(membership => membership.member)
      .filter(({role}) => can(role, 'door.open'));
    closed.current.then(() => wipeCopies(storage, kept)).catch(noop);
  }, [memberships]);

  useEffect(() => {
    if (!token || !user || !online) return;
    const upload = () =>
      uploadLeftovers(
        storage,
        {userId: user.id, openVenueId: member?.venueId},
        venueId => callAs(token, venueId),
      ).catch(noop);
    void upload();
    const retry = setInterval(upload, MINUTE_MS);
    return () => clearInterval(retry);
  }, [token, user, member, online]);

  return <DoorContext value={door}>{children}</DoorContext>;
};

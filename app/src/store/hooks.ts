import {can, type Permission} from '@ropeline/core/permissions';
import {useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {selectMembership} from './sessionSlice';
import type {AppDispatch, AppState, AppStore} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** A screen on its way out can outlive the session, so it keeps the last value. */
const useSessionValue = <Value>(
  select: (state: AppState) => Value | null | undefined,
) => {
  const current = useAppSelector(select);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const value = current ?? last;
  if (!value) throw new Error('This screen needs a signed-in member.');
  return value;
};

export const useUser = () => useSessionValue(state => state.session.user);
export const useVenue = () => useSessionValue(selectMembership).venue;
export const useMember = () => useSessionValue(selectMembership).member;
export const useCan = (permission: Permission) =>
  can(useMember().role, permission);

export const useOnline = () => useAppSelector(state => state.connection.online);

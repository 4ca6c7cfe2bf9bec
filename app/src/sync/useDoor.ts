import {createContext, use} from 'react';
import {useAppSelector} from '../store/hooks';
import type {Door} from './openDoor';

export const DoorContext = createContext<Door | null>(null);

/** Null for a role that may not open the door. */
export const useDoor = () => use(DoorContext);

/**
 * The night's copy joined with the queue, or null until there is one. The book
 * changes in place, so memoise on a set's `version` and never on the book.
 */
export const useBook = () => {
  useAppSelector(state => state.door.revision);
  return useDoor()?.book() ?? null;
};

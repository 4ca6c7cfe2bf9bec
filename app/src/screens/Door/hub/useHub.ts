import type {DoorSale} from '@ropeline/core/contract/doorRows';
import type {Book} from '@ropeline/core/door/Book';
import {createContext, use} from 'react';
import {useBook} from '../../../sync/useDoor';
import type {Door} from '../../../sync/openDoor';
import type {ScanOutcome} from '../scan/scanOutcome';

/** What the tabs share. */
export type HubState = {
  door: Door;
  book: Book;
  /** A sheet of the hub's own lies over the tab. */
  isCovered: boolean;
  showOutcome: (outcome: ScanOutcome | null) => void;
  lastSale: DoorSale | null;
  setLastSale: (sale: DoorSale | null) => void;
};

export const HubContext = createContext<HubState | null>(null);

export const useHub = () => {
  const hub = use(HubContext);
  if (!hub) throw new Error('This belongs inside the door hub.');
  return hub;
};

/** Renders again whenever the night's copy changes, which `useHub` does not. */
export const useLiveBook = () => {
  useBook();
  return useHub().book;
};

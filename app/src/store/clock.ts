import {nightOf} from '@ropeline/core/nights';
import {useSyncExternalStore} from 'react';
import {useAppSelector, useVenue} from './hooks';

const everySecond = (onTick: () => void) => {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
};

/** Renders again only when what is read from the server's clock changes. */
const useClockReading = <Reading extends string | number>(
  read: (now: number) => Reading,
) => {
  const offset = useAppSelector(state => state.connection.clockOffset);
  return useSyncExternalStore(everySecond, () => read(Date.now() + offset));
};

/** The server's time in epoch milliseconds, rounded down to the step. */
export const useNow = (stepMs = 1000) =>
  useClockReading(now => now - (now % stepMs));

/** Rolls over by itself at the venue's cut-off. */
export const useTonight = () => {
  const venue = useVenue();
  return useClockReading(now => nightOf(now, venue));
};

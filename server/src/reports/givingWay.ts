import {delay} from 'es-toolkit';
import type {Nudges} from '../live/nudges';

const BUSY_FOR_MS = 250;
const PAUSE_MS = 25;

/** Makes a file pause between its pages while doors or buyers are at work. */
export const givingWayTo = (nudges: Nudges) => {
  let busyUntil = 0;
  nudges.heard.on('venue', () => (busyUntil = performance.now() + BUSY_FOR_MS));

  return async function* (pages: AsyncIterable<string>) {
    for await (const page of pages) {
      yield page;
      if (performance.now() < busyUntil) await delay(PAUSE_MS);
    }
  };
};

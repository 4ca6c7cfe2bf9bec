import {setTimeout as sleep} from 'node:timers/promises';

/** Waits until `read` gives something truthy, and returns it. */
export const eventually = async (
  read,
  what = String(read),
  timeoutMs = 20_000,
) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await read();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await sleep(20);
  }
};

import type {Signal} from './device';

/** Milliseconds of buzz, pause, buzz: each can be told apart without looking. */
export const vibrations: Record<Signal, number[]> = {
  tap: [15],
  admitted: [80],
  warning: [120, 90, 120],
  refused: [300, 100, 300, 100, 300],
};

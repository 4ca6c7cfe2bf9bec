import type {Gender} from '../contract/enums';
import {MAX_PARTY_SIZE} from '../contract/fields';
import {MINUTE_MS} from '../nights';
import type {Book} from './Book';
import {coverInForce} from './offers';

const JUST_NOW_MS = 5 * MINUTE_MS;

/** A head that this phone counted and has not charged. */
type Tap = {gender: Gender; at: number};
export type Heads = Record<Gender, number>;

const recent = (taps: Tap[], now: number) =>
  taps.filter(({at}) => now - at <= JUST_NOW_MS);

export const withTap = (taps: Tap[], tap: Tap) => [
  ...recent(taps, tap.at),
  tap,
];

/** A correction or a cover takes the newest taps, and leaves the older to lapse. */
export const withoutHeads = (taps: Tap[], heads: Partial<Heads>) => {
  const left = {men: 0, women: 0, ...heads};
  return [...taps]
    .reverse()
    .filter(({gender}) => left[gender]-- <= 0)
    .reverse();
};

/** What Charge opens with. Whoever came in before a cover applied owes none. */
export const headsToCharge = (book: Book, taps: Tap[], now: number): Heads => {
  const owing = recent(taps, now).filter(({at}) =>
    coverInForce(book, 'ga', at),
  );
  const countOf = (gender: Gender) =>
    Math.min(owing.filter(tap => tap.gender === gender).length, MAX_PARTY_SIZE);
  return {men: countOf('men'), women: countOf('women')};
};

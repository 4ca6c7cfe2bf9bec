import {sumBy} from 'es-toolkit';
import type {
  CashFigures,
  Drawer,
  LateCash,
  SignOff,
} from './contract/closeOuts';
import {
  MINUTE_MS,
  nightEnd,
  toMillis,
  type Instant,
  type VenueClock,
} from './nights';

const QUIET_MINUTES = 5;

export const expectedCash = (figures: CashFigures) =>
  figures.floatCents +
  figures.salesCents -
  figures.refundsCents -
  figures.dropsCents;

/** Below zero, the drawer is short. */
export const cashDifference = (figures: CashFigures, countedCents: number) =>
  countedCents - expectedCash(figures);

export const lateTotal = (late: LateCash[]) =>
  sumBy(late, ({amountCents}) => amountCents);

/**
 * The difference had every phone synced in time. Cash that moved after the
 * count, as a later refund always did, cannot explain the count.
 */
export const differenceInHindsight = ({
  differenceCents,
  signedAt,
  late,
}: SignOff) =>
  differenceCents -
  lateTotal(late.filter(({kind, at}) => kind !== 'refund' && at <= signedAt));

/** With what synced after the sign-off, as reports count it. */
export const allCashTaken = ({salesCents, signOff}: Drawer) =>
  salesCents +
  lateTotal(signOff?.late.filter(({kind}) => kind !== 'refund') ?? []);

export const isInUse = (drawer: Drawer) =>
  drawer.signOff !== null ||
  drawer.floatCents +
    drawer.salesCents +
    drawer.refundsCents +
    drawer.dropsCents >
    0;

/** The cashier's phone has gone quiet, and may still hold sales of this night. */
export const mayHoldSales = (
  {night, lastSyncedAt}: Pick<Drawer, 'night' | 'lastSyncedAt'>,
  now: Instant,
  venue: VenueClock,
) =>
  lastSyncedAt !== null &&
  toMillis(lastSyncedAt) <
    Math.min(
      toMillis(now) - QUIET_MINUTES * MINUTE_MS,
      toMillis(nightEnd(night, venue)),
    );

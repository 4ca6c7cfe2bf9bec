import type {CashFigures, Drawer} from '@ropeline/core/contract/closeOuts';
import {i18n} from '../../locales/i18n';
import type {Formats} from '../../utils/format';

const {t} = i18n;

/** "Balanced", "$30.00 short" or "$5.00 over" */
export const differenceWords = (cents: number, format: Formats) =>
  cents === 0
    ? t('closeOut.balanced')
    : t(cents < 0 ? 'closeOut.short' : 'closeOut.over', {
        amount: format.money(Math.abs(cents)),
      });

export const lastSyncWords = ({lastSyncedAt}: Drawer, format: Formats) =>
  lastSyncedAt
    ? t('closeOut.synced', {time: format.dateTime(lastSyncedAt)})
    : t('closeOut.neverSynced');

// Unlike -cents, this never gives the -0 that is written as "-$0.00".
const paidOut = (cents: number) => 0 - cents;

/** The lines that add up to the expected cash. */
export const figureLines = (figures: CashFigures) => [
  {label: t('closeOut.figures.float'), cents: figures.floatCents},
  {label: t('closeOut.figures.sales'), cents: figures.salesCents},
  {label: t('closeOut.figures.refunds'), cents: paidOut(figures.refundsCents)},
  {label: t('closeOut.figures.drops'), cents: paidOut(figures.dropsCents)},
];

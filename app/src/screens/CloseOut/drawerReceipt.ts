import {lateTotal} from '@ropeline/core/closeOuts';
import type {Drawer, SignOff} from '@ropeline/core/contract/closeOuts';
import type {Venue} from '@ropeline/core/contract/venues';
import type {Instant} from '@ropeline/core/nights';
import {i18n} from '../../locales/i18n';
import type {ReceiptBlock} from '../../printing/receipt';
import {receiptHeader} from '../../printing/receipts';
import {formatsFor} from '../../utils/format';
import {figureLines, lastSyncWords} from './drawerWords';

const {t} = i18n;

export const drawerReceipt = (
  drawer: Drawer,
  venue: Venue,
  now: Instant,
): ReceiptBlock[] => {
  const format = formatsFor(venue);
  const amount = (label: string, amountCents: number) =>
    ({kind: 'amount', label, amountCents, currency: venue.currency}) as const;
  const total = (label: string, cents: number) => ({
    ...amount(label, cents),
    bold: true,
  });

  const signature = (signOff: SignOff): ReceiptBlock[] => [
    total(t('closeOut.figures.counted'), signOff.countedCents),
    total(t('closeOut.figures.difference'), signOff.differenceCents),
    {kind: 'rule'},
    ...[
      t('closeOut.sign.by', {name: signOff.signedByName}),
      format.dateTime(signOff.signedAt),
      signOff.note,
    ]
      .filter(Boolean)
      .map(text => ({kind: 'text', text}) as const),
  ];
  const lateCash = ({late}: SignOff): ReceiptBlock[] => [
    {kind: 'rule'},
    {kind: 'text', text: t('closeOut.late.title'), bold: true},
    ...late.map(({kind, at, amountCents}) =>
      amount(
        `${format.time(at)} ${t(`closeOut.late.kinds.${kind}`)}`,
        amountCents,
      ),
    ),
    total(t('closeOut.late.total'), lateTotal(late)),
  ];
  const unsigned = {
    kind: 'text',
    text: t('closeOut.print.unsigned'),
    bold: true,
  } as const;

  const {signOff} = drawer;
  return [
    ...receiptHeader(venue, now),
    {kind: 'text', text: t('closeOut.title'), bold: true},
    {kind: 'rule'},
    {
      kind: 'row',
      label: t('terms.fields.night'),
      value: format.date(drawer.night),
    },
    {kind: 'row', label: t('terms.fields.cashier'), value: drawer.memberName},
    {kind: 'text', text: lastSyncWords(drawer, format)},
    {kind: 'rule'},
    ...figureLines(drawer).map(({label, cents}) => amount(label, cents)),
    total(t('closeOut.figures.expected'), drawer.expectedCents),
    ...(signOff ? signature(signOff) : [unsigned]),
    ...(signOff?.late.length ? lateCash(signOff) : []),
  ];
};

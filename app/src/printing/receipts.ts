import type {Instant} from '@ropeline/core/nights';
import {formatTicketCode} from '@ropeline/core/ticketCodes';
import moment from 'moment-timezone';
import {i18n} from '../locales/i18n';
import type {Printer} from './printers';
import type {ReceiptBlock} from './receipt';

type ReceiptVenue = {name: string; timezone: string; currency: string};

type SaleFacts = {
  venue: ReceiptVenue;
  at: Instant;
  number: string;
  lines: {label: string; quantity: number; unitPriceCents: number}[];
  promotion: {name: string; discountCents: number} | null;
  totalCents: number;
  method: 'cash' | 'card';
  cashier: string | null;
  ticketCodes?: string[];
  reprint?: boolean;
  refunded?: boolean;
};

type TicketFacts = {
  venue: ReceiptVenue;
  at: Instant;
  eventName: string;
  startsAt: Instant;
  typeName: string;
  holderName: string | null;
  priceCents: number;
  code: string;
  reprint?: boolean;
};

const {t} = i18n;

const RULE = {kind: 'rule'} as const;

const text = (words: string) => ({kind: 'text', text: words}) as const;

const boldText = (words: string) => ({...text(words), bold: true});

const row = (label: string, value: string) =>
  ({kind: 'row', label, value}) as const;

const amount = (label: string, amountCents: number, {currency}: ReceiptVenue) =>
  ({kind: 'amount', label, amountCents, currency}) as const;

const localTime = (at: Instant, venue: ReceiptVenue) =>
  moment.tz(at, venue.timezone).format(t('printers.receipt.timeFormat'));

const scannable = (code: string): ReceiptBlock[] => [
  RULE,
  {kind: 'qr', code},
  text(formatTicketCode(code)),
];

export const receiptHeader = (
  venue: ReceiptVenue,
  at: Instant,
): ReceiptBlock[] => [
  {kind: 'title', text: venue.name},
  text(localTime(at, venue)),
];

export const saleReceipt = ({
  venue,
  promotion,
  ticketCodes = [],
  ...sale
}: SaleFacts): ReceiptBlock[] => [
  ...receiptHeader(venue, sale.at),
  ...(sale.reprint ? [boldText(t('printers.receipt.reprint'))] : []),
  ...(sale.refunded ? [boldText(t('printers.receipt.refunded'))] : []),
  RULE,
  ...sale.lines
    .filter(line => line.quantity > 0)
    .map(({label, quantity, unitPriceCents}) =>
      amount(`${quantity} × ${label}`, quantity * unitPriceCents, venue),
    ),
  ...(promotion?.discountCents
    ? [amount(promotion.name, -promotion.discountCents, venue)]
    : []),
  RULE,
  {...amount(t('printers.receipt.total'), sale.totalCents, venue), bold: true},
  row(t('printers.receipt.paidBy'), t(`printers.receipt.${sale.method}`)),
  ...(sale.cashier ? [row(t('printers.receipt.cashier'), sale.cashier)] : []),
  row(t('printers.receipt.number'), sale.number),
  ...ticketCodes.flatMap(scannable),
];

export const ticketReceipt = ({
  venue,
  holderName,
  ...ticket
}: TicketFacts): ReceiptBlock[] => [
  ...receiptHeader(venue, ticket.at),
  ...(ticket.reprint ? [boldText(t('printers.receipt.reprint'))] : []),
  RULE,
  boldText(ticket.eventName),
  row(t('printers.receipt.starts'), localTime(ticket.startsAt, venue)),
  ...(holderName ? [row(t('printers.receipt.holder'), holderName)] : []),
  amount(ticket.typeName, ticket.priceCents, venue),
  ...scannable(ticket.code),
];

export const testPage = (
  venue: ReceiptVenue,
  at: Instant,
  printer: Printer,
): ReceiptBlock[] => [
  ...receiptHeader(venue, at),
  boldText(t('printers.testPage.title')),
  RULE,
  row(t('printers.testPage.printer'), printer.name),
  row(
    t('printers.paperWidth'),
    t('printers.millimetres', {width: printer.paperWidth}),
  ),
  amount(t('printers.testPage.amount'), 123_456, venue),
  RULE,
  text(t('printers.testPage.check')),
  {kind: 'qr', code: t('printers.testPage.title')},
];

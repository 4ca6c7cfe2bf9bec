import {isActiveReservation, isFreeAt} from '@ropeline/core/arrivals';
import type {DoorEntry} from '@ropeline/core/contract/doorRows';
import type {Book} from '@ropeline/core/door/Book';
import {partyState, type Party} from '@ropeline/core/door/parties';
import {describeTicket} from '@ropeline/core/door/verdicts';
import {compact} from 'es-toolkit';
import type {Tone} from '../../../constants/theme';
import type {door} from '../../../locales/en/door';
import {i18n} from '../../../locales/i18n';
import {joinDetails, type Formats} from '../../../utils/format';

type Badge = {label: string; tone: Tone};
type Particulars = {
  /** The quiet line under the name. */
  summary: string;
  note: string;
  badges: (Badge | false)[];
  facts: [name: keyof typeof door.party.facts, value?: string | false][];
};

const {t} = i18n;

const closed = (status: keyof typeof door.party.closed): Badge => ({
  label: t(`door.party.closed.${status}`),
  tone: status === 'completed' ? 'neutral' : 'red',
});

const compBadge = (book: Book, entry: DoorEntry, now: number): Badge => {
  const time = entry.compUntil;
  if (!time) return {label: t('guests.comp'), tone: 'green'};
  return isFreeAt(entry, now, book.venue)
    ? {label: t('guests.freeUntil', {time}), tone: 'green'}
    : {label: t('door.party.freeEnded', {time}), tone: 'neutral'};
};

const particularsOf = (
  book: Book,
  {source, row}: Party,
  now: number,
  format: Formats,
): Particulars => {
  if (source === 'ticket') {
    const {typeName, eventName} = describeTicket(book, row);
    return {
      summary: joinDetails(typeName, eventName),
      note: '',
      badges: [
        (row.status === 'refunded' || row.status === 'void') &&
          closed(row.status),
      ],
      facts: [
        ['type', typeName],
        ['event', eventName],
      ],
    };
  }

  if (source === 'guest_list') {
    const promoter = book.members.get(row.promoterMemberId)?.displayName;
    return {
      summary: promoter ? t('guests.via', {name: promoter}) : '',
      note: row.note,
      badges: [
        row.night === null && {label: t('guests.allTime'), tone: 'blue'},
        row.comp && compBadge(book, row, now),
      ],
      facts: [['promoter', promoter]],
    };
  }

  const table = book.tables.get(row.tableId);
  const server = book.members.get(row.serverMemberId)?.displayName;
  const tableLabel = table?.label ?? t('door.party.noTable');
  return {
    summary: joinDetails(row.time, tableLabel, server),
    note: row.note,
    badges: [!isActiveReservation(row.status) && closed(row.status)],
    facts: [
      ['time', row.time],
      ['table', joinDetails(tableLabel, table?.section)],
      ['server', server],
      ['minSpend', row.minSpendCents > 0 && format.money(row.minSpendCents)],
      ['deposit', row.depositCents > 0 && format.money(row.depositCents)],
    ],
  };
};

/** All that a party's row and sheets show, as plain values that can be compared. */
export const describeParty = (
  book: Book,
  party: Party,
  now: number,
  format: Formats,
) => {
  const state = partyState(book, party, now);
  const {badges, ...particulars} = particularsOf(book, party, now, format);
  const isUnpaid = state.headsDue > 0;
  const unpaid: Badge | false = isUnpaid && {
    label: t('door.party.unpaid', {count: state.headsDue}),
    tone: 'red',
  };
  return {
    ...state,
    ...particulars,
    party,
    isUnpaid,
    name: party.row.name || t('door.party.unnamed'),
    badges: compact([unpaid, ...badges]),
  };
};

export type ShownParty = ReturnType<typeof describeParty>;

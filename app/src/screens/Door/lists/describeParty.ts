import {isActiveReservation, isFreeAt} from '@ropeline/core/arrivals';
import type {DoorEntry} from '@ropeline/core/contract/doorRows';
import type {Book} from '@ropeline/core/door/Book';
import {partyState, type Party} from '@ropeline/core/door/parties';
import {describeTicket} from '@ropeline/core/door/verdicts';
import {compact} from 'es-toolkit';
import type {ParseKeys} from 'i18next';
import type {Tone} from '../../../constants/theme';
import {i18n} from '../../../locales/i18n';
import {joinDetails, type Formats} from '../../../utils/format';

type Badge = {label: string; tone: Tone};
type Particulars = {
  /** The quiet line under the name. */
  summary: string;
  note: string;
  badges: (Badge | false)[];
  facts: [label: ParseKeys, value?: string | false][];
};

const {t} = i18n;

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
        (row.status === 'refunded' || row.status === 'void') && {
          label: t(`tickets.statuses.${row.status}`),
          tone: 'red',
        },
      ],
      facts: [
        ['terms.fields.ticketType', typeName],
        ['door.party.event', eventName],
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
      facts: [['common.roles.promoter', promoter]],
    };
  }

  const table = book.tables.get(row.tableId);
  const server = book.members.get(row.serverMemberId)?.displayName;
  const tableLabel = table?.label ?? t('reservations.noTable');
  return {
    summary: joinDetails(row.time, tableLabel, server),
    note: row.note,
    badges: [
      !isActiveReservation(row.status) && {
        label: t(`reservations.statuses.${row.status}`),
        tone: row.status === 'completed' ? 'neutral' : 'red',
      },
    ],
    facts: [
      ['terms.fields.time', row.time],
      ['reservations.fields.tableId', joinDetails(tableLabel, table?.section)],
      ['common.roles.server', server],
      [
        'reservations.fields.minSpendCents',
        row.minSpendCents > 0 && format.money(row.minSpendCents),
      ],
      [
        'reservations.fields.depositCents',
        row.depositCents > 0 && format.money(row.depositCents),
      ],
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

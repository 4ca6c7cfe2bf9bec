import {sumBy} from 'es-toolkit';
import {isListedOn} from '../arrivals';
import type {Book} from './Book';

export const listTotals = (book: Book, night: string) => {
  const entries = book.entries.all().filter(entry => isListedOn(entry, night));
  return {
    parties: entries.length,
    people: sumBy(entries, entry => entry.partySize),
  };
};

/** A party that gave its table up is in no total. */
export const reservationTotals = (book: Book, night: string) => {
  const booked = book.reservations
    .all()
    .filter(row => row.night === night)
    .filter(({status}) => status !== 'cancelled' && status !== 'no_show');
  return {
    count: booked.length,
    covers: sumBy(booked, row => row.partySize),
    seated: booked.filter(
      ({status}) => status === 'seated' || status === 'completed',
    ).length,
    minSpendCents: sumBy(booked, row => row.minSpendCents),
  };
};

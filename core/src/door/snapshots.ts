import {sumBy} from 'es-toolkit';
import {isListedOn} from '../arrivals';
import {GIVEN_UP} from '../reservations';
import type {Book} from './Book';

export const listTotals = (book: Book, night: string) => {
  const entries = book.entries.all().filter(entry => isListedOn(entry, night));
  return {
    parties: entries.length,
    people: sumBy(entries, entry => entry.partySize),
  };
};

export const reservationTotals = (book: Book, night: string) => {
  const booked = book.reservations
    .all()
    .filter(row => row.night === night)
    .filter(({status}) => !GIVEN_UP.includes(status));
  return {
    count: booked.length,
    covers: sumBy(booked, row => row.partySize),
    seated: booked.filter(
      ({status}) => status === 'seated' || status === 'completed',
    ).length,
    minSpendCents: sumBy(booked, row => row.minSpendCents),
  };
};

import {expect, test} from 'vitest';
import {friday} from '../../test/support/times';
import {eventStateOf} from '../src/eventStates';

const selling = {remaining: 5, saleStart: null, saleEnd: null};
const soldOut = {...selling, remaining: 0};
const later = {...selling, saleStart: friday('23:30')};
const over = {...selling, saleEnd: friday('20:00')};

test.each([
  ['on_sale', {ticketTypes: [soldOut, selling]}],
  ['not_yet', {ticketTypes: [soldOut, later]}],
  ['sold_out', {ticketTypes: [over, soldOut]}],
  ['ended', {ticketTypes: [soldOut], endsAt: friday('22:00')}],
  ['cancelled', {ticketTypes: [soldOut], status: 'cancelled'}],
  ['draft', {ticketTypes: [], status: 'draft'}],
])('an event is %s by the best of its types', (state, fields) => {
  const event = {status: 'on_sale', endsAt: friday('04:00'), ...fields};
  expect(eventStateOf(event, friday('23:00'))).toBe(state);
});

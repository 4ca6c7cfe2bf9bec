import {hash, randomUUID} from 'node:crypto';
import {email, name, typedPhone} from '@ropeline/core/contract/fields';
import {MAX_ORDER_TICKETS, ticketCountOf} from '@ropeline/core/orders';
import {parsePhone} from '@ropeline/core/phones';
import {z} from 'zod';
import type {Offer} from './offer';

export const typedForm = z.record(z.string(), z.string().catch('')).catch({});
export type TypedForm = z.infer<typeof typedForm>;

export type FormErrors = Partial<
  Record<'tickets' | 'name' | 'email' | 'phone', string>
>;

export const quantityField = (ticketTypeId: string) =>
  `quantity-${ticketTypeId}`;

const readLines = (offer: Offer, typed: TypedForm) => {
  const picked = offer.types
    .map(type => ({type, quantity: Number(typed[quantityField(type.id)] ?? 0)}))
    .filter(({quantity}) => quantity !== 0);
  const lines = picked.map(({type, quantity}) => ({
    ticketTypeId: type.id,
    name: type.name,
    priceCents: type.priceCents,
    quantity,
  }));

  let error;
  if (
    lines.length === 0 ||
    !lines.every(({quantity}) => Number.isInteger(quantity) && quantity > 0)
  )
    error = 'Choose at least one ticket.';
  else if (ticketCountOf(lines) > MAX_ORDER_TICKETS)
    error = `One order takes up to ${MAX_ORDER_TICKETS} tickets.`;
  else if (picked.some(({type}) => type.state !== 'on_sale'))
    error = 'Some of these tickets are not on sale now. Choose again.';
  return {lines, error};
};

/** Gives what the buyer wants, or what is wrong with each field. */
export const readOrderForm = (offer: Offer, typed: TypedForm) => {
  const {lines, error} = readLines(offer, typed);
  const buyerName = name.safeParse(typed.name).data;
  const buyerEmail = email.safeParse(typed.email).data;
  const phone = typedPhone.safeParse(typed.phone ?? '').data;
  const buyerPhone = phone ? parsePhone(phone, offer.event.country) : null;
  const isPhoneWrong = phone !== '' && !buyerPhone;

  if (error || !buyerName || !buyerEmail || isPhoneWrong) {
    const errors: FormErrors = {tickets: error};
    if (!buyerName) errors.name = 'Enter your name.';
    if (!buyerEmail) errors.email = 'Enter an address like name@example.com.';
    if (isPhoneWrong) errors.phone = 'Check this number, or leave it out.';
    return {errors};
  }

  const wish = {lines, buyerName, buyerEmail, buyerPhone};
  // Without the page's own random mark, nobody is led to an earlier order.
  const mark = typed.form || randomUUID();
  const picks = lines.map(line => [line.ticketTypeId, line.quantity]);
  const submission = hash(
    'sha256',
    JSON.stringify([mark, {...wish, lines: picks}]),
    'base64url',
  );
  return {wish: {...wish, submission}};
};

export type Wish = NonNullable<ReturnType<typeof readOrderForm>['wish']>;

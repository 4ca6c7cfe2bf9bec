import {z} from 'zod';

export const eventStatus = z.enum(['draft', 'on_sale', 'closed', 'cancelled']);
export type EventStatus = z.infer<typeof eventStatus>;

export const ticketStatus = z.enum(['valid', 'checked_in', 'refunded', 'void']);
export type TicketStatus = z.infer<typeof ticketStatus>;

export const entryStatus = z.enum([
  'expected',
  'partial',
  'arrived',
  'no_show',
]);
export type EntryStatus = z.infer<typeof entryStatus>;

export const reservationStatus = z.enum([
  'booked',
  'confirmed',
  'seated',
  'completed',
  'cancelled',
  'no_show',
]);
export type ReservationStatus = z.infer<typeof reservationStatus>;

export const audience = z.enum(['ga', 'guest_list', 'both'], 'required');
export type Audience = z.infer<typeof audience>;

export const promotionKind = z.enum(
  ['percent', 'fixed', 'free_heads'],
  'required',
);
export type PromotionKind = z.infer<typeof promotionKind>;

export const saleKind = z.enum([
  'cover_ga',
  'cover_guest_list',
  'walkup_ticket',
  'presale_ticket',
]);
export type SaleKind = z.infer<typeof saleKind>;

export const saleStatus = z.enum(['pending', 'paid', 'failed', 'refunded']);
export type SaleStatus = z.infer<typeof saleStatus>;

export const paymentMethod = z.enum(['card', 'cash']);
export type PaymentMethod = z.infer<typeof paymentMethod>;

export const checkInSource = z.enum([
  'ticket',
  'guest_list',
  'reservation',
  'ga',
]);
export type CheckInSource = z.infer<typeof checkInSource>;

export const gender = z.enum(['men', 'women']);
export type Gender = z.infer<typeof gender>;

import type {Refusal} from '@ropeline/core/contract/operations';

export const queue = {
  notSaved:
    'Not saved: this device’s storage is full. Free some space and try again.',
  refusals: {
    malformed: 'The server could not read it',
    forbidden: 'Not allowed for this staff member',
    not_found: 'What it refers to was not found',
    unknown_code: 'Not a valid ticket',
    already_used: 'Already used',
    refunded: 'Ticket was refunded',
    void: 'Ticket was voided',
    wrong_event: 'Wrong event',
    event_cancelled: 'Event was cancelled',
    event_ended: 'Event has ended',
    sold_out: 'Not enough tickets left',
    not_on_sale: 'Tickets are not on sale now',
    promotion_not_valid: 'Promotion is not valid tonight',
    promotion_used_up: 'Promotion is used up',
    price_changed: 'The price has changed',
    undo_too_late: 'Too late to undo',
  } satisfies Record<Refusal, string>,
};

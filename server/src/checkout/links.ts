export const eventPath = (eventId: string, promoterId?: string | null) =>
  `/e/${eventId}${promoterId ? `?promoter=${promoterId}` : ''}`;

/** An order's id is random, and whoever has it has the tickets. */
export const orderPath = (orderId: string) => `/orders/${orderId}`;

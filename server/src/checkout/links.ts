export const eventPath = (eventId: string, promoterId?: string | null) =>
  `/e/${eventId}${promoterId ? `?promoter=${promoterId}` : ''}`;

/** An order's id is random, and whoever has it has the tickets. */
export const orderPath = (orderId: string) => `/orders/${orderId}`;

/** Where the gateway sends the buyer back to. */
export const returnPath = (orderId: string) => `${orderPath(orderId)}/return`;

import {randomUUID} from 'node:crypto';
import {PASSWORD} from './venue';

export const GATEWAY_KEY = 'a key that the test gateway accepts';

export const connectGateway = (club, accountId = `account-${club.venue.id}`) =>
  club.owner.put('/payments/gateway', {
    accountId,
    key: GATEWAY_KEY,
    password: PASSWORD,
  });

export const turnOnTerminal = club =>
  club.owner.put('/payments/terminal', {enabled: true, password: PASSWORD});

/** Opens a buyer's page, or posts a form to it, and follows redirects. */
export const visit = async (url, form?, headers = {}) => {
  const response = await fetch(url, {
    headers: {accept: 'text/html', ...headers},
    ...(form && {method: 'POST', body: new URLSearchParams(form)}),
  });
  const html = await response.text();
  return {
    status: response.status,
    url: response.url,
    html,
    heading: html.match(/<h2>(.*?)<\/h2>/)?.[1],
    codes: [...html.matchAll(/<code>(.*?)<\/code>/g)].map(([, code]) =>
      code.replaceAll(' ', ''),
    ),
    payUrl: html.match(/href="([^"]*)">Pay /)?.[1],
  };
};

/**
 * Sends an event's checkout form, and gives the page that it ends on.
 * `quantities` is by ticket type id; without it, `quantity` of `event.ticketType`.
 */
export const buyTickets = (
  server,
  event,
  {
    quantity = 1,
    quantities = {[event.ticketType.id]: quantity},
    promoter,
    headers,
    ...fields
  } = {},
) =>
  visit(
    `${server.url}/e/${event.id}${promoter ? `?promoter=${promoter}` : ''}`,
    {
      form: randomUUID(),
      name: 'Ticket Buyer',
      email: `${randomUUID().slice(0, 13)}@example.com`,
      ...Object.fromEntries(
        Object.entries(quantities).map(([id, count]) => [
          `quantity-${id}`,
          count,
        ]),
      ),
      ...fields,
    },
    headers,
  );

/** The body of `POST /sales` for two men and one woman, which costs 50. */
export const cardCover = (fields?) => ({
  localId: randomUUID(),
  item: {kind: 'cover_ga', men: 2, women: 1},
  amountCents: 5000,
  readerId: 'front',
  ...fields,
});

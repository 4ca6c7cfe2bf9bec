import {compact, delay} from 'es-toolkit';
import {runPrepared} from '../db/prepared';
import {renderView} from '../http/views';
import type {Services} from '../services';
import {orderPage} from './orderPage';
import {qrPng} from './qrPng';
import {readOrder, type Order} from './readOrder';

/** Also the most SMTP connections that one process opens for buyers. */
const SENT_AT_ONCE = 16;
// Composed all at once, a batch's mails would keep a scan waiting.
const STAGGER_MS = 6;
const MAX_ATTEMPTS = 14;

/** Tells the buyer how the order stands now. */
export const mailOrder = async (
  {mail, clock, publicUrl}: Services,
  order: Order,
) => {
  if (!order.buyerEmail) return;
  const page = orderPage(order, clock.now());
  const {poster, headline} = page;
  const url = publicUrl + page.path;
  const tickets = page.tickets.flatMap(({code, ...ticket}, index) =>
    code ? {...ticket, code, cid: `ticket-${index + 1}@ropeline`} : [],
  );
  await mail.send({
    to: order.buyerEmail,
    subject: page.title,
    text: compact([
      `${poster.name}\n${poster.venueName}\n${poster.when}`,
      headline.message,
      page.refundNote,
      tickets.map(each => `${each.typeName}: ${each.spacedCode}`).join('\n'),
      `Your order: ${url}\n`,
    ]).join('\n\n'),
    html: renderView('mail/order', {
      ...page,
      title: headline.title,
      tickets,
      url,
    }),
    attachments: tickets.map(({code, cid}, index) => ({
      filename: `ticket-${index + 1}.png`,
      content: qrPng(code),
      cid,
    })),
  });
};

// Claiming books the next try, so a failure or a crash needs no further write.
// Newest first, so that a cancelled event's thousands hold up no new buyer.
const CLAIM = `
  update orders set mail_attempts = mail_attempts + 1,
    mail_due_at = case when mail_attempts + 1 < ${MAX_ATTEMPTS}
      then $1::timestamptz + interval '30 seconds' * 2 ^ mail_attempts end
  where id = any(array(
    select id from orders where mail_due_at <= $1
    order by mail_due_at desc limit ${SENT_AT_ONCE} for no key update skip locked))
  returning id, mail_attempts`;

// News that came meanwhile has reset the attempts, and stays due.
const MARK_SENT =
  'update orders set mail_due_at = null where id = $1 and mail_attempts = $2';

type Claim = {id: string; mailAttempts: number; place: number};

export const claimDueMail = async ({db, clock}: Services) =>
  (await runPrepared<Omit<Claim, 'place'>>(db, CLAIM, [clock.now()])).map(
    (claim, place) => ({...claim, place}),
  );

export const sendDueMail = async (services: Services, claim: Claim) => {
  await delay(claim.place * STAGGER_MS);
  await mailOrder(services, await readOrder(services.db, claim.id));
  await runPrepared(services.db, MARK_SENT, [claim.id, claim.mailAttempts]);
};

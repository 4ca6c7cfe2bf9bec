import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {formatTicketCode} from '@ropeline/core/ticketCodes';
import {PNG} from 'pngjs';
import QRCode from 'qrcode';
import {afterAll, beforeEach, describe, expect, test} from 'vitest';
import {buyTickets, connectGateway, visit} from '../../test/support/checkout';
import {eventually} from '../../test/support/eventually';
import {addEvent} from '../../test/support/rows';
import {openVenue} from '../../test/support/venue';
import {kannelSms} from '../src/sms/sms';
import {useServer} from './useServer';

const kannel = {status: 202, texts: []};
const listener = createServer((request, response) => {
  kannel.texts.push(
    Object.fromEntries(new URLSearchParams(request.url.split('?')[1])),
  );
  response.writeHead(kannel.status).end('0: Accepted for delivery');
});
await once(listener.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void listener.close());

const server = useServer({
  logLevel: 'fatal',
  sms: kannelSms(
    `http://127.0.0.1:${listener.address().port}/cgi-bin/sendsms?username=u&password=p`,
  ),
});

let club, event;
beforeEach(async () => {
  club = await openVenue(server);
  await connectGateway(club);
  event = await addEvent(club, {name: 'Fête & <Bass>', quantity: 3});
});
const firstTicket = async () => (await club.rows('tickets'))[0];

describe('the ticket mail', () => {
  test('has each code as text and as an attached picture, and the link to the order', async () => {
    const order = await buyTickets(server, event, {
      email: 'two@example.com',
      quantity: 2,
    });
    const mail = await server.mailbox.take('two@example.com');
    expect(mail).toMatchObject({
      subject: 'Your tickets: Fête & <Bass>',
      link: order.url,
    });
    expect(mail.html).toContain('Fête &amp; &lt;Bass&gt;');
    expect(mail.attachments).toHaveLength(2);
    for (const [index, {cid, content}] of mail.attachments.entries()) {
      const code = order.codes[index];
      expect(mail.html).toContain(`src="cid:${cid}"`);
      expect(mail.text).toContain(formatTicketCode(code));
      const reference = await QRCode.toBuffer(code, {scale: 8});
      expect(
        PNG.sync.read(content).data.equals(PNG.sync.read(reference).data),
      ).toBe(true);
    }
  });

  test('that fails undoes nothing, and is sent later, once', async () => {
    server.mailbox.behaviour.refusing = true;
    const order = await buyTickets(server, event, {
      email: 'patient@example.com',
    });
    expect(order.codes).toHaveLength(1);
    const resent = await club.owner.call(
      'POST',
      `/tickets/${(await firstTicket()).id}/resend`,
      {},
    );
    expect(resent.body.code).toBe('mail_failed');
    await eventually(async () => (await club.rows('orders'))[0].mailAttempts);
    await server.services.background.idle();

    server.mailbox.behaviour.refusing = false;
    server.clock.advance(60_000);
    expect((await server.mailbox.take('patient@example.com')).link).toBe(
      order.url,
    );
    await eventually(async () => !(await club.rows('orders'))[0].mailDueAt);
  });

  test('is resent to a corrected address', async () => {
    const order = await buyTickets(server, event, {email: 'typo@example.com'});
    await club.owner.post(`/tickets/${(await firstTicket()).id}/resend`, {
      email: 'right@example.com',
    });
    expect((await server.mailbox.take('right@example.com')).link).toBe(
      order.url,
    );
    expect((await firstTicket()).buyerEmail).toBe('right@example.com');
  });
});

test('a ticket link is texted through sendsms, and a refusal is reported', async () => {
  const order = await buyTickets(server, event);
  const path = `/tickets/${(await firstTicket()).id}/text`;
  const phone = '(212) 555-0142';
  expect((await club.owner.call('POST', path, {})).body.fields).toEqual({
    phone: 'required',
  });
  expect(
    (await (await openVenue(server)).owner.call('POST', path, {phone})).status,
  ).toBe(404);
  await club.owner.post(path, {phone});
  expect(kannel.texts).toEqual([
    {
      username: 'u',
      password: 'p',
      to: '+12125550142',
      charset: 'UTF-8',
      coding: '2',
      text: `Your tickets for Fête & <Bass>: ${order.url}`,
    },
  ]);
  kannel.status = 403;
  expect((await club.owner.call('POST', path, {phone})).body.code).toBe(
    'sms_failed',
  );
});

test('comp tickets take stock, make no Sale, and are given once when sent twice', async () => {
  const path = `/events/${event.id}/comps`;
  const comps = {
    localId: randomUUID(),
    ticketTypeId: event.ticketType.id,
    quantity: 2,
    name: 'Guest Of Honour',
    email: 'comp@example.com',
  };
  const given = await club.owner.post(path, comps);
  expect(await club.owner.post(path, comps)).toEqual(given);
  expect((await visit(given.orderUrl)).codes).toHaveLength(2);
  expect((await server.mailbox.take(comps.email)).attachments).toHaveLength(2);
  expect(await club.rows('sales')).toEqual([]);

  const more = {...comps, localId: randomUUID(), email: ''};
  expect((await club.owner.call('POST', path, more)).body.code).toBe(
    'sold_out',
  );
  const elsewhere = (await addEvent(club)).ticketType.id;
  expect(
    (await club.owner.call('POST', path, {...more, ticketTypeId: elsewhere}))
      .status,
  ).toBe(404);
  const refund = await club.owner.call(
    'POST',
    `/tickets/${given.ticketIds[0]}/refund`,
    {reason: 'None'},
  );
  expect(refund.body.code).toBe('not_sold_here');
});

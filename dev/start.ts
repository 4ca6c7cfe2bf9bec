import {parseArgs} from 'node:util';
import {formatAmount} from '@ropeline/core/money';
import {MailDev} from 'maildev';
import {openDatabase} from '../server/src/db/database';
import {smtpMail} from '../server/src/mail/mail';
import {buildServer} from '../server/src/server';
import {startDevApp} from './appServer';
import {createDevDatabase, DEV_DATABASE_URL} from './postgres';
import {SAMPLE_PASSWORD, SAMPLE_STAFF} from './sample/people';
import {seedSampleClub} from './sample/seedSampleClub';
import {fakePayments} from './standIns/fakePayments';
import {movableClock} from './standIns/movableClock';

const HOST = '127.0.0.1';
const PORTS = {app: 5173, api: 3000, smtp: 1025, inbox: 1080};
const at = (port: number) => `http://${HOST}:${port}`;

const readStartTime = () => {
  const {now} = parseArgs({options: {now: {type: 'string'}}}).values;
  const start = now ? Date.parse(now) : Date.now();
  if (Number.isNaN(start))
    throw new Error('--now takes a time like 2027-01-16T01:30:00-05:00');
  return start;
};

const start = async () => {
  const clock = movableClock(readStartTime());
  await createDevDatabase();
  await new MailDev({
    smtp: PORTS.smtp,
    ip: HOST,
    web: PORTS.inbox,
    webIp: HOST,
    silent: true,
  }).start();

  const payments = fakePayments();
  const {app, services} = await buildServer({
    db: openDatabase(DEV_DATABASE_URL),
    clock,
    mail: smtpMail(
      `smtp://${HOST}:${PORTS.smtp}?ignoreTLS=true`,
      'Ropeline <door@example.com>',
    ),
    sms: {send: async ({to, text}) => console.log(`Text to ${to}: ${text}`)},
    payments,
    publicUrl: at(PORTS.app),
    secretKey: 'a secret key that only development uses',
    logLevel: 'warn',
  });
  console.log('Preparing the sample club…');
  await seedSampleClub(services);
  await app.listen({host: HOST, port: PORTS.api});
  const {url} = await startDevApp({port: PORTS.app, apiOrigin: at(PORTS.api)});

  console.log(`
Ropeline is running.

  App    ${url}
  API    ${at(PORTS.api)}
  Mail   ${at(PORTS.inbox)}

Sample logins, all with the password "${SAMPLE_PASSWORD}":

${SAMPLE_STAFF.map(({role, email}) => `  ${role.padEnd(10)}${email}`).join('\n')}

Every card is approved, except for ${formatAmount(payments.behaviour.declinedAmountCents, 'USD')}.
`);
};

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

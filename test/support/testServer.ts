import {fakePayments} from '../../dev/standIns/fakePayments';
import {movableClock} from '../../dev/standIns/movableClock';
import {openDatabase} from '../../server/src/db/database';
import {smtpMail} from '../../server/src/mail/mail';
import {buildServer} from '../../server/src/server';
import {apiClient} from './apiClient';
import {createTestDatabase} from './database';
import {freePort} from './freePort';
import {startMailbox} from './mailbox';
import {friday} from './times';

/**
 * The real server on a free port, with a database and an SMTP server of its own.
 * Its clock starts on Friday at 23:00. Options go to `buildServer`, but for
 * `databaseUrl`, which joins another server's database.
 */
export const startTestServer = async ({databaseUrl, ...options} = {}) => {
  const database = databaseUrl
    ? {url: databaseUrl}
    : await createTestDatabase();
  const mailbox = await startMailbox();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const {app, services} = await buildServer({
    db: openDatabase(database.url),
    clock: movableClock(friday('23:00')),
    mail: smtpMail(mailbox.url, 'Ropeline <door@example.com>'),
    sms: null,
    payments: fakePayments(),
    publicUrl: url,
    secretKey: 'a secret key that only tests use',
    logLevel: 'error',
    ...options,
  });
  await app.listen({host: '127.0.0.1', port});

  return {
    url,
    app,
    services,
    mailbox,
    db: services.db,
    clock: services.clock,
    payments: services.payments,
    databaseUrl: database.url,
    nobody: apiClient(url),
    stop: async () => {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await mailbox.stop();
      await database.drop?.();
    },
  };
};

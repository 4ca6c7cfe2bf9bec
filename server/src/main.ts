import {paymentRoutes} from '@ropeline/core/contract/payments';
import {openDatabase} from './db/database';
import {smtpMail} from './mail/mail';
import {BUILT_APP_FOLDER} from './paths';
import {httpGateway} from './payments/httpGateway';
import {buildServer} from './server';
import {loadEnvFile, readSettings} from './settings';
import {kannelSms} from './sms/sms';

const SHUTDOWN_GRACE_MS = 20_000;

const start = async () => {
  loadEnvFile();
  const settings = readSettings(process.env);
  const db = openDatabase(settings.DATABASE_URL);
  await db.pools.db
    .connection()
    .execute(async () => {})
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `DATABASE_URL leads to no working PostgreSQL: ${error.message || error.code}`,
      );
    });

  const {app} = await buildServer({
    db,
    clock: {now: () => new Date()},
    mail: smtpMail(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_URL ? kannelSms(settings.SMS_URL) : null,
    payments: settings.PAYMENT_GATEWAY_URL
      ? httpGateway(
          settings.PAYMENT_GATEWAY_URL,
          settings.PUBLIC_URL + paymentRoutes.webhook.path,
        )
      : null,
    publicUrl: settings.PUBLIC_URL,
    secretKey: settings.SECRET_KEY,
    trustProxy: settings.TRUST_PROXY,
    appFolder: BUILT_APP_FOLDER,
  });
  await app.listen({host: settings.HOST, port: settings.PORT});

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS).unref();
      void app.close();
    });
  }
};

start().catch((error: Error) => {
  process.stderr.write(`Ropeline cannot start.\n${error.message}\n`);
  process.exit(1);
});

import {MINUTE_MS} from '@ropeline/core/nights';
import type {Insertable} from 'kysely';
import type {Tables} from '../db/database';
import {asUnavailable} from '../http/errors';
import {linkMail, type LinkWording} from '../mail/linkMail';
import type {Services} from '../services';
import {findUser} from './signIn';
import {throttle} from './throttle';
import {newToken} from './tokens';

const LINK_MINUTES = 30;
const MAILS_TO_ONE_ADDRESS = 5;
const footnote = `The link works once, for ${LINK_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`;

type Link = Omit<Insertable<Tables['mailedTokens']>, 'tokenHash'>;

export const mailLink = async (
  {db, mail, publicUrl, log}: Services,
  link: Link,
  wording: LinkWording,
) => {
  const {token, tokenHash} = newToken();
  await db
    .insertInto('mailedTokens')
    .values({...link, tokenHash})
    .execute();
  await mail
    .send(linkMail(link.email, `${publicUrl}/password/${token}`, wording))
    .catch(asUnavailable(log, 'mail_failed'));
};

export const throttleMail = (services: Services, email: string) =>
  throttle(services, `mail ${email}`, MAILS_TO_ONE_ADDRESS);

const shortLived = ({clock}: Services) =>
  new Date(clock.now().getTime() + LINK_MINUTES * MINUTE_MS);

const mailReset = (
  services: Services,
  {email, name}: {email: string; name: string},
  body: string,
) =>
  mailLink(
    services,
    {purpose: 'reset', email, name, expiresAt: shortLived(services)},
    {
      subject: 'Reset your Ropeline password',
      body,
      action: 'Choose a new password',
      footnote,
    },
  );

/** Sends a mail either way, so the answer does not tell who has an account. */
export const signUp = async (
  services: Services,
  {email, name}: {email: string; name: string},
) => {
  await throttleMail(services, email);
  const user = await findUser(services.db, email);
  if (user) {
    return mailReset(
      services,
      user,
      'This address already has a Ropeline account. Sign in, or choose a new password.',
    );
  }
  return mailLink(
    services,
    {purpose: 'sign_up', email, name, expiresAt: shortLived(services)},
    {
      subject: 'Welcome to Ropeline',
      body: 'Choose a password to finish creating your account.',
      action: 'Choose a password',
      footnote,
    },
  );
};

export const requestReset = async (services: Services, email: string) => {
  await throttleMail(services, email);
  // After the answer, whose timing would otherwise tell who has an account.
  services.background.run('reset mail', async () => {
    const user = await findUser(services.db, email);
    if (user)
      await mailReset(
        services,
        user,
        'Choose a new password for your Ropeline account. This signs out all your devices.',
      );
  });
};

import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPassword,
} from '@ropeline/core/contract/accounts';
import type {FastifyReply} from 'fastify';
import {sendPage} from '../http/views';
import type {Feature} from '../services';
import {readLink, spendLink, type MailedLink} from './spendLink';

type Submission = {Params: {token: string}; Body?: {password?: unknown} | null};

const PATH = '/password/:token';
const page = {schema: {hide: true}};
const openApp = {label: 'Open Ropeline', url: '/app/'};

const titleOf = ({purpose, venueName}: MailedLink) =>
  ({
    sign_up: 'Choose a password',
    reset: 'Choose a new password',
    invite: `Join ${venueName}`,
  })[purpose];

const sendForm = (reply: FastifyReply, link: MailedLink, error?: string) =>
  sendPage(reply, 'password', {
    title: titleOf(link),
    email: link.email,
    needsPassword: link.needsPassword,
    minLength: MIN_PASSWORD_LENGTH,
    error,
  });

const sendExpired = (reply: FastifyReply) =>
  sendPage(reply.code(410), 'notice', {
    title: 'This link no longer works',
    message:
      'It has expired or was already used. Ask for a new one from the sign-in screen, or from whoever invited you.',
    action: openApp,
  });

/** Where sign-up, invite and reset all end. */
export const passwordPage: Feature = ({app, services}) => {
  app.get<Submission>(PATH, page, async ({params}, reply) => {
    const link = await readLink(services, params.token);
    return link ? sendForm(reply, link) : sendExpired(reply);
  });

  app.post<Submission>(PATH, page, async ({params, body}, reply) => {
    const link = await readLink(services, params.token);
    if (!link) return sendExpired(reply);
    const password = newPassword.safeParse(body?.password);
    if (link.needsPassword && !password.success) {
      return sendForm(
        reply.code(400),
        link,
        `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
      );
    }
    if (!(await spendLink(services, link, password.data ?? '')))
      return sendExpired(reply);
    return sendPage(reply, 'notice', {
      title: link.venueName
        ? `You have joined ${link.venueName}`
        : 'Your password is set',
      message: `Sign in as ${link.email}, here or in the Ropeline app. The app's server address is ${services.publicUrl}`,
      action: openApp,
    });
  });
};

import {renderView} from '../http/views';
import type {MailMessage} from './mail';

export type LinkWording = {
  subject: string;
  body: string;
  action: string;
  footnote: string;
};

/** A short mail with one button. */
export const linkMail = (
  to: string,
  url: string,
  wording: LinkWording,
): MailMessage => ({
  to,
  subject: wording.subject,
  text: `${wording.body}\n\n${wording.action}: ${url}\n\n${wording.footnote}\n`,
  html: renderView('mail/link', {
    ...wording,
    title: wording.subject,
    intro: wording.body,
    url,
  }),
});

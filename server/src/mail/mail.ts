import nodemailer from 'nodemailer';

export type MailMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: {filename: string; content: Buffer; cid: string}[];
};

export type Mail = {send: (message: MailMessage) => Promise<void>};

// Under the app's own 10 seconds, so that it hears why a mail failed.
const SMTP_TIMEOUT_MS = 8000;

export const smtpMail = (url: string, from: string): Mail => {
  const transport = nodemailer.createTransport({
    url,
    // A rush reuses its connections. They close soon after, so none holds up an exit.
    pool: true,
    idleTimeout: 500,
    // More than buyers' mail takes, and no second try, so that no mail waits for another.
    maxConnections: 64,
    maxRequeues: 0,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: async message => {
      await transport
        .sendMail({from, ...message})
        .catch(
          ({code, responseCode}: {code?: string; responseCode?: number}) => {
            // The mail server's own words can quote the recipient, and would be logged.
            throw new Error(`SMTP failed: ${code} ${responseCode ?? ''}`);
          },
        );
    },
  };
};

import {existsSync} from 'node:fs';
import {pickBy} from 'es-toolkit';
import {z} from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({protocol, error: `must be an address like ${example}`});
const webAddress = (example: string) => address(/^https?$/, example);
const PORT_MISTAKE = 'must be a number from 1 to 65535';

const schema = z
  .object({
    DATABASE_URL: address(
      /^postgres(ql)?$/,
      'postgres://user:password@localhost:5432/ropeline',
    ),
    PUBLIC_URL: webAddress('https://door.example.com')
      .pipe(
        z
          .string()
          .refine(url => new URL(url).pathname === '/', 'must have no path'),
      )
      .transform(url => new URL(url).origin),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(PORT_MISTAKE)
      .int(PORT_MISTAKE)
      .min(1, PORT_MISTAKE)
      .max(65535, PORT_MISTAKE)
      .default(3000),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z
      .string('must be a sender like Ropeline <door@example.com>')
      .includes('@', 'must hold an e-mail address'),
    TRUST_PROXY: z.string().optional(),
    PAYMENT_GATEWAY_URL: webAddress('https://gateway.example.com').optional(),
    SECRET_KEY: z
      .string()
      .min(32, 'must have at least 32 characters')
      .optional(),
    SMS_URL: webAddress(
      'http://localhost:13013/cgi-bin/sendsms?username=u&password=p',
    ).optional(),
  })
  .refine(settings => !settings.PAYMENT_GATEWAY_URL || settings.SECRET_KEY, {
    path: ['SECRET_KEY'],
    error:
      'is needed with PAYMENT_GATEWAY_URL. Make one with: openssl rand -hex 32',
  });

export type Settings = z.infer<typeof schema>;

export const loadEnvFile = () => {
  if (existsSync('.env')) process.loadEnvFile();
};

/** Throws an error with one line for each mistake. */
export const readSettings = (env: NodeJS.ProcessEnv): Settings => {
  const result = schema.safeParse(pickBy(env, Boolean));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(issue => `${issue.path.join('.')} ${issue.message}`)
      .join('\n'),
  );
};

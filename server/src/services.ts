import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import type {Background} from './background';
import type {Database} from './db/database';
import type {Serve} from './http/serve';
import type {Nudges} from './live/nudges';
import type {Mail} from './mail/mail';
import type {Payments} from './payments/payments';
import type {Sms} from './sms/sms';

type Clock = {now: () => Date};

/** What an entry point hands in. */
export type Outside = {
  clock: Clock;
  mail: Mail;
  sms: Sms | null;
  payments: Payments | null;
  publicUrl: string;
  secretKey?: string;
};

export type Services = Outside &
  Database['pools'] & {
    nudges: Nudges;
    background: Background;
    log: FastifyBaseLogger;
  };

/** A feature adds its routes, and any work that it repeats. */
export type Feature = (server: {
  serve: Serve;
  services: Services;
  app: FastifyInstance;
}) => void;

import {Migrator, sql, type Migration} from 'kysely';
import type {Db} from './database';
import accounts from './migrations/001-accounts';
import venues from './migrations/002-venues';
import customers from './migrations/003-customers';
import events from './migrations/004-events';
import guests from './migrations/005-guests';
import reservations from './migrations/006-reservations';
import pricing from './migrations/007-pricing';
import sales from './migrations/008-sales';
import door from './migrations/009-door';
import payments from './migrations/010-payments';
import checkout from './migrations/011-checkout';
import promoters from './migrations/012-promoters';
import reports from './migrations/013-reports';
import closeOuts from './migrations/014-close-outs';

// Forward only: add to the end, and never edit one that has been released.
const scripts = [
  accounts,
  venues,
  customers,
  events,
  guests,
  reservations,
  pricing,
  sales,
  door,
  payments,
  checkout,
  promoters,
  reports,
  closeOuts,
];

const migrations = Object.fromEntries(
  scripts.map((script, index): [string, Migration] => [
    String(index + 1).padStart(3, '0'),
    {up: async db => void (await sql.raw(script).execute(db))},
  ]),
);

/** Kysely holds a lock meanwhile, so several servers may start at once. */
export const migrate = async (db: Db) => {
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) throw error;
};

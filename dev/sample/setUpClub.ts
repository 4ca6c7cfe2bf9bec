import {hash} from '@node-rs/argon2';
import {addNights, nightOf} from '@ropeline/core/nights';
import {matchCustomers} from '../../server/src/customers/matchCustomers';
import {insertRows} from '../../server/src/db/bulk';
import type {Db} from '../../server/src/db/database';
import {connectGateway} from '../../server/src/payments/accounts';
import type {Services} from '../../server/src/services';
import {changeVenue} from '../../server/src/venues/lock';
import {createVenue} from '../../server/src/venues/venues';
import {REGULARS, SAMPLE_OWNER, SAMPLE_PASSWORD, SAMPLE_STAFF} from './people';

const tableRun = (
  prefix: string,
  length: number,
  capacity: number,
  section: string,
) =>
  Array.from({length}, (_, index) => ({
    label: `${prefix}${index + 1}`,
    capacity,
    section,
  }));

const nightly = (
  appliesTo: 'ga' | 'guest_list',
  fromTime: string,
  toTime: string,
  priceMenCents: number,
  priceWomenCents: number,
) => ({
  daysOfWeek: [0, 1, 2, 3, 4, 5, 6],
  appliesTo,
  fromTime,
  toTime,
  priceMenCents,
  priceWomenCents,
});

const addTablesAndPrices = async (
  trx: Db,
  venueId: string,
  tonight: string,
) => {
  const season = {
    validFrom: addNights(tonight, -90),
    validTo: addNights(tonight, 365),
    maxUses: null,
  };
  await insertRows('tables', venueId, [
    ...tableRun('B', 4, 10, 'Booths'),
    ...tableRun('T', 8, 6, 'Main floor'),
    ...tableRun('M', 4, 4, 'Mezzanine'),
  ]).execute(trx);
  await insertRows('coverSchedules', venueId, [
    nightly('ga', '06:00', '22:00', 1500, 1000),
    nightly('ga', '22:00', '06:00', 2000, 1000),
    nightly('guest_list', '06:00', '06:00', 1000, 500),
  ]).execute(trx);
  await insertRows('promotions', venueId, [
    {...season, name: 'Student ID', kind: 'percent', value: 50},
    {...season, name: 'Flyer', kind: 'fixed', value: 700},
    {...season, name: 'Birthday', kind: 'free_heads', value: 1, maxUses: 1000},
  ]).execute(trx);
};

const addRegulars = async (trx: Db, venueId: string, createdAt: Date) => {
  const regulars = await matchCustomers(trx, venueId, REGULARS);
  await insertRows(
    'guestEntries',
    venueId,
    regulars.slice(1).map((guest, index) => ({
      ...guest,
      partySize: 1 + index,
      comp: true,
      createdAt,
    })),
  ).execute(trx);
  await insertRows(
    'customerMarks',
    venueId,
    regulars
      .slice(0, 3)
      .map(({customerId}, index) =>
        index === 0
          ? {customerId, kind: 'banned', reason: 'Fight at the bar'}
          : {customerId, kind: 'vip', reason: 'Friend of the house'},
      ),
  ).execute(trx);
};

const addPromoterTerms = async (trx: Db, venueId: string, memberId: string) => {
  await insertRows('promoterAllowances', venueId, [
    {memberId, maxHeads: 120, maxComps: 50},
  ]).execute(trx);
  await insertRows('promoterRates', venueId, [
    {
      memberId,
      fromNight: '2000-01-01',
      perArrivalCents: 500,
      perTicketCents: 300,
    },
  ]).execute(trx);
};

/** The venue, its staff and all that does not belong to one night. */
export const setUpClub = async (services: Services) => {
  const now = services.clock.now();
  const passwordHash = await hash(SAMPLE_PASSWORD);
  const addUser = (db: Db, {email, name}: typeof SAMPLE_OWNER) =>
    db
      .insertInto('users')
      .values({email, name, passwordHash})
      .returningAll()
      .executeTakeFirstOrThrow();

  const {venue, member} = await createVenue(
    services,
    await addUser(services.db, SAMPLE_OWNER),
    {
      name: 'The Ember Room',
      timezone: 'America/New_York',
      currency: 'USD',
      country: 'US',
      nightCutoff: '06:00',
    },
  );
  await changeVenue(services, venue.id, async trx => {
    for (const person of SAMPLE_STAFF.slice(1)) {
      const user = await addUser(trx, person);
      const {id} = await trx
        .insertInto('members')
        .values({
          venueId: venue.id,
          userId: user.id,
          role: person.role,
          displayName: person.name,
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      if (person.role === 'promoter') await addPromoterTerms(trx, venue.id, id);
    }
    await trx
      .updateTable('venues')
      .set({capacity: 650})
      .where('id', '=', venue.id)
      .execute();
    await addTablesAndPrices(trx, venue.id, nightOf(now, venue));
    await addRegulars(trx, venue.id, now);
  });
  await connectGateway(
    services,
    {venue, member, now},
    {accountId: 'ember-room', key: 'sample-key'},
  );
};

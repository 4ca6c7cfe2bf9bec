import type {Venue} from '@ropeline/core/contract/venues';
import {
  addNights,
  instantInNight,
  MINUTE_MS,
  nightEnd,
  nightOf,
  nightStart,
  weekdayOf,
} from '@ropeline/core/nights';
import {clamp, inRange, range} from 'es-toolkit';
import {findUser} from '../../server/src/accounts/signIn';
import type {Db} from '../../server/src/db/database';
import type {Services} from '../../server/src/services';
import {membersOf} from '../../server/src/staff/members';
import {changeVenue} from '../../server/src/venues/lock';
import {createDice} from './dice';
import {manageNight} from './manageNight';
import {SAMPLE_OWNER} from './people';
import {planNight, type SampleNight} from './planNight';
import {setUpClub} from './setUpClub';
import {workNight} from './workNight';

const HOUR_MS = 60 * MINUTE_MS;
const SIZE_BY_WEEKDAY = [80, 70, 70, 80, 100, 160, 180];
const FIRST_BUSY_WEEKDAY = 4;

/** Tonight has always been going for a few hours, whatever the time. */
const hoursOf = (night: string, venue: Venue, now: Date) => {
  const usual = {
    opensAt: instantInNight(night, '22:00', venue),
    closesAt: instantInNight(night, '04:00', venue),
  };
  if (night !== nightOf(now, venue)) return usual;
  const aWhileAgo = (Math.round(now.getTime() / HOUR_MS) - 3) * HOUR_MS;
  return {
    opensAt: new Date(
      clamp(
        aWhileAgo,
        nightStart(night, venue).getTime(),
        usual.opensAt.getTime(),
      ),
    ),
    closesAt: nightEnd(night, venue),
  };
};

const nightsInUse = async (db: Db, venueId: string) => {
  const nightsOf = (table: 'events' | 'reservations') =>
    db.selectFrom(table).select('night').where('venueId', '=', venueId);
  return (
    await nightsOf('events').union(nightsOf('reservations')).execute()
  ).map(row => row.night);
};

/** Fills the nights from eight weeks ago to two weeks ahead, and leaves those in use alone. */
export const seedSampleClub = async (services: Services) => {
  const {db} = services;
  const now = services.clock.now();
  if (!(await findUser(db, SAMPLE_OWNER.email))) await setUpClub(services);
  const venue = await db
    .selectFrom('venues')
    .innerJoin('members', 'members.venueId', 'venues.id')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('venues')
    .where('email', '=', SAMPLE_OWNER.email)
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
  const members = await membersOf(db, venue.id).execute();
  const inUse = await nightsInUse(db, venue.id);

  for (const offset of range(-56, 15)) {
    const night = addNights(nightOf(now, venue), offset);
    const isOpen = offset % 7 === 0 || weekdayOf(night) >= FIRST_BUSY_WEEKDAY;
    if (!isOpen || inUse.includes(night)) continue;

    const dice = createDice(night);
    const plan: SampleNight = {
      venue,
      night,
      now,
      dice,
      ...hoursOf(night, venue, now),
      size: Math.ceil(
        ((SIZE_BY_WEEKDAY[weekdayOf(night)] ?? 0) * dice.between(80, 120)) /
          (100 + 40 * Math.max(0, offset)),
      ),
      someone: role =>
        dice.oneOf(members.filter(member => member.role === role)) ??
        dice.oneOf(members),
    };
    await changeVenue(services, venue.id, async trx => {
      await planNight(trx, plan);
      if (offset <= 0) await workNight(trx, plan);
    });
    if (inRange(offset, -7, 1)) await manageNight(services, plan);
  }
  return {venue, members};
};

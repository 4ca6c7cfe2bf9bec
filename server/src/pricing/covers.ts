import {
  newCover,
  type CoverSchedule,
  type NewCover,
} from '@ropeline/core/contract/pricing';
import {
  coversOverlap,
  sortCovers,
  spansCutoff,
  WEEK,
} from '@ropeline/core/covers';
import {isEqual, pick, range} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import type {Db} from '../db/database';
import {conflict, found, invalid} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {readVenue} from '../venues/readVenue';
import {withChanges} from './withChanges';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const AUDIENCES = {
  ga: 'general admission',
  guest_list: 'the guest list',
  both: 'everyone',
};

const coversOf = (db: Db, venueId: string) =>
  db.selectFrom('coverSchedules').selectAll().where('venueId', '=', venueId);

export const listCovers = async (db: Db, {venue}: Actor) =>
  sortCovers(await coversOf(db, venue.id).execute(), venue.nightCutoff);

const overlapWith = (other: CoverSchedule) => {
  const {specificDate, daysOfWeek, fromTime, toTime, appliesTo} = other;
  const nights = specificDate
    ? new Date(specificDate).toLocaleDateString('en', {
        dateStyle: 'medium',
        timeZone: 'UTC',
      })
    : WEEK.filter(day => daysOfWeek.includes(day))
        .map(day => WEEKDAYS[day])
        .join(', ');
  const hours = fromTime === toTime ? 'all-night' : `${fromTime}–${toTime}`;
  return conflict(
    'cover_overlap',
    `This overlaps the ${nights} ${hours} cover for ${AUDIENCES[appliesTo]}. Change the nights or hours of one of them.`,
  );
};

/** Gives the row to store. The venue's lock keeps a rival from saving meanwhile. */
const fitCover = async (
  trx: Db,
  venueId: string,
  cover: NewCover,
  ownId?: string,
) => {
  // The owner may have moved the cut-off since this request was authorized.
  const {nightCutoff} = await readVenue(trx, venueId);
  if (spansCutoff(cover, nightCutoff)) throw invalid({toTime: 'pastCutoff'});

  const rival = (await coversOf(trx, venueId).execute()).find(
    other => other.id !== ownId && coversOverlap(cover, other, nightCutoff),
  );
  if (rival) throw overlapWith(rival);

  const daysOfWeek = cover.specificDate
    ? []
    : range(7).filter(day => cover.daysOfWeek.includes(day));
  return {...cover, daysOfWeek, venueId};
};

const recordCover = (
  trx: Db,
  actor: Actor,
  change: 'added' | 'changed' | 'removed',
  cover: CoverSchedule,
) =>
  recordActivity(trx, actor, {
    kind: 'cover',
    change,
    ...pick(cover, [
      'daysOfWeek',
      'specificDate',
      'fromTime',
      'toTime',
      'priceMenCents',
      'priceWomenCents',
    ]),
  });

export const addCover = (services: Services, actor: Actor, cover: NewCover) =>
  changeVenue(services, actor.venue.id, async trx => {
    const added = await trx
      .insertInto('coverSchedules')
      .values(await fitCover(trx, actor.venue.id, cover))
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordCover(trx, actor, 'added', added);
    return added;
  });

export const editCover = (
  services: Services,
  actor: Actor,
  id: string,
  changes: Partial<NewCover>,
) =>
  changeVenue(services, actor.venue.id, async trx => {
    const venueId = actor.venue.id;
    const before = found(
      await coversOf(trx, venueId).where('id', '=', id).executeTakeFirst(),
    );
    const cover = withChanges(newCover, before, changes);
    const after = await trx
      .updateTable('coverSchedules')
      .set(await fitCover(trx, venueId, cover, id))
      .where('venueId', '=', venueId)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!isEqual(before, after))
      await recordCover(trx, actor, 'changed', after);
    return after;
  });

export const removeCover = (services: Services, actor: Actor, id: string) =>
  changeVenue(services, actor.venue.id, async trx => {
    const removed = await trx
      .deleteFrom('coverSchedules')
      .where('venueId', '=', actor.venue.id)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst();
    await recordCover(trx, actor, 'removed', found(removed));
  });

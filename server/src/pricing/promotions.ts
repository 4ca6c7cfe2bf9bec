import {
  newPromotion,
  type NewPromotion,
  type Promotion,
  type PromotionChanges,
} from '@ropeline/core/contract/pricing';
import {isEqual} from 'es-toolkit';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import type {Db} from '../db/database';
import {found} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {withChanges} from './withChanges';

export const promotionsOf = (db: Db, venueId: string) =>
  db
    .selectFrom('promotions')
    .selectAll()
    .where('venueId', '=', venueId)
    .orderBy('validTo', 'desc')
    .orderBy('name');

const findPromotion = (trx: Db, {venue}: Actor, id: string) =>
  promotionsOf(trx, venue.id).where('id', '=', id).executeTakeFirst();

const changeBetween = (before: Promotion | null, after: Promotion) => {
  if (!before) return 'added';
  if (before.retired === after.retired) return 'changed';
  return after.retired ? 'retired' : 'restored';
};

const recordPromotion = (
  trx: Db,
  actor: Actor,
  before: Promotion | null,
  after: Promotion,
) =>
  recordActivity(trx, actor, {
    kind: 'promotion',
    change: changeBetween(before, after),
    name: after.name,
    promotionKind: after.kind,
    value: after.value,
  });

const applyChanges = async (
  trx: Db,
  actor: Actor,
  before: Promotion,
  {retired, ...changes}: PromotionChanges,
) => {
  const after = await trx
    .updateTable('promotions')
    .set({...withChanges(newPromotion, before, changes), retired})
    .where('venueId', '=', actor.venue.id)
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!isEqual(before, after)) await recordPromotion(trx, actor, before, after);
  return after;
};

export const addPromotion = (
  services: Services,
  actor: Actor,
  {localId, ...fields}: NewPromotion,
) =>
  changeVenue(services, actor.venue.id, async trx => {
    const earlier = localId && (await findPromotion(trx, actor, localId));
    if (earlier) return applyChanges(trx, actor, earlier, fields);

    const added = await trx
      .insertInto('promotions')
      .values({...fields, id: localId, venueId: actor.venue.id})
      .returningAll()
      .executeTakeFirstOrThrow();
    await recordPromotion(trx, actor, null, added);
    return added;
  });

export const editPromotion = (
  services: Services,
  actor: Actor,
  id: string,
  changes: PromotionChanges,
) =>
  changeVenue(services, actor.venue.id, async trx =>
    applyChanges(
      trx,
      actor,
      found(await findPromotion(trx, actor, id)),
      changes,
    ),
  );

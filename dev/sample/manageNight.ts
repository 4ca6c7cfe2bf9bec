import {randomUUID} from 'node:crypto';
import {cashFigures} from '@ropeline/core/contract/closeOuts';
import {MINUTE_MS} from '@ropeline/core/nights';
import {cashTaken} from '../../server/src/closeOuts/cash';
import {addDrop, setFloat} from '../../server/src/closeOuts/floatsAndDrops';
import {readDrawers} from '../../server/src/closeOuts/readDrawers';
import {signOff} from '../../server/src/closeOuts/signOff';
import {refundSale} from '../../server/src/refunds/refundSale';
import type {Services} from '../../server/src/services';
import type {SampleNight} from './planNight';

const FLOAT_CENTS = 30_000;
const DROP_CENTS = 50_000;

/** The manager's part of a night, up to now: floats, a refund, drops and the count. */
export const manageNight = async (
  services: Services,
  {venue, night, opensAt, closesAt, now, dice, someone}: SampleNight,
) => {
  const {db} = services;
  const scope = {venueId: venue.id, night};
  const manager = {venue, member: someone('manager')};
  const after = (minutes: number) => ({
    ...manager,
    now: new Date(
      Math.min(opensAt.getTime() + minutes * MINUTE_MS, now.getTime()),
    ),
  });
  const drawers = async () =>
    (await readDrawers(db, scope)).filter(({salesCount}) => salesCount > 0);

  for (const {memberId} of await drawers())
    await setFloat(services, after(0), {night, memberId}, FLOAT_CENTS);

  const sale = await cashTaken(db, scope)
    .select(['id', 'memberId'])
    .where('kind', '=', 'cover_ga')
    .orderBy('createdAt')
    .executeTakeFirst();
  if (sale)
    await refundSale(services, after(95), sale.id, {
      reason: dice.oneOf(['Had a ticket after all', 'Turned away: no ID']),
      drawerMemberId: sale.memberId,
    });

  for (const {memberId, salesCents} of await drawers()) {
    const drop = {localId: randomUUID(), amountCents: DROP_CENTS};
    if (salesCents > DROP_CENTS)
      await addDrop(services, after(160), {night, memberId}, drop);
  }

  for (const {memberId} of await drawers()) {
    const syncedAt = now < closesAt ? now : closesAt;
    await db
      .insertInto('memberSyncs')
      .values({venueId: venue.id, memberId, syncedAt})
      .onConflict(row =>
        row.columns(['venueId', 'memberId']).doUpdateSet({syncedAt}),
      )
      .execute();
  }

  if (now < closesAt) return;
  for (const drawer of await drawers())
    await signOff(
      services,
      {...manager, now: closesAt},
      {night, memberId: drawer.memberId},
      {
        countedCents: drawer.expectedCents + dice.oneOf([0, 0, 0, -2000, 500]),
        note: '',
        shown: cashFigures.parse(drawer),
      },
    );
};

import {cashDifference, expectedCash} from '@ropeline/core/closeOuts';
import {
  cashFigures,
  type CashFigures,
  type DrawerKey,
  type NewSignOff,
} from '@ropeline/core/contract/closeOuts';
import {formatAmount} from '@ropeline/core/money';
import {isEqual} from 'es-toolkit';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {conflict} from '../http/errors';
import type {Services} from '../services';
import {cashRefunded, cashTaken} from './cash';
import {assertNightBegun, assertUnsigned, changeDrawer} from './changeDrawer';

const figuresChanged = (figures: CashFigures, currency: string) => {
  const money = (cents: number) => formatAmount(cents, currency);
  const {floatCents, salesCents, refundsCents, dropsCents} = figures;
  return conflict(
    'figures_changed',
    `The figures have changed: float ${money(floatCents)}, sales ${money(salesCents)}, refunds ${money(refundsCents)} and drops ${money(dropsCents)} now expect ${money(expectedCash(figures))}. Check them and sign off again.`,
  );
};

export const signOff = (
  services: Services,
  actor: Actor,
  key: DrawerKey,
  {countedCents, note, shown}: NewSignOff,
) =>
  changeDrawer(services, actor, key, async (trx, drawer) => {
    const signature = {countedCents, signedBy: actor.member.id};
    const isResent = isEqual(drawer.closeOut, signature);
    if (isResent) return;
    assertUnsigned(drawer);
    assertNightBegun(drawer, actor);

    const figures = cashFigures.parse(drawer.live);
    if (!isEqual(figures, shown))
      throw figuresChanged(figures, actor.venue.currency);

    const taken = cashTaken(trx, drawer.key).where(
      'memberId',
      '=',
      key.memberId,
    );
    const refunded = cashRefunded(trx, drawer.key).where(
      'refundDrawerId',
      '=',
      key.memberId,
    );
    await trx
      .insertInto('closeOuts')
      .values({
        ...drawer.key,
        ...figures,
        ...signature,
        saleIds: sql`array${taken.select('id')}`,
        refundedSaleIds: sql`array${refunded.select('id')}`,
        note,
        signedAt: actor.now,
      })
      .execute();
    await recordActivity(trx, actor, {
      kind: 'close_out',
      ...drawer.inLog,
      differenceCents: cashDifference(figures, countedCents),
    });
  });

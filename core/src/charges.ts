import {sortBy, sumBy} from 'es-toolkit';
import type {PromotionKind} from './contract/enums';
import {percentOf} from './money';

type PricedHeads = {count: number; priceCents: number};
type Discount = {kind: PromotionKind; value: number};

const totalOf = (groups: PricedHeads[]) =>
  sumBy(groups, group => group.count * group.priceCents);

const cheapest = (groups: PricedHeads[], heads: number) => {
  let left = heads;
  return sortBy(groups, ['priceCents']).map(group => {
    const count = Math.min(group.count, left);
    left -= count;
    return {...group, count};
  });
};

const discountOn = (groups: PricedHeads[], {kind, value}: Discount) => {
  switch (kind) {
    case 'percent':
      return percentOf(totalOf(groups), value);
    case 'fixed':
      return Math.min(value, totalOf(groups));
    case 'free_heads':
      return totalOf(cheapest(groups, value));
  }
};

export const chargeFor = (groups: PricedHeads[], promotion?: Discount) => {
  const discountCents = promotion ? discountOn(groups, promotion) : 0;
  return {amountCents: totalOf(groups) - discountCents, discountCents};
};

type Terms = {
  validFrom: string;
  validTo: string;
  maxUses: number | null;
  uses: number;
  retired: boolean;
};

/** Why a promotion cannot be used on a night, or null when it can. */
export const promotionRefusal = (
  {validFrom, validTo, maxUses, uses, retired}: Terms,
  night: string,
) => {
  if (retired || night < validFrom || night > validTo)
    return 'promotion_not_valid';
  return maxUses !== null && uses >= maxUses ? 'promotion_used_up' : null;
};

/** Made from the id, so that a phone can print it offline. */
export const receiptNumber = (saleId: string) =>
  saleId.slice(0, 8).toUpperCase();

import {promotionRefusal} from './charges';
import type {Promotion} from './contract/pricing';

export const promotionStatus = (promotion: Promotion, night: string) => {
  const refusal = promotionRefusal(promotion, night);
  if (!refusal) return 'running';
  if (refusal === 'promotion_used_up') return 'usedUp';
  if (promotion.retired) return 'retired';
  return night < promotion.validFrom ? 'upcoming' : 'ended';
};

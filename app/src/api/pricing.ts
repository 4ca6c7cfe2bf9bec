import {pricingRoutes} from '@ropeline/core/contract/pricing';
import {addEndpoints, mutation, query} from './api';

export const {
  useCoversQuery,
  useAddCoverMutation,
  useEditCoverMutation,
  useRemoveCoverMutation,
  usePromotionsQuery,
  useAddPromotionMutation,
  useEditPromotionMutation,
} = addEndpoints(build => ({
  covers: query(build, pricingRoutes.covers),
  addCover: mutation(build, pricingRoutes.addCover),
  editCover: mutation(build, pricingRoutes.editCover),
  removeCover: mutation(build, pricingRoutes.removeCover),
  promotions: query(build, pricingRoutes.promotions),
  addPromotion: mutation(build, pricingRoutes.addPromotion),
  editPromotion: mutation(build, pricingRoutes.editPromotion),
}));

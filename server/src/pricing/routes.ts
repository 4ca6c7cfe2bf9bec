import {pricingRoutes} from '@ropeline/core/contract/pricing';
import {ok} from '../http/serve';
import type {Feature} from '../services';
import {addCover, editCover, listCovers, removeCover} from './covers';
import {addPromotion, editPromotion, promotionsOf} from './promotions';

export const pricing: Feature = ({serve, services}) => {
  const {db} = services;
  serve(pricingRoutes.covers, ({actor}) => listCovers(db, actor));
  serve(pricingRoutes.addCover, ({actor, body}) =>
    addCover(services, actor, body),
  );
  serve(pricingRoutes.editCover, ({actor, params, body}) =>
    editCover(services, actor, params.id, body),
  );
  serve(pricingRoutes.removeCover, ({actor, params}) =>
    ok(removeCover(services, actor, params.id)),
  );
  serve(pricingRoutes.promotions, ({actor}) =>
    promotionsOf(db, actor.venue.id).execute(),
  );
  serve(pricingRoutes.addPromotion, ({actor, body}) =>
    addPromotion(services, actor, body),
  );
  serve(pricingRoutes.editPromotion, ({actor, params, body}) =>
    editPromotion(services, actor, params.id, body),
  );
};

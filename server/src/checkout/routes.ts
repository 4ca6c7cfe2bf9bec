import {orderRoutes} from '@ropeline/core/contract/orders';
import {MINUTE_MS} from '@ropeline/core/nights';
import {ok} from '../http/serve';
import {sweep} from '../payments/pacing';
import type {Feature} from '../services';
import {serveBuyerPages} from './buyerPages';
import {giveComps} from './comps';
import {resendTicket, textTicket} from './deliverAgain';
import {claimDueMail, sendDueMail} from './orderMail';
import {forgetVisitors} from './pendingOrders';

export const checkout: Feature = ({app, serve, services}) => {
  serve(orderRoutes.comp, ({actor, params, body}) =>
    giveComps(services, actor, params.id, body),
  );
  serve(orderRoutes.resend, ({actor, params, body}) =>
    ok(resendTicket(services, actor, params.id, body.email)),
  );
  serve(orderRoutes.text, ({actor, params, body}) =>
    ok(textTicket(services, actor, params.id, body.phone)),
  );

  const forBuyers = {...services, db: services.checkoutDb};
  serveBuyerPages(app, forBuyers);
  sweep(forBuyers, 'mailing a buyer', claimDueMail, sendDueMail);
  services.background.every(10 * MINUTE_MS, 'forgetting visitors', () =>
    forgetVisitors(forBuyers),
  );
};

import {refundRoutes} from '@ropeline/core/contract/refunds';
import {ok} from '../http/serve';
import {claimDue, sweep} from '../payments/pacing';
import type {Feature} from '../services';
import {cancelEvent, cancelNextOrders} from './cancelEvent';
import {readRefundProgress, refundEvent, refundNextSales} from './refundEvent';
import {refundSale, refundTicket} from './refundSale';
import {settleRefund} from './settleRefund';

export const refunds: Feature = ({serve, services}) => {
  serve(refundRoutes.ticket, ({actor, params, body}) =>
    refundTicket(services, actor, params.id, body),
  );
  serve(refundRoutes.sale, ({actor, params, body}) =>
    refundSale(services, actor, params.id, body),
  );
  serve(refundRoutes.cancelEvent, ({actor, params}) =>
    ok(cancelEvent(services, actor, params.id)),
  );
  serve(refundRoutes.refundEvent, ({actor, params}) =>
    refundEvent(services, actor, params.id),
  );
  serve(refundRoutes.eventProgress, ({actor, params}) =>
    readRefundProgress(services.db, actor.venue.id, params.id),
  );

  const unattended = {...services, db: services.checkoutDb};
  sweep(
    unattended,
    "cancelling an event's orders",
    ({db}) => db.selectFrom('eventCancellations').selectAll().execute(),
    cancelNextOrders,
  );
  sweep(
    unattended,
    'refunding an event',
    ({db}) => db.selectFrom('eventRefunds').selectAll().execute(),
    refundNextSales,
  );
  sweep(
    unattended,
    'settling a refund',
    () => claimDue(unattended, 'refunds'),
    settleRefund,
  );
};

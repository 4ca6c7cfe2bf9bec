import {cardSaleRoutes} from '@ropeline/core/contract/cardSales';
import {paymentRoutes} from '@ropeline/core/contract/payments';
import {confirmPassword} from '../accounts/profile';
import {ok} from '../http/serve';
import {settleRefund} from '../refunds/settleRefund';
import type {Feature} from '../services';
import {forgottenTerminalSales, giveUpOnCard} from './abandonedCards';
import {
  connectGateway,
  disconnectGateway,
  readPaymentOptions,
  refreshReaders,
  setOwnTerminal,
} from './accounts';
import {
  cancelCard,
  checkCard,
  confirmTerminalCard,
  startCard,
} from './doorCards';
import {claimDue, sweep, waitBriefly} from './pacing';
import {sweepReplacedCards} from './replacedCards';
import {settleChargeById} from './settleCharge';

export const payments: Feature = ({serve, services}) => {
  serve(paymentRoutes.options, ({actor}) =>
    readPaymentOptions(services, actor.venue.id),
  );
  serve(paymentRoutes.refreshReaders, ({actor}) =>
    refreshReaders(services, actor),
  );
  serve(paymentRoutes.connectGateway, async ({actor, user, body}) => {
    await confirmPassword(services, user, body.password);
    return connectGateway(services, actor, body);
  });
  serve(paymentRoutes.disconnectGateway, async ({actor, user, body}) => {
    await confirmPassword(services, user, body.password);
    return disconnectGateway(services, actor);
  });
  serve(paymentRoutes.setOwnTerminal, async ({actor, user, body}) => {
    await confirmPassword(services, user, body.password);
    return setOwnTerminal(services, actor, body.enabled);
  });

  const door = {...services, db: services.doorDb};
  serve(cardSaleRoutes.start, ({actor, body}) => startCard(door, actor, body));
  serve(cardSaleRoutes.read, ({actor, params}) =>
    checkCard(door, actor, params.id),
  );
  serve(cardSaleRoutes.cancel, ({actor, params}) =>
    cancelCard(door, actor, params.id),
  );
  serve(cardSaleRoutes.confirm, ({actor, params, body}) =>
    confirmTerminalCard(door, actor, params.id, body.approved),
  );

  const unattended = {...services, db: services.checkoutDb};
  // Anyone may call it, since it only makes us ask the gateway.
  serve(paymentRoutes.webhook, ({body}) =>
    ok(
      waitBriefly(unattended, async () => {
        await settleChargeById(unattended, body.id);
        await settleRefund(unattended, body.id);
      }),
    ),
  );
  sweep(
    unattended,
    'settling a charge',
    () => claimDue(unattended, 'charges'),
    settleChargeById,
  );
  sweepReplacedCards(unattended);
  sweep(
    unattended,
    'closing a terminal sale',
    forgottenTerminalSales,
    giveUpOnCard,
  );
};

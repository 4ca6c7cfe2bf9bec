import type {
  Charge,
  GatewayStatus,
  Payments,
  Refund,
} from '../../server/src/payments/payments';

const SLOW_MS = 14_000;

/**
 * Pays every charge at once, except that it declines one amount, and that a
 * reader takes 14 seconds over another.
 */
export const fakePayments = () => {
  const charges = new Map<string, Charge>();
  const refunds = new Map<string, Refund>();
  const behaviour = {declinedAmountCents: 1300, slowAmountCents: 1400};

  const end = (id: string, status: GatewayStatus) => {
    const charge = charges.get(id);
    if (charge?.status === 'pending') charges.set(id, {...charge, status});
    return charges.get(id) ?? null;
  };

  const payments: Payments = {
    account: async () => ({
      name: 'Sample account',
      readers: [{id: 'front', label: 'Front door'}],
    }),
    putCharge: async (_credentials, request) => {
      const {id, amountCents, currency} = request;
      let status: GatewayStatus =
        amountCents === behaviour.declinedAmountCents ? 'failed' : 'paid';
      if ('readerId' in request && amountCents === behaviour.slowAmountCents) {
        status = 'pending';
        setTimeout(() => end(id, 'paid'), SLOW_MS).unref();
      }
      const charge = charges.get(id) ?? {id, amountCents, currency, status};
      charges.set(id, charge);
      return charge;
    },
    getCharge: async (_credentials, id) => charges.get(id) ?? null,
    cancelCharge: async (_credentials, id) => end(id, 'failed'),
    putRefund: async (_credentials, {id, amountCents, currency}) => {
      const refund = refunds.get(id) ?? {
        id,
        amountCents,
        currency,
        status: 'paid',
      };
      refunds.set(id, refund);
      return refund;
    },
    getRefund: async (_credentials, id) => refunds.get(id) ?? null,
  };

  /** Pays the slow charges without the wait. */
  const settle = () => charges.forEach(({id}) => end(id, 'paid'));

  return {...payments, behaviour, charges, refunds, settle};
};

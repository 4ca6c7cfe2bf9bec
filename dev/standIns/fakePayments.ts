import type {
  Charge,
  Payments,
  Refund,
} from '../../server/src/payments/payments';

/** Pays every charge at once, except for the declined amount. */
export const fakePayments = () => {
  const charges = new Map<string, Charge>();
  const refunds = new Map<string, Refund>();
  const behaviour = {declinedAmountCents: 1300};

  const payments: Payments = {
    account: async () => ({
      name: 'Sample account',
      readers: [{id: 'front', label: 'Front door'}],
    }),
    putCharge: async (_credentials, {id, amountCents, currency}) => {
      const charge = charges.get(id) ?? {
        id,
        amountCents,
        currency,
        status:
          amountCents === behaviour.declinedAmountCents ? 'failed' : 'paid',
      };
      charges.set(id, charge);
      return charge;
    },
    getCharge: async (_credentials, id) => charges.get(id) ?? null,
    cancelCharge: async (_credentials, id) => charges.get(id) ?? null,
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
  return {...payments, behaviour, charges, refunds};
};

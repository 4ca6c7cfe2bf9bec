import {fakePayments} from '../../dev/standIns/fakePayments';

export const UNPAID_CENTS = 4400;

/** A gateway on a bad day: readers decline, refunds fail, and one amount waits to be paid. */
export const troubledPayments = () => {
  const payments = fakePayments();
  const troubleWith = ({readerId, amountCents, returnUrl}) => {
    if (readerId) return {status: 'failed'};
    if (amountCents === UNPAID_CENTS)
      return {status: 'pending', payUrl: returnUrl};
  };
  return {
    ...payments,
    putCharge: async (credentials, request) =>
      Object.assign(
        await payments.putCharge(credentials, request),
        troubleWith(request),
      ),
    putRefund: async (credentials, request) =>
      Object.assign(await payments.putRefund(credentials, request), {
        status: 'failed',
      }),
  };
};

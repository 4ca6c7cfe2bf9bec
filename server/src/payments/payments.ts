export type Credentials = {accountId: string; key: string};

export type Reader = {id: string; label: string};

export type GatewayStatus = 'pending' | 'paid' | 'failed';

export type Money = {amountCents: number; currency: string};

export type ChargeRequest = Money & {id: string; description: string} & (
    {readerId: string} | {returnUrl: string}
  );

export type Charge = Money & {
  id: string;
  status: GatewayStatus;
  payUrl?: string | null;
};

type RefundRequest = Money & {id: string; chargeId: string};

export type Refund = Money & {
  id: string;
  status: GatewayStatus;
};

/** The payment gateway. The ids are ours, and make each call safe to repeat. */
export type Payments = {
  /** Null when the gateway refuses the credentials. */
  account: (
    credentials: Credentials,
  ) => Promise<{name: string; readers: Reader[]} | null>;
  putCharge: (
    credentials: Credentials,
    charge: ChargeRequest,
  ) => Promise<Charge>;
  getCharge: (credentials: Credentials, id: string) => Promise<Charge | null>;
  cancelCharge: (
    credentials: Credentials,
    id: string,
  ) => Promise<Charge | null>;
  putRefund: (
    credentials: Credentials,
    refund: RefundRequest,
  ) => Promise<Refund>;
  getRefund: (credentials: Credentials, id: string) => Promise<Refund | null>;
};

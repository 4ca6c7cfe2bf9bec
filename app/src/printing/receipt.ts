export type ReceiptBlock =
  | {kind: 'title'; text: string}
  | {kind: 'text'; text: string; bold?: boolean}
  | {kind: 'row'; label: string; value: string; bold?: boolean}
  | {
      kind: 'amount';
      label: string;
      amountCents: number;
      currency: string;
      bold?: boolean;
    }
  | {kind: 'rule'}
  | {kind: 'qr'; code: string};

/** The roll's width in millimetres. */
export type PaperWidth = 58 | 80 | 112;

export type Receipt = {blocks: ReceiptBlock[]; paperWidth: PaperWidth};

import {DetailRow} from './DetailRow';

export type Fact = [label: string, value: string | false | null | undefined];

/** Rows for a `RowGroup`, leaving out the facts that are not known. */
export const factRows = (facts: Fact[]) =>
  facts.map(([label, value]) =>
    value ? <DetailRow key={label} label={label} value={value} /> : null,
  );

import type {CheckedRow} from '@ropeline/core/contract/imports';

export const ROW_GROUPS = ['all', 'duplicates', 'problems', 'banned'] as const;
export type RowGroupName = (typeof ROW_GROUPS)[number];

export const groupRows = <Row extends CheckedRow>(
  rows: Row[],
): Record<RowGroupName, Row[]> => ({
  all: rows,
  duplicates: rows.filter(
    ({outcome}) => outcome === 'known' || outcome === 'repeated',
  ),
  problems: rows.filter(({outcome}) => outcome === 'bad'),
  banned: rows.filter(({banned}) => banned),
});

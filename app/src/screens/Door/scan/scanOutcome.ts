import type {RowOf} from '@ropeline/core/contract/doorRows';
import type {Verdict} from '@ropeline/core/door/verdicts';

export type ScanOutcome = Verdict & {
  decidedAlone?: boolean;
  mark?: RowOf<'marks'>;
  /** Why the scan could not be saved. */
  failure?: string;
};

/** A banned guest is red even with a good ticket. */
export const colourOf = ({reason, mark, failure}: ScanOutcome) => {
  if (failure || mark?.kind === 'banned') return 'red';
  if (!reason) return 'green';
  return reason === 'already_used' ? 'amber' : 'red';
};

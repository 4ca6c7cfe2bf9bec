import {memoize, upperFirst} from 'es-toolkit';

const WORDS: Record<string, string> = {
  cover_ga: 'GA cover',
  cover_guest_list: 'Guest list cover',
  walkup_ticket: 'Walk-up ticket',
  presale_ticket: 'Pre-sale ticket',
  terminal: 'Card, confirmed by staff',
  ga: 'General admission',
  presale: 'Pre-sale',
  walkup: 'Walk-up',
  import: 'Sold elsewhere',
};

/** A stored value as a file spells it: `checked_in` is "Checked in". */
export const inWords = memoize(
  (value: string) => WORDS[value] ?? upperFirst(value.replaceAll('_', ' ')),
);

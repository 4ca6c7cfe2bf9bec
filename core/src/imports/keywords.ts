import {deburr} from 'es-toolkit';

/** "Party_Size" and "party size" are the same keyword. */
export const keywordOf = (text: string) =>
  deburr(text.normalize('NFKC').toLowerCase())
    .replace(/\+/g, 'plus')
    .replace(/[^\p{L}\p{N}\p{So}]/gu, '');

export const keywords = (list: string) => list.split(',').map(keywordOf);

const BLANK = keywords(', n/a, null, none, nan, unknown, tbc, tbd');
const YES = keywords(
  'yes, y, x, true, t, 1, ✓, ✔, ✅, ja, oui, si, wahr, vrai',
);
const NO = keywords('no, n, false, f, 0, ❌, nein, non, falsch, faux');

/** Also for what people and programs write in place of nothing. */
export const isBlank = (cell: string) => BLANK.includes(keywordOf(cell));

/** Null when the cell says neither. */
export const readYesOrNo = (
  cell: string,
  also: {yes: string[]; no: string[]},
) => {
  const word = keywordOf(cell);
  if (YES.includes(word) || also.yes.includes(word)) return true;
  return [BLANK, NO, also.no].some(words => words.includes(word))
    ? false
    : null;
};

import {deburr} from 'es-toolkit';

const fold = (text: string) =>
  deburr(text.toLowerCase())
    .replace(/['’‘`´ʼ.]/g, '')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();

const MIN_PHONE_DIGITS = 4;
const PHONE_MARK = '#';

/** The text that a person is found by. The server stores it beside the name. */
export const searchTextOf = (name: string, phone: string | null) =>
  `${fold(name.replace(/-/g, ''))} ${PHONE_MARK}${phone?.replace(/\D/g, '') ?? ''}`;

/** A few digits may be part of a name, but are too few to search numbers by. */
export type SearchTerm = {text: string; nameOnly: boolean};

export const searchTerms = (query: string): SearchTerm[] =>
  fold(query)
    .replace(/(\d) (?=\d)/g, '$1')
    .split(' ')
    .filter(Boolean)
    // A national number's leading zero is not in its stored form.
    .map(word => word.replace(/^0{1,2}(?=\d{4,}$)/, ''))
    .map(text => ({
      text,
      nameOnly: text.length < MIN_PHONE_DIGITS && /^\d+$/.test(text),
    }));

export const matchesSearch = (searchText: string, terms: SearchTerm[]) =>
  terms.every(({text, nameOnly}) => {
    const position = searchText.indexOf(text);
    return (
      position >= 0 && (!nameOnly || position < searchText.indexOf(PHONE_MARK))
    );
  });

/** The same test as SQL LIKE patterns. Folding has removed any wildcard. */
export const likePatterns = (query: string) =>
  searchTerms(query).map(
    ({text, nameOnly}) => `%${text}%${nameOnly ? `${PHONE_MARK}%` : ''}`,
  );

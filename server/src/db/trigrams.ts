import {
  likePatterns,
  searchTerms,
  type SearchTerm,
} from '@ropeline/core/search';
import {zipWith} from 'es-toolkit';
import {sql, type SqlBool} from 'kysely';

const matchesTerm = (
  column: string,
  {text, nameOnly}: SearchTerm,
  pattern: string,
) => {
  const matches = sql`${sql.ref(column)} like ${pattern}`;
  // Names with more than a to z have a small index of their own. "is true" keeps the plan on it.
  const matchesOddName = sql`(${matches}) is true and ${sql.ref(column)} ~ '^[a-z ]*[^a-z #]'`;
  if (nameOnly) return matchesOddName;
  // Two letters make a trigram with whatever follows them.
  return /^[a-z]{2}$/.test(text)
    ? sql`(${sql.ref(column)} ~ ${`${text}[a-z ]`} or ${matchesOddName})`
    : matches;
};

/** Matches what `matchesQuery` does, and reaches a trigram index with short terms too. */
export const matchesByTrigrams = (column: string, query = '') =>
  sql<SqlBool>`${sql.join(
    [
      sql`true`,
      ...zipWith(searchTerms(query), likePatterns(query), (term, pattern) =>
        matchesTerm(column, term, pattern),
      ),
    ],
    sql` and `,
  )}`;

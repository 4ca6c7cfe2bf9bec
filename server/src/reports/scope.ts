import type {NightRange} from '@ropeline/core/contract/reports';
import type {Venue} from '@ropeline/core/contract/venues';
import {zoneOffsets} from '@ropeline/core/zoneOffsets';
import {sql, type RawBuilder, type SqlBool} from 'kysely';

/** The venue and the nights that a figure is about. */
export type Scope = NightRange & {venue: Venue};

export const within = ({venue, from, to}: Scope, table?: string) => {
  const column = (name: string) => sql.ref(table ? `${table}.${name}` : name);
  return sql<SqlBool>`${column('venueId')} = ${venue.id} and ${column('night')} between ${from} and ${to}`;
};

/** A sum that is 0 over no rows. */
export const total = (expression: string, condition = 'true') =>
  sql.raw<number>(
    `coalesce(sum(${expression}) filter (where ${condition}), 0)`,
  );

/**
 * Moves minutes since 1970 onto the venue's clock. The offsets are those that
 * the doors use, since PostgreSQL's own list of zones can differ.
 */
export const onWallClock = (
  minute: RawBuilder<unknown>,
  {venue, from, to}: Scope,
) => {
  const {changes, offsets} = zoneOffsets(venue.timezone, from, to);
  return sql<number>`(${minute} - (${offsets}::int[])[width_bucket(${minute}, ${changes}::int[]) + 1])`;
};

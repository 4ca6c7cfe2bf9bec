import type {ColumnType, Generated, GeneratedAlways} from 'kysely';

/** Read as an ISO string in UTC. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

export type VenueRow = {id: Generated<string>; venueId: string};

/** A trigger stamps these rows, and refuses a write without the venue lock. */
export type StampedRow = VenueRow & {seq: GeneratedAlways<number>};

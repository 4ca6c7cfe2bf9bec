import type {Changes} from '../contract/door';
import {
  LARGE_SETS,
  SMALL_SETS,
  type RowOf,
  type SetName,
} from '../contract/doorRows';
import type {FlagDetail, FlagKind} from '../contract/flags';
import type {Venue} from '../contract/venues';
import {RowSet} from './RowSet';
import {SearchIndex} from './SearchIndex';

/** Who did something and when. Its id is the operation's localId. */
export type Happening = {
  id: string;
  night: string;
  memberId: string;
  at: string;
};

type RaisedFlag = Omit<Happening, 'id'> & {
  localId: string;
  kind: FlagKind;
  refId: string | null;
  detail: FlagDetail;
};

const emptyTally = () => ({
  ticket: 0,
  guest_list: 0,
  reservation: 0,
  ga: 0,
  men: 0,
  women: 0,
  gaCharged: 0,
  passages: 0,
});

/**
 * The rows that the door's rules read and change. A phone holds the whole night
 * in one. The server fills one with just what a batch needs.
 */
export class Book {
  venue: Venue;
  flags: RaisedFlag[] = [];
  private readonly tallies = new Map<string, ReturnType<typeof emptyTally>>();

  readonly ticketIndex = new SearchIndex<RowOf<'tickets'>>();
  readonly entryIndex = new SearchIndex<RowOf<'entries'>>();

  readonly tickets = new RowSet<RowOf<'tickets'>>({
    groupOf: ticket => ticket.codeHash,
    index: this.ticketIndex,
  });
  readonly checkIns = new RowSet<RowOf<'checkIns'>>({
    groupOf: checkIn => checkIn.refId,
    onCount: ({night, source, gender, count}, sign) => {
      this.tally(night)[source] += sign * count;
      if (gender) this.tally(night)[gender] += sign * count;
    },
  });
  readonly passages = new RowSet<RowOf<'passages'>>({
    onCount: ({night, delta}, sign) => {
      this.tally(night).passages += sign * delta;
    },
  });
  readonly paidHeads = new RowSet<RowOf<'paidHeads'>>({
    groupOf: paid => paid.entryId,
    onCount: ({night, entryId, heads}, sign) => {
      if (!entryId) this.tally(night).gaCharged += sign * heads;
    },
  });
  readonly entries = new RowSet<RowOf<'entries'>>({index: this.entryIndex});
  readonly sales = new RowSet<RowOf<'sales'>>();
  readonly events = new RowSet<RowOf<'events'>>();
  readonly ticketTypes = new RowSet<RowOf<'ticketTypes'>>();
  readonly reservations = new RowSet<RowOf<'reservations'>>();
  readonly tables = new RowSet<RowOf<'tables'>>();
  readonly schedules = new RowSet<RowOf<'schedules'>>();
  readonly promotions = new RowSet<RowOf<'promotions'>>();
  readonly members = new RowSet<RowOf<'members'>>();
  readonly marks = new RowSet<RowOf<'marks'>>();

  constructor(changes: Changes) {
    this.venue = changes.venue;
    this.load(changes);
  }

  tally(night: string) {
    let tally = this.tallies.get(night);
    if (!tally) this.tallies.set(night, (tally = emptyTally()));
    return tally;
  }

  /** Takes rows from the database, and drops whatever operations had changed. */
  load(changes: Changes) {
    this.venue = changes.venue;
    this.flags = [];
    for (const name of [...LARGE_SETS, ...SMALL_SETS]) this[name].dropChanges();
    for (const name of SMALL_SETS) if (changes[name]) this[name].unload();
    this.entries.unload(changes.removedEntryIds ?? []);
    for (const name of [...LARGE_SETS, ...SMALL_SETS])
      this.setNamed(name).load(changes[name] ?? []);
  }

  flag(
    kind: FlagKind,
    {id, night, memberId, at}: Happening,
    refId: string | null,
    detail: FlagDetail,
  ) {
    this.flags.push({localId: id, kind, night, memberId, at, refId, detail});
  }

  private setNamed<Name extends SetName>(name: Name) {
    return this[name] as unknown as RowSet<RowOf<Name>>;
  }
}

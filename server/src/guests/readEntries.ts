import {entryStatusOf} from '@ropeline/core/arrivals';
import {id as idField, text} from '@ropeline/core/contract/fields';
import type {
  GuestEntry,
  ListFilter,
  ListQuery,
} from '@ropeline/core/contract/guests';
import {nightOf} from '@ropeline/core/nights';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';
import type {Actor} from '../accounts/authorize';
import {markOn} from '../customers/marks';
import type {Db} from '../db/database';
import {afterKey, matchesQuery, PAGE_LIMIT, toPage} from '../db/pages';
import {found} from '../http/errors';
import {ownPromoterId} from '../promoters/terms';

type Row = Omit<GuestEntry, 'status'> & {
  searchText: string;
  customerId: string;
};

// Never trimmed: a name without letters leaves a key that starts with a space.
const searchKey = z.string().refine(key => text(1000).safeParse(key).success);

const arrivedOn = (night: string) => sql`(
  select coalesce(sum(count), 0) from check_ins c
  where c.ref_id = e.id and c.night = coalesce(e.night, ${night})
    and c.venue_id = e.venue_id and c.source = 'guest_list')`;

/** SQL for the entries `e` that a member may see. */
export const visibleTo = (actor: Actor) => {
  const promoterId = ownPromoterId(actor);
  return sql`e.venue_id = ${actor.venue.id} and e.removed_at is null
    ${promoterId ? sql`and e.promoter_member_id = ${promoterId}` : sql``}`;
};

const readEntries = async (
  db: Db,
  actor: Actor,
  night: string,
  ids: RawBuilder<unknown>,
) => {
  const {rows} = await sql<Row>`
    select e.*, ${arrivedOn(night)} as arrived_count,
      (select display_name from members where id = e.promoter_member_id) as promoter_name,
      ${markOn(actor.venue.id, 'e.customerId', sql`coalesce(e.night, ${night})`)} as mark
    from guest_entries e where ${visibleTo(actor)} and e.id = any(array(${ids}))
    order by e.search_text, e.id limit ${PAGE_LIMIT}`.execute(db);

  const tonight = nightOf(actor.now, actor.venue);
  return rows.map(row => ({
    ...row,
    status: entryStatusOf(row, row.arrivedCount, tonight),
  }));
};

/** Or a promoter could type any number, and learn who is known or banned. */
const shownTo = <Entry extends GuestEntry>(actor: Actor, entry: Entry) =>
  ownPromoterId(actor) ? {...entry, customerId: null, mark: null} : entry;

export const findEntry = async (
  db: Db,
  actor: Actor,
  id: string,
  night = nightOf(actor.now, actor.venue),
) => found((await readEntries(db, actor, night, sql`select ${id}::uuid`))[0]);

export const readEntry = async (
  db: Db,
  actor: Actor,
  id: string,
  night?: string,
) => shownTo(actor, await findEntry(db, actor, id, night));

export const listEntries = async (
  db: Db,
  actor: Actor,
  {night = nightOf(actor.now, actor.venue), search, show, after}: ListQuery,
) => {
  const filters: Record<ListFilter, RawBuilder<unknown>> = {
    all: sql`true`,
    allTime: sql`true`,
    awaited: sql`${arrivedOn(night)} < e.party_size`,
    // "is true" keeps the plan on the list's own index, which stops at a page.
    arrived: sql`e.id in (
      select ref_id from check_ins
      where venue_id = ${actor.venue.id} and night = ${night} and source = 'guest_list' and count > 0) is true`,
  };
  // Each part comes off the index in order, so neither is read beyond a page.
  const pageOf = (part: RawBuilder<unknown>) => sql`(
    select e.id from guest_entries e
    where ${part} and ${visibleTo(actor)} and ${filters[show]}
      and ${matchesQuery('e.search_text', search)}
      and ${afterKey(after, {'e.search_text': searchKey, 'e.id': idField}, 'asc')}
    order by e.night, e.search_text, e.id limit ${PAGE_LIMIT})`;

  const allTime = pageOf(sql`e.night is null`);
  const ids =
    show === 'allTime'
      ? allTime
      : sql`${allTime} union all ${pageOf(sql`e.night = ${night}`)}`;
  const entries = await readEntries(db, actor, night, ids);
  return toPage(
    entries.map(entry => shownTo(actor, entry)),
    entry => [entry.searchText, entry.id],
  );
};

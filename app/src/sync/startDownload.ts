import {doorRoutes, type Changes} from '@ropeline/core/contract/door';
import {LARGE_SETS} from '@ropeline/core/contract/doorRows';
import {can} from '@ropeline/core/permissions';
import type {Snapshot} from './DoorCopy';
import type {Call} from './doorSetting';

type Page = Partial<Changes> & {next: string | null};

/** Fetches the large sets page by page. After a failure, `resume` goes on from there. */
export const startDownload = (call: Call, start: Snapshot) => {
  const {role, eventIds} = start.cursor;
  const sources: ((after?: string) => Promise<Page>)[] = [
    ...(can(role, 'door.scan') ? eventIds : []).map(
      id => (after?: string) =>
        call(doorRoutes.codes, {params: {id}, query: {after}}),
    ),
    ...LARGE_SETS.filter(set => set !== 'tickets').map(
      set => (after?: string) => call(doorRoutes.rows, {query: {set, after}}),
    ),
  ];
  const progress = sources.map(fetchPage => ({fetchPage, pages: [] as Page[]}));

  const finish = async ({fetchPage, pages}: (typeof progress)[number]) => {
    for (let next = pages[pages.length - 1]?.next; next !== null;) {
      const page = await fetchPage(next);
      pages.push(page);
      next = page.next;
    }
  };

  /** Null while pages are still missing. */
  const resume = async (): Promise<Snapshot | null> => {
    const outcomes = await Promise.allSettled(progress.map(finish));
    if (outcomes.some(({status}) => status === 'rejected')) return null;
    const pages = progress.flatMap(source => source.pages);
    const sets = LARGE_SETS.map(set => [
      set,
      pages.flatMap<unknown>(page => page[set] ?? []),
    ]);
    return {...start, changes: {...start.changes, ...Object.fromEntries(sets)}};
  };

  return {cursor: start.cursor, resume};
};

import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Changes, Cursor} from '@ropeline/core/contract/door';
import {
  LARGE_SETS,
  SMALL_SETS,
  type SetName,
} from '@ropeline/core/contract/doorRows';
import {chunk, groupBy} from 'es-toolkit';
import {removeKeys} from './manyKeys';
import type {Owner} from './queueStore';

const FORMAT = 1;
const PREFIX = 'copy/';
// Android cannot read back a value above 2 MB, so rows are kept in chunks.
const LARGE_SET_CHUNKS = 64;
const SMALL_CHUNK_ROWS = 250;
const CHUNKS_PER_WRITE = 16;

type Row = {id: string};
type CopyHead = Pick<Changes, 'venue'> & {
  cursor: Cursor;
  syncedAt: string;
};
type StoredHead = CopyHead & {format: number; stamps: Record<string, number>};
/** Stamped with the cursor at which it last changed. */
type Chunk = {stamp: number; rows: Row[]};

const chunkOf = (set: SetName, id: string) =>
  `${set}/${parseInt(id.slice(0, 2), 16) % LARGE_SET_CHUNKS}`;
const setOf = (chunkName: string) => chunkName.split('/')[0] as SetName;
const prefixOf = ({userId, venueId}: Pick<Owner, 'userId' | 'venueId'>) =>
  `${PREFIX}${userId}/${venueId}/`;

/** Removes every stored copy but those of these owners. */
export const wipeCopies = async (
  storage: AsyncStorage,
  kept: Pick<Owner, 'userId' | 'venueId'>[],
) => {
  const keys = (await storage.getAllKeys()).filter(
    key =>
      key.startsWith(PREFIX) &&
      !kept.some(owner => key.startsWith(prefixOf(owner))),
  );
  await removeKeys(storage, keys);
};

/** The server's rows on disk. Only the chunks that changed are written. */
export class CopyStore {
  private readonly chunks = new Map<string, Chunk>();
  private readonly unsaved = new Set<string>();
  private readonly storage: AsyncStorage;
  private readonly prefix: string;

  constructor(storage: AsyncStorage, owner: Owner) {
    this.storage = storage;
    this.prefix = prefixOf(owner);
  }

  /** After a crash or a second tab's write, the rows are usable but `isWhole` is false. */
  async read() {
    const head: StoredHead | null = JSON.parse(
      (await this.storage.getItem(`${this.prefix}head`)) ?? 'null',
    );
    if (head?.format !== FORMAT) return null;
    const names = Object.keys(head.stamps);
    const texts = await this.storage.getMany(
      names.map(name => this.prefix + name),
    );
    const sets: Record<string, Row[]> = {};
    for (const name of names) {
      const stored: Chunk | null = JSON.parse(
        texts[this.prefix + name] ?? 'null',
      );
      if (!stored) continue;
      this.chunks.set(name, stored);
      (sets[setOf(name)] ??= []).push(...stored.rows);
    }
    const isWhole = names.every(
      name => this.chunks.get(name)?.stamp === head.stamps[name],
    );
    return {head, isWhole, changes: {...sets, venue: head.venue} as Changes};
  }

  clear(stamp: number, set?: SetName) {
    for (const name of this.chunks.keys())
      if (!set || setOf(name) === set) this.put(name, stamp, []);
  }

  take(changes: Changes, stamp: number) {
    for (const set of SMALL_SETS) {
      const rows = changes[set];
      if (!rows) continue;
      this.clear(stamp, set);
      chunk<Row>(rows, SMALL_CHUNK_ROWS).forEach((part, index) =>
        this.put(`${set}/${index}`, stamp, part),
      );
    }
    for (const set of LARGE_SETS) {
      for (const [name, rows] of Object.entries(
        groupBy<Row, string>(changes[set] ?? [], row => chunkOf(set, row.id)),
      )) {
        this.put(name, stamp, [
          ...this.rowsBut(
            name,
            rows.map(row => row.id),
          ),
          ...rows,
        ]);
      }
    }
    for (const [name, ids] of Object.entries(
      groupBy(changes.removedEntryIds ?? [], id => chunkOf('entries', id)),
    )) {
      this.put(name, stamp, this.rowsBut(name, ids));
    }
  }

  async save(head: CopyHead) {
    // Taken now: more changes may come while this is being written.
    const stamps = Object.fromEntries(
      [...this.chunks].map(([name, {stamp}]) => [name, stamp]),
    );
    const names = [...this.unsaved];
    const writes = names.map(
      name => [this.prefix + name, this.chunks.get(name)] as const,
    );
    this.unsaved.clear();
    try {
      for (const group of chunk(writes, CHUNKS_PER_WRITE)) {
        await this.storage.setMany(
          Object.fromEntries(
            group.map(([key, value]) => [key, JSON.stringify(value)]),
          ),
        );
      }
      await this.storage.setItem(
        `${this.prefix}head`,
        JSON.stringify({...head, format: FORMAT, stamps}),
      );
    } catch (error) {
      names.forEach(name => this.unsaved.add(name));
      throw error;
    }
  }

  private rowsBut(name: string, ids: string[]) {
    const gone = new Set(ids);
    return this.chunks.get(name)?.rows.filter(row => !gone.has(row.id)) ?? [];
  }

  private put(name: string, stamp: number, rows: Row[]) {
    this.chunks.set(name, {stamp, rows});
    this.unsaved.add(name);
  }
}

import type {Db} from '../db/database';
import type {Services} from '../services';

// Keeps a batch's hold on the venue lock to a few milliseconds.
const MAX_BATCH = 32;

type Waiting<Item, Result> = {
  item: Item;
  resolve: (result: Promise<Result>) => void;
};

/**
 * Runs `work` once at a time for each pool and key, on all the items that came
 * meanwhile. A rush then takes a lock once a batch, and never queues up at it
 * ahead of a door. Each caller gets the whole batch's result.
 */
export const batched = <Item, Result>(
  work: (services: Services, key: string, items: Item[]) => Promise<Result>,
) => {
  const pools = new WeakMap<Db, Map<string, Waiting<Item, Result>[]>>();

  return (services: Services, key: string, item: Item) =>
    new Promise<Result>(resolve => {
      const queues =
        pools.get(services.db) ?? new Map<string, Waiting<Item, Result>[]>();
      pools.set(services.db, queues);
      const running = queues.get(key);
      if (running) return void running.push({item, resolve});

      const queue: Waiting<Item, Result>[] = [{item, resolve}];
      queues.set(key, queue);
      const next = () => {
        const batch = queue.splice(0, MAX_BATCH);
        if (batch.length === 0) return void queues.delete(key);
        const result = work(
          services,
          key,
          batch.map(waiting => waiting.item),
        );
        for (const waiting of batch) waiting.resolve(result);
        result.then(next, next);
      };
      next();
    });
};

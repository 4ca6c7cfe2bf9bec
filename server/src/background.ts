import type {FastifyBaseLogger} from 'fastify';

type Task = () => Promise<unknown>;

/** Work that outlives a request. Its failures are logged, and shutdown waits for it. */
export const createBackground = (log: FastifyBaseLogger) => {
  const running = new Set<Promise<unknown>>();
  const timers: NodeJS.Timeout[] = [];

  const run = (name: string, task: Task) => {
    const work = task()
      .catch((err: unknown) => log.error({err}, `${name} failed`))
      .finally(() => running.delete(work));
    running.add(work);
  };

  /** Runs now and then at each interval, never twice at once. */
  const every = (intervalMs: number, name: string, task: Task) => {
    let busy = false;
    const tick = () => {
      if (busy) return;
      busy = true;
      run(name, () => task().finally(() => (busy = false)));
    };
    timers.push(setInterval(tick, intervalMs));
    tick();
  };

  const idle = async () => {
    while (running.size > 0) await Promise.all(running);
  };

  const stop = () => {
    timers.forEach(clearInterval);
    return idle();
  };

  return {run, every, idle, stop};
};

export type Background = ReturnType<typeof createBackground>;

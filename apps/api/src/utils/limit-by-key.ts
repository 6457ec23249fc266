import pLimit, { type LimitFunction } from "p-limit";

export type KeyedLimit = <Result>(key: string, job: () => Promise<Result>) => Promise<Result>;

/** Runs at most `concurrency` jobs of one key at a time, in the order in which they came. */
export function limitByKey(concurrency: number): KeyedLimit {
  const queues = new Map<string, { limit: LimitFunction; jobs: number }>();
  return async (key, job) => {
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), jobs: 0 };
    queues.set(key, queue);
    queue.jobs += 1;
    try {
      return await queue.limit(job);
    } finally {
      queue.jobs -= 1;
      if (queue.jobs === 0) queues.delete(key);
    }
  };
}

import { Piscina } from 'piscina';
import { runWithTimeout } from '../timeout';
import type * as workerTasks from '../worker';

type WorkerTasks = typeof workerTasks;

/** Runs CPU-bound tasks off the thread that answers requests. */
export interface WorkerPool {
  /** Terminates the worker and rejects with a `TimeoutError` after `timeoutMs`. */
  runTask: <Name extends keyof WorkerTasks>(
    name: Name,
    input: Parameters<WorkerTasks[Name]>[0],
    timeoutMs: number,
  ) => Promise<Awaited<ReturnType<WorkerTasks[Name]>>>;
  close: () => Promise<void>;
}

export function createWorkerPool(workerUrl: URL): WorkerPool {
  const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, maxThreads: 2, idleTimeout: 60_000 });
  return {
    runTask: (name, input, timeoutMs) => runWithTimeout(timeoutMs, (signal) => pool.run(input, { name, signal })),
    close: () => pool.destroy(),
  };
}

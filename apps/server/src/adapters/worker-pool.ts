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

/** A small heap makes V8 collect garbage early. A task that exceeds it ends its worker, and not the process. */
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 };

export function createWorkerPool(workerUrl: URL): WorkerPool {
  const pool = new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    resourceLimits: RESOURCE_LIMITS,
  });
  return {
    runTask: (name, input, timeoutMs) =>
      runWithTimeout(timeoutMs, (signal) =>
        // Piscina rejects with its own AbortError, and the signal's reason is the TimeoutError.
        pool.run(input, { name, signal }).finally(() => signal.throwIfAborted()),
      ),
    close: () => pool.destroy(),
  };
}

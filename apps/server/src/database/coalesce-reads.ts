export type CoalesceRead = <Result>(key: unknown[], read: () => Promise<Result>) => Promise<Result>;

interface Run {
  current: Promise<unknown>;
  next?: Promise<unknown>;
}

/**
 * Lets a burst of identical public reads, such as after a link was mailed to many people, share one result.
 * Callers that arrive during a run share the next one, so no result is older than the request that gets it.
 */
export function createReadCoalescer(): CoalesceRead {
  const runsByKey = new Map<string, Run>();

  return function coalesceRead<Result>(key: unknown[], read: () => Promise<Result>): Promise<Result> {
    const serializedKey = JSON.stringify(key);
    const run = runsByKey.get(serializedKey);
    if (run) {
      run.next ??= Promise.allSettled([run.current]).then(() => coalesceRead(key, read));
      return run.next as Promise<Result>;
    }
    const current = read().finally(() => runsByKey.delete(serializedKey));
    runsByKey.set(serializedKey, { current });
    return current;
  };
}

import { expect, test } from 'vitest';
import { createReadCoalescer } from '../../src/database/coalesce-reads';

function createCountingRead() {
  let runCount = 0;
  return async () => (runCount += 1);
}

test('callers that arrive during a run share the next run, not the current one', async () => {
  const coalesceRead = createReadCoalescer();
  const read = createCountingRead();

  expect(await Promise.all([1, 2, 3].map(() => coalesceRead(['slots'], read)))).toEqual([1, 2, 2]);
});

test('different keys share nothing', async () => {
  const coalesceRead = createReadCoalescer();
  const read = createCountingRead();

  expect(await Promise.all(['a', 'b', 'c'].map((token) => coalesceRead(['slots', token], read)))).toEqual([1, 2, 3]);
});

test('a failed run does not fail the callers that wait for the next', async () => {
  const coalesceRead = createReadCoalescer();

  const results = await Promise.allSettled([
    coalesceRead(['slots'], () => Promise.reject(new Error('read failed'))),
    coalesceRead(['slots'], createCountingRead()),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

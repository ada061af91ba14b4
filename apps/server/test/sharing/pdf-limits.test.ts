import { expect, test } from 'vitest';
import { fetchPdf } from '../support/pdf';
import { createSharedLink } from '../support/sharing';
import { createTestServer } from '../support/test-server';

/** A pool whose tasks stay in progress until `finishTasks` is called. */
function createFakeWorkerPool() {
  const pool = { startedTaskCount: 0 };
  const result = new Promise((resolve) => (pool.finishTasks = () => resolve(new Uint8Array(1))));
  pool.runTask = () => {
    pool.startedTaskCount += 1;
    return result;
  };
  return pool;
}

test('downloads use one worker, and the ninth concurrent one is refused', async () => {
  const workerPool = createFakeWorkerPool();
  const server = await createTestServer({ workerPool });
  const { link } = await createSharedLink(server);

  const downloads = Array.from({ length: 9 }, () => fetchPdf(server, link));
  await Promise.race(downloads);
  const concurrentTaskCount = workerPool.startedTaskCount;
  workerPool.finishTasks();

  expect(concurrentTaskCount).toBe(1);
  expect((await Promise.all(downloads)).map(({ status }) => status).sort()).toEqual([...Array(8).fill(200), 429]);
});

test('downloads from one IP address are rate limited', async () => {
  const workerPool = createFakeWorkerPool();
  workerPool.finishTasks();
  const server = await createTestServer({ workerPool, settings: { RATE_LIMIT_PDF_DOWNLOADS_PER_ADDRESS: '1' } });
  const { link } = await createSharedLink(server);
  await fetchPdf(server, link);

  const { status } = await fetchPdf(server, link);

  expect(status).toBe(429);
  expect(workerPool.startedTaskCount).toBe(1);
});

import AsyncLock from 'async-lock';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { SlotsPdfInput } from './pdf/slots-document';

/** Counts the render in progress too. */
const MAX_PENDING_RENDER_COUNT = 8;
const RENDER_TIMEOUT_MS = 20_000;

export type PdfRenderQueue = (context: Context, input: SlotsPdfInput) => Promise<Uint8Array<ArrayBuffer>>;

/** Renders one PDF at a time, so that downloads never occupy every worker, and refuses when the queue is full. */
export function createPdfRenderQueue(): PdfRenderQueue {
  const lock = new AsyncLock();
  let pendingCount = 0;

  return async ({ workerPool, signal }, input) => {
    if (pendingCount >= MAX_PENDING_RENDER_COUNT) {
      throw new ApiError('rate_limited', `PDF queue is full: pendingCount=${pendingCount}`);
    }
    pendingCount += 1;
    try {
      return await lock.acquire('render', () => {
        signal?.throwIfAborted();
        return workerPool.runTask('renderSlotsPdf', input, RENDER_TIMEOUT_MS);
      });
    } finally {
      pendingCount -= 1;
    }
  };
}

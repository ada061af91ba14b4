import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;

/** Resolves to the first truthy result of `getResult`. `description` names the condition in the timeout error. */
export async function waitUntil(description, getResult) {
  for (const deadline = Date.now() + TIMEOUT_MS; Date.now() < deadline; await sleep(POLL_INTERVAL_MS)) {
    const result = await getResult();
    if (result) return result;
  }
  throw new Error(`timeout after ${TIMEOUT_MS} ms waiting until ${description}`);
}

import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 15_000;

export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(
        `Still false after ${TIMEOUT_MS} ms: ${String(condition)}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

import { setTimeout as waitForDelay } from "node:timers/promises";

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 50;

/** Polls `readValue` until its result is truthy. It works under both Playwright and Jest. */
export async function waitForValue<Value>(description: string, readValue: () => Value) {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const value = await readValue();
    if (value) return value;
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`timeout after ${TIMEOUT_MS} ms waiting for ${description}`);
}

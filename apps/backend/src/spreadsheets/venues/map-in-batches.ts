import { setImmediate } from "node:timers/promises";

const BATCH_SIZE = 250;

/** Lets the event loop serve other requests between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapBatch: (batch: Item[]) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(await mapBatch(items.slice(start, start + BATCH_SIZE)));
    await setImmediate();
  }
  return results;
}

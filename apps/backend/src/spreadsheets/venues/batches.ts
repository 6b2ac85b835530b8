import { setImmediate } from "node:timers/promises";

const BATCH_SIZE = 250;

/** Lets the event loop serve other requests between batches. */
export async function* iterateBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await setImmediate();
    yield items.slice(start, start + BATCH_SIZE);
  }
}

export async function flatMapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | Result[],
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const batch of iterateBatches(items)) results.push(...batch.flatMap(mapItem));
  return results;
}

import { AppState } from "react-native";

/** Long enough for the data to be rendered before it is serialized. */
export const WRITE_DELAY_MS = 1000;

type WriteQueue<Item> = { enqueueItem: (item: Item) => void; stop: () => void };

/** Writes each queued item once: after the delay, when the app leaves the foreground, or on `stop`. */
export function startWriteQueue<Item>(writeItem: (item: Item) => void): WriteQueue<Item> {
  const pendingItems = new Set<Item>();
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function flushItems(): void {
    // The loop also visits the items that `writeItem` enqueues.
    for (const item of pendingItems) {
      pendingItems.delete(item);
      writeItem(item);
    }
    clearTimeout(flushTimer);
    flushTimer = undefined;
  }

  const appStateSubscription = AppState.addEventListener("change", flushItems);

  return {
    enqueueItem(item) {
      pendingItems.add(item);
      flushTimer ??= setTimeout(flushItems, WRITE_DELAY_MS);
    },
    stop() {
      appStateSubscription.remove();
      flushItems();
    },
  };
}

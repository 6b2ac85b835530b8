import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { useMemo, useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let pollTimer: ReturnType<typeof setInterval> | undefined;

// Polling, unlike a timer set to the next minute, also follows a suspended app and a clock change.
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0)
    pollTimer = setInterval(
      () => listeners.forEach((notifyListener) => notifyListener()),
      POLL_INTERVAL_MS,
    );
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(pollTimer);
  };
}

function getEpochMinute(): number {
  return Math.floor(Date.now() / MILLISECONDS_PER_MINUTE);
}

/** Returns the start of the current minute, and renders the caller again when it changes. */
export function useCurrentMinute(): Date {
  const epochMinute = useSyncExternalStore(subscribeToClock, getEpochMinute);
  return useMemo(() => new Date(epochMinute * MILLISECONDS_PER_MINUTE), [epochMinute]);
}

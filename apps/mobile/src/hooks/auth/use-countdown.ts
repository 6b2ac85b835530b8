import { useEffect, useState } from "react";

const MILLISECONDS_PER_SECOND = 1000;

/** Returns the seconds left since mounting. It reads the clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / MILLISECONDS_PER_SECOND);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, MILLISECONDS_PER_SECOND);
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return remainingSeconds;
}

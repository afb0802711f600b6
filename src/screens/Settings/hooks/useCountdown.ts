import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, so that time in another app counts too. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startedAt);
  const elapsedSeconds = Math.floor(Math.max(0, currentTime - startedAt) / 1000);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    const interval = isRunning ? setInterval(() => setCurrentTime(Date.now()), 1000) : undefined;
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}

import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down against the clock, so that time in the background counts too. */
export function useCountdown() {
  const [deadline, setDeadline] = useState(0);
  const [now, setNow] = useState(0);
  const isRunning = now < deadline;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  function startCountdown(seconds: number) {
    const startTime = Date.now();
    setNow(startTime);
    setDeadline(startTime + seconds * 1000);
  }

  return { remainingMinutes: isRunning ? Math.ceil((deadline - now) / 60_000) : 0, startCountdown };
}

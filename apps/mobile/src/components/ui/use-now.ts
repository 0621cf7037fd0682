import { useEffect, useState } from 'react';

const TICK_MS = 60_000;

/** The time, to the minute, for things that go stale while they are on screen. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

import { useEffect, useState } from 'react';

const TICK_MS = 20_000;

/** The time, kept fresh enough for waits and leases that are shown in minutes. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(ticking);
  }, []);
  return now;
}

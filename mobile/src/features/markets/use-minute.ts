import { useEffect, useState } from 'react';

/** The time, renewed each minute, so that "Open now" and "Today" stay true, also from the offline cache. */
export function useMinute() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), 60_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}

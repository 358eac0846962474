import {useEffect, useState} from 'react';

const TICK_MS = 15_000;

/** The time, often enough for "today" and "overdue" to change without a refresh. */
export function useNow(tickMs = TICK_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}

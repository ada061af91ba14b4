import { SECOND_MS } from '@repo/time';
import { useEffect, useState } from 'react';

const TICK_MS = 30 * SECOND_MS;

/** Returns the current instant, and renders again as it advances. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

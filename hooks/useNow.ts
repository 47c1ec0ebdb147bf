import { useEffect, useState } from 'react';
import type { Instant } from '@/lib/time';
import { backend } from '@/services/backend';

/** The time, refreshed this often. */
export function useNow(everyMs = 15_000): Instant {
  const [now, setNow] = useState(() => backend().clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(backend().clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

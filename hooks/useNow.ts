import { useEffect, useState } from 'react';
import type { Instant } from '@/lib/time';
import { serverNow, skew } from '@/services/serverClock';

/** The time by the server's clock, refreshed this often. */
export function useNow(everyMs = 15_000): Instant {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const refresh = () => setNow(serverNow());
    const timer = setInterval(refresh, everyMs);
    const stopFollowing = skew.subscribe(refresh);
    return () => {
      clearInterval(timer);
      stopFollowing();
    };
  }, [everyMs]);
  return now;
}

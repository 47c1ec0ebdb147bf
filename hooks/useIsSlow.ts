import { useEffect, useState } from 'react';
import { useOnline } from './useOnline';

// On a good connection a change lands sooner than this, and "Pending" would only flicker.
const SLOW_MS = 700;

/** Whether a wait for the server is worth showing. Offline, it is at once. */
export function useIsSlow(waiting: boolean): boolean {
  const online = useOnline();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return waiting && (slow || !online);
}

import { useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import type { Instant } from '@/lib/time';
import { sendCommand } from '@/services/commands';

// The server's time when this run's stopwatch started, which no clock setting moves.
let startedAt: Instant | null = null;

const serverTime = () =>
  startedAt === null ? null : Math.floor(startedAt + performance.now());

/** Gives the server's time, never ahead of it, or null if this run has not reached the server. */
export function useServerTime() {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    sendCommand('readClock', {}).then(
      ({ now }) => (startedAt = now - performance.now()),
      // Claims are then ordered by revision alone.
      () => {},
    );
  }, [online]);
  return serverTime;
}

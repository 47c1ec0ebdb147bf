import uuid from 'react-native-uuid';
import type { Launch } from './data/ports';

/** Each tab holds a lock in its own name, which the browser frees when the tab goes. */
export function beginLaunch(): Launch {
  const id = uuid.v4();
  // Browsers offer locks only on HTTPS and on loopback.
  const holding = (name: string, work: () => Promise<void>) =>
    window.isSecureContext
      ? navigator.locks.request(`launch:${name}`, work)
      : work();
  let end = () => {};
  const ended = new Promise<void>((resolve) => (end = resolve));
  void holding(id, () => ended);
  return {
    id,
    afterEndOf: async (otherId, takeOver) => holding(otherId, takeOver),
    end,
  };
}

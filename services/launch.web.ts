import uuid from 'react-native-uuid';
import type { Launch } from './data/ports';

const lockOf = (launchId: string) => `launch:${launchId}`;

/** Each tab holds a lock in its own name, which the browser frees when the tab goes. */
export function beginLaunch(): Launch {
  const id = uuid.v4();
  let end = () => {};
  // Browsers offer locks only on HTTPS and on loopback.
  if (!window.isSecureContext)
    return { id, afterEndOf: (_otherId, takeOver) => takeOver(), end };

  const { locks } = navigator;
  const ended = new Promise<void>((resolve) => (end = resolve));
  // Refused where cookies are blocked. Nothing is saved there for another tab to take over.
  locks.request(lockOf(id), () => ended).catch(() => {});
  return {
    id,
    end,
    afterEndOf: async (otherId, takeOver) =>
      locks.request(lockOf(otherId), { ifAvailable: true }, (free) =>
        free ? takeOver() : void locks.request(lockOf(otherId), takeOver),
      ),
  };
}

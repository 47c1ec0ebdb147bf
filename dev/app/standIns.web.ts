import { createSignal } from '@/lib/signal';
import { MINUTE } from '@/lib/time';
import type { AppGateways, Position } from '@/services/backend';
import { ports } from './addresses';

type Controls = {
  airplane: boolean;
  position: Position | null;
  faceMatches: boolean;
};

// Kept, so that a restart in airplane mode is offline from its first moment.
const KEY = 'stand-ins';

function setVisibility(value: DocumentVisibilityState) {
  Object.defineProperty(document, 'visibilityState', {
    value,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
}

/** On the try-out page, the controls under each phone stand in for its radio, GPS and Face ID. */
export function withStandIns(real: AppGateways): AppGateways {
  if (window.parent === window) return real;

  const controls = createSignal<Partial<Controls>>(
    JSON.parse(sessionStorage.getItem(KEY) ?? '{}'),
  );
  let setBack = 0;

  window.addEventListener('message', ({ origin, data }) => {
    if (!origin.endsWith(`:${ports.tryOut}`)) return;
    if (data.controls) {
      sessionStorage.setItem(KEY, JSON.stringify(data.controls));
      controls.set(data.controls);
    }
    if (data.minutesAway) {
      setBack = data.minutesAway * MINUTE;
      setVisibility('hidden');
      setBack = 0;
      setVisibility('visible');
    }
  });

  return {
    ...real,
    clock: { now: () => real.clock.now() - setBack },
    network: {
      watch(onChange) {
        const report = () => onChange(!controls.get().airplane);
        controls.subscribe(report);
        report();
      },
    },
    locator: {
      isDenied: async () => controls.get().position === null,
      locate: async () => controls.get().position ?? null,
    },
    biometrics: {
      isAvailable: async () => true,
      // Long enough to see the lock screen, as with a real prompt.
      check: () =>
        new Promise((resolve) =>
          setTimeout(() => resolve(controls.get().faceMatches === true), 1500),
        ),
    },
  };
}

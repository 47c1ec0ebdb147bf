import type { Mail } from '@/lib/gateways';
import type { Position } from '@/lib/places/landmarks';
import { createSignal } from '@/lib/signal';
import { MINUTE } from '@/lib/time';
import { backend, type AppGateways } from '@/services/backend';
import { newRequestId, sendCommand } from '@/services/commands';
import { awaitCodeFor, signInWithCode } from '@/services/signIn';
import { ports, tryOutUrl } from './addresses';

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

/** A page's frames share one history, so Back on one phone would turn another's screen. */
function keepOwnHistory() {
  const earlier: { state: unknown; url: string }[] = [];
  history.pushState = (...entry) => {
    earlier.push({ state: history.state, url: location.href });
    history.replaceState(...entry);
  };
  history.go = (steps = 0) => {
    const [entry] = steps < 0 ? earlier.splice(steps) : [];
    if (!entry) return;
    history.replaceState(entry.state, '', entry.url);
    window.dispatchEvent(new PopStateEvent('popstate', entry));
  };
}

/** Does what a person would: asks for a code, reads it in the mailbox, and enters it. */
async function signInByMail(email: string) {
  const { auth } = backend();
  await auth.authStateReady();
  if (auth.currentUser?.email === email) return;
  if (auth.currentUser)
    throw new Error(
      'Someone else is signed in. Sign out there, and press again.',
    );
  await sendCommand('sendSignInCode', { email });
  awaitCodeFor(email);
  const mailbox = await fetch(`${tryOutUrl}/mails?to=${email}`);
  const codes = ((await mailbox.json()) as Mail[]).flatMap(
    ({ subject }) => subject.match(/^\d{6}\b/) ?? [],
  );
  await signInWithCode({ email, code: codes.at(-1) ?? '' }, newRequestId());
}

/** On the try-out page, the controls under each phone stand in for its radio, GPS and Face ID. */
export function withStandIns(real: AppGateways): AppGateways {
  if (window.parent === window) return real;
  keepOwnHistory();

  const controls = createSignal<Partial<Controls>>(
    JSON.parse(sessionStorage.getItem(KEY) ?? '{}'),
  );
  let setBack = 0;

  window.addEventListener('message', ({ origin, data, ports: [reply] }) => {
    if (!origin.endsWith(`:${ports.tryOut}`)) return;
    if (data.signInAs)
      signInByMail(data.signInAs).then(
        () => reply?.postMessage(null),
        (error: Error) => reply?.postMessage(error.message),
      );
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

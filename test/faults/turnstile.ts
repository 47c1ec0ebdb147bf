import { setTimeout as sleep } from 'node:timers/promises';

const STREAM_CLOSES_MS = 80;

/**
 * The Firestore emulator never frees a commit's locks if a listener hangs up in the
 * middle of it. So writes `pass` through here, and a phone hangs up only between them.
 */
export function createTurnstile() {
  const inside = new Set();
  let shut = null;
  return {
    async pass(work) {
      while (shut) await shut;
      const running = work();
      inside.add(running);
      return running.finally(() => inside.delete(running));
    },
    async between(hangUp) {
      shut = Promise.allSettled(inside)
        .then(hangUp)
        .then(() => sleep(STREAM_CLOSES_MS))
        .finally(() => (shut = null));
      await shut;
    },
  };
}

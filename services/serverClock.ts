import { AppState } from 'react-native';
import { z } from 'zod/v3';
import { clockSkew } from '@/lib/clock';
import type { Instant } from '@/lib/time';
import { backend } from './backend';
import { sendCommand } from './commands';
import { online } from './connection';
import { savedValue } from './savedValue';

const JUMP_MS = 2000;
// The first screen is drawn before the question is put.
const FIRST_SCREEN_MS = 100;

/** Saved, so that deadlines are right after a start with no connection too. */
export const skew = savedValue('clock-skew', z.number());

// Constant until someone sets the device's clock, or the device sleeps.
const startOfRun = () => backend().clock.now() - performance.now();
const hasJumped = (from: number) => Math.abs(startOfRun() - from) > JUMP_MS;

let measuredFrom: number | undefined;

async function measure() {
  if (!online.get()) return;
  const { clock } = backend();
  const from = (measuredFrom = startOfRun());
  const askedAt = clock.now();
  // With no answer the last measure stands, until the next reconnect or return to the app.
  const answer = await sendCommand('readClock', {}).catch(() => null);
  if (!answer || hasJumped(from)) return;
  const answeredAt = clock.now();
  skew.set(clockSkew({ askedAt, answeredAt, serverTime: answer.now }) || null);
}

export function watchServerClock(): () => void {
  const first = setTimeout(measure, FIRST_SCREEN_MS);
  const stopFollowing = online.subscribe(measure);
  const returns = AppState.addEventListener(
    'change',
    (state) => state === 'active' && void measure(),
  );
  return () => {
    clearTimeout(first);
    stopFollowing();
    returns.remove();
  };
}

/** The time by the server's clock, whatever the device's says. */
export function serverNow(): Instant {
  if (measuredFrom !== undefined && hasJumped(measuredFrom)) void measure();
  return backend().clock.now() + (skew.get() ?? 0);
}

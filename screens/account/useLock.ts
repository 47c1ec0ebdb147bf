import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { LOCK_AFTER_MINUTES } from '@/lib/account/device';
import type { Lock } from '@/services/lock';

export const LockContext = createContext<Lock | null>(null);

export function useLock(): Lock {
  const lock = use(LockContext);
  if (!lock) throw new Error('There is no LockGate above this component.');
  return lock;
}

const WHEN = `At launch, and after ${LOCK_AFTER_MINUTES} minutes away`;

export const LOCK_WORDS = Platform.select({
  android: {
    setting: 'Fingerprint or face lock',
    hint: `${WHEN}. Also blocks screenshots`,
    unavailable: 'Set up a fingerprint or face unlock first',
    prompt: 'Unlock with your fingerprint, face or screen lock.',
    retry: 'Try again, or use your screen lock when offered.',
  },
  default: {
    setting: 'Face ID lock',
    hint: WHEN,
    unavailable: 'Needs the phone app, with Face ID or Touch ID set up',
    prompt: 'Unlock with Face ID, Touch ID or your passcode.',
    retry: 'Try again, or use your passcode when offered.',
  },
});

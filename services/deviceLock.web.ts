import type { Biometrics } from './backend';

export const deviceBiometrics: Biometrics = {
  isAvailable: async () => false,
  check: async () => false,
};

const keyOf = (uid: string) => `${uid}:lock`;

export function readLockSetting(uid: string): boolean {
  try {
    return localStorage.getItem(keyOf(uid)) === 'on';
  } catch {
    // Cookies are blocked, so no sign-in outlasts this page either.
    return false;
  }
}

export async function saveLockSetting(uid: string, on: boolean) {
  if (on) localStorage.setItem(keyOf(uid), 'on');
  else if (readLockSetting(uid)) localStorage.removeItem(keyOf(uid));
}

/** A browser gives a page no say in its picture among the tabs. */
export const hideInAppSwitcher = () => () => {};

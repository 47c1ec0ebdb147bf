import { AppState, type AppStateStatus } from 'react-native';
import { wasAwayTooLong } from '@/lib/account/device';
import { createSignal } from '@/lib/signal';
import { backend } from './backend';
import {
  hideInAppSwitcher,
  readLockSetting,
  saveLockSetting,
} from './deviceLock';

/** `away` hides the app as it leaves, so that its return shows no frame of it before the lock. */
type LockState = 'off' | 'open' | 'away' | 'locked';

export type Lock = ReturnType<typeof createLock>;

const isOwnerPresent = () =>
  backend()
    .biometrics.check()
    .catch(() => false);

/** One account's lock on this device. */
export function createLock(uid: string) {
  const state = createSignal<LockState>(
    readLockSetting(uid) ? 'locked' : 'off',
  );
  let leftAt = 0;

  // `inactive` does not count: the Face ID prompt itself causes it.
  function follow(app: AppStateStatus) {
    const now = backend().clock.now();
    if (app === 'background' && state.get() === 'open') {
      leftAt = now;
      state.set('away');
    } else if (app === 'active' && state.get() === 'away') {
      state.set(wasAwayTooLong(leftAt, now) ? 'locked' : 'open');
    }
  }

  return {
    state,

    /** Run for as long as the lock is turned on. */
    guard(): () => void {
      const following = AppState.addEventListener('change', follow);
      const showInAppSwitcher = hideInAppSwitcher();
      return () => {
        following.remove();
        showInAppSwitcher();
      };
    },

    async unlock(): Promise<boolean> {
      if (!(await isOwnerPresent())) return false;
      state.set('open');
      return true;
    },

    /** Checks both ways: that the owner can get back in, and that it is the owner who turns it off. */
    async turn(on: boolean): Promise<boolean> {
      if (!(await isOwnerPresent())) return false;
      await saveLockSetting(uid, on);
      state.set(on ? 'open' : 'off');
      return true;
    },
  };
}

import { userDoc } from '@/lib/account/refs';
import { createSignal } from '@/lib/signal';
import { resetAddressBar } from './addressBar';
import { online } from './connection';
import { saveLockSetting } from './lockSetting';
import { endSession, session, type Session } from './session';
import { awaitedCode } from './signIn';

// On one bar of signal, signing out must still end.
const PATIENCE_MS = 5000;

/** Lets the sign-in screen say so. */
export const accountWasDeleted = createSignal(false);

function clearPushToken({ uid, queue, write }: Session): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    queue.subscribe(() => {
      if (queue.state.get().waiting.length > 0) return;
      clearTimeout(timer);
      resolve();
    });
    // This fails only if the device cannot save the change, which is sent all the same.
    write(
      userDoc(uid),
      { pushToken: null },
      'Notifications may still reach this device.',
    ).catch(() => {});
  });
}

async function leaveDevice({ uid }: Session) {
  awaitedCode.set(null);
  await endSession();
  resetAddressBar();
  await saveLockSetting(uid, false);
}

export async function signOut(account: Session, getsPush: boolean) {
  if (getsPush && online.get()) await clearPushToken(account);
  await leaveDevice(account);
}

export async function leaveDeletedAccount(account: Session) {
  // The command's reply and the profile's disappearance both lead here.
  if (session.get() !== account) return;
  accountWasDeleted.set(true);
  await leaveDevice(account);
}

import { userDoc } from '@/lib/account/refs';
import { createSignal } from '@/lib/signal';
import { resetAddressBar } from './addressBar';
import { online } from './connection';
import { saveLockSetting } from './deviceLock';
import { endSession, session, type Session } from './session';
import { awaitedCode } from './signIn';

// On one bar of signal, signing out must still end.
const TIMEOUT_MS = 5000;

/** What the sign-in screen says of an account that has just gone. */
export const signOutMessage = createSignal<string | null>(null);

export const devicePushToken = createSignal<string | null>(null);

function clearPushToken(
  { uid, queue, write }: Session,
  slot: string,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, TIMEOUT_MS);
    queue.subscribe(() => {
      if (queue.state.get().waiting.length > 0) return;
      clearTimeout(timer);
      resolve();
    });
    void write(
      userDoc(uid),
      { pushTokens: { [slot]: '' } },
      'Notifications may still reach this device.',
    );
  });
}

async function leaveDevice({ uid }: Session) {
  awaitedCode.set(null);
  devicePushToken.set(null);
  await endSession();
  resetAddressBar();
  await saveLockSetting(uid, false);
}

/** `pushSlot` is where the profile keeps this device's push token. */
export async function signOut(account: Session, pushSlot?: string) {
  if (pushSlot && online.get()) await clearPushToken(account, pushSlot);
  await leaveDevice(account);
}

export async function leaveDeletedAccount(
  account: Session,
  words = 'Your account has been deleted.',
) {
  // The command's reply and the profile's disappearance both lead here.
  if (session.get() !== account) return;
  signOutMessage.set(words);
  await leaveDevice(account);
}

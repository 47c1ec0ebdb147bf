import { useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { useSignal } from '@/hooks/useSignal';
import { signOutWarning, slotOf } from '@/lib/account/device';
import { devicePushToken, signOut } from '@/services/signOut';
import { toastError } from '@/utils/toasts';

/** Where there is a `warning`, ask before calling `run`. */
export function useSignOut() {
  const account = useSession();
  const queued = useSignal(account.queue.state).waiting;
  const online = useOnline();
  const pushSlot = slotOf(
    useProfile().profile.data?.pushTokens,
    useSignal(devicePushToken),
  );
  const getsPush = !!pushSlot;
  const [busy, setBusy] = useState(false);

  async function run() {
    setBusy(true);
    await signOut(account, pushSlot).catch(toastError);
    setBusy(false);
  }

  const warning = busy ? null : signOutWarning({ queued, online, getsPush });
  return { warning, run, busy };
}

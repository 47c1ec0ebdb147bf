import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '@/hooks/useProfile';
import { useSignal } from '@/hooks/useSignal';
import { freeSlot, slotOf } from '@/lib/account/device';
import { backend } from '@/services/backend';
import { devicePushToken } from '@/services/signOut';
import { toastNotice } from '@/utils/toasts';

/** Stores this device's push token, and shows a push that arrives while the app is open. */
export function usePushNotices(): void {
  const { profile, write } = useProfile();
  const token = useSignal(devicePushToken);

  useEffect(() => {
    const { push } = backend();
    // Someone who turns push down still has the inbox and mail.
    push?.register().then(devicePushToken.set, () => {});
    return push?.onReceive(({ title, body }) => toastNotice(title, body));
  }, []);

  // Once a launch, not on each change: signing out would put it straight back.
  const store = useEffectEvent((pushToken: string) => {
    const held = profile.data?.pushTokens;
    if (!slotOf(held, pushToken))
      write({ pushTokens: { [freeSlot(held)]: pushToken } });
  });
  // A saved copy may not know which slots other devices have taken.
  const hasProfile = !!profile.data && profile.fresh;
  useEffect(() => {
    if (token && hasProfile) store(token);
  }, [token, hasProfile]);
}

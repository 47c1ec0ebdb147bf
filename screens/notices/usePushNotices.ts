import { useEffect, useEffectEvent, useState } from 'react';
import { useProfile } from '@/hooks/useProfile';
import { backend } from '@/services/backend';
import { toastNotice } from '@/utils/toasts';

/** Stores this device's push token, and shows a push that arrives while the app is open. */
export function usePushNotices(): void {
  const { profile, write } = useProfile();
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    const { push } = backend();
    // Someone who turns push down still has the inbox and mail.
    push?.register().then(setToken, () => {});
    return push?.onReceive(({ title, body }) => toastNotice(title, body));
  }, []);

  // Once a launch, not on each change: two devices would overwrite each other for ever.
  const store = useEffectEvent((pushToken: string) => {
    if (profile.data?.pushToken !== pushToken) write({ pushToken });
  });
  const hasProfile = !!profile.data;
  useEffect(() => {
    if (token && hasProfile) store(token);
  }, [token, hasProfile]);
}

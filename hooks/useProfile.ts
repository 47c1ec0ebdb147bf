import { userDoc } from '@/lib/account/refs';
import { useLive } from './useLive';
import { useQueuedWrite } from './useQueuedWrite';
import { useIsGuest, useSession } from './useSession';

/** The signed-in person's own document, and the way to change it. A guest has none. */
export function useProfile() {
  const ref = userDoc(useSession().uid);
  return {
    profile: useLive(useIsGuest() ? null : ref),
    ...useQueuedWrite(ref, 'That change to your profile was not saved.'),
  };
}

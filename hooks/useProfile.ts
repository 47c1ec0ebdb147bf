import { userDoc } from '@/lib/account/refs';
import { useLive } from './useLive';
import { useQueuedWrite } from './useQueuedWrite';
import { useSession } from './useSession';

/** The signed-in person's own document, and the way to change it. */
export function useProfile() {
  const ref = userDoc(useSession().uid);
  return {
    profile: useLive(ref),
    ...useQueuedWrite(ref, 'That change to your profile was not saved.'),
  };
}

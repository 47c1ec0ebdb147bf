import { usePaged } from '@/hooks/usePaged';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { inboxOf } from '@/lib/notices/refs';

const PAGE = 15;

/** The newest notices. Those after `seenAt` are unread. */
export function useInbox() {
  const { uid } = useSession();
  const { profile, write } = useProfile();
  return {
    ...usePaged((limit) => inboxOf(uid, limit), PAGE),
    seenAt: profile.data?.inboxSeenAt ?? 0,
    markSeen: (inboxSeenAt: number) => write({ inboxSeenAt }),
  };
}

import { useLive } from '@/hooks/useLive';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { inboxOf } from '@/lib/notices/refs';

export const INBOX_PAGE = 15;

/** The newest notices. Those after `seenAt` are unread. */
export function useInbox(limit = INBOX_PAGE) {
  const notices = useLive(inboxOf(useSession().uid, limit));
  const { profile, write } = useProfile();
  return {
    notices,
    seenAt: profile.data?.inboxSeenAt ?? 0,
    markSeen: (inboxSeenAt: number) => write({ inboxSeenAt }),
  };
}

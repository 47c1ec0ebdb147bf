import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { inviteOf } from '@/lib/groups/refs';
import { isPass } from '@/lib/guests/pass';

/** A group's code and token. A guest is never given them. */
export function useInvite(groupId: string | null | undefined) {
  const { uid } = useSession();
  return useLive(groupId && !isPass(uid) ? inviteOf(groupId) : null);
}

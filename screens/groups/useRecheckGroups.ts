import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { groupsOf, groupsOfAfresh } from '@/lib/groups/refs';

/**
 * After refusing a listener, Firestore can hold back the others' news until its
 * next answer (the emulator does), so this asks it something.
 */
export function useRecheckGroups(refused: boolean): void {
  const { uid } = useSession();
  const count = useLive(groupsOf(uid)).data?.length;
  useLive(refused && count ? groupsOfAfresh(uid, count) : null);
}

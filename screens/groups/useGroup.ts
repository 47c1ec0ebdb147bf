import { useLive } from '@/hooks/useLive';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';

export const useGroup = (groupId: string) =>
  allOf({ group: useLive(groupDoc(groupId)) });

import { useLive } from '@/hooks/useLive';
import { pastPlacesIn } from '@/lib/plans/proposals';
import { openPlansOf, pastPlansOf } from '@/lib/plans/refs';

const PLANS_READ = 10;

export function usePastPlaces(groupId: string) {
  const open = useLive(openPlansOf(groupId)).data ?? [];
  const past = useLive(pastPlansOf(groupId, PLANS_READ)).data ?? [];
  return pastPlacesIn([...past, ...open]);
}

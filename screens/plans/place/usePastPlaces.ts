import { useLive } from '@/hooks/useLive';
import { useOpenPlans } from '@/hooks/useOpenPlans';
import { pastPlacesIn } from '@/lib/plans/proposals';
import { pastPlansOf } from '@/lib/plans/refs';

const PLANS_READ = 10;

export function usePastPlaces(groupId: string) {
  const open = useOpenPlans(groupId).data ?? [];
  const past = useLive(pastPlansOf(groupId, PLANS_READ)).data ?? [];
  return pastPlacesIn([...past, ...open]);
}

import { useAnswer } from '@/hooks/useAnswer';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { groupsOf } from '@/lib/groups/refs';
import { maySendLink } from '@/lib/guests/seats';
import type { WithId } from '@/lib/refs';

export function useMaySendLink(bill: Bill | null): boolean {
  const { uid } = useSession();
  const group = useLive(groupsOf(uid)).data?.find(
    ({ id }) => id === bill?.groupId,
  );
  return !!bill && maySendLink(bill, group, uid);
}

/** The token of a bill's own link. Fetched ahead, since a browser opens its share sheet only straight after a tap. */
export function useBillLink(bill: WithId<Bill> | null): string | null {
  const wanted = useMaySendLink(bill) && bill ? { billId: bill.id } : null;
  return useAnswer('getBillLink', wanted).data?.token ?? null;
}

import { StackActions } from '@react-navigation/native';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { billDoc } from '@/lib/bills/refs';
import { groupsOf } from '@/lib/groups/refs';
import { isPass } from '@/lib/guests/pass';
import type { LinkPreview } from '@/lib/links/preview';
import type { Landing } from '@/lib/paths';

/** Where a link leads: by its token once that has been previewed, and until then by its address. */
export function landingOf(
  address: Landing,
  preview: LinkPreview | undefined,
  uid: string,
): Landing {
  if (!preview) return address;
  if (preview.kind === 'bill') return { bill: preview.billId };
  // The first release's bill links carry the group's token, and only members see all of its bills.
  const bill = isPass(uid) ? undefined : address.bill;
  return { group: preview.groupId, plan: preview.plan?.id, bill };
}

export function arriveAt({ group: groupId, plan, bill }: Landing) {
  if (bill) return StackActions.replace('Bill', { billId: bill });
  if (plan) return StackActions.replace('Plan', { groupId, planId: plan });
  return StackActions.replace('Group', { groupId });
}

/** `isIn` if this person needs no invite to get there, and undefined until that is known. */
export function useAccess(landing: Landing) {
  const groups = useLive(groupsOf(useSession().uid));
  const bill = useLive(landing.bill ? billDoc(landing.bill) : null);
  const { status, fresh, retry } = landing.bill ? bill : groups;
  const seemsIn = landing.bill
    ? !!bill.data
    : !!groups.data?.some(({ id }) => id === landing.group);
  // A saved copy may be from before a removal, but a weak signal must not keep anyone from it.
  const waitedEnough = useIsSlow(seemsIn && !fresh);
  const isAsking = status === 'loading' && !!(landing.bill ?? landing.group);
  const isKnown = seemsIn ? fresh || waitedEnough : !isAsking;
  return { isIn: isKnown ? seemsIn : undefined, seemsIn, recheck: retry };
}

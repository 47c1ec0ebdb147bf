import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import { isCurrent, rsvpTo, type RsvpStatus } from '@/lib/outings/outing';
import { rsvpDoc } from '@/lib/outings/refs';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';

export function useMyRsvp(plan: WithId<Plan>) {
  const { uid } = useSession();
  const ref = rsvpDoc(keyOfPlan(plan), uid);
  const stored = useLive(ref).data;
  const { write, pending, failures } = useQueuedWrite(
    ref,
    'The plan changed before your RSVP arrived, so it was not saved.',
  );
  // An answer given offline must show even if this document was never read.
  const latest = pending ?? stored;
  const rsvp = isCurrent(plan, latest) ? latest : null;
  const guests = rsvp?.guests ?? 0;
  return {
    status: rsvp?.status,
    guests,
    failures,
    /** My answer stands from before the time or place last changed. */
    isCarriedOver: (rsvp?.at ?? Infinity) < (plan.decision?.moved?.at ?? 0),
    unsent: useIsSlow(pending !== null),
    answer(status: RsvpStatus, guestCount = guests) {
      if (plan.decision) write(rsvpTo(plan.decision, status, guestCount));
    },
  };
}

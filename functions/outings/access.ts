import { isUpcoming } from '@/lib/outings/outing';
import type { PlanKey } from '@/lib/plans/plan';
import { refuse } from '@/lib/refusal';
import type { Instant } from '@/lib/time';
import type { Reader } from '../core/store';
import { planOfOrganizer } from '../plans/access';

export type Outing = Awaited<ReturnType<typeof outingOfOrganizer>>;

export async function outingOfOrganizer(
  reader: Reader,
  key: PlanKey,
  uid: string,
) {
  const found = await planOfOrganizer(reader, key, uid);
  const { plan } = found;
  if (!isUpcoming(plan))
    refuse(
      'failed-precondition',
      plan.open
        ? 'This plan is not decided yet.'
        : 'This outing is over or was cancelled.',
    );
  return { ...found, key, decision: plan.decision };
}

export function refuseOnceStarted({ decision }: Outing, now: Instant): void {
  if (now >= decision.startsAt)
    refuse('failed-precondition', 'This outing has already started.');
}

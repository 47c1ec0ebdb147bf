import type { Plan, PlanKey } from '@/lib/plans/plan';
import { planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Reader } from '../core/store';
import { groupOfMember } from '../groups/access';

export async function planOfMember(reader: Reader, key: PlanKey, uid: string) {
  const [group, plan] = await Promise.all([
    groupOfMember(reader, key.groupId, uid),
    reader.get(planDoc(key)),
  ]);
  return {
    group,
    plan: plan ?? refuse('not-found', 'This plan no longer exists.'),
  };
}

export async function planOfOrganizer(
  reader: Reader,
  key: PlanKey,
  uid: string,
) {
  const found = await planOfMember(reader, key, uid);
  if (found.plan.organizerId !== uid)
    refuse('permission-denied', 'Only the plan’s organizer can do that.');
  return found;
}

/** `seen` is the revision that the organizer was looking at. */
export function checkRevision(plan: Plan, seen = plan.revision): void {
  if (seen !== plan.revision)
    refuse('aborted', 'The plan has changed. Have another look.');
}

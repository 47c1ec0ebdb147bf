import { Pill } from '@/components/Pill';
import { useSession } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import type { Decision, Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { isVerified } from '@/lib/reviews/attendance';

type Props = { group: WithId<Group>; plan: WithId<Plan>; decision: Decision };

export function AttendancePanel({ plan }: Props) {
  const { uid } = useSession();
  return isVerified(plan, uid) && <Pill tone="mint" label="Verified diner" />;
}

import { Section } from '@/components/Section';
import { Segmented } from '@/components/Segmented';
import { useLive } from '@/hooks/useLive';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import type { Group } from '@/lib/groups/group';
import { currentRsvps } from '@/lib/outings/outing';
import { rsvpDoc, rsvpsOf } from '@/lib/outings/refs';
import type { Decision, Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { BillsSection } from '../bills/BillsSection';

const ANSWERS = [
  { value: 'yes', label: 'Yes', tone: 'mint' },
  { value: 'maybe', label: 'Maybe', tone: 'amber' },
  { value: 'no', label: 'No', tone: 'red' },
] as const;

type Props = { group: WithId<Group>; plan: WithId<Plan>; decision: Decision };

export function OutingPanel({ group, plan, decision }: Props) {
  const { uid } = useSession();
  const key = { groupId: group.id, planId: plan.id };
  const rsvps = currentRsvps(
    plan,
    useLive(rsvpsOf(key)).data ?? [],
    group.memberIds,
  );
  const { write } = useQueuedWrite(
    rsvpDoc(key, uid),
    'The plan changed before your RSVP arrived.',
  );
  return (
    <>
      <Section
        title={`${rsvps.filter(({ status }) => status === 'yes').length} going`}
      >
        <Segmented
          label="Your RSVP"
          choices={ANSWERS}
          value={rsvps.find(({ id }) => id === uid)?.status}
          onChange={(status) =>
            write({ status, guests: 0, optionId: decision.optionId })
          }
        />
      </Section>
      <BillsSection group={group} plan={plan} />
    </>
  );
}

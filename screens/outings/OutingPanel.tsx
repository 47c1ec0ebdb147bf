import { Card } from '@/components/Card';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import type { Group } from '@/lib/groups/group';
import { isUpcoming, turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { keyOfPlan, type Decision, type Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { space } from '@/theme';
import { BillsSection } from '../bills/BillsSection';
import { AttendancePanel } from '../reviews/AttendancePanel';
import { BookingRow } from './BookingRow';
import { OutingActions } from './OutingActions';
import { RsvpControl } from './RsvpControl';
import { RsvpList } from './RsvpList';

type Props = { group: WithId<Group>; plan: WithId<Plan>; decision: Decision };

export function OutingPanel({ group, plan, decision }: Props) {
  const rsvps = useLive(rsvpsOf(keyOfPlan(plan)));
  const upcoming = isUpcoming(plan);
  return (
    <>
      {upcoming && (
        <Card style={{ paddingTop: space.xs }}>
          <RsvpControl plan={plan} />
        </Card>
      )}
      <OutingActions plan={plan} decision={decision} />
      {upcoming && <BookingRow plan={plan} />}
      {rsvps.status === 'ready' ? (
        <RsvpList
          group={group}
          plan={plan}
          turnout={turnoutOf(plan, rsvps.data, group.memberIds)}
        />
      ) : (
        <Unloaded state={rsvps} what="the RSVPs" cards={1} />
      )}
      <AttendancePanel group={group} plan={plan} decision={decision} />
      <BillsSection group={group} plan={plan} />
    </>
  );
}

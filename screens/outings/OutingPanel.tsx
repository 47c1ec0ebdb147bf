import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import type { Group } from '@/lib/groups/group';
import { liveBookingOf } from '@/lib/outings/booking';
import { turnoutOf } from '@/lib/outings/outing';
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

function Preparations(props: Props & { started: boolean }) {
  const { group, plan, decision, started } = props;
  const rsvps = useLive(rsvpsOf(keyOfPlan(plan)));
  const turnout = turnoutOf(plan, rsvps.data ?? [], group.memberIds);
  const showsBooking = !started || (plan.open && liveBookingOf(plan));
  return (
    <Column>
      {plan.open && (
        <Card style={styles.rsvp}>
          <RsvpControl plan={plan} />
        </Card>
      )}
      <OutingActions plan={plan} decision={decision} started={started} />
      {showsBooking && <BookingRow plan={plan} turnout={turnout} />}
      {rsvps.status === 'ready' ? (
        <RsvpList
          group={group}
          plan={plan}
          turnout={turnout}
          started={started}
        />
      ) : (
        <Unloaded state={rsvps} what="the RSVPs" cards={1} />
      )}
    </Column>
  );
}

export function OutingPanel(props: Props) {
  const { group, plan, decision } = props;
  const started = useNow() >= decision.startsAt || !plan.open;
  const parts = [
    <Preparations key="preparations" {...props} started={started} />,
    <AttendancePanel key="attendance" {...props} />,
    <BillsSection key="bills" group={group} plan={plan} />,
  ];
  // At the table and after it, the bill comes first.
  return started ? parts.reverse() : parts;
}

const styles = StyleSheet.create({ rsvp: { paddingTop: space.xs } });

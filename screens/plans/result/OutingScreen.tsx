import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FailedChanges } from '@/components/FailedChanges';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useFailedChanges } from '@/hooks/useQueue';
import { useIsGuest, useSession } from '@/hooks/useSession';
import { liveBookingOf } from '@/lib/outings/booking';
import { turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { takesBookings } from '@/lib/plans/place';
import { keyOfPlan, type Decision } from '@/lib/plans/plan';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { voterIdsOf } from '@/lib/plans/voting';
import { isVerified } from '@/lib/reviews/attendance';
import { formatWhen } from '@/lib/time';
import { space } from '@/theme';
import { BillsSection } from '../../bills/BillsSection';
import { SignInHint } from '../../guests/SignInOffer';
import { BookingRow } from '../../outings/BookingRow';
import { OutingActions } from '../../outings/OutingActions';
import { RsvpControl, useMyRsvp } from '../../outings/RsvpControl';
import { RsvpList } from '../../outings/RsvpList';
import { AttendancePanel } from '../../reviews/AttendancePanel';
import { PlanFrame } from '../PlanFrame';
import { usePlanAgain, type PlanView } from '../planView';
import { HowDecided } from './HowDecided';
import { Invitation } from './Invitation';

/** Votes, and RSVPs once their own control is gone, that came too late. */
function TooLate({ plan }: PlanView) {
  const key = keyOfPlan(plan);
  const { uid } = useSession();
  const failures = useFailedChanges(
    plan.open ? ballotDoc(key, uid) : planDoc(key),
  );
  return <FailedChanges failures={failures} />;
}

type Props = { view: PlanView; decision: Decision; created: boolean };

/** A plan once it is decided. */
export function OutingScreen({ view, decision, created }: Props) {
  const { group, plan, now } = view;
  const isGuest = useIsGuest();
  const planAgain = usePlanAgain(plan);
  const rsvps = useLive(rsvpsOf(keyOfPlan(plan)));
  const turnout = turnoutOf(plan, rsvps.data ?? [], voterIdsOf(group));
  const started = now >= decision.startsAt || !plan.open;

  // Whoever invites is going. Only their own phone may write that.
  const myRsvp = useMyRsvp(plan);
  const sayYes = useEffectEvent(() => myRsvp.answer('yes'));
  useEffect(() => {
    if (created) sayYes();
  }, [created]);

  const showsBooking =
    takesBookings(decision.restaurant) &&
    (!started || (plan.open && liveBookingOf(plan)));
  const attendance = isGuest ? (
    !started && (
      <SignInHint
        key="attendance"
        reason="to get reminders"
        message="Guests get no word if the time or place changes."
      />
    )
  ) : (
    <AttendancePanel
      key="attendance"
      group={group}
      plan={plan}
      decision={decision}
    />
  );
  const bills = <BillsSection key="bills" group={group} plan={plan} />;
  const answers =
    rsvps.status === 'ready' ? (
      <RsvpList
        key="answers"
        group={group}
        plan={plan}
        turnout={turnout}
        started={started}
      />
    ) : (
      <Unloaded key="answers" state={rsvps} what="the RSVPs" cards={1} />
    );
  // Who is coming matters most before the meal, the bill during it, and the review after.
  const parts = !started
    ? [answers, attendance, bills]
    : plan.open
      ? [bills, attendance, answers]
      : [attendance, bills, answers];

  return (
    <PlanFrame view={view} footer={!started && <RsvpControl plan={plan} />}>
      <TooLate {...view} />
      <Invitation
        view={view}
        decision={decision}
        turnout={rsvps.status === 'ready' ? turnout : null}
        started={started}
      />
      <OutingActions plan={plan} decision={decision} started={started} />
      {showsBooking && <BookingRow plan={plan} turnout={turnout} />}
      {parts}
      {started && plan.open && (
        <Card style={styles.rsvp}>
          <RsvpControl plan={plan} />
        </Card>
      )}
      <HowDecided plan={plan} decision={decision} />
      {!plan.open && <Button kind="tinted" {...planAgain} />}
    </PlanFrame>
  );
}

/** Check-ins, reviews and bills outlive a cancellation. */
export function CancelledScreen(view: PlanView) {
  const { group, plan } = view;
  const { decision } = plan;
  const { uid } = useSession();
  const planAgain = usePlanAgain(plan);
  return (
    <PlanFrame view={view}>
      <TooLate {...view} />
      <StatePanel
        icon="event-busy"
        title="This plan was cancelled"
        message={
          decision
            ? `${decision.restaurant.name} on ${formatWhen(decision.startsAt)} is off.`
            : 'It ended before anything was decided.'
        }
      >
        <Button {...planAgain} />
      </StatePanel>
      {decision && isVerified(plan, uid) && (
        <AttendancePanel group={group} plan={plan} decision={decision} />
      )}
      {decision && <BillsSection group={group} plan={plan} />}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  rsvp: { paddingTop: space.xs },
});

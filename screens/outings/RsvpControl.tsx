import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FailedChanges } from '@/components/FailedChanges';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import {
  isCurrent,
  RSVP_ANSWERS,
  rsvpTo,
  type RsvpStatus,
} from '@/lib/outings/outing';
import { rsvpDoc } from '@/lib/outings/refs';
import { keyOfPlan, type Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { size, space } from '@/theme';
import { RsvpSheet } from './RsvpSheet';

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

const HEADLINES = {
  yes: 'You are going',
  maybe: 'You might go',
  no: 'You are not going',
};

export function RsvpControl({ plan }: { plan: WithId<Plan> }) {
  const { status, guests, unsent, failures, isCarriedOver, answer } =
    useMyRsvp(plan);
  const organizes = useSession().uid === plan.organizerId;
  const [editing, setEditing] = useState(false);
  return (
    <Column gap="none">
      <Row gap="xs" style={styles.top}>
        <Text variant="strong" grow aria-live="polite">
          {status ? HEADLINES[status] : 'Are you going?'}
        </Text>
        {unsent && <Pill tone="amber" label="Pending" />}
        {status !== 'no' && (
          <Button
            kind="link"
            label={guests > 0 ? `+${countOf(guests, 'guest')}` : 'Add guests'}
            onPress={() => setEditing(true)}
            style={styles.link}
          />
        )}
      </Row>
      <Segmented
        label="Your RSVP"
        choices={RSVP_ANSWERS}
        value={status}
        onChange={(chosen) => answer(chosen)}
      />
      {isCarriedOver && status !== 'no' && !organizes && (
        <Row gap="xs">
          <Text variant="secondary" color="amber" grow>
            The plan has changed.
          </Text>
          <Button
            kind="link"
            tone="red"
            label="I can’t make it"
            onPress={() => answer('no')}
            style={styles.link}
          />
        </Row>
      )}
      {failures.length > 0 && (
        <Column style={styles.failures}>
          <FailedChanges failures={failures} />
        </Column>
      )}
      {editing && (
        <RsvpSheet
          current={{ status: status ?? 'yes', guests }}
          onSave={answer}
          onClose={() => setEditing(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: size.target },
  failures: { marginTop: space.sm },
  link: { paddingHorizontal: space.xs },
});

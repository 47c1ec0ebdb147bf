import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FailedChanges } from '@/components/FailedChanges';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import type { Plan } from '@/lib/plans/plan';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { size, space } from '@/theme';
import { ANSWERS } from './answers';
import { RsvpSheet } from './RsvpSheet';
import { useMyRsvp } from './useMyRsvp';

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
        choices={ANSWERS}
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

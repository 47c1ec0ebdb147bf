import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/theme';
import { personIn } from './People';
import type { PlanView } from './planView';

/** The note, as a message from the organizer. */
export function PlanNote({ group, plan }: PlanView) {
  const organizer = personIn(group, plan.organizerId);
  return (
    !!plan.note && (
      <Row style={styles.row}>
        <Avatar person={organizer} size={28} />
        <Column gap="none" style={styles.bubble}>
          <Text variant="caption" color="muted">
            {organizer.name}
          </Text>
          <Text selectable>{plan.note}</Text>
        </Column>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.dialog,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.input,
  },
});

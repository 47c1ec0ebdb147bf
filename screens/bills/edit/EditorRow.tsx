import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { BillLine } from '@/lib/bills/bill';
import { describeUnits } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { colors, radius, space, tones } from '@/theme';

export function EditorRow({
  line,
  onPress,
}: {
  line: BillLine;
  onPress(): void;
}) {
  return (
    <Touchable
      accessibilityHint="Edits this line"
      style={[styles.row, line.doubtful && styles.doubtful]}
      onPress={onPress}
    >
      <Column gap="none" grow>
        <Text variant="strong">{line.label}</Text>
        {line.qty > 1 && (
          <Text variant="secondary" color="muted">
            {describeUnits(line)}
          </Text>
        )}
      </Column>
      {line.doubtful && <Pill tone="amber" label="Check" />}
      <Text figures>{formatPesos(line.total)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  doubtful: { borderColor: tones.amber.edge },
});

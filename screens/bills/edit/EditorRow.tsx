import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Bill, BillLine } from '@/lib/bills/bill';
import { describeUnits } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { colors, radius, space, tones } from '@/theme';
import { LineStrip } from '../../receipts/LineStrip';

export function EditorRow({
  bill,
  line,
  onPress,
}: {
  bill: WithId<Bill>;
  line: BillLine;
  onPress(): void;
}) {
  return (
    <Touchable
      accessibilityHint="Edits this line"
      style={[styles.row, line.doubtful && styles.doubtful]}
      onPress={onPress}
    >
      <Row>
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
      </Row>
      {line.doubtful && line.strip && (
        <LineStrip
          billId={bill.id}
          photoIds={bill.photoIds}
          strip={line.strip}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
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

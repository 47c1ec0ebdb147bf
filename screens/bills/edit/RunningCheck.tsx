import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Bill } from '@/lib/bills/bill';
import { checkAgainstPrint } from '@/lib/bills/preview';
import { billTotal } from '@/lib/bills/totals';
import { formatPesos } from '@/lib/money';
import { colors } from '@/theme';

/** The total, and how it compares with what the receipt prints. */
export function RunningCheck({
  bill,
  onPress,
}: {
  bill: Bill;
  onPress(): void;
}) {
  const { gaps, matches } = checkAgainstPrint(bill);
  return (
    <Touchable accessibilityHint="Goes to the charges" onPress={onPress}>
      <Column gap="none" aria-live="polite">
        {gaps.map((gap) => (
          <Row key={gap}>
            <Icon name="warning-amber" size={16} color={colors.amber} />
            <Text variant="pill" color="amber">
              {gap}
            </Text>
          </Row>
        ))}
        <Row>
          {matches && <Icon name="check-circle" color={colors.mint} />}
          <Text variant="label" color={matches ? 'mint' : 'text'} grow>
            {matches ? 'Matches the receipt' : 'Total'}
          </Text>
          <Text variant="heading" figures testID="editor-total">
            {formatPesos(billTotal(bill))}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

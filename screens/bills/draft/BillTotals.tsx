import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Bill } from '@/lib/bills/bill';
import { addedCharges, billTotal } from '@/lib/bills/totals';
import { formatPesos } from '@/lib/money';
import { space } from '@/theme';

/** The foot of the receipt, so that every diner can see how the total comes about. */
export const BillTotals = memo(function BillTotals({ bill }: { bill: Bill }) {
  const rows = [
    { label: 'Subtotal', amount: bill.subtotal },
    ...addedCharges(bill),
    ...bill.discounts.map(({ label, amount }) => ({ label, amount: -amount })),
  ].filter(({ amount }) => amount !== 0);
  return (
    <Column gap="xs" style={styles.totals}>
      {rows.map(({ label, amount }, index) => (
        <Row key={index} spread>
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text variant="secondary" color="muted" figures>
            {formatPesos(amount)}
          </Text>
        </Row>
      ))}
      <Row spread>
        <Text variant="strong">Total</Text>
        <Text variant="strong" figures>
          {formatPesos(billTotal(bill))}
        </Text>
      </Row>
      {bill.taxIncluded && bill.tax > 0 && (
        <Text variant="secondary" color="muted">
          Prices include {formatPesos(bill.tax)} VAT.
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ totals: { paddingHorizontal: space.md } });

import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { StatementRow } from '@/lib/ledger/statement';
import { formatPesos } from '@/lib/money';

/** Labelled amounts in a column, with a rule above each sum. */
export function StatementRows({ rows }: { rows: StatementRow[] }) {
  return (
    <Column gap="sm" testID="statement">
      {rows.map(({ label, detail, amount, sum, void: struck }, index) => (
        <Fragment key={index}>
          {sum && index > 0 && <Divider />}
          <Row accessible gap="md">
            <Column gap="none" grow>
              <Text variant={sum ? 'strong' : 'body'}>{label}</Text>
              {!!detail && (
                <Text variant="secondary" color="muted">
                  {detail}
                </Text>
              )}
            </Column>
            <Text
              variant={sum ? 'strong' : 'body'}
              color={struck ? 'muted' : 'text'}
              figures
              style={struck && styles.struck}
            >
              {formatPesos(amount)}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { formatPesos, type Centavos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { space, type ColorName } from '@/theme';
import { OpenBillRow } from './OpenBillRow';
import { useOpenMoney } from './useOpenMoney';

type TotalProps = {
  label: string;
  amount: Centavos;
  color: ColorName;
  testID: string;
};

function Total({ label, amount, color, testID }: TotalProps) {
  return (
    <Column accessible gap="xs" style={styles.total}>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text
        variant="title"
        figures
        color={amount > 0 ? color : 'muted'}
        testID={testID}
      >
        {formatPesos(amount)}
      </Text>
    </Column>
  );
}

/** "You owe" and "Owed to you", over the first few bills that make them up. */
export function DebtSummary({ most = 3 }: { most?: number }) {
  const navigation = useNavigation();
  const money = useOpenMoney();
  if (money.status !== 'ready')
    return <Unloaded state={money} what="what you owe" cards={1} />;
  const { youOwe, owedToYou, bills } = money.data;
  return (
    <List>
      <Row wrap gap="md" style={styles.totals}>
        <Total label="You owe" amount={youOwe} color="amber" testID="you-owe" />
        <Total
          label="Owed to you"
          amount={owedToYou}
          color="mint"
          testID="owed-to-you"
        />
      </Row>
      {bills.slice(0, most).map((bill) => (
        <OpenBillRow key={bill.billId} bill={bill} />
      ))}
      {bills.length > most && (
        <ListRow
          icon="more-horiz"
          title={countOf(bills.length - most, 'more open bill')}
          onPress={() => navigation.navigate('MyBills')}
        />
      )}
    </List>
  );
}

const styles = StyleSheet.create({
  totals: { padding: space.lg },
  total: { flexGrow: 1, minWidth: '45%' },
});

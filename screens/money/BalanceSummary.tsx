import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { totalsOf, type Balance } from '@/lib/ledger/balances';
import { formatPesos, type Centavos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { colors, space, type ColorName } from '@/theme';
import { Figure } from './Figure';
import { LeadPanel } from './Lead';
import {
  countedDebts,
  describeDebts,
  disputedAmount,
  standingOf,
} from './standing';

type TotalProps = {
  label: string;
  amount: Centavos;
  color: ColorName;
  testID: string;
};

function Total({ label, amount, color, testID }: TotalProps) {
  return (
    <Column accessible gap="none" style={styles.total}>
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

type RowProps = { balance: Balance; groupId?: string };

function BalanceRow({ balance, groupId }: RowProps) {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const { title, headline, amount, note, tone } = standingOf(balance, uid);
  const { pair, other, disputed } = balance;
  const debts = countedDebts(balance);
  const facts = [
    note ?? describeDebts(debts),
    debts.length > 0 &&
      disputed.length > 0 &&
      `${formatPesos(disputedAmount(balance))} disputed`,
  ];
  return (
    <View style={styles.ruled} testID={`balance-${other.id}`}>
      <ListRow
        leading={<Avatar person={other} size={36} />}
        title={title ?? headline}
        hint={facts.filter(Boolean).join(' · ')}
        trailing={<Figure amount={amount} tone={tone} />}
        onPress={() =>
          navigate('Balance', { pair, ...(groupId && { groupId }) })
        }
      />
    </View>
  );
}

type Props = {
  balances: Balance[];
  /** The group that the balances are limited to. */
  groupId?: string;
  most?: number;
  /** A last row. */
  children?: ReactNode;
};

/** "You owe" and "Owed to you", over the people behind them. */
export function BalanceSummary({
  balances,
  groupId,
  most = 3,
  children,
}: Props) {
  const [expanded, setExpanded] = useState(false);
  const { youOwe, owedToYou } = totalsOf(balances, useSession().uid);
  const net = owedToYou - youOwe;
  // The button that stands for the rest takes the last row's place.
  const shown =
    expanded || balances.length <= most
      ? balances
      : balances.slice(0, most - 1);
  const rest = balances.length - shown.length;
  return (
    <LeadPanel flush tone={net === 0 ? 'neutral' : net > 0 ? 'mint' : 'amber'}>
      <Column gap="xs" style={styles.totals}>
        <Row wrap gap="md">
          <Total
            label="You owe"
            amount={youOwe}
            color="amber"
            testID="you-owe"
          />
          <Total
            label="Owed to you"
            amount={owedToYou}
            color="mint"
            testID="owed-to-you"
          />
        </Row>
        {youOwe > 0 && owedToYou > 0 && (
          <Text variant="secondary">
            {net === 0
              ? 'In all, you are even.'
              : `In all, you are ${formatPesos(Math.abs(net))} ${net > 0 ? 'ahead' : 'behind'}.`}
          </Text>
        )}
      </Column>
      {shown.map((balance) => (
        <BalanceRow key={balance.pair} balance={balance} groupId={groupId} />
      ))}
      {rest > 0 && (
        <View style={styles.ruled}>
          <Button
            kind="link"
            label={countOf(rest, 'more person', 'more people')}
            onPress={() => setExpanded(true)}
          />
        </View>
      )}
      {!!children && <View style={styles.ruled}>{children}</View>}
    </LeadPanel>
  );
}

const styles = StyleSheet.create({
  totals: { padding: space.lg },
  total: { flexGrow: 1, minWidth: '45%' },
  ruled: { borderTopWidth: 1, borderTopColor: colors.wash },
});

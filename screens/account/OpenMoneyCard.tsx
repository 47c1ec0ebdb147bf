import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import type { Balance } from '@/lib/ledger/balances';
import { describeOpenMoney } from '../money/useBalances';

export function OpenMoneyCard({ balances }: { balances: Balance[] }) {
  const navigation = useNavigation();
  const facts = describeOpenMoney(balances, useSession().uid);
  if (facts.length === 0)
    return (
      <Banner tone="mint" message="You owe nothing, and nobody owes you." />
    );
  return (
    <Card tone="amber">
      <Text role="heading" aria-level={2} variant="heading">
        Money is still open
      </Text>
      <Row wrap>
        {facts.map((fact) => (
          <Pill key={fact} tone="amber" label={fact} />
        ))}
      </Row>
      <Text variant="secondary" color="muted">
        Deleting your account cancels no debt. You will no longer see these
        bills, and friends will no longer see how to pay you, so settle up first
        if you can.
      </Text>
      <Button
        small
        kind="tinted"
        tone="amber"
        label="See my bills"
        onPress={() => navigation.navigate('MyBills')}
      />
    </Card>
  );
}

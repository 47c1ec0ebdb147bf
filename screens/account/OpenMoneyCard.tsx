import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatPesos, type Centavos } from '@/lib/money';

type Props = { youOwe: Centavos; owedToYou: Centavos };

export function OpenMoneyCard({ youOwe, owedToYou }: Props) {
  const navigation = useNavigation();
  if (youOwe === 0 && owedToYou === 0)
    return (
      <Banner tone="mint" message="You owe nothing, and nobody owes you." />
    );
  return (
    <Card tone="amber">
      <Text role="heading" aria-level={2} variant="heading">
        Money is still open
      </Text>
      <Row wrap>
        {youOwe > 0 && (
          <Pill tone="amber" label={`You owe ${formatPesos(youOwe)}`} />
        )}
        {owedToYou > 0 && (
          <Pill tone="mint" label={`You are owed ${formatPesos(owedToYou)}`} />
        )}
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

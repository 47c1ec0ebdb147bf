import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { listNames } from '@/lib/bills/wording';
import { isOwedTo, sideOf, type Debt } from '@/lib/ledger/debt';
import { awaitingAgreement, waysToPay } from '@/lib/ledger/paymentDetails';
import { LIMITS } from '@/lib/limits';
import { paymentQrOf } from '@/lib/payqr/refs';
import { photoDoc } from '@/lib/photos';
import { space } from '@/theme';

function Agree({ debts }: { debts: Debt[] }) {
  const { run, busy } = useCommand('agreeToBeOwed');
  const debtIds = debts.slice(0, LIMITS.debtsPerCommand).map(({ id }) => id);
  return (
    <Column gap="sm">
      <Text variant="secondary" color="muted">
        If this is right, let those who owe you see where to send it.
      </Text>
      <Button
        small
        kind="quiet"
        icon="visibility"
        label="Show my payment details"
        busy={busy}
        onPress={() => run({ debtIds })}
      />
    </Column>
  );
}

function Shown() {
  const { navigate } = useNavigation();
  const me = useProfile().profile.data;
  const qr = useLive(photoDoc(paymentQrOf(useSession().uid), 'thumb'));
  if (!me || qr.status === 'loading') return null;
  const ways = waysToPay(me.payment ?? {}).map(({ label }) => label);
  if (me.payment?.qr || qr.data) ways.push('QR code');
  const edit = () => navigate('PaymentDetails');
  return ways.length > 0 ? (
    <Row style={styles.shown}>
      <Text variant="secondary" color="muted" grow>
        They see your {listNames(ways)}.
      </Text>
      <Button
        kind="link"
        label="Edit"
        aria-label="Edit payment details"
        onPress={edit}
      />
    </Row>
  ) : (
    <Button
      small
      kind="quiet"
      icon="account-balance-wallet"
      label="Add payment details"
      onPress={edit}
    />
  );
}

/** What those who owe me on these debts see of my payment details. A guest keeps none. */
export function MyDetails({ debts }: { debts: Debt[] }) {
  const { uid } = useSession();
  const owed = debts.filter(
    (debt) => isOwedTo(debt, uid) && !debt[sideOf(debt, uid)].guest,
  );
  const hidden = awaitingAgreement(owed, uid);
  if (owed.length === 0) return null;
  return hidden.length > 0 ? <Agree debts={hidden} /> : <Shown />;
}

// The link's target is taller and wider than its words.
const styles = StyleSheet.create({
  shown: { marginVertical: -space.md, marginRight: -space.md },
});

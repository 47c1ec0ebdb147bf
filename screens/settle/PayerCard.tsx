import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import { billTotal } from '@/lib/bills/totals';
import { listNames } from '@/lib/bills/wording';
import { debtsOfBill } from '@/lib/ledger/refs';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { openMoney } from '@/lib/settle/openMoney';
import { waysToPay } from '@/lib/settle/payment';
import { paymentCopyDoc } from '@/lib/settle/refs';
import type { Share } from '@/lib/settle/share';
import { Headline } from './Headline';

function ConfirmPayer({ billId }: { billId: string }) {
  const confirm = useCommand('agreeToBeOwed');
  const debtIds = useLive(debtsOfBill(billId)).data?.map(({ id }) => id) ?? [];
  return (
    <>
      <Divider />
      <Text variant="secondary" color="muted">
        You were named as the payer. If that is right, let the others see where
        to send it.
      </Text>
      <Button
        small
        icon="account-balance-wallet"
        label="Show my payment details"
        busy={confirm.busy}
        onPress={() => confirm.run({ debtIds })}
      />
    </>
  );
}

/** What the others see of my payment details. */
function DetailsShown({ bill }: { bill: WithId<Bill> }) {
  const navigation = useNavigation();
  const copy = useLive(paymentCopyDoc(bill.id, mainPayer(bill).id));
  if (copy.status !== 'ready') return null;
  const ways = waysToPay(copy.data?.details ?? {}).map(({ label }) => label);
  if (copy.data?.hasQr) ways.push('QR code');
  const edit = () => navigation.navigate('PaymentDetails');
  return ways.length > 0 ? (
    <>
      <Divider />
      <Row>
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
    </>
  ) : (
    <Button
      small
      kind="tinted"
      icon="account-balance-wallet"
      label="Add payment details"
      onPress={edit}
    />
  );
}

type Props = { bill: WithId<Bill>; shares: Share[] };

/** What is still owed to the payer, or by them. */
export function PayerCard({ bill, shares }: Props) {
  const copy = useLive(paymentCopyDoc(bill.id, mainPayer(bill).id));
  const { youOwe, owedToYou, toConfirm, sent } = openMoney(
    shares,
    mainPayer(bill).id,
  );
  if (owedToYou > 0) {
    const notes = [
      toConfirm > 0 &&
        `${formatPesos(toConfirm)} is marked paid, for you to confirm.`,
      youOwe > 0 && `You have ${formatPesos(youOwe)} to pay back.`,
    ];
    return (
      <Card tone="mint">
        <Headline
          tone="mint"
          icon="call-received"
          headline="Owed to you"
          amount={owedToYou}
          note={notes.filter(Boolean).join(' ')}
        />
        {copy.data !== null ? (
          <DetailsShown bill={bill} />
        ) : (
          <ConfirmPayer billId={bill.id} />
        )}
      </Card>
    );
  }
  if (youOwe + sent > 0)
    return (
      <Card tone="amber">
        <Headline
          tone="amber"
          icon="undo"
          headline={youOwe > 0 ? 'To pay back' : 'Paid back, not yet confirmed'}
          amount={youOwe || sent}
        />
      </Card>
    );
  return (
    <Card tone="mint">
      <Headline
        tone="mint"
        icon="check-circle"
        headline="Everyone has paid"
        amount={billTotal(bill)}
      />
    </Card>
  );
}

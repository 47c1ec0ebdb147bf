import { useEffect, useState } from 'react';
import { z } from 'zod/v3';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useSavedState } from '@/hooks/useSavedState';
import { useSession } from '@/hooks/useSession';
import { actionsOnBalance } from '@/lib/ledger/actions';
import type { Balance, Person } from '@/lib/ledger/balances';
import {
  hasWayToPay,
  payeeShownTo,
  paymentDetailsSchema,
} from '@/lib/ledger/paymentDetails';
import type { Centavos } from '@/lib/money';
import { Numbers, PayQr } from './PayQr';
import { OriginalCode } from './QrCodes';

const savedSchema = z.object({
  details: paymentDetailsSchema,
  hasPicture: z.boolean(),
});

/** The amount on "I paid", so that the code, the copy and the button never differ. */
export function amountToSend(balance: Balance, uid: string): Centavos {
  const { next } = actionsOnBalance(balance, uid);
  return next?.name === 'markPaid' ? next.input.amount : 0;
}

/** The details of whoever I owe on this debt, as they are now. */
export const usePayeeDetails = (debtId?: string) =>
  useAnswer(
    'readPaymentDetails',
    debtId ? { debtId, withPicture: false } : null,
  );

type Props = { debtId: string; payee: Person; amount: Centavos };

function Original({ debtId, payee, amount }: Props) {
  const read = useAnswer('readPaymentDetails', { debtId, withPicture: true });
  if (read.status !== 'ready')
    return <Unloaded state={read} what="their picture" cards={1} />;
  const { picture } = read.data;
  return <OriginalCode picture={picture} name={payee.name} amount={amount} />;
}

function NoDetails({ reason }: { reason: string }) {
  return (
    <Text variant="secondary" color="muted">
      {reason} Pay in cash, or ask where to send it.
    </Text>
  );
}

function Details(props: Props) {
  const { debtId, payee, amount } = props;
  const [qrOpen, setQrOpen] = useState(false);
  const read = usePayeeDetails(debtId);
  const isStale = useIsSlow(read.status !== 'ready');
  const [saved, save] = useSavedState(`pay-to:${payee.id}`, savedSchema);
  useEffect(() => {
    if (read.data) save(savedSchema.parse(read.data));
  }, [read.data, save]);

  const shown = read.data ?? saved;
  if (!shown && read.status === 'offline')
    return (
      <Text variant="secondary" color="muted">
        Where to send it shows once you are back online.
      </Text>
    );
  if (!shown && read.status === 'failed')
    return (
      <Row>
        <Text variant="secondary" color="muted" grow>
          We could not load where to send it.
        </Text>
        <Button kind="link" label="Try again" onPress={read.retry} />
      </Row>
    );
  if (!shown) return <Skeleton cards={1} />;
  if (!hasWayToPay({ ...shown, picture: null }))
    return (
      <Row>
        <NoDetails reason={`${payee.name} has no payment details here.`} />
        <Button kind="link" label="Check again" onPress={read.retry} />
      </Row>
    );
  return (
    <Column>
      <Numbers details={shown.details} />
      {isStale && (
        <Text variant="secondary" color="muted">
          As last saved on this phone. Check the name before you send.
        </Text>
      )}
      {shown.hasPicture && (
        <Button
          small
          kind="quiet"
          icon="qr-code-2"
          label="Show QR code"
          onPress={() => setQrOpen(true)}
        />
      )}
      {qrOpen && (
        <Sheet title={`Pay ${payee.name}`} onClose={() => setQrOpen(false)}>
          <PayQr
            payee={shown}
            name={payee.name}
            amount={amount}
            original={<Original {...props} />}
          />
        </Sheet>
      )}
    </Column>
  );
}

/** The other's numbers and QR code, for as long as I have something to send. */
export function PayTo({ balance }: { balance: Balance }) {
  const { uid } = useSession();
  const { other, debts } = balance;
  const amount = amountToSend(balance, uid);
  if (amount === 0) return null;
  if (!other.uid || other.guest)
    return <NoDetails reason={`${other.name} has no account here.`} />;
  const debt = debts.find((each) => payeeShownTo(each, uid) === other.uid);
  return debt ? (
    <Details debtId={debt.id} payee={other} amount={amount} />
  ) : (
    <NoDetails reason={`${other.name} has not shown their payment details.`} />
  );
}

import { useState } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import type { Bill } from '@/lib/bills/bill';
import { mainPayer } from '@/lib/bills/paidBy';
import { billDoc } from '@/lib/bills/refs';
import type { Centavos } from '@/lib/money';
import { photoDoc } from '@/lib/photos';
import type { WithId } from '@/lib/refs';
import { hasWayToPay, qrUnder, waysToPay } from '@/lib/settle/payment';
import { paymentCopyDoc } from '@/lib/settle/refs';
import { OriginalCode } from '../payqr/OriginalCode';
import { PayQr } from '../payqr/PayQr';
import { CopyButton } from '../sharing/CopyButton';

type Props = { bill: WithId<Bill>; amount: Centavos };

function Original({ bill, amount }: Props) {
  const picture = useLive(photoDoc(qrUnder(billDoc(bill.id)), 'full'));
  return picture.status === 'ready' ? (
    <OriginalCode
      picture={picture.data}
      name={mainPayer(bill).name}
      amount={amount}
    />
  ) : (
    <Unloaded state={picture} what="their picture" cards={1} />
  );
}

/** The payer's numbers and QR code, for someone who owes. */
export function PayTo({ bill, amount }: Props) {
  const [qrOpen, setQrOpen] = useState(false);
  const copy = useLive(paymentCopyDoc(bill.id, mainPayer(bill).id));
  if (copy.status !== 'ready')
    return <Unloaded state={copy} what="the payment details" cards={1} />;
  if (!copy.data || !hasWayToPay(copy.data))
    return (
      <Text variant="secondary" color="muted">
        {copy.data
          ? 'They have no payment details here.'
          : 'They have not shown their payment details yet.'}{' '}
        Pay in cash, or ask where to send it.
      </Text>
    );

  const { details, hasQr } = copy.data;
  return (
    <>
      {waysToPay(details).map(({ label, number, shown }, index) => (
        <Row key={index}>
          <Column accessible gap="none" grow>
            <Text variant="secondary" color="muted">
              {label}
            </Text>
            <Text variant="heading" selectable>
              {shown}
            </Text>
          </Column>
          <CopyButton what={`${label} number`} text={number} />
        </Row>
      ))}
      {!!details.accountName && (
        <Text variant="secondary" color="muted">
          Account name: {details.accountName}
        </Text>
      )}
      {hasQr && (
        <Button
          small
          kind="tinted"
          tone="sky"
          icon="qr-code-2"
          label="Show QR code"
          onPress={() => setQrOpen(true)}
        />
      )}
      {qrOpen && (
        <Sheet
          title={`Pay ${mainPayer(bill).name}`}
          onClose={() => setQrOpen(false)}
        >
          <PayQr
            payee={{ details, hasPicture: hasQr }}
            name={mainPayer(bill).name}
            amount={amount}
            original={<Original bill={bill} amount={amount} />}
          />
        </Sheet>
      )}
    </>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import type { Bill } from '@/lib/bills/bill';
import { billDoc } from '@/lib/bills/refs';
import type { WithId } from '@/lib/refs';
import {
  hasWayToPay,
  isPayerConfirmed,
  qrUnder,
  waysToPay,
} from '@/lib/settle/payment';
import { paymentCopyDoc } from '@/lib/settle/refs';
import { radius } from '@/theme';
import { StoredPhoto } from '../photos/StoredPhoto';
import { CopyButton } from '../sharing/CopyButton';

/** The payer's numbers and QR code, for someone who owes. */
export function PayTo({ bill }: { bill: WithId<Bill> }) {
  const [qrOpen, setQrOpen] = useState(false);
  const copy = useLive(paymentCopyDoc(bill.id, bill.payerId));
  if (copy.status !== 'ready')
    return <Unloaded state={copy} what="the payment details" cards={1} />;
  if (!copy.data || !hasWayToPay(copy.data))
    return (
      <Text variant="secondary" color="muted">
        {isPayerConfirmed(bill)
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
        <Sheet title={`Pay ${bill.payerName}`} onClose={() => setQrOpen(false)}>
          <StoredPhoto
            photo={qrUnder(billDoc(bill.id))}
            size="full"
            alt="Payment QR code"
            contentFit="contain"
            style={styles.qr}
          />
          <Text variant="secondary" color="muted">
            Paying from this phone? Take a screenshot, then upload it in your
            wallet or bank app.
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qr: { width: '100%', aspectRatio: 0.8, borderRadius: radius.input },
});

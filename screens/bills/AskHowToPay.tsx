import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { isPayer } from '@/lib/bills/seats';
import { useNeedsPaymentDetails } from '../payqr/PaymentDetailsSheet';
import type { EditableBill } from './editableBill';

type Props = { editable: EditableBill; onAdd(): void };

/** Asks a payer with no payment details for them, beside the button that makes the bill final. */
export function AskHowToPay({ editable: { bill, uid }, onAdd }: Props) {
  if (!useNeedsPaymentDetails() || !isPayer(bill, uid)) return null;
  return (
    <Banner
      icon="account-balance-wallet"
      message="Add your GCash or QR code, so that people can pay you."
      action={
        <Button
          kind="link"
          label="Add"
          aria-label="Add payment details"
          onPress={onAdd}
        />
      }
    />
  );
}

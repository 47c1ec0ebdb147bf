import { z } from 'zod/v3';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { useProfile } from '@/hooks/useProfile';
import { useSavedState } from '@/hooks/useSavedState';
import { PaymentForm } from './PaymentForm';

const askedSchema = z.boolean();

const useAsked = () => useSavedState('asked-payment-details', askedSchema);

/** True until a person has saved payment details, or has skipped them on this device. */
export function useNeedsPaymentDetails(): boolean {
  const me = useProfile().profile.data;
  const [asked] = useAsked();
  return !!me && !me.payment && !asked;
}

type Props = {
  /** They saved or skipped, and the bill can go on. */
  onDone(): void;
  onClose(): void;
};

/** Asks a payer where to send the money, before anyone is told to pay. What is typed is kept as a draft. */
export function PaymentDetailsSheet({ onDone, onClose }: Props) {
  const [, setAsked] = useAsked();

  function goOn() {
    setAsked(true);
    onDone();
  }

  return (
    <PaymentForm onSaved={goOn}>
      {(fields, save) => (
        <Sheet
          title="How should people pay you?"
          onClose={onClose}
          footer={
            <Row>
              <Button kind="quiet" label="Skip" onPress={goOn} />
              <Button grow label="Save and continue" onPress={save} />
            </Row>
          }
        >
          {fields}
        </Sheet>
      )}
    </PaymentForm>
  );
}

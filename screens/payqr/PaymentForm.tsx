import type { ReactNode } from 'react';
import { DraftNote } from '@/components/Banner';
import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useDraftForm, useFormDraft } from '@/hooks/useDraftForm';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import type { FormDraft } from '@/lib/formDraft';
import type { PaymentDetails } from '@/lib/ledger/paymentDetails';
import { paymentForm, type TypedPayment } from '@/lib/payqr/paymentForm';
import { toastDone } from '@/utils/toasts';
import { QrField } from './QrField';

const WALLET = {
  keyboardType: 'phone-pad',
  autoComplete: 'tel',
  placeholder: 'Mobile number',
} as const;

const asTyped = (details: PaymentDetails = {}): TypedPayment => ({
  gcash: details.gcash ?? '',
  maya: details.maya ?? '',
  bankName: details.bankName ?? '',
  bankAccount: details.bankAccount ?? '',
  accountName: details.accountName ?? '',
});

type Props = {
  /** Puts the fields on a screen or in a sheet. */
  children(fields: ReactNode, save: () => unknown): ReactNode;
  onSaved(): void;
  /** Shown until the form is ready. */
  fallback?: ReactNode;
};

type OpenProps = Props & {
  saved: TypedPayment;
  draft: FormDraft | null;
  onDraft(draft: FormDraft | null): void;
};

function OpenForm({ saved, draft, onDraft, onSaved, children }: OpenProps) {
  const online = useOnline();
  const { write } = useProfile();
  const { control, handleChanges, restored, discard } = useDraftForm(
    paymentForm,
    saved,
    draft,
    onDraft,
  );

  const save = handleChanges((payment) => {
    if (Object.keys(payment).length > 0) {
      write({ payment });
      toastDone(
        online
          ? 'Your payment details are saved.'
          : 'Saved on this phone. Others will see them once you are back online.',
      );
    }
    onDraft(null);
    onSaved();
  });

  const fields = (
    <>
      {restored && (
        <DraftNote
          message="These changes are not saved yet."
          onDiscard={discard}
        />
      )}
      <Text variant="secondary" color="muted">
        Only people who owe you see these. Add just what you use.
      </Text>
      <QrField />
      <FormField
        control={control}
        name="gcash"
        label="GCash number"
        {...WALLET}
      />
      <FormField
        control={control}
        name="maya"
        label="Maya number"
        {...WALLET}
      />
      <FormField
        control={control}
        name="bankName"
        label="Bank"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="bankAccount"
        label="Bank account number"
        keyboardType="number-pad"
      />
      <FormField
        control={control}
        name="accountName"
        label="Account name"
        hint="So that people can check who they are sending to."
        autoComplete="name"
        autoCapitalize="words"
      />
    </>
  );
  return children(fields, save);
}

export function PaymentForm(props: Props) {
  const me = useProfile().profile.data;
  const [draft, setDraft] = useFormDraft('payment-details');
  if (!me || draft === undefined) return props.fallback;
  return (
    <OpenForm
      {...props}
      saved={asTyped(me.payment)}
      draft={draft}
      onDraft={setDraft}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { DraftNote } from '@/components/DraftNote';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useDraftForm, useFormDraft } from '@/hooks/useDraftForm';
import { useOnline } from '@/hooks/useOnline';
import { useProfile } from '@/hooks/useProfile';
import type { FormDraft } from '@/lib/formDraft';
import type { PaymentDetails } from '@/lib/settle/payment';
import { paymentForm, type TypedPayment } from '@/lib/settle/paymentForm';
import { toastDone } from '@/utils/toasts';
import { QrField } from './QrField';

const TITLE = 'Payment details';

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

type FormProps = {
  saved: TypedPayment;
  draft: FormDraft | null;
  onDraft(draft: FormDraft | null): void;
};

function PaymentForm({ saved, draft, onDraft }: FormProps) {
  const navigation = useNavigation();
  const online = useOnline();
  const { write } = useProfile();
  const { control, handleChanges, restored, discard } = useDraftForm(
    paymentForm,
    saved,
    draft,
    onDraft,
  );

  const save = handleChanges((payment) => {
    write({ payment });
    onDraft(null);
    toastDone(
      online
        ? 'Your payment details are saved.'
        : 'Saved on this phone. Others will see them once you are back online.',
    );
    navigation.goBack();
  });

  return (
    <Screen title={TITLE} footer={<Button label="Save" onPress={save} />}>
      {restored && (
        <DraftNote
          message="These changes are not saved yet."
          onDiscard={discard}
        />
      )}
      <Text variant="secondary" color="muted">
        When a bill names you as its payer, the people on it see these, so that
        they can pay you back. Fill in only what you use.
      </Text>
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
      <Section title="QR code">
        <QrField />
      </Section>
    </Screen>
  );
}

export function PaymentDetailsScreen() {
  const me = useProfile().profile.data;
  const [draft, setDraft] = useFormDraft('payment-details');
  if (!me || draft === undefined)
    return (
      <Screen title={TITLE}>
        <Skeleton />
      </Screen>
    );
  return (
    <PaymentForm saved={asTyped(me.payment)} draft={draft} onDraft={setDraft} />
  );
}

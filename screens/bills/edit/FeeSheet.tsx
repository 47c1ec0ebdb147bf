import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Fee } from '@/lib/bills/bill';
import { feeForm } from '@/lib/bills/forms';
import { formatAmount } from '@/lib/money';
import { FormAmountField } from '../AmountField';
import { newId } from '../newId';

type Props = {
  fee?: Fee;
  onSave(fee: Fee): void;
  onDelete(fee: Fee): void;
  onClose(): void;
};

export function FeeSheet({ fee, onSave, onDelete, onClose }: Props) {
  const { control, handleSubmit, formState, setFocus } = useCheckedForm(
    feeForm,
    { label: fee?.label ?? '', amount: fee ? formatAmount(fee.amount) : '' },
  );
  const save = handleSubmit((entered) =>
    onSave({ ...entered, id: fee?.id ?? newId() }),
  );
  return (
    <FormSheet
      title={fee ? 'Edit the fee' : 'Add a fee'}
      dirty={formState.isDirty}
      onDone={save}
      onClose={onClose}
      action={
        fee && (
          <Button
            grow
            kind="tinted"
            tone="red"
            label="Delete"
            onPress={() => onDelete(fee)}
          />
        )
      }
    >
      <FormField
        control={control}
        name="label"
        label="Name"
        placeholder="Corkage"
        autoFocus={!fee}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('amount')}
      />
      <FormAmountField
        control={control}
        name="amount"
        label="Amount"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}

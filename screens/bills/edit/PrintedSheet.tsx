import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Bill } from '@/lib/bills/bill';
import type { Receipt } from '@/lib/bills/fields';
import { printedForm } from '@/lib/bills/forms';
import { sumOfLines } from '@/lib/bills/table';
import { formatAmount, formatPesos } from '@/lib/money';

const WORDS = {
  printedSubtotal: {
    title: 'Subtotal',
    hint: 'Before service, tip and discounts.',
  },
  amountDue: {
    title: 'Amount due',
    hint: 'What the receipt asks for, before any tip.',
  },
};

type Props = {
  name: keyof typeof WORDS;
  bill: Bill;
  onSave(fields: Partial<Receipt>): void;
  onClose(): void;
};

export function PrintedSheet({ name, bill, onSave, onClose }: Props) {
  const printed = bill[name];
  const { control, handleSubmit, formState } = useCheckedForm(printedForm, {
    amount: printed === null ? '' : formatAmount(printed),
  });
  const save = handleSubmit(({ centavos }) => onSave({ [name]: centavos }));
  const { title, hint } = WORDS[name];
  return (
    <FormSheet
      title={title}
      dirty={formState.isDirty}
      onDone={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="amount"
        label="Amount"
        placeholder="₱0.00"
        hint={hint}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
      {name === 'printedSubtotal' &&
        printed !== null &&
        bill.lines.length > 0 && (
          <Button
            small
            kind="quiet"
            label={`Use the sum of the lines, ${formatPesos(sumOfLines(bill.lines))}`}
            onPress={() => onSave({ printedSubtotal: null })}
          />
        )}
    </FormSheet>
  );
}

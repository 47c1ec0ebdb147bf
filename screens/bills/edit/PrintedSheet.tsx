import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Bill } from '@/lib/bills/bill';
import type { Receipt } from '@/lib/bills/fields';
import { printedForm } from '@/lib/bills/forms';
import { receiptOf } from '@/lib/bills/receipt';
import { sumOfLines } from '@/lib/bills/totals';
import { formatAmount, formatPesos } from '@/lib/money';
import { FormAmountField } from '../AmountField';

const WORDS = {
  printedSubtotal: {
    title: 'Subtotal',
    hint: 'Before service, tip and discounts.',
    blank: null,
  },
  rounding: {
    title: 'Rounding',
    hint: 'As printed, with a minus if the total was rounded down.',
    blank: 0,
  },
  deposit: {
    title: 'Deposit',
    hint: 'Paid beforehand, and left out of the amount due. Whoever paid it is paid back.',
    blank: 0,
  },
  amountDue: {
    title: 'Amount due',
    hint: 'What the receipt asks for, before any tip.',
    blank: null,
  },
};

type Props = {
  name: keyof typeof WORDS;
  bill: Bill;
  onSave(fields: Partial<Receipt>): void;
  onClose(): void;
};

export function PrintedSheet({ name, bill, onSave, onClose }: Props) {
  const printed = receiptOf(bill)[name];
  const signed = name === 'rounding';
  const { title, hint, blank } = WORDS[name];
  const { control, handleSubmit, formState } = useCheckedForm(
    printedForm({ signed }),
    {
      amount: printed ? (printed < 0 ? '-' : '') + formatAmount(printed) : '',
    },
  );
  const save = handleSubmit(({ centavos }) =>
    onSave({ [name]: centavos ?? blank }),
  );
  return (
    <FormSheet
      title={title}
      dirty={formState.isDirty}
      onDone={save}
      onClose={onClose}
    >
      <FormAmountField
        control={control}
        name="amount"
        label="Amount"
        hint={hint}
        // A number pad has no minus sign.
        inputMode={signed ? 'text' : 'decimal'}
        autoFocus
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

import { useController } from 'react-hook-form';
import { AmountField, FormAmountField } from '@/components/AmountField';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { List, SwitchRow } from '@/components/List';
import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import {
  CHARGE_LABELS,
  sumOfLines,
  type Bill,
  type ChargeName,
  type Fee,
} from '@/lib/bills/bill';
import type { Figure, Receipt } from '@/lib/bills/fields';
import {
  chargeForm,
  feeForm,
  printedForm,
  readFigure,
  typeFigure,
  type TypedFigure,
} from '@/lib/bills/forms';
import { priceCharge, receiptOf } from '@/lib/bills/receipt';
import { formatAmount, formatPesos, type Centavos } from '@/lib/money';
import { newId } from '../editableBill';

const UNITS = [
  { value: 'pesos', label: 'Pesos' },
  { value: 'percent', label: 'Percent' },
] as const;

type FigureFieldProps = {
  value: TypedFigure;
  onChange(value: TypedFigure): void;
  price(figure: Figure): Centavos;
  problem?: string;
  onSubmit(): void;
};

/** An amount or a percentage. The unit is a control, since a keypad has no % key. */
export function FigureField({
  value,
  onChange,
  price,
  problem,
  onSubmit,
}: FigureFieldProps) {
  const figure = readFigure(value);
  const field = {
    hint:
      'rate' in figure ? `That is ${formatPesos(price(figure))}.` : undefined,
    autoFocus: true,
    selectTextOnFocus: true,
    value: value.typed,
    problem,
    onChangeText: (typed: string) => onChange({ ...value, typed }),
    onSubmitEditing: () => onSubmit(),
  };
  return (
    <>
      <Segmented
        label="Unit"
        choices={UNITS}
        value={value.unit}
        onChange={(unit) => onChange({ ...value, unit })}
      />
      {value.unit === 'pesos' ? (
        <AmountField label="Amount" {...field} />
      ) : (
        <TextField
          label="Percentage"
          placeholder="0%"
          inputMode="decimal"
          {...field}
        />
      )}
    </>
  );
}

type ChargeSheetProps = {
  name: ChargeName;
  receipt: Receipt;
  subtotal: Centavos;
  onSave(fields: Partial<Receipt>): void;
  onClose(): void;
};

export function ChargeSheet({
  name,
  receipt,
  subtotal,
  onSave,
  onClose,
}: ChargeSheetProps) {
  const { control, handleSubmit, formState } = useCheckedForm(chargeForm, {
    figure: typeFigure(receipt[name]),
    included: receipt.taxIncluded,
    beforeVat: receipt.serviceBeforeVat,
  });
  const { field: figure, fieldState } = useController({
    control,
    name: 'figure',
  });
  const { field: included } = useController({ control, name: 'included' });
  const { field: beforeVat } = useController({ control, name: 'beforeVat' });
  const typed = readFigure(figure.value);
  const price = (charge: Figure, serviceBeforeVat = beforeVat.value) =>
    priceCharge(
      name,
      {
        ...receipt,
        [name]: charge,
        taxIncluded: included.value,
        serviceBeforeVat,
      },
      subtotal,
    );
  const save = handleSubmit((charge) =>
    onSave({
      [name]: charge.figure,
      taxIncluded: charge.included,
      serviceBeforeVat: charge.beforeVat,
    }),
  );

  return (
    <FormSheet
      title={CHARGE_LABELS[name]}
      dirty={formState.isDirty}
      onDone={save}
      onClose={onClose}
    >
      <FigureField
        value={figure.value}
        onChange={figure.onChange}
        price={price}
        problem={fieldState.error?.message}
        onSubmit={save}
      />
      {name === 'serviceCharge' && 'rate' in typed && receipt.taxIncluded && (
        <Segmented
          label="Worked out on the prices"
          choices={[
            {
              value: 'with',
              label: `With VAT, ${formatPesos(price(typed, false))}`,
            },
            {
              value: 'without',
              label: `Without VAT, ${formatPesos(price(typed, true))}`,
            },
          ]}
          value={beforeVat.value ? 'without' : 'with'}
          onChange={(base) => beforeVat.onChange(base === 'without')}
        />
      )}
      {name === 'tax' && (
        <List>
          <SwitchRow
            title="Already in the prices"
            hint={
              included.value
                ? 'As on most receipts. It is shown, not added.'
                : 'It is added on top of the lines.'
            }
            value={included.value}
            onChange={included.onChange}
          />
        </List>
      )}
    </FormSheet>
  );
}

type FeeSheetProps = {
  fee?: Fee;
  onSave(fee: Fee): void;
  onDelete(fee: Fee): void;
  onClose(): void;
};

export function FeeSheet({ fee, onSave, onDelete, onClose }: FeeSheetProps) {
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
      onDelete={fee && (() => onDelete(fee))}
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

type PrintedSheetProps = {
  name: keyof typeof WORDS;
  bill: Bill;
  onSave(fields: Partial<Receipt>): void;
  onClose(): void;
};

export function PrintedSheet({
  name,
  bill,
  onSave,
  onClose,
}: PrintedSheetProps) {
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

import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { List, SwitchRow } from '@/components/List';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Bill } from '@/lib/bills/bill';
import { toggled } from '@/lib/bills/changes';
import type { ReceiptDiscount } from '@/lib/bills/edits';
import { discountForm, typeFigure } from '@/lib/bills/forms';
import { priceFigure } from '@/lib/bills/receipt';
import { FormSheet } from '../FormSheet';
import { newId } from '../newId';
import { DinerChips } from '../people/DinerChips';
import { FigureField } from './FigureField';

type Props = {
  bill: Bill;
  discount?: ReceiptDiscount;
  startsPersonal: boolean;
  onSave(discount: ReceiptDiscount): void;
  onDelete(discount: ReceiptDiscount): void;
  onClose(): void;
};

export function DiscountSheet({
  bill,
  discount,
  startsPersonal,
  onSave,
  onDelete,
  onClose,
}: Props) {
  const { control, handleSubmit, formState } = useCheckedForm(discountForm, {
    label:
      discount?.label ??
      (startsPersonal ? 'Senior or PWD discount' : 'Discount'),
    figure: typeFigure(discount?.figure ?? { amount: 0 }),
    personal: discount?.personal ?? startsPersonal,
    for: discount?.for ?? [],
  });
  const { field: figure, fieldState } = useController({
    control,
    name: 'figure',
  });
  const { field: personal } = useController({ control, name: 'personal' });
  const { field: holders } = useController({ control, name: 'for' });
  const save = handleSubmit((entered) =>
    onSave({ ...entered, id: discount?.id ?? newId() }),
  );

  return (
    <FormSheet
      title={discount ? 'Edit the discount' : 'Add a discount'}
      dirty={formState.isDirty}
      onDone={save}
      onClose={onClose}
      action={
        discount && (
          <Button
            grow
            kind="tinted"
            tone="red"
            label="Delete"
            onPress={() => onDelete(discount)}
          />
        )
      }
    >
      <FigureField
        value={figure.value}
        onChange={figure.onChange}
        price={(typed) => priceFigure(typed, bill.subtotal)}
        problem={fieldState.error?.message}
        onSubmit={save}
      />
      <List>
        <SwitchRow
          title="Senior or PWD"
          hint="Comes off their own share. Use the printed amount, VAT exemption included."
          value={personal.value}
          onChange={personal.onChange}
        />
      </List>
      {personal.value && (
        <DinerChips
          label="Whose it is"
          people={bill.diners}
          isChosen={(id) => holders.value.includes(id)}
          onChange={(id, on) =>
            holders.onChange(toggled(holders.value, [id], on))
          }
        />
      )}
      <FormField
        control={control}
        name="label"
        label="Name"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}

import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { List, SwitchRow } from '@/components/List';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Bill } from '@/lib/bills/bill';
import { toggled } from '@/lib/bills/changes';
import type { ReceiptDiscount } from '@/lib/bills/edits';
import { discountForm, typeFigure } from '@/lib/bills/forms';
import { priceFigure } from '@/lib/bills/receipt';
import { newId } from '../newId';
import { DinerChips } from '../people/DinerChips';
import { FigureField } from './FigureField';

const usualName = (personal: boolean) =>
  personal ? 'Senior or PWD discount' : 'Discount';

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
  const { control, handleSubmit, formState, getValues, setValue } =
    useCheckedForm(discountForm, {
      label: discount?.label ?? usualName(startsPersonal),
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
  function setPersonal(on: boolean) {
    if (getValues('label') === usualName(!on)) setValue('label', usualName(on));
    personal.onChange(on);
  }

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
          onChange={setPersonal}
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

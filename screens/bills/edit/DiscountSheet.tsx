import { useController } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { List, SwitchRow } from '@/components/List';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Bill } from '@/lib/bills/bill';
import { toggled } from '@/lib/bills/changes';
import type { ReceiptDiscount } from '@/lib/bills/edits';
import { discountForm, typeFigure } from '@/lib/bills/forms';
import { priceFigure } from '@/lib/bills/receipt';
import { dinersOf } from '@/lib/bills/seats';
import { shortName } from '@/lib/bills/wording';
import { newId } from '../editableBill';
import { Face, FaceGrid } from '../people/Face';
import { FigureField } from './chargeSheets';

const usualName = (personal: boolean) =>
  personal ? 'Senior or PWD discount' : 'Discount';

type Props = {
  bill: Bill;
  discount?: ReceiptDiscount;
  /** Whose it is to begin with. */
  dinerId?: string;
  onSave(discount: ReceiptDiscount): void;
  onDelete(discount: ReceiptDiscount): void;
  onClose(): void;
};

export function DiscountSheet({
  bill,
  discount,
  dinerId,
  onSave,
  onDelete,
  onClose,
}: Props) {
  const { control, handleSubmit, formState, getValues, setValue } =
    useCheckedForm(discountForm, {
      label: discount?.label ?? usualName(!!dinerId),
      figure: typeFigure(discount?.figure ?? { amount: 0 }),
      personal: discount?.personal ?? !!dinerId,
      for: discount?.for ?? (dinerId ? [dinerId] : []),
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
      onDelete={discount && (() => onDelete(discount))}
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
        <FaceGrid role="group" aria-label="Whose it is">
          {dinersOf(bill).map(({ id, name, uid }) => {
            const chosen = holders.value.includes(id);
            return (
              <Face
                key={id}
                id={id}
                name={name}
                uid={uid}
                role="checkbox"
                caption={shortName(name, bill.seats)}
                chosen={chosen}
                onPress={() =>
                  holders.onChange(toggled(holders.value, [id], !chosen))
                }
              />
            );
          })}
        </FaceGrid>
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

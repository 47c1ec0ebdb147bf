import { useController } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { List, SwitchRow } from '@/components/List';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { CHARGE_LABELS, type ChargeName } from '@/lib/bills/bill';
import type { Receipt } from '@/lib/bills/fields';
import { chargeForm, typeFigure } from '@/lib/bills/forms';
import { priceFigure } from '@/lib/bills/receipt';
import type { Centavos } from '@/lib/money';
import { FigureField } from './FigureField';

type Props = {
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
}: Props) {
  const { control, handleSubmit, formState } = useCheckedForm(chargeForm, {
    figure: typeFigure(receipt[name]),
    included: receipt.taxIncluded,
  });
  const { field: figure, fieldState } = useController({
    control,
    name: 'figure',
  });
  const { field: included } = useController({ control, name: 'included' });
  const save = handleSubmit((charge) =>
    onSave({ [name]: charge.figure, taxIncluded: charge.included }),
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
        price={(typed) =>
          priceFigure(typed, subtotal, name === 'tax' && included.value)
        }
        problem={fieldState.error?.message}
        onSubmit={save}
      />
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

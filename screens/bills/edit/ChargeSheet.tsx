import { useController } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { List, SwitchRow } from '@/components/List';
import { Segmented } from '@/components/Segmented';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { CHARGE_LABELS, type ChargeName } from '@/lib/bills/bill';
import type { Figure, Receipt } from '@/lib/bills/fields';
import { chargeForm, readFigure, typeFigure } from '@/lib/bills/forms';
import { priceCharge } from '@/lib/bills/receipt';
import { formatPesos, type Centavos } from '@/lib/money';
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

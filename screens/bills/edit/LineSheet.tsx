import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormAmountField } from '@/components/AmountField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Layout';
import { Segmented } from '@/components/Segmented';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Bill, BillLine } from '@/lib/bills/bill';
import { lineForm } from '@/lib/bills/forms';
import { formatAmount, formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { LineStrip } from '../../receipts/ReceiptPhoto';
import { newId } from '../editableBill';

const PRICES = [
  { value: 'line', label: 'Line total' },
  { value: 'unit', label: 'Price of one' },
] as const;

type Props = {
  bill: WithId<Bill>;
  line?: BillLine;
  /** False if the line was refused. */
  onSave(line: BillLine): boolean;
  onDelete(line: BillLine): void;
  onClose(): void;
};

export function LineSheet({ bill, line, onSave, onDelete, onClose }: Props) {
  const { control, handleSubmit, formState, reset, setFocus } = useCheckedForm(
    lineForm,
    {
      label: line?.label ?? '',
      qty: String(line?.qty ?? 1),
      price: line ? formatAmount(line.total) : '',
      priceOf: 'line',
    },
  );
  const typed = useWatch({ control });
  const [added, setAdded] = useState<string | null>(null);
  const total = lineForm.safeParse({ ...typed, label: 'Line' }).data?.total;

  const save = handleSubmit((entered) => {
    if (
      onSave({
        ...entered,
        id: line?.id ?? newId(),
        ...(line?.strip && { strip: line.strip }),
      })
    )
      onClose();
  });
  const addAnother = handleSubmit((entered) => {
    if (!onSave({ ...entered, id: newId() })) return;
    setAdded(`Added ${entered.label}, ${formatPesos(entered.total)}.`);
    reset(undefined, { keepFieldsRef: true });
    setFocus('label');
  });

  return (
    <FormSheet
      title={line ? 'Edit the line' : 'Add a line'}
      dirty={formState.isDirty}
      onDone={line || formState.isDirty ? save : onClose}
      onClose={onClose}
      onDelete={line && (() => onDelete(line))}
      action={
        !line && (
          <Button grow kind="quiet" label="Add another" onPress={addAnother} />
        )
      }
    >
      {line?.strip && (
        <LineStrip
          billId={bill.id}
          photoIds={bill.photoIds}
          strip={line.strip}
        />
      )}
      {added && <Banner tone="mint" message={added} />}
      <FormField
        control={control}
        name="label"
        label="Item"
        autoFocus={!line}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <Row style={styles.figures}>
        <View style={styles.quantity}>
          <FormField
            control={control}
            name="qty"
            label="Quantity"
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <FormAmountField
          control={control}
          name="price"
          label="Price"
          hint={
            typed.priceOf === 'unit' && total
              ? `${formatPesos(total)} in all`
              : undefined
          }
          grow
          onSubmitEditing={line ? save : addAnother}
        />
      </Row>
      <Controller
        control={control}
        name="priceOf"
        render={({ field }) => (
          <Segmented
            label="The price is the"
            choices={PRICES}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  quantity: { width: '30%' },
});

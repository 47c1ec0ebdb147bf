import { useController } from 'react-hook-form';
import { z } from 'zod/v3';
import { DateTimePicker } from '@/components/DateTimePicker';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Bill } from '@/lib/bills/bill';
import { billTitleField, type BillChange } from '@/lib/bills/fields';
import { instantField } from '@/lib/fields';
import { DAY } from '@/lib/time';
import { serverNow } from '@/services/serverClock';
import type { EditableBill } from './editableBill';

const MODES = [
  { value: 'equal', label: 'Equal' },
  { value: 'itemized', label: 'Itemized' },
] as const;

type ModeSwitchProps = {
  value: Bill['mode'];
  onChange(mode: Bill['mode']): void;
};

export function ModeSwitch(props: ModeSwitchProps) {
  return <Segmented label="How to split" choices={MODES} {...props} />;
}

const detailsForm = z.object({
  title: billTitleField,
  date: z
    .number({ message: 'Enter a date and a time.' })
    .pipe(instantField)
    .refine((date) => date < serverNow() + DAY, 'That day has not come yet.'),
});

type DetailsSheetProps = { editable: EditableBill; onClose(): void };

export function DetailsSheet({
  editable: { bill, change },
  onClose,
}: DetailsSheetProps) {
  const { control, handleSubmit, formState } = useCheckedForm(detailsForm, {
    title: bill.title,
    date: bill.date,
  });
  const { field, fieldState } = useController({ control, name: 'date' });
  const { dirtyFields } = formState;
  // Only what was edited is sent, so that someone else's change to the other holds.
  const save = handleSubmit(({ title, date }) => {
    const changes: BillChange[] = [];
    if (dirtyFields.title) changes.push({ kind: 'title', title });
    if (dirtyFields.date) changes.push({ kind: 'date', date });
    if (changes.length === 0 || change(...changes)) onClose();
  });
  return (
    <FormSheet
      title="Name and date"
      dirty={formState.isDirty}
      problem={fieldState.error?.message}
      onDone={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="title"
        label="Name of the bill"
        onSubmitEditing={save}
      />
      <Text variant="label" color="muted">
        When you ate
      </Text>
      <DateTimePicker initial={bill.date} onChange={field.onChange} />
    </FormSheet>
  );
}

import { z } from 'zod/v3';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { Seat } from '@/lib/bills/bill';
import { guestNameField } from '@/lib/bills/fields';
import { describeGuest } from '@/lib/bills/wording';
import type { EditableBill } from '../editableBill';

const guestForm = z.object({ name: guestNameField });

type Props = { editable: EditableBill; guest: Seat; onClose(): void };

export function RenameGuestSheet({ editable, guest, onClose }: Props) {
  const { control, handleSubmit, formState } = useCheckedForm(guestForm, {
    name: guest.name,
  });
  const save = handleSubmit(({ name }) => {
    if (editable.change({ kind: 'nameGuest', dinerId: guest.id, name }))
      onClose();
  });
  return (
    <FormSheet
      title={describeGuest(editable.bill, guest)}
      dirty={formState.isDirty}
      onDone={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Guest’s name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}

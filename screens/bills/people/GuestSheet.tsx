import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod/v3';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { runsBill, type Diner } from '@/lib/bills/bill';
import { GUEST_PREFIX, guestNameField, type Change } from '@/lib/bills/fields';
import { describeGuest } from '@/lib/bills/wording';
import { newId } from '../newId';
import { DinerChips } from './DinerChips';
import type { Party } from './party';

const guestForm = z.object({ name: guestNameField, paidBy: z.string() });

type Props = { party: Party; guest?: Diner; onClose(): void };

export function GuestSheet({
  party: { bill, uid, change },
  guest,
  onClose,
}: Props) {
  const [dinerId] = useState(() => guest?.id ?? GUEST_PREFIX + newId());
  const { control, handleSubmit, formState } = useCheckedForm(guestForm, {
    name: guest?.name ?? '',
    paidBy: guest?.coveredBy ?? dinerId,
  });
  const runs = runsBill(bill, uid);

  async function finish(...changes: Change[]) {
    if (await change(...changes)) onClose();
  }

  const save = handleSubmit(({ name, paidBy }) => {
    const by = paidBy === dinerId ? null : paidBy;
    if (!guest) return finish({ kind: 'addGuest', dinerId, name, hostId: by });
    const naming: Change = { kind: 'nameGuest', dinerId, name };
    return by === (guest.coveredBy ?? null)
      ? finish(naming)
      : finish(naming, { kind: 'cover', dinerId, by });
  });

  return (
    <FormSheet
      title={guest ? describeGuest(bill, guest) : 'Add a guest'}
      dirty={formState.isDirty}
      busy={formState.isSubmitting}
      onDone={save}
      onClose={onClose}
      action={
        guest &&
        runs && (
          <Button
            grow
            kind="tinted"
            tone="red"
            label="Remove"
            onPress={() => finish({ kind: 'removeDiner', dinerId })}
          />
        )
      }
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
      {runs && (
        <Controller
          control={control}
          name="paidBy"
          render={({ field }) => (
            <DinerChips
              label="Who pays for them"
              people={[
                { id: dinerId, name: 'Themselves' },
                ...bill.diners.filter(({ id }) => id !== dinerId),
              ]}
              isChosen={(id) => id === field.value}
              onChange={(id) => field.onChange(id)}
            />
          )}
        />
      )}
    </FormSheet>
  );
}

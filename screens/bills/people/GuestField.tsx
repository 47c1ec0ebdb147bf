import { useState } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import type { BillChange } from '@/lib/bills/fields';
import { guestNamesField } from '@/lib/bills/forms';
import { findDiner, guestSeatId } from '@/lib/bills/seats';
import { guestNamed } from '@/lib/groups/guests';
import type { EditableBill } from '../editableBill';
import { newId } from '../newId';

/** Guests' names as they are typed. Whatever leaves the field calls `add`, so that none is lost. */
export function useGuestNames({ bill, group, change }: EditableBill) {
  const [typed, setTyped] = useState('');
  const names = guestNamesField.safeParse(typed);

  /** The changes that it made, or null if the names cannot be added. */
  function add(): BillChange[] | null {
    const guests = names.data?.map((name): BillChange => {
      const known = group && guestNamed(group, name);
      return known && !findDiner(bill, known.id)
        ? { kind: 'addMember', uid: known.id }
        : {
            kind: 'addGuest',
            dinerId: guestSeatId(bill.id, newId()),
            name,
            hostId: null,
          };
    });
    if (!guests || (guests.length > 0 && !change(...guests))) return null;
    setTyped('');
    return guests;
  }

  return { typed, setTyped, add, problem: names.error?.issues[0]?.message };
}

type Props = { names: ReturnType<typeof useGuestNames>; autoFocus?: boolean };

export function GuestField({ names, autoFocus }: Props) {
  return (
    <TextField
      label="Guests without the app"
      placeholder="Names, with commas"
      icon="person-add"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus={autoFocus}
      submitBehavior="submit"
      value={names.typed}
      problem={names.problem}
      onChangeText={names.setTyped}
      onSubmitEditing={names.add}
      trailing={
        !!names.typed.trim() && (
          <Button kind="link" label="Add" onPress={names.add} />
        )
      }
    />
  );
}

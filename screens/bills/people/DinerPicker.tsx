import { useState } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { BillChange } from '@/lib/bills/fields';
import { guestNamesField } from '@/lib/bills/forms';
import { dinersOf, findDiner, guestSeatId } from '@/lib/bills/seats';
import { addMembers } from '@/lib/bills/start';
import { shortName } from '@/lib/bills/wording';
import { guestNamed } from '@/lib/groups/guests';
import { countOf } from '@/lib/text';
import { candidatesFor, newId, type EditableBill } from '../editableBill';
import { Face, FaceGrid } from './Face';

/** Who was there: a tap on a face puts them on the bill, or takes them off. */
export function DinerPicker({ editable }: { editable: EditableBill }) {
  const { bill, change } = editable;
  const people = candidatesFor(editable);
  const dining = new Set(dinersOf(bill).map(({ id }) => id));
  const absentIds = people.map(({ id }) => id).filter((id) => !dining.has(id));
  const label = countOf(dining.size, 'diner');
  const toggle = (id: string) =>
    change(
      dining.has(id)
        ? { kind: 'removeDiner', dinerId: id }
        : { kind: 'addMember', uid: id },
    );

  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Row spread>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {people.length > 2 &&
          (absentIds.length > 0 ? (
            <Button
              kind="link"
              label="Select all"
              onPress={() => change(...addMembers(absentIds))}
            />
          ) : (
            <Button
              kind="link"
              label="Clear all"
              onPress={() => change({ kind: 'clearDiners' })}
            />
          ))}
      </Row>
      <FaceGrid>
        {people.map(({ id, name, uid }) => (
          <Face
            key={id}
            id={id}
            name={name}
            uid={uid}
            role="checkbox"
            caption={shortName(name, people)}
            chosen={dining.has(id)}
            onPress={toggle}
          />
        ))}
      </FaceGrid>
    </Column>
  );
}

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

type GuestFieldProps = {
  names: ReturnType<typeof useGuestNames>;
  autoFocus?: boolean;
};

export function GuestField({ names, autoFocus }: GuestFieldProps) {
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

import { useState } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import type { Diner } from '@/lib/bills/bill';
import type { Change } from '@/lib/bills/fields';
import { addMembers } from '@/lib/bills/start';
import { membersOf } from '@/lib/groups/group';
import { countOf } from '@/lib/text';
import { DinerChips } from './DinerChips';
import { GuestSheet } from './GuestSheet';
import type { Party } from './party';

const remove = (ids: string[]) =>
  ids.map((dinerId): Change => ({ kind: 'removeDiner', dinerId }));

export function DinerPicker({ party }: { party: Party }) {
  const { bill, group, change } = party;
  const [editing, setEditing] = useState<{ guest?: Diner } | null>(null);
  const seated = new Set(bill.diners.map(({ id }) => id));
  const memberIds = group?.memberIds ?? [];
  const absentIds = memberIds.filter((id) => !seated.has(id));
  const leavers = bill.diners.filter(
    ({ id, guest }) => !guest && !memberIds.includes(id),
  );

  return (
    <>
      <DinerChips
        label={countOf(bill.diners.length, 'diner')}
        people={[...(group ? membersOf(group) : []), ...leavers]}
        isChosen={(id) => seated.has(id)}
        onChange={(id, on) => change(...(on ? addMembers : remove)([id]))}
        action={
          memberIds.length > 2 &&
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
              onPress={() => change(...remove(memberIds))}
            />
          ))
        }
      >
        {bill.diners
          .filter(({ guest }) => guest)
          .map((guest) => (
            <Chip
              key={guest.id}
              lit
              icon="edit"
              label={guest.name}
              onPress={() => setEditing({ guest })}
            />
          ))}
        <Chip
          icon="person-add"
          label="Add guest"
          onPress={() => setEditing({})}
        />
      </DinerChips>
      {editing && (
        <GuestSheet
          party={party}
          guest={editing.guest}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

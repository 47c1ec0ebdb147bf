import { useState } from 'react';
import { Button } from '@/components/Button';
import { findDiner } from '@/lib/bills/bill';
import { DinerChips } from './DinerChips';
import type { Party } from './party';

/** Leaves a diner out of the treat, such as a guest who pays for themselves. */
export function OwnOnlyPicker({ party: { bill, change } }: { party: Party }) {
  const paying = bill.diners.filter(({ treated }) => !treated);
  const [open, setOpen] = useState(paying.some(({ ownOnly }) => ownOnly));
  const applies = paying.length > 1 && paying.length < bill.diners.length;

  // Always there, or the first treat would move the chips above it.
  if (!open || !applies)
    return (
      <Button
        kind="link"
        label="Someone pays only their own part"
        disabled={!applies}
        onPress={() => setOpen(true)}
      />
    );
  return (
    <DinerChips
      label="Who pays only their own part"
      people={paying}
      isChosen={(id) => !!findDiner(bill, id)?.ownOnly}
      onChange={(id, on) => change({ kind: 'ownOnly', dinerIds: [id], on })}
    />
  );
}

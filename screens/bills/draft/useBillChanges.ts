import { useMemo } from 'react';
import { useQueuedCommand } from '@/hooks/useQueuedCommand';
import type { Bill } from '@/lib/bills/bill';
import { previewChanges, type Actor } from '@/lib/bills/changes';
import type { BillChange } from '@/lib/bills/fields';
import { billDoc } from '@/lib/bills/refs';
import type { WithId } from '@/lib/refs';
import { tryChanges } from '../editableBill';

/** Queues changes to a bill, and shows them without waiting for a weak signal. */
export function useBillChanges(saved: WithId<Bill>, { uid, group }: Actor) {
  const { send, pending, failures } = useQueuedCommand(
    'changeBill',
    billDoc(saved.id),
    saved.revision,
  );

  const bill = useMemo(
    () =>
      pending.reduce(
        (shown, { changes }) => previewChanges(shown, changes, { uid, group }),
        saved,
      ),
    [saved, pending, uid, group],
  );

  function change(...changes: BillChange[]): boolean {
    if (!tryChanges(bill, changes, { uid, group })) return false;
    send({ billId: saved.id, changes });
    return true;
  }

  return { bill, change, changing: pending.length > 0, failures };
}

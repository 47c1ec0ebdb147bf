import isEqual from 'fast-deep-equal';
import { useMemo, useRef } from 'react';
import { z } from 'zod/v3';
import { useCommand } from '@/hooks/useCommand';
import { useSavedState } from '@/hooks/useSavedState';
import type { Bill } from '@/lib/bills/bill';
import { mergeEdits, trimEdits, type Edits } from '@/lib/bills/edits';
import { receiptField, type Receipt } from '@/lib/bills/fields';
import { receiptOf, withReceipt } from '@/lib/bills/receipt';
import type { WithId } from '@/lib/refs';

const editsSchema = z.object({ base: receiptField, mine: receiptField });

/** My edits to a bill's receipt, kept on this device until the server has them. */
export function useReceiptEdits(saved: WithId<Bill>) {
  const [kept, store] = useSavedState<Edits>(
    `billEdits:${saved.id}`,
    editsSchema,
  );
  const saving = useCommand('saveReceipt', { inline: true });
  const held = useRef<Edits | null>(null);

  const { theirs, edits, ...shown } = useMemo(() => {
    const theirs = receiptOf(saved);
    const { merged, conflicts } = kept
      ? mergeEdits(kept, theirs)
      : { merged: theirs, conflicts: [] };
    return {
      theirs,
      edits: {
        base: kept && conflicts.length > 0 ? kept.base : theirs,
        mine: merged,
      },
      receipt: merged,
      bill: withReceipt(saved, merged),
      conflicts,
      unsaved: !isEqual(merged, theirs),
    };
  }, [saved, kept]);

  function keep(next: Edits) {
    held.current = next;
    store(isEqual(next.base, next.mine) ? null : next);
  }

  return {
    ...shown,
    loaded: kept !== undefined,
    saving,
    /** Call on opening a form, so that what others save meanwhile is not taken as seen. */
    hold() {
      held.current = edits;
    },
    edit(change: (receipt: Receipt) => Receipt) {
      const { base, mine } = held.current ?? edits;
      keep({ base, mine: change(mine) });
    },
    keepMine: () => keep({ base: theirs, mine: edits.mine }),
    takeTheirs: () =>
      keep({
        base: theirs,
        mine: mergeEdits({ base: edits.base, mine: theirs }, edits.mine).merged,
      }),
    discard: () => keep({ base: theirs, mine: theirs }),
    async save(): Promise<boolean> {
      held.current = edits;
      const { ok } = await saving.run({
        billId: saved.id,
        ...trimEdits(edits),
      });
      if (ok) keep({ base: edits.mine, mine: held.current.mine });
      return ok;
    },
  };
}

export type ReceiptEdits = ReturnType<typeof useReceiptEdits>;

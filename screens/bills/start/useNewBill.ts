import { useState } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useSavedState } from '@/hooks/useSavedState';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { previewChanges } from '@/lib/bills/changes';
import { billTitleField, type Change } from '@/lib/bills/fields';
import { parseTotal } from '@/lib/bills/forms';
import { blankBill, seatingOf } from '@/lib/bills/start';
import type { Group } from '@/lib/groups/group';
import type { WithId } from '@/lib/refs';
import { tryChanges, type Party } from '../people/party';

type Entries = { title: string; total: string; changes: Change[] };

export type NewBill = Pick<Bill, 'planId' | 'mode'> & {
  group: WithId<Group>;
  suggested: Entries;
};

/** A bill that exists only on this phone until `create` sends it. */
export function useNewBill({ group, planId, mode, suggested }: NewBill) {
  const { uid } = useSession();
  const [entered, keep] = useSavedState<Partial<Entries>>(
    `newBill:${planId ?? group.id}`,
  );
  const [totalAsked, setTotalAsked] = useState(false);
  const { run, busy, problem } = useCommand('createBill', { inline: true });

  const entries = { ...suggested, ...entered };
  const enter = (some: Partial<Entries>) => keep({ ...entered, ...some });
  const title = entries.title.trim() || suggested.title;
  const read = parseTotal(entries.total);
  const total = 'centavos' in read ? read.centavos : null;

  const changer = { uid, group };
  const blank = blankBill(
    group,
    { planId, title, mode, organizerId: uid, createdAt: 0 },
    total,
  );
  const bill = previewChanges(blank, entries.changes, changer);
  const party: Party = {
    ...changer,
    bill,
    async change(...changes) {
      const changed = tryChanges(bill, changes, changer);
      if (changed) enter({ changes: seatingOf(changed) });
      return !!changed;
    },
  };

  /** The new bill's id, or null with the reason on screen. */
  async function create({ final }: { final: boolean }) {
    const needsTotal = final || (mode === 'equal' && !!entries.total.trim());
    setTotalAsked(needsTotal);
    if (needsTotal && total === null) return null;
    const outcome = await run({
      groupId: group.id,
      planId,
      title,
      mode,
      total,
      changes: seatingOf(bill),
      final,
    });
    // Should a failed request have got through, only the same title makes a retry a repeat.
    keep(outcome.ok ? null : { ...entered, title });
    return outcome.ok ? outcome.reply.billId : null;
  }

  const problems = {
    total: totalAsked && 'problem' in read ? read.problem : null,
    title: billTitleField.safeParse(title).error?.issues[0]?.message,
    server: problem,
  };
  return { party, entries, enter, create, busy, problems };
}

import { useMemo, useRef, useState } from 'react';
import { useCommand } from '@/hooks/useCommand';
import type { Bill } from '@/lib/bills/bill';
import { previewChanges, type Changer } from '@/lib/bills/changes';
import type { Change } from '@/lib/bills/fields';
import type { WithId } from '@/lib/refs';
import { tryChanges } from '../people/party';

/** `revision` is the first that holds these changes, once the server has said. */
type Sent = { changes: Change[]; revision: number };

/** Sends changes in order, and shows them without waiting for a weak signal. */
export function useBillChanges(saved: WithId<Bill>, { uid, group }: Changer) {
  const { run } = useCommand('changeBill');
  const [sent, setSent] = useState<Sent[]>([]);
  const latest = useRef<Promise<unknown>>(Promise.resolve());

  const bill = useMemo(
    () =>
      sent
        .filter(({ revision }) => revision > saved.revision)
        .reduce(
          (shown, { changes }) =>
            previewChanges(shown, changes, { uid, group }),
          saved,
        ),
    [saved, sent, uid, group],
  );

  async function change(...changes: Change[]): Promise<boolean> {
    if (!tryChanges(bill, changes, { uid, group })) return false;
    const mine = { changes, revision: Infinity };
    setSent((all) => [
      ...all.filter(({ revision }) => revision > saved.revision),
      mine,
    ]);
    const sending = latest.current.then(() =>
      run({ billId: saved.id, changes }),
    );
    latest.current = sending;
    const outcome = await sending;
    const revision = outcome.ok ? outcome.reply.revision : 0;
    setSent((all) =>
      all.map((each) => (each === mine ? { changes, revision } : each)),
    );
    return outcome.ok;
  }

  return { bill, change, changing: bill !== saved };
}

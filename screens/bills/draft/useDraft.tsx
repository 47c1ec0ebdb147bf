import {
  createContext,
  use,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useQueuedCommand } from '@/hooks/useQueuedCommand';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import type { Bill, Claim, Claims } from '@/lib/bills/bill';
import { previewChanges, type Actor } from '@/lib/bills/changes';
import {
  applyClaims,
  claimsByLine,
  disagreements,
  withClaimers,
  writeClaim,
} from '@/lib/bills/claims';
import type { BillChange } from '@/lib/bills/fields';
import { billDoc, claimsDoc } from '@/lib/bills/refs';
import {
  dinersOf,
  findDiner,
  mayActFor,
  runsBill,
  seatHeldBy,
} from '@/lib/bills/seats';
import { groupsOf } from '@/lib/groups/refs';
import type { WithId } from '@/lib/refs';
import { haptics } from '@/utils/haptics';
import type { EditorStart } from '../../routes';
import { tryChanges } from '../editableBill';

/** Queues changes to a bill, and shows them without waiting for a weak signal. */
function useBillChanges(saved: WithId<Bill>, { uid, group }: Actor) {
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

/** Chosen in place of a diner, it makes a tap give a line to all of them. */
export const EVERYONE = '*';

function linesNamedBy(change: BillChange): string[] {
  if (change.kind === 'claim') return [change.lineId];
  return change.kind === 'everyone' ? change.lineIds : [];
}

/** A draft as this phone shows it, and what its user can do to it. */
export function useDraft(saved: WithId<Bill>, claims: WithId<Claims>[]) {
  const { uid } = useSession();
  const group =
    useLive(groupsOf(uid)).data?.find(({ id }) => id === saved.groupId) ?? null;
  const own = useQueuedWrite(
    claimsDoc(saved.id, uid),
    'The bill was finalized before your claim arrived.',
  );
  // The server seats claimers too, a moment later.
  const seated = useMemo(
    () => withClaimers(saved, claims, group),
    [saved, claims, group],
  );
  const { bill, change, changing, failures } = useBillChanges(seated, {
    uid,
    group,
  });
  const runs = runsBill(bill, uid);
  const myId = seatHeldBy(bill, uid)?.id ?? uid;

  const [chosenId, claimFor] = useState(myId);
  const chosen = findDiner(bill, chosenId);
  const other =
    chosenId !== myId && mayActFor(bill, uid, chosen) ? chosen : undefined;
  const forEveryone = chosenId === EVERYONE && runs && bill.style === 'own';
  const dinerId = other?.id ?? myId;

  function setClaim(lineId: string, claim: Claim) {
    haptics.tap();
    // A change of mine to this line is still on its way, so this must follow it there.
    const isBehindChange =
      (bill.sharedAt[lineId] ?? 0) > saved.revision ||
      bill.assignments.some(
        (each) =>
          each.lineId === lineId &&
          each.dinerId === myId &&
          each.revision > saved.revision,
      );
    if (forEveryone)
      change({ kind: 'everyone', lineIds: [lineId], on: claim !== 0 });
    else if (other || isBehindChange)
      change({ kind: 'claim', lineId, dinerId, claim });
    else own.write({ lines: { [lineId]: writeClaim(claim, saved.revision) } });
  }

  return {
    uid,
    myId,
    group,
    bill,
    claims,
    runs,
    diners: useMemo(() => dinersOf(bill), [bill]),
    withClaims: useMemo(() => claimsByLine(bill), [bill]),
    /** The lines on which someone else's word has replaced mine. */
    overruled: disagreements(bill, claims).filter(
      ({ overruled }) => overruled === uid,
    ),
    change: useLatestCallback(change),
    /** Whose claims the lines show and take: mine, or `other`'s. */
    dinerId,
    other,
    forEveryone,
    claimFor,
    setClaim: useLatestCallback(setClaim),
    doneIds: claims.filter(({ done }) => done).map(({ id }) => id),
    setDone: (done: boolean) => own.write({ done }),
    /** My queued claims, once they are slow to arrive. */
    pendingLines: useIsSlow(!!own.pending || changing)
      ? (own.pending?.lines ?? {})
      : null,
    /** The server has yet to hear something that this phone shows. */
    sending: changing || !!own.pending,
    failures: [...own.failures, ...failures],
    failedLineIds: [
      ...own.failures.flatMap(({ fields }) => Object.keys(fields.lines ?? {})),
      ...failures.flatMap(({ input }) => input.changes).flatMap(linesNamedBy),
    ],
  };
}

export type Draft = ReturnType<typeof useDraft>;

export type SheetName =
  | 'breakdown'
  | 'details'
  | 'diners'
  | 'guests'
  | 'paidBy'
  | 'photo'
  | 'preview'
  | 'table';

/** The draft on screen, and the ways around that screen. */
export type OpenDraft = Draft & {
  showSheet(name: SheetName | null): void;
  showLine(lineId: string): void;
  openEditor(start?: EditorStart): void;
  /** Someone has gone looking for what blocks the bill, so those lines stand out. */
  highlighting: boolean;
};

// Contexts, so that a claim redraws the visible rows and not the list that holds them.
const Urgent = createContext<OpenDraft | null>(null);
const Deferred = createContext<OpenDraft | null>(null);

type ProviderProps = { draft: OpenDraft; children: ReactNode };

export function OpenDraftProvider({ draft, children }: ProviderProps) {
  const deferred = useDeferredValue(draft);
  return (
    <Urgent value={draft}>
      <Deferred value={deferred}>{children}</Deferred>
    </Urgent>
  );
}

/**
 * The lines are `urgent`: they show a claim before any total is worked out.
 * Not for a Sheet's children, which a phone draws outside the screen.
 */
export function useOpenDraft({ urgent = false } = {}): OpenDraft {
  const draft = use(urgent ? Urgent : Deferred);
  if (!draft) throw new Error('No draft is open.');
  return draft;
}

/** Every line with its claims, for whatever shows an amount. */
export const useClaimedBill = ({ bill, claims }: Draft) =>
  useMemo(() => applyClaims(bill, claims), [bill, claims]);

export type DraftSheetProps = { draft: OpenDraft; onClose(): void };

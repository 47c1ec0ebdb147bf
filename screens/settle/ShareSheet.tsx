import { useMemo } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { findDiner, mayActFor } from '@/lib/bills/seats';
import { explainShare } from '@/lib/bills/explain';
import { claimsOf } from '@/lib/bills/refs';
import { applyClaims } from '@/lib/bills/table';
import type { WithId } from '@/lib/refs';
import { hasGuestPage, type Share } from '@/lib/settle/share';
import { statementOf } from '@/lib/settle/statement';
import { nextStep } from '@/lib/settle/steps';
import { GuestLink } from './GuestLink';
import { StatementRows } from './StatementRows';
import { StepButton } from './StepButton';

const STEPS_BACK = ['markNotReceived', 'undoPaid', 'undoReceived'] as const;

type Props = { bill: WithId<Bill>; share: Share; onClose(): void };

/** One share opened into its lines and payments, with every step that I can take on it. */
export function ShareSheet({ bill, share, onClose }: Props) {
  const { uid } = useSession();
  const { dinerId } = share;
  const claims = useLive(claimsOf(bill.id));
  const parts = useMemo(
    () =>
      claims.data ? explainShare(applyClaims(bill, claims.data), dinerId) : [],
    [bill, claims.data, dinerId],
  );
  const diner = findDiner(bill, dinerId);
  const next = nextStep(share, uid);

  return (
    <Sheet
      title={dinerId === uid ? 'Your share' : share.name}
      onClose={onClose}
      footer={
        <>
          {STEPS_BACK.map((step) => (
            <StepButton key={step} kind="link" share={share} step={step} />
          ))}
          {/* This place is always taken, so that a double tap cannot land on an undo. */}
          {next ? (
            <StepButton share={share} step={next.name} />
          ) : (
            <Button kind="quiet" label="Done" onPress={onClose} />
          )}
        </>
      }
    >
      {!diner && <Banner message="Taken off this bill after paying." />}
      {claims.status === 'ready' ? (
        <StatementRows rows={statementOf(share, parts)} />
      ) : (
        <Unloaded state={claims} what="this share’s lines" cards={1} />
      )}
      {hasGuestPage(share) && mayActFor(bill, uid, diner) && (
        <GuestLink share={share} />
      )}
    </Sheet>
  );
}

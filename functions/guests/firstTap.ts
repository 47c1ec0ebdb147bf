import { writeClaim } from '@/lib/bills/claims';
import { billDoc, claimsDoc } from '@/lib/bills/refs';
import type { FirstTap } from '@/lib/guests/request';
import type { Scope } from '@/lib/guests/seats';
import { stampOnBehalf } from '@/lib/outings/agenda';
import { isCurrent, isUpcoming, rsvpTo } from '@/lib/outings/outing';
import { rsvpDoc } from '@/lib/outings/refs';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { pairingsOf, takesBallots } from '@/lib/plans/voting';
import type { Instant } from '@/lib/time';
import type { Tx } from '../core/store';

type Tap<Kind> = Extract<FirstTap, { kind: Kind }>;

async function keepClaim(
  tx: Tx,
  billId: string,
  uid: string,
  { lineId, claim, revision }: Tap<'claim'>,
) {
  const [bill, own] = await Promise.all([
    tx.get(billDoc(billId)),
    tx.get(claimsDoc(billId, uid)),
  ]);
  if (bill?.state !== 'draft' || !bill.lines.some(({ id }) => id === lineId))
    return false;
  const lines = {
    ...own?.lines,
    [lineId]: writeClaim(claim, Math.min(revision, bill.revision)),
  };
  tx.set(claimsDoc(billId, uid), { at: 0, ...own, lines });
  return true;
}

async function keepAnswer(
  tx: Tx,
  now: Instant,
  groupId: string,
  uid: string,
  tap: Tap<'vote' | 'rsvp'>,
) {
  const key = { groupId, planId: tap.planId };
  if (tap.kind === 'rsvp') {
    const [plan, own] = await Promise.all([
      tx.get(planDoc(key)),
      tx.get(rsvpDoc(key, uid)),
    ]);
    if (!plan || !isUpcoming(plan) || !isCurrent(plan, tap)) return false;
    tx.set(rsvpDoc(key, uid), {
      ...rsvpTo(plan.decision, tap.status, own?.guests ?? 0),
      at: stampOnBehalf(plan, own),
    });
    return true;
  }
  const [plan, own] = await Promise.all([
    tx.get(planDoc(key)),
    tx.get(ballotDoc(key, uid)),
  ]);
  if (
    !plan ||
    !takesBallots(plan, now) ||
    !pairingsOf(plan).some(({ id }) => id === tap.optionId)
  )
    return false;
  const votes = { ...(!own?.none && own?.votes), [tap.optionId]: true };
  tx.set(ballotDoc(key, uid), {
    at: stampOnBehalf(plan, own),
    seenAt: now,
    votes,
  });
  return true;
}

/** Stores a newcomer's first tap as their own document, if the plan or bill still takes it. */
export async function keepFirstTap(
  tx: Tx,
  now: Instant,
  scope: Scope,
  uid: string,
  tap: FirstTap | undefined,
): Promise<boolean> {
  if (!tap) return false;
  if (tap.kind === 'claim')
    return scope.kind === 'bill' && keepClaim(tx, scope.id, uid, tap);
  return scope.kind === 'group' && keepAnswer(tx, now, scope.id, uid, tap);
}

import { randomInt } from 'node:crypto';
import { billDoc } from '@/lib/bills/refs';
import { findSeat } from '@/lib/bills/seats';
import { drawInvite } from '@/lib/groups/invite';
import { groupDoc } from '@/lib/groups/refs';
import { maySendLink, type Scope } from '@/lib/guests/seats';
import {
  previewBillLink,
  previewGroup,
  previewPlan,
  type LinkPreview,
} from '@/lib/links/preview';
import { rsvpsOf } from '@/lib/outings/refs';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Instant } from '@/lib/time';
import { billAndGroup, billRunBy } from '../bills/access';
import type { Handler } from '../core/handler';
import { refuseIfDeleted } from '../core/once';
import type { Reader, Tx } from '../core/store';
import { notValid } from '../groups/invites';
import { inviteDoc, linksOfBill } from '../groups/refs';

/** What a link admits to. Its token alone decides, whatever else the address says. */
export async function scopeOfLink(
  reader: Reader,
  token: string,
): Promise<Scope | null> {
  const { groupId, billId } = (await reader.get(inviteDoc(token))) ?? {};
  if (billId) return { kind: 'bill', id: billId };
  return groupId ? { kind: 'group', id: groupId } : null;
}

/** Null for a link that is wrong or has been replaced. It only reads, as chat apps fetch it for their cards. */
export async function readLinkPreview(
  reader: Reader,
  now: Instant,
  token: string,
  planId?: string,
): Promise<LinkPreview | null> {
  const scope = await scopeOfLink(reader, token);
  if (scope?.kind === 'bill') {
    const bill = await reader.get(billDoc(scope.id));
    return bill && previewBillLink(bill);
  }
  if (!scope) return null;
  const key = planId ? { groupId: scope.id, planId } : null;
  const [group, plan, ballots, rsvps] = await Promise.all([
    reader.get(groupDoc(scope.id)),
    key && reader.get(planDoc(key)),
    key ? reader.list(ballotsOf(key)) : [],
    key ? reader.list(rsvpsOf(key)) : [],
  ]);
  return (
    group &&
    previewGroup(
      group,
      plan && previewPlan(plan, group, { ballots, rsvps }, now),
    )
  );
}

export const previewLink: Handler<'previewLink'> = async (
  { invite, planId },
  { store, now },
) => (await readLinkPreview(store, now, invite, planId)) ?? notValid();

function issueBillLink(tx: Tx, billId: string) {
  const { token } = drawInvite(randomInt);
  tx.set(inviteDoc(token), { billId });
  return { token };
}

/** Made when first asked for. */
export const getBillLink: Handler<'getBillLink'> = async (
  { billId },
  { store, uid },
) => {
  const { bill, group } = await billAndGroup(store, billId);
  if (!bill || !maySendLink(bill, group, uid))
    refuse('permission-denied', 'Ask whoever runs this bill for its link.');
  return store.transact(async (tx) => {
    const [[link]] = await Promise.all([
      tx.list(linksOfBill(billId)),
      refuseIfDeleted(tx, uid),
    ]);
    return link ? { token: link.id } : issueBillLink(tx, billId);
  });
};

export const replaceBillLink: Handler<'replaceBillLink'> = (
  { billId },
  { once, uid },
) =>
  once(async (tx) => {
    await billRunBy(tx, billId, uid);
    for (const { id } of await tx.list(linksOfBill(billId)))
      tx.delete(inviteDoc(id));
    return issueBillLink(tx, billId);
  });

export const letIn: Handler<'letIn'> = ({ billId, seatId }, { once, uid }) =>
  once(async (tx) => {
    const bill = await billRunBy(tx, billId, uid);
    const seat =
      findSeat(bill, seatId) ??
      refuse('not-found', 'That person is not on this bill.');
    tx.update(billDoc(billId), {
      heldBackIds: (bill.heldBackIds ?? []).filter((id) => id !== seat.uid),
    });
  });

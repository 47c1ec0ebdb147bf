import { userDoc } from '@/lib/account/refs';
import type { Bill } from '@/lib/bills/bill';
import { billDoc, billsOfGroup } from '@/lib/bills/refs';
import { blankBill, startBill, withBillId } from '@/lib/bills/start';
import type { CheckedInput } from '@/lib/commands';
import { memberName, type Group } from '@/lib/groups/group';
import { planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { sha256 } from '../core/sha256';
import type { Reader } from '../core/store';
import { groupOfMember } from '../groups/access';
import { applyReading, readScan } from './applyScan';
import { askDinersToClaim } from './claiming';
import { makeFinal, sharesOrRefusal } from './finalizing';
import { storeBill } from './storeBill';

async function outingOf(
  reader: Reader,
  { groupId, planId }: CheckedInput<'createBill'>,
) {
  if (!planId) return null;
  const plan = groupId ? await reader.get(planDoc({ groupId, planId })) : null;
  if (!plan?.decision || plan.state === 'cancelled')
    refuse(
      'failed-precondition',
      'Only a plan that is going ahead can have a bill.',
    );
  return plan;
}

async function nameOf(reader: Reader, uid: string, group: Group | null) {
  if (group) return memberName(group, uid);
  const user = await reader.get(userDoc(uid));
  return (
    user?.displayName ?? refuse('failed-precondition', 'Add your name first.')
  );
}

/** A group remembers its style by handing it on from bill to bill. */
async function usualStyle(
  reader: Reader,
  groupId: string | null,
): Promise<Bill['style']> {
  const [last] = groupId ? await reader.list(billsOfGroup(groupId, 1)) : [];
  return last?.style ?? 'own';
}

export const createBill: Handler<'createBill'> = (input, call) =>
  call.once(async (tx) => {
    const { formId, groupId, scanId, title, mode } = input;
    const { store, uid, now } = call;
    const billId = formId
      ? sha256(`${uid}:${formId}`).slice(0, 24)
      : store.newId();
    if (formId && (await tx.get(billDoc(billId))))
      return { billId, existed: true };

    const group = groupId ? await groupOfMember(tx, groupId, uid) : null;
    const [plan, name, scan, style] = await Promise.all([
      outingOf(tx, input),
      nameOf(tx, uid, group),
      scanId && !input.final ? readScan(tx, uid, scanId) : null,
      // Outside the transaction, which would otherwise lock the group's latest bill.
      usualStyle(store, groupId),
    ]);
    const organizer = { id: uid, name };
    const blank = blankBill({
      organizer,
      group,
      plan,
      title,
      mode,
      style,
      now,
    });
    const typed = withBillId(startBill(blank, input, { uid, group }), billId);
    const bill = scan ? applyReading(tx, typed, scan) : typed;
    if (bill.subtotal <= 0)
      refuse('invalid-argument', 'A bill needs a total or a priced line.');

    if (input.final)
      await makeFinal(tx, call, bill, sharesOrRefusal(bill, []), group);
    else storeBill(tx, askDinersToClaim(tx, call, bill));
    return { billId, ...(bill.unchecked && { unchecked: true }) };
  });

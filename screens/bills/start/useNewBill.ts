import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { z } from 'zod/v3';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useSavedState } from '@/hooks/useSavedState';
import { useSession } from '@/hooks/useSession';
import { userDoc } from '@/lib/account/refs';
import { applyValidChanges } from '@/lib/bills/changes';
import {
  changesField,
  receiptField,
  type BillChange,
} from '@/lib/bills/fields';
import { parseTotal } from '@/lib/bills/forms';
import { receiptOf } from '@/lib/bills/receipt';
import { billsOfGroup, billsOfPlan } from '@/lib/bills/refs';
import {
  addMembers,
  blankBill,
  expectedDiners,
  suggestTitle,
  withTypedAmounts,
} from '@/lib/bills/start';
import type { CommandInput } from '@/lib/commands';
import { memberName } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import { allOf } from '@/lib/loadable';
import { rsvpsOf } from '@/lib/outings/refs';
import { planDoc } from '@/lib/plans/refs';
import { HOUR } from '@/lib/time';
import { serverNow } from '@/services/serverClock';
import { toastDone } from '@/utils/toasts';
import type { BillScope, NewBillParams } from '../../routes';
import { newId, tryChanges, type EditableBill } from '../editableBill';

const formSchema = z.object({
  formId: z.string(),
  editedAt: z.number().optional(),
  total: z.string(),
  /** What was changed from the diners whom the group or the outing suggests. */
  changes: changesField,
  receipt: receiptField.optional(),
});

type NewBillForm = z.infer<typeof formSchema>;

/** After this long, a form that was left belongs to another meal. */
const FORM_LASTS = 3 * HOUR;

function useScope({ groupId, planId }: BillScope) {
  const key = groupId && planId ? { groupId, planId } : null;
  const me = useLive(userDoc(useSession().uid));
  const group = useLive(groupId ? groupDoc(groupId) : null);
  const plan = useLive(key && planDoc(key));
  const rsvps = useLive(key && rsvpsOf(key));
  const earlier = useLive(key && billsOfPlan(key));
  const latest = useLive(groupId ? billsOfGroup(groupId, 1) : null);
  return {
    state: key
      ? allOf({ group, plan, rsvps })
      : allOf({ it: groupId ? group : me }),
    myName: me.data?.displayName ?? '',
    group: group.data ?? null,
    plan: plan.data ?? null,
    rsvps: rsvps.data ?? [],
    earlierBills: earlier.data?.length ?? 0,
    style: latest.data?.[0]?.style ?? 'own',
  };
}

/** A bill that exists only on this phone until `create` sends it. Screens with the same params share it. */
export function useNewBill(params: NewBillParams) {
  const { uid } = useSession();
  const { state, myName, group, plan, rsvps, earlierBills, style } =
    useScope(params);
  const [kept, keep] = useSavedState(
    `newBill:${params.planId ?? params.groupId ?? 'table'}`,
    formSchema,
  );
  const [opened] = useState(() => ({ now: serverNow(), formId: newId() }));
  const { run, busy, problem } = useCommand('createBill', { inline: true });
  const [isAsSent, setSent] = useState(false);

  const { now, formId } = opened;
  const saved = kept && now - (kept.editedAt ?? now) < FORM_LASTS ? kept : null;
  const form: NewBillForm = saved ?? { formId, total: '', changes: [] };

  function enter(some: Partial<NewBillForm>) {
    setSent(false);
    keep({ ...form, ...some, editedAt: serverNow() });
  }

  const read = parseTotal(form.total);
  const typed = {
    total: 'centavos' in read ? read.centavos : null,
    receipt: form.receipt,
  };
  const actor = { uid, group };
  const blank = blankBill({
    organizer: { id: uid, name: group ? memberName(group, uid) : myName },
    group,
    plan,
    title: suggestTitle(plan, earlierBills, now),
    mode: params.mode === 'itemized' ? 'itemized' : 'equal',
    style,
    now,
  });
  const expected = group
    ? expectedDiners(group, plan, rsvps)
    : addMembers([uid]);
  const seated = applyValidChanges(
    withTypedAmounts(blank, typed),
    [...expected, ...form.changes],
    actor,
  );
  const bill = withTypedAmounts(seated.bill, typed);

  const editable: EditableBill = {
    ...actor,
    bill,
    change(...changes) {
      const changed = tryChanges(bill, changes, actor);
      if (changed)
        enter({
          changes: [...form.changes, ...changes],
          receipt: receiptOf(changed),
        });
      return !!changed;
    },
  };

  /** The server's reply, or null with the reason on screen. `added` were made too late for this render. */
  async function create(
    added: BillChange[],
    fields: Partial<CommandInput<'createBill'>> = {},
  ) {
    // Should the reply be lost, the kept form makes the next try the same bill.
    enter({ changes: [...form.changes, ...added] });
    setSent(true);
    const outcome = await run({
      ...typed,
      formId: form.formId,
      groupId: blank.groupId,
      planId: blank.planId,
      title: blank.title,
      mode: blank.mode,
      changes: [...seated.applied, ...added],
      final: false,
      ...fields,
    });
    if (!outcome.ok) return null;
    keep(null);
    if (outcome.reply.existed)
      toastDone('Your first try had gone through. Here is that bill.');
    return outcome.reply;
  }

  return {
    state,
    ready: state.status === 'ready' && kept !== undefined,
    editable,
    total: form.total,
    totalProblem: 'problem' in read ? read.problem : null,
    /** It came back with what was entered on an earlier visit. */
    restored: form.formId !== formId,
    discard: () => keep(null),
    enter,
    // The latest, since a scan waits for its reading while the form goes on changing.
    create: useLatestCallback(create),
    busy,
    problem: isAsSent ? problem : null,
  };
}

const STARTING_SCREENS = ['NewBill', 'WithWhom', 'NewBillEditor'];

/** Opens a bill in place of the screens that made it, so that Back leads to where they began. */
export function useOpenNewBill() {
  const navigation = useNavigation();
  return (billId: string, { toCheck = false } = {}) =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !STARTING_SCREENS.includes(name)),
        ...(toCheck ? ['Bill', 'EditBill'] : ['Bill']).map((name) => ({
          key: `${name}-${billId}`,
          name,
          params: { billId },
        })),
      ];
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
}

import { billsOfPlan } from '@/lib/bills/refs';
import {
  cancel,
  close,
  handOver,
  moveDeadline,
  pick,
  reopen,
  reword,
  type Transition,
} from '@/lib/plans/lifecycle';
import type { PlanKey } from '@/lib/plans/plan';
import { refuse } from '@/lib/refusal';
import type { Call, Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { releaseBooking } from '../outings/releaseBooking';
import { checkRevision, planOfOrganizer } from './access';
import { readOptions, applyTransition } from './transitions';

type OrganizedPlan = Awaited<ReturnType<typeof planOfOrganizer>>;

const organize = (
  call: Call,
  { revision, ...key }: PlanKey & { revision?: number },
  choose: (found: OrganizedPlan, tx: Tx) => Transition | Promise<Transition>,
) =>
  call.once(async (tx) => {
    const found = await planOfOrganizer(tx, key, call.uid);
    const transition = await choose(found, tx);
    checkRevision(found.plan, revision);
    applyTransition(tx, call, found, transition);
  });

export const closeVoting: Handler<'closeVoting'> = (input, call) =>
  organize(call, input, async (found, tx) =>
    close(found.plan, await readOptions(tx, found), call.now, input.optionId),
  );

export const pickOption: Handler<'pickOption'> = (input, call) =>
  organize(call, input, async (found, tx) =>
    pick(found.plan, await readOptions(tx, found), call.now, input.optionId),
  );

export const setDeadline: Handler<'setDeadline'> = (input, call) =>
  organize(call, input, ({ plan }) => moveDeadline(plan, call.now, input));

export const reopenVoting: Handler<'reopenVoting'> = (input, call) =>
  organize(call, input, async ({ plan }, tx) => {
    const reopened = reopen(plan, call.now, input);
    const bills = await tx.list(billsOfPlan(input));
    if (bills.some(({ finalizedAt }) => finalizedAt))
      refuse(
        'failed-precondition',
        'A bill for this meal is final, so voting cannot reopen.',
      );
    return reopened;
  });

export const rewordPlan: Handler<'rewordPlan'> = (input, call) =>
  organize(call, input, ({ plan }) => reword(plan, input));

export const handOverPlan: Handler<'handOverPlan'> = (input, call) =>
  organize(call, input, ({ plan, group }) =>
    handOver(plan, group.memberIds, input.memberId),
  );

export const cancelPlan: Handler<'cancelPlan'> = (key, call) =>
  organize(call, key, async ({ plan }, tx) => {
    const { fields, news } = cancel(plan);
    const booking = await releaseBooking(tx, call, plan);
    return { fields: { ...fields, booking }, news };
  });

import { refuse } from '../refusal';
import type { Plan, PlanState } from './plan';

type NextStates = Partial<Record<PlanState, PlanState>>;

/** Every move, the states that allow it, and where it leads from each. */
const MOVES = {
  propose: { voting: 'voting' },
  setDeadline: { voting: 'voting' },
  decide: { voting: 'decided' },
  reopen: { decided: 'voting' },
  change: { decided: 'decided', booked: 'booked' },
  book: { decided: 'booked' },
  unbook: { booked: 'decided' },
  finish: { decided: 'done', booked: 'done' },
  handOver: { voting: 'voting', decided: 'decided', booked: 'booked' },
  cancel: { voting: 'cancelled', decided: 'cancelled', booked: 'cancelled' },
} satisfies Record<string, NextStates>;

type Move = keyof typeof MOVES;

type PlanStatus = Pick<Plan, 'state' | 'booking' | 'attendance'>;

const WHY_NOT: Record<PlanState, string> = {
  voting: 'This plan is still being voted on.',
  decided: 'This plan is already decided.',
  booked: 'A table is already booked for this plan.',
  done: 'This outing is over.',
  cancelled: 'This plan was cancelled.',
};

const nextState = ({ state }: PlanStatus, move: Move) =>
  (MOVES[move] as NextStates)[state];

export const hasVerifiedDiner = ({ attendance }: Pick<Plan, 'attendance'>) =>
  Object.values(attendance).some(({ verifiedBy }) => verifiedBy);

export function whyNotMove(plan: PlanStatus, move: Move): string | null {
  if (!nextState(plan, move)) return WHY_NOT[plan.state];
  if (move === 'reopen' && hasVerifiedDiner(plan))
    return 'Someone has checked in, so voting cannot reopen.';
  if (move === 'reopen' && plan.booking?.status === 'requested')
    return 'A table has been requested. Withdraw that first.';
  return null;
}

export const canMove = (plan: PlanStatus, move: Move) =>
  whyNotMove(plan, move) === null;

export function stateAfter(plan: PlanStatus, move: Move): PlanState {
  const problem = whyNotMove(plan, move);
  return problem
    ? refuse('failed-precondition', problem)
    : nextState(plan, move)!;
}

import { refuse } from '../refusal';
import type { Plan, PlanState } from './plan';

type Row = Partial<Record<PlanState, PlanState>>;

/** Every move, the states that allow it, and where it leads from each. */
const MOVES = {
  propose: { voting: 'voting' },
  setDeadline: { voting: 'voting' },
  decide: { voting: 'decided' },
  reopen: { decided: 'voting' },
  book: { decided: 'booked' },
  unbook: { booked: 'decided' },
  finish: { decided: 'done', booked: 'done' },
  handOver: { voting: 'voting', decided: 'decided', booked: 'booked' },
  cancel: { voting: 'cancelled', decided: 'cancelled', booked: 'cancelled' },
} satisfies Record<string, Row>;

export type Move = keyof typeof MOVES;

type Standing = Pick<Plan, 'state' | 'booking'>;

const WHY_NOT: Record<PlanState, string> = {
  voting: 'This plan is still being voted on.',
  decided: 'This plan is already decided.',
  booked: 'A table is already booked for this plan.',
  done: 'This outing is over.',
  cancelled: 'This plan was cancelled.',
};

function lookUp({ state, booking }: Standing, move: Move) {
  const next = (MOVES[move] as Row)[state];
  if (!next) return { refusal: WHY_NOT[state] };
  if (move === 'reopen' && booking?.status === 'requested')
    return { refusal: 'A table has been requested. Withdraw that first.' };
  return { next };
}

export const canMove = (plan: Standing, move: Move): boolean =>
  lookUp(plan, move).next !== undefined;

export function stateAfter(plan: Standing, move: Move): PlanState {
  const { next, refusal } = lookUp(plan, move);
  return next ?? refuse('failed-precondition', refusal);
}

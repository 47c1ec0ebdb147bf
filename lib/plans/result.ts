import { countOf } from '../text';
import type { Instant } from '../time';
import type { Decision } from './plan';
import {
  isAhead,
  lineOf,
  mostVotes,
  pairingsOf,
  rankOptions,
  type Proposals,
  type Tally,
} from './voting';

export const formatVotes = (votes: number) => countOf(votes, 'vote');

function explainLead(winner: Tally, rivals: Tally[]): string {
  const nextBest = mostVotes(rivals);
  const votes = formatVotes(winner.votes);
  if (nextBest === 0) return `The only option in the running, with ${votes}.`;
  if (nextBest < winner.votes)
    return `Most votes: ${winner.votes}, against ${nextBest} for the next best.`;
  const tied = rivals.filter((option) => option.votes === winner.votes);
  const sameDate = lineOf(tied, winner.date.id).length;
  if (sameDate === tied.length)
    return `Tied at ${winner.votes}; the restaurant added first wins.`;
  const then = sameDate > 0 ? ', then the restaurant added first' : '';
  return `Tied at ${winner.votes}; the earlier date wins${then}.`;
}

/** Why the rule gives this winner. */
export function explainWin(options: Tally[], winner: Tally, now: Instant) {
  const rivals = options.filter(
    (option) => option.id !== winner.id && isAhead(option, now),
  );
  const passed = options.filter((option) => !isAhead(option, now));
  const lead = explainLead(winner, rivals);
  return mostVotes(passed) < winner.votes
    ? lead
    : `${lead} A date that has passed cannot win.`;
}

/** The option that the vote or the organizer chose, whatever has been changed since. */
export const chosenIdOf = ({ moved, optionId }: Decision) =>
  moved?.chosenId ?? optionId;

/** The votes as they stood at the decision, with the chosen option first. */
export function finalTallies(plan: Proposals, decision: Decision): Tally[] {
  const tallies = pairingsOf(plan).map((pairing) => ({
    ...pairing,
    votes: decision.tallies[pairing.id] ?? 0,
  }));
  const isChosen = ({ id }: Tally) => Number(id === chosenIdOf(decision));
  return rankOptions(tallies, decision.decidedAt).sort(
    (a, b) => isChosen(b) - isChosen(a),
  );
}

export function explainDecision(plan: Proposals, decision: Decision): string {
  const tallies = finalTallies(plan, decision);
  const [chosen] = tallies;
  if (decision.how === 'picked' || !chosen)
    return `Picked by the organizer${chosen?.votes ? `, with ${formatVotes(chosen.votes)}` : ''}.`;
  const closed =
    decision.how === 'closed'
      ? 'The organizer closed voting.'
      : 'Voting closed at the deadline.';
  return `${closed} ${explainWin(tallies, chosen, decision.decidedAt)}`;
}

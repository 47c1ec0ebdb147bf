import type { WithId } from '../refs';
import type { Instant } from '../time';
import type { Ballot } from './plan';
import {
  isAhead,
  lineOf,
  pairingsOf,
  votedFor,
  type Proposals,
} from './voting';

type OwnBallot = Ballot | null | undefined;
type BallotChange = Omit<Ballot, 'at'>;
type Identified = { id: string };

export type Answer = 'voted' | 'none' | 'waiting';

/** Someone whose only votes were for a removed proposal is waited for again. */
export function answerOf(options: Identified[], ballot: OwnBallot): Answer {
  if (options.some((option) => votedFor(ballot, option.id))) return 'voted';
  return ballot?.none ? 'none' : 'waiting';
}

export function membersByAnswer(
  plan: Proposals,
  ballots: WithId<Ballot>[],
  memberIds: string[],
): Record<Answer, string[]> {
  const options = pairingsOf(plan);
  const ballotOf = new Map(ballots.map((ballot) => [ballot.id, ballot]));
  const members: Record<Answer, string[]> = {
    voted: [],
    none: [],
    waiting: [],
  };
  for (const uid of memberIds)
    members[answerOf(options, ballotOf.get(uid))].push(uid);
  return members;
}

/** Whether all of these options work for the voter, or only some. */
export function tickOf(options: Identified[], ballot: OwnBallot) {
  const ticked = options.filter((option) => votedFor(ballot, option.id)).length;
  return ticked > 0 && (ticked === options.length || ('mixed' as const));
}

const proposalsIn = (plan: Proposals) => [...plan.restaurants, ...plan.dates];

/** By the server's own stamps, so a wrong clock on the phone hides nothing. */
export const markSeen = (plan: Proposals): BallotChange => ({
  seenAt: Math.max(0, ...proposalsIn(plan).map(({ addedAt }) => addedAt)),
});

const setVotes = (options: Identified[], works: boolean) =>
  Object.fromEntries(options.map(({ id }) => [id, works]));

/** One tap on an option, a restaurant or a date: ticks them all, or clears them if they all were. */
export function toggleOptions(
  plan: Proposals,
  ballot: OwnBallot,
  options: Identified[],
): BallotChange {
  const isFirstAnswer = answerOf(pairingsOf(plan), ballot) === 'waiting';
  return {
    votes: {
      // Ticks that "None of these work" is hiding must not come back unasked.
      ...(ballot?.none && setVotes(pairingsOf(plan), false)),
      ...setVotes(options, tickOf(options, ballot) !== true),
    },
    none: false,
    ...(isFirstAnswer && markSeen(plan)),
  };
}

export const toggleNone = (plan: Proposals, ballot: OwnBallot): BallotChange =>
  ballot?.none ? { none: false } : { none: true, ...markSeen(plan) };

/** What was added after the voter answered, is untouched, and can still be voted for. */
export function newProposalIds(
  plan: Proposals,
  ballot: OwnBallot,
  now: Instant,
): string[] {
  const options = pairingsOf(plan);
  if (!ballot || answerOf(options, ballot) === 'waiting') return [];
  const { votes = {}, seenAt = ballot.at } = ballot;
  const ahead = options.filter((option) => isAhead(option, now));
  const isUntouched = (line: Identified[]) =>
    line.length > 0 && line.every(({ id }) => !(id in votes));
  return proposalsIn(plan)
    .filter(({ addedAt }) => addedAt > seenAt)
    .map(({ id }) => id)
    .filter((id) => isUntouched(lineOf(ahead, id)));
}

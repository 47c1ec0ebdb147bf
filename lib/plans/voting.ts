import type { Group } from '../groups/group';
import type { WithId } from '../refs';
import type { Instant } from '../time';
import type { Ballot, Plan, PlanDate, PlanRestaurant } from './plan';

export type Proposals = Pick<Plan, 'restaurants' | 'dates'>;

type Pairing = { id: string; restaurant: PlanRestaurant; date: PlanDate };

export type Tally = Pairing & { votes: number };

export type Option = Tally & { voterIds: string[] };

/** Everyone who votes on a group's plans and RSVPs to them, in join order: members, then guests who hold their seats. */
export const voterIdsOf = ({
  memberIds,
  guestIds = [],
}: Pick<Group, 'memberIds'> & { guestIds?: string[] }) =>
  guestIds.length > 0 ? [...memberIds, ...guestIds] : memberIds;

export const votedFor = (ballot: Ballot | null | undefined, optionId: string) =>
  !ballot?.none && ballot?.votes?.[optionId] === true;

export const datesInOrder = (dates: PlanDate[]) =>
  [...dates].sort((a, b) => a.startsAt - b.startsAt);

/** Every restaurant in the order added, on every date from the earliest. */
export function pairingsOf({ restaurants, dates }: Proposals): Pairing[] {
  const ordered = datesInOrder(dates);
  return restaurants.flatMap((restaurant) =>
    ordered.map((date) => ({
      id: `${restaurant.id}_${date.id}`,
      restaurant,
      date,
    })),
  );
}

/** One restaurant's row of options, or one date's column. */
export const lineOf = <T extends Pairing>(options: T[], proposalId: string) =>
  options.filter(
    ({ restaurant, date }) =>
      restaurant.id === proposalId || date.id === proposalId,
  );

export const isAhead = ({ date }: Pairing, now: Instant) => date.startsAt > now;

export const takesBallots = (plan: Plan, now: Instant) =>
  plan.state === 'voting' && !plan.awaitingPick && now < plan.voteDeadline;

/** Each option, with the voters for whom it works, in join order. */
export function tallyOptions(
  plan: Proposals,
  ballots: WithId<Ballot>[],
  everyVoterId: string[],
): Option[] {
  const ballotOf = new Map(ballots.map((ballot) => [ballot.id, ballot]));
  const counted = everyVoterId.map((uid) => ballotOf.get(uid));
  return pairingsOf(plan).map((pairing) => {
    const voterIds = everyVoterId.filter((_, index) =>
      votedFor(counted[index], pairing.id),
    );
    return { ...pairing, voterIds, votes: voterIds.length };
  });
}

/**
 * Most votes, then the earliest date, then (the sort is stable) the restaurant
 * added first. Dates that have passed come last.
 */
export const rankOptions = <T extends Tally>(options: T[], now: Instant) =>
  [...options].sort(
    (a, b) =>
      Number(isAhead(b, now)) - Number(isAhead(a, now)) ||
      b.votes - a.votes ||
      a.date.startsAt - b.date.startsAt,
  );

export const mostVotes = (options: Tally[]) =>
  Math.max(0, ...options.map(({ votes }) => votes));

export const findWinner = <T extends Tally>(options: T[], now: Instant) =>
  rankOptions(options, now).find(
    (option) => option.votes > 0 && isAhead(option, now),
  ) ?? null;

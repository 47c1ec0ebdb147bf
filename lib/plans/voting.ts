import type { WithId } from '../refs';
import type { Instant } from '../time';
import type { Ballot, Plan, PlanDate, PlanRestaurant } from './plan';

export type Option = {
  id: string;
  restaurant: PlanRestaurant;
  date: PlanDate;
  voterIds: string[];
};

/** Every restaurant × date, with the current members for whom it works. */
export function tallyOptions(
  plan: Pick<Plan, 'restaurants' | 'dates'>,
  ballots: WithId<Ballot>[],
  memberIds: string[],
): Option[] {
  const members = new Set(memberIds);
  const counted = ballots.filter((ballot) => members.has(ballot.id));
  return plan.restaurants.flatMap((restaurant) =>
    plan.dates.map((date) => {
      const id = `${restaurant.id}_${date.id}`;
      const voterIds = counted
        .filter((ballot) => ballot.votes?.[id] === true)
        .map((ballot) => ballot.id);
      return { id, restaurant, date, voterIds };
    }),
  );
}

/** Most votes, then the earliest date, then (the sort is stable) the restaurant added first. */
export function findWinner(options: Option[], now: Instant): Option | null {
  const ranked = options
    .filter(
      (option) => option.voterIds.length > 0 && option.date.startsAt > now,
    )
    .sort(
      (a, b) =>
        b.voterIds.length - a.voterIds.length ||
        a.date.startsAt - b.date.startsAt,
    );
  return ranked[0] ?? null;
}

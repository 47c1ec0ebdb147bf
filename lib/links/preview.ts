import { billTotal, type Bill, type BillLine } from '../bills/bill';
import { isReadyToClaim } from '../bills/claims';
import {
  memberName,
  organizerOf,
  type Group,
  type GroupType,
} from '../groups/group';
import { freeSeats, offerOf, type OfferedSeat } from '../guests/seats';
import type { Centavos } from '../money';
import { isUpcoming, turnoutOf, type Rsvp } from '../outings/outing';
import type { Cuisine } from '../places/cuisines';
import type { PlanPlace } from '../plans/place';
import type { Ballot, Plan } from '../plans/plan';
import {
  datesInOrder,
  takesBallots,
  tallyOptions,
  voterIdsOf,
} from '../plans/voting';
import type { WithId } from '../refs';
import type { Instant } from '../time';

// All that a link tells whoever holds it. Each field is named here, so that a new stored one stays private.

export type PlacePreview = {
  name: string;
  /** Null for a typed place, whose address may be someone's home. */
  area: string | null;
  /** From the catalogue, to draw it as the plan does. */
  restaurantId: string | null;
  cuisine: Cuisine | null;
};

export type PlanPreview = Pick<
  WithId<Plan>,
  'id' | 'title' | 'state' | 'voteDeadline'
> & {
  takesVotes: boolean;
  places: WithId<PlacePreview>[];
  dates: { id: string; startsAt: Instant }[];
  /** By option, whose id is `${place.id}_${date.id}`. */
  tallies: Record<string, number>;
  outing:
    | (PlacePreview & {
        optionId: string;
        startsAt: Instant;
        takesRsvps: boolean;
        going: number;
        maybe: number;
      })
    | null;
};

export type GroupPreview = {
  kind: 'group';
  groupId: string;
  name: string;
  type: GroupType;
  memberCount: number;
  organizerName: string;
  takesGuests: boolean;
  plan: PlanPreview | null;
};

export type BillPreview = Pick<Bill, 'title' | 'revision' | 'date'> & {
  kind: 'bill';
  billId: string;
  total: Centavos;
  /** False once it has been final. */
  takesDiners: boolean;
  /** None on an equal split. A line that is `forAll` starts ticked. */
  lines: (Pick<BillLine, 'id' | 'label' | 'qty' | 'total'> & {
    forAll: boolean;
  })[];
  freeSeats: OfferedSeat[];
};

export type LinkPreview = GroupPreview | BillPreview;

const previewPlace = ({ name, listing }: PlanPlace): PlacePreview => ({
  name,
  area: listing?.area ?? null,
  restaurantId: listing?.restaurantId ?? null,
  cuisine: listing?.cuisines?.[0] ?? null,
});

type Answers = { ballots: WithId<Ballot>[]; rsvps: WithId<Rsvp>[] };

export function previewPlan(
  plan: WithId<Plan>,
  group: Group,
  { ballots, rsvps }: Answers,
  now: Instant,
): PlanPreview {
  const { id, title, state, voteDeadline, decision } = plan;
  const voterIds = voterIdsOf(group);
  const { going, maybe } = turnoutOf(plan, rsvps, voterIds);
  return {
    id,
    title,
    state,
    voteDeadline,
    takesVotes: takesBallots(plan, now),
    places: plan.restaurants.map((place) => ({
      id: place.id,
      ...previewPlace(place),
    })),
    dates: datesInOrder(plan.dates)
      .filter(({ startsAt }) => startsAt > now)
      .map((date) => ({
        id: date.id,
        startsAt: date.startsAt,
      })),
    tallies: Object.fromEntries(
      tallyOptions(plan, ballots, voterIds).map((option) => [
        option.id,
        option.votes,
      ]),
    ),
    outing: decision && {
      ...previewPlace(decision.restaurant),
      optionId: decision.optionId,
      startsAt: decision.startsAt,
      takesRsvps: isUpcoming(plan),
      going,
      maybe,
    },
  };
}

export const previewGroup = (
  group: WithId<Group>,
  plan: PlanPreview | null = null,
): GroupPreview => ({
  kind: 'group',
  groupId: group.id,
  name: group.name,
  type: group.type,
  memberCount: group.memberIds.length,
  organizerName: memberName(group, organizerOf(group)),
  takesGuests: !group.guestsOff,
  plan,
});

export const previewBillLink = (bill: WithId<Bill>): BillPreview => ({
  kind: 'bill',
  billId: bill.id,
  title: bill.title,
  revision: bill.revision,
  date: bill.date,
  total: billTotal(bill),
  takesDiners: !bill.finalizedAt,
  lines: (isReadyToClaim(bill) ? bill.lines : []).map(
    ({ id, label, qty, total }) => ({
      id,
      label,
      qty,
      total,
      forAll: bill.style === 'shared' || id in bill.sharedAt,
    }),
  ),
  freeSeats: freeSeats(bill.seats).map(offerOf),
});

import type { Booking, NamedGuest } from '../outings/outing';
import type { WithId } from '../refs';
import type { Attendance } from '../reviews/attendance';
import { HOUR, type Instant } from '../time';

export const OUTING_LASTS = 3 * HOUR;

export type PlanKey = { groupId: string; planId: string };

export type PlanState = 'voting' | 'decided' | 'booked' | 'done' | 'cancelled';

/** An id is never used again, so a vote cannot pass to a later proposal. */
export type Proposal = { id: string; addedBy: string; addedAt: Instant };

/** Carries the facts that an outing needs, so that they are there offline. */
export type PlanRestaurant = Proposal & {
  name: string;
  /** Null for a place proposed by name. */
  listing: {
    restaurantId: string;
    area: string;
    address: string | null;
    lat: number;
    lng: number;
  } | null;
};

export type PlanDate = Proposal & { startsAt: Instant };

export type Decision = {
  optionId: string;
  restaurant: PlanRestaurant;
  startsAt: Instant;
  how: 'closed' | 'deadline' | 'picked';
  tallies: Record<string, number>;
  decidedAt: Instant;
};

export type Plan = {
  groupId: string;
  title: string;
  organizerId: string;
  state: PlanState;
  /** Neither done nor cancelled. */
  open: boolean;
  voteDeadline: Instant;
  /** The deadline gave no winner, and the organizer has been asked to pick or extend. */
  awaitingPick?: boolean;
  /** The organizer has been told that everyone has answered. */
  allAnswered?: boolean;
  /** In the order added. */
  restaurants: PlanRestaurant[];
  dates: PlanDate[];
  decision: Decision | null;
  booking: Booking | null;
  namedGuests: NamedGuest[];
  attendance: Record<string, Attendance>;
  /** When the sweep must next move this plan on. */
  dueAt: Instant | null;
  /** When the sweep must next look for pending RSVPs. */
  nudgeAt: Instant | null;
  /** Grows with each change of state. */
  revision: number;
  createdAt: Instant;
};

export type Ballot = {
  votes?: Record<string, boolean>;
  /** "None of these work". */
  none?: boolean;
  /** Proposals added after this are new to the voter. */
  seenAt?: Instant;
  at: Instant;
};

export const keyOfPlan = ({ groupId, id }: WithId<Plan>): PlanKey => ({
  groupId,
  planId: id,
});

/** The plan that a link or a document's path leads to, or lies under. */
export function planKeyIn(path: string): PlanKey | null {
  const [, groupId, planId] =
    /^\/?groups\/([\w-]+)\/plans\/([\w-]+)/.exec(path) ?? [];
  return groupId && planId ? { groupId, planId } : null;
}

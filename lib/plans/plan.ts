import type { Booking, NamedGuest } from '../outings/outing';
import type { Attendance } from '../reviews/attendance';
import type { Instant } from '../time';

export type PlanKey = { groupId: string; planId: string };

export type PlanState = 'voting' | 'decided' | 'booked' | 'done' | 'cancelled';

type Proposal = { id: string; addedBy: string; addedAt: Instant };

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
  revision: number;
  createdAt: Instant;
};

export type Ballot = {
  votes?: Record<string, boolean>;
  none?: boolean;
  at: Instant;
};

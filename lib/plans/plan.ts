import { z } from 'zod/v3';
import { bookingSchema, namedGuestSchema } from '../outings/outing';
import type { WithId } from '../refs';
import { attendanceSchema } from '../reviews/attendance';
import { instant } from '../stored';
import { HOUR } from '../time';

export const OUTING_LASTS = 3 * HOUR;

export type PlanKey = { groupId: string; planId: string };

const planStateSchema = z.enum([
  'voting',
  'decided',
  'booked',
  'done',
  'cancelled',
]);
export type PlanState = z.infer<typeof planStateSchema>;

/** An id is never used again, so a vote cannot pass to a later proposal. */
const proposalSchema = z.object({
  id: z.string(),
  addedBy: z.string(),
  addedAt: instant,
});
export type Proposal = z.infer<typeof proposalSchema>;

/** Carries the facts that an outing needs, so that they are there offline. */
const planRestaurantSchema = proposalSchema.extend({
  name: z.string(),
  /** Null for a place proposed by name. */
  listing: z
    .object({
      restaurantId: z.string(),
      area: z.string(),
      address: z.string().nullable(),
      lat: z.number(),
      lng: z.number(),
    })
    .nullable(),
});
export type PlanRestaurant = z.infer<typeof planRestaurantSchema>;

const planDateSchema = proposalSchema.extend({ startsAt: instant });
export type PlanDate = z.infer<typeof planDateSchema>;

const decisionSchema = z.object({
  optionId: z.string(),
  restaurant: planRestaurantSchema,
  startsAt: instant,
  how: z.enum(['closed', 'deadline', 'picked']),
  tallies: z.record(z.number()),
  decidedAt: instant,
});
export type Decision = z.infer<typeof decisionSchema>;

export const planSchema = z.object({
  groupId: z.string(),
  title: z.string(),
  organizerId: z.string(),
  state: planStateSchema,
  /** Neither done nor cancelled. */
  open: z.boolean(),
  /** The group's, kept up while the plan is open, so that one query finds all of a person's. */
  memberIds: z.array(z.string()).optional(),
  voteDeadline: instant,
  /** The deadline gave no winner, and the organizer has been asked to pick or extend. */
  awaitingPick: z.boolean().optional(),
  /** The organizer has been told that everyone has answered. */
  allAnswered: z.boolean().optional(),
  /** In the order added. */
  restaurants: z.array(planRestaurantSchema),
  dates: z.array(planDateSchema),
  decision: decisionSchema.nullable(),
  booking: bookingSchema.nullable(),
  namedGuests: z.array(namedGuestSchema),
  attendance: z.record(attendanceSchema),
  /** When the sweep must next move this plan on. */
  dueAt: instant.nullable(),
  /** When the sweep must next look for pending RSVPs. */
  nudgeAt: instant.nullable(),
  /** Grows with each change of state. */
  revision: z.number(),
  createdAt: instant,
});
export type Plan = z.infer<typeof planSchema>;

export const ballotSchema = z.object({
  votes: z.record(z.boolean()).optional(),
  /** "None of these work". */
  none: z.boolean().optional(),
  /** Proposals added after this are new to the voter. */
  seenAt: instant.optional(),
  at: instant,
});
export type Ballot = z.infer<typeof ballotSchema>;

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

import { z } from 'zod/v3';
import { bookingSchema, namedGuestSchema } from '../outings/outing';
import type { WithId } from '../refs';
import { attendanceSchema } from '../reviews/attendance';
import { instant } from '../stored';
import { HOUR } from '../time';
import { planPlaceSchema } from './place';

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

const planRestaurantSchema = proposalSchema.merge(planPlaceSchema);
export type PlanRestaurant = z.infer<typeof planRestaurantSchema>;

const planDateSchema = proposalSchema.extend({ startsAt: instant });
export type PlanDate = z.infer<typeof planDateSchema>;

const decisionSchema = z.object({
  /** What RSVPs and nudges refer to. A move to another day makes a new one. */
  optionId: z.string(),
  restaurant: planRestaurantSchema,
  startsAt: instant,
  /** `set` is for a plan that began already decided. */
  how: z.enum(['closed', 'deadline', 'picked', 'set']),
  tallies: z.record(z.number()),
  decidedAt: instant,
  /** The latest change of time or place, with the option that was first chosen. */
  moved: z
    .object({
      at: instant,
      from: z.object({ name: z.string(), startsAt: instant }),
      chosenId: z.string(),
    })
    .optional(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const planSchema = z.object({
  groupId: z.string(),
  title: z.string(),
  note: z.string().optional(),
  organizerId: z.string(),
  state: planStateSchema,
  /** Neither done nor cancelled. */
  open: z.boolean(),
  /** The group's, kept up while the plan is open, so that one query finds all of a person's. */
  memberIds: z.array(z.string()).optional(),
  voteDeadline: instant,
  /** When voting opened, for as long as nobody has chosen the deadline. */
  automaticSince: instant.nullish(),
  /** Leading dates that the organizer has been told will pass before the deadline. */
  warnedDateIds: z.array(z.string()).optional(),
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
  /** Grows with each change of state, time, place, title or note. */
  revision: z.number(),
  createdAt: instant,
});
export type Plan = z.infer<typeof planSchema>;

export const ballotSchema = z.object({
  votes: z.record(z.boolean()).optional(),
  /** "None of these work". It hides `votes`, so that taking it back restores them. */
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

import { z } from 'zod/v3';
import type { WithId } from '../refs';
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

/** Someone with no account, added by the organizer. */
const namedGuestSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** What they said yes to, once the plan has left that behind. */
  optionId: z.string().optional(),
});
export type NamedGuest = z.infer<typeof namedGuestSchema>;

const partySchema = z.object({ partySize: z.number(), note: z.string() });
export type Party = z.infer<typeof partySchema>;

const bookingSchema = partySchema.extend({
  status: z.enum(['requested', 'confirmed', 'declined', 'manual', 'withdrawn']),
  updatedAt: instant,
  /** Set when the restaurant was asked. `id` is a hash of its newest reply link. */
  request: z.object({ id: z.string(), reference: z.string() }).optional(),
  /** Why the request that it waits on may never be answered. */
  unanswered: z.enum(['silence', 'undelivered']).optional(),
  /** The time that the restaurant still has, for a table booked by hand whose plan has moved. */
  heldFor: instant.optional(),
  /** Asked of a confirmed table, which stands unless the restaurant agrees. */
  change: partySchema
    .extend({ status: z.enum(['requested', 'declined']) })
    .optional(),
});
export type Booking = z.infer<typeof bookingSchema>;

const attendanceSchema = z.object({
  /** Null while the person has only asked the organizer. */
  verifiedBy: z.enum(['checkin', 'organizer']).nullable(),
  at: instant,
});
export type Attendance = z.infer<typeof attendanceSchema>;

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

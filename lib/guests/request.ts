import { z } from 'zod/v3';
import { assignmentSchema, seatSchema } from '../bills/bill';
import { idField, revisionField } from '../fields';
import { guestSchema } from '../groups/group';
import { LIMITS } from '../limits';
import { rsvpSchema } from '../outings/outing';
import { planPath } from '../paths';
import { expiry, instant } from '../stored';
import { pathOfScope, scopeSchema } from './seats';

export const firstTapSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('vote'), planId: idField, optionId: idField }),
  z.object({
    kind: z.literal('rsvp'),
    planId: idField,
    optionId: idField,
    status: rsvpSchema.shape.status,
  }),
  z.object({
    kind: z.literal('claim'),
    lineId: idField,
    claim: z.union([
      z.literal('share'),
      z.number().int().min(0).max(LIMITS.unitsPerLine),
    ]),
    revision: revisionField,
  }),
]);

/** What someone tapped on a link's page before they were asked who they are. */
export type FirstTap = z.infer<typeof firstTapSchema>;

const formerSeatSchema = z.object({
  billId: z.string(),
  seat: seatSchema,
  assignments: z.array(assignmentSchema),
  discountIds: z.array(z.string()),
  /** Whoever took it was a diner there already. */
  shared: z.boolean(),
});

/** A seat as a draft had it before it was taken. */
export type FormerSeat = z.infer<typeof formerSeatSchema>;

export const seatRequestSchema = z.object({
  scope: scopeSchema,
  /** The group's name or the bill's title. */
  title: z.string(),
  seatId: z.string(),
  seatName: z.string(),
  /** Who says that the seat is theirs. */
  uid: z.string(),
  name: z.string(),
  /** `taken` needed nobody's consent, and can be undone. */
  state: z.enum(['asked', 'taken', 'agreed', 'declined']),
  /** Whose screens show it. Empty once one of them has answered. */
  deciderIds: z.array(z.string()),
  first: firstTapSchema.optional(),
  before: z
    .object({
      guest: guestSchema.optional(),
      planIds: z.array(z.string()),
      bills: z.array(formerSeatSchema),
    })
    .optional(),
  at: instant,
  expiresAt: expiry,
});

/** Someone's word that a guest's seat is theirs. */
export type SeatRequest = z.infer<typeof seatRequestSchema>;

/** What its asker came for. */
export const pathOfRequest = ({ scope, first }: SeatRequest) =>
  first && first.kind !== 'claim'
    ? planPath({ groupId: scope.id, planId: first.planId })
    : pathOfScope(scope);

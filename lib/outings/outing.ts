import { z } from 'zod/v3';
import { LIMITS } from '../limits';
import { sum } from '../money';
import type { Decision, NamedGuest, Plan } from '../plans/plan';
import type { WithId } from '../refs';
import { refuse } from '../refusal';
import { instant } from '../stored';

const rsvpStatusSchema = z.enum(['yes', 'maybe', 'no']);
export type RsvpStatus = z.infer<typeof rsvpStatusSchema>;

export const RSVP_ANSWERS = [
  { value: 'yes', label: 'Yes', tone: 'mint' },
  { value: 'maybe', label: 'Maybe', tone: 'amber' },
  { value: 'no', label: 'No', tone: 'red' },
] as const;

export const rsvpSchema = z.object({
  status: rsvpStatusSchema,
  guests: z.number(),
  optionId: z.string(),
  at: instant,
});
export type Rsvp = z.infer<typeof rsvpSchema>;

/** Decided, and neither over nor cancelled: it takes RSVPs and a booking. */
export const isUpcoming = (plan: Plan): plan is Plan & { decision: Decision } =>
  plan.state === 'decided' || plan.state === 'booked';

export function rsvpTo(
  { optionId }: Decision,
  status: RsvpStatus,
  guests: number,
): Omit<Rsvp, 'at'> {
  return { optionId, status, guests: status === 'no' ? 0 : guests };
}

/** An answer to an earlier decision counts for nothing. */
export const isCurrent = (plan: Plan, rsvp?: Partial<Rsvp> | null) =>
  !!plan.decision && rsvp?.optionId === plan.decision.optionId;

/** Members' answers to the option that won, in join order. Everyone else is pending. */
export function currentRsvps(
  plan: Plan,
  rsvps: WithId<Rsvp>[],
  memberIds: string[],
): WithId<Rsvp>[] {
  const answers = rsvps.filter((rsvp) => isCurrent(plan, rsvp));
  const byMember = new Map(answers.map((rsvp) => [rsvp.id, rsvp]));
  return memberIds.flatMap((uid) => byMember.get(uid) ?? []);
}

/** Named guests, but for those who have yet to say whether another day works. */
export const guestsGoing = ({ namedGuests, decision }: Plan) =>
  namedGuests.filter(
    ({ optionId }) => !optionId || optionId === decision?.optionId,
  );

/** Ties each guest to the decision that is about to be replaced. */
export const guestsAskedAgain = ({ namedGuests, decision }: Plan) =>
  namedGuests.map((guest) => ({ optionId: decision?.optionId, ...guest }));

export function withGuest(guests: NamedGuest[], guest: NamedGuest) {
  if (guests.length >= LIMITS.namedGuestsPerPlan)
    refuse(
      'resource-exhausted',
      `You can add at most ${LIMITS.namedGuestsPerPlan} people by name.`,
    );
  if (
    guests.some(({ name }) => name.toLowerCase() === guest.name.toLowerCase())
  )
    refuse(
      'already-exists',
      'That name is on the list. Add a surname to tell them apart.',
    );
  return [...guests, guest];
}

export type Turnout = ReturnType<typeof turnoutOf>;

/** Who has answered what. `going` and `maybe` count heads, guests included. */
export function turnoutOf(
  plan: Plan,
  rsvps: WithId<Rsvp>[],
  memberIds: string[],
) {
  const answers = currentRsvps(plan, rsvps, memberIds);
  const answered = new Set(answers.map(({ id }) => id));
  const heads = (wanted: RsvpStatus) =>
    sum(
      answers
        .filter(({ status }) => status === wanted)
        .map(({ guests }) => 1 + guests),
    );
  return {
    answers,
    pendingIds: memberIds.filter((uid) => !answered.has(uid)),
    going: heads('yes') + guestsGoing(plan).length,
    maybe: heads('maybe'),
  };
}

import { sum } from '../money';
import type { Decision, Plan } from '../plans/plan';
import type { WithId } from '../refs';
import type { Instant } from '../time';

export type RsvpStatus = 'yes' | 'maybe' | 'no';

export type Rsvp = {
  status: RsvpStatus;
  guests: number;
  optionId: string;
  at: Instant;
};

/** Someone with no account, added by the organizer. */
export type NamedGuest = { id: string; name: string };

export type Party = { partySize: number; note: string };

export type Booking = Party & {
  status: 'requested' | 'confirmed' | 'declined' | 'manual' | 'withdrawn';
  updatedAt: Instant;
  /** Set when the restaurant was asked. `id` is a hash of its newest reply link. */
  request?: { id: string; reference: string };
  /** Asked of a confirmed table, which stands unless the restaurant agrees. */
  change?: Party & { status: 'requested' | 'declined' };
};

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
    going: heads('yes') + plan.namedGuests.length,
    maybe: heads('maybe'),
  };
}

import type { Plan } from '../plans/plan';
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

export type Booking = {
  status: 'requested' | 'confirmed' | 'declined' | 'manual' | 'withdrawn';
  partySize: number;
  note: string;
  updatedAt: Instant;
};

/** Members' answers to the option that won, in join order. Everyone else is pending. */
export function currentRsvps(
  plan: Plan,
  rsvps: WithId<Rsvp>[],
  memberIds: string[],
): WithId<Rsvp>[] {
  const answers = rsvps.filter(
    (rsvp) => rsvp.optionId === plan.decision?.optionId,
  );
  const byMember = new Map(answers.map((rsvp) => [rsvp.id, rsvp]));
  return memberIds.flatMap((uid) => byMember.get(uid) ?? []);
}

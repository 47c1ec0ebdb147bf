import { describeUnits } from '../bills/wording';
import type { FirstTap } from '../guests/request';
import type { BillPreview, LinkPreview, PlanPreview } from './preview';

// What can be tapped on a link's page. Each has an id, by which a tap outlasts the server's view and a sign-in.

/** Going in with no answer. */
export const ENTER = 'enter';
export const SIGN_IN = 'sign-in';

const RSVP_STATUSES = ['yes', 'maybe', 'no'] as const;

export function voteChoices(plan: PlanPreview) {
  return plan.places.flatMap((place) =>
    plan.dates.map(({ id, startsAt }) => {
      const optionId = `${place.id}_${id}`;
      const tap: FirstTap = { kind: 'vote', planId: plan.id, optionId };
      const votes = plan.tallies[optionId] ?? 0;
      return { id: `vote-${optionId}`, tap, place, startsAt, votes };
    }),
  );
}

export function rsvpChoices({ id: planId, outing }: PlanPreview) {
  if (!outing?.takesRsvps) return [];
  const { optionId } = outing;
  return RSVP_STATUSES.map((status) => {
    const tap: FirstTap = { kind: 'rsvp', planId, optionId, status };
    return { id: `rsvp-${optionId}-${status}`, tap, status };
  });
}

export function claimChoices({ lines, revision }: BillPreview) {
  return lines.map((line) => {
    const claim = line.forAll ? 0 : 'share';
    const tap: FirstTap = { kind: 'claim', lineId: line.id, claim, revision };
    const hint = [
      line.qty > 1 && describeUnits(line),
      line.forAll && 'Everyone',
    ]
      .filter(Boolean)
      .join(' · ');
    return { ...line, id: `claim-${line.id}-${claim}`, tap, hint };
  });
}

function choicesOf(preview: LinkPreview): { id: string; tap: FirstTap }[] {
  if (preview.kind === 'bill') return claimChoices(preview);
  const { plan } = preview;
  return plan ? [...voteChoices(plan), ...rsvpChoices(plan)] : [];
}

export const tapOf = (preview: LinkPreview, choiceId?: string) =>
  choicesOf(preview).find(({ id }) => id === choiceId)?.tap;

export const takesGuests = (preview: LinkPreview) =>
  preview.kind === 'bill' || preview.takesGuests;

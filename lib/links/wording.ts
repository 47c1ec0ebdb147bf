import { describeGroup } from '../groups/group';
import { NOT_VALID } from '../groups/invite';
import type { FirstTap } from '../guests/request';
import { formatPesos } from '../money';
import { formatDay, formatDayAndClock } from '../time';
import { claimChoices, rsvpChoices, voteChoices } from './choices';
import type { BillPreview, LinkPreview, PlanPreview } from './preview';

const sentences = (...parts: (string | false)[]) =>
  parts.filter(Boolean).join(' ');

function planFacts({
  state,
  outing,
  places,
  dates,
  takesVotes,
  voteDeadline,
}: PlanPreview) {
  if (state === 'cancelled') return 'Cancelled.';
  if (outing) return `${outing.name}, ${formatDayAndClock(outing.startsAt)}.`;
  const where = places.map(({ name }) => name).join(' or ');
  const when = dates
    .map(({ startsAt }) => formatDayAndClock(startsAt))
    .join(' or ');
  return sentences(
    `${where || 'Where do we eat'}?`,
    when && `${when}.`,
    takesVotes && `Vote by ${formatDayAndClock(voteDeadline)}.`,
  );
}

export function billPrompt({ takesDiners, lines }: BillPreview) {
  if (!takesDiners || lines.length === 0) return 'See your share';
  return lines.every(({ forAll }) => forAll)
    ? 'Untick what you skipped'
    : 'Tap what you had';
}

/** What a chat app shows under a link. */
export function previewCardOf(preview: LinkPreview | null) {
  const pitch =
    'Vote on where and when to eat, then split the bill. Nothing to install.';
  if (!preview)
    return { title: 'Join a group on Salusalo', description: pitch };
  if (preview.kind === 'bill') {
    const { title, total, date } = preview;
    return {
      title: `${title}: ${formatPesos(total)}`,
      description: `The bill of ${formatDay(date)}. ${billPrompt(preview)}. No account needed.`,
    };
  }
  const { name, type, memberCount, plan } = preview;
  const join = `Join “${name}” on Salusalo`;
  return plan
    ? { title: plan.title, description: `${planFacts(plan)} ${join}.` }
    : {
        title: join,
        description: `${describeGroup(type, memberCount)}. ${pitch}`,
      };
}

/** How far the link reaches, said before anyone taps. */
export const describeReach = (preview: LinkPreview) =>
  preview.kind === 'bill'
    ? 'This link opens only this bill.'
    : `${preview.plan ? 'Answering' : 'This link'} adds you to the group “${preview.name}”.`;

const RSVP_WORDS = {
  yes: 'Going to',
  maybe: 'Maybe going to',
  no: 'Not going to',
};

/** A tap, said back to whoever made it. */
export function describeChoice(preview: LinkPreview, choiceId: string) {
  const isChosen = ({ id }: { id: string }) => id === choiceId;
  if (preview.kind === 'bill') {
    const line = claimChoices(preview).find(isChosen);
    return line && `You ${line.forAll ? 'skipped' : 'had'} ${line.label}`;
  }
  const { plan } = preview;
  if (!plan) return undefined;
  const rsvp = rsvpChoices(plan).find(isChosen);
  if (rsvp) return `${RSVP_WORDS[rsvp.status]} ${plan.outing?.name}`;
  const vote = voteChoices(plan).find(isChosen);
  return vote && `${vote.place.name}, ${formatDayAndClock(vote.startsAt)}`;
}

const ANSWER_NAMES = { vote: 'vote', rsvp: 'answer', claim: 'claim' };

export const describeKept = (tap?: FirstTap) =>
  tap ? `Your ${ANSWER_NAMES[tap.kind]} is in.` : 'You are in.';

export const NOT_KEPT =
  'Things changed before your tap arrived, so it was not counted.';

export const DEAD_LINK = {
  title: NOT_VALID,
  message:
    'This link may have been replaced, or cut short. Ask whoever sent it for a new one.',
};

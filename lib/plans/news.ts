import { memberName, type Roster } from '../groups/group';
import { mention, type Notice } from '../notices/notice';
import { describeBooking } from '../outings/booking';
import { planPath } from '../paths';
import type { WithId } from '../refs';
import { formatDayAndClock } from '../time';
import type { News } from './lifecycle';
import { addressOf } from './place';
import { keyOfPlan, type Decision, type Plan } from './plan';
import { isSameDay } from './schedule';
import { datesInOrder, pairingsOf } from './voting';

type Topic = News | 'voteReminder' | 'rsvpReminder' | 'rsvpNudge' | 'booking';

type NoticeText = (plan: Plan) => Omit<Notice, 'path'>;

const closes = (plan: Plan) =>
  `Voting closes ${formatDayAndClock(plan.voteDeadline)}.`;

const whereAndWhen = ({ restaurant, startsAt }: Decision) =>
  `${restaurant.name}, ${formatDayAndClock(startsAt)}`;

const noteOf = ({ note }: Plan) => (note ? ` “${note}”` : '');

/** What the latest change of time or place replaced. */
export function describeMove({ moved, restaurant, startsAt }: Decision) {
  if (!moved) return '';
  const was = [
    moved.from.name !== restaurant.name && moved.from.name,
    moved.from.startsAt !== startsAt && formatDayAndClock(moved.from.startsAt),
  ].filter(Boolean);
  if (was.length > 0) return `Moved from ${was.join(', ')}.`;
  const address = addressOf(restaurant);
  return address ? `Now at ${address}.` : 'The way there has changed.';
}

const either = (names: string[]) => names.join(' or ');

/** The plan for a group chat, where most will read it and never tap. */
export function chatWordsOf(plan: Plan): string {
  const { decision, restaurants, dates, note } = plan;
  const lines = decision
    ? [
        whereAndWhen(decision),
        addressOf(decision.restaurant),
        note,
        'Are you going?',
      ]
    : [
        `${either(restaurants.map(({ name }) => name)) || 'Where do we eat'}?`,
        either(
          datesInOrder(dates).map(({ startsAt }) =>
            formatDayAndClock(startsAt),
          ),
        ),
        note,
        `Vote by ${formatDayAndClock(plan.voteDeadline)}.`,
      ];
  return lines.filter(Boolean).join('\n');
}

const pickOrExtend = (plan: Plan) =>
  pairingsOf(plan).length > 0
    ? 'Voting closed with no winner. Pick an option, or extend the deadline.'
    : 'The deadline passed with nothing to vote on. Add a place and a date, then pick or extend.';

const askRsvp =
  (kind: 'rsvpNudge' | 'reminder'): NoticeText =>
  ({ title, decision }) => ({
    kind,
    title: `${title}: are you going?`,
    body: `${whereAndWhen(decision!)}. Your group is waiting for your RSVP.`,
    staleAt: decision!.startsAt,
  });

const booking: NoticeText = ({ title, decision, booking }) => {
  const { headline, detail } = describeBooking(booking!);
  return {
    kind: 'booking',
    title:
      booking!.change?.status === 'declined'
        ? 'Booking change declined'
        : headline,
    body: `${title} at ${whereAndWhen(decision!)}. ${detail}`,
  };
};

// Whoever was mailed a result is also mailed when it no longer stands.
const WORDS: Record<Topic, NoticeText> = {
  opened: (plan) => ({
    kind: 'planInvite',
    title: `New plan: ${plan.title}`,
    body:
      pairingsOf(plan).length > 0
        ? `${either(plan.restaurants.map(({ name }) => name))}? Say what works for you.${noteOf(plan)} ${closes(plan)}`
        : `Add places and dates, and say what works for you.${noteOf(plan)} ${closes(plan)}`,
    staleAt: plan.voteDeadline,
  }),
  invited: (plan) => ({
    kind: 'planDecided',
    title: `You are invited: ${plan.title}`,
    body: `${whereAndWhen(plan.decision!)}.${noteOf(plan)} Are you going?`,
  }),
  voteReminder: (plan) => ({
    kind: 'reminder',
    title: `Your vote is needed: ${plan.title}`,
    body: `Say which options work for you. ${closes(plan)}`,
    staleAt: plan.voteDeadline,
  }),
  deadlineSooner: (plan) => ({
    kind: 'planInvite',
    title: `New deadline: ${plan.title}`,
    body: `${closes(plan)} That is sooner than before.`,
    staleAt: plan.voteDeadline,
  }),
  deadlineLater: (plan) => ({
    kind: 'planActivity',
    title: `New deadline: ${plan.title}`,
    body: closes(plan),
  }),
  leaderPassing({ title, dates, warnedDateIds }) {
    const { startsAt } = dates.find(({ id }) => id === warnedDateIds?.at(-1))!;
    return {
      kind: 'pickNeeded',
      title: `Close voting now? ${title}`,
      body: `${formatDayAndClock(startsAt)} is leading, but will have passed by your deadline. It can win only if you close voting first.`,
      staleAt: startsAt,
    };
  },
  allAnswered: (plan) => ({
    kind: 'pickNeeded',
    title: `Everyone has answered: ${plan.title}`,
    body: 'You can settle it now, or wait for the deadline.',
    staleAt: plan.voteDeadline,
  }),
  pickNeeded: (plan) => ({
    kind: 'pickNeeded',
    title: `Your pick is needed: ${plan.title}`,
    body: pickOrExtend(plan),
  }),
  decided: (plan) => ({
    kind: 'planDecided',
    title: `Decided: ${plan.title}`,
    body: `${whereAndWhen(plan.decision!)}.${noteOf(plan)} Are you going?`,
  }),
  changed({ title, decision }) {
    const { startsAt, moved } = decision!;
    const ask = isSameDay(startsAt, moved!.from.startsAt)
      ? 'Answers stand. If that no longer works, tap “I can’t make it”.'
      : 'That is another day, so please answer again.';
    return {
      kind: 'planDecided',
      title: `Changed: ${title}`,
      body: `${whereAndWhen(decision!)}. ${describeMove(decision!)} ${ask}`,
    };
  },
  noted: (plan) => ({
    kind: 'planDecided',
    title: `New note: ${plan.title}`,
    body: `${whereAndWhen(plan.decision!)}.${noteOf(plan)}`,
  }),
  rsvpReminder: askRsvp('reminder'),
  rsvpNudge: askRsvp('rsvpNudge'),
  booking,
  unanswered: booking,
  reopened: (plan) => ({
    kind: 'planDecided',
    title: `Voting reopened: ${plan.title}`,
    body: `The earlier result no longer stands, and your votes are kept. ${closes(plan)}`,
  }),
  handedOver: (plan) => ({
    kind: plan.awaitingPick ? 'pickNeeded' : 'planActivity',
    title: `You now organize ${plan.title}`,
    body: plan.awaitingPick
      ? pickOrExtend(plan)
      : 'Settling it, booking and the bill are up to you.',
  }),
  cancelled: ({ title, decision }) => ({
    kind: decision ? 'planDecided' : 'planActivity',
    title: `Cancelled: ${title}`,
    body: `The organizer called off ${decision ? whereAndWhen(decision) : 'this plan'}.`,
  }),
  abandoned: (plan) => ({
    kind: 'planActivity',
    title: `Cancelled: ${plan.title}`,
    body: 'Nothing was picked in the week after its deadline and its dates.',
  }),
};

export type Audience = Roster & { name?: string };

const SIGNED: Topic[] = ['opened', 'invited', 'decided', 'changed', 'noted'];

/** Given the group, an invitation says whom it is from. */
export function noticeOf(
  topic: Topic,
  plan: WithId<Plan>,
  group?: Audience,
): Notice {
  const notice = { ...WORDS[topic](plan), path: planPath(keyOfPlan(plan)) };
  if (!group?.name || !SIGNED.includes(topic)) return notice;
  const { organizerId } = plan;
  const organizer = mention(organizerId, memberName(group, organizerId));
  return {
    ...notice,
    body: `${notice.body} From ${organizer}, ${group.name}.`,
  };
}

export const reviewPromptOf = (plan: WithId<Plan>): Notice => ({
  kind: 'reviewPrompt',
  title: `How was ${plan.decision!.restaurant.name}?`,
  body: `You were there for ${plan.title}. Rate the food, ambience and service, to help others choose.`,
  path: `${planPath(keyOfPlan(plan))}/review`,
});

const FOR_ORGANIZER: News[] = [
  'allAnswered',
  'leaderPassing',
  'pickNeeded',
  'unanswered',
  'handedOver',
  'abandoned',
];

/** Nobody is told of their own doing, except that every inbox holds the result. */
export function readersOf(
  news: News,
  plan: Plan,
  memberIds: string[],
  actorId?: string,
): string[] {
  if (news === 'decided') return memberIds;
  return memberIds.filter((uid) =>
    FOR_ORGANIZER.includes(news) ? uid === plan.organizerId : uid !== actorId,
  );
}

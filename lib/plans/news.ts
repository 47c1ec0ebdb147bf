import type { Notice } from '../notices/notice';
import { planPath } from '../paths';
import type { WithId } from '../refs';
import { formatDayAndClock } from '../time';
import type { News } from './lifecycle';
import { keyOfPlan, type Decision, type Plan } from './plan';
import { explainDecision } from './result';

type Topic = News | 'voteReminder';

const closes = (plan: Plan) =>
  `Voting closes ${formatDayAndClock(plan.voteDeadline)}.`;

export const whereAndWhen = ({ restaurant, startsAt }: Decision) =>
  `${restaurant.name}, ${formatDayAndClock(startsAt)}`;

const PICK_OR_EXTEND =
  'Voting closed with no winner. Pick an option, or extend the deadline.';

// Whoever was mailed a result is also mailed when it no longer stands.
const WORDS: Record<Topic, (plan: Plan) => Omit<Notice, 'path'>> = {
  opened: (plan) => ({
    kind: 'planActivity',
    title: `New plan: ${plan.title}`,
    body: `Add places and dates, and say what works for you. ${closes(plan)}`,
  }),
  voteReminder: (plan) => ({
    kind: 'reminder',
    title: `Your vote is needed: ${plan.title}`,
    body: `Say which options work for you. ${closes(plan)}`,
    staleAt: plan.voteDeadline,
  }),
  deadlineMoved: (plan) => ({
    kind: 'planActivity',
    title: `New deadline: ${plan.title}`,
    body: closes(plan),
  }),
  allAnswered: (plan) => ({
    kind: 'pickNeeded',
    title: `Everyone has answered: ${plan.title}`,
    body: 'You can settle it now, or wait for the deadline.',
    staleAt: plan.voteDeadline,
  }),
  pickNeeded: (plan) => ({
    kind: 'pickNeeded',
    title: `Your pick is needed: ${plan.title}`,
    body: PICK_OR_EXTEND,
  }),
  decided: (plan) => ({
    kind: 'planDecided',
    title: `Decided: ${plan.title}`,
    body: `${whereAndWhen(plan.decision!)}. ${explainDecision(plan, plan.decision!)}`,
  }),
  reopened: (plan) => ({
    kind: 'planDecided',
    title: `Voting reopened: ${plan.title}`,
    body: `The earlier result no longer stands, and your votes are kept. ${closes(plan)}`,
  }),
  handedOver: ({ title, awaitingPick }) => ({
    kind: awaitingPick ? 'pickNeeded' : 'planActivity',
    title: `You now organize ${title}`,
    body: awaitingPick
      ? PICK_OR_EXTEND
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

export const noticeOf = (topic: Topic, plan: WithId<Plan>): Notice => ({
  ...WORDS[topic](plan),
  path: planPath(keyOfPlan(plan)),
});

const FOR_ORGANIZER: News[] = [
  'allAnswered',
  'pickNeeded',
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

import { membersByAnswer } from '@/lib/plans/ballot';
import { noticeOf } from '@/lib/plans/news';
import type { Plan } from '@/lib/plans/plan';
import { ballotsOf } from '@/lib/plans/refs';
import { pairingsOf, takesBallots } from '@/lib/plans/voting';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { sendReminder } from '../notices/remind';
import { planOfMember } from './access';
import { takeStep } from './steps';

/** Counts outside any transaction, so that it never holds up a vote. */
export const reportAnswer: Handler<'reportAnswer'> = async (key, call) => {
  const { store, uid, now } = call;
  const isNews = (plan: Plan) =>
    takesBallots(plan, now) && !plan.allAnswered && plan.organizerId !== uid;

  const { plan, group } = await planOfMember(store, key, uid);
  if (!isNews(plan)) return;
  if ((await store.count(ballotsOf(key))) < group.memberIds.length) return;
  const ballots = await store.list(ballotsOf(key));
  if (membersByAnswer(plan, ballots, group.memberIds).waiting.length > 0)
    return;

  await call.once(async (tx) => {
    const found = await planOfMember(tx, key, uid);
    if (isNews(found.plan))
      takeStep(tx, call, found, {
        fields: { allAnswered: true },
        news: 'allAnswered',
      });
  });
};

export const remindVoters: Handler<'remindVoters'> = (
  key,
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const { plan, group } = await planOfMember(tx, key, uid);
    if (!takesBallots(plan, now))
      refuse('failed-precondition', 'Voting has closed.');
    if (pairingsOf(plan).length === 0)
      refuse(
        'failed-precondition',
        'Add a restaurant and a date to vote on first.',
      );
    const ballots = await store.list(ballotsOf(key));
    const { waiting } = membersByAnswer(plan, ballots, group.memberIds);
    return sendReminder(tx, now, {
      subject: `votes:${plan.id}`,
      userIds: waiting.filter((each) => each !== uid),
      notice: noticeOf('voteReminder', plan),
    });
  });

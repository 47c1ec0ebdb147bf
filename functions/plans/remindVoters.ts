import { membersByAnswer } from '@/lib/plans/ballot';
import { noticeOf } from '@/lib/plans/news';
import { ballotsOf } from '@/lib/plans/refs';
import { pairingsOf, takesBallots, voterIdsOf } from '@/lib/plans/voting';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { sendReminder } from '../notices/remind';
import { planOfMember } from './access';

export const remindVoters: Handler<'remindVoters'> = (
  key,
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const { plan, group } = await planOfMember(tx, key, uid);
    if (!takesBallots(plan, now))
      refuse('failed-precondition', 'Voting has closed.');
    if (pairingsOf(plan).length === 0)
      refuse('failed-precondition', 'Add a place and a date to vote on first.');
    const ballots = await store.list(ballotsOf(key));
    const { waiting } = membersByAnswer(plan, ballots, voterIdsOf(group));
    return sendReminder(tx, now, {
      awaited: { what: 'votes', ...key },
      userIds: waiting.filter((each) => each !== uid),
      notice: noticeOf('voteReminder', plan),
    });
  });

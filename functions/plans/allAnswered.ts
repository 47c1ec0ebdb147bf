import {
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { groupDoc } from '@/lib/groups/refs';
import { answerOf, membersByAnswer } from '@/lib/plans/ballot';
import type { Ballot, Plan, PlanKey } from '@/lib/plans/plan';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { pairingsOf, takesBallots, voterIdsOf } from '@/lib/plans/voting';
import type { Server } from '../core/server';
import { versionsOf, type Versions } from '../core/versions';
import { applyTransition } from './transitions';

const awaitsAnswers = (plan: Plan, { clock }: Server) =>
  takesBallots(plan, clock.now()) && !plan.allAnswered;

/** Counts outside any transaction, so that it never holds up a vote. */
async function tellIfAllAnswered(server: Server, key: PlanKey) {
  const { store, clock } = server;
  const [group, count] = await Promise.all([
    store.get(groupDoc(key.groupId)),
    store.count(ballotsOf(key)),
  ]);
  if (!group || count < voterIdsOf(group).length) return;
  const ballots = await store.list(ballotsOf(key));
  await store.transact(async (tx) => {
    const plan = await tx.get(planDoc(key));
    if (!plan || !awaitsAnswers(plan, server)) return;
    if (membersByAnswer(plan, ballots, voterIdsOf(group)).waiting.length > 0)
      return;
    applyTransition(
      tx,
      { now: clock.now() },
      { plan, group },
      { fields: { allAnswered: true }, news: 'allAnswered' },
    );
  });
}

const addsAnAnswer = ({ before, after }: Versions<Ballot>) =>
  (after?.none && !before?.none) ||
  Object.entries(after?.votes ?? {}).some(
    ([optionId, works]) => works && !before?.votes?.[optionId],
  );

/** Only someone's first answer can be the last one awaited. */
export async function followBallot(
  server: Server,
  { uid, ...key }: PlanKey & { uid: string },
  ballot: Versions<Ballot>,
): Promise<void> {
  if (!addsAnAnswer(ballot)) return;
  const plan = await server.store.get(planDoc(key));
  // An organizer who answers last is looking at the count.
  if (!plan || !awaitsAnswers(plan, server) || plan.organizerId === uid) return;
  if (answerOf(pairingsOf(plan), ballot.before) === 'waiting')
    await tellIfAllAnswered(server, key);
}

/** Nobody may be left to wait for once someone leaves, or voting reopens. */
export async function followPlan(
  server: Server,
  key: PlanKey,
  { before, after }: Versions<Plan>,
): Promise<void> {
  if (!before || !after || !awaitsAnswers(after, server)) return;
  const someoneLeft = before.memberIds?.some(
    (uid) => !after.memberIds?.includes(uid),
  );
  if (someoneLeft || !takesBallots(before, server.clock.now()))
    await tellIfAllAnswered(server, key);
}

export const planTriggers = (server: () => Server) => ({
  followBallot: onDocumentWritten(
    { document: 'groups/{groupId}/plans/{planId}/ballots/{uid}', retry: true },
    ({ data, params }) =>
      followBallot(server(), params, versionsOf<Ballot>(data)),
  ),
  followPlan: onDocumentUpdated(
    { document: 'groups/{groupId}/plans/{planId}', retry: true },
    ({ data, params }) => followPlan(server(), params, versionsOf<Plan>(data)),
  ),
});

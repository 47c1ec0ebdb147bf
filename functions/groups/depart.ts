import { organizesGroup, type Group } from '@/lib/groups/group';
import { guestsWithout } from '@/lib/groups/guests';
import { groupDoc } from '@/lib/groups/refs';
import { successorOf, withoutMember } from '@/lib/groups/roster';
import { inboxDoc } from '@/lib/notices/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { groupPath } from '@/lib/paths';
import { handOver } from '@/lib/plans/lifecycle';
import { keyOfPlan, type PlanKey } from '@/lib/plans/plan';
import { ballotDoc, openPlansOf, planDoc } from '@/lib/plans/refs';
import { voterIdsOf } from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import { MINUTE, type Instant } from '@/lib/time';
import { passOnGroupBills } from '../bills/passOnBills';
import { finishEach } from '../core/attemptEach';
import { drain } from '../core/drain';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';
import { writeLast } from '../core/writeLast';
import { notify } from '../notices/notify';
import { releaseBooking } from '../outings/releaseBooking';
import { applyTransition } from '../plans/transitions';
import { revokeInvite } from './invites';
import {
  closedPlansOf,
  departureDoc,
  departuresBefore,
  noticesAbout,
} from './refs';
import { storeRoster } from './roster';

/** How many of a person's bills are rewritten while they wait. The sweep does the rest. */
export const BILLS_WHILE_WAITING = 25;
const BILLS_PER_SWEEP = 1000;

function deleteAnswers(tx: Tx, key: PlanKey, uid: string) {
  tx.delete(ballotDoc(key, uid));
  tx.delete(rsvpDoc(key, uid));
}

export function notifyNewOrganizer(
  tx: Tx,
  now: Instant,
  group: WithId<Group>,
  uid: string,
): void {
  notify(tx, now, [uid], {
    kind: 'planActivity',
    title: `You now organize ${group.name}`,
    body: 'You look after its invite and its members.',
    path: groupPath(group.id),
  });
}

/** All that must happen at the moment a member or guest goes. Run it inside `writeLast`, and follow it with `cleanUpDeparture`. */
export async function removeFromGroup(
  tx: Tx,
  server: Server,
  group: WithId<Group>,
  uid: string,
): Promise<void> {
  const now = server.clock.now();
  const plans = await tx.list(openPlansOf(group.id));
  const successor = successorOf(group, uid);
  tx.set(departureDoc(group.id, uid), { groupId: group.id, uid, at: now });

  if (!successor) {
    for (const plan of plans) await releaseBooking(tx, server, plan);
    await revokeInvite(tx, group.id);
    tx.delete(groupDoc(group.id));
    // At once, so that the sweep never meets a due plan that has no group.
    for (const plan of plans) tx.delete(planDoc(keyOfPlan(plan)));
    return;
  }

  const rest = await storeRoster(tx, group, {
    ...withoutMember(group, uid),
    guests: guestsWithout(group, uid),
  });
  if (organizesGroup(group, uid)) notifyNewOrganizer(tx, now, group, successor);
  for (const plan of plans) {
    deleteAnswers(tx, keyOfPlan(plan), uid);
    if (plan.organizerId !== uid) continue;
    const step = handOver(plan, rest.memberIds, successor);
    applyTransition(tx, { now }, { group: rest, plan }, step);
  }
}

/** The part that grows with a group's history, and so stays out of the transaction. */
export async function cleanUpDeparture(
  server: Server,
  groupId: string,
  uid: string,
  mostBills = BILLS_WHILE_WAITING,
): Promise<void> {
  const { store } = server;
  const [departure, group] = await Promise.all([
    store.get(departureDoc(groupId, uid)),
    store.get(groupDoc(groupId)),
  ]);
  if (!departure) return;
  if (!group) await store.deleteTree(groupDoc(groupId));
  const billsLeft =
    group && (await passOnGroupBills(server, uid, groupId, mostBills));
  // They would ask for a vote on a plan that this person can no longer open.
  if (!group?.memberIds.includes(uid))
    await drain(store, noticesAbout(uid, groupId), (tx, { id }) =>
      tx.delete(inboxDoc(uid, id)),
    );
  const plans = await store.list(closedPlansOf(groupId));
  await store.transact(async (tx) => {
    const roster = await tx.get(groupDoc(groupId));
    const organizerId = roster && successorOf(roster, uid);
    for (const plan of plans) {
      deleteAnswers(tx, keyOfPlan(plan), uid);
      // A past outing still needs someone to say who was there.
      if (organizerId && plan.organizerId === uid)
        tx.update(planDoc(keyOfPlan(plan)), { organizerId });
    }
    if (!billsLeft || roster?.memberIds.includes(uid))
      tx.delete(departureDoc(groupId, uid));
  });
}

/** Takes a person out of a group, if they are in it. Safe to repeat. */
export async function departFromGroup(
  server: Server,
  groupId: string,
  uid: string,
): Promise<void> {
  await server.store.transact(async (tx) => {
    const group = await tx.get(groupDoc(groupId));
    if (group && voterIdsOf(group).includes(uid))
      await writeLast(tx, (late) => removeFromGroup(late, server, group, uid));
  });
  await cleanUpDeparture(server, groupId, uid);
}

/** Picks up after a function that stopped, or left bills to pass on, after `removeFromGroup`. */
export async function finishDepartures(server: Server, now: Instant) {
  const stalled = await server.store.list(departuresBefore(now - MINUTE));
  await finishEach('clean up after a departure', stalled, ({ groupId, uid }) =>
    cleanUpDeparture(server, groupId, uid, BILLS_PER_SWEEP),
  );
}

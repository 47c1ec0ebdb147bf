import isEqual from 'fast-deep-equal';
import type { Group, Roster } from '@/lib/groups/group';
import { groupDoc, groupsOf } from '@/lib/groups/refs';
import { keyOfPlan } from '@/lib/plans/plan';
import { openPlansOf, planDoc } from '@/lib/plans/refs';
import { voterIdsOf } from '@/lib/plans/voting';
import type { WithId } from '@/lib/refs';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';
import type { Tx } from '../core/store';

/** Every change of members or guests goes through here, which keeps up the lists that grant access. Reads, then writes. */
export async function storeRoster(
  tx: Tx,
  group: WithId<Group>,
  change: Partial<Roster>,
): Promise<WithId<Group>> {
  const { memberIds, members, guests } = { ...group, ...change };
  const guestIds = guests.flatMap(({ uid }) => uid ?? []);
  const roster = { memberIds, members, guests, guestIds };
  const voterIds = voterIdsOf(roster);
  const plans = isEqual(voterIds, voterIdsOf(group))
    ? []
    : await tx.list(openPlansOf(group.id));
  tx.update(groupDoc(group.id), roster);
  for (const plan of plans)
    tx.update(planDoc(keyOfPlan(plan)), { memberIds: voterIds });
  return { ...group, ...roster };
}

/** A transaction to a group, so that one busy group does not hold up the rest. */
export async function renameMember(
  { store }: Server,
  uid: string,
  name: string,
): Promise<void> {
  const rename = (groupId: string) =>
    store.transact(async (tx) => {
      const members = (await tx.get(groupDoc(groupId)))?.members;
      if (!members?.[uid]) return;
      tx.update(groupDoc(groupId), {
        members: { ...members, [uid]: { ...members[uid], name } },
      });
    });
  const groups = await store.list(groupsOf(uid));
  await finishEach('rename a member', groups, ({ id }) => rename(id));
}

import { groupDoc, groupsOf } from '@/lib/groups/refs';
import { finishEach } from '../core/attemptEach';
import type { Server } from '../core/server';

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

import type { Group } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import { successorOf, withOrganizer } from '@/lib/groups/roster';
import { debtDoc, openDebtsOfGroup } from '@/lib/ledger/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { writeLast } from '../core/writeLast';
import { notify } from '../notices/notify';
import { groupOfOrganizer, groupOfVoter } from './access';
import {
  removeFromGroup,
  notifyNewOrganizer,
  cleanUpDeparture,
} from './depart';
import { replaceInvite } from './invites';

function checkOtherMember(group: Group, memberId: string, uid: string) {
  if (memberId === uid)
    refuse('invalid-argument', 'Choose a member other than yourself.');
  if (!group.memberIds.includes(memberId))
    refuse('not-found', 'That person is no longer in this group.');
}

export const editGroup: Handler<'editGroup'> = (
  { groupId, ...details },
  { once, uid },
) =>
  once(async (tx) => {
    const { name } = await groupOfOrganizer(tx, groupId, uid);
    const debts =
      name === details.name ? [] : await tx.list(openDebtsOfGroup(groupId));
    tx.update(groupDoc(groupId), details);
    for (const { id } of debts)
      tx.update(debtDoc(id), { groupName: details.name });
  });

export const regenerateInvite: Handler<'regenerateInvite'> = (
  { groupId },
  { once, uid },
) =>
  once(async (tx) => {
    await groupOfOrganizer(tx, groupId, uid);
    await replaceInvite(tx, groupId);
  });

export const handOverGroup: Handler<'handOverGroup'> = (
  { groupId, memberId },
  { once, uid, now },
) =>
  once(async (tx) => {
    const group = await groupOfOrganizer(tx, groupId, uid);
    checkOtherMember(group, memberId, uid);
    tx.update(groupDoc(groupId), withOrganizer(group, memberId));
    notifyNewOrganizer(tx, now, group, memberId);
  });

export const removeMember: Handler<'removeMember'> = async (
  { groupId, memberId },
  call,
) => {
  await call.once((whole) =>
    writeLast(whole, async (tx) => {
      const group = await groupOfOrganizer(tx, groupId, call.uid);
      checkOtherMember(group, memberId, call.uid);
      // They hold the old code and link, and could otherwise walk back in.
      await replaceInvite(tx, groupId);
      await removeFromGroup(tx, call, group, memberId);
      notify(tx, call.now, [memberId], {
        kind: 'planActivity',
        title: `You are no longer in ${group.name}`,
        body: 'Its organizer removed you. Your bills, and whatever you owe or are owed, stay on Home.',
        path: '/',
      });
    }),
  );
  await cleanUpDeparture(call, groupId, memberId);
};

export const leaveGroup: Handler<'leaveGroup'> = async (
  { groupId, deleteGroup },
  call,
) => {
  const { once, uid } = call;
  await once(async (tx) => {
    const group = await groupOfVoter(tx, groupId, uid);
    if (!deleteGroup && !successorOf(group, uid))
      refuse(
        'failed-precondition',
        'You are now the last member, so leaving would delete this group for good. Choose Leave again if you want that.',
      );
    await writeLast(tx, (late) => removeFromGroup(late, call, group, uid));
  });
  await cleanUpDeparture(call, groupId, uid);
};

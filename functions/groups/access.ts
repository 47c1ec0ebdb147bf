import { organizesGroup } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import { voterIdsOf } from '@/lib/plans/voting';
import { refuse } from '@/lib/refusal';
import type { Reader } from '../core/store';

const notIn = () => refuse('permission-denied', 'You are not in this group.');

/** For a member, or a guest who holds their seat. */
export async function groupOfVoter(
  reader: Reader,
  groupId: string,
  uid: string,
) {
  const group = await reader.get(groupDoc(groupId));
  return group && voterIdsOf(group).includes(uid) ? group : notIn();
}

export async function groupOfMember(
  reader: Reader,
  groupId: string,
  uid: string,
) {
  const group = await reader.get(groupDoc(groupId));
  return group?.memberIds.includes(uid) ? group : notIn();
}

export async function groupOfOrganizer(
  reader: Reader,
  groupId: string,
  uid: string,
) {
  const group = await groupOfMember(reader, groupId, uid);
  if (!organizesGroup(group, uid))
    refuse('permission-denied', 'Only the group’s organizer can do that.');
  return group;
}

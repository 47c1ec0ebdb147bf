import { organizesGroup } from '@/lib/groups/group';
import { groupDoc } from '@/lib/groups/refs';
import { refuse } from '@/lib/refusal';
import type { Reader } from '../core/store';

export async function groupOfMember(
  reader: Reader,
  groupId: string,
  uid: string,
) {
  const group = await reader.get(groupDoc(groupId));
  if (!group?.memberIds.includes(uid))
    refuse('permission-denied', 'You are not in this group.');
  return group;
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

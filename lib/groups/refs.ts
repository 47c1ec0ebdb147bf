import { isPass } from '../guests/pass';
import { docRef, queryRef } from '../refs';
import type { Group } from './group';
import type { InviteSecrets } from './invite';

export const groupDoc = (groupId: string) => docRef<Group>(`groups/${groupId}`);

/** Apart from the group's document, which its guests can read. */
export const inviteOf = (groupId: string) =>
  docRef<InviteSecrets>(`groups/${groupId}/invite/current`);

export const groupsOf = (uid: string) =>
  queryRef<Group>('groups', {
    where: [[isPass(uid) ? 'guestIds' : 'memberIds', 'array-contains', uid]],
  });

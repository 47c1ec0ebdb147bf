import { docRef, queryRef } from '../refs';
import type { Group } from './group';

export const groupDoc = (groupId: string) => docRef<Group>(`groups/${groupId}`);

export const groupsOf = (uid: string) =>
  queryRef<Group>('groups', { where: [['memberIds', 'array-contains', uid]] });

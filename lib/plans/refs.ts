import { docRef, queryRef, type Located } from '../refs';
import type { Ballot, Plan, PlanKey } from './plan';

export const planDoc = ({ groupId, planId }: PlanKey) =>
  docRef<Plan>(`groups/${groupId}/plans/${planId}`);

export const openPlansOf = (groupId: string) =>
  queryRef<Plan>(`groups/${groupId}/plans`, { where: [['open', '==', true]] });

export const openPlansFor = (uid: string) =>
  queryRef<Plan>('plans', {
    anyParent: true,
    where: [
      ['memberIds', 'array-contains', uid],
      ['open', '==', true],
    ],
  });

export const pastPlansOf = (groupId: string, limit: number) =>
  queryRef<Plan>(`groups/${groupId}/plans`, {
    where: [['open', '==', false]],
    orderBy: ['createdAt', 'desc'],
    limit,
  });

export const ballotsOf = (key: PlanKey) =>
  queryRef<Ballot>(`${planDoc(key).path}/ballots`);

export const ballotDoc = (key: PlanKey, uid: string) =>
  docRef<Ballot>(`${ballotsOf(key).path}/${uid}`);

export const ballotsBy = (uid: string, since: number) =>
  queryRef<Located<Ballot>>('ballots', {
    anyParent: true,
    where: [
      ['ownerId', '==', uid],
      ['at', '>=', since],
    ],
  });

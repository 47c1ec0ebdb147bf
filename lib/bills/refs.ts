import type { PlanKey } from '../plans/plan';
import { docRef, queryRef } from '../refs';
import type { Bill, Claims } from './bill';

export const billDoc = (billId: string) => docRef<Bill>(`bills/${billId}`);

export const billsOfPlan = ({ groupId, planId }: PlanKey) =>
  queryRef<Bill>('bills', {
    where: [
      ['groupId', '==', groupId],
      ['planId', '==', planId],
    ],
  });

export const billsOfGroup = (groupId: string, limit: number) =>
  queryRef<Bill>('bills', {
    where: [['groupId', '==', groupId]],
    orderBy: ['createdAt', 'desc'],
    limit,
  });

export const finalBillsOf = (uid: string, limit: number) =>
  queryRef<Bill>('bills', {
    where: [
      ['peopleIds', 'array-contains', uid],
      ['state', '==', 'final'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit,
  });

export const draftsOf = (uid: string, limit: number) =>
  queryRef<Bill>('bills', {
    where: [
      ['peopleIds', 'array-contains', uid],
      ['state', '==', 'draft'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit,
  });

export const everyBillOf = (uid: string) =>
  queryRef<Bill>('bills', { where: [['peopleIds', 'array-contains', uid]] });

export const billsWithGuest = (seatId: string) =>
  queryRef<Bill>('bills', {
    where: [['guestSeatIds', 'array-contains', seatId]],
  });

/** For an export. */
export const everyBillOfGroup = (groupId: string) =>
  queryRef<Bill>('bills', {
    where: [['groupId', '==', groupId]],
    transient: true,
  });

export const billsOrganizedBy = (uid: string, groupId: string) =>
  queryRef<Bill>('bills', {
    where: [
      ['groupId', '==', groupId],
      ['organizerId', '==', uid],
    ],
  });

export const draftsOfGroup = (groupId: string) =>
  queryRef<Bill>('bills', {
    where: [
      ['groupId', '==', groupId],
      ['state', '==', 'draft'],
    ],
  });

export const claimsOf = (billId: string) =>
  queryRef<Claims>(`bills/${billId}/claims`);

export const claimsDoc = (billId: string, uid: string) =>
  docRef<Claims>(`bills/${billId}/claims/${uid}`);

import { docRef, queryRef } from '../refs';
import type { PlanKey } from '../plans/plan';
import type { Bill, Claims } from './bill';

export const billDoc = (billId: string) => docRef<Bill>(`bills/${billId}`);

export const billsOfPlan = ({ groupId, planId }: PlanKey) =>
  queryRef<Bill>('bills', {
    where: [
      ['groupId', '==', groupId],
      ['planId', '==', planId],
    ],
  });

export const claimsOf = (billId: string) =>
  queryRef<Claims>(`bills/${billId}/claims`);

export const claimsDoc = (billId: string, uid: string) =>
  docRef<Claims>(`bills/${billId}/claims/${uid}`);

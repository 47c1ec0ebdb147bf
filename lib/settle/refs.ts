import type { Bill } from '../bills/bill';
import { docRef, queryRef } from '../refs';
import type { PaymentCopy } from './payment';
import type { Share } from './share';

export const sharesOf = (billId: string) =>
  queryRef<Share>(`bills/${billId}/shares`);

export const shareDoc = (billId: string, dinerId: string) =>
  docRef<Share>(`bills/${billId}/shares/${dinerId}`);

export const openSharesOf = (uid: string) =>
  queryRef<Share>('shares', {
    anyParent: true,
    where: [['openFor', 'array-contains', uid]],
  });

export const paymentCopyDoc = (billId: string, uid: string) =>
  docRef<PaymentCopy>(`bills/${billId}/payment/${uid}`);

export const finalBillsOf = (uid: string, limit: number) =>
  queryRef<Bill>('bills', {
    where: [
      ['peopleIds', 'array-contains', uid],
      ['state', '==', 'final'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit,
  });

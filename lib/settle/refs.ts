import { docRef, queryRef } from '../refs';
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

import { docRef, queryRef } from '../refs';
import type { SeatRequest } from './request';

export const seatRequestDoc = (requestId: string) =>
  docRef<SeatRequest>(`seatRequests/${requestId}`);

export const seatRequestsFor = (uid: string) =>
  queryRef<SeatRequest>('seatRequests', {
    where: [['deciderIds', 'array-contains', uid]],
  });

export const seatRequestsBy = (uid: string) =>
  queryRef<SeatRequest>('seatRequests', { where: [['uid', '==', uid]] });

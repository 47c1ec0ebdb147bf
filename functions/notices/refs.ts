import type { Delivery } from '@/lib/notices/delivery';
import { docRef, queryRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';

export const deliveryDoc = (deliveryId: string) =>
  docRef<Delivery>(`deliveries/${deliveryId}`);

export const deliveriesDue = (now: Instant) =>
  queryRef<Delivery>('deliveries', {
    where: [['dueAt', '<=', now]],
    orderBy: ['dueAt', 'asc'],
    limit: 500,
  });

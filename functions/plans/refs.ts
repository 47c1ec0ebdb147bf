import type { Plan } from '@/lib/plans/plan';
import { queryRef } from '@/lib/refs';
import type { Instant } from '@/lib/time';

export const plansDue = (now: Instant) =>
  queryRef<Plan>('plans', {
    anyParent: true,
    where: [['dueAt', '<=', now]],
    orderBy: ['dueAt', 'asc'],
  });

import type { PlanKey } from '@/lib/plans/plan';
import { BookingScreen } from './BookingScreen';

export type OutingRoutes = { Booking: PlanKey };

export const outingScreens = {
  Booking: {
    path: 'groups/:groupId/plans/:planId/booking',
    component: BookingScreen,
  },
};

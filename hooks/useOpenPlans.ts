import { useMemo } from 'react';
import { openPlansFor } from '@/lib/plans/refs';
import { useLive } from './useLive';
import { useSession } from './useSession';

/** The open plans of all my groups, or of one. Every screen shares the one listener. */
export function useOpenPlans(groupId?: string) {
  const all = useLive(openPlansFor(useSession().uid));
  return useMemo(
    () =>
      groupId && all.status === 'ready'
        ? { ...all, data: all.data.filter((plan) => plan.groupId === groupId) }
        : all,
    [all, groupId],
  );
}

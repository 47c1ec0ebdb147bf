import { useEffect } from 'react';
import { useSession } from '@/hooks/useSession';
import { planKeyIn } from '@/lib/plans/plan';
import { sendCommand } from '@/services/commands';

/**
 * Tells the server when a first answer to a plan has arrived, so that the organizer
 * hears once everyone's has. It follows the queue, as a vote may be sent from any screen.
 */
export function useAnswerReports(): void {
  const { queue } = useSession();
  useEffect(
    () =>
      queue.subscribe(({ change, outcome }) => {
        const key = planKeyIn(change.path);
        const arrived = outcome === 'written' || outcome === 'held';
        if (
          !arrived ||
          !key ||
          change.kind !== 'write' ||
          !('seenAt' in change.fields)
        )
          return;
        // The vote itself is safe, and the deadline settles the plan regardless.
        sendCommand('reportAnswer', key).catch(() => {});
      }),
    [queue],
  );
}

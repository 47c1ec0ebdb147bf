import { useEffect, useEffectEvent, useMemo } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { runsBill, type Bill, type Claims } from '@/lib/bills/bill';
import type { Changer } from '@/lib/bills/changes';
import { unseatedClaimers } from '@/lib/bills/claims';
import { withClaimers } from '@/lib/bills/diners';
import type { WithId } from '@/lib/refs';

/**
 * The bill with everyone who has claimed a line among its diners. Their phone or
 * the organizer's asks the server to store that, and finalizing does if neither has.
 */
export function useSeatedClaimers(
  saved: WithId<Bill>,
  claims: WithId<Claims>[],
  { uid, group }: Changer,
  myClaimsArrived: boolean,
) {
  const online = useOnline();
  const { run } = useCommand('seatClaimers');
  const claimers = unseatedClaimers(saved, claims);
  const key = claimers.join();
  const mineToAsk =
    claimers.includes(uid) || (claimers.length > 0 && runsBill(saved, uid));
  const shouldAsk = mineToAsk && online && myClaimsArrived;

  const ask = useEffectEvent(() => void run({ billId: saved.id }));
  useEffect(() => {
    if (shouldAsk) ask();
  }, [shouldAsk, key]);

  return useMemo(
    () => withClaimers(saved, key ? key.split(',') : [], group),
    [saved, key, group],
  );
}

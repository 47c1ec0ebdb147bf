import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Loadable } from '@/lib/loadable';
import {
  openBills,
  openMoney,
  type OpenBill,
  type OpenMoney,
} from '@/lib/settle/openMoney';
import { openSharesOf } from '@/lib/settle/refs';

/** What I owe and am owed, in all and bill by bill. It reads only unsettled shares. */
export function useOpenMoney(): Loadable<OpenMoney & { bills: OpenBill[] }> {
  const { uid } = useSession();
  const shares = useLive(openSharesOf(uid));
  if (shares.status !== 'ready') return shares;
  const bills = openBills(shares.data, uid);
  return { ...shares, data: { ...openMoney(shares.data, uid), bills } };
}

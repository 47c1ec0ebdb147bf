import { useMemo } from 'react';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { balancesOf, type Balance } from '@/lib/ledger/balances';
import { openDebtsOf } from '@/lib/ledger/refs';
import type { Loadable } from '@/lib/loadable';

/** Where I stand with each person, in one group or across them all. It reads nothing that is settled. */
export function useBalances(groupId?: string): Loadable<Balance[]> {
  const { uid } = useSession();
  const open = useLive(openDebtsOf(uid));
  return useMemo(() => {
    if (open.status !== 'ready') return open;
    const debts = open.data.filter(
      (debt) => !groupId || debt.groupId === groupId,
    );
    return { ...open, data: balancesOf(debts, uid) };
  }, [open, groupId, uid]);
}

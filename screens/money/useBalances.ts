import { useMemo } from 'react';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { balancesOf, totalsOf, type Balance } from '@/lib/ledger/balances';
import { openDebtsOf } from '@/lib/ledger/refs';
import type { Loadable } from '@/lib/loadable';
import { formatPesos, sum } from '@/lib/money';
import { disputedAmount } from './standing';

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

/** Each kind of money that is still open, for someone about to leave. */
export function describeOpenMoney(balances: Balance[], uid: string): string[] {
  const { youOwe, owedToYou, sent, toConfirm } = totalsOf(balances, uid);
  const disputed = sum(balances.map(disputedAmount));
  const guests = sum(
    balances.filter(({ me }) => me.uid !== uid).map(({ net }) => Math.abs(net)),
  );
  return [
    youOwe > 0 && `You owe ${formatPesos(youOwe)}`,
    owedToYou > 0 && `You are owed ${formatPesos(owedToYou)}`,
    sent > 0 && `${formatPesos(sent)} that you sent is not confirmed`,
    toConfirm > 0 &&
      `${formatPesos(toConfirm)} is marked paid, for you to confirm`,
    disputed > 0 && `${formatPesos(disputed)} is disputed`,
    guests > 0 && `Your guests have ${formatPesos(guests)} open`,
  ].filter((fact) => fact !== false);
}

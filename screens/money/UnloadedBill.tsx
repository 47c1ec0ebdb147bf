import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { balancesOf } from '@/lib/ledger/balances';
import { openDebtsOf } from '@/lib/ledger/refs';
import type { Unready } from '@/lib/loadable';
import { BalanceLead } from './BalanceLead';
import { DebtStatement, whenAndWhere } from './DebtSheet';

type Props = { billId: string; title?: string; state: Unready };

/** A bill that is not on this phone. Offline, my open debts still say what it was and whom I owe. */
export function UnloadedBill({ billId, title = 'Bill', state }: Props) {
  const { uid } = useSession();
  const open = useLive(state.status === 'offline' ? openDebtsOf(uid) : null);
  const debts = (open.data ?? []).filter((debt) => debt.billId === billId);
  const [first] = debts;
  if (!first)
    return (
      <Screen title={title}>
        <Unloaded state={state} what="this bill" cards={5} />
      </Screen>
    );
  return (
    <Screen title={first.title} subtitle={whenAndWhere(first)}>
      {balancesOf(debts, uid).map((balance) => (
        <BalanceLead key={balance.pair} balance={balance}>
          {balance.debts.map((debt) => (
            <DebtStatement key={debt.id} debt={debt} />
          ))}
        </BalanceLead>
      ))}
      <Banner
        tone="neutral"
        icon="cloud-off"
        message="The dishes and the other shares load once you are back online."
      />
    </Screen>
  );
}

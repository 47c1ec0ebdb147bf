import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Unloaded } from '@/components/Unloaded';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { balancesOf } from '@/lib/ledger/balances';
import { payeeShownTo } from '@/lib/ledger/paymentDetails';
import { openDebtsOf } from '@/lib/ledger/refs';
import type { Unready } from '@/lib/loadable';
import { usePayeeDetails } from '../payqr/PayTo';
import { BalanceLead } from './BalanceLead';
import { DebtStatement, whenAndWhere } from './DebtSheet';
import { Lead } from './Lead';
import { standingOf } from './standing';

type Props = { billId: string; title?: string; state: Unready };

/** A bill that is not on this phone. Offline or on a slow line, my open debts still say what it was and whom I owe. */
export function UnloadedBill({ billId, title = 'Bill', state }: Props) {
  const { uid } = useSession();
  const isWaiting = state.status === 'offline' || state.status === 'loading';
  const isSlow = useIsSlow(isWaiting);
  const open = useLive(isWaiting ? openDebtsOf(uid) : null);
  const debts = (open.data ?? []).filter((debt) => debt.billId === billId);
  const [first] = debts;
  // Asked for beside the bill and not after it, which saves a round trip.
  usePayeeDetails(debts.find((debt) => payeeShownTo(debt, uid))?.id);
  if (!first || !isSlow)
    return (
      <Screen title={title}>
        <Unloaded state={state} what="this bill" cards={5} />
      </Screen>
    );
  const heading = { title: first.title, subtitle: whenAndWhere(first) };
  const balances = balancesOf(debts, uid);
  // Nothing to tap yet: whatever it opened would close when the bill arrives.
  if (state.status === 'loading')
    return (
      <Screen {...heading}>
        {balances.map((balance) => (
          <Lead key={balance.pair} {...standingOf(balance, uid)} />
        ))}
        <Skeleton />
      </Screen>
    );
  return (
    <Screen {...heading}>
      {balances.map((balance) => (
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

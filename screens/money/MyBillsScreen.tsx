import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { usePaged } from '@/hooks/usePaged';
import { useIsGuest, useSession } from '@/hooks/useSession';
import { finalBillsOf } from '@/lib/bills/refs';
import { openDebtsOf } from '@/lib/ledger/refs';
import { BillList, DraftBills, useDraftBills } from '../bills/BillList';
import { BalanceSummary } from './BalanceSummary';
import { useBalances } from './useBalances';

const PAGE = 20;

/** Every bill that I am on, whether or not I am still in its group. */
export function MyBillsScreen() {
  const { uid } = useSession();
  const isGuest = useIsGuest();
  const balances = useBalances();
  const drafts = useDraftBills();
  const bills = usePaged((limit) => finalBillsOf(uid, limit), PAGE);
  return (
    <Screen title="My bills" subtitle="They stay here if you leave a group">
      {balances.status === 'ready' ? (
        <BalanceSummary balances={balances.data} most={Infinity} />
      ) : (
        <Unloaded state={balances} what="your balance" cards={1} />
      )}
      <DraftBills {...drafts} />
      <Section title="Final bills">
        {bills.state.data?.length === 0 && (
          <StatePanel
            icon="receipt-long"
            title="No bills yet"
            message={
              isGuest
                ? 'After a meal, ask whoever paid for the bill’s link.'
                : 'After a meal, choose “Scan a receipt” on Home.'
            }
          />
        )}
        <BillList {...bills} openDebts={openDebtsOf(uid)} />
      </Section>
    </Screen>
  );
}

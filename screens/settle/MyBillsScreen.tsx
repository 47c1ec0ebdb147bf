import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { usePaged } from '@/hooks/usePaged';
import { useSession } from '@/hooks/useSession';
import { finalBillsOf } from '@/lib/settle/refs';
import { BillList } from '../bills/BillList';
import { DraftBills } from '../bills/DraftBills';
import { DebtSummary } from './DebtSummary';

const PAGE = 20;

/** Every bill that I am on, whether or not I am still in its group. */
export function MyBillsScreen() {
  const { uid } = useSession();
  const bills = usePaged((limit) => finalBillsOf(uid, limit), PAGE);
  return (
    <Screen title="My bills" subtitle="They stay here if you leave a group">
      <DebtSummary most={Infinity} />
      <DraftBills />
      <Section title="Final bills">
        {bills.state.data?.length === 0 && (
          <StatePanel
            icon="receipt-long"
            title="No bills yet"
            message="After a meal, open your group and choose “Split a bill”."
          />
        )}
        <BillList {...bills} />
      </Section>
    </Screen>
  );
}

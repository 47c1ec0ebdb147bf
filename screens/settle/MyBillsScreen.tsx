import { Button } from '@/components/Button';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { usePaged } from '@/hooks/usePaged';
import { useSession } from '@/hooks/useSession';
import { finalBillsOf } from '@/lib/settle/refs';
import { BillRow } from '../bills/BillRow';
import { DraftBills } from '../bills/DraftBills';
import { DebtSummary } from './DebtSummary';

const PAGE = 20;

/** Every bill that I am on, whether or not I am still in its group. */
export function MyBillsScreen() {
  const { uid } = useSession();
  const { state, rows, showMore } = usePaged(
    (limit) => finalBillsOf(uid, limit),
    PAGE,
  );
  return (
    <Screen title="My bills" subtitle="They stay here if you leave a group">
      <DebtSummary most={Infinity} />
      <DraftBills />
      <Section title="Final bills">
        {state.data?.length === 0 && (
          <StatePanel
            icon="receipt-long"
            title="No bills yet"
            message="After a meal, open your group and choose “Split a bill”."
          />
        )}
        {rows.length > 0 && (
          <List>
            {rows.map((bill) => (
              <BillRow key={bill.id} bill={bill} />
            ))}
          </List>
        )}
        {state.status !== 'ready' && (
          <Unloaded state={state} what="your bills" cards={1} />
        )}
        {showMore && (
          <Button
            kind="quiet"
            label="Show more"

            onPress={showMore}
          />
        )}
      </Section>
    </Screen>
  );
}

import { Section } from '@/components/Section';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { everyBillOf } from '@/lib/bills/refs';
import { openDebtsOf } from '@/lib/ledger/refs';
import { BillList } from '../bills/BillList';

/** Of a group's or an outing's bills, a guest sees only those that they are on. */
export function GuestBills({
  groupId,
  planId,
}: {
  groupId: string;
  planId?: string;
}) {
  const { uid } = useSession();
  const state = useLive(everyBillOf(uid));
  const rows = (state.data ?? [])
    .filter(
      (bill) => bill.groupId === groupId && (!planId || bill.planId === planId),
    )
    .sort((a, b) => b.createdAt - a.createdAt);
  if (rows.length === 0) return null;
  return (
    <Section title="Your bills">
      <BillList state={state} rows={rows} openDebts={openDebtsOf(uid)} />
    </Section>
  );
}

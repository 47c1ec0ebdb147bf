import { List } from '@/components/List';
import { Section } from '@/components/Section';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { draftsOf } from '@/lib/bills/refs';
import { BillRow } from './BillRow';

export function DraftBills() {
  const { data = [] } = useLive(draftsOf(useSession().uid, 5));
  if (data.length === 0) return null;
  return (
    <Section title="Open bills">
      <List>
        {data.map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
      </List>
    </Section>
  );
}

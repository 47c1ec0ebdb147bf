import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import type { Bill } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import { billTotal } from '@/lib/bills/table';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { formatDay } from '@/lib/time';

export function BillRow({ bill }: { bill: WithId<Bill> }) {
  const { navigate } = useNavigation();
  const unbrokenDay = formatDay(bill.createdAt).replace(/ /g, '\u00A0');
  return (
    <ListRow
      icon="receipt-long"
      title={bill.title}
      hint={`${formatPesos(billTotal(bill))} · ${unbrokenDay}`}
      trailing={
        bill.state === 'draft' ? (
          <Pill
            tone="amber"
            label={isReadyToClaim(bill) ? 'Claiming' : 'Draft'}
          />
        ) : undefined
      }
      onPress={() => navigate('Bill', { billId: bill.id })}
    />
  );
}

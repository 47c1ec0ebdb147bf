import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/List';
import { Pill } from '@/components/Pill';
import { useLive } from '@/hooks/useLive';
import type { Bill } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import { claimsOf } from '@/lib/bills/refs';
import { billTotal } from '@/lib/bills/totals';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { formatDay } from '@/lib/time';

export function BillRow({ bill }: { bill: WithId<Bill> }) {
  const { navigate } = useNavigation();
  // Saves a copy, so that a draft seen only as a row can be claimed offline.
  useLive(bill.state === 'draft' ? claimsOf(bill.id) : null);
  const unbrokenDay = formatDay(bill.date).replace(/ /g, '\u00A0');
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

import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/List';
import { formatPesos } from '@/lib/money';
import type { OpenBill } from '@/lib/settle/openMoney';

function describe({ youOwe, owedToYou, toConfirm, sent }: OpenBill) {
  return [
    youOwe > 0 && `You owe ${formatPesos(youOwe)}`,
    owedToYou > toConfirm && `${formatPesos(owedToYou - toConfirm)} to collect`,
    toConfirm > 0 && `${formatPesos(toConfirm)} to confirm`,
    sent > 0 && `${formatPesos(sent)} sent, not yet confirmed`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function OpenBillRow({ bill }: { bill: OpenBill }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="receipt-long"
      title={bill.title}
      hint={describe(bill)}
      onPress={() => navigation.navigate('Bill', { billId: bill.billId })}
    />
  );
}

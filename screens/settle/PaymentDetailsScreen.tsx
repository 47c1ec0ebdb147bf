import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useProfile } from '@/hooks/useProfile';
import { waysToPay } from '@/lib/settle/payment';

export function PaymentDetailsScreen() {
  const { profile } = useProfile();
  return (
    <Screen title="Payment details">
      <List>
        {waysToPay(profile.data?.payment ?? {}).map(({ label, shown }) => (
          <ListRow key={label} title={shown} hint={label} />
        ))}
      </List>
    </Screen>
  );
}

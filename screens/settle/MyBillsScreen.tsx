import { Screen } from '@/components/Screen';
import { DebtSummary } from './DebtSummary';

export function MyBillsScreen() {
  return (
    <Screen title="My bills">
      <DebtSummary most={Infinity} />
    </Screen>
  );
}

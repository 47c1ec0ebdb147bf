import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { allOf } from '@/lib/loadable';
import type { ScreenProps } from '../routes';
import { SettleView } from '../settle/SettleView';
import { DraftView } from './draft/DraftView';

export function BillScreen({ route }: ScreenProps<'Bill'>) {
  const { billId } = route.params;
  const loaded = allOf({
    bill: useLive(billDoc(billId)),
    claims: useLive(claimsOf(billId)),
  });
  if (loaded.status !== 'ready')
    return (
      <Screen title="Bill">
        <Unloaded state={loaded} what="this bill" cards={5} />
      </Screen>
    );
  const { bill, claims } = loaded.data;
  return bill.state === 'final' ? (
    <SettleView bill={bill} />
  ) : (
    <DraftView key={billId} saved={bill} claims={claims} />
  );
}

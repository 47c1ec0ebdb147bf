import { useLive } from '@/hooks/useLive';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { allOf } from '@/lib/loadable';
import { SettleView } from '../money/SettleView';
import { UnloadedBill } from '../money/UnloadedBill';
import type { ScreenProps } from '../routes';
import { DraftView } from './draft/DraftView';

export function BillScreen({ route }: ScreenProps<'Bill'>) {
  const { billId } = route.params;
  const loaded = allOf({
    bill: useLive(billDoc(billId)),
    claims: useLive(claimsOf(billId)),
  });
  if (loaded.status !== 'ready')
    return <UnloadedBill billId={billId} state={loaded} />;
  const { bill, claims } = loaded.data;
  return bill.state === 'final' ? (
    <SettleView bill={bill} />
  ) : (
    <DraftView key={billId} saved={bill} claims={claims} />
  );
}

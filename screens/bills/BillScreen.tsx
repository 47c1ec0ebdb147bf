import { useLive, usePrefetch } from '@/hooks/useLive';
import type { Bill } from '@/lib/bills/bill';
import { billDoc, claimsOf } from '@/lib/bills/refs';
import { debtsOfBill } from '@/lib/ledger/refs';
import { allOf } from '@/lib/loadable';
import type { WithId } from '@/lib/refs';
import { SettleView } from '../money/SettleView';
import { UnloadedBill } from '../money/UnloadedBill';
import type { ScreenProps } from '../routes';
import { DraftView } from './draft/DraftView';

function DraftWithClaims({ bill }: { bill: WithId<Bill> }) {
  const claims = useLive(claimsOf(bill.id));
  return claims.status === 'ready' ? (
    <DraftView key={bill.id} saved={bill} claims={claims.data} />
  ) : (
    <UnloadedBill billId={bill.id} title={bill.title} state={claims} />
  );
}

export function BillScreen({ route }: ScreenProps<'Bill'>) {
  const { billId } = route.params;
  const loaded = allOf({ bill: useLive(billDoc(billId)) });
  // These load beside the bill, which saves a round trip. A final bill needs its claims only to explain a share.
  usePrefetch(loaded.data?.bill.state === 'draft' ? null : debtsOfBill(billId));
  usePrefetch(claimsOf(billId));

  if (loaded.status !== 'ready')
    return <UnloadedBill billId={billId} state={loaded} />;
  const { bill } = loaded.data;
  return bill.state === 'final' ? (
    <SettleView bill={bill} />
  ) : (
    <DraftWithClaims bill={bill} />
  );
}

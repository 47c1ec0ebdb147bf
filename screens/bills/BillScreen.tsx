import { Button } from '@/components/Button';
import { List, SwitchRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useQueuedWrite } from '@/hooks/useQueuedWrite';
import { useSession } from '@/hooks/useSession';
import { runsBill } from '@/lib/bills/bill';
import { billDoc, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { splitBill } from '@/lib/bills/split';
import { isUnclaimed, layTable } from '@/lib/bills/table';
import { allOf } from '@/lib/loadable';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { pickPhotos, shrinkPhoto } from '@/services/photoPicker';
import type { ScreenProps } from '../routes';
import { SettleView } from '../settle/SettleView';

export function BillScreen({ route }: ScreenProps<'Bill'>) {
  const { billId } = route.params;
  const { uid } = useSession();
  const scan = useCommand('scanReceipt');
  const finalize = useCommand('finalizeBill');
  const { write } = useQueuedWrite(
    claimsDoc(billId, uid),
    'The bill was finalized before your claim arrived.',
  );
  const loaded = allOf({
    bill: useLive(billDoc(billId)),
    claims: useLive(claimsOf(billId)),
  });
  if (loaded.status !== 'ready')
    return (
      <Screen title="Bill">
        <Unloaded state={loaded} what="this bill" />
      </Screen>
    );
  const { bill, claims } = loaded.data;
  if (bill.state === 'final') return <SettleView bill={bill} />;
  const table = layTable(bill, claims);
  const split = splitBill(table);
  async function upload() {
    const [photo] = await pickPhotos('library');
    if (photo)
      await scan.run({ billId, photos: [await shrinkPhoto(photo, 2000)] });
  }
  return (
    <Screen
      title={bill.title}
      subtitle={`${countOf(table.items.filter(isUnclaimed).length, 'item')} unclaimed`}
      footer={
        runsBill(bill, uid) && (
          <Button
            label="Finalize"
            disabled={'problems' in splitBill(table)}
            onPress={() =>
              finalize.run({
                billId,
                revision: bill.revision,
                shares: 'shares' in split ? split.shares : {},
              })
            }
          />
        )
      }
    >
      {runsBill(bill, uid) && (
        <Button
          kind="tinted"
          label="Scan receipt"
          busy={scan.busy}
          onPress={upload}
        />
      )}
      <List>
        {table.items.map((line) => (
          <SwitchRow
            key={line.id}
            title={line.label}
            hint={formatPesos(line.total)}
            value={line.claims.has(uid)}
            onChange={(mine) =>
              write({
                lines: {
                  [line.id]: { claim: mine ? 'share' : 0, seen: bill.revision },
                },
              })
            }
          />
        ))}
      </List>
    </Screen>
  );
}

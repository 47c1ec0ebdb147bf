import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import { billDoc } from '@/lib/bills/refs';
import { RUNNERS_ONLY, runsBill } from '@/lib/bills/seats';
import { allOf } from '@/lib/loadable';
import type { ScreenProps } from '../../routes';
import { DraftEditor } from './DraftEditor';

export function EditBillScreen({ route, navigation }: ScreenProps<'EditBill'>) {
  const { billId, ...start } = route.params;
  const { uid } = useSession();
  const loaded = allOf({ bill: useLive(billDoc(billId)) });
  const showBill = () => navigation.popTo('Bill', { billId });

  if (loaded.status !== 'ready')
    return (
      <Screen title="Edit the bill">
        <Unloaded state={loaded} what="this bill" />
      </Screen>
    );

  const { bill } = loaded.data;
  if (bill.state === 'final' || !runsBill(bill, uid))
    return (
      <Screen title="Edit the bill">
        <StatePanel
          icon="lock-outline"
          title="You cannot edit this bill"
          message={
            bill.state === 'final'
              ? 'It is final. Its organizer or payer can reopen it.'
              : RUNNERS_ONLY
          }
        >
          <Button kind="tinted" label="Open the bill" onPress={showBill} />
        </StatePanel>
      </Screen>
    );

  return (
    <DraftEditor
      key={billId}
      saved={bill}
      start={start}
      onStarted={() => navigation.replaceParams({ billId })}
      onSaved={showBill}
    />
  );
}

import useLatestCallback from 'use-latest-callback';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Unloaded } from '@/components/Unloaded';
import { sumOfLines } from '@/lib/bills/bill';
import type { Receipt } from '@/lib/bills/fields';
import { receiptOf } from '@/lib/bills/receipt';
import { formatAmount } from '@/lib/money';
import type { ScreenProps } from '../../routes';
import { Editor } from '../edit/Editor';
import { useNewBill, useOpenNewBill } from './useNewBill';

/** The lines and charges of a bill that nobody else can see yet. */
export function NewBillEditorScreen({
  route,
  navigation,
}: ScreenProps<'NewBillEditor'>) {
  const { start, dinerId, ...params } = route.params ?? {};
  const form = useNewBill(params);
  const openBill = useOpenNewBill();
  const { bill } = form.editable;
  const receipt = receiptOf(bill);

  // The latest, since an Undo calls it long after the render that offered it.
  const edit = useLatestCallback((change: (receipt: Receipt) => Receipt) => {
    const edited = change(receipt);
    const { amountDue } = edited;
    const total = amountDue ? formatAmount(amountDue) : '';
    form.enter({
      receipt: edited,
      ...(amountDue !== receipt.amountDue && { total }),
    });
  });

  async function startClaiming() {
    const made = await form.create([]);
    if (made) openBill(made.billId);
  }

  if (!form.ready)
    return (
      <Screen title="New bill">
        {form.state.status !== 'ready' && (
          <Unloaded state={form.state} what="this group" />
        )}
      </Screen>
    );

  return (
    <Editor
      title="New bill"
      subtitle="Only you can see it so far"
      edits={{ bill, receipt, edit }}
      start={{ start, dinerId }}
      onStarted={() => navigation.replaceParams(params)}
      problem={form.problem && <Banner tone="red" message={form.problem} />}
      mainAction={
        bill.mode === 'equal' ? (
          <Button label="Back to the split" onPress={navigation.goBack} />
        ) : (
          <Button
            label="Start claiming"
            disabled={sumOfLines(bill.lines) === 0}
            busy={form.busy}
            onPress={startClaiming}
          />
        )
      }
    />
  );
}

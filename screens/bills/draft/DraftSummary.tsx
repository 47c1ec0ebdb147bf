import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { maySeePhoto } from '@/lib/bills/bill';
import { splitBill } from '@/lib/bills/split';
import { billTotal } from '@/lib/bills/table';
import { describeWhoPays } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { ModeSwitch } from '../ModeSwitch';
import { DraftNotes } from './DraftNotes';
import { useOpenDraft } from './openDraft';
import { ShareList } from './ShareList';

function NoLines() {
  const { runs, openEditor } = useOpenDraft();
  return (
    <StatePanel
      icon="receipt-long"
      title="No lines yet"
      message={
        runs
          ? 'Scan the receipt or type it in, and everyone can claim what they had.'
          : 'The receipt is not in yet. Its lines will show up here for you to claim.'
      }
    >
      {runs && (
        <>
          <Button
            icon="photo-camera"
            label="Scan receipt"
            onPress={() => openEditor('scan')}
          />
          <Button
            kind="quiet"
            label="Type the lines"
            onPress={() => openEditor('line')}
          />
        </>
      )}
    </StatePanel>
  );
}

function EqualSplit() {
  const { bill, table, uid, runs, openEditor, showSheet } = useOpenDraft();
  const split = splitBill(table);
  const ifRuns = (action: () => void) => (runs ? action : undefined);
  return (
    <>
      <List>
        <ListRow
          icon="payments"
          title={`${formatPesos(billTotal(bill))} in all`}
          hint="With charges, tip and discounts"
          onPress={ifRuns(openEditor)}
        />
        <ListRow
          icon="group"
          title={countOf(bill.diners.length, 'diner')}
          hint={`Paid by ${bill.payerName}`}
          onPress={ifRuns(() => showSheet('diners'))}
        />
        <ListRow
          icon="volunteer-activism"
          title="Who pays"
          hint={describeWhoPays(bill.diners)}
          onPress={ifRuns(() => showSheet('whoPays'))}
        />
        {maySeePhoto(bill, uid) && (
          <ListRow
            icon="receipt-long"
            title="Receipt"
            onPress={() => showSheet('photo')}
          />
        )}
      </List>
      {'shares' in split && (
        <Section title="Shares so far">
          <ShareList bill={bill} shares={split.shares} />
        </Section>
      )}
    </>
  );
}

/** A draft with nothing to claim: it is split equally, or has no lines yet. */
export function DraftSummary() {
  const { bill, runs, change } = useOpenDraft();
  return (
    <>
      <DraftNotes />
      {runs && (
        <ModeSwitch
          value={bill.mode}
          onChange={(mode) => change({ kind: 'mode', mode })}
        />
      )}
      {bill.mode === 'equal' ? <EqualSplit /> : <NoLines />}
    </>
  );
}

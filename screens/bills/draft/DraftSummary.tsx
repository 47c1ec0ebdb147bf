import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { splitBill } from '@/lib/bills/split';
import { ModeSwitch } from '../ModeSwitch';
import { BillFacts } from './BillFacts';
import { BillTotals } from './BillTotals';
import { DraftNotes } from './DraftNotes';
import { useOpenDraft, useTable } from './openDraft';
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
            onPress={() => openEditor({ start: 'scan' })}
          />
          <Button
            kind="quiet"
            label="Type the lines"
            onPress={() => openEditor({ start: 'line' })}
          />
        </>
      )}
    </StatePanel>
  );
}

function EqualSplit() {
  const draft = useOpenDraft();
  const { bill } = draft;
  const split = splitBill(useTable(draft));
  return (
    <>
      <BillTotals bill={bill} />
      <BillFacts />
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

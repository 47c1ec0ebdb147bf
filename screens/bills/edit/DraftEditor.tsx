import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { Bill } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import type { WithId } from '@/lib/refs';
import { ReceiptPhoto } from '../../receipts/ReceiptPhoto';
import { ScanReceiptSheet } from '../../receipts/ScanReceiptSheet';
import type { EditorStart } from '../../routes';
import { Editor } from './Editor';
import { EditorActions } from './EditorActions';
import { ClashNote, ScanNote } from './EditorNotes';
import { useReceiptEdits } from './useReceiptEdits';

const PHOTO_SHARE_OF_SCREEN = 0.26;

type Props = {
  saved: WithId<Bill>;
  start: EditorStart;
  onStarted(): void;
  onSaved(): void;
};

/** The editor of a stored draft, which has a photo, and which someone else may be editing too. */
export function DraftEditor({ saved, start, onStarted, onSaved }: Props) {
  const edits = useReceiptEdits(saved);
  const { height } = useWindowDimensions();
  const [scanning, setScanning] = useState(start.start === 'scan');
  const [scanProblem, setScanProblem] = useState<string | null>(null);
  const [photoShown, setPhotoShown] = useState(true);
  const { bill, saving, clashes } = edits;

  function stopScanning() {
    setScanning(false);
    onStarted();
  }

  function finishScan(problem: string | null) {
    if (!problem) edits.discard();
    setScanProblem(problem);
    stopScanning();
  }

  if (!edits.loaded) return null;
  return (
    <>
      <Editor
        title="Edit the bill"
        subtitle={edits.unsaved ? 'Not saved yet' : bill.title}
        edits={edits}
        start={start}
        onStarted={onStarted}
        actions={
          <EditorActions
            edits={edits}
            photoShown={photoShown}
            onShowPhoto={setPhotoShown}
            onScan={() => setScanning(true)}
          />
        }
        photo={
          photoShown && (
            <ReceiptPhoto
              billId={bill.id}
              photoIds={bill.photoIds}
              height={height * PHOTO_SHARE_OF_SCREEN}
            />
          )
        }
        note={<ScanNote bill={bill} problem={scanProblem} />}
        problem={
          saving.problem &&
          clashes.length === 0 && (
            <Banner
              tone="red"
              message={`${saving.problem} Your edits are kept on this phone.`}
            />
          )
        }
        mainAction={
          clashes.length > 0 ? (
            <ClashNote edits={edits} />
          ) : (
            <Button
              label={
                isReadyToClaim(bill) && bill.notifiedIds.length === 0
                  ? 'Start claiming'
                  : 'Save'
              }
              busy={saving.busy}
              onPress={async () => (await edits.save()) && onSaved()}
            />
          )
        }
      />
      {scanning && (
        <ScanReceiptSheet
          billId={bill.id}
          onClose={stopScanning}
          onDone={finishScan}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { askFirst, showMenu } from '@/components/Dialogs';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { StatePanel } from '@/components/StatePanel';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import { billDoc } from '@/lib/bills/refs';
import { RUNNERS_ONLY, runsBill } from '@/lib/bills/seats';
import { listNames } from '@/lib/bills/wording';
import { allOf } from '@/lib/loadable';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { space } from '@/theme';
import { ReceiptPhoto } from '../../receipts/ReceiptPhoto';
import { ScanReceiptSheet } from '../../receipts/ScanReceiptSheet';
import type { EditorStart, ScreenProps } from '../../routes';
import { Editor } from './Editor';
import { useReceiptEdits, type ReceiptEdits } from './useReceiptEdits';

type ScanProps = { bill: Bill; problem: string | null };

function adviceOn({ bill, problem }: ScanProps): string | null {
  const doubts = bill.lines.filter(({ doubtful }) => doubtful).length;
  if (problem) return problem;
  if (bill.mode === 'itemized' && doubts > 0)
    return `Check ${countOf(doubts, 'marked line')} against the photo.`;
  return bill.unchecked ? 'Check the amounts against the photo.' : null;
}

function ScanNote(props: ScanProps) {
  const advice = adviceOn(props);
  if (!advice) return null;
  return (
    <View style={styles.note}>
      <Banner tone="amber" message={advice} />
    </View>
  );
}

/** Two people changed the same thing, and the second to save chooses. */
function ConflictNote({ edits }: { edits: ReceiptEdits }) {
  return (
    <>
      <Banner
        tone="amber"
        message={`Someone else changed what you edited: ${listNames(edits.conflicts)}.`}
      />
      <Row>
        <Button
          grow
          kind="quiet"
          label="Use theirs"
          onPress={edits.takeTheirs}
        />
        <Button grow label="Keep mine" onPress={edits.keepMine} />
      </Row>
    </>
  );
}

type EditorActionsProps = {
  edits: ReceiptEdits;
  photoShown: boolean;
  onShowPhoto(shown: boolean): void;
  onScan(): void;
};

function EditorActions({
  edits,
  photoShown,
  onShowPhoto,
  onScan,
}: EditorActionsProps) {
  const { bill, unsaved } = edits;
  const hasPhoto = bill.photoIds.length > 0;

  async function scan() {
    const sure =
      (bill.lines.length === 0 && !unsaved) ||
      (await askFirst({
        title: 'Replace the lines and charges?',
        message:
          'A new scan replaces what is here, your edits included. Lines that it finds again keep their claims.',
        yes: 'Replace',
        destructive: true,
      }));
    if (sure) onScan();
  }

  async function discard() {
    const sure = await askFirst({
      title: 'Discard your edits?',
      message: 'The bill goes back to how it was last saved.',
      yes: 'Discard',
      destructive: true,
    });
    if (sure) edits.discard();
  }

  const openMenu = () =>
    showMenu('Edit the bill', [
      hasPhoto && {
        label: photoShown ? 'Hide the photo' : 'Show the photo',
        icon: photoShown ? 'hide-image' : 'image',
        onPress: () => onShowPhoto(!photoShown),
      },
      unsaved && {
        label: 'Discard my edits',
        icon: 'undo',
        destructive: true,
        onPress: discard,
      },
    ]);

  return (
    <>
      <IconButton
        icon="photo-camera"
        label={hasPhoto ? 'Scan again' : 'Scan receipt'}
        onPress={scan}
      />
      {(hasPhoto || unsaved) && (
        <IconButton
          icon="more-vert"
          label="Editor options"
          onPress={openMenu}
        />
      )}
    </>
  );
}

const PHOTO_SHARE_OF_SCREEN = 0.26;

type DraftEditorProps = {
  saved: WithId<Bill>;
  start: EditorStart;
  onStarted(): void;
  onSaved(): void;
};

/** The editor of a stored draft, which has a photo, and which someone else may be editing too. */
function DraftEditor({ saved, start, onStarted, onSaved }: DraftEditorProps) {
  const edits = useReceiptEdits(saved);
  const { height } = useWindowDimensions();
  const [scanning, setScanning] = useState(start.start === 'scan');
  const [scanProblem, setScanProblem] = useState<string | null>(null);
  const [photoShown, setPhotoShown] = useState(true);
  const { bill, saving, conflicts } = edits;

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
          conflicts.length === 0 && (
            <Banner
              tone="red"
              message={`${saving.problem} Your edits are kept on this phone.`}
            />
          )
        }
        mainAction={
          conflicts.length > 0 ? (
            <ConflictNote edits={edits} />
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

const styles = StyleSheet.create({
  note: { marginTop: space.sm },
});

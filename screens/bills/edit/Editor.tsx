import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import type { Bill, BillLine } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import type { WithId } from '@/lib/refs';
import { space } from '@/theme';
import { ReceiptPhoto } from '../../receipts/ReceiptPhoto';
import { ScanReceiptSheet } from '../../receipts/ScanReceiptSheet';
import type { EditorStart } from '../routes';
import { ChargeRows } from './ChargeRows';
import { EditorActions } from './EditorActions';
import { EditorForm, type Form } from './EditorForm';
import { ClashNote, ScanNote } from './EditorNotes';
import { EditorRow } from './EditorRow';
import { RunningCheck } from './RunningCheck';
import { useReceiptEdits } from './useReceiptEdits';

const PHOTO_SHARE_OF_SCREEN = 0.26;

type Props = {
  saved: WithId<Bill>;
  start?: EditorStart;
  onStarted(): void;
  onSaved(): void;
};

export function Editor({ saved, start, onStarted, onSaved }: Props) {
  const edits = useReceiptEdits(saved);
  const { height } = useWindowDimensions();
  const [sheet, setSheet] = useState<Form | { kind: 'scan' } | undefined>(
    start && { kind: start },
  );
  const [scanProblem, setScanProblem] = useState<string | null>(null);
  const [photoShown, setPhotoShown] = useState(true);
  const list = useRef<FlashListRef<BillLine>>(null);
  const { bill, saving, clashes } = edits;
  const itemized = bill.mode === 'itemized';

  function open(form: Form) {
    edits.hold();
    setSheet(form);
  }

  function close() {
    setSheet(undefined);
    if (start) onStarted();
  }

  function finishScan(problem: string | null) {
    if (!problem) edits.discard();
    setScanProblem(problem);
    close();
  }

  const footer =
    clashes.length > 0 ? (
      <ClashNote edits={edits} />
    ) : (
      <>
        {saving.problem && (
          <Banner
            tone="red"
            message={`${saving.problem} Your edits are kept on this phone.`}
          />
        )}
        <RunningCheck bill={bill} onPress={() => list.current?.scrollToEnd()} />
        <Button
          label={
            isReadyToClaim(bill) && bill.toldIds.length === 0
              ? 'Start claiming'
              : 'Save'
          }
          busy={saving.busy}
          onPress={async () => (await edits.save()) && onSaved()}
        />
      </>
    );

  return (
    <Screen
      list
      title="Edit the bill"
      subtitle={edits.unsaved ? 'Not saved yet' : bill.title}
      footer={footer}
      actions={
        <EditorActions
          edits={edits}
          photoShown={photoShown}
          onShowPhoto={setPhotoShown}
          onScan={() => setSheet({ kind: 'scan' })}
        />
      }
    >
      {photoShown && (
        <ReceiptPhoto
          billId={bill.id}
          photoIds={bill.photoIds}
          height={height * PHOTO_SHARE_OF_SCREEN}
        />
      )}
      <FlashList
        ref={list}
        data={itemized ? bill.lines : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EditorRow
            line={item}
            onPress={() => open({ kind: 'line', line: item })}
          />
        )}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ScanNote
            bill={bill}
            unchecked={!!saved.unchecked}
            problem={scanProblem}
          />
        }
        ListFooterComponent={
          <Column style={styles.end}>
            {itemized && (
              <Button
                kind="tinted"
                icon="add"
                label="Add a line"
                onPress={() => open({ kind: 'line' })}
              />
            )}
            <ChargeRows edits={edits} onOpen={open} />
          </Column>
        }
      />
      {sheet?.kind === 'scan' ? (
        <ScanReceiptSheet
          billId={bill.id}
          onClose={close}
          onDone={finishScan}
        />
      ) : (
        sheet &&
        edits.loaded && (
          <EditorForm form={sheet} edits={edits} onClose={close} />
        )
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: space.sm, paddingBottom: space.lg },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { HeaderProps } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import type { BillLine } from '@/lib/bills/bill';
import { space } from '@/theme';
import type { EditorStart } from '../../routes';
import { ChargeRows } from './ChargeRows';
import { EditorForm, type EditedReceipt, type Form } from './EditorForm';
import { EditorRow } from './EditorRow';
import { RunningCheck } from './RunningCheck';

type Props = Omit<HeaderProps, 'onBack'> & {
  edits: EditedReceipt;
  start: EditorStart;
  /** The first sheet has closed. Forget it, or a reload would open it again. */
  onStarted(): void;
  /** Stays in view above the lines. */
  photo?: ReactNode;
  note?: ReactElement;
  problem?: ReactNode;
  mainAction: ReactNode;
};

/** A bill's lines and charges, each of which opens a sheet. */
export function Editor({
  edits,
  start: { start, dinerId },
  onStarted,
  photo,
  note,
  problem,
  mainAction,
  ...header
}: Props) {
  const [form, setForm] = useState<Form | null>(
    start && start !== 'scan' ? { kind: start, dinerId } : null,
  );
  const list = useRef<FlashListRef<BillLine>>(null);
  const { bill } = edits;
  const itemized = bill.mode === 'itemized';

  function open(next: Form) {
    edits.hold?.();
    setForm(next);
  }

  function close() {
    setForm(null);
    if (start) onStarted();
  }

  return (
    <Screen
      list
      {...header}
      footer={
        <>
          {problem}
          <RunningCheck
            bill={bill}
            onPress={() => list.current?.scrollToEnd()}
          />
          {mainAction}
        </>
      }
    >
      {photo}
      <FlashList
        ref={list}
        data={itemized ? bill.lines : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EditorRow
            bill={bill}
            line={item}
            onPress={() => open({ kind: 'line', line: item })}
          />
        )}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={note}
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
      {form && <EditorForm form={form} edits={edits} onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { paddingTop: space.sm, paddingBottom: space.lg },
});

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { HeaderProps } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { billTotal, type Bill, type BillLine } from '@/lib/bills/bill';
import { checkAgainstPrint } from '@/lib/bills/preview';
import { describeUnits } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
import { colors, radius, space, tones } from '@/theme';
import { LineStrip } from '../../receipts/ReceiptPhoto';
import type { EditorStart } from '../../routes';
import { ChargeRows } from './ChargeRows';
import { EditorForm, type EditedReceipt, type OpenForm } from './EditorForm';

function EditorRow({
  bill,
  line,
  onPress,
}: {
  bill: WithId<Bill>;
  line: BillLine;
  onPress(): void;
}) {
  return (
    <Touchable
      accessibilityHint="Edits this line"
      style={[styles.row, line.doubtful && styles.doubtful]}
      onPress={onPress}
    >
      <Row>
        <Column gap="none" grow>
          <Text variant="strong">{line.label}</Text>
          {line.qty > 1 && (
            <Text variant="secondary" color="muted">
              {describeUnits(line)}
            </Text>
          )}
        </Column>
        {line.doubtful && <Pill tone="amber" label="Check" />}
        <Text figures>{formatPesos(line.total)}</Text>
      </Row>
      {line.doubtful && line.strip && (
        <LineStrip
          billId={bill.id}
          photoIds={bill.photoIds}
          strip={line.strip}
        />
      )}
    </Touchable>
  );
}

/** The total, and how it compares with what the receipt prints. */
function RunningCheck({ bill, onPress }: { bill: Bill; onPress(): void }) {
  const { gaps, matches } = checkAgainstPrint(bill);
  return (
    <Touchable accessibilityHint="Goes to the charges" onPress={onPress}>
      <Column gap="none" aria-live="polite">
        {gaps.map((gap) => (
          <Row key={gap}>
            <Icon name="warning-amber" size={16} color={colors.amber} />
            <Text variant="pill" color="amber">
              {gap}
            </Text>
          </Row>
        ))}
        <Row>
          {matches && <Icon name="check-circle" color={colors.mint} />}
          <Text variant="label" color={matches ? 'mint' : 'text'} grow>
            {matches ? 'Matches the receipt' : 'Total'}
          </Text>
          <Text variant="heading" figures testID="editor-total">
            {formatPesos(billTotal(bill))}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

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
  const [form, setForm] = useState<OpenForm | null>(
    start && start !== 'scan' ? { kind: start, dinerId } : null,
  );
  const list = useRef<FlashListRef<BillLine>>(null);
  const { bill } = edits;
  const itemized = bill.mode === 'itemized';

  function open(next: OpenForm) {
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
  row: {
    gap: space.sm,
    marginTop: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  doubtful: { borderColor: tones.amber.edge },
  end: { paddingTop: space.sm, paddingBottom: space.lg },
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { addedCharges, billTotal, type Bill } from '@/lib/bills/bill';
import { maySeePhoto } from '@/lib/bills/seats';
import { splitBill } from '@/lib/bills/split';
import { describePayers, describeTable } from '@/lib/bills/wording';
import { formatPesos } from '@/lib/money';
import { space } from '@/theme';
import { BillSeatNotes } from '../../guests/BillSeatNotes';
import { CorrectionNote } from '../../money/CorrectionNote';
import { ModeSwitch } from '../billSettings';
import { useReceiptEdits } from '../edit/useReceiptEdits';
import { ShareList } from './PreviewSheet';
import { useOpenDraft, useClaimedBill } from './useDraft';

/** Loose ends that are easy to miss. */
export function DraftNotes() {
  const { bill, runs, openEditor } = useOpenDraft();
  const { unsaved } = useReceiptEdits(bill);
  const review = runs && (
    <Button
      kind="link"
      tone="amber"
      label="Review"
      onPress={() => openEditor()}
    />
  );
  return (
    <>
      <CorrectionNote bill={bill} />
      <BillSeatNotes bill={bill} />
      {runs && unsaved ? (
        <Banner
          tone="amber"
          message="You have edits that are not saved yet."
          action={review}
        />
      ) : (
        bill.unchecked && (
          <Banner
            tone="amber"
            message="The scan has not been checked against the receipt yet."
            action={review}
          />
        )
      )}
    </>
  );
}

/** The foot of the receipt, so that every diner can see how the total comes about. */
export const BillTotals = memo(function BillTotals({ bill }: { bill: Bill }) {
  const rows = [
    { label: 'Subtotal', amount: bill.subtotal },
    ...addedCharges(bill),
    ...bill.discounts.map(({ label, amount }) => ({ label, amount: -amount })),
  ].filter(({ amount }) => amount !== 0);
  return (
    <Column gap="xs" style={styles.totals}>
      {rows.map(({ label, amount }, index) => (
        <Row key={index} spread>
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text variant="secondary" color="muted" figures>
            {formatPesos(amount)}
          </Text>
        </Row>
      ))}
      <Row spread>
        <Text variant="strong">Total</Text>
        <Text variant="strong" figures>
          {formatPesos(billTotal(bill))}
        </Text>
      </Row>
      {bill.taxIncluded && bill.tax > 0 && (
        <Text variant="secondary" color="muted">
          Prices include {formatPesos(bill.tax)} VAT.
        </Text>
      )}
    </Column>
  );
});

/** Who is on the bill, who paid it and its receipt, each a way to more. */
export function BillFacts() {
  const { bill, uid, runs, showSheet, openEditor } = useOpenDraft();
  return (
    <List>
      <ListRow
        icon="group"
        title="At the table"
        hint={describeTable(bill)}
        onPress={() => showSheet('table')}
      />
      <ListRow
        icon="credit-card"
        title={`Paid by ${describePayers(bill, uid)}`}
        onPress={runs ? () => showSheet('paidBy') : undefined}
      />
      {runs && (
        <ListRow
          icon="edit"
          title={
            bill.mode === 'equal'
              ? 'Edit total and charges'
              : 'Edit lines and charges'
          }
          onPress={() => openEditor()}
        />
      )}
      {maySeePhoto(bill, uid) && (
        <ListRow
          icon="receipt-long"
          title="Receipt"
          onPress={() => showSheet('photo')}
        />
      )}
    </List>
  );
}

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
  const split = splitBill(useClaimedBill(draft));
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

const styles = StyleSheet.create({
  totals: { paddingHorizontal: space.md },
});

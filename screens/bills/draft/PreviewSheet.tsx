import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { billTotal, type Bill } from '@/lib/bills/bill';
import { previewBill } from '@/lib/bills/preview';
import { coverChains, dinersOf } from '@/lib/bills/seats';
import type { Shares } from '@/lib/bills/split';
import {
  describePayers,
  listNames,
  namesOf,
  traitsOf,
} from '@/lib/bills/wording';
import { shownName } from '@/lib/guests/pass';
import { formatPesos } from '@/lib/money';
import { haptics } from '@/utils/haptics';
import { PaymentDetailsSheet } from '../../payqr/PaymentDetailsSheet';
import { AskHowToPay } from '../AskHowToPay';
import { useReceiptEdits } from '../edit/useReceiptEdits';
import { useClaimedBill, type DraftSheetProps } from './useDraft';

/** One row for each share. A covered diner is named in the row of whoever pays for them. */
export function ShareList({ bill, shares }: { bill: Bill; shares: Shares }) {
  const diners = dinersOf(bill);
  const chains = coverChains(diners);
  return (
    <List>
      {diners.map((diner) => {
        const amount = shares[diner.id];
        if (amount === undefined) return null;
        const covered = diners.filter(
          ({ id }) => id !== diner.id && chains?.get(id)?.at(-1) === diner.id,
        );
        const notes = traitsOf(bill, diner);
        if (covered.length > 0) notes.push(`With ${namesOf(covered)}`);
        return (
          <ListRow
            key={diner.id}
            leading={<Avatar person={diner} size={32} />}
            title={shownName(diner.name, diner.uid)}
            hint={notes.join(' · ')}
            trailing={
              <Text variant="strong" figures testID={`preview-${diner.id}`}>
                {formatPesos(amount)}
              </Text>
            }
          />
        );
      })}
    </List>
  );
}

export function PreviewSheet({ draft, onClose }: DraftSheetProps) {
  const finalize = useCommand('finalizeBill', { inline: true });
  const { unsaved } = useReceiptEdits(draft.bill);
  const [addingDetails, setAddingDetails] = useState(false);
  const live = previewBill(draft.bill, useClaimedBill(draft));
  // The figures hold still, so that what is confirmed is what was read. They
  // move on only while my own changes are landing, and after a refusal.
  const [shown, show] = useState({
    ...live,
    landing: draft.sending,
    refused: false,
  });
  const { bill, shares, blockers, warnings, landing, refused } = shown;
  const outdated =
    bill.revision !== live.bill.revision || !isEqual(shares, live.shares);
  if ((landing && !draft.sending) || (refused && outdated))
    show({ ...live, landing: false, refused: !live.shares });

  async function confirm() {
    if (!shares) return;
    const outcome = await finalize.run({
      billId: bill.id,
      revision: bill.revision,
      shares,
    });
    if (outcome.ok) haptics.success();
    else if (outcome.error) show({ ...shown, refused: true });
    // A correction that waits for a payer's consent stays a draft.
    if (outcome.ok && bill.finalizedAt) onClose();
  }

  const changedLabels = bill.lines
    .filter(({ id }) => draft.overruled.some(({ lineId }) => lineId === id))
    .map(({ label }) => label);
  const doubts = [
    unsaved && 'These shares leave out your unsaved edits.',
    changedLabels.length > 0 &&
      `Someone changed what you marked on ${listNames(changedLabels, 4)}.`,
    ...warnings,
  ].filter(Boolean);

  const backToShares = () => setAddingDetails(false);
  if (addingDetails)
    return <PaymentDetailsSheet onDone={backToShares} onClose={backToShares} />;

  return (
    <Sheet
      title="Check the shares"
      onClose={onClose}
      footer={
        shares ? (
          <>
            {finalize.problem && (
              <Banner tone="red" message={finalize.problem} />
            )}
            <AskHowToPay
              editable={draft}
              onAdd={() => setAddingDetails(true)}
            />
            <Row spread>
              <Button
                kind="link"
                label={`Paid by ${describePayers(bill, draft.uid)}`}
                style={styles.paidBy}
                onPress={() => draft.showSheet('paidBy')}
              />
              <Text variant="heading" figures>
                {formatPesos(billTotal(bill))}
              </Text>
            </Row>
            <Button
              label="Confirm shares"
              busy={finalize.busy}
              disabled={draft.sending}
              onPress={confirm}
            />
          </>
        ) : (
          <Button label="Back to the bill" onPress={onClose} />
        )
      }
    >
      {shares ? (
        <>
          {draft.sending && (
            <Banner
              icon="schedule"
              message="Waiting for your last changes to be sent."
            />
          )}
          {doubts.length > 0 && (
            <Banner
              tone="amber"
              title="Worth a second look"
              message={doubts.join('\n')}
            />
          )}
          <ShareList bill={bill} shares={shares} />
        </>
      ) : (
        <Banner
          tone="red"
          message={`The bill changed after that preview. ${blockers}`}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paidBy: { flexShrink: 1, paddingLeft: 0 },
});

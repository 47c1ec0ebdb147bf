import { useState } from 'react';
import { askFirst } from '@/components/Dialogs';
import { Icon } from '@/components/Icon';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { runsBill } from '@/lib/bills/seats';
import type { WithId } from '@/lib/refs';
import type { SeatedShare } from '@/lib/settle/summary';
import { ReceiptPhoto } from '../receipts/ReceiptPhoto';
import { SummarySheet } from './SummarySheet';

type Props = { bill: WithId<Bill>; shares: SeatedShare[] };

/** The summary, the reopening and the receipt, which is downloaded only when asked for. */
export function BillExtras({ bill, shares }: Props) {
  const { uid } = useSession();
  const [summaryOpen, setSummaryOpen] = useState(false);
  const [receiptOpen, setReceiptOpen] = useState(false);
  const reopening = useCommand('reopenBill');

  async function reopen() {
    const paid = shares.some(({ payments }) => payments.length > 0);
    const sure = await askFirst({
      title: 'Reopen this bill?',
      message: paid
        ? 'Payments already made are kept, and so is the payer. Once you finalize again, each person sees only the difference, to pay or to get back.'
        : 'It becomes a draft that you can correct. Everyone is told to wait for their new share.',
      yes: 'Reopen',
    });
    if (sure) await reopening.run({ billId: bill.id, revision: bill.revision });
  }

  return (
    <Section title="This bill">
      <List>
        <ListRow
          icon="forum"
          title="Share summary"
          hint="Who owes what, as text for the chat"
          onPress={() => setSummaryOpen(true)}
        />
        {runsBill(bill, uid) && (
          <ListRow
            icon="edit-note"
            title={reopening.busy ? 'Reopening…' : 'Reopen bill'}
            hint="Fix a mistake, keeping payments"
            onPress={reopen}
          />
        )}
        {bill.photoIds.length > 0 && bill.peopleIds.includes(uid) && (
          <ListRow
            icon="receipt-long"
            title={receiptOpen ? 'Hide receipt' : 'Show receipt'}
            trailing={
              <Icon name={receiptOpen ? 'expand-less' : 'expand-more'} />
            }
            onPress={() => setReceiptOpen(!receiptOpen)}
          />
        )}
      </List>
      {receiptOpen && (
        <ReceiptPhoto billId={bill.id} photoIds={bill.photoIds} height={360} />
      )}
      {summaryOpen && (
        <SummarySheet
          bill={bill}
          shares={shares}
          onClose={() => setSummaryOpen(false)}
        />
      )}
    </Section>
  );
}

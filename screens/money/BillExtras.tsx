import { useState } from 'react';
import { askFirst } from '@/components/Dialogs';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { isPayer, maySeePhoto, runsBill } from '@/lib/bills/seats';
import { billText } from '@/lib/exports/chatText';
import type { SettleLine } from '@/lib/ledger/statement';
import { billPath, invitePath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { countOf } from '@/lib/text';
import { BillGuestsSheet } from '../guests/BillGuestsSheet';
import { ReceiptPhoto } from '../receipts/ReceiptPhoto';
import { useBillLink } from '../sharing/links';
import { ChatSheet } from './ExportSheets';
import { HistorySheet } from './HistorySheet';

type Props = { bill: WithId<Bill>; lines: SettleLine[] };

/** The summary, the history, the reopening and the receipt, which is downloaded only when asked for. */
export function BillExtras({ bill, lines }: Props) {
  const { uid } = useSession();
  const [sheet, setSheet] = useState<'summary' | 'history' | 'guests'>();
  const [receiptOpen, setReceiptOpen] = useState(false);
  const reopening = useCommand('reopenBill');
  const token = useBillLink(bill);
  const corrections = (bill.postings?.length ?? 1) - 1;
  const close = () => setSheet(undefined);

  async function reopen() {
    const sure = await askFirst({
      title: 'Reopen this bill?',
      message:
        'These amounts stand while you correct it, and payments are kept. Once you finalize again, each person settles only the difference.',
      yes: 'Reopen',
    });
    if (sure) await reopening.run({ billId: bill.id, revision: bill.revision });
  }

  return (
    <Column>
      <List>
        <ListRow
          icon="forum"
          title="Share summary"
          hint="Who owes what, as text for the chat"
          onPress={() => setSheet('summary')}
        />
        <ListRow
          icon="history"
          title="History"
          hint={
            corrections > 0
              ? countOf(corrections, 'correction')
              : 'No corrections'
          }
          onPress={() => setSheet('history')}
        />
        {(runsBill(bill, uid) ||
          bill.seats.some((seat) => seat.guest && seat.uid !== uid)) && (
          <ListRow
            icon="qr-code"
            title={runsBill(bill, uid) ? 'Link and guests' : 'Guests'}
            onPress={() => setSheet('guests')}
          />
        )}
        {bill.state === 'final' && runsBill(bill, uid) && (
          <ListRow
            icon="edit-note"
            title={reopening.busy ? 'Reopening…' : 'Reopen bill'}
            hint="Fix a mistake, keeping payments"
            onPress={reopen}
          />
        )}
        {maySeePhoto(bill, uid) && (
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
      {sheet === 'summary' && (
        <ChatSheet
          title="Summary for the chat"
          text={billText(bill, lines)}
          path={
            token ? invitePath(token, { bill: bill.id }) : billPath(bill.id)
          }
          owed={isPayer(bill, uid)}
          onClose={close}
        />
      )}
      {sheet === 'guests' && <BillGuestsSheet bill={bill} onClose={close} />}
      {sheet === 'history' && <HistorySheet bill={bill} onClose={close} />}
    </Column>
  );
}

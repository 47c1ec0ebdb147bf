import type { ComponentType } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { sumOfAmounts } from '@/lib/bills/bill';
import { isReadyToClaim, stillClaiming } from '@/lib/bills/claims';
import { explainShare } from '@/lib/bills/explain';
import { withoutWideGap } from '@/lib/bills/split';
import { remindToClaim } from '@/lib/guests/reminders';
import { BillGuestsSheet } from '../../guests/BillGuestsSheet';
import { StatementRows } from '../../money/StatementRows';
import { RemindButton } from '../../notices/RemindButton';
import { ReceiptPhoto } from '../../receipts/ReceiptPhoto';
import { DetailsSheet } from '../billSettings';
import { DinerPicker, GuestField, useGuestNames } from '../people/DinerPicker';
import { PaidBySheet } from '../people/PaidBySheet';
import { TableSheet } from '../people/TableSheet';
import { PreviewSheet } from './PreviewSheet';
import {
  useClaimedBill,
  type DraftSheetProps,
  type SheetName,
} from './useDraft';

function BreakdownSheet({ draft, onClose }: DraftSheetProps) {
  const { dinerId, other } = draft;
  const table = useClaimedBill(draft);
  const rows = explainShare(withoutWideGap(table), dinerId);
  const total = { label: 'So far', amount: sumOfAmounts(rows), sum: true };
  return (
    <Sheet
      title={other?.name ?? 'Your share'}
      onClose={onClose}
      footer={rows.length > 0 && <StatementRows rows={[total]} />}
    >
      {rows.length > 0 && <StatementRows rows={rows} />}
      <Text variant="secondary" color="muted">
        {rows.length > 0
          ? 'This can still change until the bill is finalized.'
          : 'Nothing is claimed yet.'}
      </Text>
    </Sheet>
  );
}

function DinersSheet({ draft, onClose }: DraftSheetProps) {
  const names = useGuestNames(draft);
  const close = () => names.add() && onClose();
  return (
    <Sheet
      title="Who was there?"
      onClose={close}
      footer={<Button label="Done" onPress={close} />}
    >
      <DinerPicker editable={draft} />
      <GuestField names={names} autoFocus={!draft.group} />
    </Sheet>
  );
}

function DraftTableSheet({ draft, onClose }: DraftSheetProps) {
  const { bill, claims, uid, runs } = draft;
  const mayRemind =
    runs &&
    isReadyToClaim(bill) &&
    stillClaiming(bill, claims).some((id) => id !== uid);
  return (
    <TableSheet
      editable={draft}
      doneIds={isReadyToClaim(bill) ? draft.doneIds : []}
      actions={
        mayRemind && (
          <RemindButton
            command="remindClaims"
            input={{ billId: bill.id }}
            label="Remind those not done"
            forChat={remindToClaim(bill, claims)}
          />
        )
      }
      onAddDiscount={(dinerId) =>
        draft.openEditor({ start: 'discount', dinerId })
      }
      onClose={onClose}
    />
  );
}

export const DRAFT_SHEETS: Record<SheetName, ComponentType<DraftSheetProps>> = {
  breakdown: BreakdownSheet,
  details: ({ draft, onClose }) => (
    <DetailsSheet editable={draft} onClose={onClose} />
  ),
  diners: DinersSheet,
  guests: ({ draft, onClose }) => (
    <BillGuestsSheet bill={draft.bill} onClose={onClose} />
  ),
  paidBy: ({ draft, onClose }) => (
    <PaidBySheet
      editable={draft}
      onAddDeposit={() => draft.openEditor({ start: 'deposit' })}
      onClose={onClose}
    />
  ),
  photo: ({ draft: { bill }, onClose }) => (
    <Sheet title="The receipt" onClose={onClose}>
      <ReceiptPhoto billId={bill.id} photoIds={bill.photoIds} height={440} />
    </Sheet>
  ),
  preview: PreviewSheet,
  table: DraftTableSheet,
};

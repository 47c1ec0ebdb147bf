import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { actionsOnShare } from '@/lib/ledger/actions';
import {
  dueFrom,
  nameOfSeat,
  otherSide,
  owingSide,
  type Debt,
} from '@/lib/ledger/debt';
import { entryRows } from '@/lib/ledger/statement';
import { formatDay } from '@/lib/time';
import { ActionList } from './DebtActions';
import { StatementRows } from './StatementRows';

export const whenAndWhere = ({ date, groupName }: Debt) =>
  [formatDay(date), groupName].filter(Boolean).join(' · ');

function remarkOn(debt: Debt) {
  if (debt.disputedBy)
    return `${nameOfSeat(debt[debt.disputedBy])} says this isn’t theirs. It stays out of the totals until it is corrected or forgiven.`;
  if (debt.billState === 'correcting')
    return 'This bill is being corrected. Its last amounts stand until then, and can be paid.';
  if (debt.billState === 'deleted')
    return 'This bill was deleted, so whatever was paid on it is owed back.';
  return (
    debt.settleUpId &&
    'This transfer replaced several debts in the group. Nobody pays more or gets less.'
  );
}

/** All that has passed between two people over one bill. It needs nothing but the debt, so it opens offline. */
export function DebtStatement({ debt }: { debt: Debt }) {
  const owing = owingSide(debt);
  const side = owing ?? 'debtor';
  const remark = remarkOn(debt);
  const left = {
    label: owing
      ? `${nameOfSeat(debt[owing])} owes ${nameOfSeat(debt[otherSide(owing)])}`
      : 'Left to pay',
    amount: dueFrom(debt, side),
    sum: true,
  };
  return (
    <>
      {!!remark && <Banner message={remark} />}
      <StatementRows rows={[...entryRows(debt, side), left]} />
    </>
  );
}

type Props = {
  debt: Debt;
  onOpenBill(billId: string): void;
  onClose(): void;
};

export function DebtSheet({ debt, onOpenBill, onClose }: Props) {
  const { uid } = useSession();
  const billId = debt.billState !== 'deleted' && debt.billId;
  return (
    <Sheet
      title={debt.title}
      onClose={onClose}
      footer={
        billId && (
          <Button
            kind="quiet"
            icon="receipt-long"
            label="Open the bill"
            onPress={() => {
              onClose();
              onOpenBill(billId);
            }}
          />
        )
      }
    >
      <Text variant="secondary" color="muted">
        {whenAndWhere(debt)}
      </Text>
      <DebtStatement debt={debt} />
      <ActionList actions={actionsOnShare([debt], uid)} />
    </Sheet>
  );
}

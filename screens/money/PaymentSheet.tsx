import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import { actionsOnPayment } from '@/lib/ledger/actions';
import type { Balance, Person } from '@/lib/ledger/balances';
import { paymentPartsOn, seenFrom } from '@/lib/ledger/debt';
import type { Payment } from '@/lib/ledger/payments';
import { PAYMENT_STATES } from '@/lib/ledger/statement';
import { formatDay } from '@/lib/time';
import { ActionList } from './DebtActions';
import { whenAndWhere } from './DebtSheet';
import { describeOffset } from './standing';
import { StatementRows } from './StatementRows';

export function describePayment(
  payment: Payment,
  { me, other }: Balance,
  uid: string,
) {
  const { senderId, amount, at, state } = payment;
  const [sender, receiver] = senderId === me.id ? [me, other] : [other, me];
  const nameOf = (person: Person, mine: string) =>
    person.uid === uid ? mine : person.name;
  const did =
    amount > 0 ? `paid ${nameOf(receiver, 'you')}` : describeOffset([payment]);
  return {
    title: `${nameOf(sender, 'You')} ${did}`,
    hint: `${formatDay(at)} · ${PAYMENT_STATES[state]}`,
  };
}

type Props = { payment: Payment; balance: Balance; onClose(): void };

/** One payment, and the bills that it went to. */
export function PaymentSheet({ payment, balance, onClose }: Props) {
  const { uid } = useSession();
  const { title, hint } = describePayment(payment, balance, uid);
  const parts = payment.debts.flatMap((debt) =>
    paymentPartsOn(debt)
      .filter(({ paymentId }) => paymentId === payment.id)
      .map(({ sender, amount }) => ({
        label: debt.title,
        detail: whenAndWhere(debt),
        amount: -seenFrom(sender, amount),
      })),
  );
  const total = { label: 'Paid', amount: payment.amount, sum: true };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="secondary" color="muted">
        {hint}
      </Text>
      {!payment.whole && (
        <Banner message="This is the group’s part of a payment that also covered other bills." />
      )}
      <StatementRows rows={[...parts, total]} />
      <ActionList
        actions={actionsOnPayment(payment, balance, uid)}
        balance={balance}
      />
    </Sheet>
  );
}

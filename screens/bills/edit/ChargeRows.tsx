import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { formatRate } from '@/lib/bills/amount';
import {
  CHARGE_LABELS,
  CHARGE_NAMES,
  type Bill,
  type BillDiscount,
  type Rate,
} from '@/lib/bills/bill';
import { amountDueGap, followsAmountDue } from '@/lib/bills/receipt';
import { sumOfLines } from '@/lib/bills/totals';
import { namesOf } from '@/lib/bills/wording';
import { formatPesos, type Centavos } from '@/lib/money';
import type { EditedReceipt, Form } from './EditorForm';

const hintOf = (rate: Rate | null, words: string | false) =>
  [rate !== null && formatRate(rate), words].filter(Boolean).join(' · ');

function describeSubtotal(bill: Bill): string {
  const { mode, printedSubtotal, lines } = bill;
  if (followsAmountDue(bill)) return 'Worked out from the amount due';
  if (mode === 'equal') return 'Before the charges below';
  return printedSubtotal === null
    ? 'The sum of the lines'
    : `Lines come to ${formatPesos(sumOfLines(lines))}`;
}

function describeHolders(bill: Bill, discount: BillDiscount): string {
  if (!discount.personal) return 'For the whole table';
  const holders = bill.seats.filter(({ id }) => discount.for.includes(id));
  return holders.length > 0
    ? `For ${namesOf(holders)}`
    : 'Tap to say whose it is';
}

type Props = { edits: EditedReceipt; onOpen(form: Form): void };

export function ChargeRows({ edits, onOpen }: Props) {
  const { bill, receipt } = edits;

  const opens = (form: Form, amount: Centavos | null) => ({
    onPress: () => onOpen(form),
    trailing: amount ? (
      <Text figures>{formatPesos(amount)}</Text>
    ) : (
      <Text variant="label" color="sky">
        Add
      </Text>
    ),
  });

  function splitAmountDue() {
    edits.hold?.();
    edits.edit((mine) => ({ ...mine, printedSubtotal: null }));
  }

  return (
    <>
      <List>
        <ListRow
          title="Subtotal"
          hint={describeSubtotal(bill)}
          {...opens({ kind: 'printedSubtotal' }, bill.subtotal)}
        />
        {CHARGE_NAMES.map((name) => (
          <ListRow
            key={name}
            title={CHARGE_LABELS[name]}
            hint={hintOf(
              bill.rates[name],
              name === 'tax' &&
                (bill.taxIncluded ? 'Already in the prices' : 'Added on top'),
            )}
            {...opens({ kind: 'charge', name }, bill[name])}
          />
        ))}
        {bill.fees.map((fee) => (
          <ListRow
            key={`fee-${fee.id}`}
            title={fee.label}
            {...opens({ kind: 'fee', fee }, fee.amount)}
          />
        ))}
        <ListRow
          title={bill.fees.length > 0 ? 'Another fee' : 'Fee'}
          hint="Corkage, room or delivery"
          {...opens({ kind: 'fee' }, null)}
        />
        {bill.discounts.map((discount, index) => (
          <ListRow
            key={discount.id}
            title={discount.label}
            hint={hintOf(discount.rate, describeHolders(bill, discount))}
            {...opens(
              { kind: 'discount', discount: receipt.discounts[index] },
              -discount.amount,
            )}
          />
        ))}
        <ListRow
          title={bill.discounts.length > 0 ? 'Another discount' : 'Discount'}
          hint="Voucher, senior or PWD"
          {...opens({ kind: 'discount' }, null)}
        />
        <ListRow
          title="Rounding"
          {...opens({ kind: 'rounding' }, bill.rounding)}
        />
        <ListRow
          title="Deposit"
          hint="Paid beforehand"
          {...opens({ kind: 'deposit' }, receipt.deposit)}
        />
        <ListRow
          title="Amount due"
          hint={
            followsAmountDue(bill)
              ? 'What was paid. Only a tip or a deposit adds to it'
              : 'As printed, to check against'
          }
          {...opens({ kind: 'amountDue' }, bill.amountDue)}
        />
      </List>
      {bill.mode === 'equal' && amountDueGap(bill) !== 0 && (
        <Button
          kind="tinted"
          label="Use the amount due"
          onPress={splitAmountDue}
        />
      )}
    </>
  );
}

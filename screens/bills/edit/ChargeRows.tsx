import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { formatRate } from '@/lib/bills/amount';
import {
  CHARGE_LABELS,
  sumOfLines,
  type Bill,
  type BillDiscount,
  type ChargeName,
  type Rate,
} from '@/lib/bills/bill';
import { amountDueGap, followsAmountDue } from '@/lib/bills/receipt';
import { namesOf } from '@/lib/bills/wording';
import { formatPesos, type Centavos } from '@/lib/money';
import type { EditedReceipt, OpenForm } from './EditorForm';

type Charge = {
  title: string;
  hint?: string;
  amount?: Centavos | null;
  form: OpenForm;
};

const hintOf = (rate: Rate | null, words?: string) =>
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

/** All that can follow the subtotal, in a receipt's order. */
function chargesOf({ bill, receipt }: EditedReceipt): Charge[] {
  const charge = (name: ChargeName, words?: string): Charge => ({
    title: CHARGE_LABELS[name],
    hint: hintOf(bill.rates[name], words),
    amount: bill[name],
    form: { kind: 'charge', name },
  });
  return [
    charge('serviceCharge'),
    ...bill.fees.map((fee): Charge => ({
      title: fee.label,
      amount: fee.amount,
      form: { kind: 'fee', fee },
    })),
    { title: 'Corkage or fee', form: { kind: 'fee' } },
    charge('tax', bill.taxIncluded ? 'Already in the prices' : 'Added on top'),
    ...bill.discounts.map((discount, index): Charge => ({
      title: discount.label,
      hint: hintOf(discount.rate, describeHolders(bill, discount)),
      amount: -discount.amount,
      form: { kind: 'discount', discount: receipt.discounts[index] },
    })),
    { title: 'Discount', form: { kind: 'discount' } },
    { title: 'Rounding', amount: bill.rounding, form: { kind: 'rounding' } },
    {
      title: 'Deposit',
      hint: 'Paid beforehand',
      amount: receipt.deposit,
      form: { kind: 'deposit' },
    },
    {
      title: 'Amount due',
      hint: followsAmountDue(bill)
        ? 'What was paid. Only a tip or a deposit adds to it'
        : 'As printed, to check against',
      amount: bill.amountDue,
      form: { kind: 'amountDue' },
    },
    charge('tip'),
  ];
}

type Props = { edits: EditedReceipt; onOpen(form: OpenForm): void };

/** A row for each charge that the bill has, and a chip for each that it could have. */
export function ChargeRows({ edits, onOpen }: Props) {
  const { bill } = edits;
  const charges = chargesOf(edits);
  const subtotal: Charge = {
    title: 'Subtotal',
    hint: describeSubtotal(bill),
    amount: bill.subtotal,
    form: { kind: 'printedSubtotal' },
  };

  function splitAmountDue() {
    edits.hold?.();
    edits.edit((mine) => ({ ...mine, printedSubtotal: null }));
  }

  return (
    <>
      <List>
        {[subtotal, ...charges.filter(({ amount }) => amount)].map(
          ({ amount, form, ...words }, index) => (
            <ListRow
              key={index}
              {...words}
              trailing={<Text figures>{formatPesos(amount ?? 0)}</Text>}
              onPress={() => onOpen(form)}
            />
          ),
        )}
      </List>
      {bill.mode === 'equal' && amountDueGap(bill) !== 0 && (
        <Button
          kind="tinted"
          label="Use the amount due"
          onPress={splitAmountDue}
        />
      )}
      <Row wrap>
        {charges
          .filter(({ amount }) => !amount)
          .map(({ title, form }, index) => (
            <Chip
              key={index}
              icon="add"
              label={title}
              onPress={() => onOpen(form)}
            />
          ))}
      </Row>
    </>
  );
}

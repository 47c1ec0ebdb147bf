import { useState, type ComponentProps } from 'react';
import { Controller, useFieldArray, useWatch } from 'react-hook-form';
import { FormAmountField } from '@/components/AmountField';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { Column, Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { parseAmount } from '@/lib/bills/amount';
import { billTotal } from '@/lib/bills/bill';
import type { BillChange } from '@/lib/bills/fields';
import { paidByForm } from '@/lib/bills/forms';
import { BILL_LIMITS } from '@/lib/bills/limits';
import { depositAmount, depositOf, mainPayer } from '@/lib/bills/paidBy';
import { describeGap } from '@/lib/bills/wording';
import { formatAmount, formatPesos, sum } from '@/lib/money';
import { candidatesFor, type EditableBill } from '../editableBill';
import { PersonPicker } from './Face';

type Props = { editable: EditableBill; onAddDeposit(): void; onClose(): void };

function centavosIn({ amount = '' }) {
  const read = parseAmount(amount);
  return 'centavos' in read ? read.centavos : 0;
}

type PickerProps = Omit<ComponentProps<typeof PersonPicker>, 'label'> & {
  folds: boolean;
  /** What they paid, as in "the rest". */
  what: string;
};

/** Among several questions, one that is answered folds into a row. */
function PayerPicker({ folds, what, onChoose, ...picker }: PickerProps) {
  const [changing, setChanging] = useState(false);
  const chosen = picker.people.find(({ id }) => id === picker.chosenId);

  function choose(id: string) {
    setChanging(false);
    onChoose(id);
  }

  return chosen && folds && !changing ? (
    <List>
      <ListRow
        leading={<Avatar person={chosen} size={32} />}
        title={chosen.name}
        hint={`Paid ${what}`}
        onPress={() => setChanging(true)}
      />
    </List>
  ) : (
    <PersonPicker {...picker} label={`Who paid ${what}?`} onChoose={choose} />
  );
}

/** Who paid the restaurant: one person, or several with one of them paying the rest. */
export function PaidBySheet({ editable, onAddDeposit, onClose }: Props) {
  const { bill, change } = editable;
  const deposit = depositOf(bill);
  const { control, handleSubmit, formState } = useCheckedForm(paidByForm, {
    restId: mainPayer(bill).id,
    others: bill.paidBy.flatMap(({ seatId, amount, deposit }) =>
      seatId && amount && !deposit
        ? { seatId, amount: formatAmount(amount) }
        : [],
    ),
    depositId: deposit?.seatId ?? null,
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'others' });
  const { restId, others = [] } = useWatch({ control });
  const people = candidatesFor(editable);
  const namedIds = [restId, ...others.map(({ seatId }) => seatId)];
  const rest =
    billTotal(bill) - depositAmount(bill) - sum(others.map(centavosIn));
  const overpaid = rest < 0 && others.length > 0;

  const saveThen = (next: () => void) =>
    handleSubmit((paid) => {
      const payers = [{ seatId: paid.restId, amount: null }, ...paid.others];
      const changes: BillChange[] = [{ kind: 'paidBy', payers }];
      if (paid.depositId)
        changes.push({ kind: 'depositBy', seatId: paid.depositId });
      if (!overpaid && change(...changes)) next();
    });

  const picker = (
    name: 'restId' | 'depositId' | `others.${number}.seatId`,
    what: string,
  ) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <PayerPicker
          folds={!!deposit || others.length > 0}
          what={what}
          people={people.filter(
            ({ id }) =>
              name === 'depositId' ||
              id === field.value ||
              !namedIds.includes(id),
          )}
          chosenId={field.value}
          problem={fieldState.error?.message}
          onChoose={field.onChange}
        />
      )}
    />
  );

  return (
    <FormSheet
      title="Paid by"
      dirty={formState.isDirty}
      problem={overpaid ? `That is ${describeGap(-rest, 'total')}.` : null}
      onDone={saveThen(onClose)}
      onClose={onClose}
    >
      {deposit &&
        picker('depositId', `the ${formatPesos(depositAmount(bill))} deposit`)}
      {picker(
        'restId',
        deposit || others.length > 0
          ? `the rest, ${formatPesos(Math.max(rest, 0))}`
          : 'the restaurant',
      )}
      {fields.map(({ id }, index) => (
        <Column key={id}>
          {picker(`others.${index}.seatId`, 'a part')}
          <FormAmountField
            control={control}
            name={`others.${index}.amount`}
            label="How much"
          />
        </Column>
      ))}
      <Row wrap>
        {namedIds.length < Math.min(people.length, BILL_LIMITS.payers) && (
          <Button
            small
            kind="quiet"
            icon="add"
            label="Another payer"
            onPress={() =>
              append({ seatId: '', amount: '' }, { shouldFocus: false })
            }
          />
        )}
        {fields.length > 0 && (
          <Button
            small
            kind="quiet"
            icon="remove"
            label="One fewer"
            onPress={() => remove(fields.length - 1)}
          />
        )}
        {!deposit && (
          <Button
            small
            kind="quiet"
            icon="add"
            label="Deposit"
            onPress={saveThen(onAddDeposit)}
          />
        )}
      </Row>
    </FormSheet>
  );
}

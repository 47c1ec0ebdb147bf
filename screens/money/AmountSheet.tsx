import { useState } from 'react';
import { AmountField } from '@/components/AmountField';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { parseAmount } from '@/lib/bills/amount';
import type { DebtAction } from '@/lib/ledger/actions';
import { formatAmount, formatPesos, type Centavos } from '@/lib/money';
import { haptics } from '@/utils/haptics';

function wordsFor({ name }: DebtAction, other: string) {
  if (name === 'forgiveDebt')
    return { title: `Forgive ${other}`, verb: 'Forgive' };
  return name === 'markPaid'
    ? { title: `What did you pay ${other}?`, verb: 'I paid' }
    : { title: `What did ${other} pay?`, verb: 'Received' };
}

function readAmount({ name, input }: DebtAction, typed: string) {
  const read = parseAmount(typed);
  if ('problem' in read) return read;
  if (read.centavos === 0) return { problem: 'Enter an amount above zero.' };
  return name === 'forgiveDebt' && read.centavos > input.amount
    ? { problem: `You can forgive at most ${formatPesos(input.amount)}.` }
    : read;
}

function describeRest(rest: Centavos) {
  if (rest === 0) return 'That leaves nothing to pay.';
  return rest > 0
    ? `That leaves ${formatPesos(rest)} to pay.`
    : `That is ${formatPesos(-rest)} too much, which will be owed back.`;
}

type Props = { action: DebtAction; otherName: string; onClose(): void };

/** Sends an action with a typed amount, and says first what that will leave. */
export function AmountSheet({ action, otherName, onClose }: Props) {
  const due = action.input.amount;
  const suggested = due > 0 ? formatAmount(due) : '';
  const [typed, setTyped] = useState(suggested);
  const [tried, setTried] = useState(false);
  const { run, busy, problem } = useCommand(action.name, { inline: true });
  const { title, verb } = wordsFor(action, otherName);
  const read = readAmount(action, typed);
  const amount = 'centavos' in read ? read.centavos : null;

  async function save() {
    setTried(true);
    if (!amount || !(await run({ ...action.input, amount })).ok) return;
    haptics.success();
    onClose();
  }

  return (
    <FormSheet
      title={title}
      dirty={typed !== suggested}
      busy={busy}
      problem={problem}
      doneLabel={amount ? `${verb} ${formatPesos(amount)}` : verb}
      onDone={save}
      onClose={onClose}
    >
      <AmountField
        label="Amount"
        autoFocus={action.name === 'markPaid'}
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        problem={tried && 'problem' in read ? read.problem : undefined}
      />
      <Text variant="secondary" color="muted" aria-live="polite">
        {amount ? describeRest(due - amount) : 'Any amount will do.'}
        {action.name === 'forgiveDebt' && ' Forgiving cannot be undone.'}
      </Text>
    </FormSheet>
  );
}

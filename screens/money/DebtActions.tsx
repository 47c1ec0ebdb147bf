import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { askFirst } from '@/components/Dialogs';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { List, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import {
  actionsOnBalance,
  actionsOnPayment,
  type DebtAction,
} from '@/lib/ledger/actions';
import type { Balance } from '@/lib/ledger/balances';
import type { DebtCommand } from '@/lib/ledger/debtCommands';
import { paymentsIn } from '@/lib/ledger/payments';
import { formatPesos } from '@/lib/money';
import { haptics } from '@/utils/haptics';
import { toastUndo } from '@/utils/toasts';
import { AmountSheet } from './AmountSheet';

const ICONS: Record<DebtCommand, IconName> = {
  markPaid: 'payments',
  undoPaid: 'undo',
  markReceived: 'check-circle-outline',
  undoReceived: 'undo',
  markNotReceived: 'money-off',
  forgiveDebt: 'volunteer-activism',
  disputeDebt: 'outlined-flag',
  withdrawDispute: 'undo',
  stopReminders: 'notifications-off',
  resumeReminders: 'notifications-active',
};

/** The way back from the latest payment that still stands. */
export function undoActions(balance: Balance, uid: string): DebtAction[] {
  const latest = paymentsIn(balance.debts).find(({ state }) =>
    ['marked', 'received'].includes(state),
  );
  return (latest ? actionsOnPayment(latest, balance, uid) : []).filter(
    ({ name }) => name === 'undoPaid' || name === 'undoReceived',
  );
}

function confirmAction({ name, input }: DebtAction) {
  const amount = formatPesos(input.amount);
  if (name === 'disputeDebt')
    return askFirst({
      title: `Dispute ${amount}?`,
      message:
        'Whoever paid is told. It stays out of totals and reminders until they correct or forgive it, or you take this back.',
      yes: 'Dispute it',
    });
  return (
    name !== 'forgiveDebt' ||
    askFirst({
      title: `Forgive ${amount}?`,
      message: 'They will no longer owe it. This cannot be undone.',
      yes: 'Forgive',
    })
  );
}

type Props = { action: DebtAction; balance?: Balance };

/** `take` sends the action as it stands, and `askAmount` opens `sheet` first. */
function useAction({ action, balance }: Props) {
  const { run, busy } = useCommand(action.name);
  const undoing = useCommand('undoReceived');
  // The sheet keeps the action that opened it, so that a retry cannot pay twice.
  const [asked, setAsked] = useState<DebtAction | null>(null);
  const { input } = action;
  const otherName = balance?.other.name ?? 'them';

  async function take() {
    if (!(await confirmAction(action)) || !(await run(input)).ok) return;
    haptics.success();
    if (action.name !== 'markReceived' || input.amount === 0) return;
    const debts = Object.fromEntries(
      Object.entries(input.debts).map(([id, revision]) => [id, revision + 1]),
    );
    // In a list of names, a thumb can land on the wrong row.
    toastUndo(`${formatPesos(input.amount)} received from ${otherName}.`, () =>
      undoing.run({ ...input, debts }),
    );
  }

  const sheet = asked && (
    <AmountSheet
      action={asked}
      otherName={otherName}
      onClose={() => setAsked(null)}
    />
  );
  return { take, askAmount: () => setAsked(action), busy, sheet };
}

type Look = Partial<ComponentProps<typeof Button>>;

export function ActionButton({ action, balance, ...look }: Props & Look) {
  const { take, askAmount, busy, sheet } = useAction({ action, balance });
  return (
    <>
      <Button
        label={action.label}
        busy={busy}
        onPress={action.anyAmount ? askAmount : take}
        {...look}
      />
      {sheet}
    </>
  );
}

function ActionRow({ action, balance }: Props) {
  const { take, askAmount, busy, sheet } = useAction({ action, balance });
  return (
    <>
      <ListRow
        icon={ICONS[action.name]}
        title={action.label}
        color={busy ? 'muted' : undefined}
        trailing={null}
        onPress={action.anyAmount ? askAmount : take}
      />
      {sheet}
    </>
  );
}

type ListProps = { actions: DebtAction[]; balance?: Balance };

/** The rarer actions, as rows. */
export function ActionList({ actions, balance }: ListProps) {
  if (actions.length === 0) return null;
  return (
    <List>
      {actions.map((action) => (
        <ActionRow key={action.name} action={action} balance={balance} />
      ))}
    </List>
  );
}

function PayButtons(props: Props) {
  const { take, askAmount, busy, sheet } = useAction(props);
  const { label, anyAmount } = props.action;
  return (
    <Row>
      {anyAmount && (
        <Button
          small
          kind="quiet"
          label="Other amount"
          onPress={askAmount}
          style={styles.other}
        />
      )}
      <Button grow label={label} busy={busy} onPress={take} />
      {sheet}
    </Row>
  );
}

type NextProps = {
  balance: Balance;
  /** Says with whom, where there are several. */
  named?: boolean;
};

/**
 * What moves a balance towards settled. Money going out is orange and money coming
 * in is mint, and money that nobody has said they sent is never one tap away.
 */
export function NextAction({ balance, named }: NextProps) {
  const { uid } = useSession();
  const { next: action } = actionsOnBalance(balance, uid);
  if (!action) return null;
  const { me, other } = balance;
  return (
    <>
      {(named || me.uid !== uid) && (
        <Text variant="label" color="muted" centered>
          {me.uid === uid ? 'With' : `For ${me.name}, with`} {other.name}
        </Text>
      )}
      {action.name === 'markPaid' ? (
        <PayButtons action={action} balance={balance} />
      ) : (
        <ActionButton
          tone="mint"
          kind={action.input.paymentId ? 'solid' : 'tinted'}
          icon="call-received"
          action={action}
          balance={balance}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  other: { alignSelf: 'stretch', maxWidth: '38%' },
});

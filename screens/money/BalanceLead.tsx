import type { ReactNode } from 'react';
import { List, ListRow } from '@/components/List';
import { useSession } from '@/hooks/useSession';
import type { Balance } from '@/lib/ledger/balances';
import { amountToPaste } from '@/lib/ledger/paymentDetails';
import { amountToSend, PayTo } from '../payqr/PayTo';
import { CopyButton } from '../sharing/CopyButton';
import { ActionButton, undoActions } from './DebtActions';
import { Figure } from './Figure';
import { Lead } from './Lead';
import { countedDebts, describeDebts, standingOf } from './standing';
import { useBalances } from './useBalances';

type Props = { balance: Balance; children?: ReactNode };

/** Where I stand with one person and, if I owe, where to send it. */
export function BalanceLead({ balance, children }: Props) {
  const { uid } = useSession();
  const toSend = amountToSend(balance, uid);
  const [undo] = balance.outgoing.length > 0 ? undoActions(balance, uid) : [];
  return (
    <Lead
      {...standingOf(balance, uid)}
      action={
        toSend > 0 && <CopyButton what="amount" text={amountToPaste(toSend)} />
      }
    >
      <PayTo balance={balance} />
      {undo && (
        <ActionButton
          small
          kind="tinted"
          tone="sky"
          action={undo}
          balance={balance}
        />
      )}
      {children}
    </Lead>
  );
}

type WholeProps = { part: Balance; onOpen(pair: string): void };

/** From one bill or group, the way to all that is open with that person. Nothing if there is no more. */
export function WholeBalance({ part, onOpen }: WholeProps) {
  const { uid } = useSession();
  const whole = useBalances().data?.find(({ pair }) => pair === part.pair);
  const debts = whole ? countedDebts(whole) : [];
  const inPart = new Set(part.debts.map(({ id }) => id));
  if (!whole || debts.every(({ id }) => inPart.has(id))) return null;
  const { title, headline, amount, tone } = standingOf(whole, uid);
  return (
    <List>
      <ListRow
        icon="call-merge"
        title={title ?? headline}
        hint={`In all · ${describeDebts(debts)}`}
        trailing={<Figure amount={amount} tone={tone} />}
        onPress={() => onOpen(whole.pair)}
      />
    </List>
  );
}

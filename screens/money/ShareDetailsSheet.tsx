import { Fragment, useMemo } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAnswer } from '@/hooks/useAnswer';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill, Seat } from '@/lib/bills/bill';
import { applyClaims } from '@/lib/bills/claims';
import { explainShare } from '@/lib/bills/explain';
import { claimsOf } from '@/lib/bills/refs';
import { findDiner, mayActFor } from '@/lib/bills/seats';
import { actionsOnBalance, actionsOnShare } from '@/lib/ledger/actions';
import { balancesOf } from '@/lib/ledger/balances';
import {
  hasGuestPage,
  statementOf,
  type SettleLine,
} from '@/lib/ledger/statement';
import type { WithId } from '@/lib/refs';
import { describeError } from '@/utils/describeError';
import { PayTo } from '../payqr/PayTo';
import { shareMessage } from '../sharing/shareMessage';
import { WholeBalance } from './BalanceLead';
import { ActionList, NextAction, undoActions } from './DebtActions';
import { StatementRows } from './StatementRows';

function GuestLink({ bill, guest }: { bill: WithId<Bill>; guest: Seat }) {
  // Fetched ahead, since a browser opens its share sheet only straight after a tap.
  const link = useAnswer('getGuestLink', { billId: bill.id, seatId: guest.id });

  const send = () =>
    link.data
      ? shareMessage(
          `${guest.name}, here is your share of ${bill.title}: ${link.data.url}`,
          `Send it to ${guest.name} alone.`,
        )
      : link.retry();

  return (
    <Card>
      <Text variant="secondary" color="muted">
        A private link shows this guest their share and where to pay, with no
        sign-in. It closes once the share is settled.
      </Text>
      {link.status === 'failed' && (
        <Banner tone="red" message={describeError(link.error)} />
      )}
      <Button
        small
        kind="tinted"
        tone="sky"
        icon={link.status === 'offline' ? 'cloud-off' : 'link'}
        label={
          link.status === 'offline' ? 'Needs connection' : 'Send private link'
        }
        busy={link.status === 'loading'}
        disabled={link.status === 'offline'}
        onPress={send}
      />
    </Card>
  );
}

type Props = {
  bill: WithId<Bill>;
  line: SettleLine;
  onOpenBalance(pair: string): void;
  onClose(): void;
};

/** One share opened into its dishes and payments, with every action that I can take on it. */
export function ShareDetailsSheet({
  bill,
  line,
  onOpenBalance,
  onClose,
}: Props) {
  const { uid } = useSession();
  const { seat } = line;
  const mine = seat.uid === uid;
  const ate = !!findDiner(bill, seat.id);
  // A bill that is being corrected no longer has the lines behind its last shares.
  const claims = useLive(
    bill.state === 'final' ? claimsOf(bill.id) : null,
  ).data;
  const dishes = useMemo(
    () =>
      claims && ate ? explainShare(applyClaims(bill, claims), seat.id) : [],
    [bill, claims, ate, seat.id],
  );
  // A payer deals with each person on that person's line.
  const debts = mine && line.status === 'payer' ? [] : line.debts;
  const balances = balancesOf(debts, uid);
  const due = balances.filter((balance) => actionsOnBalance(balance, uid).next);

  return (
    <Sheet
      title={mine ? 'Your share' : seat.name}
      onClose={onClose}
      footer={
        due.length > 0 ? (
          due.map((balance) => (
            <NextAction
              key={balance.pair}
              balance={balance}
              named={balances.length > 1}
            />
          ))
        ) : (
          <Button kind="quiet" label="Done" onPress={onClose} />
        )
      }
    >
      {line.status === 'disputed' && (
        <Banner
          tone="amber"
          message={`${mine ? 'You say this isn’t yours' : `${seat.name} says this isn’t theirs`}. It stays out of the totals until it is corrected or forgiven.`}
        />
      )}
      <StatementRows rows={[...dishes, ...statementOf(line)]} />
      {balances.map((balance) => (
        <Fragment key={balance.pair}>
          {!mine && <PayTo balance={balance} />}
          <WholeBalance part={balance} onOpen={onOpenBalance} />
          <ActionList
            balance={balance}
            actions={[
              ...actionsOnBalance(balance, uid).more,
              ...undoActions(balance, uid),
            ]}
          />
        </Fragment>
      ))}
      {line.status !== 'payer' && (
        <ActionList actions={actionsOnShare(debts, uid)} />
      )}
      {hasGuestPage(line) && !seat.uid && mayActFor(bill, uid, seat) && (
        <GuestLink bill={bill} guest={seat} />
      )}
    </Sheet>
  );
}

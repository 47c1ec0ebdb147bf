import { Fragment, useMemo } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useLive } from '@/hooks/useLive';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { applyClaims } from '@/lib/bills/claims';
import { explainShare } from '@/lib/bills/explain';
import { claimsOf } from '@/lib/bills/refs';
import { findDiner, mayActFor } from '@/lib/bills/seats';
import { balancesOf } from '@/lib/ledger/balances';
import { offersOn, offersOnShare } from '@/lib/ledger/offers';
import {
  hasGuestPage,
  statementOf,
  type SettleLine,
} from '@/lib/ledger/statement';
import type { WithId } from '@/lib/refs';
import { GuestLink } from './GuestLink';
import { NextStep, OfferList, undoOffers } from './Offers';
import { PayTo } from './PayTo';
import { StatementRows } from './StatementRows';
import { WholeBalance } from './WholeBalance';

type Props = {
  bill: WithId<Bill>;
  line: SettleLine;
  onOpenBalance(pair: string): void;
  onClose(): void;
};

/** One share opened into its dishes and payments, with every step that I can take on it. */
export function ShareSheet({ bill, line, onOpenBalance, onClose }: Props) {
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
  const due = balances.filter((balance) => offersOn(balance, uid).next);

  return (
    <Sheet
      title={mine ? 'Your share' : seat.name}
      onClose={onClose}
      footer={
        due.length > 0 ? (
          due.map((balance) => (
            <NextStep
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
          <OfferList
            balance={balance}
            offers={[
              ...offersOn(balance, uid).more,
              ...undoOffers(balance, uid),
            ]}
          />
        </Fragment>
      ))}
      {line.status !== 'payer' && (
        <OfferList offers={offersOnShare(debts, uid)} />
      )}
      {hasGuestPage(line) && !seat.uid && mayActFor(bill, uid, seat) && (
        <GuestLink bill={bill} guest={seat} />
      )}
    </Sheet>
  );
}

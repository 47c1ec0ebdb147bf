import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { findDiner, seatHeldBy } from '@/lib/bills/seats';
import { balancesOf, totalsOf } from '@/lib/ledger/balances';
import type { SettleLine } from '@/lib/ledger/statement';
import { formatPesos, sum } from '@/lib/money';
import { MyDetails } from '../payqr/MyDetails';
import { Lead } from './Lead';
import { disputedAmount, type Standing } from './standing';

const MOVED: Standing = {
  headline: 'In the group settle-up',
  note: 'What was left of this bill joined the group’s other debts. Any transfer that is still open is on Home.',
  tone: 'neutral',
};

function standingAsPayer(
  { debts }: SettleLine,
  lines: SettleLine[],
  uid: string,
): Standing {
  const balances = balancesOf(debts, uid);
  const { youOwe, owedToYou, toConfirm, sent } = totalsOf(balances, uid);
  const disputed = sum(balances.map(disputedAmount));
  const notes = [
    toConfirm > 0 &&
      `${formatPesos(toConfirm)} is marked paid, for you to confirm.`,
    youOwe > 0 && `You have ${formatPesos(youOwe)} to pay back.`,
    disputed > 0 && `Another ${formatPesos(disputed)} is disputed.`,
  ];
  const note = notes.filter(Boolean).join(' ');
  if (owedToYou > 0)
    return { headline: 'Owed to you', amount: owedToYou, note, tone: 'mint' };
  if (youOwe > 0)
    return {
      headline: 'To pay back',
      amount: youOwe,
      note: 'Tap a name below to refund them.',
      tone: 'amber',
    };
  if (disputed > 0)
    return {
      headline: 'Disputed',
      amount: disputed,
      note: 'Reopen the bill to correct it, or tap the name to forgive it.',
      tone: 'neutral',
    };
  if (debts.some(({ open }) => open))
    return {
      headline: 'Waiting to be confirmed',
      amount: Math.max(sent, 0),
      tone: 'sky',
    };
  return lines.some(({ status }) => status === 'moved')
    ? MOVED
    : { headline: 'Everyone is settled', tone: 'mint' };
}

/** After a merge one person can have two lines, and the one that paid says more. */
function lineOf(uid: string, lines: SettleLine[]) {
  const held = lines.filter(({ seat }) => seat.uid === uid);
  return held.find(({ status }) => status === 'payer') ?? held[0];
}

function standingOn(bill: Bill, lines: SettleLine[], uid: string): Standing {
  const mine = lineOf(uid, lines);
  if (mine?.status === 'payer') return standingAsPayer(mine, lines, uid);
  if (mine?.status === 'moved') return MOVED;
  if (mine?.status === 'forgiven')
    return { headline: 'Your share was forgiven', tone: 'mint' };
  if (mine?.status === 'settled')
    return { headline: 'You are settled', amount: mine.share, tone: 'mint' };
  const coverer = findDiner(bill, seatHeldBy(bill, uid)?.coveredBy);
  return {
    headline: 'You have nothing to pay',
    note: coverer
      ? `${coverer.name} pays for you.`
      : mine
        ? undefined
        : 'You have no share in this bill.',
    tone: 'neutral',
  };
}

type Props = { bill: Bill; lines: SettleLine[] };

/** Where I stand on a bill that I paid, or on which I have nothing left to do. */
export function SettleLead({ bill, lines }: Props) {
  const { uid } = useSession();
  const mine = lineOf(uid, lines);
  return (
    <Lead {...standingOn(bill, lines, uid)}>
      <MyDetails debts={mine?.debts ?? []} />
    </Lead>
  );
}

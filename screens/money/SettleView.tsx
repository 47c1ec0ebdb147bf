import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { FailedChanges } from '@/components/FailedChanges';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useFirstRows } from '@/components/ShowMore';
import { Skeleton } from '@/components/Skeleton';
import { useLive } from '@/hooks/useLive';
import { useFailedChanges } from '@/hooks/useQueue';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { billDoc } from '@/lib/bills/refs';
import { runsBill } from '@/lib/bills/seats';
import { billSubtitle } from '@/lib/bills/wording';
import { remindToPay } from '@/lib/guests/reminders';
import { actionsOnBalance } from '@/lib/ledger/actions';
import { balancesOf } from '@/lib/ledger/balances';
import { unconfirmedOn, type Debt } from '@/lib/ledger/debt';
import { debtsOfBill } from '@/lib/ledger/refs';
import {
  describeProgress,
  settleLines,
  type SettleLine,
} from '@/lib/ledger/statement';
import { allOf } from '@/lib/loadable';
import type { WithId } from '@/lib/refs';
import { BillSeatNotes } from '../guests/BillSeatNotes';
import { RemindButton } from '../notices/RemindButton';
import { MyDetails } from '../payqr/MyDetails';
import type { ScreenProps } from '../routes';
import { ShareLinkButton } from '../sharing/links';
import { BalanceLead, WholeBalance } from './BalanceLead';
import { BillExtras } from './BillExtras';
import { NextAction } from './DebtActions';
import { SettleLead } from './SettleLead';
import { SettleRow } from './SettleRow';
import { ShareDetailsSheet } from './ShareDetailsSheet';
import { UnloadedBill } from './UnloadedBill';

const FIRST_LINES = 12;

/** Mine, or one with a payment or dispute for me to answer. These show however long the list is. */
const concernsMe = ({ seat, debts }: SettleLine, uid: string) =>
  seat.uid === uid ||
  debts.some(
    (debt) =>
      debt.openFor.includes(uid) &&
      (debt.disputedBy || unconfirmedOn(debt).length > 0),
  );

/** A bill can turn final a moment before its debts arrive. */
const lacksDebts = ({ share, paid, debts }: SettleLine) =>
  share !== paid && debts.length === 0;

type Props = { bill: WithId<Bill> };

function Settle({ bill, debts }: Props & { debts: Debt[] }) {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const [openedId, setOpenedId] = useState<string>();
  const failures = useFailedChanges(billDoc(bill.id));
  const lines = useMemo(() => settleLines(bill, debts), [bill, debts]);
  const { rows, more } = useFirstRows(lines, FIRST_LINES, (line) =>
    concernsMe(line, uid),
  );
  const opened = lines.find(({ seat }) => seat.id === openedId);
  // Nearly always one. A share can be owed to two payers.
  const mine = balancesOf(
    lines
      .filter(({ seat, status }) => seat.uid === uid && status !== 'payer')
      .flatMap((line) => line.debts.filter(({ open }) => open)),
    uid,
  );
  const only = mine.length === 1 ? mine[0] : undefined;
  const mayRemind =
    runsBill(bill, uid) &&
    lines.some(
      ({ seat, status }) => status === 'owes' && seat.uid && seat.uid !== uid,
    );

  function openBalance(pair: string) {
    setOpenedId(undefined);
    navigate('Balance', { pair });
  }

  const content = (
    <>
      <FailedChanges failures={failures} />
      <BillSeatNotes bill={bill} />
      {bill.state === 'draft' && (
        <Banner
          icon="history"
          message="This bill is being corrected. These are its last final amounts, and whatever is paid now still counts."
        />
      )}
      {mine.length === 0 && <SettleLead bill={bill} lines={lines} />}
      {mine.map((balance) => (
        <Fragment key={balance.pair}>
          <BalanceLead balance={balance}>
            <MyDetails debts={balance.debts} />
            {!only && <NextAction balance={balance} />}
          </BalanceLead>
          <WholeBalance part={balance} onOpen={openBalance} />
        </Fragment>
      ))}
      <Section
        title={describeProgress(lines)}
        action={
          mayRemind && (
            <RemindButton
              command="remindDebts"
              input={{ billId: bill.id }}
              forChat={remindToPay(bill, lines)}
            />
          )
        }
      >
        <View>
          {rows.map((line) => (
            <SettleRow
              key={line.seat.id}
              bill={bill}
              line={line}
              onOpen={() => setOpenedId(line.seat.id)}
            />
          ))}
          {more}
        </View>
      </Section>
      <BillExtras bill={bill} lines={lines} />
    </>
  );

  return (
    <Screen
      title={bill.title}
      subtitle={
        bill.state === 'final' ? billSubtitle(bill, uid) : 'Being corrected'
      }
      actions={<ShareLinkButton bill={bill} />}
      footer={
        only &&
        actionsOnBalance(only, uid).next && <NextAction balance={only} />
      }
    >
      {debts.length === 0 && lines.some(lacksDebts) ? <Skeleton /> : content}
      {opened && (
        <ShareDetailsSheet
          bill={bill}
          line={opened}
          onOpenBalance={openBalance}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </Screen>
  );
}

export function SettleView({ bill }: Props) {
  const debts = useLive(debtsOfBill(bill.id));
  return debts.status === 'ready' ? (
    <Settle bill={bill} debts={debts.data} />
  ) : (
    <UnloadedBill billId={bill.id} title={bill.title} state={debts} />
  );
}

/** A final bill opens on Settle by itself. This is the way there while it is being corrected. */
export function SettleScreen({ route }: ScreenProps<'Settle'>) {
  const { billId } = route.params;
  const loaded = allOf({ bill: useLive(billDoc(billId)) });
  return loaded.status === 'ready' ? (
    <SettleView bill={loaded.data.bill} />
  ) : (
    <UnloadedBill billId={billId} state={loaded} />
  );
}

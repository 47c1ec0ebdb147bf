import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { List, ListRow } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { PageEnd } from '@/components/ShowMore';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { Unloaded } from '@/components/Unloaded';
import { useLive } from '@/hooks/useLive';
import { usePaged } from '@/hooks/usePaged';
import { useSession } from '@/hooks/useSession';
import { actionsOnBalance } from '@/lib/ledger/actions';
import { balancesOf, type Balance } from '@/lib/ledger/balances';
import { billedOn, dueFromPerson, sumOf, type Debt } from '@/lib/ledger/debt';
import { paymentsIn, type Payment } from '@/lib/ledger/payments';
import { debtsOfPair, openDebtsOf } from '@/lib/ledger/refs';
import { formatPesos, sum } from '@/lib/money';
import { MyDetails } from '../payqr/MyDetails';
import type { ScreenProps } from '../routes';
import { BalanceLead, WholeBalance } from './BalanceLead';
import { ActionList, NextAction } from './DebtActions';
import { DebtSheet, whenAndWhere } from './DebtSheet';
import { Figure } from './Figure';
import { describePayment, PaymentSheet } from './PaymentSheet';
import { countedDebts, describeDebts } from './standing';

const PAGE = 9;

/** Two people's open debts, which Home has saved, and a page of their settled ones. */
function usePairDebts(pair: string) {
  const { uid } = useSession();
  const open = useLive(openDebtsOf(uid));
  const history = usePaged((limit) => debtsOfPair(uid, pair, limit), PAGE);
  const current = (open.data ?? []).filter((debt) => debt.pair === pair);
  const debts = [
    ...current,
    ...history.rows.filter(
      (debt) => !debt.open && !current.some(({ id }) => id === debt.id),
    ),
  ];
  // The latest payment may have settled more bills than a page holds.
  if (paymentsIn(debts)[0]?.whole === false) history.showMore?.();
  return { debts, open, history };
}

function figureOf(debt: Debt, { me }: Balance, uid: string) {
  const due = dueFromPerson(debt, me.id);
  const amount = Math.abs(due);
  if (due === 0)
    return {
      amount: Math.abs(
        debt.billId ? billedOn(debt) : sumOf(debt.entries.slice(0, 1)),
      ),
      tone: 'neutral',
      caption: debt.open ? 'marked paid' : 'closed',
    } as const;
  if (debt.disputedBy) return { amount, tone: 'neutral' } as const;
  const own = me.uid === uid;
  return due > 0
    ? ({ amount, tone: 'amber', caption: own ? 'you owe' : 'to pay' } as const)
    : ({
        amount,
        tone: 'mint',
        caption: own ? 'owed to you' : 'to get',
      } as const);
}

/** How debts both ways come to one figure. */
function describeNetting(balance: Balance) {
  const dues = countedDebts(balance).map((debt) =>
    dueFromPerson(debt, balance.me.id),
  );
  const toPay = sum(dues.filter((due) => due > 0));
  const toGet = toPay - sum(dues);
  return (
    toPay > 0 &&
    toGet > 0 &&
    `${formatPesos(toPay)} to pay and ${formatPesos(toGet)} to get are set against each other.`
  );
}

type LedgerProps = {
  balance: Balance;
  payments: Payment[];
  /** Goes under the open bills. */
  children: ReactNode;
};

function BillsAndPayments({ balance, payments, children }: LedgerProps) {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const [openedId, setOpenedId] = useState<string>();
  const close = () => setOpenedId(undefined);
  const debt = balance.debts.find(({ id }) => id === openedId);
  const payment = payments.find(({ id }) => id === openedId);

  const section = (title: string, debts: Debt[], note?: string | false) =>
    debts.length > 0 && (
      <Section title={title}>
        {!!note && (
          <Text variant="secondary" color="muted">
            {note}
          </Text>
        )}
        <List>
          {[...debts].reverse().map((each) => (
            <ListRow
              key={each.id}
              title={each.title}
              hint={
                each.billState === 'correcting'
                  ? 'Being corrected'
                  : whenAndWhere(each)
              }
              trailing={<Figure {...figureOf(each, balance, uid)} />}
              onPress={() => setOpenedId(each.id)}
            />
          ))}
        </List>
      </Section>
    );

  return (
    <>
      {section('Open bills', countedDebts(balance), describeNetting(balance))}
      {children}
      {section('Disputed', balance.disputed)}
      {payments.length > 0 && (
        <Section title="Payments">
          <List>
            {payments.map((each) => {
              const stands = ['marked', 'received'].includes(each.state);
              return (
                <ListRow
                  key={each.id}
                  {...describePayment(each, balance, uid)}
                  color={stands ? undefined : 'muted'}
                  trailing={
                    <Figure
                      amount={each.amount > 0 ? each.amount : undefined}
                      tone={stands ? undefined : 'neutral'}
                    />
                  }
                  onPress={() => setOpenedId(each.id)}
                />
              );
            })}
          </List>
        </Section>
      )}
      {section(
        'Earlier bills',
        balance.debts.filter(({ open }) => !open),
      )}
      {debt && (
        <DebtSheet
          debt={debt}
          onOpenBill={(billId) => navigate('Bill', { billId })}
          onClose={close}
        />
      )}
      {payment && (
        <PaymentSheet payment={payment} balance={balance} onClose={close} />
      )}
    </>
  );
}

/** All that is between me and one person, or with `groupId` that group's part of it. */
export function BalanceScreen({ navigation, route }: ScreenProps<'Balance'>) {
  const { pair, groupId } = route.params;
  const { uid } = useSession();
  const { debts, open, history } = usePairDebts(pair);
  const [balance] = balancesOf(
    debts.filter((debt) => !groupId || debt.groupId === groupId),
    uid,
  );

  if (!balance || open.status !== 'ready') {
    const state = open.status === 'ready' ? history.state : open;
    return (
      <Screen title="Balance">
        {state.status === 'ready' ? (
          <StatePanel
            icon="check-circle-outline"
            title="Nothing to settle"
            message="You have no open bills with this person."
          />
        ) : (
          <Unloaded state={state} what="this balance" />
        )}
      </Screen>
    );
  }

  const { next, more } = actionsOnBalance(balance, uid);
  const actions = <ActionList actions={more} balance={balance} />;
  const confirming = balance.incoming.length > 0;
  // A payment that the page cuts in two would show a wrong amount.
  const cutIds = paymentsIn(debts).flatMap(({ id, whole }) =>
    whole ? [] : id,
  );
  const scope = [
    balance.me.uid !== uid && `With ${balance.me.name}`,
    describeDebts(countedDebts(balance)),
    groupId && balance.debts.at(-1)?.groupName,
  ];
  return (
    <Screen
      title={balance.other.name}
      subtitle={scope.filter(Boolean).join(' · ')}
      footer={next && <NextAction balance={balance} />}
    >
      <BalanceLead balance={balance}>
        {balance.net > 0 && <MyDetails debts={balance.debts} />}
      </BalanceLead>
      {!!groupId && (
        <WholeBalance
          part={balance}
          onOpen={() => navigation.push('Balance', { pair })}
        />
      )}
      {confirming && actions}
      <BillsAndPayments
        balance={balance}
        payments={paymentsIn(balance.debts).filter(
          ({ id }) => !cutIds.includes(id),
        )}
      >
        {!confirming && actions}
      </BillsAndPayments>
      {history.state.status === 'offline' ? (
        <Text variant="secondary" color="muted" centered>
          Any earlier bills show once you are back online.
        </Text>
      ) : (
        <PageEnd paged={history} what="earlier bills" />
      )}
    </Screen>
  );
}

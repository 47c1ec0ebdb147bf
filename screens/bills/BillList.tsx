import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { PageEnd } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { useLive, usePrefetch } from '@/hooks/useLive';
import { usePaged } from '@/hooks/usePaged';
import { useSession } from '@/hooks/useSession';
import { billTotal, type Bill } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import { claimsOf, draftsOf } from '@/lib/bills/refs';
import { describePayers } from '@/lib/bills/wording';
import {
  awaitsSettleUp,
  isOwedBy,
  owingSide,
  type Debt,
} from '@/lib/ledger/debt';
import type { Loadable } from '@/lib/loadable';
import { formatPesos } from '@/lib/money';
import type { QueryRef, WithId } from '@/lib/refs';
import { formatDay } from '@/lib/time';
import type { ColorName } from '@/theme';

type State = [label: string, color: ColorName];

function stateOfDraft(bill: Bill, uid: string): State {
  const { consent, revision, finalizedAt } = bill;
  if (consent?.revision === revision && consent.waitingFor.includes(uid))
    return ['Needs your OK', 'orange'];
  if (finalizedAt) return ['Being corrected', 'sky'];
  return isReadyToClaim(bill) ? ['Claiming', 'orange'] : ['Draft', 'muted'];
}

function stateOfFinal(billId: string, debts: Debt[], uid: string): State {
  const open = debts.filter((debt) => debt.billId === billId);
  if (open.length === 0)
    return awaitsSettleUp(billId, debts)
      ? ['In settle-up', 'sky']
      : ['Settled', 'mint'];
  if (open.some((debt) => isOwedBy(debt, uid) && !debt.disputedBy))
    return ['You owe', 'amber'];
  if (open.some(({ disputedBy }) => disputedBy)) return ['Disputed', 'red'];
  const owing = new Set(
    open.flatMap((debt) => {
      const side = owingSide(debt);
      return side ? debt[side].id : [];
    }),
  );
  return owing.size > 0
    ? [`${owing.size} yet to pay`, 'amber']
    : ['Marked paid', 'sky'];
}

type BillRowProps = {
  bill: WithId<Bill>;
  /** Open debts, this bill's among them. Until they are known, a final bill shows no state. */
  debts?: Debt[];
};

function BillRow({ bill, debts }: BillRowProps) {
  const { navigate } = useNavigation();
  const { uid } = useSession();
  const isDraft = bill.state === 'draft';
  // Saves a copy, so that a draft seen only as a row can be claimed offline.
  usePrefetch(isDraft ? claimsOf(bill.id) : null);
  const state = isDraft
    ? stateOfDraft(bill, uid)
    : debts && stateOfFinal(bill.id, debts, uid);
  const unbrokenDay = formatDay(bill.date).replace(/ /g, '\u00A0');
  return (
    <ListRow
      title={bill.title}
      hint={`${unbrokenDay} · ${describePayers(bill, uid)} paid`}
      trailing={
        <View style={styles.end}>
          <Text variant="strong" figures>
            {formatPesos(billTotal(bill))}
          </Text>
          <Text variant="pill" color={state?.[1]}>
            {state?.[0] ?? '\u00A0'}
          </Text>
        </View>
      }
      onPress={() => navigate('Bill', { billId: bill.id })}
    />
  );
}

type Props = {
  state: Loadable<unknown>;
  rows: WithId<Bill>[];
  /** The open debts that tell each final bill's state. */
  openDebts?: QueryRef<Debt>;
  showMore?: (() => void) | null;
};

export function BillList({ rows, openDebts, ...paged }: Props) {
  const hasFinal = rows.some(({ state }) => state === 'final');
  // Under the bill that is being settled, this list would pay for each payment a second time.
  const [needsDebts, setNeedsDebts] = useState(false);
  if (useIsFocused() && hasFinal && !needsDebts) setNeedsDebts(true);
  const debts = useLive((needsDebts && openDebts) || null).data;
  return (
    <>
      {rows.length > 0 && (
        <List>
          {rows.map((bill) => (
            <BillRow key={bill.id} bill={bill} debts={debts} />
          ))}
        </List>
      )}
      <PageEnd paged={paged} what="the bills" />
    </>
  );
}

export function useDraftBills() {
  const { uid } = useSession();
  return usePaged((limit) => draftsOf(uid, limit), 3);
}

export function DraftBills(drafts: ReturnType<typeof useDraftBills>) {
  if (drafts.rows.length === 0) return null;
  return (
    <Section title="Being split">
      <BillList {...drafts} />
    </Section>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end' },
});

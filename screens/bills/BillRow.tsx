import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/useSession';
import type { Bill } from '@/lib/bills/bill';
import { isReadyToClaim } from '@/lib/bills/claims';
import { claimsOf } from '@/lib/bills/refs';
import { billTotal } from '@/lib/bills/totals';
import { describePayers } from '@/lib/bills/wording';
import { isOwedBy, owingSide, type Debt } from '@/lib/ledger/debt';
import { formatPesos } from '@/lib/money';
import type { WithId } from '@/lib/refs';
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

function stateOfFinal(open: Debt[], uid: string): State {
  if (open.length === 0) return ['Settled', 'mint'];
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

type Props = {
  bill: WithId<Bill>;
  /** Open debts, this bill's among them. Until they are known, a final bill shows no state. */
  debts?: Debt[];
};

export function BillRow({ bill, debts }: Props) {
  const { navigate } = useNavigation();
  const { uid, reads } = useSession();
  const isDraft = bill.state === 'draft';
  // Saves a copy, so that a draft seen only as a row can be claimed offline. A claim redraws nothing here.
  useEffect(
    () => (isDraft ? reads.watch(claimsOf(bill.id), () => {}) : undefined),
    [reads, isDraft, bill.id],
  );
  const open = debts?.filter(({ billId }) => billId === bill.id);
  const state = isDraft
    ? stateOfDraft(bill, uid)
    : open && stateOfFinal(open, uid);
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

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });

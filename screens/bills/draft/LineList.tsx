import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useMemo, useSyncExternalStore, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout';
import { useSession } from '@/hooks/useSession';
import type { BillLine } from '@/lib/bills/bill';
import { viewLine } from '@/lib/bills/lineView';
import { claimsOf } from '@/lib/bills/refs';
import { seatHeldBy } from '@/lib/bills/seats';
import type { Contents } from '@/lib/refs';
import { space } from '@/theme';
import { ClaimingFor, ClaimingHeader } from './ClaimingHeader';
import { DoneButton } from './DraftFooter';
import { BillFacts, BillTotals } from './DraftSummary';
import { LineRow } from './LineRow';
import { EVERYONE, useOpenDraft } from './useDraft';

/** What each uid has written on one line. A row follows this by itself, so a claim redraws that row alone. */
function useClaimsOnLine(billId: string, lineId: string) {
  const { reads } = useSession();
  const ref = useMemo(() => claimsOf(billId), [billId]);
  const asText = useSyncExternalStore(
    useCallback((notify) => reads.watch(ref, notify), [reads, ref]),
    () => {
      const documents = (reads.state(ref).data ?? []) as Contents<typeof ref>;
      return JSON.stringify(
        documents
          .map(({ id, lines }) => [id, lines?.[lineId]])
          .filter(([, written]) => written),
      );
    },
  );
  return useMemo(() => new Map<string, string>(JSON.parse(asText)), [asText]);
}

function LiveLine({ line }: { line: BillLine }) {
  const draft = useOpenDraft({ urgent: true });
  const { bill, diners, dinerId, uid, other, pendingLines } = draft;
  const written = useClaimsOnLine(bill.id, line.id);
  const claimed = draft.withClaims(line, (id) => written.get(id));
  const view = draft.forEveryone
    ? {
        ...viewLine(claimed, diners, EVERYONE, uid),
        ticked: line.id in bill.sharedAt,
        taken: false,
      }
    : viewLine(claimed, diners, dinerId, uid);

  function alert() {
    if (!other && pendingLines?.[line.id]) return 'Pending';
    if (draft.failedLineIds.includes(line.id)) return 'Not saved';
    const by = draft.overruled.find(({ lineId }) => lineId === line.id)?.by;
    return (
      by && `${seatHeldBy(bill, by)?.name ?? 'The organizer'} changed this`
    );
  }

  return (
    <LineRow
      line={view}
      tone={other || draft.forEveryone ? 'sky' : 'orange'}
      alert={alert()}
      highlighted={draft.highlighting && view.unclaimedUnits > 0}
      onClaim={draft.setClaim}
    />
  );
}

function ListEnd() {
  const { bill, runs } = useOpenDraft();
  return (
    <Column style={styles.end}>
      <BillTotals bill={bill} />
      <BillFacts />
      {runs && bill.peopleIds.length > 1 && <DoneButton kind="quiet" />}
    </Column>
  );
}

const renderLine: ListRenderItem<BillLine> = ({ item }) => (
  <LiveLine line={item} />
);

type Props = { lines: BillLine[]; ref: Ref<FlashListRef<BillLine>> };

export function LineList({ lines, ref }: Props) {
  return (
    <>
      <ClaimingFor />
      <FlashList
        ref={ref}
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={renderLine}
        ListHeaderComponent={ClaimingHeader}
        ListFooterComponent={ListEnd}
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  end: { paddingVertical: space.lg },
});

import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/Layout';
import type { BillLine } from '@/lib/bills/bill';
import { viewLine } from '@/lib/bills/lineView';
import { seatHeldBy } from '@/lib/bills/seats';
import { space } from '@/theme';
import { BillFacts } from './BillFacts';
import { BillTotals } from './BillTotals';
import { ClaimingFor } from './ClaimingFor';
import { ClaimingHeader } from './ClaimingHeader';
import { DoneButton } from './DoneButton';
import { LineRow } from './LineRow';
import { useOpenDraft } from './openDraft';
import { useClaimsOnLine } from './useClaimsOnLine';
import { EVERYONE } from './useDraft';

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
      pointedOut={draft.pointingOut && view.unclaimedUnits > 0}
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

const styles = StyleSheet.create({ end: { paddingVertical: space.lg } });

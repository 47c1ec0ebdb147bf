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
import { space } from '@/theme';
import { BillTotals } from './BillTotals';
import { ClaimingFor } from './ClaimingFor';
import { ClaimingHeader } from './ClaimingHeader';
import { DoneButton } from './DoneButton';
import { LineCard } from './LineCard';
import { useOpenDraft } from './openDraft';

function LiveLine({ index }: { index: number }) {
  const {
    table,
    uid,
    dinerId,
    runs,
    pendingLines,
    pointingOut,
    setClaim,
    change,
  } = useOpenDraft({ urgent: true });
  const line = table.items[index];
  if (!line) return null;
  const view = viewLine(line, table.diners, dinerId, uid);
  return (
    <LineCard
      line={view}
      pending={dinerId === uid && !!pendingLines?.[line.id]?.claim}
      pointedOut={pointingOut && view.unclaimed}
      onClaim={setClaim}
      onChange={runs ? change : null}
    />
  );
}

function ListEnd() {
  const { bill, runs } = useOpenDraft();
  return (
    <Column style={styles.end}>
      <BillTotals bill={bill} />
      {runs && <DoneButton kind="quiet" />}
    </Column>
  );
}

const renderLine: ListRenderItem<BillLine> = ({ index }) => (
  <LiveLine index={index} />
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

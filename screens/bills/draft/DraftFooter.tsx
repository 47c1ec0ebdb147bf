import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FailedChanges } from '@/components/FailedChanges';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { readClaim } from '@/lib/bills/claims';
import { checkBill } from '@/lib/bills/preview';
import { findDiner } from '@/lib/bills/seats';
import { runningTotal } from '@/lib/bills/split';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { BlockerStrip } from './BlockerStrip';
import { DoneButton } from './DoneButton';
import { useOpenDraft, useTable, type OpenDraft } from './openDraft';

function captionOf({ bill, dinerId, other, pendingLines }: OpenDraft): string {
  const diner = findDiner(bill, dinerId);
  const coverer = findDiner(bill, diner?.coveredBy);
  if (pendingLines) {
    const { length } = Object.values(pendingLines).filter(
      (written) => readClaim(written, bill)?.claim,
    );
    return `${length > 0 ? countOf(length, 'claim') : 'Change'} pending`;
  }
  if (other) return `Total for ${other.name}`;
  if (!diner) return 'You are not on this bill';
  if (diner.treated) return 'You are treated';
  return coverer ? `${coverer.name} pays for you` : 'Your total, with charges';
}

export function DraftFooter() {
  const draft = useOpenDraft();
  const { bill, runs, dinerId, showSheet } = draft;
  const table = useTable(draft);
  const [blocker] = runs ? checkBill(bill, table).blockers : [];
  return (
    <>
      <FailedChanges failures={draft.failures} />
      {blocker && <BlockerStrip blocker={blocker} table={table} />}
      <Row>
        <Touchable style={styles.total} onPress={() => showSheet('breakdown')}>
          <Text
            variant="pill"
            color={draft.pendingLines ? 'amber' : 'muted'}
            numberOfLines={1}
          >
            {captionOf(draft)}
          </Text>
          <Row gap="xs">
            <Text variant="title" figures testID="running-total">
              {formatPesos(runningTotal(table, dinerId))}
            </Text>
            <Icon name="expand-less" />
          </Row>
        </Touchable>
        {runs ? (
          <Button
            label="Finalize"
            disabled={!!blocker}
            style={styles.action}
            onPress={() => showSheet('preview')}
          />
        ) : (
          bill.mode === 'itemized' && <DoneButton kind="solid" />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1 },
  action: { minWidth: 124 },
});

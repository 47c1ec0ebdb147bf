import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { findDiner } from '@/lib/bills/bill';
import { runningTotal, splitBill } from '@/lib/bills/split';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { Blocker } from './Blocker';
import { DoneButton } from './DoneButton';
import { useOpenDraft } from './openDraft';

function RunningTotal() {
  const { bill, table, dinerId, other, pendingLines, showSheet } =
    useOpenDraft();
  const diner = findDiner(bill, dinerId);
  const coverer = findDiner(bill, diner?.coveredBy);

  function caption() {
    const claims = Object.values(pendingLines ?? {}).filter(
      (own) => own?.claim,
    );
    if (pendingLines)
      return `${claims.length > 0 ? countOf(claims.length, 'claim') : 'Change'} pending`;
    if (other) return `Total for ${other.name}`;
    if (!diner)
      return bill.mode === 'equal'
        ? 'You are not on this bill'
        : 'Claim a line to join';
    if (diner.treated) return 'You are treated';
    return coverer ? `Covered by ${coverer.name}` : 'Your total, with charges';
  }

  return (
    <Touchable style={styles.total} onPress={() => showSheet('breakdown')}>
      <Text
        variant="pill"
        color={pendingLines ? 'amber' : 'muted'}
        numberOfLines={1}
      >
        {caption()}
      </Text>
      <Row gap="xs">
        <Text variant="title" figures testID="running-total">
          {formatPesos(runningTotal(table, dinerId))}
        </Text>
        <Icon name="expand-less" />
      </Row>
    </Touchable>
  );
}

export function DraftFooter() {
  const { table, runs, showSheet } = useOpenDraft();
  const split = runs ? splitBill(table) : null;
  const problems = split && 'problems' in split ? split.problems : [];
  return (
    <>
      {problems.map((problem) => (
        <Blocker key={problem} problem={problem} />
      ))}
      <Row>
        <RunningTotal />
        {runs ? (
          <Button
            label="Finalize"
            disabled={problems.length > 0}
            style={styles.action}
            onPress={() => showSheet('preview')}
          />
        ) : (
          table.mode === 'itemized' && <DoneButton kind="solid" />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1 },
  action: { minWidth: 124 },
});

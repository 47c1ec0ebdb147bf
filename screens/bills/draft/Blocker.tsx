import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Problem } from '@/lib/bills/split';
import { isOverclaimed, isUnclaimed } from '@/lib/bills/table';
import { describeProblem } from '@/lib/bills/wording';
import { countOf } from '@/lib/text';
import { colors, radius, space, tones } from '@/theme';
import { toastUndo } from '@/utils/toasts';
import { useOpenDraft } from './openDraft';

/** One thing that blocks Finalize. A tap goes to where it is put right. */
export function Blocker({ problem }: { problem: Problem }) {
  const { table, change, showLine, showSheet, openEditor } = useOpenDraft();

  function jump() {
    if (problem === 'subtotal-gap' || problem === 'negative-total')
      return openEditor();
    if (problem === 'nobody-pays' || problem === 'cover-circle')
      return showSheet(table.diners.length > 0 ? 'whoPays' : 'diners');
    const line = table.items.find(
      problem === 'unclaimed' ? isUnclaimed : isOverclaimed,
    );
    if (line) showLine(line.id);
  }

  async function splitTheRest() {
    const lineIds = table.items.filter(isUnclaimed).map(({ id }) => id);
    const share = (on: boolean) => change({ kind: 'shareRest', lineIds, on });
    if (await share(true))
      toastUndo(
        `${countOf(lineIds.length, 'item')} split among all.`,
        () => void share(false),
      );
  }

  return (
    <Row gap="none" style={styles.strip}>
      <Touchable style={styles.jump} onPress={jump}>
        <Text variant="label" style={styles.words}>
          {describeProblem(problem, table)}
        </Text>
        <Icon name="chevron-right" color={colors.amber} />
      </Touchable>
      {problem === 'unclaimed' && (
        <Button kind="link" label="Split the rest" onPress={splitTheRest} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: radius.input, backgroundColor: tones.amber.fill },
  jump: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: space.md,
  },
  words: { color: tones.amber.label },
});

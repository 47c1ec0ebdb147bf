import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Blocker } from '@/lib/bills/preview';
import { isOverclaimed, isUnclaimed, type Table } from '@/lib/bills/table';
import { countOf } from '@/lib/text';
import { colors, radius, space, tones } from '@/theme';
import { toastUndo } from '@/utils/toasts';
import { useOpenDraft } from './openDraft';

type Props = { blocker: Blocker; table: Table };

/** The next thing that blocks Finalize. A tap goes to where it is put right. */
export function BlockerStrip({ blocker: { kind, message }, table }: Props) {
  const { change, showLine, showSheet, openEditor } = useOpenDraft();

  function showFirst(isWrong: typeof isUnclaimed) {
    const line = table.items.find(isWrong);
    if (line) showLine(line.id);
  }

  const showDiners = () =>
    showSheet(table.diners.length > 0 ? 'table' : 'diners');
  const remedies: Record<Blocker['kind'], () => void> = {
    unclaimed: () => showFirst(isUnclaimed),
    overclaimed: () => showFirst(isOverclaimed),
    'subtotal-gap': openEditor,
    'negative-total': openEditor,
    'no-amount': openEditor,
    'nobody-pays': showDiners,
    'cover-circle': showDiners,
    'unnamed-discount': showDiners,
    'paid-by': () => showSheet('paidBy'),
  };

  function splitTheRest() {
    const lineIds = table.items.filter(isUnclaimed).map(({ id }) => id);
    const share = (on: boolean) => change({ kind: 'everyone', lineIds, on });
    if (share(true))
      toastUndo(`${countOf(lineIds.length, 'item')} split among all.`, () =>
        share(false),
      );
  }

  return (
    <Row gap="none" style={styles.strip}>
      <Touchable style={styles.jump} onPress={() => remedies[kind]()}>
        <Text variant="label" style={styles.words}>
          {message}
        </Text>
        <Icon name="chevron-right" color={colors.amber} />
      </Touchable>
      {kind === 'unclaimed' && (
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

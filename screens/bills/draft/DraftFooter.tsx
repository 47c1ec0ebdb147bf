import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FailedChanges } from '@/components/FailedChanges';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import {
  isOverclaimed,
  isUnclaimed,
  readClaim,
  type ClaimedBill,
} from '@/lib/bills/claims';
import { checkBill, type Blocker } from '@/lib/bills/preview';
import { findDiner } from '@/lib/bills/seats';
import { runningTotal } from '@/lib/bills/split';
import { formatPesos } from '@/lib/money';
import { countOf } from '@/lib/text';
import { colors, radius, space, tones } from '@/theme';
import { toastUndo } from '@/utils/toasts';
import { useOpenDraft, useClaimedBill, type OpenDraft } from './useDraft';

type BlockerStripProps = { blocker: Blocker; claimed: ClaimedBill };

/** The next thing that blocks Finalize. A tap goes to where it is put right. */
function BlockerStrip({
  blocker: { kind, message },
  claimed,
}: BlockerStripProps) {
  const { change, showLine, showSheet, openEditor } = useOpenDraft();

  function showFirst(isWrong: typeof isUnclaimed) {
    const line = claimed.items.find(isWrong);
    if (line) showLine(line.id);
  }

  const showDiners = () =>
    showSheet(claimed.diners.length > 0 ? 'table' : 'diners');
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
    const lineIds = claimed.items.filter(isUnclaimed).map(({ id }) => id);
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

/** Says that I have finished claiming or, if I am not a diner, that I am one. */
export function DoneButton({ kind }: { kind: 'solid' | 'quiet' }) {
  const { bill, uid, myId, doneIds, setDone, change } = useOpenDraft();
  if (!findDiner(bill, myId))
    return (
      <Button
        kind={kind}
        label="I was there"
        onPress={() => change({ kind: 'addMember', uid })}
      />
    );
  return doneIds.includes(uid) ? (
    <Button
      kind="tinted"
      tone="mint"
      icon="check"
      label="All done"
      accessibilityHint="Says that you are still claiming"
      onPress={() => setDone(false)}
    />
  ) : (
    <Button kind={kind} label="I’m done" onPress={() => setDone(true)} />
  );
}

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
  const claimed = useClaimedBill(draft);
  const [blocker] = runs ? checkBill(bill, claimed).blockers : [];
  return (
    <>
      <FailedChanges failures={draft.failures} />
      {blocker && <BlockerStrip blocker={blocker} claimed={claimed} />}
      <Row>
        <Touchable style={styles.total} onPress={() => showSheet('breakdown')}>
          <Text
            variant="pill"
            color={draft.pendingLines ? 'amber' : 'muted'}
            numberOfLines={2}
          >
            {captionOf(draft)}
          </Text>
          <Row gap="xs">
            <Text variant="title" figures testID="running-total">
              {formatPesos(runningTotal(claimed, dinerId))}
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
  strip: { borderRadius: radius.input, backgroundColor: tones.amber.fill },
  jump: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: space.md,
  },
  words: { color: tones.amber.label },
  total: { flex: 1 },
  action: { minWidth: 124 },
});

import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { showMenu } from '@/components/Dialogs';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { styleSchema } from '@/lib/bills/bill';
import { stillClaiming } from '@/lib/bills/claims';
import { shortName, STYLE_WORDS } from '@/lib/bills/wording';
import { space } from '@/theme';
import { DraftNotes } from './DraftNotes';
import { useOpenDraft, type OpenDraft } from './openDraft';

function instruction({ bill, diners, other, forEveryone }: OpenDraft): string {
  if (forEveryone) return 'Tap what everyone shared';
  const who = other ? shortName(other.name, diners) : 'you';
  return bill.style === 'own'
    ? `Tap what ${who} had`
    : `Untick what ${who} skipped`;
}

const chooseStyle = ({ bill, change }: OpenDraft) =>
  showMenu(
    'How did you eat?',
    styleSchema.options.map((style) => ({
      ...STYLE_WORDS[style],
      icon:
        style === bill.style
          ? 'radio-button-checked'
          : 'radio-button-unchecked',
      onPress: () => change({ kind: 'style', style }),
    })),
  );

export function ClaimingHeader() {
  const draft = useOpenDraft();
  const { bill, claims, runs } = draft;
  const claimers = stillClaiming(bill, []).length;
  const done = claimers - stillClaiming(bill, claims).length;
  const words = (
    <>
      <Text variant="heading" numberOfLines={2}>
        {instruction(draft)}
      </Text>
      <Row gap="none">
        <Text variant="pill" color="muted">
          {STYLE_WORDS[bill.style].label}
        </Text>
        {runs && <Icon name="expand-more" size={18} />}
      </Row>
    </>
  );

  return (
    <Column gap="sm" style={styles.header}>
      <DraftNotes />
      <Row gap="none">
        {runs ? (
          <Touchable style={styles.words} onPress={() => chooseStyle(draft)}>
            {words}
          </Touchable>
        ) : (
          <Column gap="none" grow>
            {words}
          </Column>
        )}
        <Button
          kind="link"
          icon="group"
          label={claimers > 1 ? `${done} of ${claimers} done` : 'Diners'}
          style={styles.done}
          onPress={() => draft.showSheet('table')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  words: { flex: 1 },
  done: { paddingRight: 0, paddingLeft: space.sm },
});

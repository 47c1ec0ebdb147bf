import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { showMenu } from '@/components/Dialogs';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { styleSchema, type Seat } from '@/lib/bills/bill';
import { stillClaiming } from '@/lib/bills/claims';
import { findSeat } from '@/lib/bills/seats';
import { shortName, STYLE_WORDS } from '@/lib/bills/wording';
import { space } from '@/theme';
import { Face, FaceRow } from '../people/Face';
import { DraftNotes } from './DraftSummary';
import { EVERYONE, useOpenDraft, type OpenDraft } from './useDraft';

/** The faces of those whom I may claim for. Taps on the lines count for the one that is ringed. */
export function ClaimingFor() {
  const draft = useOpenDraft();
  const { bill, diners, uid, myId, runs, doneIds, claimFor } = draft;
  const chosenId = draft.forEveryone ? EVERYONE : draft.dinerId;
  const others = diners.filter(
    ({ id, hostId }) => id !== myId && (runs || hostId === uid),
  );
  if (!runs && others.length === 0) return null;

  const face = (seat: Seat, caption = shortName(seat.name, diners)) => (
    <Face
      key={seat.id}
      id={seat.id}
      name={seat.name}
      role="radio"
      caption={caption}
      uid={seat.uid}
      label={seat.id === myId ? caption : undefined}
      icon={seat.id === EVERYONE ? 'groups' : undefined}
      chosen={seat.id === chosenId}
      done={doneIds.some((id) => id === seat.uid)}
      onPress={claimFor}
    />
  );

  return (
    <Row gap="xs" style={styles.strip}>
      <FaceRow label="Claim for">
        {face(findSeat(bill, myId) ?? { id: myId, name: 'You', uid }, 'You')}
        {runs &&
          bill.style === 'own' &&
          face({ id: EVERYONE, name: 'Everyone', uid: null })}
        {/* Those with no phone of their own come first. */}
        {others.filter((diner) => !diner.uid).map((diner) => face(diner))}
        {others.filter((diner) => diner.uid).map((diner) => face(diner))}
      </FaceRow>
      {runs && (
        <IconButton
          filled
          icon="person-add"
          label="Add or remove diners"
          onPress={() => draft.showSheet('diners')}
        />
      )}
    </Row>
  );
}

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
  strip: { alignItems: 'flex-start', paddingBottom: space.sm },
  header: { paddingBottom: space.sm },
  words: { flex: 1 },
  done: { paddingRight: 0, paddingLeft: space.sm },
});

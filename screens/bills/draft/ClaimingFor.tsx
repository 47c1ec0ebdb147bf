import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import type { Seat } from '@/lib/bills/bill';
import { findSeat } from '@/lib/bills/seats';
import { shortName } from '@/lib/bills/wording';
import { space } from '@/theme';
import { Face, FaceRow } from '../Face';
import { useOpenDraft } from './openDraft';
import { EVERYONE } from './useDraft';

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
      label={seat.id === myId ? caption : seat.name}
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

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start', paddingBottom: space.sm },
});

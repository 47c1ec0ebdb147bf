import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { List, SwitchRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { logError } from '@/lib/log';
import {
  mayUseCamera,
  pickPhotos,
  recoverPhotos,
  type PhotoSource,
  type PickedPhoto,
} from '@/services/photoPicker';
import { colors, radius } from '@/theme';
import { describeError } from '@/utils/describeError';
import { wakeScanner } from './scan';

/** Hands over the photos that were being taken for `purpose` when Android closed the app. */
export function useRecoveredPhotos(
  purpose: string,
  onRecovered: (photos: PickedPhoto[]) => void,
): void {
  const handOver = useEffectEvent(onRecovered);
  useEffect(() => {
    recoverPhotos(purpose).then(
      (photos) => photos.length > 0 && handOver(photos),
      (error) => logError('Could not recover a photo', error),
    );
  }, [purpose]);
}

export function PickedPhotos({ photos }: { photos: PickedPhoto[] }) {
  return (
    <Row centered gap="md">
      {photos.map(({ uri }, index) => (
        <Image
          key={uri}
          source={uri}
          accessibilityLabel={`Photo ${index + 1} of the receipt`}
          cachePolicy="none"
          style={styles.photo}
        />
      ))}
    </Row>
  );
}

export const SCAN_TITLE = 'Scan the receipt';

const ADVICE = {
  whole: 'Lay it flat, and fill the picture from the shop’s name to the total.',
  top: 'First the top half, from the shop’s name down.',
  bottom:
    'Now the bottom half, down to the total. Start a few lines above where the first photo ends.',
};

type Props = {
  /** As `pickPhotos` takes it. */
  purpose: string;
  cameraDenied?: boolean;
  onPicked(photos: PickedPhoto[]): void;
  /** Offers to go on with no photo. */
  onSkip?(): void;
  onClose(): void;
};

/** Gets one photo of a receipt, or two of a long one. */
export function PhotoSourceSheet({
  purpose,
  onPicked,
  onSkip,
  onClose,
  ...props
}: Props) {
  const online = useOnline();
  const [inHalves, setInHalves] = useState(false);
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [cameraDenied, setCameraDenied] = useState(props.cameraDenied);
  const [problem, setProblem] = useState<string | null>(null);
  const wanted = inHalves ? 2 : 1;
  const halfway = photos.length > 0;
  useEffect(wakeScanner, [online]);
  useRecoveredPhotos(purpose, onPicked);

  async function addPhoto(source: PhotoSource) {
    setProblem(null);
    try {
      if (source === 'camera' && !(await mayUseCamera()))
        return setCameraDenied(true);
      const all = [
        ...photos,
        ...(await pickPhotos(source, wanted - photos.length, purpose)),
      ];
      (all.length === wanted ? onPicked : setPhotos)(all);
    } catch (error) {
      setProblem(describeError(error));
    }
  }

  const skip = onSkip && (
    <Button
      kind="link"
      icon="keyboard"
      label="Type the lines instead"
      onPress={onSkip}
    />
  );

  if (!online) {
    return (
      <Sheet title={SCAN_TITLE} onClose={onClose} footer={skip}>
        <StatePanel
          icon="cloud-off"
          title="Needs connection"
          message="Take a photo with your camera app now, and choose it here once you are back online."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={SCAN_TITLE}
      onClose={onClose}
      footer={
        <>
          {!cameraDenied && (
            <Button
              icon="photo-camera"
              label="Take a photo"
              onPress={() => addPhoto('camera')}
            />
          )}
          <Button
            kind={cameraDenied ? 'solid' : 'quiet'}
            icon="photo-library"
            label="Choose from library"
            onPress={() => addPhoto('library')}
          />
          {halfway ? (
            <Button
              kind="link"
              label="Start over"
              onPress={() => setPhotos([])}
            />
          ) : (
            skip
          )}
        </>
      }
    >
      {problem && <Banner tone="red" message={problem} />}
      {cameraDenied && (
        <Banner
          tone="amber"
          icon="no-photography"
          message="Camera access is off. Choose a photo from your library, or allow the camera in Settings."
        />
      )}
      {halfway && <PickedPhotos photos={photos} />}
      <Text color="muted" aria-live="polite">
        {ADVICE[halfway ? 'bottom' : inHalves ? 'top' : 'whole']}
      </Text>
      {!halfway && (
        <List>
          <SwitchRow
            icon="receipt-long"
            title="Long receipt"
            hint="Take it as two photos"
            value={inHalves}
            onChange={setInHalves}
          />
        </List>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 120,
    height: 160,
    borderRadius: radius.input,
    backgroundColor: colors.skeleton,
  },
});

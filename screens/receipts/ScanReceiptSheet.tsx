import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { List, SwitchRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { StatePanel } from '@/components/StatePanel';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import {
  mayUseCamera,
  pickPhotos,
  type PickedPhoto,
} from '@/services/photoPicker';
import { describeError } from '@/utils/describeError';
import { PickedPhotos } from './PickedPhotos';
import { ScanProgress } from './ScanProgress';
import { useScan } from './useScan';

const TITLE = 'Scan the receipt';

const ADVICE = {
  whole: 'Lay it flat, and fill the picture from the first item to the total.',
  top: 'First the top half, from above the first item.',
  bottom:
    'Now the bottom half, down to the total. Start a few lines above where the first photo ends.',
};

type Props = {
  billId: string;
  onClose(): void;
  /** The scan has ended. `problem` says why it put no lines on the bill. */
  onDone(problem: string | null): void;
};

export function ScanReceiptSheet({ billId, onClose, onDone }: Props) {
  const online = useOnline();
  const scan = useScan(billId, onDone);
  const [inHalves, setInHalves] = useState(false);
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [cameraDenied, setCameraDenied] = useState(false);
  const wanted = inHalves ? 2 : 1;
  const halfway = photos.length > 0;

  async function addPhoto(source: 'camera' | 'library') {
    try {
      if (source === 'camera' && !(await mayUseCamera()))
        return setCameraDenied(true);
      const all = [
        ...photos,
        ...(await pickPhotos(source, wanted - photos.length)),
      ];
      setPhotos(all);
      if (all.length === wanted) await scan.start(all);
    } catch (error) {
      onDone(describeError(error));
    }
  }

  function startOver() {
    scan.cancel();
    setPhotos([]);
  }

  if (scan.step) {
    return (
      <Sheet
        title={TITLE}
        onClose={() => {
          scan.cancel();
          onClose();
        }}
        footer={<Button kind="quiet" label="Cancel" onPress={startOver} />}
      >
        <PickedPhotos photos={photos} />
        <ScanProgress step={scan.step} />
      </Sheet>
    );
  }

  if (!online) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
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
      title={TITLE}
      onClose={onClose}
      footer={
        <>
          {!cameraDenied && (
            <Button
              icon="photo-camera"
              label="Take a photo"
              disabled={!scan.ready}
              onPress={() => addPhoto('camera')}
            />
          )}
          <Button
            kind={cameraDenied ? 'solid' : 'quiet'}
            icon="photo-library"
            label="Choose from library"
            disabled={!scan.ready}
            onPress={() => addPhoto('library')}
          />
          {halfway && (
            <Button kind="link" label="Start over" onPress={startOver} />
          )}
        </>
      }
    >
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

import { useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import {
  mayUseCamera,
  pickPhotos,
  type PhotoSource,
  type PickedPhoto,
} from '@/services/photoPicker';
import { toastError } from '@/utils/toasts';
import { PhotoSourceSheet, useRecoveredPhotos } from './PhotoSourceSheet';
import { startScan, wakeScanner } from './scan';

const PURPOSE = 'newBill';

/**
 * Starts a scan before there is a bill. `open` goes straight to the camera or
 * the library, and `choose` first offers both, and two photos for a long
 * receipt. The screen renders `sheet`.
 */
export function useReceiptCamera(onTaken: () => void) {
  const online = useOnline();
  const [asking, setAsking] = useState<{ cameraDenied?: true } | null>(null);
  const choose = () => setAsking({});

  function take(photos: PickedPhoto[]) {
    setAsking(null);
    startScan(photos);
    onTaken();
  }
  useRecoveredPhotos(PURPOSE, take);

  async function open(source: PhotoSource) {
    if (!online) return choose();
    wakeScanner();
    try {
      if (source === 'camera' && !(await mayUseCamera()))
        return setAsking({ cameraDenied: true });
      const photos = await pickPhotos(source, 1, PURPOSE);
      if (photos.length > 0) take(photos);
    } catch (error) {
      toastError(error);
    }
  }

  const sheet = asking && (
    <PhotoSourceSheet
      {...asking}
      purpose={PURPOSE}
      onPicked={take}
      onClose={() => setAsking(null)}
    />
  );
  return { open, choose, sheet };
}

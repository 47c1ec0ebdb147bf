import { useState } from 'react';
import { useOnline } from '@/hooks/useOnline';
import {
  mayUseCamera,
  pickPhotos,
  type PickedPhoto,
} from '@/services/photoPicker';
import { toastError } from '@/utils/toasts';
import { PhotoSourceSheet, useRecoveredPhotos } from './PhotoSourceSheet';
import { dropScan, startScan, wakeScanner } from './scan';

const PURPOSE = 'newBill';

/**
 * Starts a scan before there is a bill. `open` goes straight to the camera. `choose` also offers
 * the library, two photos for a long receipt and, with `onSkip`, no photo. The screen renders `sheet`.
 */
export function useReceiptCamera(onTaken?: () => void, onSkip?: () => void) {
  const online = useOnline();
  const [asking, setAsking] = useState<{ cameraDenied?: true } | null>(null);
  const choose = () => setAsking({});

  function take(photos: PickedPhoto[]) {
    setAsking(null);
    startScan(photos);
    onTaken?.();
  }
  useRecoveredPhotos(PURPOSE, take);

  function skip() {
    setAsking(null);
    dropScan();
    onSkip?.();
  }

  async function open() {
    if (!online) return choose();
    wakeScanner();
    try {
      if (!(await mayUseCamera())) return setAsking({ cameraDenied: true });
      const photos = await pickPhotos('camera', 1, PURPOSE);
      if (photos.length > 0) take(photos);
      // Whoever backs out may have a screenshot, or no receipt at all.
      else choose();
    } catch (error) {
      toastError(error);
    }
  }

  const sheet = asking && (
    <PhotoSourceSheet
      {...asking}
      purpose={PURPOSE}
      onPicked={take}
      onSkip={onSkip && skip}
      onClose={() => setAsking(null)}
    />
  );
  return { open, choose, sheet };
}

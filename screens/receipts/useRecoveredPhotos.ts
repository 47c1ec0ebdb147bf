import { useEffect, useEffectEvent } from 'react';
import { logError } from '@/lib/log';
import { recoverPhotos, type PickedPhoto } from '@/services/photoPicker';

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

import { useState } from 'react';
import { showMenu } from '@/components/Dialogs';
import { sendCommand } from '@/services/commands';
import { mayUseCamera, pickPhotos, shrinkPhoto } from '@/services/photoPicker';
import { describeError } from '@/utils/describeError';

const LONGEST_SIDE = 1280;

/** Sends each photo as soon as it is picked, so that a draft need hold only their ids. */
export function usePhotoUploads(onAdded: (photoId: string) => void) {
  const [waiting, setWaiting] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const showProblem = (error: unknown) => setProblem(describeError(error));

  async function addFrom(source: 'camera' | 'library', most: number) {
    setProblem(null);
    const picked = await pickPhotos(source, most);
    setWaiting((count) => count + picked.length);
    for (const each of picked) {
      await shrinkPhoto(each, LONGEST_SIDE)
        .then((photo) => sendCommand('addReviewPhoto', { photo }))
        .then(({ photoId }) => onAdded(photoId), showProblem);
      setWaiting((count) => count - 1);
    }
  }

  const choose = (most: number, cameraAllowed = true): Promise<void> =>
    showMenu(cameraAllowed ? 'Add photos' : 'The camera is not allowed', [
      {
        label: 'Choose from library',
        icon: 'photo-library',
        onPress: () => addFrom('library', most).catch(showProblem),
      },
      cameraAllowed && {
        label: 'Take a photo',
        icon: 'photo-camera',
        onPress: async () =>
          (await mayUseCamera())
            ? addFrom('camera', 1).catch(showProblem)
            : choose(most, false),
      },
    ]);

  return { choose, waiting, problem };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { z } from 'zod/v3';
import { showMenu } from '@/components/Dialogs';
import { useSavedState } from '@/hooks/useSavedState';
import { sendCommand } from '@/services/commands';
import { mayUseCamera, pickPhotos, shrinkPhoto } from '@/services/photoPicker';
import { describeError } from '@/utils/describeError';

const LONGEST_SIDE = 1280;

const sentSchema = z.array(z.string());

/** Sends each photo as soon as it is picked, so that a draft need hold only their ids. */
export function usePhotoUploads(
  subjectId: string,
  onAdded: (photoIds: string[]) => void,
) {
  const [waiting, setWaiting] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const showProblem = (error: unknown) => setProblem(describeError(error));

  // By way of the device, since the form may be closed by the time that a photo is sent.
  const [sent, setSent] = useSavedState(`sent-photos:${subjectId}`, sentSchema);
  const handOver = useEffectEvent(onAdded);
  useEffect(() => {
    if (!sent) return;
    handOver(sent);
    setSent(null);
  }, [sent, setSent]);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function addFrom(source: 'camera' | 'library', most: number) {
    setProblem(null);
    const picked = await pickPhotos(source, most);
    setWaiting((count) => count + picked.length);
    let unseen: string[] = [];
    for (const each of picked) {
      await shrinkPhoto(each, LONGEST_SIDE)
        .then((photo) => sendCommand('addReviewPhoto', { photo }))
        .then(({ photoId }) => {
          setSent([...unseen, photoId]);
          if (!isOpen.current) unseen = [...unseen, photoId];
        }, showProblem);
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

import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { logError } from '@/lib/log';
import { refuse } from '@/lib/refusal';
import { encodeSmaller } from './photoEncoder';
import { storage } from './storage';

export type PickedPhoto = Pick<
  ImagePicker.ImagePickerAsset,
  'uri' | 'width' | 'height' | 'mimeType'
>;

export type PhotoSource = 'camera' | 'library';

const PURPOSE_KEY = 'photoPurpose';

export const mayUseCamera = async () =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

const FAILURES = {
  camera: 'The camera could not take a photo. Choose one from your library.',
  library:
    'That photo could not be read. If it is kept in the cloud, download it first, or choose another.',
};

function explainFailure(source: PhotoSource, { message }: Error): never {
  // A browser's file dialog can be made to offer any file, and the picker then throws.
  if (!message.startsWith('Unsupported file type'))
    refuse('unavailable', FAILURES[source]);
  return refuse(
    'invalid-argument',
    message.includes('/pdf')
      ? 'That file is a PDF. Take a screenshot of it, and choose that.'
      : 'That file is not a photo. Choose a photo or a screenshot.',
  );
}

/** Empty when the person backs out. `purpose` is the name by which `recoverPhotos` finds them. */
export async function pickPhotos(
  source: PhotoSource,
  most = 1,
  purpose = '',
): Promise<PickedPhoto[]> {
  if (Platform.OS === 'android')
    await storage
      .setItem(PURPOSE_KEY, purpose)
      .catch((error) => logError('Could not note what a photo is for', error));
  const { assets } = await (
    source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        })
  ).catch((error) => explainFailure(source, error));
  return (assets ?? []).slice(0, most);
}

/** Android may close the app behind the camera. This gives the photo that was taken meanwhile, once. */
export async function recoverPhotos(purpose: string): Promise<PickedPhoto[]> {
  if (Platform.OS !== 'android') return [];
  if ((await storage.getItem(PURPOSE_KEY)) !== purpose) return [];
  const pending = await ImagePicker.getPendingResultAsync();
  return (pending && 'assets' in pending && pending.assets) || [];
}

/** An upright photo in base64, small enough to send on mobile data. HEIC is converted. */
export const shrinkPhoto = (
  photo: Pick<PickedPhoto, 'uri' | 'mimeType'>,
  longestSide: number,
  quality = 0.8,
): Promise<string> =>
  encodeSmaller(photo, longestSide, quality).catch(() =>
    refuse(
      'invalid-argument',
      'That file is damaged, or is not a photo that this device can open. Try a JPEG or a screenshot.',
    ),
  );

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { refuse } from '@/lib/refusal';

export type PickedPhoto = { uri: string; width: number; height: number };

export const mayUseCamera = async () =>
  (await ImagePicker.requestCameraPermissionsAsync()).granted;

/** Empty when the person backs out. */
export async function pickPhotos(
  source: 'camera' | 'library',
  most = 1,
): Promise<PickedPhoto[]> {
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
      }));
  return (assets ?? []).slice(0, most);
}

/** An upright JPEG in base64, small enough to send on mobile data. HEIC is converted. */
export async function shrinkPhoto(
  { uri }: Pick<PickedPhoto, 'uri'>,
  longestSide: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context
    .renderAsync()
    .catch(() =>
      refuse(
        'invalid-argument',
        'That file is damaged, or is not a photo that this device can open. Try a JPEG or a screenshot.',
      ),
    );
  if (Math.max(width, height) > longestSide)
    context.resize(
      width > height ? { width: longestSide } : { height: longestSide },
    );
  const { base64 = '' } = await (
    await context.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  return base64;
}

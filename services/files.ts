import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { refuse } from '@/lib/refusal';

export type TextFile = {
  name: string;
  text: string;
  mimeType: string;
  /** The same type, as iOS names it. */
  UTI?: string;
  dialogTitle?: string;
};

export async function shareFile({ name, text, ...options }: TextFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, options);
}

export const SAVED_TO = 'photos';

export const canSavePictures = () => true;

/** Asks only to add to the library, never to read it. */
export async function savePicture(name: string, base64: string): Promise<void> {
  if (!(await requestPermissionsAsync(true)).granted)
    refuse(
      'permission-denied',
      'Salusalo may not add to your photos. Allow it in Settings, or take a screenshot.',
    );
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await Asset.create(file.uri).finally(() => file.delete());
}

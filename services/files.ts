import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import pTimeout from 'p-timeout';
import { refuse } from '@/lib/refusal';

const SHEET_OPENS_MS = 2000;
const SAVE_TIMEOUT_MS = 15_000;

export type TextFile = {
  name: string;
  text: string;
  mimeType: string;
  /** The same type, as iOS names it. */
  UTI?: string;
  dialogTitle?: string;
};

function cacheFile(name: string, content: string, encoding: 'utf8' | 'base64') {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file;
}

/** Does not wait for the sheet to close, which iOS never reports of one that it failed to present. */
export async function shareFile({ name, text, ...options }: TextFile) {
  const { uri } = cacheFile(name, text, 'utf8');
  await pTimeout(shareAsync(uri, options), {
    milliseconds: SHEET_OPENS_MS,
    message: false,
  }).catch(() =>
    refuse('unavailable', 'The share sheet could not be opened. Try again.'),
  );
}

export const SAVED_TO = 'photos';

/** Asks only to add to the library, never to read it. */
export async function savePicture(name: string, base64: string): Promise<void> {
  if (!(await requestPermissionsAsync(true)).granted)
    refuse(
      'permission-denied',
      'Salusalo may not add to your photos. Allow it in Settings, or take a screenshot.',
    );
  const file = cacheFile(name, base64, 'base64');
  await pTimeout(
    Asset.create(file.uri).finally(() => file.delete()),
    { milliseconds: SAVE_TIMEOUT_MS },
  ).catch(() =>
    refuse('unavailable', 'The picture was not saved. Take a screenshot.'),
  );
}

import { isInAppBrowser } from '@/lib/account/device';
import type { TextFile } from './files';

/** Browsers share few kinds of file, but hand a downloaded one to the app that opens it. */
export async function shareFile({ name, text, mimeType }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

export const SAVED_TO = 'downloads';

/** A chat app's browser drops a download without a word. */
export const canSavePictures = () => !isInAppBrowser(navigator.userAgent);

export async function savePicture(name: string, base64: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/${name.split('.').at(-1)};base64,${base64}`;
  link.download = name;
  link.click();
}

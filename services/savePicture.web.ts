import { isInAppBrowser } from '@/lib/account/inAppBrowser';

export const SAVED_TO = 'downloads';

/** A chat app's browser drops a download without a word. */
export const canSavePictures = () => !isInAppBrowser(navigator.userAgent);

export async function savePicture(name: string, base64: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/${name.split('.').at(-1)};base64,${base64}`;
  link.download = name;
  link.click();
}

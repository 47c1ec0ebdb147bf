import { isInAppBrowser } from '@/lib/account/device';
import { sendCommand } from './commands';
import type { TextFile } from './files';

const base64Of = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

async function download(name: string, blob: Blob): Promise<void> {
  // A chat app's browser silently drops a download that has no https address.
  if (isInAppBrowser(navigator.userAgent)) {
    const file = await base64Of(blob);
    const { path } = await sendCommand('createDownload', { name, file });
    return location.assign(path);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
}

/** Browsers share few kinds of file, but hand a downloaded one to the app that opens it. */
export const shareFile = ({ name, text, mimeType }: TextFile) =>
  download(name, new Blob([text], { type: mimeType }));

export const SAVED_TO = 'downloads';

export async function savePicture(name: string, base64: string): Promise<void> {
  const type = `image/${name.split('.').at(-1)}`;
  const picture = await fetch(`data:${type};base64,${base64}`);
  await download(name, await picture.blob());
}

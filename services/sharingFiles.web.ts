import type { TextFile } from './sharingFiles';

/** Browsers share few kinds of file, but hand a downloaded one to the app that opens it. */
export async function shareFile({ name, text, mimeType }: TextFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

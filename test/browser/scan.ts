import { button, expect, tap } from './phones';

export const READING_MS = 90_000;

/** Gives the open scan sheet a photo from the library. */
export async function choosePhoto(page, buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  await (await chooser).setFiles({ name: 'receipt', mimeType, buffer });
}

/** Works the open scan sheet, and waits until it has closed. */
export async function scanPhoto(page, buffer, mimeType) {
  await choosePhoto(page, buffer, mimeType);
  await expect(button(page, 'Choose from library')).toBeHidden();
  await expect(
    page.getByRole('dialog', { name: 'Scan the receipt' }),
  ).toBeHidden({ timeout: READING_MS });
}

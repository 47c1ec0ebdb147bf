import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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

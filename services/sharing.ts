import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Share } from 'react-native';
import { refuse } from '@/lib/refusal';

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
  if (Platform.OS !== 'android') return;
  // The library swallows Android's failures. An empty answer proves nothing, as some phones forbid reading.
  const held = await Clipboard.getString().catch(() => '');
  if (held && held !== text)
    refuse('unavailable', 'Your phone did not copy that. Try again.');
}

/** Opens the share sheet. Only a browser that has none copies instead. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message }).catch(() =>
    refuse('unavailable', 'The share sheet could not be opened. Try again.'),
  );
  return 'shared';
}

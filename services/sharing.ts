import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Share } from 'react-native';

export const copyText = (text: string) => Clipboard.setString(text);

/** Opens the share sheet. Desktop and in-app browsers have none, so there it copies. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web' && !('share' in navigator)) {
    copyText(message);
    return 'copied';
  }
  await Share.share({ message }).catch((error: Error) => {
    // A browser reports closing the sheet as an error.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

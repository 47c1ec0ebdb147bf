import { Linking } from 'react-native';

/** Opens the browser or, on the web, a new tab. */
export async function openWebPage(url: string): Promise<void> {
  await Linking.openURL(url);
}

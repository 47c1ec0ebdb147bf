import { openURL } from 'expo-linking';

export async function callNumber(e164: string): Promise<void> {
  await openURL(`tel:${e164}`);
}

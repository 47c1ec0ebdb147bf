import { openURL } from 'expo-linking';
import { refuse } from '@/lib/refusal';

export async function callNumber(e164: string): Promise<void> {
  await openURL(`tel:${e164}`).catch(() =>
    refuse('unavailable', 'This device cannot make calls.'),
  );
}

import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { CalendarEvent } from '@/lib/outings/calendar';
import { icsFileOf } from '@/lib/outings/icsFile';

export async function shareCalendarFile(event: CalendarEvent): Promise<void> {
  // ical-generator draws a random id even when it is given one, and Hermes has no `crypto`.
  globalThis.crypto ??= { randomUUID } as Crypto;
  const { name, mimeType, text } = icsFileOf(event);
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType,
    UTI: 'com.apple.ical.ics',
    dialogTitle: 'Add to calendar',
  });
}

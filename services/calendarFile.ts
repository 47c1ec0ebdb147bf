import { randomUUID } from 'expo-crypto';
import type { CalendarEvent } from '@/lib/outings/calendar';
import { icsFileOf } from '@/lib/outings/icsFile';
import { shareFile } from './sharingFiles';

export async function shareCalendarFile(event: CalendarEvent): Promise<void> {
  // ical-generator draws a random id even when it is given one, and Hermes has no `crypto`.
  globalThis.crypto ??= { randomUUID } as Crypto;
  await shareFile({
    ...icsFileOf(event),
    UTI: 'com.apple.ical.ics',
    dialogTitle: 'Add to calendar',
  });
}

import type { CalendarEvent } from '@/lib/outings/calendar';
import { shareFile } from './sharingFiles';

export async function shareCalendarFile(event: CalendarEvent): Promise<void> {
  const { icsFileOf } = await import('@/lib/outings/icsFile');
  await shareFile(icsFileOf(event));
}

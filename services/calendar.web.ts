import type { CalendarEvent } from '@/lib/outings/calendar';
import { shareFile } from './files';

// A page cannot reach the device's calendar.
export const deviceCalendar = null;

export async function shareCalendarFile(event: CalendarEvent): Promise<void> {
  const { icsFileOf } = await import('@/lib/outings/icsFile');
  await shareFile(icsFileOf(event));
}

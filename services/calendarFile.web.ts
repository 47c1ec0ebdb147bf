import type { CalendarEvent } from '@/lib/outings/calendar';

/** Browsers will not share an .ics file, but hand a downloaded one to the calendar app. */
export async function shareCalendarFile(event: CalendarEvent): Promise<void> {
  const { icsFileOf } = await import('@/lib/outings/icsFile');
  const { name, mimeType, text } = icsFileOf(event);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

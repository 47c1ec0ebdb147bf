import { createEvent } from 'ics';
import { formatManila } from '../time';
import type { CalendarEvent } from './calendar';

export function icsFileOf(event: CalendarEvent) {
  const { uid, sequence, title, location, link, reminderMinutes } = event;
  const { error, value } = createEvent({
    productId: 'Salusalo',
    uid,
    sequence,
    title,
    location,
    description: link,
    start: event.startsAt,
    end: event.endsAt,
    alarms:
      reminderMinutes > 0
        ? [
            {
              action: 'display',
              description: title,
              trigger: { minutes: reminderMinutes, before: true },
            },
          ]
        : [],
  });
  if (!value) throw error;
  return {
    name: `salusalo-${formatManila(event.startsAt, 'yyyy-MM-dd')}.ics`,
    mimeType: 'text/calendar',
    text: value,
  };
}

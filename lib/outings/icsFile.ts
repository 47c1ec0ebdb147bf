import { ICalAlarmType, ICalCalendar } from 'ical-generator';
import { formatManila } from '../time';
import type { CalendarEvent } from './calendar';

export function icsFileOf(event: CalendarEvent) {
  const { uid, sequence, title, location, description } = event;
  const calendar = new ICalCalendar({ prodId: '//Salusalo//Salusalo//EN' });
  calendar.createEvent({
    id: uid,
    sequence,
    summary: title,
    location,
    description,
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    alarms:
      event.reminderMinutes > 0
        ? [{ type: ICalAlarmType.display, trigger: event.reminderMinutes * 60 }]
        : [],
  });
  return {
    name: `salusalo-${formatManila(event.startsAt, 'yyyy-MM-dd')}.ics`,
    mimeType: 'text/calendar',
    text: `${calendar.toString()}\r\n`,
  };
}

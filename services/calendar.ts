import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarEvent } from '@/lib/outings/calendar';
import { DAY } from '@/lib/time';

// How far from its present time a plan's earlier entry is looked for.
const MOVED_WITHIN = 90 * DAY;

type DeviceCalendar = {
  /** `unavailable`: permission is denied, or no calendar takes events. */
  add(
    event: CalendarEvent,
  ): Promise<'added' | 'moved' | 'present' | 'unavailable'>;
};

async function defaultCalendar() {
  const writable = (
    await Calendar.getCalendars(Calendar.EntityTypes.EVENT)
  ).filter((calendar) => calendar.allowsModifications);
  if (Platform.OS === 'ios' && writable.length > 0)
    return Calendar.getDefaultCalendarSync();
  // Android has no default, only a primary calendar for each account.
  return writable.find((calendar) => calendar.isPrimary) ?? writable[0];
}

/** Null in a browser. */
export const deviceCalendar: DeviceCalendar | null = {
  async add({ title, location, link, startsAt, endsAt, reminderMinutes }) {
    const { granted } = await Calendar.requestCalendarPermissions();
    const calendar = granted && (await defaultCalendar());
    if (!calendar) return 'unavailable';

    const facts = {
      title,
      location,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    };
    // Found by its link, not by a saved id, which a reinstall or a second phone would not have.
    const nearby = await calendar.listEvents(
      new Date(startsAt - MOVED_WITHIN),
      new Date(startsAt + MOVED_WITHIN),
    );
    const earlier = nearby.find(({ notes }) => notes?.includes(link));
    if (!earlier) {
      await calendar.createEvent({
        ...facts,
        notes: link,
        timeZone: 'Asia/Manila',
        alarms:
          reminderMinutes > 0 ? [{ relativeOffset: -reminderMinutes }] : [],
      });
      return 'added';
    }
    if (
      new Date(earlier.startDate).getTime() === startsAt &&
      earlier.location === location
    )
      return 'present';
    await earlier.update(facts);
    return 'moved';
  },
};

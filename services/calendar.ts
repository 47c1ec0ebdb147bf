import * as Calendar from 'expo-calendar';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { CalendarEvent } from '@/lib/outings/calendar';
import { icsFileOf } from '@/lib/outings/icsFile';
import { DAY } from '@/lib/time';
import { shareFile } from './files';

// How far from its present time a plan's earlier entry is looked for.
const MOVED_WITHIN = 90 * DAY;

type DeviceCalendar = {
  /** `unavailable`: permission is denied, or no calendar takes events. */
  add(
    event: CalendarEvent,
  ): Promise<'added' | 'moved' | 'present' | 'unavailable'>;
  /** Moves the event if it is still there, and never asks or adds. False with no access. */
  follow(event: CalendarEvent): Promise<boolean>;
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

const factsOf = (event: CalendarEvent) => ({
  title: event.title,
  location: event.location,
  notes: event.description,
  startDate: new Date(event.startsAt),
  endDate: new Date(event.endsAt),
});

async function updateEarlier(
  calendar: Calendar.ExpoCalendar,
  event: CalendarEvent,
) {
  // Found by its link, not by a saved id, which a reinstall or a second phone would not have.
  const nearby = await calendar.listEvents(
    new Date(event.startsAt - MOVED_WITHIN),
    new Date(event.startsAt + MOVED_WITHIN),
  );
  const earlier = nearby.find(({ notes }) => notes?.includes(event.link));
  if (!earlier) return null;
  if (
    new Date(earlier.startDate).getTime() === event.startsAt &&
    earlier.title === event.title &&
    earlier.location === event.location &&
    earlier.notes === event.description
  )
    return 'present';
  await earlier.update(factsOf(event));
  return 'moved';
}

/** Null in a browser. */
export const deviceCalendar: DeviceCalendar | null = {
  async add(event) {
    const { granted } = await Calendar.requestCalendarPermissions();
    const calendar = granted && (await defaultCalendar());
    if (!calendar) return 'unavailable';
    const outcome = await updateEarlier(calendar, event);
    if (outcome) return outcome;
    const { reminderMinutes } = event;
    await calendar.createEvent({
      ...factsOf(event),
      timeZone: 'Asia/Manila',
      alarms: reminderMinutes > 0 ? [{ relativeOffset: -reminderMinutes }] : [],
    });
    return 'added';
  },
  async follow(event) {
    const { granted } = await Calendar.getCalendarPermissions();
    const calendar = granted && (await defaultCalendar());
    if (calendar) await updateEarlier(calendar, event);
    return !!calendar;
  },
};

export async function shareCalendarFile(event: CalendarEvent): Promise<void> {
  // ical-generator draws a random id even when it is given one, and Hermes has no `crypto`.
  globalThis.crypto ??= { randomUUID } as Crypto;
  await shareFile({
    ...icsFileOf(event),
    UTI: 'com.apple.ical.ics',
    dialogTitle: 'Add to calendar',
  });
}

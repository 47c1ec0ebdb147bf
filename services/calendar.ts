import * as Calendar from 'expo-calendar';
import { randomUUID } from 'expo-crypto';
import pTimeout, { TimeoutError } from 'p-timeout';
import { Platform } from 'react-native';
import { logError } from '@/lib/log';
import type { CalendarEvent } from '@/lib/outings/calendar';
import { icsFileOf } from '@/lib/outings/icsFile';
import { refuse } from '@/lib/refusal';
import { DAY } from '@/lib/time';
import { shareFile } from './files';

// How far from its present time a plan's earlier entry is looked for.
const MOVED_WITHIN = 90 * DAY;
const TIMEOUT_MS = 15_000;

type DeviceCalendar = {
  /** `unavailable`: permission is denied, or no calendar takes the event. */
  add(
    event: CalendarEvent,
  ): Promise<'added' | 'moved' | 'present' | 'unavailable'>;
  /** Moves the event if it is still there, and never asks or adds. False with no access. */
  follow(event: CalendarEvent): Promise<boolean>;
};

async function defaultCalendar() {
  const writable = (
    await Calendar.getCalendars(Calendar.EntityTypes.EVENT)
  ).filter(
    // Android neither shows nor lists the events of a calendar that is hidden or not synced.
    ({ allowsModifications, isVisible, isSynced }) =>
      allowsModifications && isVisible !== false && isSynced !== false,
  );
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

async function addOrUpdate(event: CalendarEvent) {
  const calendar = await defaultCalendar();
  if (!calendar) return 'unavailable';
  const outcome = await updateEarlier(calendar, event);
  if (outcome) return outcome;
  const alarm = {
    relativeOffset: -event.reminderMinutes,
    // With none, Android stores the method "default", which calendars need not ring for.
    method: Calendar.AlarmMethod.ALERT,
  };
  await calendar.createEvent({
    ...factsOf(event),
    timeZone: 'Asia/Manila',
    alarms: event.reminderMinutes > 0 ? [alarm] : [],
  });
  return 'added';
}

/** Null in a browser. */
export const deviceCalendar: DeviceCalendar | null = {
  async add(event) {
    try {
      const { granted } = await Calendar.requestCalendarPermissions();
      if (!granted) return 'unavailable';
      return await pTimeout(addOrUpdate(event), { milliseconds: TIMEOUT_MS });
    } catch (error) {
      // The event may still arrive, and a file would then double it.
      if (error instanceof TimeoutError)
        refuse('unavailable', 'Your calendar is not answering. Try again.');
      logError('Could not add a calendar event', error);
      return 'unavailable';
    }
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

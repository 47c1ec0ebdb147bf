import { setClockOffset } from '@/dev/stack/clock';
import { DAY, formatManila, HOUR, startOfManilaDay } from '@/lib/time';

const today = startOfManilaDay(Date.now());

/** 09:00 in Manila on the coming Monday. Never a fixed date, since the rules check deadlines against the real time. */
export const MONDAY =
  today + (8 - Number(formatManila(today, 'i'))) * DAY + 9 * HOUR;

/** For a test that quiet hours, opening hours or the day of the week could change. */
export const startOnMonday = () => setClockOffset(MONDAY - Date.now());

/** 19:00, so many days after that Monday. */
export const evening = (days) => MONDAY + days * DAY + 10 * HOUR;

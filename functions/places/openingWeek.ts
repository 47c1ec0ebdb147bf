import type { OpeningWeek } from '@/lib/places/hours';
import { MINUTE } from '@/lib/time';

// The library has no calendar of Philippine holidays.
const withoutHolidays = (hours: string) =>
  hours
    .replace(/PH, ?|(?<=\b[A-Z][a-z]), ?PH/g, '')
    .replace(/(^|[;,]) *PH [^;]*/g, '');

/** OpenStreetMap's hours as a usual week, so that phones need no parser. Undefined when in doubt. */
export async function openingWeekOf(
  hours: string | null,
): Promise<OpeningWeek | undefined> {
  if (!hours) return undefined;
  // Over a megabyte, so not loaded with every cold start.
  const { default: OpeningHours } = await import('opening_hours');
  // It works in the server's own zone, so this is a week in which no clocks change.
  const monday = new Date(2024, 5, 17);
  const minuteOf = (date: Date) => (date.getTime() - monday.getTime()) / MINUTE;
  try {
    const parsed = new OpeningHours(withoutHolidays(hours));
    const week = parsed
      .getOpenIntervals(monday, new Date(2024, 5, 24))
      .map(([from, to]) => ({ from: minuteOf(from), to: minuteOf(to) }));
    return parsed.isWeekStable() && week.length > 0 ? week : undefined;
  } catch {
    return undefined;
  }
}

const DAYS: Record<string, string> = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'Holidays',
};

function clock(_time: string, hours: string, minutes: string): string {
  const hour = Number(hours) % 24;
  if (hour === 0 && minutes === '00') return 'midnight';
  const past = minutes === '00' ? '' : `:${minutes}`;
  return `${hour % 12 || 12}${past} ${hour < 12 ? 'am' : 'pm'}`;
}

/** OpenStreetMap's opening hours, reworded a rule to a line. What we do not know stays as written. */
export function describeHours(hours: string): string[] {
  return hours
    .replace(/(\d|off)[, ]+(?=[A-Z])/g, '$1;')
    .split(';')
    .map((rule) =>
      rule
        .trim()
        .replace('24/7', 'Open 24 hours')
        .replace('Mo-Su', 'Daily')
        .replace(/\b[A-Z]\w\b/g, (day) => DAYS[day] ?? day)
        .replace(/(\d) ?- ?(?=\d\d?:)/g, '$1 to ')
        .replace(/(\d\d?):(\d\d)/g, clock)
        .replace(/-/g, '–')
        .replace(/, ?/g, ', ')
        .replace(/\+/g, ' onwards')
        .replace(/\boff\b/, 'closed'),
    )
    .filter(Boolean);
}

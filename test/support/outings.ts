import ICAL from 'ical.js';

/** The one event in an .ics file, as a parser other than the file's writer reads it. */
export function readIcs(text) {
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents(
    'vevent',
  );
  if (events.length !== 1) throw new Error(`Found ${events.length} events.`);
  const event = new ICAL.Event(events[0]);
  return {
    uid: event.uid,
    sequence: event.sequence,
    title: event.summary,
    location: event.location,
    link: event.description,
    startsAt: event.startDate.toJSDate().getTime(),
    endsAt: event.endDate.toJSDate().getTime(),
    alertMinutes: events[0]
      .getAllSubcomponents('valarm')
      .map((alarm) => alarm.getFirstPropertyValue('trigger').toSeconds() / 60),
  };
}

export const replyPathIn = (mail) => mail.text.match(/\/booking\/\w+$/m)[0];

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calendarEventOf, REMINDERS } from '@/lib/outings/calendar';
import { icsFileOf } from '@/lib/outings/icsFile';
import { fromManila, HOUR } from '@/lib/time';
import { readIcs } from '../../support/outings';

const DINNER = fromManila('2027-02-13T19:30');

const fileFor = ({
  title = 'Dinner',
  name = 'Kusina X',
  listing = null,
  startsAt = DINNER,
  revision = 1,
  reminderMinutes = 0,
} = {}) =>
  icsFileOf(
    calendarEventOf(
      { id: 'p1', groupId: 'g1', title, revision },
      { restaurant: { name, listing }, startsAt },
      { publicUrl: 'https://salusalo.example', reminderMinutes },
    ),
  );

test('the file carries the time, the place and a link to the plan', () => {
  const file = fileFor({
    title: 'Despedida ni Niño',
    name: 'Señor Pollo, Atbp.',
    listing: { address: '5767 Ebro Street', area: 'Parañaque' },
  });
  assert.equal(file.name, 'salusalo-2027-02-13.ics');
  assert.deepEqual(readIcs(file.text), {
    uid: 'p1@salusalo',
    sequence: 1,
    title: 'Despedida ni Niño',
    location: 'Señor Pollo, Atbp., 5767 Ebro Street, Parañaque',
    link: 'https://salusalo.example/groups/g1/plans/p1',
    startsAt: DINNER,
    endsAt: DINNER + 2 * HOUR,
    alertMinutes: [],
  });
});

for (const zone of ['Asia/Manila', 'America/Los_Angeles'])
  test(`R13: times are written in UTC on a phone set to ${zone}`, () => {
    process.env.TZ = zone;
    assert.match(fileFor().text, /^DTSTART:20270213T113000Z\r$/m);
    assert.match(
      fileFor({ startsAt: fromManila('2027-02-14T07:00') }).text,
      /^DTSTART:20270213T230000Z\r$/m,
    );
  });

test('R14: punctuation and line breaks are escaped, and read back', () => {
  const title = 'Lunch; then coffee, A\\B';
  const name = 'Kusina X, 2/F; Tower 1\nMakati';
  const { text } = fileFor({ title, name });
  const lines = text.split('\r\n');
  assert.ok(lines.includes(String.raw`SUMMARY:Lunch\; then coffee\, A\\B`));
  assert.ok(
    lines.includes(String.raw`LOCATION:Kusina X\, 2/F\; Tower 1\nMakati`),
  );
  const read = readIcs(text);
  assert.deepEqual([read.title, read.location], [title, name]);
});

test('any title and place stay text, in lines of at most 75 octets', () => {
  const words = fc.string({
    unit: fc.constantFrom(...'añ ,;:"\\\n🍜寿', '\\n', '\nEND:VEVENT\n'),
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });
  fc.assert(
    fc.property(words, words, (title, name) => {
      const { text } = fileFor({ title, name, reminderMinutes: 60 });
      for (const line of text.split('\r\n'))
        assert.ok(Buffer.byteLength(line) <= 75, line);
      const read = readIcs(Buffer.from(text).toString());
      assert.deepEqual([read.title, read.location], [title, name]);
    }),
    { seed: 14 },
  );
});

test('each alert setting reaches the file', () => {
  assert.deepEqual(
    REMINDERS.map(
      ({ minutes }) =>
        readIcs(fileFor({ reminderMinutes: minutes }).text).alertMinutes,
    ),
    [[], [-60], [-120], [-1440]],
  );
});

test('a plan decided again is a newer version of the same event', () => {
  const first = readIcs(fileFor().text);
  const moved = readIcs(fileFor({ startsAt: DINNER + HOUR, revision: 3 }).text);
  assert.equal(moved.uid, first.uid);
  assert.ok(moved.sequence > first.sequence);
});

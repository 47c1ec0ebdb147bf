import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterQuietHours } from '@/lib/notices/quietHours';
import {
  automaticDeadline,
  findDeadlineClash,
  quickDates,
} from '@/lib/plans/schedule';
import {
  DAY,
  formatSpan,
  formatWhen,
  fromManila,
  HOUR,
  MINUTE,
  toManila,
} from '@/lib/time';

for (const zone of [
  'Asia/Manila',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
]) {
  test(`times are Manila's on a phone in ${zone}`, () => {
    process.env.TZ = zone;
    const suffix = zone === 'Asia/Manila' ? '' : ' Manila time';
    assert.equal(
      fromManila('2027-02-14T19:00'),
      Date.parse('2027-02-14T11:00:00Z'),
    );
    for (const [utc, words] of [
      ['2027-02-13T04:00Z', 'Sat 13 Feb, 12:00 pm'],
      ['2027-02-13T16:05Z', 'Sun 14 Feb, 12:05 am'],
      // Los Angeles has no 02:30 on this day.
      ['2027-03-13T18:30Z', 'Sun 14 Mar, 2:30 am'],
    ]) {
      assert.equal(formatWhen(Date.parse(utc)), words + suffix);
      assert.equal(fromManila(toManila(Date.parse(utc))), Date.parse(utc));
    }
    fc.assert(
      fc.property(
        fc.nat(60_000_000),
        (minutes) =>
          fromManila(toManila(minutes * MINUTE)) === minutes * MINUTE,
      ),
      { seed: 4 },
    );
  });
}

test('quick dates lie ahead, in order, with no time twice', () => {
  const chips = (now) =>
    quickDates(fromManila(now)).map(
      ({ label, at }) => `${label} ${toManila(at).slice(8)}`,
    );
  assert.deepEqual(chips('2027-02-01T00:30').slice(0, 4), [
    'Lunch today 01T12:00',
    'Tonight 7 pm 01T19:00',
    'Lunch tomorrow 02T12:00',
    'Friday 7 pm 05T19:00',
  ]);
  assert.deepEqual(chips('2027-02-05T19:00'), [
    'Saturday lunch 06T12:00',
    'Saturday 7 pm 06T19:00',
    'Sunday lunch 07T12:00',
    'Next Friday 7 pm 12T19:00',
  ]);
});

test('quiet hours run from 22:00 to 08:00', () => {
  const after = (time) =>
    toManila(afterQuietHours(fromManila(`2027-02-01T${time}`))).slice(8);
  assert.deepEqual(['00:00', '07:59', '08:01', '21:59', '22:00'].map(after), [
    '01T08:00',
    '01T08:00',
    '01T08:01',
    '01T21:59',
    '02T08:00',
  ]);
});

test('the default deadline is a day away, on the hour, and never at night', () => {
  const from = (now) => toManila(automaticDeadline(fromManila(now), []));
  assert.equal(from('2027-02-01T09:10'), '2027-02-02T10:00');
  assert.equal(from('2027-02-01T23:10'), '2027-02-03T08:00');
});

test('the automatic deadline is an hour before the earliest date, or half-way to it', () => {
  const at = (time) => fromManila(`2027-02-01T${time}`);
  const closes = (added, starts) =>
    toManila(
      automaticDeadline(at('09:00'), [
        { addedAt: at(added), startsAt: at(starts) },
      ]),
    ).slice(11);
  assert.equal(closes('09:00', '12:00'), '11:00');
  assert.equal(closes('10:58', '12:00'), '11:29');
  assert.equal(closes('11:50', '12:00'), '11:55');
  fc.assert(
    fc.property(
      fc.nat(DAY - 1),
      fc.integer({ min: 2, max: 3 * DAY }),
      (later, ahead) => {
        const addedAt = at('09:00') + later;
        const startsAt = addedAt + ahead;
        const deadline = automaticDeadline(at('09:00'), [
          { addedAt, startsAt },
        ]);
        return addedAt < deadline && deadline < startsAt;
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});

test('a date that the deadline would miss is pointed out', () => {
  const dates = [{ startsAt: 10 * HOUR }, { startsAt: 2 * DAY }];
  const clash = (now) => findDeadlineClash({ dates, voteDeadline: DAY }, now);
  assert.deepEqual(clash(0), { date: dates[0], closeAt: 9 * HOUR });
  assert.deepEqual(clash(9 * HOUR), { date: dates[0], closeAt: null });
  assert.equal(clash(10 * HOUR), null);
});

test('a span is rounded down', () => {
  assert.deepEqual(
    [MINUTE - 1, HOUR - 1, HOUR, 2 * DAY - 1, 2 * DAY].map(formatSpan),
    ['under a minute', '59 minutes', '1 hour', '47 hours', '2 days'],
  );
});

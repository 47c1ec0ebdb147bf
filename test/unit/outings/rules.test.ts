import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { needsMe } from '@/lib/outings/agenda';
import { suggestedPartySize } from '@/lib/outings/booking';
import { nudgeRound } from '@/lib/outings/nudges';
import { rsvpTo, turnoutOf } from '@/lib/outings/outing';
import { DAY, formatManila, fromManila, HOUR, MINUTE } from '@/lib/time';

const NOW = fromManila('2027-02-01T09:00');

const decided = {
  state: 'decided',
  organizerId: 'a',
  decision: { optionId: 'r_d', startsAt: NOW + DAY },
  namedGuests: [],
  booking: null,
};

const rsvp = (id, status, guests = 0, optionId = 'r_d') => ({
  id,
  status,
  guests,
  optionId,
});

describe('the party', () => {
  test('is yes and maybe, their guests, and those added by name', () => {
    const turnout = turnoutOf(
      { ...decided, namedGuests: [{ id: 'n', name: 'Lola' }] },
      [
        rsvp('a', 'yes', 2),
        rsvp('b', 'maybe', 1),
        rsvp('c', 'no', 3),
        rsvp('d', 'yes', 0, 'an_earlier_option'),
        rsvp('left', 'yes'),
      ],
      ['a', 'b', 'c', 'd', 'e'],
    );
    assert.deepEqual([turnout.going, turnout.maybe], [4, 2]);
    assert.deepEqual(turnout.pendingIds, ['d', 'e']);
    assert.equal(suggestedPartySize(turnout), 6);
  });

  test('is suggested at a size that can be booked', () => {
    assert.equal(suggestedPartySize({ going: 0, maybe: 0 }), 1);
    assert.equal(suggestedPartySize({ going: 300, maybe: 0 }), 200);
  });

  test('loses the guests of someone who says no', () => {
    assert.equal(rsvpTo(decided.decision, 'no', 2).guests, 0);
    assert.equal(rsvpTo(decided.decision, 'maybe', 2).guests, 2);
  });
});

describe('nudges', () => {
  /** When one silent member is nudged, if each sweep runs `lateBy` after it is due. */
  function nudgeTimes(decidedAt, startsAt, lateBy = 0) {
    const times = [];
    let round = { counts: null, nudgeAt: decidedAt + DAY };
    while (round.nudgeAt !== null) {
      const now = round.nudgeAt + lateBy;
      round = nudgeRound(
        {
          decision: { optionId: 'r_d', startsAt },
          pendingIds: ['b'],
          counts: round.counts,
        },
        now,
      );
      if (round.userIds.includes('b')) times.push(now);
    }
    return times;
  }

  for (const [decidedAt, startsAt, expected] of [
    ['01T09:00', '09T19:00', ['02T09:00', '03T09:00', '04T09:00']],
    ['01T21:59', '09T19:00', ['02T21:59', '03T21:59', '04T21:59']],
    ['01T22:00', '09T19:00', ['03T08:00', '04T08:00', '05T08:00']],
    ['01T07:59', '09T19:00', ['02T08:00', '03T08:00', '04T08:00']],
    ['01T09:00', '03T09:00', ['02T09:00']],
    ['01T23:00', '03T07:30', []],
    ['01T09:00', '01T12:00', []],
  ])
    test(`decided ${decidedAt} for ${startsAt}: ${expected.join(', ') || 'none'}`, () => {
      const at = (text) => fromManila(`2027-02-${text}`);
      assert.deepEqual(
        nudgeTimes(at(decidedAt), at(startsAt)),
        expected.map(at),
      );
    });

  test('are at most 3, a day apart, in waking hours and before the start, however late the sweep', () => {
    const minutes = (most) => fc.nat(most / MINUTE).map((n) => n * MINUTE);
    fc.assert(
      fc.property(
        minutes(DAY),
        minutes(12 * DAY),
        minutes(30 * HOUR),
        (offset, notice, lateBy) => {
          const decidedAt = NOW + offset;
          const times = nudgeTimes(decidedAt, decidedAt + notice, lateBy);
          assert.ok(times.length <= 3);
          times.forEach((time, index) => {
            const hour = Number(formatManila(time, 'H'));
            assert.ok(hour >= 8 && hour < 22);
            assert.ok(time - (times[index - 1] ?? decidedAt) >= DAY);
            assert.ok(time < decidedAt + notice);
          });
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});

describe('a plan needs', () => {
  const voting = {
    state: 'voting',
    organizerId: 'a',
    voteDeadline: NOW + HOUR,
    restaurants: [{ id: 'r' }],
    dates: [{ id: 'd', startsAt: NOW + DAY }],
  };
  const declined = { ...decided, booking: { status: 'declined' } };
  for (const [what, plan, answer, expected, now = NOW] of [
    ['everyone who has not voted', voting, null, 'ab'],
    ['nobody who has voted', voting, { votes: { r_d: true } }, ''],
    ['nobody for whom nothing works', voting, { none: true }, ''],
    [
      'its organizer while it has no options',
      { ...voting, dates: [] },
      null,
      'a',
    ],
    ['its organizer after the deadline', voting, null, 'a', NOW + HOUR],
    ['everyone with no RSVP', decided, null, 'ab'],
    ['a new RSVP for a new decision', decided, rsvp('', 'yes', 0, 'x'), 'ab'],
    ['nobody who has answered', decided, rsvp('', 'no'), ''],
    ['no RSVP once it has started', decided, null, '', NOW + DAY],
    [
      'its organizer when the table is declined',
      declined,
      rsvp('', 'yes'),
      'a',
    ],
  ])
    test(what, () => {
      const needed = ['a', 'b'].filter((uid) =>
        needsMe(plan, uid, answer, now),
      );
      assert.equal(needed.join(''), expected);
    });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billSchema, billTotal } from '@/lib/bills/bill';
import { paidAmounts } from '@/lib/bills/paidBy';
import { coverChains, dinersOf, findSeat, peopleOn } from '@/lib/bills/seats';
import {
  combineBallots,
  combineClaims,
  moveOnBill,
  withoutDoubleSeats,
} from '@/lib/guests/moves';
import { sum } from '@/lib/money';
import { seededRandom } from '../../support/random';
import { change, claimed, dinner, sharesOf } from '../bills/dinner';

const [JUN, MIA] = ['new_jun', 'new_mia'];
const MOVES = [
  { uid: 'pass-new' },
  { uid: null },
  { uid: 'B', intoId: 'B' },
  { uid: 'C', intoId: 'C' },
  { uid: null, intoId: MIA },
].map((move) => ({ seatId: JUN, name: 'Jun', ...move }));

/** Jun holds his seat with a pass, and may have paid, be covered, or cover someone. */
function drawDinner({ pick, chance }) {
  const [first, second, third] = pick([
    [JUN, 'B', 'D'],
    ['B', 'D', JUN],
    [MIA, JUN, 'A'],
  ]);
  const bill = change(
    dinner,
    ...[JUN, MIA].map((dinerId) => ({
      kind: 'addGuest',
      dinerId,
      name: dinerId,
      hostId: null,
    })),
    { kind: 'style', style: pick(['own', 'shared']) },
    { kind: 'claim', lineId: 'sisig', dinerId: JUN, claim: pick([0, 'share']) },
    { kind: 'cover', dinerId: first, by: chance(0.5) ? second : null },
    { kind: 'cover', dinerId: second, by: chance(0.5) ? third : null },
    {
      kind: 'paidBy',
      payers: [
        { seatId: first, amount: null },
        { seatId: pick([second, third]), amount: 100_00 },
      ],
    },
  );
  const seats = bill.seats.map((seat) =>
    seat.id === JUN ? { ...seat, uid: 'pass-old' } : seat,
  );
  const claims = [
    claimed('A', { sisig: 'share', beer: 'share' }),
    ...['B', 'pass-old'].map((id) =>
      claimed(
        id,
        { sisig: pick([0, 'share']), beer: pick([0, 2, 'share']) },
        pick([1, bill.revision]),
      ),
    ),
  ];
  return {
    bill: { ...bill, seats, peopleIds: peopleOn({ ...bill, seats }) },
    claims,
  };
}

function move(bill, [ana, ben, own], how) {
  const { carried, onto, ...moved } = moveOnBill(
    bill,
    findSeat(bill, JUN),
    own,
    how,
  );
  const theirs = carried && {
    ...combineClaims(carried, onto.uid === 'B' ? ben : null),
    id: onto.uid,
  };
  return { bill: moved.bill, claims: [ana, ben, theirs].filter(Boolean) };
}

test('whatever becomes of a seat, a final bill keeps its amounts and a draft counts each person once', () => {
  const random = seededRandom(14);
  for (let round = 0; round < 200; round++) {
    const { bill, claims } = drawDinner(random);
    const final = { ...bill, state: 'final', finalizedAt: 1 };
    for (const how of MOVES) {
      const after = move(final, claims, how);
      assert.ok(sharesOf(final, ...claims));
      assert.deepEqual(
        sharesOf(after.bill, ...after.claims),
        sharesOf(final, ...claims),
      );
      assert.deepEqual(paidAmounts(after.bill), paidAmounts(final));

      const reopened = { ...after, bill: withoutDoubleSeats(after.bill) };
      for (const draft of [move(bill, claims, how), reopened]) {
        billSchema.parse(draft.bill);
        assert.ok(coverChains(draft.bill.seats));
        assert.ok(
          !peopleOn(draft.bill).includes('pass-old') || how.intoId === MIA,
        );
        assert.equal(
          dinersOf(draft.bill).length,
          ['B', MIA].includes(how.intoId) ? 4 : 5,
        );
        for (const amounts of [
          paidAmounts(draft.bill),
          sharesOf(draft.bill, ...draft.claims),
        ])
          assert.equal(sum(Object.values(amounts)), billTotal(bill));
      }
    }
  }
});

test('votes hidden by "None of these work" stay hidden when two ballots are combined', () => {
  const none = { none: true, votes: { a: true }, at: 1 };
  assert.deepEqual(combineBallots(none, { votes: { b: true }, at: 2 }).votes, {
    b: true,
  });
  assert.equal(combineBallots(none, { votes: { b: false }, at: 2 }).none, true);
});

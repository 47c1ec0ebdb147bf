import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { dinersOf, runsBill, withSeatFields } from '@/lib/bills/seats';
import { addMembers, expectedDiners } from '@/lib/bills/start';
import { moveOnBill } from '@/lib/guests/moves';
import {
  blank,
  change,
  claimed,
  dinner,
  edited,
  group,
  onSisig,
  sharesOf,
  sisig,
} from './dinner';

describe('diners', () => {
  const plan = {
    decision: { optionId: 'won' },
    namedGuests: [{ id: 'lola', name: 'Lola' }],
  };
  const rsvp = (id, status, guests, optionId = 'won') => ({
    id,
    status,
    guests,
    optionId,
  });
  const rsvps = [
    rsvp('D', 'yes', 2),
    rsvp('B', 'maybe', 1),
    rsvp('C', 'yes', 1, 'lost'),
    rsvp('A', 'yes', 0),
  ];
  const outing = change(blank, ...expectedDiners(group, plan, rsvps));

  test('they default to RSVP yes, their guests, then named guests', () =>
    assert.deepEqual(
      dinersOf(outing).map(({ name, coveredBy = null }) => [name, coveredBy]),
      [
        ['Ana', null],
        ['Dee', null],
        ['Guest 1', 'D'],
        ['Guest 2', 'D'],
        ['Lola', null],
      ],
    ));

  test('a circle is refused', () => {
    for (const by of ['D', 'new_D-0'])
      assert.throws(
        () => change(outing, { kind: 'cover', dinerId: 'D', by }),
        /circle/,
      );
  });

  test('a host who is unticked and ticked again still covers their guests', () => {
    const equal = edited(change(outing, { kind: 'mode', mode: 'equal' }), {
      amountDue: 1000_00,
    });
    const unticked = change(equal, { kind: 'removeDiner', dinerId: 'D' });
    assert.equal(sharesOf(unticked)['new_D-0'], 250_00);
    assert.equal(sharesOf(change(unticked, ...addMembers(['D']))).D, 600_00);
  });

  test('a guest who is unticked and ticked again keeps their name and claims', () => {
    const dinerId = 'new_lola';
    const bill = change(edited(outing, { lines: [sisig] }), {
      kind: 'claim',
      lineId: 'sisig',
      dinerId,
      claim: 'share',
    });
    const unticked = change(bill, { kind: 'removeDiner', dinerId });
    assert.deepEqual(onSisig(unticked), []);
    assert.deepEqual(onSisig(change(unticked, ...addMembers([dinerId]))), [
      dinerId,
    ]);
  });

  test('no two seats have one name', () => {
    const namesake = change(
      outing,
      { kind: 'addGuest', dinerId: 'new_x', name: 'ana', hostId: null },
      { kind: 'nameGuest', dinerId: 'new_D-0', name: 'Lola' },
    );
    assert.deepEqual(
      namesake.seats.map(({ name }) => name),
      ['Ana', 'Dee', 'Lola (2)', 'Guest 2', 'Lola', 'ana (2)'],
    );
  });
});

const jun = { id: 'new_jun', name: 'Jun', uid: 'pass-1', guest: true };
const final = {
  ...dinner,
  seats: [...dinner.seats, jun],
  paidBy: [{ seatId: jun.id, amount: null }],
  state: 'final',
  finalizedAt: 1,
};
const anas = claimed('A', { sisig: 'share' });
const juns = claimed(jun.uid, { beer: 'share' });
const { bill, carried } = moveOnBill(final, jun, juns, {
  seatId: jun.id,
  name: 'Jun',
  uid: 'J',
  intoId: 'J',
});

test('a guest’s claims on a final bill outlast signing in, and deleting that account', () => {
  const shares = sharesOf(final, anas, juns);
  assert.equal(shares[jun.id], 594_00);
  const moved = { ...carried, id: 'J' };
  assert.deepEqual(sharesOf(bill, anas, moved), shares);
  const seats = withSeatFields(bill, [jun.id], { uid: null });
  assert.deepEqual(sharesOf({ ...bill, seats }, anas, moved), shares);
});

test('a guest who paid a final bill runs it once they have an account', () => {
  assert.deepEqual(
    [runsBill(final, jun.uid), runsBill(bill, 'J')],
    [false, true],
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runsBill, withSeatFields } from '@/lib/bills/seats';
import { moveOnBill } from '@/lib/guests/moves';
import { claimed, dinner, sharesOf } from './dinner';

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

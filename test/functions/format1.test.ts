import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFirestore } from 'firebase-admin/firestore';
import { sweep } from '@/functions/sweep';
import { groupDoc } from '@/lib/groups/refs';
import { restaurantDoc } from '@/lib/places/refs';
import { planDoc } from '@/lib/plans/refs';
import { averageRating } from '@/lib/reviews/summary';
import { shareDoc } from '@/lib/settle/refs';
import { DAY } from '@/lib/time';
import { documents, ids, now } from '../fixtures/format-1.json';
import { senderFor } from '../support/actors';
import { finalize } from '../support/bills';
import { createTestServer } from '../support/testServer';

// The fixture is what the first release stored. Never write it again: migrate instead.
test('data stored in format 1 opens, and its dinners carry on', async (t) => {
  const server = createTestServer(t);
  const { store } = server;
  server.advance(now - server.clock.now());
  await Promise.all(
    Object.entries(documents).map(([path, { expiresAt, ...fields }]) =>
      getFirestore(server.app)
        .doc(path)
        .set({ ...fields, expiresAt: expiresAt && new Date(expiresAt) }),
    ),
  );
  assert.deepEqual(
    [...new Set(Object.values(documents).map(({ v }) => v))],
    [1],
  );

  const { groupId } = ids;
  const { memberIds, invite } = await store.get(groupDoc(groupId));
  const [ana, ben, cai] = memberIds.map((uid) => ({
    uid,
    send: senderFor(server, uid),
  }));
  const sharesOn = (billId) =>
    store.getAll(memberIds.map((uid) => shareDoc(billId, uid)));
  assert.deepEqual(await ben.send('joinGroup', { invite: invite.code }), {
    groupId,
  });

  await finalize(server, ana, ids.draftBillId);
  assert.deepEqual(
    (await sharesOn(ids.draftBillId)).map(({ amount }) => amount),
    [2503_98, 1255_67, 1248_29],
  );

  const { revision } = await store.get(shareDoc(ids.finalBillId, cai.uid));
  await ben.send('markReceived', {
    billId: ids.finalBillId,
    dinerId: cai.uid,
    revision,
  });
  assert.deepEqual(
    (await sharesOn(ids.finalBillId)).map(({ amount, state }) => [
      amount,
      state,
    ]),
    [
      [4160_17, 'owed'],
      [4160_17, 'received'],
      [4160_16, 'received'],
    ],
  );

  const rating = async () =>
    averageRating((await store.get(restaurantDoc('helm'))).reviews, 'food');
  assert.equal(await rating(), 5);
  await ana.send('deleteReview', { reviewId: ids.reviewId });
  assert.equal(await rating(), null);

  await ana.send('withdrawBooking', { groupId, planId: ids.outingId });
  server.advance(4 * DAY);
  await sweep(server);
  assert.equal(
    (await store.get(planDoc({ groupId, planId: ids.outingId }))).state,
    'done',
  );
  assert.equal(
    (await store.get(planDoc({ groupId, planId: ids.votingId }))).decision
      .restaurant.name,
    'Kanto',
  );
});

// What holds for the whole fixture. Each area's own format1.test.ts checks its part further.
import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALL_COLLECTIONS } from '@/functions/collections';
import { migrate } from '@/functions/migrations/migrate';
import { sweep } from '@/functions/sweep';
import { site } from '@/functions/web/site';
import { userDoc } from '@/lib/account/refs';
import { everyBillOf } from '@/lib/bills/refs';
import { parseDocument } from '@/lib/collections';
import { membersOf } from '@/lib/groups/group';
import { groupDoc, groupsOf } from '@/lib/groups/refs';
import { inboxOf } from '@/lib/notices/refs';
import { describeBooking } from '@/lib/outings/booking';
import { turnoutOf } from '@/lib/outings/outing';
import { rsvpsOf } from '@/lib/outings/refs';
import { applyPatch } from '@/lib/patch';
import { restaurantDoc } from '@/lib/places/refs';
import { membersByAnswer } from '@/lib/plans/ballot';
import { ballotsOf, planDoc } from '@/lib/plans/refs';
import { tallyOptions } from '@/lib/plans/voting';
import { stampsOf } from '@/lib/refs';
import { reviewsOf } from '@/lib/reviews/refs';
import { averageRating } from '@/lib/reviews/summary';
import { DAY } from '@/lib/time';
import { everyDocument } from '../../support/account';
import { senderFor } from '../../support/actors';
import { loadFormat1, openFormat1, seen } from '../../support/format1';

const asJson = (value) => JSON.parse(JSON.stringify(value));
const idsOf = (documents) => documents.map(({ id }) => id);

test('format 1 opens whole', async (t) => {
  const { server, db } = await loadFormat1(t);
  const { store } = server;
  assert.deepEqual(await migrate(server.app), { from: 1, damaged: [] });

  await t.test(
    'every document passes its schema, which drops none of its fields',
    async () => {
      const paths = Object.keys(await everyDocument(server));
      for (const snapshot of await db.getAll(
        ...paths.map((path) => db.doc(path)),
      )) {
        const { path } = snapshot.ref;
        const { document, problem } = parseDocument(
          path,
          snapshot.data(),
          ALL_COLLECTIONS,
        );
        assert.equal(problem, undefined, `${path}: ${problem}`);
        const stored = { ...snapshot.data(), ...stampsOf(path) };
        const read = asJson({ ...document, ...stampsOf(path) });
        assert.deepEqual(read, applyPatch(read, asJson(stored)));
      }
    },
  );

  await t.test(
    'each person has their profile, groups, bills and inbox',
    async () => {
      for (const [uid, person] of Object.entries(seen.people)) {
        assert.equal((await store.get(userDoc(uid))).displayName, person.name);
        assert.deepEqual(
          idsOf(await store.list(groupsOf(uid))),
          person.groupIds,
        );
        assert.deepEqual(
          idsOf(await store.list(everyBillOf(uid))),
          person.billIds,
        );
        assert.deepEqual(
          (await store.list(inboxOf(uid, 99))).map(({ title }) => title),
          person.inbox,
        );
      }
    },
  );

  await t.test('each group has its members', async () => {
    for (const [groupId, { name, members }] of Object.entries(seen.groups)) {
      const group = await store.get(groupDoc(groupId));
      assert.deepEqual([group.name, membersOf(group)], [name, members]);
    }
  });

  await t.test(
    'each plan has its votes, or its result, RSVPs and booking',
    async () => {
      for (const [planId, expected] of Object.entries(seen.plans)) {
        const key = { groupId: expected.groupId, planId };
        const [plan, { memberIds }, ballots, rsvps] = await Promise.all([
          store.get(planDoc(key)),
          store.get(groupDoc(key.groupId)),
          store.list(ballotsOf(key)),
          store.list(rsvpsOf(key)),
        ]);
        const shown = {
          ...plan,
          ...turnoutOf(plan, rsvps, memberIds),
          place: plan.decision?.restaurant.name,
          startsAt: plan.decision?.startsAt,
          booking: plan.booking && describeBooking(plan.booking).headline,
          answers: membersByAnswer(plan, ballots, memberIds),
          votes: Object.fromEntries(
            tallyOptions(plan, ballots, memberIds).map(({ id, votes }) => [
              id,
              votes,
            ]),
          ),
        };
        assert.deepEqual(shown, { ...shown, ...expected });
      }
    },
  );

  await t.test('each restaurant has its reviews and rating', async () => {
    for (const [id, expected] of Object.entries(seen.restaurants)) {
      const { name, reviews } = await store.get(restaurantDoc(id));
      const reviewIds = idsOf(await store.list(reviewsOf(id, 9)));
      assert.deepEqual(
        { name, rating: averageRating(reviews), reviewIds },
        expected,
      );
    }
  });

  await t.test('each link that was shared keeps its meaning', async () => {
    for (const [name, link] of Object.entries(seen.links)) {
      const response = await site.request(link.path, {}, server);
      assert.equal(response.status, link.status, name);
      // A guest's page may be worded anew, but not their amount.
      const words = link.billId ? (link.amount ?? '') : link.title;
      assert.ok((await response.text()).includes(words), `${name}: ${words}`);
    }
  });
});

test('what was under way in format 1 carries on', async (t) => {
  const { server, db, people } = await openFormat1(t);
  const { ana, ben, jun } = people;
  const plan = (planId) =>
    server.store.get(planDoc({ groupId: seen.plans[planId].groupId, planId }));

  assert.ok(await senderFor(server, null)('checkSignInCode', seen.signIn));
  assert.equal(
    (await jun.send('joinGroup', { invite: seen.groups.barkada.code })).groupId,
    'barkada',
  );
  assert.match(
    JSON.stringify(await ana.send('searchPlaces', { text: 'locavore' })),
    /"id":"locavore"/,
  );
  await ana.send('deleteReview', { reviewId: 'anaReview' });
  const helm = await server.store.get(restaurantDoc('helm'));
  assert.equal(averageRating(helm.reviews, 'food'), 3);

  await site.request(
    `${seen.links.bookingRequested.path}?answer=confirmed`,
    { method: 'POST' },
    server,
  );
  assert.equal((await plan('requested')).state, 'booked');

  await sweep(server);
  const mailed = server.mails.map(({ to }) => to);
  assert.ok(mailed.includes('tables@restaurant.example'));
  assert.ok(mailed.includes('eli@example.com'));

  await ben.send('withdrawBooking', { groupId: 'office', planId: 'confirmed' });
  assert.equal((await plan('confirmed')).booking.status, 'withdrawn');

  server.advance(4 * DAY);
  await sweep(server);
  assert.equal((await plan('underWay')).state, 'done');
  assert.equal((await plan('voting')).decision.restaurant.name, 'Kanto');
  assert.ok((await db.collection('departures').get()).empty);
});

import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { renameAuthor } from '@/functions/reviews/author';
import { dismissReports, listReported } from '@/functions/reviews/moderation';
import { LIMITS } from '@/lib/limits';
import { photoDoc } from '@/lib/photos';
import { draftPhoto, postedPhoto } from '@/lib/reviews/photos';
import { reviewDoc, reviewsOf } from '@/lib/reviews/refs';
import { NO_REVIEWS } from '@/lib/reviews/summary';
import { DAY, MINUTE } from '@/lib/time';
import { opinionOf } from '../../support/reviews';
import { setUpEatenMeal } from './meal';

test('a diner gets one review per plan, which does not give the plan away', async (t) => {
  const { server, ben, key, post, summary } = await setUpEatenMeal(t);
  const tries = await Promise.allSettled([
    post(ben, {}, 'a'),
    post(ben, {}, 'b'),
  ]);
  assert.deepEqual(tries.map(({ reason }) => reason?.code).sort(), [
    'already-exists',
    undefined,
  ]);
  const [review, ...others] = await server.store.list(reviewsOf('helm', 5));
  assert.equal(await post(ben, {}, tries[0].value ? 'a' : 'b'), review.id);
  assert.deepEqual([others, (await summary()).count], [[], 1]);
  assert.doesNotMatch(
    JSON.stringify(review),
    new RegExp(`${key.planId}|${key.groupId}|Team dinner|Office`),
  );

  await renameAuthor(server, ben.uid, 'Benjie');
  assert.equal(
    (await server.store.get(reviewDoc(review.id))).authorName,
    'Benjie',
  );
});

test('sums stay exact through posts, edits and deletes at once', async (t) => {
  const { ana, ben, cai, dee, diners, post, edit, summary } =
    await setUpEatenMeal(t);
  const anas = await post(ana, { food: 1, diets: ['halal'] });
  const bens = await post(ben, { food: 2, diets: ['vegan'] });
  await Promise.all([
    edit(ana, anas, { food: 4, service: 5, diets: ['no-pork'] }),
    ben.send('deleteReview', { reviewId: bens }),
    post(cai, { food: 3, diets: ['no-pork'] }),
    post(dee, { food: 3, ambience: 1 }),
  ]);
  assert.deepEqual(await summary(), {
    count: 3,
    stars: { food: 10, ambience: 9, service: 11 },
    diets: { 'no-pork': 2 },
    cover: null,
  });
  for (const diner of diners) await diner.send('deleteMyReviews', {}, 'tap');
  assert.deepEqual(await summary(), NO_REVIEWS);

  await post(ana);
  await ana.send('deleteMyReviews', {}, 'tap');
  assert.equal((await summary()).count, 1);
});

test('only its author changes a review, and edits end after 30 days', async (t) => {
  const { server, ana, ben, stranger, post, edit, summary } =
    await setUpEatenMeal(t);
  const reviewId = await post(ben);
  for (const other of [ana, stranger]) {
    await assert.rejects(edit(other, reviewId), /Only its author/);
    await assert.rejects(
      other.send('deleteReview', { reviewId }),
      /Only its author/,
    );
  }
  server.advance(30 * DAY);
  await edit(ben, reviewId, { food: 2 });
  await assert.rejects(
    ben.send('editReview', { reviewId, revision: 0, opinion: opinionOf() }),
    /has changed/,
  );
  await assert.rejects(
    edit(ben, reviewId, { text: 'Tangina' }),
    /Take out “Tangina”/,
  );
  server.advance(1);
  await assert.rejects(edit(ben, reviewId), /30 days/);
  assert.equal((await summary()).stars.food, 2);
  await ben.send('deleteReview', { reviewId }, 'tap');
  await ben.send('deleteReview', { reviewId }, 'tap');
  assert.deepEqual(await summary(), NO_REVIEWS);
});

test('a review that breaks a rule is refused by name, and changes nothing', async (t) => {
  const { ana, ben, post, upload, summary } = await setUpEatenMeal(t);
  for (const [fields, message] of [
    [{ food: 0 }, /food 1 to 5/],
    [{ ambience: 6 }, /ambience 1 to 5/],
    [{ service: 2.5 }, /service 1 to 5/],
    [{ text: 'a'.repeat(1001) }, /1000 characters/],
    [{ text: 'Gago ang waiter' }, /Take out “Gago”/],
    [{ photoIds: [...'abcdefg'] }, /6 photos/],
    [{ photoIds: [await upload(ana)] }, /photo has expired/],
  ])
    await assert.rejects(post(ben, fields), message);
  await assert.rejects(
    ben.send('addReviewPhoto', { photo: btoa('text') }),
    /damaged/,
  );
  assert.deepEqual(await summary(), NO_REVIEWS);
});

test('photos lose their position, follow their review and supply the cover', async (t) => {
  const { server, ana, ben, post, edit, upload, summary } =
    await setUpEatenMeal(t);
  const stored = (key) => server.store.get(photoDoc(key, 'full'));
  const [first, second, third] = [
    await upload(ana),
    await upload(ben),
    await upload(ben),
  ];
  const anas = await post(ana, { photoIds: [first] });
  const { jpeg, expiresAt } = await stored(postedPhoto(anas, first));
  assert.equal(
    (await sharp(Buffer.from(jpeg, 'base64')).metadata()).exif,
    undefined,
  );
  assert.equal(expiresAt, undefined);
  assert.equal(await stored(draftPhoto(ana.uid, first)), null);

  server.advance(MINUTE);
  const bens = await post(ben, { photoIds: [second] });
  assert.deepEqual((await summary()).cover, {
    ...postedPhoto(bens, second),
    authorId: ben.uid,
  });
  await edit(ben, bens, { photoIds: [third] });
  assert.deepEqual((await summary()).cover, {
    ...postedPhoto(bens, third),
    authorId: ben.uid,
  });
  await ben.send('deleteReview', { reviewId: bens });
  assert.deepEqual((await summary()).cover, {
    ...postedPhoto(anas, first),
    authorId: ana.uid,
  });
  for (const photoId of [second, third])
    assert.equal(await stored(postedPhoto(bens, photoId)), null);
});

test('each hourly limit is named once it is reached', async (t) => {
  const { ana, ben, cai, dee, post } = await setUpEatenMeal(t);
  const reviewId = await post(ana);
  const speck = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  async function exhaust(limit, act) {
    for (let used = 0; used < limit; used++) await act();
    await assert.rejects(act(), new RegExp(`${limit} \\w+ an hour`));
  }
  await Promise.all([
    exhaust(LIMITS.reviewsPerHour, async () =>
      ben.send('deleteReview', { reviewId: await post(ben) }),
    ),
    exhaust(LIMITS.reportsPerHour, () =>
      cai.send('reportReview', { reviewId, reason: 'spam' }),
    ),
    exhaust(LIMITS.reviewPhotosPerHour, () =>
      dee.send('addReviewPhoto', { photo: speck.toString('base64') }),
    ),
  ]);
});

test('an operator lists reports, looks at the photos and removes a review', async (t) => {
  const { server, ana, ben, stranger, post, upload, summary } =
    await setUpEatenMeal(t);
  const moderate = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'scripts/moderate.ts', ...args],
      {
        env: { ...process.env, SALUSALO_PROJECT_ID: server.projectId },
      },
    ).then(
      ({ stdout }) => stdout,
      ({ stderr }) => `failed: ${stderr}`,
    );
  const folder = await mkdtemp(join(tmpdir(), 'photos-'));
  t.after(() => rm(folder, { recursive: true }));

  const reviewId = await post(ben, {
    text: 'Visit my shop',
    photoIds: [await upload(ben)],
  });
  const report = (reader, reason) =>
    reader.send('reportReview', { reviewId, reason });
  await assert.rejects(report(ben, 'spam'), /is yours/);
  await report(ana, 'private');
  await dismissReports(server.store, reviewId);
  assert.deepEqual(await listReported(server.store), []);
  for (const reader of [ana, stranger, stranger]) await report(reader, 'spam');

  assert.match(
    await moderate('list'),
    new RegExp(`${reviewId} +2 reports \\(spam\\).*Visit my shop`, 's'),
  );
  await moderate('photos', reviewId, folder);
  assert.equal((await readdir(folder)).length, 1);
  assert.match(
    await moderate('remove', 'nothing'),
    /^failed: This review no longer exists/,
  );
  assert.match(await moderate('remove', reviewId), /^Removed/);
  assert.deepEqual(
    [await summary(), await listReported(server.store)],
    [NO_REVIEWS, []],
  );
  await assert.rejects(post(ben), /already reviewed/);
});

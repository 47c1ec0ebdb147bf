import { planPath } from '@/lib/paths';
import { restaurantDoc } from '@/lib/places/refs';
import { reviewDoc } from '@/lib/reviews/refs';
import { averageRating } from '@/lib/reviews/summary';
import { HOUR } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { drawPlate } from '../support/pictures';
import { setUpOuting } from '../support/plans';
import { opinionOf, verify } from '../support/reviews';
import {
  advanceClock,
  button,
  expect,
  field,
  goOffline,
  goOnline,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';

const PLACE = 'gallery-by-chele';
const PLACE_PATH = `/restaurants/${PLACE}`;

async function setUpMeal(server, ...names) {
  const diners = await createActors(server, ...names);
  const { groupId } = await setUpGroup(server, diners);
  const { key } = await setUpOuting(server, diners[0], groupId, {
    restaurantId: PLACE,
    startsAt: server.clock.now() + 2 * HOUR,
  });
  return { diners, key, place: () => server.store.get(restaurantDoc(PLACE)) };
}

const rate = (page, aspect, stars) =>
  page
    .getByRole('radiogroup', { name: aspect })
    .getByRole('radio')
    .nth(stars - 1)
    .click();

async function inspectAt(control, name) {
  await control.evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await inspect(control.page(), name);
}

test('acceptance 9: only a verified diner can review, and the averages follow', async ({
  server,
  openPhone,
}) => {
  const { diners, key, place } = await setUpMeal(server, 'Ana', 'Ben');
  const { lat, lng } = await place();
  const ben = await openPhone(diners[1], planPath(key), {
    permissions: ['geolocation'],
    geolocation: { latitude: lat + 0.01, longitude: lng },
  });
  await inspectAt(shown(ben, 'Check-in opens'), 'reviews-early');
  await advanceClock(2 * HOUR);
  await tap(ben, 'Check in');
  await sees(ben, '1.1 km from the restaurant');
  await expect(button(ben, 'Review')).toHaveCount(0);
  await inspectAt(button(ben, 'Check in'), 'reviews-too-far');

  await ben
    .context()
    .setGeolocation({ latitude: lat + 0.0015, longitude: lng });
  await tap(ben, 'Check in');
  await inspectAt(button(ben, 'Review'), 'reviews-verified');
  await tap(ben, 'Review');
  await rate(ben, 'Food', 5);
  await rate(ben, 'Ambience', 4);
  await tap(ben, 'Post');
  await sees(ben, 'Give the service 1 to 5 stars');
  await inspect(ben, 'reviews-form');
  await rate(ben, 'Service', 3);
  await field(ben, 'Your review (optional)').fill(
    'Panalo ang puto at shiitake.',
  );
  await ben.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await tap(ben, 'Post');
  await inspectAt(shown(ben, 'Good for: Vegetarian'), 'reviews-posted');
  await expect(button(ben, 'Review')).toHaveCount(0);

  const { reviews } = await place();
  expect([reviews.count, reviews.stars.food]).toEqual([1, 5]);
  await ben.goto(PLACE_PATH);
  await sees(ben, 'Panalo ang puto at shiitake.');
  for (const aspect of ['food', 'ambience', 'service'])
    await sees(ben, averageRating(reviews, aspect).toFixed(1));
});

test('with location denied, a diner asks and the organizer verifies', async ({
  server,
  openPhone,
}) => {
  const { diners, key } = await setUpMeal(
    server,
    'Ana',
    'Ben',
    'Maria Concepcion Dimaculangan-Villanueva',
  );
  await advanceClock(2 * HOUR);
  const maria = await openPhone(diners[2], planPath(key));
  await sees(maria, 'Location is off');
  await expect(button(maria, 'Check in')).toHaveCount(0);
  await inspectAt(button(maria, 'Ask organizer to verify'), 'reviews-denied');
  await tap(maria, 'Ask organizer to verify');
  await sees(maria, 'You have asked the organizer');

  const ana = await openPhone(diners[0], planPath(key));
  await inspectAt(shown(ana, '1 asked'), 'reviews-organizer');
  await tap(ana, /Mark attendance/);
  await sees(ana, 'Asked to be verified');
  await inspect(ana, 'reviews-attendance');
  await ana.getByRole('switch', { name: diners[2].name }).click();
  await expect(button(maria, 'Review')).toBeVisible();
});

test('a draft and its photos outlast a refusal, no signal, a restart, leaving the form and a lost reply', async ({
  server,
  openPhone,
}) => {
  const { diners, key } = await setUpMeal(server, 'Ana');
  await advanceClock(2 * HOUR);
  const ana = await openPhone(diners[0], `${planPath(key)}/review`);
  await sees(ana, 'For verified diners');
  await inspect(ana, 'reviews-unverified');
  await verify(diners[0], key, ...diners);

  const text = field(ana, 'Your review (optional)');
  for (const aspect of ['Food', 'Ambience', 'Service'])
    await rate(ana, aspect, 4);
  await text.fill('Tangina, ang sarap.');
  await tap(ana, 'Add photos');
  const chooser = ana.waitForEvent('filechooser');
  await tap(ana, 'Choose from library');
  const plates = await Promise.all(['tomato', 'olive', 'gold'].map(drawPlate));
  await (
    await chooser
  ).setFiles(
    [...plates, Buffer.from('not a photo')].map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await sees(ana, 'That file is damaged');
  await tap(ana, 'Remove photo 3');
  await tap(ana, 'Post');
  await sees(ana, 'Take out “Tangina”');
  await inspectAt(button(ana, 'Add photos'), 'reviews-refused');

  await text.fill('Grabe, ang sarap.');
  await goOffline(ana);
  await tap(ana, 'Post');
  await sees(ana, 'Needs connection');
  await goOnline(ana);
  await ana.reload();
  await expect(text).toHaveValue('Grabe, ang sarap.');
  await inspect(ana, 'reviews-draft');
  await tap(ana, 'Post');
  await tap(ana, 'Photo 1 of 2');
  await tap(ana, 'Next photo');
  await expect(ana.getByRole('dialog').getByRole('img')).toBeVisible();
  await inspect(ana, 'reviews-photo');
  await tap(ana, 'Close');

  await tap(ana, /Options for the review/);
  await tap(ana, /^Edit/);
  await text.fill('Sarap pa rin.');
  await tap(ana, 'Remove photo 1');
  await tap(ana, 'Save');
  await expect(button(ana, 'Photo 1 of 1')).toBeVisible();
  await sees(ana, 'Sarap pa rin.');
  await tap(ana, /Options for the review/);
  await tap(ana, 'Delete');
  await sees(ana, 'Delete your review?');
  await tap(ana, 'Delete');
  await tap(ana, 'Review');
  await expect(text).toHaveValue('');

  let letPhotoGo;
  const left = new Promise((resolve) => (letPhotoGo = resolve));
  await ana.context().route(/\/api$/, async (route) => {
    const name = route.request().postDataJSON()?.data.name;
    if (name === 'addReviewPhoto') await left;
    if (name !== 'postReview') return route.continue();
    await route.fetch();
    await route.abort();
  });
  for (const aspect of ['Food', 'Ambience', 'Service'])
    await rate(ana, aspect, 4);
  await text.fill('Prick the yolk first.');
  await tap(ana, 'Add photos');
  const choosing = ana.waitForEvent('filechooser');
  await tap(ana, 'Choose from library');
  await (
    await choosing
  ).setFiles({
    name: 'plate.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPlate(),
  });
  await expect(ana.getByLabel('Sending a photo')).toBeVisible();
  await tap(ana, 'Back');
  await expect(button(ana, 'Post')).toBeHidden();
  letPhotoGo();
  await tap(ana, 'Review');
  await sees(ana, 'Photos (1 of 6)');
  await tap(ana, 'Post');
  await expect(ana).toHaveURL(planPath(key));
  await sees(ana, 'Prick the yolk first.');
});

test('a reader pages through reviews, reports one and blocks its author', async ({
  server,
  openPhone,
}) => {
  const { diners, key } = await setUpMeal(
    server,
    'Bartolome Macapagal de los Santos III',
  );
  const [author] = diners;
  await advanceClock(2 * HOUR);
  await verify(author, key, author);
  const { photoId } = await author.send('addReviewPhoto', {
    photo: (await drawPlate()).toString('base64'),
  });
  const { reviewId } = await author.send('postReview', {
    ...key,
    opinion: opinionOf({
      text: 'Buy load from my shop.',
      diets: ['halal', 'no-pork'],
      photoIds: [photoId],
    }),
  });
  const posted = await server.store.get(reviewDoc(reviewId));
  const older = Array.from({ length: 10 }, (_, index) => ({
    ...posted,
    ...opinionOf({ text: `Visit number ${index}` }),
    id: `${reviewId}-${index}`,
    authorId: 'regular',
    authorName: 'Regular',
    hasPhotos: false,
    createdAt: posted.createdAt - index - 1,
  }));
  await server.store.transact(async (tx) =>
    older.forEach((each) => tx.set(reviewDoc(each.id), each)),
  );

  const reader = await openPhone(
    (await createActors(server, 'Zed'))[0],
    PLACE_PATH,
  );
  await sees(reader, 'Visit number 8');
  await expect(shown(reader, 'Visit number 9')).toHaveCount(0);
  await tap(reader, 'Show more');
  await sees(reader, 'Visit number 9');

  const card = reader.getByTestId(`review-${reviewId}`);
  await inspectAt(card, 'reviews-list');
  await tap(card, /Options/);
  await tap(reader, 'Report');
  await sees(reader, 'What is wrong with it?');
  await inspect(reader, 'reviews-report');
  await tap(reader, /Spam/);
  await sees(reader, 'We will look at this review');
  await tap(card, /Options/);
  await tap(reader, /^Block/);
  await sees(reader, '1 review hidden');
  await expect(reader.getByRole('img', { name: /diner’s photo/ })).toHaveCount(
    0,
  );

  await reader.goto('/blocked');
  await sees(reader, author.name);
  await inspect(reader, 'reviews-blocked');
  await tap(reader, /Unblock/);
  await sees(reader, 'Nobody is blocked');
  await inspect(reader, 'reviews-blocked-empty');
});

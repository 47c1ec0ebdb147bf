import { userDoc } from '@/lib/account/refs';
import { addressOf } from '@/lib/plans/place';
import { planDoc } from '@/lib/plans/refs';
import { HOUR } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { drawPlate } from '../support/pictures';
import { setUpOuting, setUpVote } from '../support/plans';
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

// By role, which leaves out the cards of a tab that lies behind.
const cards = (page) => page.getByRole('button').and(page.getByTestId('place'));
const searchFor = (page, text) => field(page, 'Search restaurants').fill(text);
const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });

async function choose(page, menu, choice) {
  await tap(page, menu);
  await page.getByRole('checkbox', { name: choice }).click();
  const done = button(page, /^Show \d+ places?$/);
  await expect(done).toBeVisible();
  await inspect(page, `places-filter-${menu.toLowerCase()}`);
  await done.click();
}

test('acceptance 8: a search in plain language finds Japanese places in BGC, filters narrow it, and an empty one says which chip to drop', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const page = await openPhone(ana, '/search');
  await expect(cards(page).first()).toBeVisible();
  await inspect(page, 'places-search-start');

  await searchFor(page, 'birthday dinner for 10 in BGC, Japanese');
  for (const chip of ['BGC', 'Japanese', '10 people'])
    await expect(button(page, `Remove ${chip}`)).toBeVisible();
  await sees(page, /^9 places$/);
  await expect(cards(page).first()).toContainText(/Japanese.* · BGC/);
  await expect(
    cards(page).filter({ hasNotText: /Japanese.* · BGC/ }),
  ).toHaveCount(0);
  await inspect(page, 'places-search-results');

  await choose(page, 'Budget', '₱500–₱1,000');
  await sees(page, /^5 places$/);
  await choose(page, 'Dietary', 'Vegetarian');
  await expect(cards(page)).toHaveText([
    /Izakaya Geronimo.*₱500–₱1,000 est\..*Vegetarian · listed/,
  ]);
  await inspect(page, 'places-search-filtered');

  await tap(page, 'Remove Vegetarian');
  await sees(page, /^5 places$/);

  await tap(page, /^Remove ₱500/);
  await searchFor(page, 'samgyup sa intramuros 8 pax');
  await sees(page, 'No places found');
  await inspect(page, 'places-search-none');
  await tap(page, /^Drop Intramuros/);
  await expect(cards(page).first()).toContainText(/Romantic Baboy.*Korean/);
  await expect(button(page, 'Remove Intramuros')).toBeHidden();

  await searchFor(page, 'bawal baboy, intramuros');
  await expect(button(page, 'Remove Intramuros')).toBeVisible();
  await expect(cards(page).first()).toContainText('No pork · likely');

  await searchFor(page, 'zxqvw');
  await sees(page, 'Not used: “zxqvw”');
  await inspect(page, 'places-search-gibberish');
});

test('Search and Guide say when they are loading, have failed or are offline, and a guide pick leads to directions', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const page = await openPhone(ana);
  let cutOff;
  const cut = new Promise((resolve) => (cutOff = resolve));
  await page
    .context()
    .route(/\/search$/, (route) => cut.then(() => route.abort()));
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await inspect(page, 'places-search-loading');
  cutOff();
  await sees(page, 'That did not load');
  await inspect(page, 'places-search-failed');
  await page.context().unrouteAll();
  await tap(page, 'Try again');
  await expect(cards(page).first()).toBeVisible();

  await goOffline(page);
  await expect(heading(page, 'Needs connection')).toBeVisible();
  await inspect(page, 'places-search-offline');
  await page.getByRole('tab', { name: 'Guide' }).click();
  await expect(heading(page, 'Guide picks')).toBeVisible();
  await expect(heading(page, 'Needs connection')).toBeVisible();
  await goOnline(page);
  await expect(heading(page, 'Two stars')).toBeVisible();

  await sees(page, '88 places');
  await expect(heading(page, 'One star')).toBeVisible();
  await inspect(page, 'places-guide');

  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'has three stars')).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  await inspect(page, 'places-guide-end');

  await choose(page, 'Cuisine', 'Vietnamese');
  await expect(heading(page, 'Value picks')).toBeVisible();
  await expect(cards(page)).toHaveText([/Em Hà Nội/]);
  await cards(page).click();
  await sees(page, 'F1 Hotel');
  await sees(page, /^Not listed$/);
  await inspect(page, 'places-restaurant');

  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await tap(page, 'Directions');
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toMatch(/destination=14\.553451,121\.0492/);
});

test('a plan starts from a restaurant with no group, one or several', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const path = '/restaurants/101-hawker-food-house';
  const page = await openPhone(ana, path);
  await heading(page, 'Dietary options').scrollIntoViewIfNeeded();
  await inspect(page, 'places-restaurant-facts');
  await tap(page, 'Add to plan');
  await sees(page, 'No plan is open for voting');
  await inspect(page, 'places-add-no-plan');
  await tap(page, 'Start a plan');
  await inspect(page, 'places-start-no-group');
  await tap(page, 'Continue');
  await page.getByRole('textbox').fill('Barkada');
  await tap(page, 'Create group');
  await tap(page, 'Dinner');
  await tap(page, 'Create plan');
  await tap(page, 'Not now');
  await expect(heading(page, 'Dinner')).toBeVisible();
  await sees(page, '101 Hawker Food House');

  await page.goto(path);
  await tap(page, 'Start plan');
  await expect(heading(page, 'New plan')).toBeVisible();
  await tap(page, 'Back');

  const { groupId } = await setUpGroup(
    server,
    [ana],
    'The whole third floor accounting crew',
  );
  await setUpVote(server, ana, groupId, { title: 'Payday lunch' });
  await setUpVote(server, ana, groupId, {
    title: 'Despedida',
    places: [...'ABCDE'],
  });
  await tap(page, 'Add to plan');
  await expect(button(page, /Dinner.*Added/)).toBeVisible();
  await expect(button(page, /Despedida.*Full/)).toBeVisible();
  await inspect(page, 'places-add-to-plan');
  await tap(page, /Payday lunch/);
  await expect(heading(page, 'Payday lunch')).toBeVisible();
  await sees(page, '101 Hawker Food House');

  await tap(page, 'Back');
  await tap(page, 'Start plan');
  await inspect(page, 'places-start-which-group');
  await tap(page, /third floor/);
  await expect(page).toHaveURL(new RegExp(`${groupId}/new-plan`));
});

test('a plan takes a listed place, or any other by its name', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const { groupId } = await setUpGroup(server, [ana]);
  const { key } = await setUpVote(server, ana, groupId, {});
  const page = await openPhone(ana, `/groups/${groupId}/plans/${key.planId}`);
  await tap(page, 'Add place');
  await searchFor(page, 'maisen');
  await tap(page, /Maisen/);
  await tap(page, 'Add place');
  await searchFor(page, 'mang inasal sa trinoma');
  await tap(page, /Mang Inasal.*No known branch there/);
  await sees(page, 'We know of no branch around there');
  await inspect(page, 'places-pick-branch');
  await tap(page, /^TriNoma/);
  await tap(page, 'Add place');
  await searchFor(page, 'maisen');
  await expect(button(page, /Maisen.*Added/)).toBeVisible();
  await inspect(page, 'places-pick');
  await searchFor(page, 'Kay Aling Puring');
  await sees(page, 'No places found');
  await inspect(page, 'places-pick-unlisted');
  await tap(page, 'Add our own place');
  await tap(page, 'In a mall or campus');
  await field(page, 'Mall, campus or area').fill('uste');
  await tap(page, /^UST/);
  await tap(page, 'Use this place');
  await expect(button(page, 'Remove Kay Aling Puring')).toBeVisible();

  await sees(page, 'Kay Aling Puring');
  const { restaurants } = await server.store.get(planDoc(key));
  expect(restaurants.map((place) => [place.name, addressOf(place)])).toEqual([
    ['Maisen', expect.stringMatching(/BGC$/)],
    ['Mang Inasal', 'TriNoma, North EDSA'],
    ['Kay Aling Puring', 'UST'],
  ]);

  await page.goto('/restaurants/kay-aling-puring');
  await sees(page, 'We do not list this place');
  await inspect(page, 'places-restaurant-missing');
});

test('a review gives a card its rating, diet and photo, unless its author is blocked', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana]);
  const { key } = await setUpOuting(server, ana, groupId, {
    restaurantId: 'cantabria-by-chele-gonzalez',
    startsAt: server.clock.now() + 2 * HOUR,
  });
  await advanceClock(2 * HOUR);
  await verify(ana, key, ana);
  const { photoId } = await ana.send('addReviewPhoto', {
    photo: (await drawPlate()).toString('base64'),
  });
  await ana.send('postReview', {
    ...key,
    opinion: opinionOf({ diets: ['gluten-free'], photoIds: [photoId] }),
  });

  const page = await openPhone(ben, '/search');
  await searchFor(page, 'gluten free paella sa ortigas');
  await expect(cards(page)).toHaveText([
    /Cantabria.*4\.0 \(\d+\).*Gluten-free · diners say/,
  ]);
  const photo = cards(page).getByAltText('A diner’s photo');
  await expect(photo).toBeVisible();
  await inspect(page, 'places-search-reviewed');

  await cards(page).click();
  await inspect(page, 'places-restaurant-photo');
  await expect(page.getByTestId(/^average-/)).toHaveText([
    /5\.0Food/,
    /4\.0Ambience/,
    /3\.0Service/,
  ]);
  await page.getByTestId('average-food').scrollIntoViewIfNeeded();
  await inspect(page, 'places-restaurant-reviews');

  await tap(page, 'Back');
  await expect(photo).toBeVisible();
  await ben.write(userDoc(ben.uid), { blocked: { [ana.uid]: true } });
  await expect(photo).toBeHidden();
});

test('from Search: near me asks where, a chain opens on its branches, and any name can be planned', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  await setUpGroup(server, [ana]);
  const page = await openPhone(ana, '/search');
  await cards(page).first().hover();
  await page.context().route(/\/search$/, (route) => route.abort());
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'The next places did not load')).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  await page.context().unrouteAll();

  await searchFor(page, 'pet friendly buffet near me');
  await sees(page, 'Not used: “pet friendly”, “near me”');
  await sees(page, 'Where are you?');
  await inspect(page, 'places-near-me');
  await tap(page, 'Ortigas');
  await expect(shown(page, 'Where are you?')).toBeHidden();

  await searchFor(page, 'vikngs');
  await sees(page, 'No place has that name. Did you mean');
  await inspect(page, 'places-guess');
  await tap(page, /^Vikings.*known branches/);
  await expect(button(page, /In or by/).first()).toBeVisible();
  await inspect(page, 'places-chain');
  await field(page, 'Mall, campus or area').fill('sm fairv');
  await tap(page, /^SM Fairview/);
  await sees(page, 'We have not checked that it has a branch');
  await inspect(page, 'places-chain-at-mall');
  await page.evaluate(() => (window.open = (url) => (window.opened = url)));
  await tap(page, 'Photos, menu and hours in Maps');
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toContain('query=Vikings%2C%20SM%20Fairview');
  await tap(page, 'Start plan');
  await tap(page, 'Dinner');
  await tap(page, 'Create plan');
  await tap(page, 'Not now');
  await sees(page, /^SM Fairview, Quezon City/);

  await page.goto('/search');
  await searchFor(page, 'Kay Aling Puring');
  await tap(page, 'Plan a meal at “Kay Aling Puring”');
  await expect(heading(page, 'New plan')).toBeVisible();
  await sees(page, /^Kay Aling Puring$/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUNDLED_PLACES } from '@/functions/places/bundled';
import { placeCommands } from '@/lib/places/commands';
import { keyOf } from '@/lib/places/criteria';
import { searchableOf } from '@/lib/places/search/entry';
import { search } from '@/lib/places/search/search';
import { createSearchIndex } from '@/lib/places/search/searchIndex';
import { NO_REVIEWS } from '@/lib/reviews/summary';
import sample from '../../cases/queries.model-labelled.json';
import { reviewsOf } from '../../support/places';

function searcher(reviews = {}) {
  const index = createSearchIndex(
    BUNDLED_PLACES.map((place) =>
      searchableOf({ ...place, reviews: reviews[place.id] ?? NO_REVIEWS }),
    ),
  );
  const page = (text, rest) =>
    search(index, placeCommands.searchPlaces.input.parse({ text, ...rest }));
  function all(text, rest = {}) {
    const { results, nextOffset: offset } = page(text, rest);
    return offset === null
      ? results
      : [...results, ...all(text, { ...rest, offset })];
  }
  return { page, all };
}

const { page, all } = searcher();
const idsOf = (places) => places.map(({ id }) => id);
const only = (kind, ...values) => ({
  filters: values.map((value) => ({ kind, value })),
});

test('a search finds exactly the places that fit it', () => {
  const fitting = BUNDLED_PLACES.filter(
    ({ areas, cuisines }) =>
      areas.includes('bgc') && cuisines.includes('japanese'),
  );
  assert.ok(fitting.length >= 5);
  assert.deepEqual(
    idsOf(all('birthday dinner for 10 in BGC, Japanese')).sort(),
    idsOf(fitting).sort(),
  );
});

test('a filter only ever narrows, and two of one kind are alternatives', () => {
  assert.equal(page('japanese', only('cuisine', 'korean')).total, 0);
  assert.equal(
    page('', only('budget', 1, 4)).total,
    page('', only('budget', 1)).total + page('', only('budget', 4)).total,
  );
});

test('pages hold every place once', () => {
  assert.deepEqual(idsOf(all('')).sort(), idsOf(BUNDLED_PLACES).sort());
});

test('each place comes first for its own name', () => {
  for (const { name } of BUNDLED_PLACES)
    assert.equal(page(name).results[0]?.name, name);
});

test('names are found half typed, misspelt, unaccented and run together', () => {
  const typed = {
    locav: 'locavore',
    'toyo etery': 'toyo-eatery',
    'em ha noi': 'em-ha-noi',
    wildflour: 'wild-flour',
    'black bird': 'blackbird',
    santoka: 'hokkaido-ramen-santouka',
  };
  for (const [text, id] of Object.entries(typed))
    assert.equal(page(text).results[0]?.id, id, text);
});

test('a stray word is set aside and named, but gibberish alone finds nothing', () => {
  const reply = page('thai zxqvw');
  assert.deepEqual(
    [reply.total, reply.unmatched],
    [page('thai').total, 'zxqvw'],
  );
  assert.equal(page('zxqvw').total, 0);
});

test('a place known for the dish comes before the rest of its cuisine', () => {
  const ids = idsOf(all('ramen'));
  assert.equal(ids[0], 'the-underbelly');
  assert.ok(ids.indexOf('ramen-kuroda') < ids.indexOf('iai'));
});

test('dropping the suggested chips finds what was promised', () => {
  const empty = sample.filter(({ q }) => page(q).total === 0);
  assert.ok(empty.length > 0);
  for (const { q } of empty) {
    const { loosenings } = page(q);
    assert.ok(loosenings.length > 0, q);
    for (const { drop, count } of loosenings)
      assert.equal(page(q, { dropped: drop.map(keyOf) }).total, count, q);
  }
});

test('halal, vegan and gluten-free come only from a source or from diners', () => {
  const ticked = searcher({ helm: reviewsOf(1, 4, { 'gluten-free': 1 }) });
  const basesFor = (text) => [
    ...new Set(ticked.all(text).map(({ fits }) => fits[0].basis)),
  ];
  assert.deepEqual(['halal', 'vegan', 'gluten free'].map(basesFor), [
    ['source'],
    ['source'],
    ['diners'],
  ]);
});

test('likely places follow every sure one, however well they rank', () => {
  const bases = all('vegetarian')
    .map(({ fits }) => fits[0].basis)
    .join(' ');
  assert.match(bases, /^(source )+(likely ?)+$/);
});

test('a place that is known to be too small is left out', () => {
  assert.ok(idsOf(all('poblacion for 50')).includes('alchemy-bistro-bar'));
  assert.ok(!idsOf(all('poblacion for 51')).includes('alchemy-bistro-bar'));
});

test('many good reviews lift a place, one does less, and bad ones sink it', () => {
  const rankWith = (id, reviews) =>
    idsOf(searcher({ [id]: reviews }).all('')).indexOf(id);
  assert.equal(rankWith('maisen', reviewsOf(10, 5)), 0);
  assert.ok(rankWith('maisen', reviewsOf(1, 5)) > 0);
  assert.ok(
    rankWith('maisen', reviewsOf(1, 5)) < rankWith('maisen', NO_REVIEWS),
  );
  assert.equal(rankWith('helm', reviewsOf(10, 1)), BUNDLED_PLACES.length - 1);
});

test('the guide lists its 88 picks tier by tier, whatever their reviews', () => {
  const picks = searcher({ kei: reviewsOf(50, 5) }).all('', { byTier: true });
  const counts = { star2: 1, star1: 7, value: 19, selected: 61 };
  assert.deepEqual(
    picks.map(({ tier }) => tier),
    Object.entries(counts).flatMap(([tier, count]) => Array(count).fill(tier)),
  );
});

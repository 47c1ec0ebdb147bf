import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { labelQuery, readQuery } from '@/dev/try/kinds/query';
import { AREA_LABELS } from '@/lib/places/areas';
import { describeCriterion, keyOf } from '@/lib/places/criteria';
import { VOCABULARY } from '@/lib/places/query/lexicon';
import more from '../../cases/more-queries.model-labelled.json';
import sample from '../../cases/queries.model-labelled.json';

const unordered = (record) =>
  Object.entries(record).map(([key, value]) => [
    key,
    Array.isArray(value) ? [...value].sort() : value,
  ]);

const keysIn = (text) => readQuery(text).criteria.map(keyOf).sort().join(' ');

test('the model-labelled searches are read wholly right', () => {
  for (const labelled of [...sample, ...more])
    assert.deepEqual(unordered(labelQuery(labelled.q)), unordered(labelled));
});

test('case, spacing and keyboard punctuation change nothing', () => {
  for (const { q } of sample)
    for (const typed of [
      q.toUpperCase(),
      `  ${q.replaceAll(' ', ' \u00A0')} `,
      `${q}?? 🙏`,
      `“${q}”`,
    ])
      assert.equal(keysIn(typed), keysIn(q), typed);
});

test('all 33 districts and 17 cities are known by name', () => {
  assert.equal(Object.keys(AREA_LABELS).length, 50);
  for (const [area, label] of Object.entries(AREA_LABELS))
    assert.equal(keysIn(`dinner sa ${label}`), `area:${area}`);
});

const READINGS = {
  'anywhere but bgc': 'notArea:bgc',
  'wag sa makati, no fast food': 'notArea:makati notVenue:fast-food',
  'no reservation japanese': 'cuisine:japanese',
  'wala bang ramen sa cubao': 'area:cubao cuisine:japanese',
  'japanese, no sushi': 'cuisine:japanese',
  'no pork ramen': 'cuisine:japanese diet:no-pork',
  'no korean, thai or indian':
    'notCuisine:indian notCuisine:korean notCuisine:thai',
  'no korean, thai or indian instead':
    'cuisine:indian cuisine:thai notCuisine:korean',
  'korean fried chicken': 'cuisine:korean',
  'seafood paella': 'cuisine:spanish',
  'dinner with my bf': '',
  'kain tapos inom': '',
  'greenbelt 3 feb 14 at 7': 'area:ayala-center',
  'michelin 2026': 'guide:any',
  '2 michelin stars': 'guide:star2',
  'bib gourmand': 'guide:value',
  '5k total for 10': 'maxBudget:1 party:10',
  'limang daan lang': 'maxBudget:1',
  'above 2500': 'minBudget:4',
  '10 pax including 2 kids': 'party:10',
  "mom's birthday, me and 3 friends": 'party:4',
  'pizza hut': '',
  "berting's lechon": '',
  'old manila': '',
  'lasing na, malamang shared bill': '',
  'dinner sat 7': '',
  'ayaw ni ana ng thai': 'notCuisine:thai',
  'allergic yung isa sa hipon': 'diet:no-seafood',
  'wala sanang pork': 'diet:no-pork',
  'ayoko ng korean ramen na lang': 'cuisine:japanese notCuisine:korean',
};

for (const [text, keys] of Object.entries(READINGS))
  test(`“${text}” asks for ${keys || 'no filter'}`, () =>
    assert.equal(keysIn(text), keys));

test('any text gives chips that can be shown, each once', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...VOCABULARY.keys(),
      'constructor',
      '__proto__',
      '9'.repeat(150),
    ),
    fc.nat(5000).map(String),
    fc.string({ unit: 'binary' }),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), (words) => {
      const { criteria } = readQuery(words.join(' ').slice(0, 200));
      assert.equal(new Set(criteria.map(keyOf)).size, criteria.length);
      for (const criterion of criteria)
        assert.doesNotMatch(
          describeCriterion(criterion),
          /undefined|NaN|Infinity|^$/,
        );
    }),
    { seed: 7, numRuns: 1500 },
  );
});

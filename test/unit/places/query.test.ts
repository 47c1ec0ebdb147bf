import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { indexOf, labelQuery } from '@/dev/try/kinds/query';
import { AREA_LABELS } from '@/lib/places/areas';
import { describeCriterion, keyOf } from '@/lib/places/criteria';
import { VOCABULARY } from '@/lib/places/query/lexicon';
import { readTerms } from '@/lib/places/query/readQuery';
import needs from '../../cases/real-needs.model-labelled.json';
import more from '../../cases/more-queries.model-labelled.json';
import sample from '../../cases/queries.model-labelled.json';

const unordered = (record) =>
  Object.entries(record).map(([key, value]) => [
    key,
    Array.isArray(value) ? [...value].sort() : value,
  ]);

let index;
before(async () => (index = await indexOf()));

const readQuery = (text) => readTerms(index.scan(text));
const keysIn = (text) => readQuery(text).criteria.map(keyOf).sort().join(' ');

test('the model-labelled searches are read wholly right', () => {
  for (const { source, ...labelled } of [...sample, ...more, ...needs]) {
    const { chips, unused, results, ...read } = labelQuery(index, labelled.q);
    assert.deepEqual(unordered(read), unordered(labelled));
  }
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
  'greenbelt 3 feb 14 at 7': 'near:Greenbelt',
  'michelin 2026': 'guide:any',
  '2 michelin stars': 'guide:star2',
  'bib gourmand': 'guide:value',
  '5k total for 10': 'maxBudget:1 party:10',
  '8 people, 5k budget': 'maxBudget:2 party:8',
  '8 people, 5k each': 'maxBudget:4 party:8',
  'fine dining for 4 under 5k': 'maxBudget:4 minBudget:3 party:4',
  'under 2k for two': 'maxBudget:2 party:2',
  'under 800 for 6': 'maxBudget:2 party:6',
  'makati is too far, thai is perfect': 'cuisine:thai',
  'where in makati is quiet': 'area:makati',
  'thai over korean': 'cuisine:thai',
  'thai kesa sa korean': 'cuisine:thai notCuisine:korean',
  'buffet cheaper than vikings': 'buffet:true maxBudget:1',
  'japanese? pass. mexican? yes': 'cuisine:mexican',
  'we love thai but not tonight': '',
  'too hot for ramen': '',
  'no budget for steak': '',
  'umay na sa unli wings': '',
  'makati traffic is hell, qc na lang': 'area:quezon-city',
  'no pork, seafood is fine': 'cuisine:seafood diet:no-pork',
  'samgyup, no time limit': 'cuisine:korean',
  'thai that is pet friendly': 'cuisine:thai',
  'thai in makati aside from little tokyo': 'cuisine:thai',
  'seafood but no dampa': '',
  'no shrimp, crab': 'diet:no-seafood',
  'i work in bgc, meet at ortigas': 'area:ortigas',
  'one of us is vegan': 'diet:vegan',
  "2 of us don't eat pork": 'diet:no-pork',
  '6 of us, no pork': 'diet:no-pork party:6',
  'limang daan lang': 'maxBudget:1',
  'above 2500': 'minBudget:4',
  "don't want to spend more than 600": 'maxBudget:2',
  'we can not go above 1k each': 'maxBudget:2',
  'ayoko ng over 500': 'maxBudget:1',
  'not under 1000': 'minBudget:3',
  'no pork over 1000': 'diet:no-pork minBudget:3',
  '10 pax including 2 kids': 'party:10',
  "mom's birthday, me and 3 friends": 'party:4',
  'pizza hut': 'name:Pizza Hut',
  "berting's lechon": '',
  'lasing na, malamang shared bill': '',
  'dinner sat 7': '',
  'ayaw ni ana ng thai': 'notCuisine:thai',
  'allergic yung isa sa hipon': 'diet:no-seafood',
  'wala sanang pork': 'diet:no-pork',
  'ayoko ng korean ramen na lang': 'cuisine:japanese notCuisine:korean',
  'peanut allergy makati': 'area:makati',
  'peanut allergy thai': 'cuisine:thai',
  'allergic to nuts and shellfish': 'diet:no-seafood',
  'no malls or fast food': 'notVenue:fast-food',
  'need a break from pinoy': 'notCuisine:filipino',
  'not really craving sushi': 'notCuisine:japanese',
  'korean is out': 'notCuisine:korean',
  'it has to be halal': 'diet:halal',
  'no corkage in makati': 'area:makati',
  'had ramen yesterday, want korean': 'cuisine:korean',
  'my korean boss wants filipino food': 'cuisine:filipino',
  "we're from cubao, meeting in makati": 'area:makati',
  'big budget steak': 'cuisine:steakhouse',
  'anything but jollibee': 'notName:Jollibee',
  'megamall ortigas': 'near:SM Megamall',
  'mrt shaw': 'near:Shaw Boulevard MRT',
  '24/7 eat all you can': 'buffet:true hours:always',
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

const phrasesWithRole = (...roles) =>
  fc.constantFrom(
    ...new Set(
      [...VOCABULARY.values()]
        .filter(({ role }) => roles.includes(role))
        .map(({ text }) => text),
    ),
  );

const SEEDED = { seed: 11, numRuns: 400 };

test('whatever stands between a refusal and a cuisine, that cuisine is not asked for', () => {
  const between = fc.oneof(
    phrasesWithRole('wanting', 'optional'),
    fc.constantFrom(
      'particularly',
      'excited',
      'about',
      'really',
      'to',
      'gaanong',
      'xyzzy',
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom('not', 'dont', 'ayoko', 'never', 'avoid', 'tired of'),
      fc.array(between, { maxLength: 3 }),
      fc.constantFrom('thai', 'korean', 'sushi', 'pinoy'),
      (no, words, food) =>
        assert.doesNotMatch(
          keysIn([no, ...words, food].join(' ')),
          /\bcuisine:/,
        ),
    ),
    SEEDED,
  );
});

test('however a list of allergens is joined, none of it is asked for', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('allergy:', 'allergic to', 'no', 'bawal', 'cant eat'),
      fc.shuffledSubarray(['peanuts', 'shrimp', 'egg', 'crab', 'pork', 'soy'], {
        minLength: 2,
      }),
      fc.constantFrom(', ', ' ', ' and ', '/', '. '),
      (no, allergens, link) =>
        assert.doesNotMatch(
          keysIn(`${no} ${allergens.join(link)}`),
          /\bcuisine:/,
        ),
    ),
    SEEDED,
  );
});

test('an unclear wish is named as not used', () => {
  const unusedIn = {
    "doesn't have to be filipino": 'doesnt have to filipino',
    'not particularly excited about thai': 'not particularly excited thai',
    'not allergic to seafood': 'allergic seafood',
    'dont blow more than 600': 'dont blow 600',
    'near PICC': 'near picc',
    '40th birthday, batch 2005': '40th birthday batch 2005',
    'japanese food is so overrated': 'japanese overrated',
    'steak is too expensive': 'steak expensive',
    'nasa bgc ang ex ko, wag dun': 'bgc ex wag',
    'parking for 3 cars': 'parking 3 cars',
    'we had samgyup last night': 'samgyup',
    'pet friendly, near me, 7:30': 'pet friendly near me 7:30',
  };
  for (const [text, words] of Object.entries(unusedIn)) {
    const { chips, unused } = labelQuery(index, text);
    assert.deepEqual([chips, unused.join(' ')], [[], words]);
  }
});

test('a word that means something makes a chip or is named as not used', () => {
  const meaningful = phrasesWithRole(
    ...'cuisine dish diet ingredient venue guide hours hint buffet wish date here cheap fancy'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(meaningful, fc.constantFrom('', 'no '), (words, no) => {
      const { chips, unused } = labelQuery(index, `pateros, ${no}${words}`);
      assert.ok(chips.length > 1 || unused.join(' ').endsWith(words), words);
    }),
    SEEDED,
  );
});

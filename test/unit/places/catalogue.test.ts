import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BUNDLED_PLACES, locate } from '@/functions/places/bundled';
import { idField } from '@/lib/fields';
import { AREA_LABELS } from '@/lib/places/areas';
import { linkBranches } from '@/lib/places/catalogue/chains';
import { mergePlaces } from '@/lib/places/catalogue/merge';
import { readOverpass } from '@/lib/places/catalogue/overpass';
import { CUISINES } from '@/lib/places/cuisines';
import { describeHours } from '@/lib/places/hours';
import { osmNode, readNodes } from '../../support/places';

const factsOf = (tags) =>
  readNodes(osmNode(1, { name: 'Kusina', ...tags })).places[0];
const placesOf = (...nodes) => readNodes(...nodes).places;

test('every bundled place is well formed, and has a source', () => {
  assert.equal(
    new Set(BUNDLED_PLACES.map(({ id }) => idField.parse(id))).size,
    BUNDLED_PLACES.length,
  );
  for (const {
    id,
    areas,
    cuisines,
    guide,
    osmIds,
    budget,
    ...place
  } of linkBranches(BUNDLED_PLACES)) {
    assert.ok(
      areas.every((area) => area in AREA_LABELS),
      id,
    );
    assert.ok(
      cuisines.every((cuisine) => CUISINES.includes(cuisine)),
      id,
    );
    assert.ok(place.isChain || guide || osmIds.length > 0, id);
    assert.ok(place.isChain || locate(place), id);
    assert.ok([1, 2, 3, 4].includes(budget.tier), id);
  }
});

test('only Navotas and Pateros have no bundled place', () => {
  const served = BUNDLED_PLACES.flatMap(({ areas }) => areas);
  assert.deepEqual(
    Object.keys(AREA_LABELS).filter((area) => !served.includes(area)),
    ['navotas', 'pateros'],
  );
});

test('a point is in its smallest district first, and in no area outside the metro', () => {
  assert.deepEqual(locate({ lat: 14.5602, lng: 121.0232 }), {
    area: 'Salcedo Village',
    areas: ['salcedo-village', 'makati-cbd', 'makati'],
  });
  assert.deepEqual(locate({ lat: 14.734, lng: 121.059 }).areas, [
    'quezon-city',
  ]);
  const [antipolo, bacoor, cebu] = [
    [14.587, 121.176],
    [14.445, 120.95],
    [10.316, 123.885],
  ];
  for (const [lat, lng] of [antipolo, bacoor, cebu])
    assert.equal(locate({ lat, lng }), null);
});

test('what a record does not say stays unknown', () => {
  const { address, cuisines, budget, diets, hours, phone, website, seats } =
    factsOf({});
  assert.deepEqual(
    [address, budget, hours, phone, website, seats],
    Array(6).fill(null),
  );
  assert.deepEqual([cuisines, diets], [[], {}]);
});

test('tags are read as mappers really write them', () => {
  const cases = [
    [
      { cuisine: 'Ramen; regional,pizza' },
      'cuisines',
      ['japanese', 'filipino', 'pizza'],
    ],
    [
      { cuisine: 'steak_house;coffee_shop' },
      'cuisines',
      ['steakhouse', 'cafe'],
    ],
    [{ name: 'Ara Korean Barbecue' }, 'cuisines', ['korean']],
    [{ name: 'Halal Vegan Kitchen' }, 'diets', {}],
    [
      { 'diet:gluten_free': 'only', 'diet:vegan': 'no' },
      'diets',
      { vegan: false, 'gluten-free': true },
    ],
    [{ phone: '241-9991 / 0917-705-2342' }, 'phone', '+639177052342'],
    [{ phone: '+63 2 808 7979' }, 'phone', null],
    [
      { website: 'www.kusina.example' },
      'website',
      'https://www.kusina.example',
    ],
    [{ website: 'javascript:alert(1)' }, 'website', null],
    [{ amenity: 'fast_food' }, 'budget', { tier: 1, estimated: true }],
  ];
  for (const [tags, field, expected] of cases)
    assert.deepEqual(factsOf(tags)[field], expected);
});

test('each skipped record is named with its reason, and the rest are kept', () => {
  const { places, skipped } = readNodes(
    osmNode(1, {}),
    osmNode(2, { name: 'Botika', amenity: 'pharmacy' }),
    osmNode(3, { name: 'Larsian' }, { lat: 10.31, lon: 123.89 }),
    { type: 'way', id: 4, tags: { amenity: 'cafe', name: 'Kapihan' } },
    osmNode(5, { name: 'Kusina' }, { lat: '14,55' }),
    osmNode(6, { name: 'Sarado', opening_hours: 'closed' }),
    null,
    {
      type: 'way',
      id: 8,
      center: { lat: 14.55, lon: 121.05 },
      tags: { amenity: 'pub', name: 'Tagay' },
    },
  );
  assert.deepEqual(
    places.map(({ id, area }) => [id, area]),
    [['osm-way-8', 'BGC']],
  );
  assert.deepEqual(skipped, [
    'node/1: it has no name',
    'node/2 (Botika): it is not a place to eat or drink',
    'node/3 (Larsian): it is outside Metro Manila',
    'way/4 (Kapihan): it has no position (end the query with "out center tags;")',
    'record 5, lat: expected number, received string',
    'node/6 (Sarado): it has closed',
    'record 7: expected object, received null',
  ]);
});

test('another format, or a download that timed out, is refused', () => {
  assert.throws(
    () => readOverpass({ features: [] }, locate),
    /not Overpass JSON/,
  );
  assert.throws(
    () =>
      readOverpass(
        { elements: [], remark: 'runtime error: Query timed out' },
        locate,
      ),
    /incomplete/,
  );
});

test('any record is either read or skipped', () => {
  const keys = fc.constantFrom(
    'name',
    'cuisine',
    'phone',
    'capacity',
    'website',
    'opening_hours',
    'diet:halal',
  );
  const tagged = fc
    .dictionary(keys, fc.string({ unit: 'binary' }))
    .map((tags) => osmNode(1, tags));
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.jsonValue(), tagged)), (elements) => {
      const { places, skipped } = readNodes(...elements);
      assert.equal(places.length + skipped.length, elements.length);
    }),
    { seed: 7 },
  );
});

test('two records of one place merge, and two branches do not', () => {
  const beside = { lat: osmNode(1, {}).lat + 0.0001 };
  const records = placesOf(
    osmNode(1, { name: "Andok's", opening_hours: '24/7' }),
    osmNode(2, { name: 'ANDOKS Restaurant', phone: '0917 123 4567' }, beside),
    osmNode(3, { name: "Andok's" }),
    osmNode(4, { name: 'Andres' }, beside),
  );
  const merged = mergePlaces([], records);
  assert.deepEqual(
    merged.map(({ osmIds }) => osmIds),
    [['node/1', 'node/2'], ['node/3'], ['node/4']],
  );
  assert.deepEqual(
    [merged[0].hours, merged[0].phone],
    ['24/7', '+639171234567'],
  );
  assert.deepEqual(mergePlaces(merged, records), merged);
});

test('the map fills a guide pick’s gaps, and overrules none of its facts', () => {
  const pick = BUNDLED_PLACES.find(({ id }) => id === 'manam-at-the-triangle');
  const tags = {
    name: 'Manam',
    cuisine: 'asian',
    opening_hours: '24/7',
    phone: '0917 123 4567',
  };
  assert.deepEqual(
    mergePlaces(
      BUNDLED_PLACES,
      placesOf(osmNode(1, tags, { lat: pick.lat + 0.0005, lon: pick.lng })),
    ),
    [{ ...pick, hours: '24/7', serves: ['asian'], osmIds: ['node/1'] }],
  );
});

test('a renamed place keeps its id, and loses a diet that the map withdrew', () => {
  const held = mergePlaces(
    [],
    placesOf(osmNode(1, { name: 'Kusina', 'diet:halal': 'yes' })),
  );
  const [{ id, name, diets }] = mergePlaces(
    held,
    placesOf(osmNode(1, { name: 'Bagong Kusina' })),
  );
  assert.deepEqual(
    { id, name, diets },
    { id: 'osm-node-1', name: 'Bagong Kusina', diets: {} },
  );
});

test('an import keeps a bundled place’s budget and cuisine, and a corrected bundle changes them', () => {
  const [record] = placesOf(
    osmNode(1, { name: 'Seoul Chicken', amenity: 'fast_food' }),
  );
  const bundled = {
    ...record,
    id: 'seoul-chicken',
    cuisines: ['korean'],
    budget: { tier: 2, estimated: true },
  };
  assert.deepEqual(mergePlaces([bundled], [record]), [bundled]);
  const corrected = { ...bundled, budget: { tier: 3, estimated: true } };
  assert.deepEqual(mergePlaces([bundled], [corrected]), [corrected]);
});

test('hours read as a sign on the door would', () => {
  const cases = {
    '24/7': ['Open 24 hours'],
    'Mo-Su 7:00-24:00': ['Daily 7 am to midnight'],
    'Mo-Sa 10:00-21:30, Su off': ['Mon–Sat 10 am to 9:30 pm', 'Sun closed'],
    'Fr 12:00-15:00,18:00 - 2:00; Sa,PH 09:30+': [
      'Fri 12 pm to 3 pm, 6 pm to 2 am',
      'Sat, Holidays 9:30 am onwards',
    ],
  };
  for (const [hours, lines] of Object.entries(cases))
    assert.deepEqual(describeHours(hours), lines);
});

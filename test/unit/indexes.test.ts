import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';
import { allRefs, sourceFiles } from '../support/allRefs';

// The emulator runs any query, so these are production's rules for which index serves one.

const AUTOMATIC = ['ASCENDING', 'DESCENDING', 'CONTAINS'].map((order) => ({
  queryScope: 'COLLECTION',
  order,
}));

const modeOf = (field) => field.order ?? field.arrayConfig;
const collectionOf = (ref) =>
  ref.path.split('/').at(ref.kind === 'doc' ? -2 : -1);

function isServed(query) {
  const collection = collectionOf(query);
  const scope = query.anyParent ? 'COLLECTION_GROUP' : 'COLLECTION';
  const filters = query.where ?? [];
  const matched = filters
    .filter(([, op]) => !/[<>]/.test(op))
    .map(([field, op]) => [
      field,
      op === 'array-contains' ? 'CONTAINS' : 'ASCENDING',
    ]);
  const sorted = new Map(
    query.orderBy && [
      [query.orderBy[0], `${query.orderBy[1].toUpperCase()}ENDING`],
    ],
  );
  for (const [field, op] of filters)
    if (/[<>]/.test(op) && !sorted.has(field)) sorted.set(field, 'ASCENDING');
  const needed = [...matched, ...sorted];

  const hasOwnIndex = ([field, mode]) => {
    const override = [field, field.split('.')[0], '*']
      .map((path) =>
        fieldOverrides.find(
          (each) =>
            each.collectionGroup === collection && each.fieldPath === path,
        ),
      )
      .find(Boolean);
    return (override?.indexes ?? AUTOMATIC).some(
      (index) => index.queryScope === scope && modeOf(index) === mode,
    );
  };
  if ((sorted.size === 0 || needed.length === 1) && needed.every(hasOwnIndex))
    return true;
  return indexes.some(
    (index) =>
      index.collectionGroup === collection &&
      index.queryScope === scope &&
      isDeepStrictEqual(
        index.fields.map((field) => [field.fieldPath, modeOf(field)]),
        needed,
      ),
  );
}

test('every query has its index', async () => {
  const queries = (await allRefs()).filter((ref) => ref.kind === 'query');
  assert.ok(queries.length > 10);
  assert.deepEqual(
    queries.filter((query) => !isServed(query)),
    [],
  );
});

test('a query with no index would be noticed', () => {
  assert.equal(
    isServed({
      path: 'bills',
      where: [['title', '==', 'x']],
      orderBy: ['createdAt', 'desc'],
    }),
    false,
  );
  assert.equal(
    isServed({ path: 'ballots', anyParent: true, where: [['at', '>', 0]] }),
    false,
  );
});

test('documents and queries are declared only where these tests find them', () => {
  const strays = sourceFiles(
    'app',
    'functions',
    'hooks',
    'lib',
    'screens',
    'scripts',
    'services',
  ).filter(
    (file) =>
      !/(refs|lib.photos)\.ts$/.test(file) &&
      /\b(doc|query)Ref\b/.test(readFileSync(file, 'utf8')),
  );
  assert.deepEqual(strays, []);
});

test('what expires has a TTL, and photos are not indexed', () => {
  const expiring = fieldOverrides
    .filter((each) => each.ttl && each.fieldPath === 'expiresAt')
    .map((each) => each.collectionGroup);
  assert.deepEqual(
    [
      'bookingRequests',
      'counters',
      'deletions',
      'deliveries',
      'inbox',
      'photos',
      'requests',
      'seatRequests',
      'signInCodes',
    ].filter((name) => !expiring.includes(name)),
    [],
  );
  assert.equal(
    isServed({ path: 'bills/b/photos', where: [['jpeg', '==', '']] }),
    false,
  );
});

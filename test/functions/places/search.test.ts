import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createTestServer } from '../../support/testServer';
import { openFormat1 } from '../../support/format1';
import { senderFor } from '../../support/actors';
import {
  osmNode,
  readNodes,
  reviewsOf,
  setReviews,
} from '../../support/places';
import { BUNDLED_PLACES } from '@/functions/places/bundled';
import { importPlaces } from '@/functions/places/importPlaces';
import { FRESH_FOR } from '@/functions/places/liveIndex';
import { loadCatalogue } from '@/functions/places/loadCatalogue';
import {
  readPack,
  REPACK_AFTER_CHANGES,
  repackChanges,
  searchablesOf,
  writePack,
} from '@/functions/places/pack';
import { allRestaurants } from '@/functions/places/refs';
import { linkBranches } from '@/lib/places/catalogue/chains';
import { restaurantDoc } from '@/lib/places/refs';
import { MINUTE } from '@/lib/time';

async function stocked(t) {
  const server = createTestServer(t);
  await loadCatalogue(server);
  return server;
}

/** A cold instance of the function, which counts the documents that it reads. */
function startInstance(server) {
  const instance = { reads: 0 };
  const counted = (read) => async (ref) => {
    const found = await read(ref);
    instance.reads += [found].flat().length;
    return found;
  };
  const { get, getAll, list } = server.store;
  const send = senderFor(
    {
      ...server,
      store: {
        get: counted(get),
        getAll: counted(getAll),
        list: counted(list),
      },
    },
    'ana',
  );
  instance.search = (text, rest) => send('searchPlaces', { text, ...rest });
  return instance;
}

test('search', async (t) => {
  const server = await stocked(t);

  await t.test(
    'a cold instance reads one document, and a warm one at most one more',
    async () => {
      const instance = startInstance(server);
      const [all] = await Promise.all([
        instance.search(''),
        instance.search('ramen'),
      ]);
      assert.deepEqual(
        [all.total, all.results.length],
        [
          linkBranches(BUNDLED_PLACES).filter(
            ({ chainId, guide }) => guide || !chainId,
          ).length,
          20,
        ],
      );
      await instance.search('sisig');
      assert.equal(instance.reads, 1);
      server.advance(FRESH_FOR);
      await instance.search('sisig');
      assert.equal(instance.reads, 2);
    },
  );

  await t.test('past a limit, or signed out, it is refused', async () => {
    const { search } = startInstance(server);
    await assert.rejects(search('a'.repeat(201)), /at most 200 characters/);
    await assert.rejects(
      search('', { filters: Array(101).fill({ kind: 'budget', value: 1 }) }),
      /at most 100 filters/,
    );
    await assert.rejects(
      search('', { filters: [{ kind: 'diet', value: 'keto' }] }),
      { code: 'invalid-argument' },
    );
    await assert.rejects(
      senderFor(server, null)('searchPlaces', { text: '' }),
      { code: 'unauthenticated' },
    );
  });

  await t.test('new reviews reach a warm instance and a cold one', async () => {
    const warm = startInstance(server);
    assert.equal((await warm.search('gluten free')).total, 0);
    await setReviews(server, 'maisen', reviewsOf(10, 5, { 'gluten-free': 2 }));
    server.advance(FRESH_FOR);
    for (const { search } of [warm, startInstance(server)]) {
      const [{ id, rating, reviewCount }] = (await search('')).results;
      assert.deepEqual([id, rating, reviewCount], ['maisen', 5, 10]);
      assert.equal((await search('gluten free')).total, 1);
    }
  });

  await t.test(
    'the sweep folds reviews into the pack, so cold reads do not grow with them',
    async () => {
      const reviewed = BUNDLED_PLACES.slice(0, REPACK_AFTER_CHANGES);
      await Promise.all(
        reviewed.map(({ id }) => setReviews(server, id, reviewsOf(1, 4))),
      );
      server.advance(2 * MINUTE);
      await repackChanges(server, server.clock.now());
      const cold = startInstance(server);
      assert.equal((await cold.search(reviewed[0].name)).results[0].rating, 4);
      assert.equal(cold.reads, 1);
    },
  );
});

test('an import is safe to repeat, keeps reviews and booking settings, and reaches search', async (t) => {
  const server = await stocked(t);
  const warm = startInstance(server);
  assert.equal((await warm.search('tagpuan')).total, 0);
  const helm = await server.store.get(restaurantDoc('helm'));
  const kept = {
    reviews: reviewsOf(3, 4),
    bookingMode: 'request',
    updatedAt: 5,
  };
  await server.store.transact(async (tx) =>
    tx.update(restaurantDoc('helm'), kept),
  );

  const { places } = readNodes(
    osmNode(1, { name: 'Tagpuan' }),
    osmNode(
      2,
      { name: 'Helm', opening_hours: 'Tu-Su 17:30-23:00' },
      { lat: helm.lat, lon: helm.lng },
    ),
  );
  const total = BUNDLED_PLACES.length + 1;
  const progress = [];
  assert.deepEqual(
    await importPlaces(server, places, (...step) => progress.push(step)),
    { added: 1, updated: 1, unchanged: 0, duplicates: 0, total },
  );
  assert.deepEqual(progress, [[2, 2]]);
  assert.deepEqual(await importPlaces(server, places), {
    added: 0,
    updated: 0,
    unchanged: 2,
    duplicates: 0,
    total,
  });
  assert.equal(
    (await importPlaces(server, BUNDLED_PLACES)).unchanged,
    BUNDLED_PLACES.length,
  );
  assert.equal(await loadCatalogue(server), null);

  assert.deepEqual(await server.store.get(restaurantDoc('helm')), {
    ...helm,
    ...kept,
    hours: 'Tu-Su 17:30-23:00',
    osmIds: ['node/2'],
  });
  server.advance(FRESH_FOR);
  assert.equal((await warm.search('tagpuan')).results[0].id, 'osm-node-1');
});

test('an import past 50,000 places is refused before it writes', async (t) => {
  const server = createTestServer(t);
  const [place] = readNodes(osmNode(1, { name: 'Kusina' })).places;
  const places = Array.from({ length: 50_001 }, (_, n) => ({
    ...place,
    id: `p${n}`,
    name: n.toString(36),
    lat: n,
    osmIds: [],
  }));
  await assert.rejects(importPlaces(server, places), /at most 50,000 places/);
  assert.equal(await server.store.count(allRestaurants()), 0);
});

test('a pack too big for one document is read back whole, and can shrink again', async (t) => {
  const { store } = createTestServer(t);
  const [place] = await searchablesOf([
    { ...BUNDLED_PLACES[1], reviews: reviewsOf(1, 5) },
  ]);
  for (const bytes of [2_000_000, 10]) {
    const pack = {
      edition: 'e',
      packedAt: 1,
      places: [{ ...place, name: randomBytes(bytes).toString('base64') }],
    };
    await store.transact((tx) => writePack(tx, pack));
    assert.deepEqual(await readPack(store), JSON.parse(JSON.stringify(pack)));
  }
});

test('a format 1 catalogue is searched as it is, and gains the chains when loaded again', async (t) => {
  const { server } = await openFormat1(t);
  const held = await server.store.list(allRestaurants());
  assert.equal((await startInstance(server).search('')).total, held.length);
  await loadCatalogue(server);
  const { results } = await startInstance(server).search('mcdo');
  assert.equal(results[0].name, "McDonald's");
  for (const { id, reviews, bookingMode } of held) {
    const now = await server.store.get(restaurantDoc(id));
    assert.deepEqual([now.reviews, now.bookingMode], [reviews, bookingMode]);
  }
});

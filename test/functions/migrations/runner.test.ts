import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { getFirestore } from 'firebase-admin/firestore';
import { usageDoc } from '@/functions/account/refs';
import { migrate } from '@/functions/migrations/migrate';
import { formatDoc } from '@/functions/migrations/refs';
import { STEPS } from '@/functions/migrations/steps';
import { sweep } from '@/functions/sweep';
import { site } from '@/functions/web/site';
import { groupDoc } from '@/lib/groups/refs';
import { UPGRADES } from '@/lib/migrations';
import { collectionOf, FORMAT_VERSION } from '@/lib/refs';
import { DAY } from '@/lib/time';
import { everyDocument } from '../../support/account';
import { createActor } from '../../support/actors';
import { documents, loadFormat1, seen } from '../../support/format1';
import { createTestServer } from '../../support/testServer';

// Beside the product's own, two that would show if they ran twice or missed a document.
const countGroups = {
  to: 2,
  name: 'count groups',
  collection: 'groups',
  async migrate({ path }, tx, raw) {
    const total = usageDoc('total');
    const { groups = 0, plans = 0 } = (await raw.get(total.path))?.fields ?? {};
    const own = await raw.list(`${path}/plans`);
    tx.set(total, { groups: groups + 1, plans: plans + own.length });
  },
};
const wrapResults = {
  to: 2,
  collection: 'requests',
  upgrade: (fields) => ({ ...fields, result: { was: fields.result ?? null } }),
};
const ALL = {
  steps: [...STEPS, countGroups],
  upgrades: [...UPGRADES, wrapResults],
};

const NEW_GROUP = { name: 'Lunch', type: 'office' };

function kill() {
  throw new Error('Killed');
}

test('however a migration is interrupted or repeated, the result is the same', async (t) => {
  const straight = await loadFormat1(t);
  let commits = 0;
  await migrate(straight.server.app, { ...ALL, onProgress: () => commits++ });
  const expected = await everyDocument(straight.server);

  await t.test('every document is migrated once', async () => {
    assert.deepEqual(await straight.server.store.get(usageDoc('total')), {
      id: 'total',
      groups: Object.keys(seen.groups).length,
      plans: Object.keys(seen.plans).length,
    });
    const { docs } = await straight.db.collectionGroup('requests').get();
    assert.deepEqual(
      Object.fromEntries(
        docs.map((each) => [each.ref.path, each.get('result')]),
      ),
      Object.fromEntries(
        Object.entries(documents)
          .filter(([path]) => collectionOf(path) === 'requests')
          .map(([path, { result = null }]) => [path, { was: result }]),
      ),
    );
  });

  await t.test('run twice', async () => {
    const again = await migrate(straight.server.app, {
      ...ALL,
      onProgress: kill,
    });
    assert.equal(again.from, FORMAT_VERSION);
    assert.deepEqual(await everyDocument(straight.server), expected);
  });

  await t.test('killed after every commit', async (t) => {
    const { server, people } = await loadFormat1(t);
    for (let run = 0; run < commits; run++) {
      await assert.rejects(
        migrate(server.app, { ...ALL, onProgress: kill }),
        /Killed/,
      );
      await assert.rejects(
        people.ana.send('createGroup', NEW_GROUP),
        /being updated/,
      );
    }
    await migrate(server.app, { ...ALL, onProgress: kill });
    assert.deepEqual(await everyDocument(server), expected);
  });

  await t.test(
    'killed inside a step, then run by two operators at once',
    async (t) => {
      const { server } = await loadFormat1(t);
      const dying = {
        ...countGroups,
        async migrate(document, ...rest) {
          await countGroups.migrate(document, ...rest);
          if (document.id === 'family') kill();
        },
      };
      await assert.rejects(
        migrate(server.app, { ...ALL, steps: [...STEPS, dying] }),
        /Could not migrate groups\/family: Killed/,
      );
      // The one that keeps losing may give up.
      await Promise.allSettled([
        migrate(server.app, ALL),
        migrate(server.app, ALL),
      ]);
      assert.deepEqual(await everyDocument(server), expected);
    },
  );
});

test('until the operator has migrated, nothing acts on the data', async (t) => {
  const { server, people } = await loadFormat1(t);
  const before = await everyDocument(server);
  server.advance(4 * DAY);

  await assert.rejects(people.ana.send('createGroup', NEW_GROUP), {
    code: 'unavailable',
    message: 'Salusalo is being updated. Try again in a few minutes.',
  });
  await assert.rejects(sweep(server), /incomplete/);
  for (const link of ['guestOwing', 'bookingRequested', 'invite']) {
    const response = await site.request(seen.links[link].path, {}, server);
    assert.equal(response.status, 503, link);
    assert.match(await response.text(), /being updated/);
  }
  const { [formatDoc().path]: record, ...after } = await everyDocument(server);
  assert.deepEqual(after, before);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/migrate.ts'],
    { env: { ...process.env, SALUSALO_PROJECT_ID: server.projectId } },
  );
  assert.equal(
    stdout,
    `Migrated the data from format 1 to format ${FORMAT_VERSION}.\n`,
  );
  await people.ana.send('createGroup', NEW_GROUP);
});

test('a new project needs no migration, and its format is read once', async (t) => {
  const server = createTestServer(t);
  const db = getFirestore(server.app);
  const ana = await createActor(server, 'Ana');
  assert.equal(
    (await migrate(server.app, { ...ALL, onProgress: kill })).from,
    FORMAT_VERSION,
  );

  await db.doc(formatDoc().path).set({ version: 1 });
  await ana.send('createGroup', NEW_GROUP);
});

test('data from a newer release is refused', async (t) => {
  const server = createTestServer(t);
  const db = getFirestore(server.app);
  await db.doc(formatDoc().path).set({ version: FORMAT_VERSION + 1 });
  await assert.rejects(migrate(server.app), /Use a newer release/);
  await assert.rejects(
    server.store.get(groupDoc('any')),
    /older than its data/,
  );
});

test('a damaged document is named and left as it is, and the rest are upgraded', async (t) => {
  const server = createTestServer(t);
  const db = getFirestore(server.app);
  const profile = { createdAt: 1, at: 1 };
  await db.doc('users/damaged').set({ ...profile, name: 7, v: 1 });
  await db.doc('users/old').set({ ...profile, name: 'Ana', v: 1 });
  await db
    .doc('users/touchedByNewPhone')
    .set({ ...profile, name: 'Ben', v: 2 });
  const rename = {
    to: 2,
    collection: 'users',
    upgrade: ({ name, ...fields }) => ({ displayName: name, ...fields }),
  };

  const { damaged } = await migrate(server.app, {
    steps: [],
    upgrades: [rename],
  });
  assert.deepEqual(damaged, ['users/damaged']);
  assert.deepEqual(
    (await db.collection('users').get()).docs.map((each) => each.data()),
    [
      { ...profile, name: 7, v: 1 },
      { ...profile, displayName: 'Ana', v: 2 },
      { ...profile, displayName: 'Ben', v: 2 },
    ],
  );
});

import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueInvite, unusedInvite } from '@/functions/groups/invites';
import { site } from '@/functions/web/site';
import { groupDoc, groupsOf } from '@/lib/groups/refs';
import { HOUR } from '@/lib/time';
import { createActors, senderFor } from '../../support/actors';
import { fillGroup, readInviteOf, setUpGroup } from '../../support/groups';
import { createTestServer } from '../../support/testServer';

const NOT_VALID = { code: 'not-found', message: 'Code not valid' };
// No drawn code is all letters.
const WRONG = { invite: 'ZZZZZZ' };

async function office(t, ...outsiders) {
  const server = createTestServer(t);
  const [ana, ...others] = await createActors(server, 'Ana', ...outsiders);
  const { groupId, invite } = await setUpGroup(server, [ana]);
  const read = () => server.store.get(groupDoc(groupId));
  return { server, ana, others, groupId, read, ...invite };
}

const outcomes = async (attempts) =>
  (await Promise.allSettled(attempts))
    .map(({ reason }) => reason?.code ?? 'done')
    .sort();

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));

test('a preview holds four facts; a link gives it signed out, a code only signed in', async (t) => {
  const { server, others, groupId, code, token, read } = await office(t, 'Ben');
  const before = await read();
  const signedOut = senderFor(server, null);
  const preview = {
    name: 'Office',
    type: 'office',
    memberCount: 1,
    organizerName: 'Ana',
    ...{ kind: 'group', groupId, takesGuests: true, plan: null },
  };
  assert.deepEqual(await signedOut('previewLink', { invite: token }), preview);
  assert.deepEqual(
    await others[0].send('previewCode', { invite: code }),
    preview,
  );
  await assert.rejects(signedOut('previewLink', { invite: code }), {
    message: 'Code not valid',
  });
  await assert.rejects(signedOut('previewCode', { invite: code }), {
    code: 'unauthenticated',
  });
  assert.deepEqual(await read(), before);
});

test('joining twice at once makes one membership, and needs a name', async (t) => {
  const { server, ana, others, groupId, code, token, read } = await office(
    t,
    'Ben',
  );
  const [ben] = others;
  const replies = await Promise.all(
    [code, token, token].map((invite) => ben.send('joinGroup', { invite })),
  );
  assert.deepEqual(replies, [{ groupId }, { groupId }, { groupId }]);
  await assert.rejects(
    senderFor(server, 'nameless')('joinGroup', { invite: token }),
    /Enter your name first/,
  );
  const { memberIds, members } = await read();
  assert.deepEqual(memberIds, [ana.uid, ben.uid]);
  assert.equal(members[ben.uid].role, 'member');
});

test('50 people joining at once all get in exactly once, in a stable order', async (t) => {
  const names = times(50, (i) => `Person ${i}`);
  const { ana, others, code, token, read } = await office(t, ...names);
  const join = () =>
    Promise.all(
      others.map(async (person, i) => {
        await person.send('joinGroup', { invite: i % 2 ? code : token });
        return (await read()).memberIds;
      }),
    );
  const seenOnTheWay = await join();
  const group = await read();
  assert.deepEqual(
    [...group.memberIds].sort(),
    [ana, ...others].map(({ uid }) => uid).sort(),
  );
  for (const seen of seenOnTheWay)
    assert.deepEqual(seen, group.memberIds.slice(0, seen.length));
  await join();
  assert.deepEqual(await read(), group);
});

test('joins that race on different function instances lose nobody', async (t) => {
  const { server, others, token, read } = await office(t, 'Ben', 'Cai');
  function joinOnNewInstance({ uid }) {
    for (const file of ['core/inTurn', 'groups/joining'])
      delete require.cache[require.resolve(`@/functions/${file}`)];
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a fresh copy, with a queue of its own
    const { joinGroup } = require('@/functions/groups/joining');
    const once = server.store.transact;
    return joinGroup({ invite: token }, { ...server, uid, now: 1, once });
  }
  await Promise.all([...others, others[0]].map(joinOnNewInstance));
  assert.deepEqual(
    (await read()).memberIds.slice(1).sort(),
    others.map(({ uid }) => uid).sort(),
  );
});

test('a join racing a regenerate is wholly in or told "Code not valid"', async (t) => {
  const { server, ana, others, groupId, code, token, read } = await office(
    t,
    ...times(6, (i) => `Person ${i}`),
  );
  const joins = others.map((person, i) =>
    person.send('joinGroup', { invite: i % 2 ? code : token }).then(
      () => 'in',
      (error) => error.message,
    ),
  );
  await Promise.race(joins);
  await ana.send('regenerateInvite', { groupId });
  const told = await Promise.all(joins);
  const { memberIds } = await read();
  const invite = await readInviteOf(server, groupId);
  assert.deepEqual(
    told,
    others.map(({ uid }) =>
      memberIds.includes(uid) ? 'in' : 'Code not valid',
    ),
  );
  assert.notEqual(invite.token, token);
  for (const old of [code, token])
    await assert.rejects(
      others[0].send('joinGroup', { invite: old }),
      NOT_VALID,
    );
  for (const person of others)
    await person.send('joinGroup', { invite: invite.code });
  assert.equal((await read()).memberIds.length, 7);
});

test("a wrong, a regenerated and a deleted group's invite get the same answer", async (t) => {
  const { server, ana, others, groupId, code, token } = await office(t, 'Ben');
  const [ben] = others;
  async function isDead(invite) {
    for (const [name, secret] of [
      ['previewCode', invite.code],
      ['joinGroup', invite.code],
      ['previewLink', invite.token],
      ['joinGroup', invite.token],
    ])
      await assert.rejects(ben.send(name, { invite: secret }), NOT_VALID);
  }
  await isDead({ code: WRONG.invite, token: 'z'.repeat(26) });
  await ana.send('regenerateInvite', { groupId });
  await isDead({ code, token });
  const invite = await readInviteOf(server, groupId);
  await ana.send('leaveGroup', { groupId, deleteGroup: true });
  await isDead(invite);
});

test('10 wrong codes an hour, previews and parallel guesses included; links still work', async (t) => {
  const { server, others, code, token } = await office(t, 'Ben', 'Cai');
  const [ben, cai] = others;
  for (let i = 0; i < 11; i++) await ben.send('previewCode', { invite: code });
  assert.deepEqual(
    await outcomes(
      times(14, (i) => ben.send(i % 2 ? 'previewCode' : 'joinGroup', WRONG)),
    ),
    [...times(10, () => 'not-found'), ...times(4, () => 'resource-exhausted')],
  );
  for (const name of ['previewCode', 'joinGroup'])
    await assert.rejects(ben.send(name, { invite: code }), /10 wrong codes/);

  await cai.send('joinGroup', { invite: code });
  await ben.send('joinGroup', { invite: token });
  server.advance(HOUR);
  const { memberCount } = await ben.send('previewCode', { invite: code });
  assert.equal(memberCount, 3);
});

test('two people racing for the 200th seat: one gets it, and the other is told the limit', async (t) => {
  const { server, ana, others, groupId, token, read } = await office(
    t,
    'Ben',
    'Cai',
  );
  await fillGroup(server, groupId, 199);
  const results = await Promise.allSettled(
    others.map((person) => person.send('joinGroup', { invite: token })),
  );
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.message ?? []),
    ['This group is full. A group can have at most 200 members.'],
  );
  assert.deepEqual(await ana.send('joinGroup', { invite: token }), { groupId });
  assert.equal((await read()).memberIds.length, 200);
});

test('a person is in at most 100 groups, made or joined', async (t) => {
  const { server, others, token, read } = await office(t, 'Ben');
  const [ben] = others;
  const group = await read();
  await server.store.transact(async (tx) => {
    for (let i = 0; i < 99; i++)
      tx.set(groupDoc(`old${i}`), { ...group, memberIds: [ben.uid] });
  });
  const create = () => ben.send('createGroup', { name: 'One', type: 'family' });
  await create();
  await assert.rejects(create(), /at most 100 groups/);
  await assert.rejects(
    ben.send('joinGroup', { invite: token }),
    /at most 100 groups/,
  );
  assert.equal(await server.store.count(groupsOf(ben.uid)), 100);
});

test('two groups that draw the same code at the same moment end up with different ones', async (t) => {
  const { store } = createTestServer(t);
  const create = (groupId) =>
    store.transact(async (tx) => {
      let draws = 5;
      const invite = await unusedInvite(tx, () => draws++ % 31);
      issueInvite(tx, groupId, invite);
      return invite.code;
    });
  const codes = await Promise.all(['g1', 'g2'].map(create));
  assert.deepEqual(codes.sort(), ['56789A', '6789AB']);
});

test('a name is 1 to 40 characters of any script, and a repeated request makes one group', async (t) => {
  const server = createTestServer(t);
  const [ana] = await createActors(server, 'Ana');
  const create = (name, requestId) =>
    ana.send('createGroup', { name, type: 'friends' }, requestId);
  await assert.rejects(create(' \n'), /Enter a group name/);
  await assert.rejects(create('🍜'.repeat(41)), /at most 40/);
  await create('  金曜  ランチ 👨‍👩‍👧 عائلة ', 'same');
  await create('  金曜  ランチ 👨‍👩‍👧 عائلة ', 'same');
  assert.deepEqual(
    (await server.store.list(groupsOf(ana.uid))).map(({ name }) => name),
    ['金曜 ランチ 👨‍👩‍👧 عائلة'],
  );
});

test("a link's page names the group as text, and fetching it changes nothing", async (t) => {
  const { server, ana, groupId, code, token, read } = await office(t);
  const name = `"><script>$&</script>`;
  await ana.send('editGroup', { groupId, name, type: 'office' });
  const before = await read();
  async function cardTitle(path) {
    const page = await (await site.request(path, {}, server)).text();
    assert.match(page, /id="root"/);
    return /property="og:title" content="([^"]*)"/.exec(page)[1];
  }
  for (const end of ['', '.', '/', '?fbclid=IwAR0', '?bill=B1'])
    assert.equal(
      await cardTitle(`/j/${token}${end}`),
      'Join “&quot;&gt;&lt;script&gt;$&amp;&lt;/script&gt;” on Salusalo',
    );
  for (const secret of [code, 'z1'.repeat(13), '__x__', 'a%2Fb'])
    assert.equal(await cardTitle(`/j/${secret}`), 'Join a group on Salusalo');
  assert.deepEqual(await read(), before);
});

test('the app-link files follow the settings', async () => {
  const get = (file, settings) =>
    site.request(`/.well-known/${file}`, {}, { settings });
  const settings = {
    appId: 'ph.salusalo',
    apple: { teamId: 'TEAM123456' },
    androidCertFingerprints: ['AA:BB'],
  };
  const apple = await get('apple-app-site-association', settings);
  assert.match(apple.headers.get('content-type'), /^application\/json/);
  assert.deepEqual((await apple.json()).applinks.details, [
    {
      appIDs: ['TEAM123456.ph.salusalo'],
      components: [
        { '/': '/j/*' },
        { '/': '/groups/*' },
        { '/': '/bills/*' },
        { '/': '/balances/*' },
      ],
    },
  ]);
  const [{ target }] = await (await get('assetlinks.json', settings)).json();
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'ph.salusalo',
    sha256_cert_fingerprints: ['AA:BB'],
  });
  for (const file of ['apple-app-site-association', 'assetlinks.json']) {
    const unset = await get(file, { apple: null, androidCertFingerprints: [] });
    assert.equal(unset.status, 404);
  }
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { billsOfGroup, everyBillOf } from '@/lib/bills/refs';
import { groupsOf } from '@/lib/groups/refs';
import {
  debtsOfBill,
  debtsOfPair,
  everyDebtOfGroup,
  latestSettleUpOf,
  openDebtsOf,
  openDebtsOfGroup,
} from '@/lib/ledger/refs';
import { rsvpsBy } from '@/lib/outings/refs';
import { ballotsBy, openPlansFor } from '@/lib/plans/refs';
import { queryRef } from '@/lib/refs';
import { allRefs } from '../support/allRefs';
import { ACTORS, isAllowed, openWorld, WORLD } from './world';

const OWNER = ['owner'];
const MEMBERS = ['member', 'owner', 'organizer'];
const ON_THE_BILL = ['owner', 'organizer', 'removed', 'pass-letIn'];
const VOTERS = [...MEMBERS, 'pass-groupGuest'];
const MEMBERS_AND_DINERS = [
  ...MEMBERS,
  'removed',
  'pass-billGuest',
  'pass-letIn',
  'visitor',
];
const SIGNED_IN = ['stranger', ...MEMBERS, 'removed', 'visitor'];

const readBy = (actors) => ({ get: actors, list: actors });
const ownDocument = (fields, owner = OWNER) => ({
  data: { v: 2, at: 1, ...fields },
  ...(owner && { create: owner, update: owner }),
});

/** One document of each collection, and who may do what to it. Whatever is not listed is refused. */
const TABLE = {
  'users/owner': {
    get: OWNER,
    ...ownDocument({ displayName: 'Ana', createdAt: 1 }),
  },
  'users/owner/inbox/x': readBy(OWNER),
  'users/owner/photos/x': { get: OWNER },
  'users/owner/reviewed/x': { get: OWNER },
  'users/owner/requests/x': {},
  'users/owner/scans/x': {},
  'users/owner/mailCounts/x': {},
  'users/pass-groupGuest': ownDocument(
    { displayName: 'Jun', createdAt: 1 },
    null,
  ),
  'groups/g': { get: VOTERS },
  'groups/g/invite/current': { get: MEMBERS },
  'groups/g/plans/voting': readBy(VOTERS),
  ...Object.fromEntries(
    ACTORS.filter((actor) => /pass|visitor/.test(actor)).flatMap((actor) =>
      [
        ['groups/g/plans/voting/ballots', VOTERS, {}],
        [
          'groups/g/plans/decided/rsvps',
          VOTERS,
          { status: 'no', guests: 0, optionId: 'won' },
        ],
        ['bills/draft/claims', MEMBERS_AND_DINERS, {}],
      ].map(([collection, readers, fields]) => [
        `${collection}/${actor}`,
        {
          ...readBy(readers),
          ...ownDocument(fields, readers.includes(actor) && [actor]),
          only: [actor],
        },
      ]),
    ),
  ),
  'groups/g/plans/voting/ballots/owner': {
    ...readBy(VOTERS),
    ...ownDocument({ votes: { a: true } }),
  },
  'groups/g/plans/decided/rsvps/owner': {
    ...readBy(VOTERS),
    ...ownDocument({ status: 'yes', guests: 0, optionId: 'won' }),
  },
  'groups/g/plans/decided/nudges/owner': {},
  'bills/draft': { get: MEMBERS_AND_DINERS },
  'bills/another': { get: [...MEMBERS, 'pass-replacedLink'] },
  'bills/draft/claims/owner': {
    ...readBy(MEMBERS_AND_DINERS),
    ...ownDocument({ lines: {} }),
  },
  'bills/draft/photos/x': { get: ON_THE_BILL },
  'bills/draft/guestLinks/owner': {},
  'debts/on-a-bill': {
    get: MEMBERS_AND_DINERS,
    data: { billId: 'draft', groupId: 'g', actorIds: ['owner'], openFor: [] },
  },
  'debts/outlived-its-bill-and-group': {
    get: ['owner', 'removed'],
    data: {
      billId: 'gone',
      groupId: 'gone',
      actorIds: ['owner', 'removed'],
      openFor: [],
    },
  },
  'debts/of-a-guest': {
    get: [...MEMBERS, 'pass-groupGuest'],
    data: {
      billId: 'gone',
      groupId: 'g',
      actorIds: ['owner', 'pass-groupGuest'],
      openFor: [],
    },
  },
  'seatRequests/x': {
    get: ['organizer', 'pass-moved'],
    data: { uid: 'pass-moved', deciderIds: ['organizer'] },
  },
  'settleUps/x': {
    get: [...MEMBERS, 'removed'],
    data: { groupId: 'g', affectedIds: ['removed'] },
  },
  'restaurants/x': { get: SIGNED_IN },
  'reviews/owner': readBy(SIGNED_IN),
  'reviews/owner/photos/x': { get: SIGNED_IN },
  'appleTokens/owner': {},
  'downloads/hash': {},
  'bookingContacts/owner': {},
  'bookingRequests/owner': {},
  'catalogue/owner': {},
  'counters/owner': {},
  'deletions/stranger': {},
  'deliveries/owner': {},
  'departures/owner': {},
  'format/owner': {},
  'invites/owner': {},
  'reviewReports/owner': {},
  'searchPack/owner': {},
  'secrets/owner': {},
  'signInCodes/owner': {},
  'usage/owner': {},
  'anythingElse/owner': {},
};

const collectionsIn = (path) =>
  path.split('/').filter((_, index) => index % 2 === 0);

async function whoMay(actors, attempt) {
  const answers = await Promise.all(
    actors.map((actor) => isAllowed(attempt(actor))),
  );
  return actors.filter((_, index) => answers[index]);
}

test('every collection × actor × operation', async (t) => {
  const { as, store } = await openWorld(t);
  for (const [
    path,
    { data = WORLD[path] ?? { v: 2 }, only = ACTORS, ...rights },
  ] of Object.entries(TABLE)) {
    await t.test(path, async () => {
      const allowed = {};
      await store({ [path]: null });
      // One at a time, or one actor's create would make the next an update.
      for (const actor of only) {
        if (!(await isAllowed(setDoc(doc(as[actor], path), data)))) continue;
        (allowed.create ??= []).push(actor);
        await store({ [path]: null });
      }
      await store({ [path]: data });
      for (const [operation, attempt] of Object.entries({
        get: getDoc,
        list: (document) => getDocs(document.parent),
        update: (document) => updateDoc(document, data),
        delete: deleteDoc,
      })) {
        const actors = await whoMay(only, (actor) =>
          attempt(doc(as[actor], path)),
        );
        if (actors.length > 0) allowed[operation] = actors;
      }
      const expected = Object.entries(rights)
        .map(([operation, actors]) => [
          operation,
          actors.filter((actor) => only.includes(actor)),
        ])
        .filter(([, actors]) => actors.length > 0);
      assert.deepEqual(allowed, Object.fromEntries(expected));
    });
  }
});

test('the table has every collection that the code or the rules name', async () => {
  const tabled = Object.keys(TABLE).map((path) =>
    collectionsIn(path).join('/'),
  );
  const inCode = (await allRefs())
    .filter((ref) => !ref.anyParent)
    .map((ref) => collectionsIn(ref.path).join('/'));
  const nesting = [];
  const inRules = [
    ...readFileSync('firestore.rules', 'utf8').matchAll(
      /^ {4}( *)match \/(\w+)\//gm,
    ),
  ].map(([, indent, name]) => {
    nesting.splice(indent.length / 2, Infinity, name);
    return nesting.join('/');
  });
  assert.ok(inRules.includes('groups/plans/ballots'));
  assert.deepEqual(
    [...new Set([...inCode, ...inRules])].filter(
      (collection) => !tabled.includes(collection),
    ),
    [],
  );
});

const ask = (db, { path, anyParent, where: filters = [] }) =>
  getDocs(
    query(
      anyParent ? collectionGroup(db, path) : collection(db, path),
      ...filters.map((filter) => where(...filter)),
    ),
  );

const underAnyParent = (name, ...where) =>
  queryRef(name, { anyParent: true, where });

const QUERIES = {
  'my groups': [groupsOf('owner'), OWNER],
  "a guest's groups": [groupsOf('pass-groupGuest'), ['pass-groupGuest']],
  'my bills': [everyBillOf('removed'), ['removed']],
  "a group's bills": [billsOfGroup('g', 5), MEMBERS],
  "a guest's debts": [openDebtsOf('pass-billGuest'), ['pass-billGuest']],
  'my open debts': [openDebtsOf('owner'), OWNER],
  'my debts with one person': [
    debtsOfPair('removed', 'owner~removed', 20),
    ['removed'],
  ],
  "a bill's debts": [debtsOfBill('draft'), MEMBERS_AND_DINERS],
  "a group's open debts": [openDebtsOfGroup('g'), MEMBERS],
  "a group's whole ledger": [everyDebtOfGroup('g'), MEMBERS],
  "a group's settle-up": [latestSettleUpOf('g'), MEMBERS],
  'debts outside any group': [everyDebtOfGroup(null), []],
  'debts on no bill': [debtsOfBill(null), []],
  'the whole ledger': [queryRef('debts'), []],
  'my open plans': [openPlansFor('owner'), OWNER],
  'my past plans': [
    underAnyParent('plans', ['memberIds', 'array-contains', 'owner']),
    [],
  ],
  'my ballots': [ballotsBy('owner', 0), OWNER],
  'my RSVPs': [rsvpsBy('owner', 0), OWNER],
  'all ballots': [underAnyParent('ballots'), []],
  'all RSVPs': [underAnyParent('rsvps'), []],
  'all plans': [underAnyParent('plans'), []],
  'all photos': [underAnyParent('photos'), []],
};

test("a query across collections finds only what is one's own", async (t) => {
  const { as } = await openWorld(t);
  for (const [name, [ref, expected]] of Object.entries(QUERIES))
    assert.deepEqual(
      await whoMay(ACTORS, (actor) => ask(as[actor], ref)),
      expected,
      name,
    );
});

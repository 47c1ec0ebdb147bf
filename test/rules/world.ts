import { readFileSync } from 'node:fs';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore/lite';
import { ADMIN_TOKEN, firestoreAs } from '@/dev/firestoreAs';
import { claimsOf } from '@/dev/logins';
import { LOOPBACK, ports } from '@/dev/stack/place';

setLogLevel('silent');

export const ACTORS = [
  'signedOut',
  'unvetted',
  'readdressed',
  'stranger',
  'member',
  'owner',
  'organizer',
  'removed',
  'pass-groupGuest',
  'pass-billGuest',
  'pass-letIn',
  'visitor',
  'pass-moved',
  'pass-replacedLink',
];

const group = {
  memberIds: ['organizer', 'owner', 'member'],
  guestIds: ['pass-groupGuest'],
};
const openPlan = {
  organizerId: 'organizer',
  voteDeadline: Date.now() + 86_400_000,
};

/**
 * `owner` and `removed` dined, and `member` did not. `removed` has since left the group.
 * Three came by the bill's link, and one of them has been let in. `pass-moved` has lost its
 * seat but left documents behind, and `pass-replacedLink` holds one on another bill.
 */
export const WORLD = {
  'groups/g': group,
  'groups/g/plans/voting': { ...openPlan, state: 'voting', decision: null },
  'groups/g/plans/decided': {
    ...openPlan,
    state: 'decided',
    decision: { optionId: 'won' },
  },
  'bills/draft': {
    groupId: 'g',
    state: 'draft',
    peopleIds: [
      'organizer',
      'owner',
      'removed',
      'pass-billGuest',
      'pass-letIn',
      'visitor',
    ],
    heldBackIds: ['pass-billGuest', 'visitor'],
  },
  'bills/draft/claims/pass-moved': { v: 2, at: 1 },
  'groups/g/plans/voting/ballots/pass-moved': { v: 2, at: 1 },
  'bills/another': {
    groupId: 'g',
    state: 'draft',
    peopleIds: ['organizer', 'pass-replacedLink'],
  },
};

function tokenOf(actor) {
  if (actor === 'signedOut') return undefined;
  if (actor.startsWith('pass-')) return { sub: actor };
  const { provedEmail, ...token } = claimsOf('owner');
  // The hardest cases have the owner's own uid: a password's session, and one that proved another address.
  if (actor === 'unvetted') return token;
  if (actor === 'readdressed')
    return { ...token, provedEmail: 'eve@example.com' };
  return claimsOf(actor);
}

/** The rules on an empty emulator project, holding WORLD. */
export async function openWorld(t) {
  const projectId = `demo-${crypto.randomUUID().slice(0, 18)}`;
  await initializeTestEnvironment({
    projectId,
    firestore: {
      host: LOOPBACK,
      port: ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });

  // The lite SDK, since the full one opens a new stream after each refusal.
  function connect(token) {
    const app = initializeApp({ projectId }, crypto.randomUUID());
    t.after(() => deleteApp(app));
    return firestoreAs(app, token).writer;
  }
  const admin = connect(ADMIN_TOKEN);

  /** Null deletes. */
  function store(documents) {
    const batch = writeBatch(admin);
    for (const [path, data] of Object.entries(documents))
      if (data) batch.set(doc(admin, path), data);
      else batch.delete(doc(admin, path));
    return batch.commit();
  }

  await store(WORLD);
  return {
    store,
    as: Object.fromEntries(
      ACTORS.map((actor) => [actor, connect(tokenOf(actor))]),
    ),
  };
}

export const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );

import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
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

/** The rules on an empty emulator project, holding WORLD. */
export async function openWorld(t) {
  const environment = await initializeTestEnvironment({
    projectId: `demo-${crypto.randomUUID().slice(0, 18)}`,
    firestore: {
      host: LOOPBACK,
      port: ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  t.after(() => environment.cleanup());

  const contextOf = (actor) => {
    if (actor === 'signedOut') return environment.unauthenticatedContext();
    if (actor.startsWith('pass-'))
      return environment.authenticatedContext(actor);
    const { provedEmail, ...token } = claimsOf('owner');
    // The hardest cases have the owner's own uid: a password's session, and one that proved another address.
    if (actor === 'unvetted')
      return environment.authenticatedContext('owner', token);
    if (actor === 'readdressed')
      return environment.authenticatedContext('owner', {
        ...token,
        provedEmail: 'eve@example.com',
      });
    return environment.authenticatedContext(actor, claimsOf(actor));
  };

  /** Null deletes. */
  const store = (documents) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, data]) =>
          data ? db.doc(path).set(data) : db.doc(path).delete(),
        ),
      );
    });

  await store(WORLD);
  return {
    store,
    as: Object.fromEntries(
      ACTORS.map((actor) => [actor, contextOf(actor).firestore()]),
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

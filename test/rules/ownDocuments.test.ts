import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doc, setDoc } from 'firebase/firestore/lite';
import { isAllowed, openWorld, WORLD } from './world';

const PROFILE = { displayName: 'Ana', createdAt: 1 };
const BALLOT = { votes: { a: true } };
const RSVP = { status: 'yes', guests: 3, optionId: 'won' };
const CLAIMS = { lines: { a: 'share@1', b: '2@14', c: '0@3' } };
const ownClaims = (lines) => ['bills/draft/claims/owner', { lines }];
const manyClaims = (count, idLength) =>
  ownClaims(
    Object.fromEntries(
      Array.from({ length: count }, (_, index) => [
        String(index).padStart(idLength, 'x'),
        'share@999999999',
      ]),
    ),
  );

const ballotOn = (plan, uid = 'owner') =>
  `groups/g/plans/${plan}/ballots/${uid}`;
const rsvpOn = (plan, uid = 'owner') => `groups/g/plans/${plan}/rsvps/${uid}`;
const planIn = (state) => ({ ...WORLD['groups/g/plans/decided'], state });

// Each is written by the person whose uid ends its path.
const ALLOWED = {
  'a profile with every setting': [
    'users/owner',
    {
      ...PROFILE,
      phone: '+639171234567',
      pushTokens: { a: '', h: 'abc' },
      notices: { youOwe: false },
      mailNotices: false,
      payment: { gcash: '+639171234567', maya: null },
      blocked: { ben: true },
    },
  ],
  'a name of a letter and 39 emoji': [
    'users/owner',
    { ...PROFILE, displayName: `美${'🍜'.repeat(39)}` },
  ],
  'a name with accents and a joined emoji': [
    'users/owner',
    { ...PROFILE, displayName: 'Iñiga 美 👩\u200D🍳' },
  ],
  'a ballot that says none work': [ballotOn('voting'), { none: true }],
  'an RSVP once booked': [rsvpOn('booked'), RSVP],
  'a claim on every line of the longest bill': manyClaims(300, 24),
  'claims by a member who was not yet a diner': [
    'bills/draft/claims/member',
    CLAIMS,
  ],
  'claims by a diner who has left the group': [
    'bills/draft/claims/removed',
    CLAIMS,
  ],
};

const REFUSED = {
  'a role': ['users/owner', { ...PROFILE, role: 'organizer' }],
  'a paid feature': ['users/owner', { ...PROFILE, premium: true }],
  'a field hidden in the payment details': [
    'users/owner',
    { ...PROFILE, payment: { verified: true } },
  ],
  ...Object.fromEntries(
    [
      ...['', '   ', '\u3164', 'former member', 'Former \u3164Member.'].map(
        (displayName) => ({ displayName }),
      ),
      ...[{ i: 'abc' }, { a: ['abc'] }, 'abc'].map((pushTokens) => ({
        pushTokens,
      })),
    ].map((fields) => [
      JSON.stringify(fields),
      ['users/owner', { ...PROFILE, ...fields }],
    ]),
  ),
  'an endless name': [
    'users/owner',
    { ...PROFILE, displayName: 'a'.repeat(2000) },
  ],
  'a name with a second line': [
    'users/owner',
    { ...PROFILE, displayName: 'Ana\nConfirm here instead' },
  ],
  'a number that is drawn backwards': [
    'users/owner',
    { ...PROFILE, payment: { gcash: '\u202E09171234567' } },
  ],
  'another format version': ['users/owner', { ...PROFILE, v: 1 }],
  'the profile of a deleted account': ['users/stranger', PROFILE],
  'a weighted vote': [ballotOn('voting'), { votes: { a: 5 } }],
  'a ballot with another field': [ballotOn('voting'), { ...BALLOT, weight: 2 }],
  'a ballot past the deadline': [ballotOn('overdue'), BALLOT],
  'a ballot once decided': [ballotOn('decided'), BALLOT],
  'a ballot older than the one held': [ballotOn('voting', 'member'), BALLOT],
  "a stranger's ballot": [ballotOn('voting', 'stranger'), BALLOT],
  "a removed member's ballot": [ballotOn('voting', 'removed'), BALLOT],
  "a removed member's RSVP": [rsvpOn('decided', 'removed'), RSVP],
  'an RSVP while voting': [rsvpOn('voting'), RSVP],
  'an RSVP once cancelled': [rsvpOn('cancelled'), RSVP],
  'an RSVP once done': [rsvpOn('done'), RSVP],
  'an RSVP to an option that lost': [
    rsvpOn('decided'),
    { ...RSVP, optionId: 'lost' },
  ],
  'a fourth guest': [rsvpOn('decided'), { ...RSVP, guests: 4 }],
  'an unknown answer': [rsvpOn('decided'), { ...RSVP, status: 'attended' }],
  'claims on a final bill': ['bills/final/claims/owner', CLAIMS],
  'a claim that is a long text': ownClaims({ a: 'x'.repeat(900_000) }),
  'many claims run into one': ownClaims({ a: 'share@1 '.repeat(1000) + '1@1' }),
  'a claim that is a map': ownClaims({ a: { junk: 'x'.repeat(900_000) } }),
  'a claim that is a list': ownClaims({ a: ['share@1'] }),
  'a claim that is a number': ownClaims({ a: 1 }),
  'claims under long names': manyClaims(300, 1000),
  'too many claims': manyClaims(1501, 4),
  'claims with an amount': [
    'bills/draft/claims/owner',
    { ...CLAIMS, amount: 0 },
  ],
  "a stranger's claims": ['bills/draft/claims/stranger', CLAIMS],
};

test("what one may write in one's own documents", async (t) => {
  const { as, store } = await openWorld(t);
  await store({
    'groups/g/plans/overdue': {
      ...planIn('voting'),
      voteDeadline: Date.now() - 1000,
    },
    'groups/g/plans/booked': planIn('booked'),
    'groups/g/plans/done': planIn('done'),
    'groups/g/plans/cancelled': planIn('cancelled'),
    'bills/final': { ...WORLD['bills/draft'], state: 'final' },
    'deletions/stranger': { dueAt: null },
    [ballotOn('voting', 'member')]: { v: 2, at: 11 },
  });
  for (const [verdict, cases] of [
    ['allows', ALLOWED],
    ['refuses', REFUSED],
  ]) {
    for (const [name, [path, fields]] of Object.entries(cases)) {
      await t.test(`${verdict} ${name}`, async () => {
        const document = doc(as[path.split('/').at(-1)], path);
        const write = setDoc(document, { v: 2, at: 10, ...fields });
        assert.equal(await isAllowed(write), verdict === 'allows');
      });
    }
  }
});

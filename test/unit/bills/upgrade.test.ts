import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { billSchema } from '@/lib/bills/bill';
import { applyClaims } from '@/lib/bills/claims';
import { upgradeDocument } from '@/lib/migrations';
import { seatIdOf, upgradeBill } from '@/lib/migrations/bills';
import { sum } from '@/lib/money';
import { DAY } from '@/lib/time';
import documents from '../../fixtures/format-1/documents.json';

const IDS = ['ana', 'ben', 'cai', 'guest-0'];
const REVISION = 6;
const QUANTITY = 6;
const NOON = Date.UTC(2027, 0, 7, 4);

/** Who counted and who shared the one line, by format 1's rules. */
function asReleased(rulings, ownClaims, restShared) {
  const claims = IDS.map((id) => {
    const ruling = rulings.findLast(({ dinerId }) => (dinerId ?? id) === id);
    const own = ownClaims[id];
    const outranks = () =>
      (own.seen >= ruling.revision && own.seen <= REVISION) ||
      (own.madeAt > ruling.at && own.madeAt < ruling.at + DAY);
    return [
      seatIdOf('b', id),
      (own && (!ruling || outranks()) ? own : ruling)?.claim,
    ];
  });
  const counts = claims.filter(([, claim]) => claim > 0);
  const sharing = claims.filter(([, claim]) => claim === 'share');
  const sharers = sharing.length === 0 && restShared ? claims : sharing;
  const isAllCounted = sum(counts.map(([, count]) => count)) >= QUANTITY;
  return { counts, sharers: sharers.map(([id]) => id), isAllCounted };
}

test('whatever the diners and the organizer said, and when, the upgraded bill agrees', () => {
  const claim = fc.constantFrom('share', 0, 0, 1, 2);
  const own = fc.record({
    claim,
    seen: fc.constantFrom(1, 2, 3, 4, 5, REVISION, 99),
    madeAt: fc.constantFrom(null, NOON - 1, NOON + 1, NOON + 2 * DAY),
  });
  const ruled = fc.uniqueArray(
    fc.record({ dinerId: fc.constantFrom(null, ...IDS), claim }),
    { selector: ({ dinerId }) => dinerId },
  );
  const owns = fc.dictionary(fc.constantFrom('ana', 'ben', 'cai'), own);
  fc.assert(
    fc.property(ruled, owns, fc.boolean(), (said, ownClaims, restShared) => {
      const rulings = said.map(({ dinerId, claim }, index) => ({
        lineId: 'beer',
        dinerId,
        claim: dinerId ? claim : 'share',
        revision: 2 + index,
        at: NOON,
      }));
      const claims = Object.entries(ownClaims).map(([uid, beer]) => [
        uid,
        { v: 1, at: 0, lines: { beer } },
      ]);
      const old = {
        ...documents['bills/claiming'],
        payerId: 'ana',
        diners: IDS.map((id) => ({ id, name: id, guest: id === 'guest-0' })),
        lines: [{ id: 'beer', label: 'Beer', qty: QUANTITY, total: 540_00 }],
        rulings,
        restSharedIds: restShared ? ['beer'] : [],
        revision: REVISION,
      };
      const [line] = applyClaims(
        billSchema.parse(upgradeBill(old, 'b', Object.fromEntries(claims))),
        claims.map(([id, fields]) => ({
          ...upgradeDocument(`bills/b/claims/${id}`, fields),
          id,
        })),
      ).items;
      const before = asReleased(rulings, ownClaims, restShared);
      assert.deepEqual([...line.counts], before.counts);
      if (!before.isAllCounted)
        assert.deepEqual([...line.sharers.keys()], before.sharers);
    }),
    { seed: 6, numRuns: 1000 },
  );
});

test('junk in an old claims document is dropped, and the sound claims stay', () => {
  const lines = {
    a: { claim: 2, seen: 3, junk: 'x'.repeat(9999) },
    b: { claim: 'x'.repeat(9999) },
    c: 'share@4',
    ['d'.repeat(999)]: { claim: 1, seen: 1 },
  };
  assert.deepEqual(upgradeDocument('bills/b/claims/ana', { v: 1, lines }), {
    lines: { a: '2@3', c: 'share@4' },
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { billDoc, billsOfPlan, claimsOf } from '@/lib/bills/refs';
import { memberName, membersOf, organizesGroup } from '@/lib/groups/group';
import { readsLostWith } from '@/lib/groups/lostReads';
import { groupDoc, groupsOf } from '@/lib/groups/refs';
import {
  NOBODY,
  withMember,
  withOrganizer,
  withoutMember,
} from '@/lib/groups/roster';
import { debtsOfBill, openDebtsOf, openDebtsOfGroup } from '@/lib/ledger/refs';
import { ballotsOf, openPlansOf } from '@/lib/plans/refs';

const rosterOf = (...names) =>
  names.reduce(
    (roster, name, index) => withMember(roster, `u${index}`, name, index),
    NOBODY,
  );

const shown = (...names) =>
  membersOf(rosterOf(...names)).map(({ name }) => name);

const organizersOf = (roster) =>
  roster.memberIds.filter((id) => organizesGroup(roster, id));

test('names that read alike are numbered in join order', () => {
  assert.deepEqual(shown('Ana', 'Ben', 'Ana', 'ana'), [
    'Ana',
    'Ben',
    'Ana (2)',
    'ana (3)',
  ]);
  assert.deepEqual(shown('José', 'Jose', 'Ｊｏｓｅ'), [
    'José',
    'Jose (2)',
    'Ｊｏｓｅ (3)',
  ]);
  assert.deepEqual(shown('Ana (2)', 'Ana', 'Ana'), [
    'Ana (2)',
    'Ana',
    'Ana (3)',
  ]);
});

test('names in any script stay as typed, and someone who left is a former member', () => {
  const names = ['美咲', 'محمد', 'ᜀᜈ', '👩‍🍳', '🍜', 'कमल', 'कमला'];
  assert.deepEqual(shown(...names), names);
  assert.equal(memberName(rosterOf('Ana'), 'gone'), 'former member');
});

test('the longest-standing member succeeds an organizer, and only an organizer', () => {
  const roster = withOrganizer(rosterOf('Ana', 'Ben', 'Cai'), 'u2');
  assert.deepEqual(organizersOf(withoutMember(roster, 'u2')), ['u0']);
  assert.deepEqual(organizersOf(withoutMember(roster, 'u0')), ['u2']);
});

test('through any joins, leavings and hand-overs there is one organizer, and join times are in order', () => {
  const step = fc.tuple(fc.constantFrom(...'abcde'), fc.boolean(), fc.nat());
  fc.assert(
    fc.property(fc.array(step, { minLength: 10 }), (steps) => {
      let roster = NOBODY;
      for (const [uid, leaves, now] of steps) {
        if (!roster.memberIds.includes(uid))
          roster = withMember(roster, uid, 'Ana', now);
        else roster = (leaves ? withoutMember : withOrganizer)(roster, uid);

        const { memberIds, members } = roster;
        const times = memberIds.map((id) => members[id].joinedAt);
        assert.equal(organizersOf(roster).length, Math.min(1, times.length));
        assert.deepEqual(Object.keys(members).sort(), [...memberIds].sort());
        assert.deepEqual(
          times,
          [...times].sort((a, b) => a - b),
        );
      }
    }),
    { seed: 3 },
  );
});

test('losing a group loses its reads, but not other groups or bills that one is on', () => {
  const key = { groupId: 'g1', planId: 'p1' };
  const bill = (id, groupId, peopleIds) => ({
    ref: billDoc(id),
    data: { groupId, peopleIds },
  });
  const isLost = readsLostWith(['g1'], 'ben', [
    bill('theirs', 'g1', ['ana']),
    bill('mine', 'g1', ['ana', 'ben']),
    bill('elsewhere', 'g10', ['ana']),
    { ref: billDoc('deleted'), data: null },
  ]);
  const lost = [
    groupDoc('g1'),
    openPlansOf('g1'),
    ballotsOf(key),
    billsOfPlan(key),
    billDoc('theirs'),
    claimsOf('theirs'),
    debtsOfBill('theirs'),
    openDebtsOfGroup('g1'),
  ];
  const kept = [
    groupsOf('ben'),
    groupDoc('g10'),
    billDoc('mine'),
    claimsOf('mine'),
    debtsOfBill('mine'),
    openDebtsOf('ben'),
    billDoc('elsewhere'),
  ];
  assert.deepEqual([...lost, ...kept].filter(isLost), lost);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { trial } from '@/dev/try/kinds/balances';
import {
  fewestTransfers,
  matchNets,
  netsOf,
  rematchNets,
} from '@/lib/ledger/transfers';
import { sum } from '@/lib/money';
import cases from '../../cases/balances.json';
import { seededRandom } from '../../support/random';

const netsFrom = (amounts) =>
  new Map(
    [...amounts, -sum(amounts)]
      .map((net, index) => [`p${index}`, net])
      .filter(([, net]) => net !== 0),
  );

const randomNets = (random, size, spread) =>
  netsFrom(
    Array.from({ length: size - 1 }, () => random.between(-spread, spread)),
  );

function assertClears(transfers, nets) {
  assert.deepEqual(netsOf(transfers), nets);
  for (const { from, to, amount } of transfers)
    assert.ok(amount > 0 && nets.get(from) < 0 && nets.get(to) > 0);
}

/** Tries every way of handing the first person's whole net to someone else. */
function fewestByTrial([first, ...rest]) {
  if (first === undefined) return 0;
  if (first === 0) return fewestByTrial(rest);
  const counts = rest.map((net, index) =>
    net * first < 0
      ? 1 + fewestByTrial(rest.with(index, net + first))
      : Infinity,
  );
  return Math.min(...counts);
}

test('the worked examples', () => {
  const results = trial(['test/cases/balances.json']);
  cases.forEach(({ name, expect }, index) => {
    const { net, owes, fewest } = results[index];
    assert.deepEqual({ net, owes, fewestCount: fewest.length }, expect, name);
    assert.deepEqual(Object.fromEntries(netsOf(fewest)), net, name);
  });
});

test('the fewest transfers are as few as an exhaustive search finds, and often fewer than matching', () => {
  const random = seededRandom(1);
  let beaten = 0;
  for (let run = 0; run < 400; run++) {
    const nets = randomNets(random, random.between(2, 9), 9);
    const transfers = fewestTransfers(nets);
    assertClears(transfers, nets);
    assert.equal(transfers.length, fewestByTrial([...nets.values()]));
    if (transfers.length < matchNets(nets).length) beaten++;
  }
  assert.ok(beaten > 20);
});

test('16 people who make four hidden circles take 12 transfers', () => {
  const random = seededRandom(2);
  const circles = [0, 1, 2, 3].map(() => [
    ...randomNets(random, 4, 9_999_999).values(),
  ]);
  const nets = netsFrom(
    [0, 1, 2, 3].flatMap((place) => circles.map((circle) => circle[place])),
  );
  const transfers = fewestTransfers(nets);
  assertClears(transfers, nets);
  assert.deepEqual([nets.size, transfers.length], [16, 12]);
});

test('any number of people take at most one transfer fewer than their number', () => {
  const random = seededRandom(3);
  for (const size of [2, 5, 17, 40, 200]) {
    const nets = randomNets(random, size, 999_999);
    for (const transfers of [matchNets(nets), fewestTransfers(nets)]) {
      assertClears(transfers, nets);
      assert.ok(transfers.length < nets.size);
    }
  }
});

test('a correction keeps the pairs, and leaves alone whoever it does not concern', () => {
  const earlier = [
    { from: 'c', to: 'a', amount: 300 },
    { from: 'd', to: 'b', amount: 200 },
    { from: 'e', to: 'b', amount: 100 },
  ];
  const rematch = (nets) => rematchNets(new Map(Object.entries(nets)), earlier);
  assert.deepEqual(
    rematch({ a: 300, b: 300, c: -300, d: -200, e: -100 }),
    earlier,
  );
  assert.deepEqual(rematch({ a: 300, b: 300, c: -300, d: -50, e: -250 }), [
    earlier[0],
    { from: 'd', to: 'b', amount: 50 },
    { from: 'e', to: 'b', amount: 250 },
  ]);

  const random = seededRandom(4);
  for (let run = 0; run < 200; run++) {
    const nets = randomNets(random, 8, 999);
    const transfers = rematchNets(nets, matchNets(randomNets(random, 8, 999)));
    assertClears(transfers, nets);
    assert.equal(
      new Set(transfers.map(({ from, to }) => from + to)).size,
      transfers.length,
    );
  }
});

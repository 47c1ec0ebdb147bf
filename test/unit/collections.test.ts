import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ALL_COLLECTIONS } from '@/functions/collections';
import { COLLECTIONS, parseDocument } from '@/lib/collections';
import { upgradeDocument } from '@/lib/migrations';
import documents from '../fixtures/format-1/documents.json';
import phones from '../fixtures/format-1/phones.json';
import { allRefs } from '../support/allRefs';

const collectionIn = ({ kind, path }) =>
  path.split('/').at(kind === 'doc' ? -2 : -1);

test('every declared ref has a schema, and every schema a ref', async () => {
  const declaredIn = async (...folders) =>
    new Set(['photos', ...(await allRefs(folders)).map(collectionIn)]);
  assert.deepEqual(
    await declaredIn('lib', 'functions'),
    new Set(Object.keys(ALL_COLLECTIONS)),
  );
  assert.deepEqual(await declaredIn('lib'), new Set(Object.keys(COLLECTIONS)));
});

test('whatever is stored, parsing gives a document or a problem', () => {
  const damaged = fc
    .tuple(
      fc.constantFrom(...Object.entries(documents)),
      fc.nat(),
      fc.anything(),
      fc.boolean(),
    )
    .map(([[path, fields], nth, junk, whole]) => {
      const names = Object.keys(fields);
      return [
        path,
        whole ? junk : { ...fields, [names[nth % names.length]]: junk },
      ];
    });
  fc.assert(
    fc.property(damaged, ([path, stored]) => {
      const { document, problem } = parseDocument(
        path,
        stored,
        ALL_COLLECTIONS,
      );
      return Boolean(document) !== Boolean(problem);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a bad claim costs only itself', () => {
  const lines = {
    a: '2@1',
    b: { claim: -1 },
    c: null,
    d: 7,
  };
  const { document } = parseDocument('bills/b/claims/ana', { lines, at: 1 });
  assert.deepEqual(Object.keys(document.lines), ['a']);
});

test('an upgrade of what phones write is safe to repeat', () => {
  const unsent = Object.entries(phones.ana)
    .filter(([key]) => key.includes(':outbox:'))
    .flatMap(([, changes]) => JSON.parse(changes))
    .map(({ path, fields }) => [path, fields]);
  const stored = Object.entries(documents).filter(([path]) =>
    /(users|ballots|rsvps|claims)\/\w+$/.test(path),
  );
  assert.equal(unsent.length, 8);
  for (const [path, fields] of [...unsent, ...stored]) {
    const once = upgradeDocument(path, fields);
    assert.deepEqual(upgradeDocument(path, { ...once, v: 1 }), once, path);
  }
});

import assert from 'node:assert/strict';
import fc from 'fast-check';
import { COMMANDS } from '@/lib/commands';
import { Refusal } from '@/lib/refusal';
import { senderFor } from './actors';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 30);

export const COMBINING_MARKS = `a${'\u0301'.repeat(40_000)}${'\u0316'.repeat(40_000)}`;

export const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

const TEXTS = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[a-z\d]{1,20}$/),
  fc.constantFrom(
    ...['', ' ', '.', '..', 'a/b', 'a.b', '__a__', '__proto__', 'toString'],
    ...['\0', '\uD800', '\u3164', '\u202Eabc', '<b>', '=1+1', 'a\r\nBcc: b'],
    '9'.repeat(4000),
    ' '.repeat(4000),
    `a${'\u0301\u0316'.repeat(2000)}`,
  ),
);
const NUMBERS = fc.oneof(
  fc.double(),
  fc.maxSafeInteger(),
  fc.integer({ min: -2, max: 1000 }),
);
const ANYTHING = fc.oneof(
  TEXTS,
  NUMBERS,
  fc.jsonValue({ maxDepth: 3 }),
  fc.constant(undefined),
);

/** Mostly of the value's own type, since those get past the schema to the handler. */
function replacementsFor(value) {
  const alike = Array.isArray(value)
    ? fc.constantFrom([], [...value, ...value], Array(400).fill(value[0]))
    : { string: TEXTS, number: NUMBERS }[typeof value];
  return alike ? fc.oneof(alike, alike, ANYTHING) : ANYTHING;
}

/** For each place in a value, the value with something else in that place. */
const mutationsOf = (value) => [
  replacementsFor(value),
  ...Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, inner]) =>
      mutationsOf(inner).map((mutation) =>
        mutation.map((other) =>
          Array.isArray(value)
            ? value.with(Number(key), other)
            : { ...value, [key]: other },
        ),
      ),
  ),
];

/** The same server, on which every transaction runs to its end and is then undone. */
function rehearsalOf(server) {
  const nothing = async () => {};
  const transact = (work) =>
    server.store
      .transact(async (tx) => {
        throw Object.assign(new Error(), { undone: await work(tx) });
      })
      .catch((ending) =>
        'undone' in ending ? ending.undone : Promise.reject(ending),
      );
  return {
    ...server,
    store: { ...server.store, transact, deleteTree: nothing },
    mail: { send: nothing },
  };
}

/** Sends seeded variations of a sound input. Each must be answered or refused with a sentence. */
export async function fuzzCommand(server, sender, name, input) {
  const schema = COMMANDS[name].input;
  const fields = Object.keys((schema.sourceType?.() ?? schema).shape ?? {});
  const sound = {
    ...Object.fromEntries(fields.map((field) => [field, undefined])),
    // A photo is cut short, as reading a whole one takes seconds.
    ...JSON.parse(JSON.stringify(input), (_key, value) =>
      typeof value === 'string' ? value.slice(0, 1000) : value,
    ),
  };
  const send = senderFor(rehearsalOf(server), sender.uid);
  const variations = fc
    .oneof(...mutationsOf(sound))
    // The sound input itself might delete the account in Auth, which cannot be undone.
    .filter((varied) => JSON.stringify(varied) !== JSON.stringify(input));
  await fc.assert(
    fc.asyncProperty(variations, async (varied) => {
      await send(name, varied).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
        assert.match(error.message, /^[^a-z].{8,300}$/);
      });
    }),
    { seed: SEED, numRuns: RUNS, endOnFailure: true },
  );
}

import uuid from 'react-native-uuid';
import { z } from 'zod/v3';
import { draftOf } from '@/lib/formDraft';
import { logError } from '@/lib/log';
import { upgradeDocument } from '@/lib/migrations';
import { upgradedEdits, upgradeNewBill } from '@/lib/migrations/bills';
import { answerDoc, answersTo } from '@/lib/outings/agenda';
import { isUpcoming } from '@/lib/outings/outing';
import type { Fields } from '@/lib/patch';
import type { Plan } from '@/lib/plans/plan';
import { openPlansFor } from '@/lib/plans/refs';
import type { QueuedWrite } from '@/lib/queuedChange';
import type { Ref, WithId } from '@/lib/refs';
import { pathOf } from '../data/overlay';
import type { DeviceStorage } from '../data/ports';
import { readSavedData } from '../data/readDocument';
import {
  copySchema,
  createSavedReads,
  refKey,
  savedRefSchema,
} from '../data/savedReads';
import { parseStored, validEntries, type Schema } from '../data/storedJson';
import type { DeviceStep } from './migrateDevice';
import { savedPaymentCopies, savedShares } from './shares';

const fieldsSchema = z.record(z.unknown());

const uidIn = (key: string) => key.slice(0, key.indexOf(':'));
const idIn = (key: string) => key.slice(key.lastIndexOf(':') + 1);

/** Null if malformed. What cannot be read just now is left for the next run. */
async function readOrFail<T>(
  storage: DeviceStorage,
  key: string,
  schema: Schema<T>,
) {
  const text = await storage.getItem(key);
  return text === null ? null : parseStored(text, schema);
}

/** A null value is dropped. */
async function move(
  storage: DeviceStorage,
  from: string,
  to: string,
  value: unknown,
) {
  if (value !== null) await storage.setItem(to, JSON.stringify(value));
  if (value === null || from !== to) await storage.multiRemove([from]);
}

async function savedReadsOf(storage: DeviceStorage, uid: string) {
  const saved = createSavedReads(storage, uid);
  await saved.ready;
  return saved;
}

const outboxEntry = z.object({
  path: z.string(),
  fields: z.object({ at: z.number(), v: z.literal(1) }).passthrough(),
  ifRefused: z.string(),
});

function upgradeWrite({
  path,
  fields: old,
  ifRefused,
}: z.infer<typeof outboxEntry>): QueuedWrite[] {
  try {
    const { at, ...fields } = upgradeDocument(path, old);
    const id = `${path}@${old.at}`;
    return [{ id, kind: 'write', path, at: old.at, fields, ifRefused }];
  } catch (error) {
    logError('Dropped a malformed unsent change', error);
    return [];
  }
}

async function queueOutbox(storage: DeviceStorage, key: string) {
  const entries = await readOrFail(storage, key, z.array(z.unknown()));
  const writes = validEntries(entries ?? [], outboxEntry).flatMap(upgradeWrite);
  await move(storage, key, key.replace(':outbox:', ':queue:'), writes);
}

/** Each document goes through the upgrades that the server's own copy does. */
async function upgradeRead(storage: DeviceStorage, key: string) {
  const ref = parseStored(key.slice(key.indexOf('{')), savedRefSchema);
  const copy = await readOrFail(storage, key, copySchema);
  const data = ref && copy ? readSavedData(ref, copy.data) : undefined;
  await move(storage, key, key, data === undefined ? null : { ...copy, data });
}

/** Home read each group's open plans and each answer apart, and now reads three lists. */
async function rebuildHomeLists(storage: DeviceStorage, key: string) {
  const uid = uidIn(key);
  const saved = await savedReadsOf(storage, uid);
  const keep = (ref: Ref, data: unknown[]) =>
    storage.setItem(
      `${uid}:read:${refKey(ref)}`,
      JSON.stringify({ savedAt: 0, data }),
    );

  const lists = saved
    .all()
    .filter(({ ref }) => /\/plans".*\["open","==",true\]/.test(refKey(ref)));
  if (lists.length === 0 || saved.load(openPlansFor(uid))) return;
  const plans = lists.flatMap(({ ref, data = [] }) =>
    (data as WithId<Plan>[]).map((plan) => ({
      ...plan,
      docPath: pathOf(ref, plan),
    })),
  );

  for (const decided of [true, false]) {
    const some = plans.filter((plan) => isUpcoming(plan) === decided);
    const answers = some.flatMap((plan) => {
      const ref = answerDoc(plan, uid);
      const answer = saved.load(ref);
      return answer ? { ...answer, docPath: ref.path } : [];
    });
    const ref = answersTo(some, uid);
    if (ref) await keep(ref, answers);
  }
  await keep(openPlansFor(uid), plans);
}

/** A draft held every field of its form, and now holds those that differ from what is saved. */
const draftFromForm =
  (blank: Fields, savedIn?: (key: string) => [path: string, field?: string]) =>
  async (storage: DeviceStorage, key: string) => {
    const typed = await readOrFail(storage, key, fieldsSchema);
    const [path = '', field] = savedIn?.(key) ?? [];
    const reads = await savedReadsOf(storage, uidIn(key));
    const document = fieldsSchema.safeParse(
      reads.load({ kind: 'doc', path }),
    ).data;
    const saved = field ? (document?.[field] as Fields | undefined) : document;
    const inForm = (values?: Fields) =>
      Object.fromEntries(
        Object.keys(blank).map((name) => [name, values?.[name] ?? blank[name]]),
      );
    const draft = typed && draftOf(inForm(saved), inForm(typed));
    await move(storage, key, key.replace(':', ':draft:'), draft);
  };

const rewrite =
  (upgrade: (id: string) => Schema<unknown>) =>
  async (storage: DeviceStorage, key: string) =>
    move(storage, key, key, await readOrFail(storage, key, upgrade(idIn(key))));

/** A sign-in from format 1 is no longer accepted, so the account's data waits for the next. */
async function keepLapsedAccount(storage: DeviceStorage, key: string) {
  const identity = await readOrFail(storage, key, fieldsSchema);
  await move(
    storage,
    key,
    'account',
    identity && { ...identity, signedIn: false },
  );
}

/** In order. Once released, a step is never changed or removed. */
export const DEVICE_STEPS: DeviceStep[] = [
  { to: 2, keys: /^[^:]+:outbox:/, migrate: queueOutbox },
  savedShares,
  savedPaymentCopies,
  { to: 2, keys: /^[^:]+:read:/, migrate: upgradeRead },
  { to: 2, keys: /^[^:]+:groupIds$/, migrate: rebuildHomeLists },
  { to: 2, keys: /^[^:]+:new-plan:/, migrate: draftFromForm({ title: '' }) },
  {
    to: 2,
    keys: /^[^:]+:payment-details$/,
    migrate: draftFromForm(
      { gcash: '', maya: '', bankName: '', bankAccount: '', accountName: '' },
      (key) => [`users/${uidIn(key)}`, 'payment'],
    ),
  },
  {
    to: 2,
    keys: /^[^:]+:review:/,
    migrate: draftFromForm(
      { food: 0, ambience: 0, service: 0, text: '', diets: [], photoIds: [] },
      (key) => [`reviews/${idIn(key)}`],
    ),
  },
  { to: 2, keys: /^[^:]+:billEdits:/, migrate: rewrite(upgradedEdits) },
  {
    to: 2,
    keys: /^[^:]+:newBill:/,
    migrate: rewrite(() =>
      z.unknown().transform((form) => upgradeNewBill(form, uuid.v4())),
    ),
  },
  { to: 2, keys: /^signed-in$/, migrate: keepLapsedAccount },
];

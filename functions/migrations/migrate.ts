import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import {
  FieldPath,
  getFirestore,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument } from '@/lib/collections';
import { UPGRADES } from '@/lib/migrations';
import { applyUpgrades, type Upgrade } from '@/lib/migrations/upgrade';
import { FORMAT_VERSION } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { ALL_COLLECTIONS } from '../collections';
import { createTx } from '../core/store';
import { storedVersion } from './format';
import { formatDoc, formatSchema } from './refs';
import type { MigrationStep, RawDocument, RawReader } from './step';
import { STEPS } from './steps';

// A transaction holds 10 MB, and the largest bill is a few hundred kB.
const PAGE_SIZE = 20;

// An updated phone may merge a change, and with it the new `v`, into an old document.
const WRITTEN_BY_PHONES = ['ballots', 'claims', 'rsvps', 'users'];

/** One pass over a collection. `run` gives the paths that it left alone as damaged. */
type Job = {
  name: string;
  collection: string;
  pageSize: number;
  run(page: RawDocument[], transaction: Transaction): Promise<string[]>;
};

const rawOf = (snapshot: DocumentSnapshot): RawDocument => ({
  path: snapshot.ref.path,
  id: snapshot.id,
  fields: snapshot.data() ?? {},
});

const rawReader = (db: Firestore, transaction: Transaction): RawReader => ({
  async get(path) {
    const snapshot = await transaction.get(db.doc(path));
    return snapshot.exists ? rawOf(snapshot) : null;
  },
  list: async (path) =>
    (await transaction.get(db.collection(path))).docs.map(rawOf),
});

/** A step may move money, so a document that it cannot move stops the migration. */
const stepJob = (db: Firestore, auth: Auth, step: MigrationStep): Job => ({
  name: step.name,
  collection: step.collection,
  pageSize: 1,
  async run(page, transaction) {
    const tx = createTx(db, transaction);
    const raw = rawReader(db, transaction);
    for (const document of page)
      await step
        .migrate(document, tx, raw, { auth })
        .catch((cause: Error & { code?: unknown }) => {
          const named = new Error(
            `Could not migrate ${document.path}: ${cause.message}`,
            { cause },
          );
          // The code tells Firestore whether to run the transaction again.
          throw Object.assign(named, { code: cause.code });
        });
    return [];
  },
});

function upgradeJob(
  db: Firestore,
  collection: string,
  to: number,
  upgrades: Upgrade[],
): Job {
  function upgraded({ path, fields: { v, ...fields } }: RawDocument) {
    try {
      const next = { ...applyUpgrades(upgrades, path, fields), v: to };
      return parseDocument(path, next, ALL_COLLECTIONS).problem ? null : next;
    } catch {
      return null;
    }
  }
  const isDue = ({ fields }: RawDocument) =>
    Number(fields.v) < to || WRITTEN_BY_PHONES.includes(collection);

  return {
    name: `upgrade ${collection}`,
    collection,
    pageSize: PAGE_SIZE,
    async run(page, transaction) {
      const damaged: string[] = [];
      for (const document of page.filter(isDue)) {
        const next = upgraded(document);
        if (next) transaction.set(db.doc(document.path), next);
        else damaged.push(document.path);
      }
      return damaged;
    },
  };
}

/** The work and its cursor commit together, so no kill or second runner repeats a page. */
const runNextPage = (db: Firestore, to: number, job: Job) =>
  db.runTransaction(async (transaction) => {
    const record = db.doc(formatDoc().path);
    const { version, cursors } = formatSchema.parse(
      (await transaction.get(record)).data(),
    );
    const cursor = cursors[job.name];
    if (version >= to || cursor === null) return null;

    const inOrder = db
      .collectionGroup(job.collection)
      .orderBy(FieldPath.documentId())
      .limit(job.pageSize);
    const { docs } = await transaction.get(
      cursor ? inOrder.startAfter(cursor) : inOrder,
    );
    const damaged = await job.run(docs.map(rawOf), transaction);
    transaction.set(record, {
      version,
      cursors: { ...cursors, [job.name]: docs.at(-1)?.ref.path ?? null },
    });
    return { count: docs.length, damaged };
  });

const markReached = (db: Firestore, version: number) =>
  db.runTransaction(async (transaction) => {
    const record = await transaction.get(db.doc(formatDoc().path));
    if (record.get('version') < version)
      transaction.set(record.ref, { version });
  });

type Options = {
  steps?: MigrationStep[];
  upgrades?: Upgrade[];
  /** Called after each commit, with how many documents the job has been through in this run. */
  onProgress?(job: string, count: number): void;
};

/** Brings a project's data to today's format. Safe to stop at any point, and to run again. */
export async function migrate(
  app: App,
  { steps = STEPS, upgrades = UPGRADES, onProgress }: Options = {},
) {
  const db = getFirestore(app);
  const from = await storedVersion(db);
  if (from > FORMAT_VERSION)
    refuse(
      'failed-precondition',
      `The data is in format ${from}, and this release reads only up to format ${FORMAT_VERSION}. Use a newer release.`,
    );

  const damaged: string[] = [];
  for (let to = from + 1; to <= FORMAT_VERSION; to++) {
    const due = upgrades.filter((upgrade) => upgrade.to === to);
    const collections = new Set(due.map(({ collection }) => collection));
    const jobs = [
      ...steps
        .filter((step) => step.to === to)
        .map((step) => stepJob(db, getAuth(app), step)),
      ...[...collections].map((name) => upgradeJob(db, name, to, due)),
    ];
    for (const job of jobs) {
      let count = 0;
      for (let page; (page = await runNextPage(db, to, job));) {
        damaged.push(...page.damaged);
        count += page.count;
        onProgress?.(job.name, count);
      }
    }
    await markReached(db, to);
  }
  return { from, damaged };
}

/** For whoever ran it. */
export function describeMigration({
  from,
  damaged,
}: Awaited<ReturnType<typeof migrate>>): string {
  if (from === FORMAT_VERSION) return `The data is already in format ${from}.`;
  return [
    `Migrated the data from format ${from} to format ${FORMAT_VERSION}.`,
    ...damaged.map((path) => `${path} is damaged, and was left as it is.`),
  ].join('\n');
}

import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import { formatDoc, formatSchema } from './refs';

// Format 1 kept no record of its format, so it is known by its documents.
const FORMAT_1_ROOTS = ['users', 'groups', 'bills', 'restaurants'];

/** The format of a project's data. A project that has none yet starts in today's. */
export async function storedVersion(db: Firestore): Promise<number> {
  const record = db.doc(formatDoc().path);
  const found = await record.get();
  if (found.exists) return formatSchema.parse(found.data()).version;

  const oldest = await Promise.all(
    FORMAT_1_ROOTS.map((name) =>
      db.collection(name).where('v', '==', 1).limit(1).select().get(),
    ),
  );
  const version = oldest.every(({ empty }) => empty) ? FORMAT_VERSION : 1;
  try {
    await record.create({ version });
    return version;
  } catch (error) {
    if ((error as { code?: number }).code !== GrpcStatus.ALREADY_EXISTS)
      throw error;
    return storedVersion(db);
  }
}

export const refuseNewerFormat = () =>
  refuse(
    'unavailable',
    'Salusalo’s server is older than its data, and needs an update. Try again later.',
  );

/** Lets work through only once the data is in today's format. From then on it costs no read. */
export function createFormatGate(db: Firestore) {
  let checked: Promise<void> | undefined;

  async function check() {
    const version = await storedVersion(db);
    if (version > FORMAT_VERSION) refuseNewerFormat();
    if (version < FORMAT_VERSION)
      refuse(
        'unavailable',
        'Salusalo is being updated. Try again in a few minutes.',
      );
  }

  return async <Result>(work: () => Promise<Result>) => {
    await (checked ??= check().catch((error: unknown) => {
      checked = undefined;
      throw error;
    }));
    return work();
  };
}

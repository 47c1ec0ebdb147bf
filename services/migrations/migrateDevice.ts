import { z } from 'zod/v3';
import { logError } from '@/lib/log';
import { FORMAT_VERSION } from '@/lib/refs';
import type { DeviceStorage } from '../data/ports';
import { readStored, storedKeys, writeStored } from '../data/storedJson';

const FORMAT = 'format';

export type DeviceStep = {
  /** The format that it leads to. */
  to: number;
  /** Picks the keys to migrate. */
  keys: RegExp;
  /** Writes the new before it removes the old, and leaves alone what is already new. */
  migrate(storage: DeviceStorage, key: string): Promise<void>;
};

async function storedFormat(storage: DeviceStorage) {
  const format = await readStored(storage, FORMAT, z.number());
  if (format !== null) return format;
  // Format 1 left no mark, and kept an account's data only while it was signed in.
  return (await storedKeys(storage, 'signed-in')).length > 0 ? 1 : null;
}

/**
 * Brings what the device stores to today's format. Cut short, it runs again at the
 * next launch. The steps are loaded only if they are needed.
 */
export async function migrateDevice(
  storage: DeviceStorage,
  loadSteps: () => Promise<DeviceStep[]>,
): Promise<void> {
  const from = await storedFormat(storage);
  if (from === null) return writeStored(storage, FORMAT, FORMAT_VERSION);
  if (from >= FORMAT_VERSION) return;

  await writeStored(storage, FORMAT, from);
  let whole = true;
  for (const step of (await loadSteps()).filter(({ to }) => to > from))
    for (const key of await storedKeys(storage, ''))
      if (step.keys.test(key))
        await step.migrate(storage, key).catch((error) => {
          logError('Could not migrate a saved value', error);
          whole = false;
        });
  if (whole) await writeStored(storage, FORMAT, FORMAT_VERSION);
}

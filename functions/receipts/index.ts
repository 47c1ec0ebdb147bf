import { LIMITS } from '@/lib/limits';
import { summarize } from '@/lib/receipts/reading';
import { DAY } from '@/lib/time';
import { checkAllowance } from '../core/allowance';
import type { Handler } from '../core/handler';
import type { Tx } from '../core/store';
import { encodePhoto } from '../photos/encodePhoto';
import { scanDoc } from './refs';

/** Long enough that a stored photo is limited by its bytes alone. */
const STORED_SIDE = 6000;
const SCAN_KEPT_FOR = DAY;

// Loaded on demand, so that no other function's cold start pays for the native modules.
const loadReader = () => import('./readReceipt');

const wakeScanner: Handler<'wakeScanner'> = async () =>
  (await loadReader()).warmUp();

const scanReceipt: Handler<'scanReceipt'> = async (
  input,
  { now, once, store, uid },
) => {
  async function count(tx: Tx, what: 'scans' | 'resentScans') {
    const spend = await checkAllowance(tx, now, {
      key: `${what}:${uid}`,
      perHour: LIMITS.receiptScansPerHour,
      refusal: `You can scan ${LIMITS.receiptScansPerHour} receipts an hour. Type this one in, or try again later.`,
    });
    spend();
  }

  // A scan is counted before it is read, since reading costs as much when it fails.
  const newId = store.newId();
  const scanId = await once((tx) => count(tx, 'scans').then(() => newId));
  if (scanId !== newId) {
    const earlier = await store.get(scanDoc(uid, scanId));
    if (earlier) return summarize(scanId, earlier.reading);
    // Its first copy never finished. Counted apart, or one request id would buy any number of readings.
    await store.transact((tx) => count(tx, 'resentScans'));
  }

  const files = input.photos.map((photo) => Buffer.from(photo, 'base64'));
  const { readReceipt } = await loadReader();
  const { reading, quarterTurns } = await readReceipt(files);
  const encoded = await Promise.all(
    files.map((file, index) =>
      encodePhoto(file, {
        longestSide: STORED_SIDE,
        quarterTurns: quarterTurns[index],
      }),
    ),
  );
  await store.transact(async (tx) =>
    tx.set(scanDoc(uid, scanId), {
      reading,
      photos: encoded.map(({ full }) => full),
      expiresAt: new Date(now + SCAN_KEPT_FOR),
    }),
  );
  return summarize(scanId, reading);
};

export const receiptHandlers = { wakeScanner, scanReceipt };

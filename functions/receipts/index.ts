import { parseReceipt } from '@/lib/receipts/grammar';
import { groupRows } from '@/lib/receipts/rows';
import { draftRunBy } from '../bills/access';
import { applyReading } from '../bills/applyReading';
import type { Handler } from '../core/handler';

const scanReceipt: Handler<'scanReceipt'> = async (
  { billId, photos },
  { once, store, uid },
) => {
  await draftRunBy(store, billId, uid);
  // Loaded here so that no other function's cold start pays for the native modules.
  const { recognizeText } = await import('./recognize');
  const pages = await Promise.all(
    photos.map((photo) => recognizeText(Buffer.from(photo, 'base64'))),
  );
  const reading = parseReceipt(pages.flatMap(groupRows));
  await once(async (tx) =>
    applyReading(tx, await draftRunBy(tx, billId, uid), reading, []),
  );
  return {
    problem:
      reading.items.length > 0 ? null : 'We found no lines in that photo.',
  };
};

export const receiptHandlers = { scanReceipt };

import { parseReceipt } from '@/lib/receipts/grammar';
import { groupRows } from '@/lib/receipts/rows';
import { recognizeText } from './recognize';

export async function readReceipt(files: Buffer[]) {
  const pages = await Promise.all(files.map(recognizeText));
  const reading = parseReceipt(pages.flatMap(groupRows));
  const problem =
    reading.items.length > 0 ? null : 'We found no lines in that photo.';
  return { reading, problem };
}

import {
  parseReceipt,
  type ParsedReceipt,
} from '@/lib/receipts/grammar/parseReceipt';
import { parseHalves } from '@/lib/receipts/halves';
import { groupRows } from '@/lib/receipts/layout/rows';
import type { Print } from '@/lib/receipts/print';
import { looksAt } from './looks';
import { openPage } from './page';

const parse = ([one = [], other]: Print[][]) =>
  other ? parseHalves(one, other) : parseReceipt(one);

/** Reads one receipt from one or two photos, looking closer for as long as something is in doubt. */
export async function readReceipt(files: Buffer[]): Promise<ParsedReceipt> {
  const photos = (await Promise.all(files.map(openPage))).map(looksAt);
  const rows: Print[][] = [];
  let best: ParsedReceipt | undefined;
  while (!best?.reading.confident) {
    let sawMore = false;
    for (const [index, looks] of photos.entries()) {
      const { value: boxes } = await looks.next();
      if (!boxes) continue;
      rows[index] = groupRows(boxes);
      sawMore = true;
    }
    if (!sawMore) break;
    const parsed = parse(rows);
    if (!best || parsed.reading.confident || parsed.score > best.score - 1)
      best = parsed;
  }
  return best!;
}

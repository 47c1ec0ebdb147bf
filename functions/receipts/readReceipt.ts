import {
  parseReceipt,
  type ParsedReceipt,
} from '@/lib/receipts/grammar/parseReceipt';
import { parseHalves } from '@/lib/receipts/halves';
import { slantOf, type TextBox } from '@/lib/receipts/layout/boxes';
import { groupRows } from '@/lib/receipts/layout/rows';
import { looksAt } from './looks';
import { openPage } from './page';

export { warmUp } from './models';

/** A later look has the better labels, so it wins unless its figures agree this much less. */
const SCORE_TOLERANCE = 1;

function parse(photos: TextBox[][]): ParsedReceipt {
  const [one = [], other] = photos.map(groupRows);
  return other ? parseHalves(one, other) : parseReceipt(one);
}

const turnsToUpright = (boxes: TextBox[]) =>
  (8 - Math.round(slantOf(boxes) / (Math.PI / 2))) % 4;

/**
 * Reads one receipt from one or two photos, looking closer for as long as
 * something is in doubt. `quarterTurns` would set each photo upright.
 */
export async function readReceipt(files: Buffer[]) {
  const photos = (await Promise.all(files.map(openPage))).map(looksAt);
  const seen: TextBox[][] = [];
  let best: ParsedReceipt | undefined;
  while (!best?.reading.confident) {
    const looks = await Promise.all(photos.map((photo) => photo.next()));
    if (looks.every(({ done }) => done)) break;
    looks.forEach(({ value: boxes }, index) => boxes && (seen[index] = boxes));
    const parsed = parse(seen);
    if (
      !best ||
      parsed.reading.confident ||
      parsed.score > best.score - SCORE_TOLERANCE
    )
      best = parsed;
  }
  return { ...best!, quarterTurns: seen.map(turnsToUpright) };
}

import {
  parseReceipt,
  type ParsedReceipt,
} from '@/lib/receipts/grammar/parseReceipt';
import { parseHalves } from '@/lib/receipts/halves';
import {
  boxAround,
  slantOf,
  turnBox,
  usualHeight,
  type Box,
  type TextRow,
  type TextBox,
} from '@/lib/receipts/layout/boxes';
import { groupRows } from '@/lib/receipts/layout/rows';
import type { Strip } from '@/lib/receipts/reading';
import { attemptsAt } from './attempts';
import { openPage, type Page } from './page';

export { warmUp } from './models';

/** A later attempt has the better labels, so it wins unless its figures agree this much less. */
const SCORE_TOLERANCE = 1;
/** In heights of print. */
const STRIP_MARGIN = { across: 1, down: 0.2 };

function parse(photos: TextBox[][]): ParsedReceipt {
  const [one = [], other] = photos.map(groupRows);
  return other ? parseHalves(one, other) : parseReceipt(one);
}

const turnsToUpright = (boxes: Box[]) =>
  (8 - Math.round(slantOf(boxes) / (Math.PI / 2))) % 4;

/** Where a line's rows lie, once their photo is set upright. */
function stripOf(
  rows: TextRow[],
  seen: Box[][],
  pages: Page[],
  turns: number[],
): Strip {
  const all = rows.flatMap((row) => row.boxes);
  const photo = seen.findIndex((boxes) => boxes.includes(all[0]!));
  const boxes = all.filter((box) => seen[photo]!.includes(box));
  const [page, quarters] = [pages[photo]!, turns[photo]!];
  const around = boxAround(boxes, slantOf(boxes) || slantOf(seen[photo]!));
  const { x, y, width, height, angle } = turnBox(
    { ...around, x: around.x - page.width / 2, y: around.y - page.height / 2 },
    (quarters * Math.PI) / 2,
  );
  const [across, down] =
    quarters % 2 ? [page.height, page.width] : [page.width, page.height];
  return {
    photo,
    x: x / across + 0.5,
    y: (y + down / 2) / across,
    width: (width + 2 * STRIP_MARGIN.across * usualHeight(boxes)) / across,
    height: (height + 2 * STRIP_MARGIN.down * usualHeight(boxes)) / across,
    angle: Math.atan(Math.tan(angle)),
  };
}

/**
 * Reads one receipt from one or two photos, looking closer for as long as that
 * may settle a doubt. `quarterTurns` would set each photo upright.
 */
export async function readReceipt(files: Buffer[]) {
  const pages = await Promise.all(files.map(openPage));
  const photos = pages.map(attemptsAt);
  const attempts: (ParsedReceipt & { seen: TextBox[][] })[] = [];
  while (!attempts.at(-1)?.settled) {
    const results = await Promise.all(photos.map((photo) => photo.next()));
    if (results.every(({ done }) => done)) break;
    const seen = results.map(
      ({ value }, index) => value ?? attempts.at(-1)!.seen[index]!,
    );
    attempts.push({ ...parse(seen), seen });
  }
  const { seen, reading, ...best } = attempts.reduce((held, later) =>
    later.settled || later.score > held.score - SCORE_TOLERANCE ? later : held,
  );

  const quarterTurns = seen.map(turnsToUpright);
  // Only the first two attempts read the header.
  const header = attempts.slice(0, 2).at(-1)!.reading;
  const items = reading.items.map((item, at) =>
    item.doubtful
      ? {
          ...item,
          strip: stripOf(best.itemRows[at]!, seen, pages, quarterTurns),
        }
      : item,
  );
  return {
    ...best,
    reading: {
      ...reading,
      items,
      shop: header.shop,
      date: header.date ?? reading.date,
    },
    quarterTurns,
  };
}

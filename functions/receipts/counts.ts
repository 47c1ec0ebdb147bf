import { endsInPrice } from '@/lib/receipts/grammar/amounts';
import { kindOf } from '@/lib/receipts/grammar/kinds';
import {
  isSpeck,
  leftOf,
  rightOf,
  usualHeight,
  type TextBox,
} from '@/lib/receipts/layout/boxes';
import { flatten } from '@/lib/receipts/layout/flatten';
import { bestBy, median } from '@/lib/receipts/ranking';
import { toneBelow, type Page } from './page';
import type { PageReader } from './pageReader';
import type { Region } from './regions';
import { straighten } from './straighten';

type Placed = TextBox & { region: Region };

const COUNT = /^(?:[1-9]\d?|[Il])$/;
const SURE = 0.7;
/** In heights of print. */
const MARGIN = { usual: 2.5, widest: 5 };
const CELL_WIDTH = 1.8;

/** A stretch of a box's row, between two places on the flattened paper. */
function along({ region, x }: Placed, from: number, to: number): Region {
  const shift = (from + to) / 2 - x;
  return {
    ...region,
    x: region.x + shift * Math.cos(region.angle),
    y: region.y + shift * Math.sin(region.angle),
    width: to - from,
    sag: 0,
  };
}

function contrastOf(page: Page, region: Region): number {
  const { pixels } = straighten(
    page,
    { ...region, height: 0.7 * region.height },
    48,
    12,
  );
  return toneBelow(pixels, 0.7) - toneBelow(pixels, 0.02);
}

/**
 * The detector often misses a lone digit. So the margin in front of each dish,
 * and its place in any column of counts, is read if there is ink there.
 */
export async function findCounts(
  page: Page,
  regions: Region[],
  reader: PageReader,
): Promise<Region[]> {
  const found = flatten(
    regions.map((region) => ({ ...reader.boxOf(region), region })),
  );
  const height = usualHeight(found);
  const boxes = found.filter((box) => !isSpeck(box, height));
  const within = (rows: number, { y }: Placed, some = boxes) =>
    some.filter((box) => Math.abs(box.y - y) < rows * height);
  const dishes = boxes.filter(
    (box) =>
      /^\d? ?[a-z]{2}/i.test(box.text) &&
      within(0.7, box).some(({ text }) => endsInPrice(text)) &&
      within(0.5, box).every(({ x }) => x >= box.x) &&
      !['subtotal', 'total', 'tax', 'net'].includes(kindOf(box.text)),
  );
  const column = median(
    dishes.flatMap((dish) =>
      within(0.5, dish).flatMap(({ text, x }) => (COUNT.test(text) ? x : [])),
    ),
  );

  const gaps = dishes.flatMap((dish) => {
    // Counts that stand one above another are often found as one tall mark.
    const mark = within(3, dish, found).find(
      (box) =>
        box.x < leftOf(dish) && Math.abs(box.y - dish.y) < box.height / 2,
    );
    const room =
      leftOf(dish) -
      Math.min(...(mark ? [mark] : within(8, dish, found)).map(leftOf));
    const margin = Math.min(
      room > 0.6 * height ? room : MARGIN.usual * height,
      MARGIN.widest * height,
    );
    const [from, to] = [
      column - (CELL_WIDTH * height) / 2,
      column + (CELL_WIDTH * height) / 2,
    ];
    const row = within(0.5, dish);
    const lacksCell =
      !!column &&
      row.every((box) => rightOf(box) < column || leftOf(box) > column);
    return [
      along(dish, leftOf(dish) - margin, leftOf(dish)),
      ...(lacksCell
        ? [
            along(
              bestBy(row, ({ x }) => -Math.abs(x - column))!,
              from,
              to,
            ),
          ]
        : []),
    ].filter(
      (gap) => contrastOf(page, gap) > 0.4 * contrastOf(page, dish.region),
    );
  });

  const read = await reader.read(gaps);
  return gaps.filter(
    (_, at) => COUNT.test(read[at]!.text) && read[at]!.clarity > SURE,
  );
}

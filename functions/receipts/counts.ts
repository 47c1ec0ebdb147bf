import { endsInPrice } from '@/lib/receipts/grammar/amounts';
import { kindOf } from '@/lib/receipts/grammar/kinds';
import { isSpeck, leftOf, usualHeight } from '@/lib/receipts/layout/boxes';
import { flatten } from '@/lib/receipts/layout/flatten';
import type { Reader } from './reader';
import type { Region } from './regions';

/** The detector often misses a lone digit, so the margin in front of each dish is read for a count. */
export async function findCounts(
  regions: Region[],
  reader: Reader,
): Promise<Region[]> {
  const boxes = flatten(
    regions.map((region) => ({ ...reader.boxOf(region), region })),
  );
  const height = usualHeight(boxes);

  const margins = boxes.flatMap((dish): Region[] => {
    const within = (rows: number) =>
      boxes.filter(({ y }) => Math.abs(y - dish.y) < rows * height);
    const room = Math.min(
      leftOf(dish) - Math.min(...within(8).map(leftOf)),
      5 * height,
    );
    const lacksCount =
      room > 0.6 * height &&
      within(0.5).every((box) => box.x >= dish.x || isSpeck(box, height)) &&
      within(0.7).some((box) => endsInPrice(box.text)) &&
      /^\d?[a-z]{2}/i.test(dish.text) &&
      kindOf(dish.text) === 'item';
    if (!lacksCount) return [];
    const { region } = dish;
    const back = (region.width + room) / 2;
    return [
      {
        ...region,
        x: region.x - back * Math.cos(region.angle),
        y: region.y - back * Math.sin(region.angle),
        width: room,
        sag: 0,
      },
    ];
  });

  const read = await reader.read(margins);
  return margins.filter(
    (_, index) =>
      /^[1-9]\d?$/.test(read[index]!.text) && read[index]!.clarity > 0.85,
  );
}

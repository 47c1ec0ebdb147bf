import type { TextBox } from '@/lib/receipts/layout/boxes';
import { mergeOcrTexts, ocrTextOf, type OcrText } from '@/lib/receipts/ocrText';
import { quantile } from '@/lib/receipts/ranking';
import type { Page } from './page';
import { framingFor, recognize, type Framing } from './recognize';
import type { Region } from './regions';

export type PageReader = ReturnType<typeof createPageReader>;

const UNREAD = ocrTextOf([], 0);
const SURE = 0.95;

const coincide = (a: Region, b: Region) =>
  Math.hypot(a.x - b.x, a.y - b.y) < 0.4 * a.height &&
  Math.abs(a.width - b.width) < 0.7 * a.height &&
  Math.cos(a.angle - b.angle) > 0;

/** Reads a page's regions on demand, and merges the readings of each. */
export function createPageReader(page: Page) {
  const readings = new Map<Region, OcrText[]>();

  function boxOf(region: Region): TextBox {
    const seen = readings.get(region);
    return { ...region, ...(seen ? mergeOcrTexts(seen) : UNREAD) };
  }

  /** As a share of the height of the text, from what has been read so far. */
  const letterWidth = () =>
    quantile(
      [...readings].flatMap(([{ width, height }, [print]]) =>
        print!.text.length > 4 && print!.clarity > 0.8
          ? (width / height - 0.5) / print!.text.length
          : [],
      ),
      0.3,
    );

  async function recognizeAll(
    regions: Region[],
    framing = framingFor(letterWidth()),
  ) {
    const prints = await recognize(page, regions, framing);
    regions.forEach((region, index) =>
      readings.set(region, [...(readings.get(region) ?? []), prints[index]!]),
    );
  }

  async function read(regions: Region[]): Promise<TextBox[]> {
    await recognizeAll(regions.filter((region) => !readings.has(region)));
    return regions.map(boxOf);
  }

  /** Takes newly found regions, and reads those that were not already read for certain at the same spot. */
  async function reread(regions: Region[], framing: Framing) {
    const earlier = [...readings];
    for (const region of regions) {
      const [, seen] =
        earlier.findLast(([other]) => coincide(region, other)) ?? [];
      if (seen) readings.set(region, seen);
    }
    const isSettled = ({ clarity, spellings }: OcrText) =>
      clarity > SURE && spellings[0]!.chance > SURE;
    await recognizeAll(
      regions.filter((region) => !isSettled(boxOf(region))),
      framing,
    );
  }

  return { boxOf, read, reread };
}

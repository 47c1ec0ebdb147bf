import type { TextBox } from '@/lib/receipts/layout/boxes';
import { poolPrints, printOf, type Print } from '@/lib/receipts/print';
import { quantile } from '@/lib/receipts/ranking';
import type { Page } from './page';
import { framingFor, recognize, type Framing } from './recognize';
import type { Region } from './regions';

export type Reader = ReturnType<typeof createReader>;

const UNREAD = printOf([], 0);
const SURE = 0.95;

const coincide = (a: Region, b: Region) =>
  Math.hypot(a.x - b.x, a.y - b.y) < 0.4 * a.height &&
  Math.abs(a.width - b.width) < 0.7 * a.height &&
  Math.cos(a.angle - b.angle) > 0;

/** Reads a page's regions on demand, and pools what each look at them found. */
export function createReader(page: Page) {
  const looks = new Map<Region, Print[]>();

  function boxOf(region: Region): TextBox {
    const seen = looks.get(region);
    return { ...region, ...(seen ? poolPrints(seen) : UNREAD) };
  }

  /** Judged by what has been read so far. */
  const letterWidth = () =>
    quantile(
      [...looks].flatMap(([{ width, height }, [print]]) =>
        print!.text.length > 4 && print!.clarity > 0.8
          ? (width / height - 0.5) / print!.text.length
          : [],
      ),
      0.3,
    );

  async function look(regions: Region[], framing = framingFor(letterWidth())) {
    const prints = await recognize(page, regions, framing);
    regions.forEach((region, index) =>
      looks.set(region, [...(looks.get(region) ?? []), prints[index]!]),
    );
  }

  async function read(regions: Region[]): Promise<TextBox[]> {
    await look(regions.filter((region) => !looks.has(region)));
    return regions.map(boxOf);
  }

  /** Takes newly found regions, and reads those that no earlier look at the same spot settled. */
  async function reread(regions: Region[], framing: Framing) {
    const earlier = [...looks];
    for (const region of regions) {
      const [, seen] =
        earlier.findLast(([other]) => coincide(region, other)) ?? [];
      if (seen) looks.set(region, seen);
    }
    const isSettled = ({ clarity, spellings }: Print) =>
      clarity > SURE && spellings[0]!.chance > SURE;
    await look(
      regions.filter((region) => !isSettled(boxOf(region))),
      framing,
    );
  }

  return { boxOf, read, reread };
}

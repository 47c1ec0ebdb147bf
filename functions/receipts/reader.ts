import type { TextBox } from '@/lib/receipts/layout/boxes';
import { poolPrints, printOf, type Print } from '@/lib/receipts/print';
import type { Page } from './page';
import { recognize, type Framing } from './recognize';
import type { Region } from './regions';

export type Reader = ReturnType<typeof createReader>;

const UNREAD = printOf([], 0);

/** Reads a page's regions on demand, and remembers what each look found. */
export function createReader(page: Page) {
  const looks = new Map<Region, Print[]>();

  function boxOf(region: Region): TextBox {
    const seen = looks.get(region);
    return { ...region, ...(seen ? poolPrints(seen) : UNREAD) };
  }

  /** `sameAs` is an earlier region of the same print, whose looks count too. */
  async function lookAgain(region: Region, framing?: Framing, sameAs = region) {
    looks.set(region, [
      ...(looks.get(sameAs) ?? []),
      await recognize(page, region, framing),
    ]);
  }

  async function read(regions: Region[]): Promise<TextBox[]> {
    for (const region of regions)
      if (!looks.has(region)) await lookAgain(region);
    return regions.map(boxOf);
  }

  return { boxOf, read, lookAgain };
}

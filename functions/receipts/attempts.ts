import { usualHeight, type TextBox } from '@/lib/receipts/layout/boxes';
import { findCounts } from './counts';
import { detectPrint } from './detect';
import type { Page } from './page';
import { createPageReader } from './pageReader';
import { readPricedPart, readShopAndDate } from './pricedPart';
import type { Region } from './regions';
import { frameAround, surveyPage } from './survey';

const MARGINS = {
  narrow: { above: 3.6, below: 1.9 },
  usual: { above: 6, below: 4 },
  wide: { above: 25, below: 8 },
};

/** Each shows the print differently, so that they do not make the same mistakes. */
const CLOSER_ATTEMPTS = [
  {
    margin: MARGINS.usual,
    printHeight: 22,
    view: { stretch: 1.35, evenLight: true },
    framing: { tall: 1.4, wide: 1.1 },
  },
  {
    margin: MARGINS.wide,
    printHeight: 28,
    view: {},
    framing: { tall: 1.15, wide: 0.75 },
  },
];

/** The text on a page. Each attempt reads more of it, or reads it at another size, until the caller stops asking. */
export async function* attemptsAt(page: Page): AsyncGenerator<TextBox[], void> {
  const reader = createPageReader(page);
  const boxesOf = async (regions: Region[]) =>
    [...regions, ...(await findCounts(page, regions, reader))].map(
      reader.boxOf,
    );

  const surveyed = await surveyPage(page, reader);
  const lines = await readPricedPart(surveyed, reader, MARGINS.narrow);
  await readShopAndDate(surveyed, lines, reader);
  yield await boxesOf(surveyed);
  if (!surveyed.some((region) => /\d\d/.test(reader.boxOf(region).text)))
    return;

  await readPricedPart(surveyed, reader, MARGINS.usual);
  yield await boxesOf(surveyed);

  for (const { margin, printHeight, view, framing } of CLOSER_ATTEMPTS) {
    const priced = await readPricedPart(surveyed, reader, margin);
    const regions = await detectPrint(page, {
      ...view,
      frame: frameAround(priced, margin.below),
      zoom: printHeight / usualHeight(priced),
    });
    await reader.reread(regions, framing);
    yield await boxesOf(regions);
  }
}

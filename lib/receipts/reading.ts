import { z } from 'zod/v3';
import { centavos } from '../stored';

/** Where a photo shows a line: a centre and a size in widths of that photo, and a slope in radians. */
export const stripSchema = z.object({
  photo: z.number().int(),
  x: z.number().finite(),
  y: z.number().finite(),
  width: z.number().finite().positive(),
  height: z.number().finite().positive(),
  angle: z.number().finite(),
});
export type Strip = z.infer<typeof stripSchema>;

const lineSchema = z.object({
  label: z.string(),
  qty: z.number(),
  total: centavos,
  doubtful: z.boolean(),
  strip: stripSchema.optional(),
});
export type ReceiptLine = z.infer<typeof lineSchema>;

const namedAmount = z.object({ label: z.string(), amount: centavos });

/** What a receipt says. A null was not printed, or could not be read. */
export const readingSchema = z.object({
  shop: z.string().nullable(),
  /** As yyyy-MM-dd. */
  date: z.string().nullable(),
  items: z.array(lineSchema),
  /** On the same footing as the lines, even where the till prints it net of VAT. */
  subtotal: centavos.nullable(),
  serviceCharge: centavos.nullable(),
  fees: z.array(namedAmount),
  tax: centavos.nullable(),
  taxIncluded: z.boolean(),
  /** A `personal` one is all that one senior citizen or PWD gets off, VAT relief included. */
  discounts: z.array(namedAmount.extend({ personal: z.boolean() })),
  /** Negative when the total was rounded down. */
  rounding: centavos.nullable(),
  deposit: centavos.nullable(),
  /** The amount due, which leaves out the deposit. */
  total: centavos.nullable(),
  confident: z.boolean(),
});
export type ReceiptReading = z.infer<typeof readingSchema>;

/** Why a reading has no lines for a bill, or null. */
export function problemWith({ items, total }: ReceiptReading): string | null {
  if (items.length > 0) return null;
  return total
    ? 'We found a total in that photo, but no items that we could read. Scan the itemized bill from closer up, or type the lines in.'
    : 'We found no receipt in that photo. Try again from closer up, or type the lines in.';
}

const LONGEST_TITLE = 40;

/** A till's capitals would shout as a title. A short name may be initials, as in "KFC". */
const asTitle = (shop: string) =>
  (/[a-z]/.test(shop) || shop.length < 4
    ? shop
    : shop.replace(
        /([A-ZÀ-Þ])([A-ZÀ-Þ']+)/g,
        (_, first, rest) => first + rest.toLowerCase(),
      )
  )
    .slice(0, LONGEST_TITLE)
    .trim();

/** What the phone hears of a scan. The reading stays on the server until a bill takes it. */
export const summarize = (scanId: string, reading: ReceiptReading) => ({
  scanId,
  problem: problemWith(reading),
  shop: reading.shop && asTitle(reading.shop),
  date: reading.date,
  lineCount: reading.items.length,
  total: reading.total,
});
export type ScanSummary = ReturnType<typeof summarize>;

const READING_PIXELS = 4_000_000;

/**
 * The longest side at which a receipt is sent and read. The budget is an area,
 * so a long, narrow bill keeps the width that its print needs.
 */
export function readingSide(size: { width: number; height: number }): number {
  const { width, height } = size;
  const elongation = Math.max(width / height, height / width) || 1;
  return Math.round(Math.sqrt(READING_PIXELS * elongation));
}

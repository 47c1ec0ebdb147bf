const READING_PIXELS = 4_000_000;

/**
 * The longest side at which a receipt is sent and read. The budget is an area,
 * so a long, narrow bill keeps the width that its print needs.
 */
export function readingSide({
  width,
  height,
}: {
  width: number;
  height: number;
}): number {
  const elongation = Math.max(width / height, height / width) || 1;
  return Math.round(Math.sqrt(READING_PIXELS * elongation));
}

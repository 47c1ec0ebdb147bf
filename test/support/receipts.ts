import sharp from 'sharp';
import { formatAmount, sum } from '@/lib/money';

/** A clean JPEG of a plain receipt. */
export function drawReceipt({ items, serviceCharge = 0 }) {
  const subtotal = sum(items.map((item) => item.total));
  const rows = [
    ...items.map(({ label, qty, total }) => [`${qty} ${label}`, total]),
    ['SUBTOTAL', subtotal],
    ...(serviceCharge ? [['SERVICE CHARGE', serviceCharge]] : []),
    ['TOTAL DUE', subtotal + serviceCharge],
  ];
  const print = rows.map(
    ([label, amount], index) =>
      `<text x="40" y="${100 + index * 48}"><![CDATA[${label}]]></text><text x="720" y="${100 + index * 48}" text-anchor="end">${formatAmount(amount)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="760" height="${160 + rows.length * 48}" font-family="monospace" font-size="30">${print.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

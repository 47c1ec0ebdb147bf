import { formatAmount, sum, type Centavos } from '@/lib/money';
import { printRows, spread } from '../receipts/print';

type Order = {
  items: { label: string; qty: number; total: Centavos }[];
  serviceCharge?: Centavos;
};

/** A clean JPEG of a plain receipt. */
export function drawReceipt({ items, serviceCharge = 0 }: Order) {
  const columns = Math.max(38, ...items.map(({ label }) => label.length + 16));
  const row = (label: string, amount: Centavos) =>
    spread(label, (amount < 0 ? '-' : '') + formatAmount(amount), columns);
  const subtotal = sum(items.map((item) => item.total));
  return printRows([
    '           KUSINA NI LOLA',
    '         Poblacion, Makati City',
    '',
    ...items.map(({ label, qty, total }) => row(`${qty} ${label}`, total)),
    '-'.repeat(columns),
    row('SUBTOTAL', subtotal),
    ...(serviceCharge ? [row('SERVICE CHARGE', serviceCharge)] : []),
    row('TOTAL DUE', subtotal + serviceCharge),
  ])
    .jpeg()
    .toBuffer();
}

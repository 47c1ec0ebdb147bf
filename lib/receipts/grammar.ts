import { sum } from '../money';
import type { ReceiptLine, ReceiptReading } from './reading';

const PRICED_ROW =
  /^(?:(\d{1,2}) )?(.*[a-z].*?) ?(\d[\d,]*)\.(\d\d) ?[A-Z]{0,2}$/i;

export function parseReceipt(rows: string[]): ReceiptReading {
  const priced = rows.flatMap((row): ReceiptLine[] => {
    const [, qty = '1', label, pesos, centavos] =
      PRICED_ROW.exec(row.trim()) ?? [];
    if (!label || !pesos) return [];
    return [
      {
        label,
        qty: Number(qty),
        total: Number(pesos.replaceAll(',', '') + centavos),
        doubtful: false,
      },
    ];
  });
  const end = priced.findIndex((row) =>
    /total|amount due|item\(s\)/i.test(row.label),
  );
  const items = end < 0 ? priced : priced.slice(0, end);
  const printed = (label: RegExp) =>
    priced.slice(items.length).find((row) => label.test(row.label))?.total ??
    null;
  const subtotal = sum(items.map((item) => item.total));
  const serviceCharge = printed(/service/i);
  const total = printed(/due/i) ?? printed(/(?<!sub ?)total/i);
  const confident = total === subtotal + (serviceCharge ?? 0);
  return {
    items,
    subtotal,
    serviceCharge,
    tax: printed(/vat amount/i),
    taxIncluded: true,
    discounts: [],
    total,
    confident,
  };
}

import { formatAmount, sum } from '@/lib/money';
import { DISHES, MISLEADING_DISHES } from './dishes';
import { LINE_LAYOUTS, printLine, WRAPPINGS } from './lineLayouts';
import { spread } from './print';
import { SUMMARIES } from './summaries';

const SHOPS = [
  'Bahay Kubo Grill',
  'Kusina ni Lola',
  "Aling Nena's",
  'The Long Table',
];
const ADD_ONS = ['Add Egg', 'Extra Sauce', 'Add Cheese', 'Upsize'];
const NOTES = [
  'No onions',
  'Spicy',
  'Well done',
  'Sauce on the side',
  'Serve later',
  'Large',
];
const NOTE_MARKS = [null, null, '  ', '  * ', '- '];

/** `scale` turns a price in pesos into one of the country's. */
const COUNTRIES = {
  ph: {
    sign: 'PHP',
    scale: 1,
    address: ['28 Jupiter St., Makati City', 'VAT REG TIN: 204-551-870-000'],
  },
  sg: {
    sign: 'S$',
    scale: 0.05,
    address: ['12 Amoy Street', 'Singapore 069931'],
  },
  my: {
    sign: 'RM',
    scale: 0.1,
    address: ['Meja Panjang Sdn Bhd (104471-W)', '47100 Puchong'],
  },
  id: { sign: 'Rp', scale: 500, address: ['Jl. Kemang Raya 14'] },
  in: {
    sign: 'Rs',
    scale: 1,
    address: ['14 Hill Road, Mumbai', 'GSTIN: 27AAAAA0000A1Z5'],
  },
  us: { sign: '$', scale: 0.05, address: ['410 Main St', 'Austin, TX 78701'] },
};

/** The names of the layouts that the reader may be tuned on, or with `reserved` of those that it may not. */
export const namesIn = (layouts, reserved = false) =>
  Object.keys(layouts).filter((name) => !!layouts[name].reserved === reserved);

export const PHILIPPINE = namesIn(SUMMARIES).filter(
  (name) => SUMMARIES[name].country === 'ph',
);

function order({ between, chance, pick }, lines, scale) {
  const items = [];
  while (items.length < lines) {
    const qty = pick([1, 1, 1, 1, 2, 2, 3, 4, 6, 12]);
    const price =
      between(4, qty > 3 ? 18 : 95) * 1000 + pick([0, 500, 800, 900]);
    const label = pick(chance(0.08) ? MISLEADING_DISHES : DISHES);
    const total = qty * Math.round(price * scale);
    items.push({ label, qty, total });
    if (chance(0.06))
      items.push({
        label: pick(ADD_ONS),
        qty: 1,
        total: Math.round(between(3, 12) * 500 * scale),
      });
    else if (chance(0.02) && items.length > 1)
      items.push({ label: `VOID ${label}`, qty, total: -total });
  }
  return items;
}

/**
 * A table-service bill: the rows that a till would print, and what they say.
 * `chosen` may fix its `summary`, `layout`, `wrapping` or `dishes`.
 */
export function tableBill(random, lines, chosen = {}) {
  const { between, chance, pick } = random;
  const {
    summary = pick(PHILIPPINE),
    layout = pick(namesIn(LINE_LAYOUTS)),
    wrapping = pick(WRAPPINGS),
    dishes,
  } = chosen;
  const { country, print } = SUMMARIES[summary];
  const { sign, scale, address } = COUNTRIES[country];
  const columns = pick([40, 42, 48]);
  const [separator, flag] = [
    pick([',', '.']),
    country === 'ph' ? pick(['', 'V']) : '',
  ];
  function money(amount, prefix = '', whole = false) {
    const figure = formatAmount(amount);
    const shown =
      country === 'id'
        ? figure.slice(0, -3).replaceAll(',', separator)
        : figure;
    return (
      (amount < 0 ? '-' : '') +
      prefix +
      (whole ? shown.replace(/\.00$/, '') : shown)
    );
  }

  const noteMark = pick(NOTE_MARKS);
  const printed = order(random, lines, scale).map((item, index) => {
    const line = {
      ...item,
      label: dishes?.[index] ?? item.label,
      serial: index + 1,
      sign,
      code: pick(['PC', 'PC', 'JR', 'HR']),
      measure: pick(['ORDER', 'PCS', 'GLASS']),
      unit: money(Math.abs(item.total) / item.qty),
      amount: money(item.total) + flag,
    };
    const { label, indent, rows } = printLine(
      line,
      LINE_LAYOUTS[layout],
      wrapping,
      columns,
    );
    const notes =
      noteMark && chance(0.2)
        ? [' '.repeat(indent) + noteMark + pick(NOTES)]
        : [];
    return { item: { ...item, label }, rows: [...rows, ...notes] };
  });
  const items = printed.map(({ item }) => item);
  const subtotal = sum(items.map((item) => item.total));
  const summed = print(random, subtotal);

  const shop = pick(SHOPS);
  const day = between(13, 28);
  const centred = (text) => text.padStart((columns + text.length) / 2);
  const rule = pick(['-', '=']).repeat(columns);
  const { heading } = LINE_LAYOUTS[layout];
  const rows = [
    ...[shop, ...address].map(centred),
    '',
    spread(`Table ${between(1, 40)}`, `Guests: ${between(4, 10)}`, columns),
    spread(
      `02/${day}/2027 19:${between(10, 59)}`,
      `Check ${between(1000, 9999)}`,
      columns,
    ),
    rule,
    ...(heading && chance(0.5) ? [spread(heading, 'Amount', columns)] : []),
    ...printed.flatMap((line) => line.rows),
    rule,
    ...summed.rows.filter(Boolean).flatMap(([label, amount, ...style]) => {
      const parts = label.split(/[|^]/);
      const pricedAt = label.includes('^') ? 0 : parts.length - 1;
      return parts.map((part, at) =>
        at === pricedAt && amount !== undefined
          ? spread(part, money(amount, ...style), columns)
          : part,
      );
    }),
    '',
    ...['Thank you, come again', 'PTU No. FP012027-047-0318842-00000'].map(
      centred,
    ),
  ];
  return {
    name: `${layout}; ${summary}`,
    rows: chance(0.4) ? rows.map((text) => text.toUpperCase()) : rows,
    truth: { shop, date: `2027-02-${day}`, items, subtotal, ...summed.truth },
  };
}

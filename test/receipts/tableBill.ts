import { formatAmount, sum } from '@/lib/money';
import { spread } from './print';

const DISHES =
  'Sizzling Sisig,Crispy Pata,Kare-Kare,Sinigang na Hipon,Lechon Kawali,Garlic Rice,Plain Rice,Chicken Inasal,Pancit Canton,Lumpiang Shanghai,Halo-Halo,Leche Flan,Bulalo,Pinakbet,Laing,Bicol Express,Tokwa at Baboy,Calamares,Buko Juice,Mango Shake,San Mig Light,Pale Pilsen,Iced Tea,Coke Zero,Gyoza 6pcs,Tonkotsu Ramen,Salmon Sashimi,Ebi Tempura,Truffle Pasta,Caesar Salad,Yang Chow,Hakaw,Americano,Turon,Grilled Tuna Belly with Ensaladang Talong,Salted Egg Shrimp Family Platter Special,Slow Roasted Beef Belly and Mushroom Gravy'.split(
    ',',
  );
const ADD_ONS = ['Add Egg', 'Extra Sauce', 'Add Cheese', 'Upsize'];

const money = (amount) => (amount < 0 ? '-' : '') + formatAmount(amount);
const wrap = (label, room) =>
  label.match(new RegExp(`\\S.{0,${room - 1}}(?= |$)`, 'g'));

/** The ways in which tills print a line. */
const LAYOUTS = [
  ({ label, qty, total }, columns) => {
    const [first, ...rest] = wrap(label, columns - 14);
    return [
      spread(`${String(qty).padEnd(2)} ${first}`, `${money(total)}V`, columns),
      ...rest.map((part) => `   ${part}`),
    ];
  },
  ({ label, qty, total }, columns) => {
    const [first, ...rest] = wrap(label, columns - 23);
    const figures = money(Math.abs(total) / qty) + money(total).padStart(10);
    return [
      spread(`${String(qty).padEnd(2)} ${first}`, figures, columns),
      ...rest.map((part) => `   ${part}`),
    ];
  },
  ({ label, qty, total }, columns) => {
    const [first, ...rest] = wrap(label, columns - 23);
    const figures =
      money(Math.abs(total) / qty) +
      String(qty).padStart(4) +
      money(total).padStart(10);
    return [spread(first, figures, columns), ...rest];
  },
  ({ label, qty, total }, columns) => [
    ...wrap(label, columns),
    spread(
      `    ${qty} @ ${money(Math.abs(total) / qty)}`,
      money(total),
      columns,
    ),
  ],
];

function order({ between, chance, pick }, lines) {
  const items = [];
  while (items.length < lines) {
    const qty = pick([1, 1, 1, 1, 2, 2, 3, 4, 6, 12]);
    const item = {
      label: pick(DISHES),
      qty,
      total:
        qty * (between(4, qty > 3 ? 18 : 95) * 1000 + pick([0, 500, 800, 900])),
    };
    items.push(item);
    if (chance(0.08))
      items.push({ label: pick(ADD_ONS), qty: 1, total: between(3, 12) * 500 });
    else if (chance(0.03))
      items.push({ label: `VOID ${item.label}`, qty, total: -item.total });
  }
  return items;
}

/** A Philippine table-service bill: the rows that a till would print, and what they say. */
export function tableBill(random, lines) {
  const { between, chance, pick } = random;
  const columns = pick([40, 42, 48]);
  const row = (label, amount) => spread(label, money(amount), columns);
  const centred = (text) => text.padStart((columns + text.length) / 2);
  const rule = pick(['-', '=']).repeat(columns);

  const items = order(random, lines);
  const guests = between(4, 10);
  const seniors = chance(0.4) ? between(1, 3) : 0;
  const subtotal = sum(items.map((item) => item.total));
  const exempt = Math.round((subtotal * seniors) / guests / 1.12);
  const vatable = Math.round(subtotal / 1.12) - exempt;
  const [relief, discount, tax] = [
    exempt * 0.12,
    exempt * 0.2,
    vatable * 0.12,
  ].map(Math.round);
  const percent = pick([0, 5, 8, 10, 10]);
  const serviceCharge = Math.round(
    ((vatable + exempt - discount) * percent) / 100,
  );
  const total = subtotal - relief - discount + serviceCharge;
  const cash = Math.ceil(total / 500_00) * 500_00;
  const layout = pick(LAYOUTS);

  const rows = [
    ...[
      'Bahay Kubo Grill',
      '28 Jupiter St., Makati City',
      'VAT REG TIN: 204-551-870-000',
    ].map(centred),
    '',
    spread(`Table ${between(1, 40)}`, `Guests: ${guests}`, columns),
    spread(
      `02/${between(10, 28)}/2027 19:${between(10, 59)}`,
      `Check ${between(1000, 9999)}`,
      columns,
    ),
    rule,
    ...items.flatMap((item) => layout(item, columns)),
    rule,
    row(pick(['Subtotal', 'Sub Total', 'Gross Sales']), subtotal),
    ...(seniors
      ? [
          row(pick(['Less 12% VAT', 'VAT-EXT AMT']), -relief),
          row(
            pick(['SNR CTZN 20%', 'Senior Disc 20%', 'PWD Discount']),
            -discount,
          ),
        ]
      : []),
    ...(percent
      ? [row(pick([`Service Charge ${percent}%`, 'Svc Chg']), serviceCharge)]
      : []),
    row(pick(['TOTAL', 'TOTAL DUE', 'Amount Due']), total),
    ...(chance(0.5) ? [row('Cash', cash), row('Change', cash - total)] : []),
    '',
    row('VATable Sales', vatable),
    row('VAT-Exempt Sales', exempt),
    row('VAT Amount', tax),
    '',
    ...['Thank you, come again', 'PTU No. FP012027-047-0318842-00000'].map(
      centred,
    ),
  ];
  return {
    rows: chance(0.4) ? rows.map((text) => text.toUpperCase()) : rows,
    truth: {
      items,
      subtotal,
      serviceCharge: serviceCharge || null,
      tax,
      taxIncluded: true,
      discount: relief + discount || null,
      total,
    },
  };
}

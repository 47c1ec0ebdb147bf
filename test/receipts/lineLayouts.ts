import { spread } from './print';

const right = (width, text) => String(text).padStart(width);
const count = ({ qty }) => `${String(qty).padEnd(2)} `;

/**
 * The ways in which tills print a line. `lead` and `figures` go before and
 * after the name. `priced` is a row of its own for the amount, and `before` and
 * `after` are rows with none.
 */
export const LINE_LAYOUTS = {
  'count, name': { heading: 'Qty Item', lead: count },
  'count at the right of its column': {
    lead: ({ qty }) => `${right(3, qty)} `,
  },
  'count with an x': { lead: ({ qty }) => `${qty}x`.padEnd(4) },
  'count with decimals': { lead: ({ qty }) => `${right(5, qty.toFixed(2))} ` },
  'count, name, price': { lead: count, figures: ({ unit }) => right(9, unit) },
  'count, name, price if several': {
    lead: count,
    figures: ({ qty, unit }) => right(9, qty > 1 ? `@${unit}` : ''),
  },
  'name, count': { heading: 'Item', figures: ({ qty }) => right(3, qty) },
  'name, price, count': {
    heading: 'Description',
    figures: ({ qty, unit }) => right(8, unit) + right(4, qty),
  },
  'name, count, price': {
    heading: 'Item',
    figures: ({ qty, unit }) => right(3, qty) + right(9, unit),
  },
  'name, count, currency': {
    figures: ({ qty, sign }) => right(3, qty) + right(5, sign),
  },
  'name, measure, and a row for several': {
    figures: ({ qty, code }) => ` ${code}${right(5, qty > 1 ? '' : 1)}`,
    after: ({ qty, unit }) => qty > 1 && `  ${qty}     @     ${unit}`,
  },
  'name over count and price': {
    priced: ({ qty, unit }) => `    ${qty} @ ${unit}`,
  },
  'name over count, measure and price': {
    priced: ({ qty, unit, measure }) => `  ${qty} ${measure} X @${unit}`,
  },
  'serial number, name, count, price': {
    heading: 'No Item',
    lead: ({ serial }) => String(serial).padEnd(4),
    figures: ({ qty, unit }) => right(2, qty) + right(8, unit),
  },
  'price times count': {
    reserved: true,
    figures: ({ qty, unit }) =>
      right(11, `@${unit.replace(/\.00$/, '')}x${qty}`),
  },
  'a row for several, then the name': {
    reserved: true,
    before: ({ qty, unit }) => qty > 1 && `  ${qty} x ${unit}`,
  },
  'name, count and measure': {
    reserved: true,
    figures: ({ qty, measure }) => `${right(3, qty)} ${measure.padEnd(5)}`,
  },
};

const wrap = (label, room) =>
  label.match(new RegExp(`\\S.{0,${room - 1}}(?= |$)|\\S{1,${room}}`, 'g'));

/** What tills do with a name that is too long. */
export const WRAPPINGS = [
  { cut: true },
  { priceOn: 'first' },
  { priceOn: 'first' },
  { priceOn: 'first', hang: 2 },
  { priceOn: 'last' },
  { priceOn: 'last', leadOnLast: true },
];

const AMOUNT_WIDTH = 11;

/** The rows of one line, and its name as they print it. */
export function printLine(line, layout, wrapping, columns) {
  const { cut, priceOn, hang = 0, leadOnLast } = wrapping;
  const [lead, figures, priced, before, after] = [
    'lead',
    'figures',
    'priced',
    'before',
    'after',
  ].map((part) => layout[part]?.(line) || '');
  const room = priced
    ? columns - 8
    : columns - lead.length - figures.length - AMOUNT_WIDTH - 1;
  const [first, ...rest] = cut
    ? [line.label.slice(0, room).trim()]
    : wrap(line.label, room);
  const parts = [first, ...(wrap(rest.join(' '), room - hang) ?? [])];
  const pricedAt = priceOn === 'last' ? parts.length - 1 : 0;
  const rows = parts.map((part, at) => {
    const start =
      at === (leadOnLast ? pricedAt : 0)
        ? lead
        : ' '.repeat(lead.length + (at && hang));
    return at === pricedAt && !priced
      ? (start + part).padEnd(lead.length + room + 1) +
          figures +
          right(AMOUNT_WIDTH, line.amount)
      : start + part;
  });
  return {
    label: parts.join(' '),
    indent: lead.length,
    rows: [
      before,
      ...rows,
      priced && spread(priced, line.amount, columns),
      after,
    ].filter(Boolean),
  };
}

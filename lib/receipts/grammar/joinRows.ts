import { hasDecimals, hasWords, type Fields } from './fields';
import { kindOf } from './kinds';
import { wrapTestFor } from './wrapping';

/** Words with no amount beside them. */
const isLoose = (row: Fields) =>
  !row.tail && hasWords(row.label) && !['heading', 'detail'].includes(row.kind);

/** `priced` under the name that `rows` spell between them. */
function named(priced: Fields, ...rows: [Fields, ...Fields[]]): Fields {
  const [first] = rows;
  const label = rows.map((row) => row.label).join(' ');
  return {
    ...first,
    label,
    kind: kindOf(label),
    tail: priced.tail,
    qty: priced.qty ?? first.qty,
    unit: priced.unit ?? first.unit,
    labelEnd: rows.at(-1)!.labelEnd,
    print: {
      ...priced.print,
      clarity: Math.min(...rows.map((row) => row.print.clarity)),
    },
  };
}

/** A row such as "2 @ 5.00" that explains the amount on `priced`. */
const counts = ({ qty, unit, label, tail }: Fields, priced: Fields) =>
  !!qty &&
  !!unit &&
  !tail &&
  !hasWords(label) &&
  qty * unit === Number(priced.tail?.digits);

/** The nearest row that is counted at the margin like a line, and still waits for its price. */
function openLineIn(earlier: Fields[], row: Fields): Fields | undefined {
  const margin =
    earlier.findLast((each) => hasDecimals(each) && each.qty)?.indent ??
    Infinity;
  const open = earlier
    .slice(earlier.findLastIndex((each) => !isLoose(each)) + 1)
    .findLast((each) => each.qty);
  return open &&
    !row.qty &&
    row.kind === 'item' &&
    open.indent <= margin &&
    row.indent > open.indent + 1
    ? open
    : undefined;
}

/**
 * Makes one row of each line that was printed on several: a label above its
 * figures, a label that wraps, a count on a row of its own. The notes under a
 * dish ("no onions") stay apart.
 */
export function joinRows(rows: Fields[]): Fields[] {
  const wraps = wrapTestFor(rows);
  const joined: Fields[] = [];

  function join(above: Fields, row: Fields, next?: Fields): Fields | undefined {
    if (counts(row, above)) return { ...above, qty: row.qty, unit: row.unit };
    if (counts(above, row)) return { ...row, qty: above.qty, unit: above.unit };
    if (isLoose(row)) {
      if (hasDecimals(above) && !hasWords(above.label))
        return named(above, row);
      const namesNext = above.tail && next?.tail && !hasWords(next.label);
      return !namesNext && wraps(above, row)
        ? named(above, above, row)
        : undefined;
    }
    if (!row.tail || !isLoose(above)) return undefined;
    const open = openLineIn(joined, row);
    if (!hasWords(row.label)) {
      const isHeader =
        above.kind === 'item'
          ? above.label.includes(':')
          : above.kind === 'section' && next && isLoose(next);
      return isHeader ? undefined : named(row, open ?? above);
    }
    // A long row is more likely a note if indented, and the header if above the first line.
    const margin = joined.findLast(hasDecimals)?.indent ?? -1;
    if (open === above || (wraps(above, row) && above.indent <= margin))
      return named(row, above, row);
    return open && named(row, open);
  }

  for (const [index, row] of rows.entries()) {
    const both =
      joined.length > 0 && join(joined.at(-1)!, row, rows[index + 1]);
    if (both) joined.pop();
    joined.push(both || row);
  }
  return joined;
}

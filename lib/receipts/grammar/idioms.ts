import { sum, type Centavos } from '../../money';
import { bestBy } from '../ranking';
import { similarity } from '../similarity';
import { likeliest, popularityOf } from './amounts';
import { chanceOf, type Entry } from './entry';
import { isPersonal, kindOf, standsAmongLines } from './kinds';
import { netOfVat } from './vat';

/** What some entries come to if each is as it looks. */
export const faceValueOf = (entries: Entry[]) =>
  sum(
    entries.map(
      ({ amounts, negative, regular }) =>
        likeliest(amounts) * (negative ? -1 : Number(regular)),
    ),
  );

/** Some tills take a senior's meal off the bill, then put it back without its VAT. */
function mergeVatRelief(entries: Entry[]): Entry[] {
  const putsBack = (off?: Entry, back?: Entry) =>
    !!off?.negative &&
    !!back &&
    !back.negative &&
    isPersonal(`${off.label} ${back.label}`) &&
    Math.abs(netOfVat(likeliest(off.amounts)) - likeliest(back.amounts)) <= 1;
  return entries.flatMap((entry, index) => {
    if (putsBack(entries[index - 1], entry)) return [];
    const next = entries[index + 1];
    if (!putsBack(entry, next)) return entry;
    const relief = likeliest(entry.amounts) - likeliest(next!.amounts);
    return {
      ...entry,
      kind: 'vatRelief',
      label: 'VAT exemption',
      amounts: new Map([[relief, 1]]),
    };
  });
}

/** A void and its line cancel whatever they say, so the sums cannot judge them. They judge each other. */
function agreeOnVoids(entries: Entry[]): Entry[] {
  const agreed = new Map<Entry, Entry>();
  entries.forEach((entry, index) => {
    if (entry.kind !== 'void') return;
    const line = entries
      .slice(0, index)
      .findLast(
        (each) =>
          each.kind === 'item' &&
          similarity(each.label, entry.label) >= 0.5 &&
          entry.amounts.has(likeliest(each.amounts)),
      );
    if (!line) return;

    const odds = (amount: Centavos) =>
      Math.sqrt(chanceOf(line, amount) * chanceOf(entry, amount)) *
      popularityOf(amount);
    const amount = bestBy(line.amounts.keys(), odds)!;
    const amounts = new Map([
      [amount, odds(amount) / sum([...line.amounts.keys()].map(odds))],
    ]);
    const label =
      kindOf(entry.label) === 'void' ? `Void ${line.label}` : line.label;
    agreed
      .set(line, { ...line, amounts })
      .set(entry, { ...entry, amounts, label });
  });
  return entries.map((entry) => agreed.get(entry) ?? entry);
}

/** A bill by seats sums up each seat. Only the sums of the whole table are kept. */
function dropSeatSums(entries: Entry[]): Entry[] {
  const seats: { lines: Entry[]; sums: Entry[] }[] = [];
  for (const entry of entries) {
    const isLine = standsAmongLines(entry.kind);
    if (seats.length === 0 || (isLine && seats.at(-1)!.sums.length > 0))
      seats.push({ lines: [], sums: [] });
    seats.at(-1)![isLine ? 'lines' : 'sums'].push(entry);
  }
  const summed = seats.filter(
    ({ lines, sums: [first] }) =>
      (first?.kind === 'subtotal' || first?.kind === 'total') &&
      faceValueOf(lines) > 0 &&
      chanceOf(first, faceValueOf(lines)) > 0.1,
  );
  const last = summed.pop();
  if (!last || summed.length === 0) return entries;
  const ofTable = last.sums.findLastIndex(({ kind }) => kind === 'subtotal');
  const ofSeats = [
    ...summed.flatMap(({ sums }) => sums),
    ...last.sums.slice(0, Math.max(ofTable, 1)),
  ];
  return entries.filter((entry) => !ofSeats.includes(entry));
}

/** Rows such as "Kitchen" and "Wine" that between them repeat the sum of the lines above. */
function markCategorySums(entries: Entry[]): Entry[] {
  const end = entries.findIndex(({ kind }) => !standsAmongLines(kind));
  const start = entries.findIndex(
    (_, index) =>
      index > 0 &&
      index < end &&
      end - index <= 6 &&
      faceValueOf(entries.slice(0, index)) ===
        faceValueOf(entries.slice(index, end)),
  );
  return entries.map((entry, index) =>
    start > 0 &&
    index >= start &&
    index < end &&
    entry.kind === 'item' &&
    !entry.qty
      ? { ...entry, kind: 'section' }
      : entry,
  );
}

/** Settles what tills say over several rows at once. */
export const readIdioms = (entries: Entry[]) =>
  markCategorySums(dropSeatSums(agreeOnVoids(mergeVatRelief(entries))));

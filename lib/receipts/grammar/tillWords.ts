import { distance } from 'fastest-levenshtein';
import { sum } from '../../money';

/** The words of a till, as opposed to those of a menu, each with the ways it is printed. */
const VOCABULARY = {
  subtotal: 'subtotal subttl sbtl subtl subtot sbttl subt',
  sub: 'sub',
  total: 'total totals ttl totl tot tl jumlah',
  due: 'due payable owed billing tagihan',
  balance: 'balance bal remaining',
  amount: 'amount amt',
  gross: 'gross',
  net: 'net nett excl exclusive excluding excluded before pre without',
  with: 'with incl inclusive including included includes after inc w',
  sales: 'sales sale purchase',
  items: 'items item itm sold',
  tax: 'tax taxes tx txtl gst hst pst sst cgst sgst igst utgst cess pb1 ppn pajak cukai',
  local: 'local city municipal lgu lbt',
  vat: 'vat evat uat',
  vatable: 'vatable taxable txbl nontaxable nonvat discountable',
  exempt: 'exempt exemption exempted ext exmpt ex relief',
  adjustment: 'adj adjustment adjust',
  zero: 'zero zerorated',
  service: 'service svc srv svr serv svce srvc svchg scharge servis layanan',
  gratuity: 'gratuity grat autograt',
  charge: 'charge charges chg chrg',
  fee: 'fee fees surcharge delivery packaging packing corkage cakeage rental',
  sc: 'sc',
  tip: 'tip tips',
  suggested: 'suggested suggestion suggestions recommended guide',
  split: 'split per average avg',
  discount:
    'discount discounts discounted disc dsc dscnt coupon voucher diskon diskaun potongan',
  promo: 'promo promotion comp comps reward rewards loyalty employee',
  off: 'off',
  saved: 'saved savings',
  senior:
    'senior snr sr citizen ctzn osca scd sndisc srdisc scdisc soloparent naac',
  pwd: 'pwd pwdisc disability',
  less: 'less',
  void: 'void voided cancel cancelled refund',
  deposit:
    'deposit dep dp downpayment advance prepaid prepayment reservation partial',
  rounding: 'rounding round rounded roundoff rnd pembulatan',
  payment:
    'cash tender tendered tend paid payment payments pymt received card credit debit visa mastercard master mc amex americanexpress discover gcash maya paymaya grabpay bdo bpi nets paynow upi tunai bayar',
  change: 'change cg chng kembali kembalian baki',
  pay: 'pay',
  column:
    'qty quantity description descriptions desc price cost unit particulars rate',
  detail:
    'table tbl guest guests covers pax server cashier date time tel phone fax tin invoice receipt trans transaction terminal serial permit auth approval ref station reprint ticket number code points name id details summary',
  order: 'order check chk bill no',
  filler:
    'grand final new dine eat in take out takeout carry togo to go here for drive thru other of by add plus bag you your please state county food foods liquor beverage beverages drinks appetizers starters mains desserts bar meals auto added rated php usd rm rp rs peso dinein eatin',
};

export type TillWord = keyof typeof VOCABULARY;

/** Letters that worn print or the recognizer confuses are made one letter. */
const fold = (text: string) =>
  text
    .replace(/[1ijt]/g, 'l')
    .replace(/[mh]/g, 'n')
    .replace(/[0q]/g, 'o')
    .replace(/u/g, 'v')
    .replace(/5/g, 's');

/** The letters of a text as bits, which rule out most words before any is compared. */
const letterSet = (text: string) =>
  [...text].reduce((set, letter) => set | (1 << letter.charCodeAt(0)), 0);

const sizeOf = (set: number): number => set && 1 + sizeOf(set & (set - 1));

const TERMS = Object.entries(VOCABULARY).flatMap(([word, spellings]) =>
  spellings.split(' ').map((spelling) => ({
    word: word as TillWord,
    spelling,
    folded: fold(spelling),
    needs: letterSet(fold(spelling)),
    mostEdits: spelling.length >= 8 ? 2 : spelling.length >= 5 ? 1 : 0,
  })),
);

const LONGEST_LABEL = 48;

/** A word is `sure` when it could hardly be part of a dish, as the "cash" of "cashew" is. */
type Match = {
  word: TillWord;
  length: number;
  worth: number;
  exact: boolean;
  sure: boolean;
};

/** The words that may start at `start`. `breaks` are the places where the print has a space. */
function matchesAt(
  letters: string,
  start: number,
  breaks: Set<number>,
): Match[] {
  const folded = fold(letters);
  const present = [0];
  for (const letter of folded.slice(start))
    present.push(present.at(-1)! | letterSet(letter));
  const matches = [];
  for (const { word, spelling, mostEdits, folded: wanted, needs } of TERMS) {
    const last = Math.min(start + spelling.length + mostEdits, letters.length);
    if (sizeOf(needs & ~present[last - start]!) > mostEdits) continue;
    for (let end = start + spelling.length - mostEdits; end <= last; end++) {
      const piece = folded.slice(start, end);
      const edits =
        piece === wanted ? 0 : mostEdits ? distance(piece, wanted) : 1;
      if (edits > mostEdits) continue;
      const changes = distance(letters.slice(start, end), spelling);
      const whole = breaks.has(start) && breaks.has(end);
      const plain = whole && changes === 0;
      if (
        changes > spelling.length / 2 ||
        (edits > 1 && !breaks.has(end)) ||
        (spelling.length <= 2 && !plain)
      )
        continue;
      matches.push({
        word,
        length: end - start,
        worth:
          Math.min(spelling.length, end - start) -
          edits -
          0.4 * (changes - edits) -
          (whole ? 0.5 : 1),
        exact: changes === 0,
        sure: plain || spelling.length > (whole ? 3 : 4) + 3 * edits,
      });
    }
  }
  return matches;
}

/**
 * The till's words in a label. It is `mostly` or `exactly` made of them, or
 * neither. Spaces count for little, since they are lost and invented: "Ba lanceDue".
 */
export function tillWordsIn(label: string) {
  const tokens = (
    label
      .toLowerCase()
      .replace(/\(.\)/g, '')
      .replace(/\bw ?\/ ?[o0]/, 'without ')
      // Its rate vouches for a worn "VAT".
      .replace(/(?<=12 ?%) ?(?:\wat|v\wt|va\w)\b/, ' vat')
      .match(/[a-z\d]+/g) ?? []
  )
    .map((token) =>
      token.replace(/^\d{2,}(?![a-z]{3})|(?<=[a-z]{3})(?<!ta)\d+$/g, ''),
    )
    .filter((token) => /[a-z]/.test(token) && !/^x{3}/.test(token));
  const letters = tokens.join('').slice(0, LONGEST_LABEL);
  const breaks = new Set([
    0,
    ...tokens.map((_, index) => tokens.slice(0, index + 1).join('').length),
  ]);

  const best: { worth: number; matches: Match[]; endsWord: boolean }[] = [
    { worth: 0, matches: [], endsWord: true },
  ];
  const offer = (end: number, parse: (typeof best)[number]) => {
    if (parse.worth > (best[end]?.worth ?? -1)) best[end] = parse;
  };
  for (let start = 0; start < letters.length; start++) {
    const { worth, matches, endsWord } = best[start]!;
    offer(start + 1, { worth, matches, endsWord: false });
    if (!endsWord && !breaks.has(start)) continue;
    for (const match of matchesAt(letters, start, breaks))
      offer(start + match.length, {
        worth: worth + match.worth,
        matches: [...matches, match],
        endsWord: true,
      });
  }

  const { worth, matches } = best[letters.length]!;
  const coverOf = (some: Match[]) =>
    sum(some.map(({ length }) => length)) / letters.length;
  const mostly = coverOf(matches) > 0.75 && worth > 0.58 * letters.length;
  return {
    words: matches.filter(({ sure }) => sure || mostly).map(({ word }) => word),
    mostly,
    exactly: coverOf(matches.filter(({ exact, sure }) => exact && sure)) === 1,
  };
}

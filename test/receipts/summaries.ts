import { sum } from '@/lib/money';

const percent = (rate, amount) => Math.round((amount * rate) / 100);
const roundTo = (coin, amount) => Math.round(amount / coin) * coin - amount;

// A "|" is where a label wraps. With "^" its amount is on the first row, not the last.
const SERVICE =
  'Service Charge,SERVICE CHARGE #%,Svc Chg,Service,#% SC,S/C,Srv. Chrg (#%),S.Chrg,SVCCHG #%,Service|Charge #%,Service^Charge'.split(
    ',',
  );
const FEES =
  'Corkage,Corkage Fee,Function Room,Videoke,Delivery Fee,Cakeage,Room Charge,Function Room|Fee,Take-out Box'.split(
    ',',
  );
const DEPOSITS =
  'Less Deposit,Deposit,Less: Down Payment,Less: Reservation Fee,Advance Payment,Less DP,Less: Reservation|Deposit'.split(
    ',',
  );

/** A Philippine meal's arithmetic. `allows` is what the layout has rows for. */
function settle({ between, chance, pick }, subtotal, allows) {
  const may = (what, likelihood) => allows.includes(what) && chance(likelihood);
  const guests = between(4, 10);
  const seniors = may('seniors', 0.6) ? between(1, 2) : 0;
  const exempt = Math.round((subtotal * seniors) / guests / 1.12);
  const relief = Math.round((subtotal * seniors) / guests) - exempt;
  const net = Math.round(subtotal / 1.12);
  const [discount, tax] = [percent(20, exempt), subtotal - net - relief];
  const promo = !seniors && may('promo', 0.3) ? percent(10, subtotal) : 0;
  const rate = may('service', 0.8) ? pick([5, 8, 10, 10]) : 0;
  const service = percent(
    rate,
    allows.includes('gross') ? subtotal : net - discount,
  );
  const local = may('local', 0.7) ? percent(0.75, net) : 0;
  const fee = may('fee', 0.3) ? between(2, 12) * 50_00 : 0;
  const exact = subtotal - relief - discount - promo + service + local + fee;
  const rounding = may('rounding', 0.25) ? roundTo(pick([25, 1_00]), exact) : 0;
  const deposit = may('deposit', 0.25)
    ? Math.floor(exact / 1500_00) * 500_00
    : 0;
  const total = exact + rounding - deposit;
  const cash = Math.ceil(total / 500_00) * 500_00;
  return {
    ...{ subtotal, seniors, exempt, relief, net, discount, promo, local, tax },
    ...{ exact, rounding, deposit, total, vatable: net - exempt },
    serviceRow: service && [pick(SERVICE).replace('#', rate), service],
    feeRow: fee && [pick(FEES), fee],
    depositRow: deposit && [pick(DEPOSITS), pick([deposit, -deposit])],
    paid: chance(0.5)
      ? [
          ['Cash', cash],
          ['Change', cash - total],
        ]
      : [],
    truth: {
      serviceCharge: service || null,
      tax,
      taxIncluded: true,
      discount: relief + discount + promo || null,
      personal: seniors ? [relief + discount] : [],
      fees: local + fee,
      deposit,
      rounding,
      total,
    },
  };
}

const philippine = (allows, rowsOf, traits = {}) => ({
  country: 'ph',
  ...traits,
  print(random, subtotal) {
    const meal = settle(random, subtotal, allows);
    const truth = { ...meal.truth, ...(traits.hidesVat && { tax: null }) };
    return { rows: rowsOf(meal, random), truth };
  },
});

/** Elsewhere the taxes are added, on the price with its service charge. */
const foreign = (
  country,
  { service, taxes, coin = 1, unit = 1 },
  rowsOf,
  traits = {},
) => ({
  country,
  ...traits,
  print(random, subtotal) {
    const share = (rate, amount) => percent(rate, amount / unit) * unit;
    const promo = random.chance(0.25) ? share(10, subtotal) : 0;
    const charge = share(random.pick(service), subtotal - promo);
    const each = taxes.map((rate) => share(rate, subtotal - promo + charge));
    const exact = subtotal - promo + charge + sum(each);
    const rounding = roundTo(coin, exact);
    const total = exact + rounding;
    const cash = Math.ceil(total / (50_00 * unit)) * 50_00 * unit;
    return {
      rows: rowsOf(
        { subtotal, promo, charge, taxes: each, exact, rounding, total, cash },
        random,
      ),
      truth: {
        serviceCharge: charge || null,
        tax: sum(each),
        taxIncluded: false,
        discount: promo || null,
        personal: [],
        rounding,
        total,
      },
    };
  },
});

/** The ways in which tills sum up. Each row is a label and an amount, and a falsy one is not printed. */
export const SUMMARIES = {
  'VAT breakdown last': philippine(
    'seniors promo service fee deposit rounding',
    (meal, { pick }) => [
      [pick(['Subtotal', 'Sub Total', 'Gross Sales']), meal.subtotal],
      meal.relief && [
        pick(['Less 12% VAT', 'Less 12%|VAT', 'VAT Exemption']),
        -meal.relief,
      ],
      meal.discount && [
        pick(['Senior Disc 20%', 'PWD Discount', 'Senior Citizen|Discount']),
        -meal.discount,
      ],
      meal.promo && [
        pick(['Promo 10%', 'Less: Discount', 'BDAY10']),
        -meal.promo,
      ],
      meal.serviceRow,
      meal.feeRow,
      meal.rounding && [
        pick(['Rounding', 'Round Off', 'Rnd Adj']),
        meal.rounding,
      ],
      meal.depositRow,
      [
        pick(['TOTAL', 'TOTAL DUE', 'Amount Due', 'TOTAL AMOUNT|DUE']),
        meal.total,
      ],
      ...meal.paid,
      [''],
      ['VATable Sales', meal.vatable],
      ['VAT-Exempt Sales', meal.exempt],
      ['VAT Amount', meal.tax],
    ],
  ),
  'two negative rows, then service': philippine(
    'seniors service fee',
    (meal) => [
      ['     SUBTOTAL :', meal.subtotal],
      meal.relief && ['SNRCTZN(E)VAT-EXT AMT :', -meal.relief],
      meal.discount && [`  [SNR CTZN 20%]/${meal.seniors} :`, -meal.discount],
      meal.seniors && [`CARD NUMBER : ${meal.seniors}`],
      meal.seniors && [`CUSTOMER NAME : ${meal.seniors}`],
      meal.serviceRow,
      meal.feeRow,
      ['TOTAL', meal.total],
      ['MASTER CARD', meal.total],
      ['(V)Vatable Sale', meal.vatable],
      ['Vat Amount', meal.tax],
      ['(E)VAT-Exempt Sale', meal.exempt - meal.discount],
    ],
  ),
  'VAT block first, with local tax': philippine(
    'seniors service local fee',
    (meal, { pick, chance }) => [
      ['TOTAL', meal.subtotal, 'P '],
      ['TOTAL QTY', 14_00],
      ['VAT SALES', meal.vatable],
      ['VAT EXEMPT SALES', meal.exempt - pick([0, meal.discount])],
      ['VAT ZERO RATED', 0],
      ['VAT(12%)', meal.tax],
      meal.local && [pick(['LOCAL TAX', 'City Tax', 'L.TAX']), meal.local],
      meal.seniors && ['          Discount Details'],
      meal.seniors && [
        pick(['SNDISC (20%)', 'PWDISC (20%)']),
        meal.discount,
        'P',
      ],
      meal.seniors && ['Juan dela Cruz 0045127'],
      meal.seniors && ['Total Less VAT', meal.relief],
      meal.seniors && ['Total Amount Discounted', meal.relief + meal.discount],
      ['              CHARGES'],
      meal.serviceRow,
      meal.feeRow,
      [pick(['Amount due', 'Billing Amount']), meal.total, 'P '],
      chance(0.3) && ['Split Amount by 4', Math.round(meal.total / 4)],
    ],
  ),
  'less VAT, with a running figure': philippine(
    'seniors promo service deposit',
    (meal, { pick }) => [
      ['SUBTOTAL', meal.subtotal],
      ['Less VAT (SC/PWD)', pick([meal.relief, -meal.relief])],
      ['Sales without VAT', pick([meal.subtotal - meal.relief, meal.exempt])],
      meal.discount && [
        pick(['Senior Citizen', 'SC 20%', 'Golden Years']),
        meal.discount,
      ],
      meal.promo && [pick(['Employee', 'Suki Card']), meal.promo],
      ['SERVICE CHARGE', meal.serviceRow && meal.serviceRow[1]],
      meal.depositRow,
      ['AMOUNT DUE', meal.total],
      ...meal.paid,
      ['          VAT ANALYSIS'],
      ['VATable Sales', meal.vatable],
      ['VAT', meal.tax],
    ],
  ),
  'all VAT out, then back in': philippine('seniors service', (meal) => [
    ['Total Sales (VAT Inclusive)', meal.subtotal],
    ['Less: VAT', meal.subtotal - meal.net],
    ['Amount: Net of VAT', meal.net],
    ['Less: Discount', meal.discount || undefined],
    ['Amount Due', meal.net - meal.discount],
    ['Add: 12% VAT', meal.tax],
    meal.serviceRow,
    ['TOTAL AMOUNT DUE', meal.total],
  ]),
  'net price, with no row for the relief': philippine(
    'seniors service',
    (meal) => [
      ['Sub Total', meal.subtotal],
      ['Price w/o VAT&SC', meal.net],
      ['Discount', -meal.discount],
      ['Net Amount', meal.net - meal.discount],
      ['12%VAT', meal.tax],
      meal.serviceRow,
      ['AMOUNT DUE', meal.total],
    ],
  ),
  'a total, then what is left of it': philippine(
    'service gross fee deposit rounding',
    (meal, { pick }) => [
      ['SUBTOTAL', meal.subtotal],
      meal.serviceRow,
      meal.feeRow,
      ['TOTAL', meal.exact],
      meal.rounding && [
        pick(['ROUNDED TOTAL', 'Grand Total', 'Rounded']),
        meal.exact + meal.rounding,
        '',
        'whole',
      ],
      meal.depositRow,
      meal.deposit && [
        pick(['BALANCE DUE', 'Balance', 'Amount Due']),
        meal.total,
      ],
    ],
    { hidesVat: true },
  ),
  'discount first, relief as "VAT-EXEMPT"': philippine(
    'seniors service fee',
    (meal) => [
      ['SUB-TOTAL', meal.subtotal],
      meal.discount && [
        `PERSON WITH DISABILITY DI (${meal.seniors})`,
        -meal.discount,
      ],
      meal.relief && [`VAT-EXEMPT (${meal.seniors})`, -meal.relief],
      meal.feeRow,
      meal.serviceRow,
      ['AMOUNT DUE', meal.total],
      ['BALANCE POINTS :', 0, '', 'whole'],
    ],
    { reserved: true, hidesVat: true },
  ),
  'item count, and VAT named as sales': philippine(
    'seniors service local deposit',
    (meal) => [
      ['12 Item(s)', meal.subtotal],
      meal.relief && ['Less 12% VAT Exemption', meal.relief],
      meal.seniors && ['Discountable', meal.exempt],
      meal.discount && ['LESS: 20% Sales Discount', meal.discount],
      meal.local && ['Local Tax', meal.local],
      meal.serviceRow,
      meal.depositRow,
      ['TOTAL DUE', meal.total, 'Php '],
      ...meal.paid,
      ['VAT SALES', meal.vatable],
      ['12% VAT SALES', meal.tax],
    ],
    { reserved: true },
  ),

  Singapore: foreign(
    'sg',
    { service: [10], taxes: [9], coin: 5 },
    (bill, { pick }) => [
      [pick(['SUBTOTAL', 'Sub Total']), bill.subtotal],
      bill.promo && ['Member 10%', -bill.promo],
      [pick(['SVC CHG 10%', '10% Svr Chrg', 'Service Charge']), bill.charge],
      [pick(['GST 9%', '9% GST']), bill.taxes[0]],
      bill.rounding && ['Rounding', bill.rounding],
      [pick(['TOTAL', 'Nett Total', 'Grand Total']), bill.total, '$'],
      ['VISA', bill.total],
    ],
  ),
  Malaysia: foreign(
    'my',
    { service: [0, 10], taxes: [6], coin: 5 },
    (bill, { pick }) => [
      [pick(['Total (Excluding GST):', 'Sub-total']), bill.subtotal],
      ['Discount', bill.promo],
      ['Serv. Charge (10%):', bill.charge],
      [pick(['GST Payable:', 'Service Tax 6%', 'SST']), bill.taxes[0]],
      ['Total (Inclusive of GST):', bill.exact],
      ['Rounding Adj:', bill.rounding],
      ['TOTAL:', bill.total, 'RM '],
      ['CASH', bill.cash],
      ['CHANGE', bill.cash - bill.total],
    ],
  ),
  Indonesia: foreign(
    'id',
    { service: [0, 5, 7.5], taxes: [10], coin: 100_00, unit: 1_00 },
    (bill, { pick }) => [
      [pick(['Subtotal', 'SUBTTL']), bill.subtotal],
      bill.promo && ['Diskon', -bill.promo],
      bill.charge && ['Service', bill.charge],
      [pick(['PB1', 'Pajak 10%', 'P.Rest 10%']), bill.taxes[0]],
      bill.rounding && [pick(['Pembulatan', 'Rounding']), bill.rounding],
      [pick(['TOTAL', 'Grand Total']), bill.total, pick(['', 'Rp ', 'Rp.'])],
      ['Tunai', bill.cash],
      ['Kembali', bill.cash - bill.total],
    ],
  ),
  India: foreign(
    'in',
    { service: [0, 5, 10], taxes: [2.5, 2.5], coin: 1_00 },
    (bill, { pick, chance }) => [
      [pick(['Sub Total', 'Total Qty: 9   Sub Total', 'Total']), bill.subtotal],
      bill.promo && ['Discount', -bill.promo],
      bill.charge && [pick(['Service Charge', 'S.C.']), bill.charge],
      ['CGST @2.5%', bill.taxes[0]],
      ['SGST @2.5%', bill.taxes[1]],
      chance(0.5) && ['Round off', bill.rounding],
      [
        pick(['Grand Total', 'Net Amount', 'Bill Amount']),
        bill.total,
        pick(['', 'Rs.']),
        pick(['whole', '']),
      ],
    ],
  ),
  'United States': foreign(
    'us',
    { service: [0, 0, 18], taxes: [6.25, 2] },
    (bill, { pick }) => [
      ['Subtotal', bill.subtotal],
      bill.promo && ['Happy Hour', -bill.promo],
      ['State Tax', bill.taxes[0]],
      ['Local Tax', bill.taxes[1]],
      bill.charge && [
        pick(['Gratuity 18%', 'Auto Grat', 'Service Fee']),
        bill.charge,
      ],
      ['Total', bill.total, '$'],
      ['Suggested Tip'],
      ['18%', percent(18, bill.subtotal)],
      ['20%', percent(20, bill.subtotal)],
    ],
  ),
};

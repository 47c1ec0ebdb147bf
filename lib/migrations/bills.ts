import { z } from 'zod/v3';
import { tellApart } from '../groups/names';
import type { Fields } from '../patch';
import { idOf } from '../refs';
import { soundEntries } from '../stored';
import type { Upgrade } from './upgrade';

// Format 1 had diners in place of seats, one payer, and claims dated by a clock.

const claim = z.union([z.literal('share'), z.number().int().min(0).max(9999)]);

const oldClaim = z.object({
  claim,
  seen: z.number().int().min(0).max(999_999_999).catch(0),
  madeAt: z.number().nullish().catch(null),
});

/** Format 1's name for an assignment: a line that whoever ran the bill gave to a diner. */
const oldRuling = z.object({
  lineId: z.string(),
  /** Null gave the line to every diner. */
  dinerId: z.string().nullable(),
  claim,
  revision: z.number(),
  at: z.number().optional(),
});

const oldDiscounts = z.array(
  z.object({ personal: z.boolean(), for: z.array(z.string()) }).passthrough(),
);

const oldBill = z
  .object({
    mode: z.string(),
    state: z.string(),
    payerId: z.string(),
    payerName: z.string(),
    paymentsMade: z.boolean().optional(),
    diners: z.array(
      z
        .object({
          id: z.string(),
          name: z.string(),
          guest: z.boolean().optional(),
          hostId: z.string().nullish(),
          coveredBy: z.string().nullish(),
        })
        .passthrough(),
    ),
    lines: z.array(z.object({ id: z.string(), qty: z.number() }).passthrough()),
    rulings: z.array(oldRuling),
    restSharedIds: z.array(z.string()),
    discounts: oldDiscounts,
    revision: z.number(),
  })
  .passthrough();

type OldBill = z.infer<typeof oldBill>;

/** A bill's claims documents as format 1 stored them, by uid. */
type OldClaims = Record<string, Fields>;

/** A guest's id repeated from bill to bill, so each becomes a seat of its own bill. */
export const seatIdOf = (billId: string, dinerId: string) =>
  dinerId.startsWith('guest-') ? `${billId}_${dinerId}` : dinerId;

const ONE_DAY = 86_400_000;

/** One diner's claim on one line as format 1 settled it. `pinned` where today's rule alone would not agree. */
function settledClaim(
  { revision }: OldBill,
  own?: z.infer<typeof oldClaim>,
  ruling?: z.infer<typeof oldRuling>,
) {
  if (!own || !ruling) return { claim: (own ?? ruling)?.claim ?? 0 };
  if (own.seen >= ruling.revision && own.seen <= revision)
    return { claim: own.claim };
  const lead = own.madeAt && ruling.at ? own.madeAt - ruling.at : 0;
  const later = lead > 0 && lead < ONE_DAY ? own : ruling;
  return { claim: later.claim, pinned: true };
}

/** Leaves every diner with just what they had of each line. */
function upgradeRulings(bill: OldBill, billId: string, claims: OldClaims) {
  const ownClaims = soundEntries(oldClaim).catch({});
  const ownOf = new Map(
    Object.entries(claims).map(([uid, { lines }]) => [
      uid,
      ownClaims.parse(lines),
    ]),
  );
  const dinerIds = new Set(bill.diners.map(({ id }) => id));
  const assignments = [];
  const sharedAt: Record<string, number> = {};
  let { revision } = bill;

  for (const { id: lineId, qty } of bill.lines) {
    const rulings = bill.rulings.filter((each) => each.lineId === lineId);
    const toAll = rulings.find(({ dinerId }) => !dinerId);
    if (toAll) sharedAt[lineId] = toAll.revision;

    let looseUnits = qty;
    const ruledIds = rulings.flatMap(({ dinerId }) => dinerId ?? []);
    for (const id of new Set([...dinerIds, ...ruledIds])) {
      const ruling = rulings
        .filter((each) => (each.dinerId ?? id) === id)
        .pop();
      const own = ownOf.get(id)?.[lineId];
      const { claim, pinned } = settledClaim(bill, own, ruling);
      if (dinerIds.has(id)) looseUnits -= claim === 'share' ? qty : claim;
      if (ruling && (ruling.dinerId || pinned))
        assignments.push({
          lineId,
          dinerId: seatIdOf(billId, id),
          claim,
          revision: ruling.revision,
        });
    }
    // "Split the rest" reached every diner whatever they had said, so it comes after every claim.
    if (looseUnits > 0 && bill.restSharedIds.includes(lineId))
      sharedAt[lineId] = revision = bill.revision + 1;
  }
  return { assignments, sharedAt, revision };
}

function upgradeDiners(
  { diners, payerId, payerName }: OldBill,
  billId: string,
) {
  const people: OldBill['diners'] = diners.some(({ id }) => id === payerId)
    ? diners
    : [{ id: payerId, name: payerName, absent: true }, ...diners];
  const names = tellApart(people);
  return people.map(({ id, hostId, coveredBy, ...diner }) => ({
    ...diner,
    id: seatIdOf(billId, id),
    name: names.get(id),
    uid: diner.guest || diner.name === 'former member' ? null : id,
    ...(hostId && { hostId: seatIdOf(billId, hostId) }),
    ...(coveredBy && { coveredBy: seatIdOf(billId, coveredBy) }),
  }));
}

const withSeatIds = (discounts: OldBill['discounts'], billId: string) =>
  discounts.map((discount) => ({
    ...discount,
    for: discount.for.map((id) => seatIdOf(billId, id)),
  }));

/** Given its claims, the bill keeps every share. A phone's saved copy has none, and stands in until the server's arrives. */
export function upgradeBill(
  fields: Fields,
  billId: string,
  claims: OldClaims = {},
): Fields {
  const bill = oldBill.parse(fields);
  const {
    v,
    payerId,
    payerName,
    confirmedPayerId,
    paymentsMade,
    diners,
    toldIds,
    rulings,
    restSharedIds,
    ...kept
  } = bill;
  const isFinal = bill.state === 'final';
  return {
    ...kept,
    ...upgradeRulings(bill, billId, claims),
    groupName: null,
    date: bill.createdAt,
    style: 'own',
    // Only reopening wrote `paymentsMade`.
    ...((isFinal || paymentsMade !== undefined) && {
      finalizedAt: bill.createdAt,
    }),
    seats: upgradeDiners(bill, billId),
    paidBy: [{ seatId: payerId, amount: null }],
    notifiedIds: toldIds,
    fees: [],
    rounding: 0,
    // A personal discount that named nobody came off the whole table.
    discounts: withSeatIds(bill.discounts, billId).map((discount) =>
      isFinal && discount.for.length === 0
        ? { ...discount, personal: false }
        : discount,
    ),
    // Or the next edit would fit the subtotal to the amount due.
    ...(bill.mode === 'equal' &&
      bill.amountDue !== null && { printedSubtotal: bill.subtotal }),
  };
}

export const billUpgrade: Upgrade = {
  to: 2,
  collection: 'bills',
  upgrade: (fields, path) => upgradeBill(fields, idOf(path)),
};

const writtenClaims = soundEntries(
  z.union([
    z.string().regex(/^(share|\d{1,4})@\d{1,9}$/),
    oldClaim.transform((own) => `${own.claim}@${own.seen}`),
  ]),
);

/** Longer than any that the app gave a line. */
const LONGEST_LINE_ID = 24;

export const claimsUpgrade: Upgrade = {
  to: 2,
  collection: 'claims',
  upgrade(fields) {
    if (!fields.lines) return fields;
    const lines = Object.entries(writtenClaims.parse(fields.lines)).filter(
      ([lineId]) => lineId.length <= LONGEST_LINE_ID,
    );
    return { ...fields, lines: Object.fromEntries(lines) };
  },
};

/** The editor's unsaved work, as a phone of either format keeps it. */
export function upgradedEdits(billId: string) {
  const receipt = z
    .object({ discounts: oldDiscounts })
    .passthrough()
    .transform((saved) => ({
      serviceBeforeVat: false,
      fees: [],
      rounding: 0,
      deposit: 0,
      ...saved,
      discounts: withSeatIds(saved.discounts, billId),
    }));
  return z.object({ base: receipt, mine: receipt });
}

const oldNewBill = z
  .object({
    title: z.string().optional(),
    total: z.string().default(''),
    changes: z.array(z.object({ kind: z.string() }).passthrough()).optional(),
  })
  .strict();

/** A New bill form that was left unsent. Its changes named every diner, starting from none. */
export function upgradeNewBill(saved: unknown, formId: string): unknown {
  const old = oldNewBill.safeParse(saved);
  if (!old.success) return saved;
  const { title, total, changes } = old.data;
  const withNewIds = (value: unknown): unknown => {
    if (Array.isArray(value)) return value.map(withNewIds);
    return typeof value === 'string' ? seatIdOf('new', value) : value;
  };
  const seating = changes?.map((change) =>
    change.kind === 'payer'
      ? { kind: 'paidBy', payers: [{ seatId: change.uid, amount: null }] }
      : {
          ...change,
          dinerId: withNewIds(change.dinerId),
          dinerIds: withNewIds(change.dinerIds),
          by: withNewIds(change.by),
          hostId: withNewIds(change.hostId),
        },
  );
  return {
    formId,
    total,
    changes: [
      ...(title?.trim() ? [{ kind: 'title', title }] : []),
      ...(seating ? [{ kind: 'clearDiners' }, ...seating] : []),
    ],
  };
}

import { applyClaims, isUnclaimed } from '@/lib/bills/claims';
import { billDoc, billsOfGroup, claimsDoc, claimsOf } from '@/lib/bills/refs';
import { receiptOf } from '@/lib/bills/receipt';
import { splitBill } from '@/lib/bills/split';
import { addMembers } from '@/lib/bills/start';
import { rsvpDoc, rsvpsOf } from '@/lib/outings/refs';
import { ballotDoc, ballotsOf, openPlansOf, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { DAY } from '@/lib/time';
import { onMoney } from './money';

// Voting closes, and a bill is finalized, once this many have answered.
const ENOUGH = 10;

function onPlans(phone, random, { groupId, firstDate, title, organizes }) {
  const plans = phone.look(openPlansOf(groupId));
  if (!plans) return null;
  const voting = plans.filter(({ state }) => state === 'voting');
  if (voting.length === 0 && organizes)
    return () => phone.send('createPlan', { groupId, title });
  const plan = random.pick(
    random.chance(0.7) && voting.length > 0 ? voting : plans,
  );
  if (!plan) return null;
  const key = { groupId, planId: plan.id };
  phone.look(planDoc(key));

  if (plan.decision) {
    phone.look(rsvpsOf(key));
    phone.look(rsvpDoc(key, phone.uid));
    const rsvp = {
      status: random.pick(['yes', 'maybe', 'no']),
      guests: random.between(0, 3),
      optionId: plan.decision.optionId,
    };
    return () => phone.queue(rsvpDoc(key, phone.uid), rsvp);
  }
  if (plan.restaurants.length === 0)
    return () => phone.send('proposePlace', { ...key, place: { name: title } });
  if (plan.dates.length < 2)
    return () =>
      phone.send('proposeDate', {
        ...key,
        startsAt: firstDate + random.between(0, 9) * DAY,
      });
  if (
    phone.look(ballotsOf(key))?.length >= ENOUGH &&
    plan.organizerId === phone.uid
  ) {
    return () => phone.send('closeVoting', { ...key, revision: plan.revision });
  }
  return () =>
    phone.queue(ballotDoc(key, phone.uid), {
      votes: { [random.pick(pairingsOf(plan)).id]: random.chance(0.7) },
    });
}

function runDraft(phone, random, bill, claims) {
  const { id: billId, revision } = bill;
  if (bill.lines.length === 0) {
    const lines = Array.from({ length: 6 }, (_, index) => ({
      id: `line-${index}`,
      label: `Dish ${index}`,
      qty: 1,
      total: random.between(1, 99_999),
    }));
    const base = receiptOf(bill);
    return () =>
      phone.send('saveReceipt', {
        billId,
        base,
        mine: { ...base, lines, serviceCharge: { rate: 1000 } },
      });
  }
  if (claims.length < ENOUGH) return null;
  const table = applyClaims(bill, claims);
  const { shares } = splitBill(table);
  if (shares)
    return () => phone.send('finalizeBill', { billId, revision, shares });
  const lineIds = table.items.filter(isUnclaimed).map(({ id }) => id);
  return () =>
    phone.send('changeBill', {
      billId,
      changes: [{ kind: 'everyone', lineIds, on: true }],
    });
}

function correctLunch(phone, random, bill, memberIds) {
  const { id: billId, revision } = bill;
  const { shares } = splitBill(applyClaims(bill, []));
  const changes = addMembers([random.pick(memberIds)]);
  return random.chance(0.5)
    ? () => phone.send('changeBill', { billId, changes })
    : () => phone.send('finalizeBill', { billId, revision, shares });
}

function onBills(phone, random, { groupId, memberIds, title, organizes }) {
  const bills = phone.look(billsOfGroup(groupId, 100));
  if (!bills) return null;
  const drafts = bills.filter(({ state }) => state === 'draft');
  const create = (fields) => () =>
    phone.send('createBill', { groupId, planId: null, title, ...fields });
  if (drafts.length === 0 && organizes)
    return create({
      mode: 'itemized',
      total: 1_00,
      final: false,
      changes: addMembers(memberIds),
    });
  // Quick lunches, so that there are debts both ways early in the run.
  if (organizes && random.chance(bills.length < 4 ? 0.6 : 0.05))
    return create({
      mode: 'equal',
      total: random.between(100_00, 9000_00),
      final: true,
      changes: addMembers(
        memberIds.filter((_, index) => index < 2 || random.chance(0.4)),
      ),
    });
  const bill = random.pick(
    random.chance(0.7) && drafts.length > 0 ? drafts : bills,
  );
  if (!bill) return null;
  phone.look(billDoc(bill.id));
  if (bill.state === 'final')
    return (
      bill.organizerId === phone.uid &&
      (() =>
        phone.send('reopenBill', { billId: bill.id, revision: bill.revision }))
    );
  if (bill.mode === 'equal')
    return (
      bill.organizerId === phone.uid &&
      correctLunch(phone, random, bill, memberIds)
    );

  const claims = phone.look(claimsOf(bill.id)) ?? [];
  const line = random.pick(bill.lines);
  const claim = `${random.pick(['share', 'share', 0])}@${bill.revision}`;
  return (
    (bill.organizerId === phone.uid && runDraft(phone, random, bill, claims)) ||
    (line &&
      (() =>
        phone.queue(claimsDoc(bill.id, phone.uid), {
          lines: { [line.id]: claim },
        })))
  );
}

/** Something this person could tap, going by what their phone shows, however stale. */
export const nextMove = (phone, random, setting) =>
  random.pick([onPlans, onBills, onMoney])(phone, random, setting);

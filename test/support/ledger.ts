import assert from 'node:assert/strict';
import { storeDebts } from '@/functions/ledger/debts';
import { debtsOfSeat } from '@/functions/ledger/refs';
import { billDoc } from '@/lib/bills/refs';
import { addMembers } from '@/lib/bills/start';
import { groupDoc } from '@/lib/groups/refs';
import { revisionsOf } from '@/lib/ledger/actions';
import { balancesOf } from '@/lib/ledger/balances';
import { pairOf } from '@/lib/ledger/debt';
import { moveSeat } from '@/lib/ledger/holders';
import {
  debtsOfBill,
  debtsOfPair,
  openDebtsOf,
  openDebtsOfGroup,
} from '@/lib/ledger/refs';
import { previewSettleUp } from '@/lib/ledger/settleUp';
import { settleLines } from '@/lib/ledger/statement';
import { senderFor } from './actors';
import { editReceipt, finalize, seatOn, setUpBill } from './bills';
import { buttonsFor } from './ledgerMoves';

/** A final bill, split equally among these actors. The first paid, unless `payerId` says otherwise. */
export async function setUpFinalBill(
  server,
  diners,
  groupId,
  total,
  options = {},
) {
  const { billId } = await setUpBill(server, diners[0], groupId, {
    mode: 'equal',
    dinerIds: diners.map(({ uid }) => uid),
    total,
    ...options,
  });
  await finalize(server, diners[0], billId);
  return billId;
}

/** A past lunch that the first diner paid. It leaves out the notices, which the emulator would be busy delivering. */
export function setUpPastBill(server, diners, groupId, total, title) {
  const transact = (work) =>
    server.store.transact((tx) =>
      work({
        ...tx,
        set: (ref, data) =>
          /^deliveries\/|\/inbox\//.test(ref.path) || tx.set(ref, data),
      }),
    );
  const store = { ...server.store, transact };
  return senderFor({ ...server, store }, diners[0].uid)('createBill', {
    groupId,
    planId: null,
    title,
    mode: 'equal',
    total,
    final: true,
    changes: addMembers(diners.map(({ uid }) => uid)),
  });
}

export async function linesOn({ store }, billId) {
  const [bill, debts] = await Promise.all([
    store.get(billDoc(billId)),
    store.list(debtsOfBill(billId)),
  ]);
  return settleLines(bill, debts);
}

/** One person's line on Settle. A guest may go by `guest-0`. */
export const lineOn = async (server, billId, seatId) =>
  (await linesOn(server, billId)).find(
    ({ seat }) => seat.id === seatOn(billId, seatId),
  );

function inputOf(debts, uid, name, amount) {
  const button = buttonsFor(debts, uid).find((each) => each.name === name);
  assert.ok(button, `${name} is not on offer`);
  return { ...button.input, amount: amount ?? button.input.amount };
}

/** What this actor's phone would send for a step on one person's line of a bill. */
export const stepInput = async (
  server,
  actor,
  name,
  billId,
  seatId = actor.uid,
  amount = undefined,
) =>
  inputOf(
    (await lineOn(server, billId, seatId)).debts,
    actor.uid,
    name,
    amount,
  );

export const takeStep = async (server, actor, name, ...where) =>
  actor.send(name, await stepInput(server, actor, name, ...where));

/** Takes a step on all that is between two accounts. */
export async function takeStepWith({ store }, actor, name, other, amount) {
  const debts = await store.list(
    debtsOfPair(actor.uid, pairOf(actor.uid, other.uid), 1000),
  );
  return actor.send(name, inputOf(debts, actor.uid, name, amount));
}

/** What Home shows, by name: above zero they owe me. */
export async function homeOf({ store }, { uid }) {
  const balances = balancesOf(await store.list(openDebtsOf(uid)), uid);
  return Object.fromEntries(
    balances
      .filter(({ me }) => me.uid === uid)
      .map(({ other, net }) => [other.name, net]),
  );
}

export async function settleGroupInput({ store }, groupId) {
  const [{ memberIds }, open] = await Promise.all([
    store.get(groupDoc(groupId)),
    store.list(openDebtsOfGroup(groupId)),
  ]);
  return {
    groupId,
    debts: revisionsOf(previewSettleUp(open, memberIds).debts),
  };
}

export async function reopen(server, actor, billId) {
  const { revision } = await server.store.get(billDoc(billId));
  await actor.send('reopenBill', { billId, revision });
}

/** Reopens an equal split, changes it and finalizes it again. */
export async function correctBill(server, actor, billId, { total, changes }) {
  await reopen(server, actor, billId);
  if (total)
    await editReceipt(server, actor, billId, {
      printedSubtotal: total,
      amountDue: null,
    });
  if (changes) await actor.send('changeBill', { billId, changes });
  await finalize(server, actor, billId);
}

/** The money's part alone of a seat's move. Reads, and returns the write. */
export async function prepareSeatMove(tx, seatId, move) {
  const debts = moveSeat(await tx.list(debtsOfSeat(seatId)), seatId, move);
  return () => storeDebts(tx, debts);
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billsOfGroup } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { balancesOf } from '@/lib/ledger/balances';
import {
  revisionsOf,
  actionsOnBalance,
  actionsOnShare,
} from '@/lib/ledger/actions';
import { amountsOf } from '@/lib/ledger/posting';
import { latestSettleUpOf, openDebtsOf } from '@/lib/ledger/refs';
import { previewSettleUp } from '@/lib/ledger/settleUp';
import { Refusal } from '@/lib/refusal';
import { editReceipt, finalize, seatOn } from '../../support/bills';
import { reopen, prepareSeatMove } from '../../support/ledger';
import {
  addUp,
  gainsOfBill,
  gainsOfForgivingLess,
  netsIn,
  pickButton,
} from '../../support/ledgerMoves';
import { seededRandom } from '../../support/random';
import { GUEST, setUpPeople } from './table';

const ROUNDS = Number(process.env.LEDGER_ROUNDS ?? 10);

test(`${ROUNDS} rounds of steps that race, each sent twice, lose and double nothing`, async (t) => {
  const random = seededRandom(1);
  const { server, ana, ben, cai, groupId, lunch, ledger } =
    await setUpPeople(t);
  const { store } = server;
  const people = [ana, ben, cai];
  const withTito = await lunch(people, 2000_00, { guests: [{ name: 'Tito' }] });
  await lunch([ben, cai, ana], 900_00, { alsoPaid: { [cai.uid]: 400_00 } });
  await lunch([cai, ana], 500_00);
  const tito = seatOn(withTito, GUEST.uid);
  const gains = [];
  const done = [];

  /** Whatever is not refused has happened, once. */
  const attempt = (name, work) =>
    work.then(
      () => done.push(name),
      (error) => assert.ok(error instanceof Refusal, error),
    );
  async function sendTwice(actor, name, input) {
    const requestId = crypto.randomUUID();
    const send = () => actor.send(name, input, requestId);
    await send();
    // The step stands, though its sender's account may be gone before the repeat.
    await send().catch((error) => assert.equal(error.code, 'unauthenticated'));
  }

  function step(actor, debts) {
    const button = pickButton(random, debts, actor.uid);
    const sending = button && sendTwice(actor, button.name, button.input);
    return (
      sending &&
      attempt(
        'step',
        sending.then(() => gains.push(button.gains)),
      )
    );
  }
  async function correct({ id, state, organizerId }, total) {
    const actor = people.find(({ uid }) => uid === organizerId);
    if (state === 'final') await reopen(server, actor, id);
    await editReceipt(server, actor, id, {
      printedSubtotal: total,
      amountDue: null,
    });
    await finalize(server, actor, id);
  }
  async function settleOrUndo(round, debts) {
    const [last] = await store.list(latestSettleUpOf(groupId));
    if (last && round % 2)
      return attempt(
        'undo',
        sendTwice(ben, 'undoSettleGroup', { settleUpId: last.id }),
      );
    const preview = previewSettleUp(
      debts,
      (await store.get(groupDoc(groupId))).memberIds,
    );
    if (preview)
      await attempt(
        'settle',
        sendTwice(ana, 'settleGroup', {
          groupId,
          debts: revisionsOf(preview.debts),
        }),
      );
  }
  const merge = async (tx) =>
    (
      await prepareSeatMove(tx, tito, {
        uid: ben.uid,
        name: 'Ben',
        mergedInto: ben.uid,
      })
    )();
  const finale = [
    () => attempt('deletion', cai.send('deleteAccount', { confirmed: true })),
    () => attempt('leave', cai.send('leaveGroup', { groupId })),
    () => attempt('merge', store.transact(merge)),
  ];

  await settleOrUndo(0, await ledger());
  for (let round = ROUNDS - 1; round >= 0; round--) {
    const [debts, bills] = await Promise.all([
      ledger(),
      store.list(billsOfGroup(groupId, 9)),
    ]);
    await Promise.all([
      ...people.map((actor) => step(actor, debts)),
      attempt(
        'correct',
        correct(random.pick(bills), random.between(500_00, 2500_00)),
      ),
      settleOrUndo(round, debts),
      finale[round]?.(),
    ]);
  }
  t.diagnostic(JSON.stringify(addUp(done.map((name) => ({ [name]: 1 })))));
  for (const name of ['step', 'correct', 'settle', 'leave', 'deletion'])
    assert.ok(done.includes(name), name);

  const billed = (await store.list(billsOfGroup(groupId, 9)))
    .map(amountsOf)
    .flatMap(gainsOfBill);
  const personOf = (id) =>
    id === tito && done.includes('merge') ? ben.uid : id;
  assert.deepEqual(
    netsIn(await ledger()),
    addUp(
      [...billed, ...gains, ...gainsOfForgivingLess(await ledger())],
      personOf,
    ),
  );

  for (let turn = 0; (await ledger()).some(({ open }) => open); turn++) {
    assert.ok(turn < 40, 'a debt cannot be settled');
    const { uid, send } = people[turn % 2];
    for (const balance of balancesOf(await store.list(openDebtsOf(uid)), uid)) {
      const action =
        actionsOnShare(balance.disputed, uid)[0] ??
        actionsOnBalance(balance, uid).next;
      if (action) await send(action.name, action.input);
    }
  }
  assert.deepEqual(netsIn(await ledger()), {});
});

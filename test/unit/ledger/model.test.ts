import assert from 'node:assert/strict';
import { test } from 'node:test';
import { balancesOf } from '@/lib/ledger/balances';
import { debtSchema } from '@/lib/ledger/debt';
import { moveSeat, withAgents, withoutAccount } from '@/lib/ledger/holders';
import { actionsOnBalance, actionsOnShare } from '@/lib/ledger/actions';
import { NO_AMOUNTS, postAmounts } from '@/lib/ledger/posting';
import {
  isUndoable,
  postSettleUp,
  postUndo,
  previewSettleUp,
} from '@/lib/ledger/settleUp';
import { applyDebtCommand } from '@/lib/ledger/debtCommands';
import { sum } from '@/lib/money';
import { Refusal } from '@/lib/refusal';
import {
  addUp,
  gainsOfBill,
  gainsOfForgivingLess,
  netsIn,
  pickButton,
} from '../../support/ledgerMoves';
import { seededRandom } from '../../support/random';

const SEEDS = Number(process.env.LEDGER_SEEDS ?? 30);
const MOVES = 120;
const ACCOUNTS = ['ana', 'ben', 'cai', 'dan', 'eli'];
const GUESTS = ['jun', 'lola', 'paolo'];

/** The ledger's rules on one side, and on the other a plain list of who gained what. */
function createWorld(random, taken) {
  const debts = new Map();
  const seats = [
    ...ACCOUNTS.map((id) => ({ id, name: id, uid: id })),
    ...GUESTS.map((id) => ({
      id,
      name: id,
      uid: null,
      guest: true,
      hostId: random.pick([null, ...ACCOUNTS]),
    })),
  ];
  const groups = { office: [...ACCOUNTS], family: ACCOUNTS.slice(0, 3) };
  const bills = [];
  const settleUps = [];
  const gains = [];
  const mergedInto = {};
  let now = 0;

  const personOf = (id) => (mergedInto[id] ? personOf(mergedInto[id]) : id);
  const all = () => [...debts.values()];
  const living = () =>
    seats.filter(({ id, uid }) => id === uid).map(({ id }) => id);
  function keep(name, changed) {
    for (const debt of changed) {
      const amounts = ({ entries }) => entries.map(({ amount }) => amount);
      const before = debts.has(debt.id) ? amounts(debts.get(debt.id)) : [];
      assert.deepEqual(
        amounts(debt).slice(0, before.length),
        before,
        'no amount is edited',
      );
      debts.set(debt.id, debt);
    }
    if (changed.length > 0) taken.add(name);
  }

  function randomAmounts() {
    const diners = seats.filter(() => random.chance(0.5));
    const shares = Object.fromEntries(
      diners.map(({ id }) => [id, random.between(0, 6) * 50_00]),
    );
    const total = sum(Object.values(shares));
    const part = random.chance(0.4) ? random.between(0, total) : 0;
    const paid = addUp([
      { [random.pick(seats).id]: part },
      { [random.pick(seats).id]: total - part },
    ]);
    return { shares, paid };
  }

  function post(name, bill, amounts) {
    const earlier = all().filter(({ billId }) => billId === bill.id);
    const runnerIds = living().filter((uid) => uid === bill.organizerId);
    const posted = postAmounts({ bill, amounts, debts: earlier, now });
    keep(
      name,
      posted.map((debt) => withAgents(debt, seats, runnerIds)),
    );
    bill.postings.push(amounts);
  }

  function press(uid, { name, input }) {
    const seen = Object.keys(input.debts).map((id) => debts.get(id));
    keep(
      name,
      applyDebtCommand(name, {
        ...input,
        debts: seen,
        uid,
        now,
        newId: `payment-${++now}`,
      }).debts,
    );
    if (name === 'markPaid' && input.amount === 0) taken.add('callItEven');
  }

  const moves = {
    bill() {
      const groupId = random.pick(['office', 'family', null]);
      const bill = {
        id: `bill-${now}`,
        title: '',
        date: random.between(0, 9),
        groupId,
        groupName: groupId,
        seats,
        postings: [],
        organizerId: random.pick(living()),
      };
      bills.push(bill);
      post('bill', bill, randomAmounts());
    },
    correct: () =>
      bills.length &&
      post(
        'correct',
        random.pick(bills),
        random.chance(0.2) ? NO_AMOUNTS : randomAmounts(),
      ),
    step() {
      const uid = random.pick(living());
      const button = debts.size > 0 && pickButton(random, all(), uid);
      // "Record a payment" suggests no amount.
      if (
        !button ||
        (button.input.amount === 0 &&
          Object.keys(button.input.debts).length === 1)
      )
        return;
      press(uid, button);
      gains.push(button.gains);
    },
    settleUp() {
      const groupId = random.pick(Object.keys(groups));
      const preview = previewSettleUp(
        all().filter((debt) => debt.groupId === groupId),
        groups[groupId],
      );
      if (!preview) return;
      const posted = postSettleUp(preview, {
        id: `settle-${now}`,
        groupId,
        groupName: groupId,
        by: 'ana',
        at: now,
      });
      settleUps.push(posted.settleUp);
      keep('settleUp', posted.debts);
    },
    undoSettleUp() {
      const settleUp = random.pick(settleUps);
      if (!settleUp || !isUndoable(settleUp, all())) return;
      const touched = all().filter(
        ({ id }) => id in settleUp.replaced || id in settleUp.transfers,
      );
      keep('undoSettleUp', postUndo(settleUp, touched, now));
      settleUp.undone = true;
    },
    merge() {
      const seat = random.pick(
        seats.filter(({ id, guest }) => guest && !mergedInto[id]),
      );
      const into = random.pick(
        seats.filter(
          (each) =>
            each !== seat && !mergedInto[each.id] && (each.guest || each.uid),
        ),
      );
      if (!seat) return;
      const move = { name: into.name, uid: into.uid, mergedInto: into.id };
      try {
        keep(
          'merge',
          moveSeat(
            all().filter(({ seatIds }) => seatIds.includes(seat.id)),
            seat.id,
            move,
          ),
        );
      } catch (error) {
        return assert.ok(
          error instanceof Refusal && /is waiting/.test(error.message),
          error,
        );
      }
      for (const each of seats)
        if (personOf(each.id) === seat.id) Object.assign(each, move);
      mergedInto[seat.id] = into.id;
    },
    leave() {
      random.pick(Object.values(groups)).splice(random.between(1, 9), 1);
    },
    deleteAccount() {
      if (living().length <= 2) return;
      const uid = random.pick(living());
      for (const seat of seats)
        if (seat.uid === uid) Object.assign(seat, { uid: null, guest: false });
      for (const id in groups)
        groups[id] = groups[id].filter((member) => member !== uid);
      keep(
        'deleteAccount',
        all()
          .filter(({ actorIds }) => actorIds.includes(uid))
          .map((debt) => withoutAccount(debt, uid)),
      );
    },
  };
  const odds = {
    bill: 14,
    correct: 7,
    step: 50,
    settleUp: 4,
    undoSettleUp: 6,
    merge: 2,
    leave: 1,
    deleteAccount: 1,
  };
  const hat = Object.entries(odds).flatMap(([name, count]) =>
    Array(count).fill(name),
  );

  return {
    all,
    move() {
      now++;
      moves[random.pick(hat)]();
    },
    check() {
      const billed = bills.flatMap(({ postings }) =>
        gainsOfBill(postings.at(-1)),
      );
      const expected = addUp(
        [...billed, ...gains, ...gainsOfForgivingLess(all())],
        personOf,
      );
      assert.equal(sum(Object.values(expected)), 0);
      assert.deepEqual(netsIn(all()), expected);
      for (const uid of living())
        assert.equal(
          netsIn(all().filter(({ openFor }) => openFor.includes(uid)))[uid],
          expected[uid],
          'Home reads all that counts',
        );
    },
    /** Everyone taps what their Home offers. */
    settleRound() {
      for (const uid of living()) {
        const home = () => all().filter(({ openFor }) => openFor.includes(uid));
        for (const debt of home().filter(({ disputedBy }) => disputedBy))
          press(uid, actionsOnShare([debt], uid)[0]);
        for (const balance of balancesOf(home(), uid)) {
          const { next } = actionsOnBalance(balance, uid);
          if (next) press(uid, next);
        }
      }
    },
  };
}

test(`${SEEDS} seeded lives of a ledger: nets match a plain recount, and every debt can be settled`, () => {
  const taken = new Set();
  for (let seed = 1; seed <= SEEDS; seed++) {
    const world = createWorld(seededRandom(seed), taken);
    try {
      for (let move = 0; move < MOVES; move++) {
        world.move();
        world.check();
      }
      for (let round = 0; round < 8; round++) world.settleRound();
      assert.deepEqual(
        world.all().filter(({ open }) => open),
        [],
      );
      for (const debt of world.all()) debtSchema.parse(debt);
    } catch (error) {
      throw new Error(`Seed ${seed} failed`, { cause: error });
    }
  }
  assert.deepEqual(
    [...taken].sort(),
    'bill callItEven correct deleteAccount disputeDebt forgiveDebt markNotReceived markPaid markReceived merge resumeReminders settleUp stopReminders undoPaid undoReceived undoSettleUp withdrawDispute'.split(
      ' ',
    ),
  );
});

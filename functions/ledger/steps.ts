import type { CheckedInput } from '@/lib/commands';
import { byPair } from '@/lib/ledger/balances';
import { actorsOf, dueFromPerson } from '@/lib/ledger/debt';
import { stepNotice } from '@/lib/ledger/notices';
import { counterpartOn, takeStep, type StepName } from '@/lib/ledger/steps';
import { sum } from '@/lib/money';
import type { Call } from '../core/handler';
import { notify } from '../notices/notify';
import { readDebts, refuseIfChanged, storeDebts } from './debts';

export const stepHandler =
  (name: StepName) =>
  ({ debts: seen, ...input }: CheckedInput<StepName>, call: Call) =>
    call.once(async (tx) => {
      const { uid, now, store } = call;
      const { personId } = input;
      const debts = await readDebts(tx, Object.keys(seen), ({ actorIds }) =>
        actorIds.includes(uid),
      );
      refuseIfChanged(debts, seen);
      const step = takeStep(name, {
        ...input,
        debts,
        uid,
        now,
        newId: store.newId(),
      });
      storeDebts(tx, step.debts, debts);

      const pairs = byPair(step.debts);
      for (const between of pairs) {
        // Each payer of a disputed share hears of their own part.
        const amount =
          pairs.length === 1
            ? step.amount
            : sum(between.map((debt) => dueFromPerson(debt, personId)));
        const notice = stepNotice(name, personId, between, amount);
        const others = between
          .flatMap((debt) => actorsOf(counterpartOn(debt, personId)))
          .filter((other) => other !== uid);
        if (notice) notify(tx, now, others, notice);
      }
    });

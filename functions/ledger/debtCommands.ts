import type { CheckedInput } from '@/lib/commands';
import { byPair } from '@/lib/ledger/balances';
import { actorsOf, counterpartOn, dueFromPerson } from '@/lib/ledger/debt';
import { applyDebtCommand, type DebtCommand } from '@/lib/ledger/debtCommands';
import { debtCommandNotice } from '@/lib/ledger/notices';
import { sum } from '@/lib/money';
import type { Call } from '../core/handler';
import { notify } from '../notices/notify';
import { readDebts, refuseIfChanged, storeDebts } from './debts';

export const debtCommandHandler =
  (name: DebtCommand) =>
  ({ debts: seen, ...input }: CheckedInput<DebtCommand>, call: Call) =>
    call.once(async (tx) => {
      const { uid, now, store } = call;
      const { personId } = input;
      const debts = await readDebts(tx, Object.keys(seen), ({ actorIds }) =>
        actorIds.includes(uid),
      );
      refuseIfChanged(debts, seen);
      const update = applyDebtCommand(name, {
        ...input,
        debts,
        uid,
        now,
        newId: store.newId(),
      });
      storeDebts(tx, update.debts, debts);

      const pairs = byPair(update.debts);
      for (const between of pairs) {
        // Each payer of a disputed share hears of their own part.
        const amount =
          pairs.length === 1
            ? update.amount
            : sum(between.map((debt) => dueFromPerson(debt, personId)));
        const notice = debtCommandNotice(name, personId, between, amount);
        const others = between
          .flatMap((debt) => actorsOf(counterpartOn(debt, personId)))
          .filter((other) => other !== uid);
        if (notice) notify(tx, now, others, notice);
      }
    });

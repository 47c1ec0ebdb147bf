import { DAY, type Instant } from '../time';
import { transfersDue } from './balances';
import { dueFromPerson, withDerivedFields, type Debt } from './debt';

const REMIND_EVERY = 7 * DAY;

/**
 * One round of reminding over two people's open debts: the transfer to remind of, if
 * any, and the debts with their next time. A new bill joins the weekly round.
 */
export function remindRound(open: Debt[], now: Instant) {
  const waiting = open.filter(({ remindAt }) => remindAt !== null);
  if (!waiting.some(({ remindAt }) => (remindAt ?? Infinity) <= now))
    return { debts: [] };

  const withReminders = (nextAt: Instant, more: number) =>
    waiting.map((debt) =>
      withDerivedFields({
        ...debt,
        reminders: {
          ...debt.reminders,
          nextAt,
          sent: debt.reminders.sent + more,
        },
      }),
    );
  const weekEndsAt = Math.max(
    ...open.map(({ reminders }) => (reminders.sent > 0 ? reminders.nextAt : 0)),
  );
  if (weekEndsAt > now) return { debts: withReminders(weekEndsAt, 0) };

  const [transfer] = transfersDue(open);
  const isStopped =
    transfer &&
    open.some(
      (debt) =>
        debt.reminders.stopped && dueFromPerson(debt, transfer.from) > 0,
    );
  // A later bill keeps its reminders for when they resume.
  if (isStopped) return { debts: withReminders(now + REMIND_EVERY, 0) };
  return { transfer, debts: withReminders(now + REMIND_EVERY, 1) };
}

import type { Bill, Claims } from '../bills/bill';
import { stillClaiming } from '../bills/claims';
import { seatHeldBy } from '../bills/seats';
import { listNames } from '../bills/wording';
import type { Roster } from '../groups/group';
import { guestHeldBy } from '../groups/guests';
import type { SettleLine } from '../ledger/statement';
import { formatPesos } from '../money';
import type { Landing } from '../paths';
import type { Plan } from '../plans/plan';
import type { WithId } from '../refs';
import { isPass } from './pass';

/** Guests get no mail, so reminding them makes a message for the chat, which ends with a link to `landing`. */
export type ChatReminder = { words: string; landing: Landing };

const remind = (
  names: string[],
  ask: string,
  landing: Landing,
): ChatReminder | null =>
  names.length > 0
    ? { words: `${listNames(names, Infinity)}, ${ask}`, landing }
    : null;

export function remindOfPlan(
  group: Roster,
  plan: WithId<Plan>,
  waitingIds: string[],
) {
  const names = waitingIds.flatMap(
    (uid) => guestHeldBy(group, uid)?.name ?? [],
  );
  const ask =
    plan.state === 'voting'
      ? `we still need your vote on “${plan.title}”.`
      : `are you coming to “${plan.title}”?`;
  return remind(names, ask, { group: plan.groupId, plan: plan.id });
}

export function remindToClaim(bill: WithId<Bill>, claims: WithId<Claims>[]) {
  const names = stillClaiming(bill, claims)
    .filter(isPass)
    .flatMap((uid) => seatHeldBy(bill, uid)?.name ?? []);
  const ask =
    bill.style === 'shared' ? 'untick what you skipped' : 'tap what you had';
  return remind(names, `please ${ask} on “${bill.title}”.`, {
    bill: bill.id,
  });
}

export const remindToPay = (bill: WithId<Bill>, lines: SettleLine[]) =>
  remind(
    lines
      .filter(({ seat, status }) => seat.guest && seat.uid && status === 'owes')
      .map(({ seat, toPay }) => `${seat.name} (${formatPesos(toPay)})`),
    `your share of “${bill.title}” is still open.`,
    { bill: bill.id },
  );

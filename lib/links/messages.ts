import { billTotal, type Bill } from '../bills/bill';
import type { InviteSecrets } from '../groups/invite';
import { formatPesos } from '../money';
import { invitePath } from '../paths';
import { chatWordsOf } from '../plans/news';
import type { Plan } from '../plans/plan';
import type { WithId } from '../refs';
import { formatDay } from '../time';
import { previewBillLink } from './preview';
import { billPrompt } from './wording';

type GroupWithInvite = { id: string; name: string; invite: InviteSecrets };

// The link comes last, so that a paste cannot run other words into it.
// `readInvite` skips a name that is quoted before "on Salusalo".

export const inviteMessage = (
  publicUrl: string,
  { id, name, invite }: GroupWithInvite,
) =>
  `Join the group “${name}” on Salusalo with code ${invite.code}, or tap ${publicUrl}${invitePath(invite.token, { group: id })}`;

/** A plan's message up to its link. */
export const planWords = (groupName: string, plan: Plan) =>
  `${plan.title}\n${chatWordsOf(plan)}\nTap to answer and join the group “${groupName}” on Salusalo:`;

export const planMessage = (
  publicUrl: string,
  { id, name, invite }: GroupWithInvite,
  plan: WithId<Plan>,
) =>
  `${planWords(name, plan)} ${publicUrl}${invitePath(invite.token, { group: id, plan: plan.id })}`;

export function billMessage(
  publicUrl: string,
  token: string,
  bill: WithId<Bill>,
) {
  const ask = billPrompt(previewBillLink(bill));
  return `The bill for “${bill.title}” on Salusalo: ${formatPesos(billTotal(bill))}, ${formatDay(bill.date)}. ${ask}, no account needed: ${publicUrl}${invitePath(token, { bill: bill.id })}`;
}

import { randomInt } from 'node:crypto';
import type { Group } from '@/lib/groups/group';
import { drawInvite, isCode } from '@/lib/groups/invite';
import { groupDoc } from '@/lib/groups/refs';
import { LIMITS } from '@/lib/limits';
import type { WithId } from '@/lib/refs';
import { checkAllowance } from '../core/allowance';
import type { Call } from '../core/handler';
import type { Reader, Tx } from '../core/store';
import { inviteDoc } from './refs';

type Secrets = Group['invite'];

/** Reading the code in the transaction stops another from taking it meanwhile. */
export async function unusedInvite(
  tx: Tx,
  randomBelow: (bound: number) => number = randomInt,
): Promise<Secrets> {
  const invite = drawInvite(randomBelow);
  return (await tx.get(inviteDoc(invite.code)))
    ? unusedInvite(tx, randomBelow)
    : invite;
}

export function issueInvite(tx: Tx, groupId: string, invite: Secrets): void {
  tx.set(inviteDoc(invite.code), { groupId });
  tx.set(inviteDoc(invite.token), { groupId });
}

export function revokeInvite(tx: Tx, invite: Secrets): void {
  tx.delete(inviteDoc(invite.code));
  tx.delete(inviteDoc(invite.token));
}

export function replaceInvite(tx: Tx, group: WithId<Group>, invite: Secrets) {
  revokeInvite(tx, group.invite);
  issueInvite(tx, group.id, invite);
  tx.update(groupDoc(group.id), { invite });
}

export async function invitingGroup(reader: Reader, codeOrToken: string) {
  const found = await reader.get(inviteDoc(codeOrToken));
  return found && reader.get(groupDoc(found.groupId));
}

/**
 * Counts a wrong code against the caller. It gives null instead of refusing, since
 * a refusal would roll the count back. A token cannot be guessed, so it is not limited.
 */
export async function tryInvite(
  tx: Tx,
  { uid, now }: Call,
  codeOrToken: string,
) {
  if (!isCode(codeOrToken)) return invitingGroup(tx, codeOrToken);
  const countWrongCode = await checkAllowance(tx, now, {
    key: `wrong-invite-codes:${uid}`,
    perHour: LIMITS.wrongInviteCodesPerHour,
    refusal: `You have tried ${LIMITS.wrongInviteCodesPerHour} wrong codes in an hour. Try again later, or ask for the invite link.`,
  });
  const group = await invitingGroup(tx, codeOrToken);
  if (!group) countWrongCode();
  return group;
}

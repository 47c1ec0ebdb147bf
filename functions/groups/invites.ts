import { randomInt } from 'node:crypto';
import {
  drawInvite,
  isCode,
  NOT_VALID,
  type InviteSecrets,
} from '@/lib/groups/invite';
import { groupDoc, inviteOf } from '@/lib/groups/refs';
import { LIMITS } from '@/lib/limits';
import { refuse } from '@/lib/refusal';
import { checkAllowance } from '../core/allowance';
import type { Call } from '../core/handler';
import type { Reader, Tx } from '../core/store';
import { inviteDoc } from './refs';

export const notValid = () => refuse('not-found', NOT_VALID);

/** Reading the code in the transaction stops another from taking it meanwhile. */
export async function unusedInvite(
  tx: Tx,
  randomBelow: (bound: number) => number = randomInt,
): Promise<InviteSecrets> {
  const invite = drawInvite(randomBelow);
  return (await tx.get(inviteDoc(invite.code)))
    ? unusedInvite(tx, randomBelow)
    : invite;
}

export function issueInvite(
  tx: Tx,
  groupId: string,
  invite: InviteSecrets,
): void {
  tx.set(inviteDoc(invite.code), { groupId });
  tx.set(inviteDoc(invite.token), { groupId });
  tx.set(inviteOf(groupId), invite);
}

/** Reads, then writes. */
export async function revokeInvite(tx: Tx, groupId: string): Promise<void> {
  const invite = await tx.get(inviteOf(groupId));
  if (!invite) return;
  tx.delete(inviteDoc(invite.code));
  tx.delete(inviteDoc(invite.token));
}

/** Reads, then writes. */
export async function replaceInvite(tx: Tx, groupId: string): Promise<void> {
  const invite = await unusedInvite(tx);
  await revokeInvite(tx, groupId);
  issueInvite(tx, groupId, invite);
}

async function invitingGroup(reader: Reader, codeOrToken: string) {
  const found = await reader.get(inviteDoc(codeOrToken));
  return found?.groupId ? reader.get(groupDoc(found.groupId)) : null;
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

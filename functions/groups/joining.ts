import { userDoc } from '@/lib/account/refs';
import { NOT_VALID, previewOf } from '@/lib/groups/invite';
import { groupDoc, groupsOf } from '@/lib/groups/refs';
import { NOBODY, withMember } from '@/lib/groups/roster';
import { LIMITS } from '@/lib/limits';
import { keyOfPlan } from '@/lib/plans/plan';
import { openPlansOf, planDoc } from '@/lib/plans/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { inTurn } from '../core/inTurn';
import type { Tx } from '../core/store';
import { invitingGroup, issueInvite, tryInvite, unusedInvite } from './invites';
import { inviteDoc } from './refs';

const notValid = () => refuse('not-found', NOT_VALID);

/** The name of someone who may be in one more group. */
async function nameOfNewcomer(tx: Tx, uid: string): Promise<string> {
  const [user, groups] = await Promise.all([
    tx.get(userDoc(uid)),
    tx.list(groupsOf(uid)),
  ]);
  if (groups.length >= LIMITS.groupsPerPerson)
    refuse(
      'resource-exhausted',
      `You can be in at most ${LIMITS.groupsPerPerson} groups. Leave one first.`,
    );
  return (
    user?.displayName ?? refuse('failed-precondition', 'Enter your name first.')
  );
}

export const createGroup: Handler<'createGroup'> = (
  details,
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const groupId = store.newId();
    const [name, invite] = await Promise.all([
      nameOfNewcomer(tx, uid),
      unusedInvite(tx),
    ]);
    issueInvite(tx, groupId, invite);
    tx.set(groupDoc(groupId), {
      ...details,
      ...withMember(NOBODY, uid, name, now),
      invite,
      createdBy: uid,
      createdAt: now,
    });
    return { groupId };
  });

export const previewLink: Handler<'previewLink'> = async (
  { invite },
  { store },
) => previewOf((await invitingGroup(store, invite)) ?? notValid());

export const previewCode: Handler<'previewCode'> = async ({ invite }, call) => {
  const group = await inTurn(call.uid, () =>
    call.store.transact((tx) => tryInvite(tx, call, invite)),
  );
  return previewOf(group ?? notValid());
};

export const joinGroup: Handler<'joinGroup'> = async ({ invite }, call) => {
  const { once, store, uid, now } = call;
  // A link dropped in a chat is tapped by many at once, and they all write one document.
  const line = (await store.get(inviteDoc(invite)))?.groupId ?? uid;
  const groupId = await inTurn(line, () =>
    once(async (tx) => {
      const group = await tryInvite(tx, call, invite);
      if (group && !group.memberIds.includes(uid)) {
        const [name, plans] = await Promise.all([
          nameOfNewcomer(tx, uid),
          tx.list(openPlansOf(group.id)),
        ]);
        const roster = withMember(group, uid, name, now);
        tx.update(groupDoc(group.id), roster);
        for (const plan of plans)
          tx.update(planDoc(keyOfPlan(plan)), { memberIds: roster.memberIds });
      }
      return group?.id;
    }),
  );
  return { groupId: groupId ?? notValid() };
};

import { userDoc } from '@/lib/account/refs';
import { organizerOf, type Group } from '@/lib/groups/group';
import { groupDoc, groupsOf } from '@/lib/groups/refs';
import { NOBODY, withMember } from '@/lib/groups/roster';
import { isPass } from '@/lib/guests/pass';
import { LIMITS } from '@/lib/limits';
import { previewGroup } from '@/lib/links/preview';
import { mention } from '@/lib/notices/notice';
import { groupPath } from '@/lib/paths';
import type { WithId } from '@/lib/refs';
import { refuse } from '@/lib/refusal';
import type { Instant } from '@/lib/time';
import type { Handler } from '../core/handler';
import { inTurn } from '../core/inTurn';
import type { Tx } from '../core/store';
import { putInInbox } from '../notices/notify';
import { issueInvite, notValid, tryInvite, unusedInvite } from './invites';
import { inviteDoc } from './refs';
import { storeRoster } from './roster';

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
      guests: [],
      guestIds: [],
      createdBy: uid,
      createdAt: now,
    });
    return { groupId };
  });

/** In the inbox alone, since a link in a large chat brings many at once. */
export function notifyOfJoin(
  tx: Tx,
  now: Instant,
  group: WithId<Group>,
  uid: string,
  name: string,
) {
  putInInbox(tx, now, organizerOf(group), {
    kind: 'planActivity',
    title: `${mention(uid, name)} joined ${group.name}`,
    body: isPass(uid) ? 'As a guest, with no account.' : 'As a member.',
    path: groupPath(group.id),
  });
}

/** The group with this account in it, as it may be already. Reads, then writes. */
export async function addMember(
  tx: Tx,
  now: Instant,
  group: WithId<Group>,
  uid: string,
) {
  if (group.memberIds.includes(uid)) return group;
  const name = await nameOfNewcomer(tx, uid);
  const joined = await storeRoster(
    tx,
    group,
    withMember(group, uid, name, now),
  );
  notifyOfJoin(tx, now, group, uid, name);
  return joined;
}

export const previewCode: Handler<'previewCode'> = async ({ invite }, call) => {
  const group = await inTurn(call.uid, () =>
    call.store.transact((tx) => tryInvite(tx, call, invite)),
  );
  return previewGroup(group ?? notValid());
};

export const joinGroup: Handler<'joinGroup'> = async ({ invite }, call) => {
  const { once, store, uid, now } = call;
  // A link dropped in a chat is tapped by many at once, and they all write one document.
  const line = (await store.get(inviteDoc(invite)))?.groupId ?? uid;
  const groupId = await inTurn(line, () =>
    once(async (tx) => {
      const group = await tryInvite(tx, call, invite);
      if (group) await addMember(tx, now, group, uid);
      return group?.id;
    }),
  );
  return { groupId: groupId ?? notValid() };
};

import { randomBytes, randomInt } from 'node:crypto';
import { userDoc } from '@/lib/account/refs';
import { groupDoc, inviteDoc } from '@/lib/groups/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import type { Tx } from '../core/store';

const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

async function unusedCode(tx: Tx): Promise<string> {
  const code = Array.from(
    { length: 6 },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  return (await tx.get(inviteDoc(code))) ? unusedCode(tx) : code;
}

async function nameOf(tx: Tx, uid: string) {
  return (
    (await tx.get(userDoc(uid)))?.displayName ??
    refuse('failed-precondition', 'Enter your name first.')
  );
}

export const createGroup: Handler<'createGroup'> = (
  { name, type },
  { once, store, uid, now },
) =>
  once(async (tx) => {
    const groupId = store.newId();
    const [myName, code] = await Promise.all([nameOf(tx, uid), unusedCode(tx)]);
    const token = randomBytes(16).toString('hex');
    tx.set(inviteDoc(code), { groupId });
    tx.set(inviteDoc(token), { groupId });
    tx.set(groupDoc(groupId), {
      name,
      type,
      memberIds: [uid],
      members: { [uid]: { name: myName, role: 'organizer', joinedAt: now } },
      invite: { code, token },
      createdBy: uid,
      createdAt: now,
    });
    return { groupId };
  });

export const joinGroup: Handler<'joinGroup'> = (
  { invite },
  { once, uid, now },
) =>
  once(async (tx) => {
    const [name, found] = await Promise.all([
      nameOf(tx, uid),
      tx.get(inviteDoc(invite)),
    ]);
    const group =
      (found && (await tx.get(groupDoc(found.groupId)))) ??
      refuse('not-found', 'Code not valid');
    if (!group.memberIds.includes(uid)) {
      tx.update(groupDoc(group.id), {
        memberIds: [...group.memberIds, uid],
        members: {
          ...group.members,
          [uid]: { name, role: 'member', joinedAt: now },
        },
      });
    }
    return { groupId: group.id };
  });

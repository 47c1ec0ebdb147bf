import { userDoc } from '@/lib/account/refs';
import { FORMER_MEMBER } from '@/lib/groups/group';
import { renameDiner } from '../bills/renameDiner';
import type { Server } from '../core/server';
import { renameMember } from '../groups/roster';
import { renameOnDebts } from '../ledger/holders';
import { renameAuthor } from '../reviews/author';
import { deletionDoc } from './refs';

async function presentName({ store }: Server, uid: string): Promise<string> {
  if (await store.get(deletionDoc(uid))) return FORMER_MEMBER;
  return (await store.get(userDoc(uid)))?.displayName ?? FORMER_MEMBER;
}

/** Copies a person's name to their groups, bills and reviews. */
export async function spreadName(server: Server, uid: string): Promise<void> {
  const name = await presentName(server, uid);
  // Groups go first, since a new bill takes its names from the group.
  await renameMember(server, uid, name);
  await Promise.all([
    renameDiner(server, uid, name),
    renameOnDebts(server, uid, name),
    renameAuthor(server, uid, name),
  ]);
  // A newer name, or a deletion, may have been spread meanwhile and just overwritten.
  if ((await presentName(server, uid)) !== name) await spreadName(server, uid);
}

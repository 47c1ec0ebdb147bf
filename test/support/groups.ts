import { drain } from '@/functions/core/drain';
import { noticesAbout } from '@/functions/groups/refs';
import { groupDoc, inviteOf } from '@/lib/groups/refs';
import { withMember } from '@/lib/groups/roster';
import { inboxDoc } from '@/lib/notices/refs';

export async function readInviteOf({ store }, groupId) {
  const { code, token } = await store.get(inviteOf(groupId));
  return { code, token };
}

/** The first actor creates the group, and the rest join in order. */
export async function setUpGroup(
  server,
  [organizer, ...members],
  name = 'Office',
) {
  const { groupId } = await organizer.send('createGroup', {
    name,
    type: 'office',
  });
  const invite = await readInviteOf(server, groupId);
  for (const member of members)
    await member.send('joinGroup', { invite: invite.token });
  // A test's inboxes start empty.
  await drain(
    server.store,
    noticesAbout(organizer.uid, groupId),
    (tx, { id }) => tx.delete(inboxDoc(organizer.uid, id)),
  );
  return { groupId, invite };
}

/** Brings a group up to `size` with members who have no accounts: "Diner 2", "Diner 3"… */
export const fillGroup = (server, groupId, size) =>
  server.store.transact(async (tx) => {
    const { memberIds, members } = await tx.get(groupDoc(groupId));
    let roster = { memberIds, members };
    for (let seat = memberIds.length + 1; seat <= size; seat++)
      roster = withMember(roster, `seat${seat}`, `Diner ${seat}`, 0);
    tx.update(groupDoc(groupId), roster);
  });

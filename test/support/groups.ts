import { groupDoc } from '@/lib/groups/refs';
import { withMember } from '@/lib/groups/roster';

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
  const { invite } = await server.store.get(groupDoc(groupId));
  for (const member of members)
    await member.send('joinGroup', { invite: invite.token });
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

import { groupDoc } from '@/lib/groups/refs';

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

import { organizesGroup, type Group, type Guest } from '@/lib/groups/group';
import { findGuest, guestNamed, withGuest } from '@/lib/groups/guests';
import { groupDoc } from '@/lib/groups/refs';
import { refuse } from '@/lib/refusal';
import type { Handler } from '../core/handler';
import { writeLast } from '../core/writeLast';
import { groupOfMember, groupOfOrganizer } from '../groups/access';
import { removeFromGroup, cleanUpDeparture } from '../groups/depart';
import { replaceInvite } from '../groups/invites';
import { storeRoster } from '../groups/roster';

function guestOfHost(group: Group, guestId: string, uid: string): Guest {
  const guest =
    findGuest(group, guestId) ??
    refuse('not-found', 'That guest is no longer here.');
  if (guest.hostId !== uid && !organizesGroup(group, uid))
    refuse(
      'permission-denied',
      'Only the guest’s host or the group’s organizer can do that.',
    );
  return guest;
}

export const saveGuest: Handler<'saveGuest'> = (
  { groupId, guestId, ...details },
  { once, store, uid },
) =>
  once(async (tx) => {
    const group = await groupOfMember(tx, groupId, uid);
    const guest = guestId
      ? guestOfHost(group, guestId, uid)
      : { id: store.newId(), name: '', uid: null, hostId: uid };
    if (
      details.name !== guest.name &&
      (guestNamed(group, details.name) ?? guest).id !== guest.id
    )
      refuse(
        'already-exists',
        'A guest has that name. Add a surname to tell them apart.',
      );
    if (details.coveredBy && !group.memberIds.includes(details.coveredBy))
      refuse('not-found', 'That person is no longer in this group.');
    await storeRoster(tx, group, {
      guests: withGuest(group, { ...guest, ...details }),
    });
    return { guestId: guest.id };
  });

export const removeGuest: Handler<'removeGuest'> = async (
  { groupId, guestId },
  call,
) => {
  const passId = await call.once((whole) =>
    writeLast(whole, async (tx) => {
      const group = await groupOfMember(tx, groupId, call.uid);
      const guest = guestOfHost(group, guestId, call.uid);
      if (!guest.uid) {
        await storeRoster(tx, group, {
          guests: group.guests.filter((each) => each !== guest),
        });
        return null;
      }
      // They hold the link, and could otherwise walk back in. Only the organizer can replace it.
      await groupOfOrganizer(tx, groupId, call.uid);
      await replaceInvite(tx, groupId);
      await removeFromGroup(tx, call, group, guest.uid);
      return guest.uid;
    }),
  );
  if (passId) await cleanUpDeparture(call, groupId, passId);
};

export const allowGuests: Handler<'allowGuests'> = (
  { groupId, on },
  { once, uid },
) =>
  once(async (tx) => {
    await groupOfOrganizer(tx, groupId, uid);
    tx.update(groupDoc(groupId), { guestsOff: !on });
  });

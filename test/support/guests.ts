import assert from 'node:assert/strict';
import { passIdOf } from '@/functions/guests/joining';
import { groupDoc } from '@/lib/groups/refs';
import { senderFor, createActor } from './actors';
import { setUpBill } from './bills';
import { readInviteOf } from './groups';

/** A browser with no account. It has a pass once it has joined by a link. */
export function newDevice(server, name) {
  const key = crypto.randomUUID();
  const uid = passIdOf(key);
  return {
    uid,
    key,
    name,
    send: senderFor(server, uid),
    join: (arrival) =>
      senderFor(server, null)('joinAsGuest', { key, name, ...arrival }),
  };
}

/** Those who have a foot in a group's door, and must get no further. Their bill is one of their own. */
export async function setUpOutsiders(server, organizer, groupId) {
  const [moved, inGroup, onBill, late] = ['Jun', 'Jun', 'Mia', 'Leo'].map(
    (name) => newDevice(server, name),
  );
  const { token: invite } = await readInviteOf(server, groupId);
  await moved.join({ invite });
  const [{ id: seatId }] = (await server.store.get(groupDoc(groupId))).guests;
  const { requestId } = await inGroup.join({ invite, seatId });
  await organizer.send('answerSeatRequest', {
    seatRequestId: requestId,
    agree: true,
  });

  const { billId } = await setUpBill(server, organizer, groupId, {
    mode: 'equal',
    dinerIds: [organizer.uid],
    total: 90_00,
  });
  const { token } = await organizer.send('getBillLink', { billId });
  const visitor = await createActor(server, 'Vic');
  await onBill.join({ invite: token });
  await visitor.send('joinByLink', { invite: token });
  await organizer.send('replaceBillLink', { billId });
  await assert.rejects(late.join({ invite: token }), /Code not valid/);
  return {
    'a group’s guest': inGroup,
    'one bill’s guest': onBill,
    'an account visiting one bill': visitor,
    'a pass whose seat has moved': moved,
    'the holder of a replaced link': late,
  };
}

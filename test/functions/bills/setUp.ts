import { seatClaimers } from '@/functions/bills/claiming';
import { writeClaim } from '@/lib/bills/claims';
import { billDoc, claimsDoc } from '@/lib/bills/refs';
import { addMembers } from '@/lib/bills/start';
import { createActors } from '../../support/actors';
import { setUpBill } from '../../support/bills';
import { setUpGroup } from '../../support/groups';
import { linesOn } from '../../support/ledger';
import { createTestServer } from '../../support/testServer';

/** Ana runs a bill with Ben and his guest on it. Cai is in the group, and Zed is not. */
export async function setUp(t, options = () => ({})) {
  const server = createTestServer(t);
  const [ana, ben, cai, zed] = await createActors(
    server,
    'Ana',
    'Ben',
    'Cai',
    'Zed',
  );
  const { groupId } = await setUpGroup(server, [ana, ben, cai]);
  const { billId, guestIds } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    dinerIds: [ana.uid, ben.uid],
    guests: [{ name: 'Pinsan', hostId: ben.uid }],
    lines: [
      { label: 'Sisig', total: 300_00, claims: { [ana.uid]: 'share' } },
      { label: 'Laing', total: 200_00, claims: { [ben.uid]: 'share' } },
    ],
    ...options({ ana, ben, cai }),
  });
  const start = (actor, fields, requestId) =>
    actor.send(
      'createBill',
      {
        groupId,
        planId: null,
        title: 'Lunch',
        mode: 'equal',
        total: 1000_00,
        final: true,
        changes: addMembers([cai.uid, ben.uid, ana.uid]),
        ...fields,
      },
      requestId,
    );
  const read = () => server.store.get(billDoc(billId));
  return {
    server,
    ana,
    ben,
    cai,
    zed,
    groupId,
    billId,
    guestId: guestIds[0],
    seat: () => server.store.transact((tx) => seatClaimers(tx, billId)),
    start,
    read,
    reopen: async () =>
      ana.send('reopenBill', { billId, revision: (await read()).revision }),
    change: (actor, ...changes) =>
      actor.send('changeBill', { billId, changes }),
    claim: async (actor, lineId, claim) =>
      actor.write(claimsDoc(billId, actor.uid), {
        lines: { [lineId]: writeClaim(claim, (await read()).revision) },
      }),
    shares: async (field = 'share', id = billId) =>
      Object.fromEntries(
        (await linesOn(server, id)).map((line) => [
          line.seat.name,
          line[field],
        ]),
      ),
  };
}

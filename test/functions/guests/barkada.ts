import assert from 'node:assert/strict';
import { billDoc } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { seatRequestsFor } from '@/lib/guests/refs';
import { DAY } from '@/lib/time';
import { createActors } from '../../support/actors';
import { finalize, previewOf, setUpBill } from '../../support/bills';
import { setUpGroup } from '../../support/groups';
import { newDevice } from '../../support/guests';
import { setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

/** Ana's group, with Ben in it. */
export async function setUp(t) {
  const server = createTestServer(t);
  const { store } = server;
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId, invite } = await setUpGroup(server, [ana, ben], 'Barkada');
  const soon = server.clock.now() + 5 * DAY;

  /** Ana had the sisig and paid. The other two lines go as `claims` says. */
  async function dinner({
    claims = [{}, {}],
    dinerIds = [],
    guests = [],
  } = {}) {
    const { billId, guestIds } = await setUpBill(server, ana, groupId, {
      mode: 'itemized',
      dinerIds: [ana.uid, ...dinerIds],
      guests,
      lines: [
        { label: 'Sisig', total: 300_00, claims: { [ana.uid]: 'share' } },
        { label: 'Kare-kare', total: 500_00, claims: claims[0] },
        { label: 'Halo-halo', total: 120_00, claims: claims[1] },
      ],
    });
    const { token } = await ana.send('getBillLink', { billId });
    return {
      billId,
      guestIds,
      link: token,
      scope: { kind: 'bill', id: billId },
      read: () => store.get(billDoc(billId)),
      shares: async () => (await previewOf(server, billId)).shares,
      finalize: () => finalize(server, ana, billId),
    };
  }

  async function answer(agree, decider = ana) {
    const [{ id }, ...more] = await store.list(seatRequestsFor(decider.uid));
    assert.deepEqual(more, []);
    await decider.send('answerSeatRequest', { seatRequestId: id, agree });
  }

  return {
    ...{ server, store, ana, ben, groupId, dinner, answer },
    invite: invite.token,
    scope: { kind: 'group', id: groupId },
    group: () => store.get(groupDoc(groupId)),
    device: (name) => newDevice(server, name),
    vote: (settings) =>
      setUpVote(server, ana, groupId, {
        places: ['Manam', 'Mesa'],
        dates: [soon],
        ...settings,
      }),
    typeIn: async (name, host = ana) =>
      (
        await host.send('saveGuest', {
          groupId,
          name,
          coveredBy: null,
          portion: 1,
        })
      ).guestId,
  };
}

export const claim = (index) => ({
  kind: 'claim',
  lineId: `line-${index}`,
  claim: 'share',
  revision: 99,
});
export const voteFor = ({ key, options }, index) => ({
  kind: 'vote',
  planId: key.planId,
  optionId: options[index].id,
});

/** Jun has voted, owes ₱620 on each of two bills, and is claiming on a third. */
export async function withRegular(t) {
  const world = await setUp(t);
  const { invite, device, dinner, vote, group } = world;
  const [jun, plan] = [device('Jun'), await vote()];
  await jun.join({ invite, first: voteFor(plan, 1) });
  const bills = [await dinner(), await dinner(), await dinner()];
  for (const { link } of bills)
    for (const line of [1, 2])
      await jun.join({ invite: link, first: claim(line) });
  const [draft, ...finals] = bills;
  for (const bill of finals) await bill.finalize();
  return {
    ...world,
    jun,
    plan,
    draft,
    finals,
    seatId: (await group()).guests[0].id,
  };
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { site } from '@/functions/web/site';
import { invitePath } from '@/lib/paths';
import { DAY, formatDayAndClock } from '@/lib/time';
import { createActors } from '../../support/actors';
import { setUpBill } from '../../support/bills';
import { setUpGroup } from '../../support/groups';
import { setUpOuting, setUpVote } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

test('a link’s card and first view carry the facts, and no other names or notes', async (t) => {
  const server = createTestServer(t);
  const [ana, ben] = await createActors(server, 'Ana', 'Benedicto');
  const { groupId, invite } = await setUpGroup(server, [ana, ben], 'Barkada');
  const startsAt = server.clock.now() + 5 * DAY;
  const when = formatDayAndClock(startsAt);
  async function open(token, landing) {
    const page = await (
      await site.request(invitePath(token, landing), {}, server)
    ).text();
    assert.doesNotMatch(page, /Benedicto|surprise/);
    const [title, description] = ['title', 'description'].map(
      (tag) =>
        new RegExp(`property="og:${tag}" content="([^"]*)"`).exec(page)[1],
    );
    return { title, description, page };
  }

  const vote = await setUpVote(server, ana, groupId, {
    places: ['Manam', 'Mesa'],
    dates: [startsAt],
    note: 'It is a surprise',
  });
  await vote.vote(ben, ['Mesa', startsAt]);
  const ballot = await open(invite.token, { plan: vote.key.planId });
  assert.equal(ballot.title, 'Team dinner');
  assert.match(
    ballot.description,
    new RegExp(`^Manam or Mesa\\? ${when}\\. Vote by .* Join “Barkada”`),
  );
  assert.ok(ballot.page.includes(`aria-label="Mesa, ${when}, 1 vote"`));

  const { key } = await setUpOuting(server, ana, groupId, { startsAt });
  const outing = await open(invite.token, { plan: key.planId });
  assert.equal(
    outing.description,
    `Helm, ${when}. Join “Barkada” on Salusalo.`,
  );

  for (const plan of ['gone', 'x'.repeat(2000)])
    assert.equal(
      (await open(invite.token, { plan })).title,
      'Join “Barkada” on Salusalo',
    );

  const { billId } = await setUpBill(server, ana, groupId, {
    title: 'Merienda',
    mode: 'itemized',
    dinerIds: [ana.uid, ben.uid],
    lines: [{ label: '<b>Turon</b>', total: 120_00 }],
  });
  const { token } = await ana.send('getBillLink', { billId });
  const bill = await open(token, { bill: billId, plan: key.planId });
  assert.equal(bill.title, 'Merienda: ₱120.00');
  assert.match(bill.page, />&lt;b&gt;Turon&lt;\/b&gt;</);
  assert.doesNotMatch(bill.page, /<b>|Barkada|Helm/);
  assert.match(bill.description, /Tap what you had/);

  const shared = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    style: 'shared',
    dinerIds: [ana.uid],
    lines: [{ label: 'Pancit', total: 300_00 }],
  });
  const link = await ana.send('getBillLink', { billId: shared.billId });
  assert.match((await open(link.token)).description, /Untick what you skipped/);
});

import { billPath, groupPath, invitePath, planPath } from '@/lib/paths';
import { DAY } from '@/lib/time';
import { groupDoc } from '@/lib/groups/refs';
import { createActors } from '../support/actors';
import { finalize, setUpBill } from '../support/bills';
import { fillGroup, readInviteOf, setUpGroup } from '../support/groups';
import { setUpOuting, setUpVote } from '../support/plans';
import {
  button,
  expect,
  field,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';

const LONG_NAME = 'Maria Consolacion Dimaculangan-Villareal';

const saved = (page) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage)));

async function choose(page, menu, item) {
  await tap(page, menu);
  await tap(page, item);
}

test('a group of 200 shows its plans, past outings and members, and finds one by name to remove them', async ({
  server,
  openPhone,
}) => {
  const people = await createActors(server, 'Ana', 'ana', LONG_NAME, '美咲 🌸');
  const [ana] = people;
  const { groupId } = await setUpGroup(
    server,
    people,
    'Ortigas 14th floor Friday lunch club 🍜',
  );
  await fillGroup(server, groupId, 200);
  await setUpOuting(server, ana, groupId);
  await setUpVote(server, ana, groupId, {
    title: 'Payday ramen',
    places: ['Ramen X'],
    dates: [Date.now() + 3 * DAY],
  });
  for (let week = 1; week <= 6; week++) {
    const title = `Week ${week} lunch`;
    const { key } = await setUpVote(server, ana, groupId, { title });
    await ana.send('cancelPlan', { ...key, revision: 0 });
  }

  const page = await openPhone(ana, groupPath(groupId));
  for (const text of ['200 members', 'Payday ramen', 'Team dinner', 'Week 6'])
    await sees(page, text);
  await inspect(page, 'groups-group');
  await sees(page, 'ana (2)');
  await button(page, 'See all 200').scrollIntoViewIfNeeded();
  await inspect(page, 'groups-group-members');
  await expect(shown(page, 'Week 1 lunch')).toHaveCount(0);
  await tap(page, 'Show more');
  await expect(shown(page, 'Week 1 lunch')).toBeInViewport();
  await inspect(page, 'groups-group-past');

  await tap(page, 'See all 200');
  await expect(field(page, 'Find a member')).toBeVisible();
  await sees(page, 'Diner 9');
  await inspect(page, 'groups-members');
  expect(await shown(page, /^Diner/).count()).toBeLessThan(50);
  await field(page, 'Find a member').fill('diner 200');
  await expect(button(page, 'Manage Diner 200')).toBeInViewport();
  await field(page, 'Find a member').fill('consolación');
  await choose(page, `Manage ${LONG_NAME}`, 'Remove from group');
  await sees(page, 'You will organize any open plans of theirs');
  await inspect(page, 'groups-remove');
  await tap(page, 'Remove');
  await sees(page, 'Nobody by that name');
});

test('the organizer renames the group and hands it over; the last one out deletes it', async ({
  server,
  openPhone,
}) => {
  const people = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, people);
  const [ana, ben] = await Promise.all(
    people.map((person) => openPhone(person, groupPath(groupId))),
  );
  await choose(ana, 'Group menu', 'Rename group');
  await field(ana, 'Group name').fill('Barkada 🍜');
  await inspect(ana, 'groups-rename');
  await tap(ana, 'Save');
  await sees(ben, 'Barkada 🍜');
  await expect(button(ben, /^Manage/)).toHaveCount(0);

  await tap(ana, 'All members');
  await sees(ana, 'Organizer');
  await inspect(ana, 'groups-members-few');
  await tap(ana, 'Manage Ben');
  await inspect(ana, 'groups-member-menu');
  await choose(ana, 'Make organizer', 'Hand over');
  await expect(button(ben, 'Manage Ana')).toBeVisible();
  await expect(button(ana, /^Manage/)).toHaveCount(0);

  await choose(ben, 'Group menu', 'Leave group');
  await sees(ben, 'Ana will organize the group');
  await inspect(ben, 'groups-leave');
  await tap(ben, 'Leave');
  await expect(button(ben, 'Join with code')).toBeVisible();

  await tap(ana, 'Back');
  await sees(ana, 'Office · 1 member');
  await choose(ana, 'Group menu', 'Leave group');
  await tap(ana, 'Delete group');
  await sees(ana, 'You left Barkada 🍜.');
  expect(await server.store.get(groupDoc(groupId))).toBeNull();
});

test("a removed member's open screens and saved copies go, on an open phone and a closed one; their bill stays", async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId, invite } = await setUpGroup(server, [ana, ben]);
  const { key } = await setUpVote(server, ben, groupId, {
    places: ['Secret Garden'],
    dates: [Date.now() + 3 * DAY],
  });
  const billFor = async (dinerIds, total) => {
    const details = { mode: 'equal', dinerIds, total };
    const { billId } = await setUpBill(server, ana, groupId, details);
    await finalize(server, ana, billId);
    return billId;
  };
  const own = await billFor([ana.uid, ben.uid], 900_00);
  const others = await billFor([ana.uid], 770_00);
  const secrets = [invite.token, 'Secret Garden', others];

  async function openBens() {
    const page = await openPhone(ben, billPath(others));
    // The query for its debts, which is the last to be read.
    await saved(page).toMatch(/billId\W+==/);
    await page.goto(planPath(key));
    for (const secret of secrets) await saved(page).toContain(secret);
    return page;
  }
  const phones = await Promise.all([openBens(), openBens()]);
  const [open, closed] = phones;
  await closed.goto('about:blank');

  await ana.send('removeMember', { groupId, memberId: ben.uid });
  await sees(open, 'Not available');
  await inspect(open, 'groups-removed');
  await tap(open, 'Back');
  await expect(button(open, 'Join with code')).toBeVisible();
  await expect(shown(open, '2 members')).toHaveCount(0);
  await closed.goto(invitePath(invite.token));
  await sees(closed, 'Code not valid');
  for (const page of phones)
    for (const secret of secrets) await saved(page).not.toContain(secret);

  await open.goto(billPath(own));
  await sees(open, '₱450.00');
  await field(closed, 'Invite code').fill(
    (await readInviteOf(server, groupId)).code,
  );
  await tap(closed, 'Join group');
  await sees(closed, 'Active plans');
});

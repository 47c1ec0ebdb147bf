import { appUrl } from '@/dev/stack/place';
import { groupDoc } from '@/lib/groups/refs';
import { billPath, groupPath, invitePath, planPath } from '@/lib/paths';
import { DAY } from '@/lib/time';
import { createActors } from '../support/actors';
import { finalize, setUpBill } from '../support/bills';
import { fillGroup, setUpGroup } from '../support/groups';
import { setUpVote } from '../support/plans';
import { copied, IN_APP_BROWSERS, isAt, recordTaps } from './links';
import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';
import { askForCode, enterCode, enterName, newAddress, signUp } from './signIn';

const DEAD_LINK = invitePath('z1'.repeat(13));

const preview = (page) => page.locator('#root').getByTestId('invite-preview');
const shownCode = (page) =>
  page.getByTestId('invite-code').filter({ visible: true });

async function office(server, name) {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId, invite } = await setUpGroup(server, [ana], name);
  return {
    ana,
    ben,
    groupId,
    ...invite,
    link: invitePath(invite.token, { group: groupId }),
  };
}

test('acceptance 1: a new account creates "Office", a second joins with its code, and both see 2 members', async ({
  openPhone,
}) => {
  const ana = await openPhone(null);
  await signUp(ana, 'Ana');
  await expect(button(ana, 'Join with code')).toBeVisible();
  await expect(shown(ana, /\d+ members?/)).toHaveCount(0);
  await tap(ana, 'Create group');
  await field(ana, 'Group name').press('Enter');
  await sees(ana, 'Enter a group name.');
  await field(ana, 'Group name').fill('Office');
  await ana.getByRole('radio', { name: 'Office' }).click();
  await inspect(ana, 'groups-new');
  await tap(ana, 'Create group');
  await sees(ana, 'Where do we eat?');
  await inspect(ana, 'groups-alone');
  const code = await shownCode(ana).innerText();

  const ben = await openPhone(null);
  await signUp(ben, 'Ben');
  await tap(ben, 'Join with code');
  await expect(button(ben, 'Join group')).toBeDisabled();
  await inspect(ben, 'invites-code-empty');
  await field(ben, 'Invite code').pressSequentially(code.toLowerCase());
  await expect(preview(ben)).toContainText('Organized by Ana');
  await inspect(ben, 'invites-code');
  await tap(ben, 'Join group');
  for (const page of [ana, ben]) await sees(page, 'Office · 2 members');
});

test('R10 in Viber: a newcomer who would rather sign in keeps their tap, through reloads', async ({
  server,
  openPhone,
}) => {
  const { ana, groupId, token } = await office(server);
  const { key } = await setUpVote(server, ana, groupId, {
    places: ['Manam', 'Mesa'],
    dates: [Date.now() + 5 * DAY],
  });
  const link = `${invitePath(token, { group: groupId, plan: key.planId })}&fbclid=IwAR0x-y_z`;

  const ben = await openPhone(null, 'about:blank', {
    userAgent: IN_APP_BROWSERS.Viber,
  });
  const taps = await recordTaps(ben);
  const mesa = ben.getByRole('checkbox', { name: 'Mesa' });
  await ben.goto(link);
  await mesa.click();
  await sees(ben, 'Who are you?');
  await tap(ben, 'Sign in');
  await expect(button(ben, /Google/)).toHaveCount(0);
  await expect(button(ben, 'Have the app? Open it there')).toBeVisible();
  await inspect(ben, 'invites-signed-out');
  const mailed = await askForCode(ben, newAddress());
  await expect(field(ben, '6-digit code')).toBeVisible();
  await ben.reload();
  await sees(ben, 'Your tap is kept');
  await enterCode(ben, mailed);
  await expect(field(ben, 'Your name')).toBeVisible();
  await ben.reload();
  await enterName(ben, 'Ben');
  await isAt(ben, planPath(key));
  await expect(mesa).toBeChecked();
  expect(taps).toEqual(['Mesa', 'Sign in', 'Email me a code', 'Continue']);
  expect((await server.store.get(groupDoc(groupId))).memberIds).toHaveLength(2);
});

test('signed in, a link is one tap from membership; a member needs none, even offline', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, groupId, link } = await office(server, 'Lunch crew 🍜');
  const page = await openPhone(ben, 'about:blank');
  const taps = await recordTaps(page);
  await page.goto(`${link}.`);
  await expect(preview(page)).toContainText('Lunch crew 🍜');
  await sees(page, 'You join as Ben');
  await inspect(page, 'invites-link');
  const { memberIds } = await server.store.get(groupDoc(groupId));
  expect(memberIds).toEqual([ana.uid]);
  await tap(page, 'Join group');
  await sees(page, 'Active plans');

  await page.goto(link);
  await isAt(page, groupPath(groupId));
  await goOffline(page);
  await page.goto(link);
  await isAt(page, groupPath(groupId));
  await sees(page, 'Office · 2 members');
  await inspect(page, 'groups-offline');
  expect(taps).toEqual(['Join group']);
  // The link is done with, and does not open again at the next start.
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Guide' })).toBeVisible();
  await sees(page, 'Lunch crew 🍜');
  await isAt(page, '/');
});

test('signed out, a dead link says so, and the newest invite survives a cold start and sign-in, until it is turned down', async ({
  server,
  openPhone,
}) => {
  const first = await office(server, 'First');
  const second = await office(server, 'Second');
  const page = await openPhone(null, DEAD_LINK);
  await sees(page, 'Code not valid');
  await inspect(page, 'invites-dead-signed-out');
  await tap(page, 'Go to Salusalo');
  await expect(field(page, 'Email')).toBeVisible();

  await page.goto(first.link);
  await expect(preview(page)).toContainText('First');
  await expect(preview(page)).toBeVisible();
  await inspect(page, 'links-group');
  await page.goto(invitePath(second.code));
  await sees(page, 'Sign in to see your invite.');
  await expect(shown(page, 'Second')).toHaveCount(0);

  await page.goto('/');
  await signUp(page, 'Cai');
  await expect(preview(page)).toContainText('Second');
  await page.goto('/');
  await expect(preview(page)).toContainText('Second');
  await tap(page, 'Back');
  await isAt(page, '/');
  await page.reload();
  await tap(page, 'Join with code');
  await expect(field(page, 'Invite code')).toBeEmpty();
});

test('an invite waits behind the lock, even for someone who signs out there', async ({
  server,
  openPhone,
}) => {
  const { ben, link } = await office(server);
  const page = await openPhone(ben, 'about:blank');
  await page.addInitScript(
    (uid) => localStorage.setItem(`${uid}:lock`, 'on'),
    ben.uid,
  );
  await page.goto(link);
  await sees(page, 'Salusalo is locked');
  await expect(button(page, 'Join group')).toHaveCount(0);
  await tap(page, 'Sign out');
  await tap(page, 'Sign in');
  await enterCode(page, await askForCode(page, ben.email));
  await tap(page, 'Join group');
  await sees(page, 'Active plans');
});

test("the first release's link to a bill joins its group and lands on the bill, and members' links outlive a regenerated invite", async ({
  server,
  openPhone,
}) => {
  const { ana, ben, groupId, token } = await office(server);
  const { key } = await setUpVote(server, ana, groupId, {});
  const { billId } = await setUpBill(server, ana, groupId, {
    mode: 'equal',
    dinerIds: [ana.uid],
    total: 750_00,
  });
  await finalize(server, ana, billId);
  const link = invitePath(token, { bill: billId });
  const page = await openPhone(ben, link);
  await tap(page, 'Join group');
  await isAt(page, billPath(billId));
  await sees(page, '₱750.00');

  await ana.send('regenerateInvite', { groupId });
  await page.goto(link);
  await isAt(page, billPath(billId));
  await page.goto(invitePath(token, { group: groupId, plan: key.planId }));
  await isAt(page, planPath(key));
});

test('any member shares the invite, whose whole message can be pasted; the organizer regenerates it', async ({
  server,
  openPhone,
}) => {
  const [ana, ben, cai] = await createActors(server, 'Ana', 'Ben', 'Cai');
  const { groupId, invite } = await setUpGroup(server, [ana, ben], 'BATCH9');
  const link = appUrl + invitePath(invite.token, { group: groupId });
  const bens = await openPhone(ben, groupPath(groupId));
  await tap(bens, 'Invite');
  await tap(bens, 'Copy code');
  await expect.poll(() => copied(bens)).toBe(invite.code);
  await tap(bens, 'Copy link');
  await expect.poll(() => copied(bens)).toBe(link);
  await expect(button(bens, 'Regenerate invite')).toHaveCount(0);
  await bens.evaluate(() => {
    navigator.share = async ({ text }) => void (window.shared = text);
  });
  await tap(bens, 'Share invite');
  const message = await bens.evaluate(() => window.shared);
  expect(message).toBe(
    `Join the group “BATCH9” on Salusalo with code ${invite.code}, or tap ${link}`,
  );

  const cais = await openPhone(cai, '/j');
  await field(cais, 'Invite code').fill(message);
  await expect(preview(cais)).toContainText('BATCH9');
  await inspect(cais, 'invites-pasted');

  await ana.send('handOverGroup', { groupId, memberId: ben.uid });
  const qr = bens.getByRole('img', { name: 'QR code of the invite link' });
  const oldQr = await qr.innerHTML();
  await expect(button(bens, 'Regenerate invite')).toBeVisible();
  await inspect(bens, 'invites-invite');
  await tap(bens, 'Regenerate invite');
  await tap(bens, 'Regenerate');
  await expect(shownCode(bens)).not.toHaveText(invite.code);
  expect(await qr.innerHTML()).not.toBe(oldQr);

  await tap(cais, 'Join group');
  await expect(preview(cais)).toHaveCount(0);
  await sees(cais, 'Code not valid');
  const newCode = await shownCode(bens).innerText();
  await field(cais, 'Invite code').fill(message.replace(invite.code, newCode));
  await tap(cais, 'Join group');
  await sees(cais, 'Office · 3 members');
});

test('a dead link, a wrong code, no connection or answer, a full group and too many guesses each say so', async ({
  server,
  openPhone,
}) => {
  const name = 'Ortigas 14th floor Friday lunch club 🍜';
  const { ben, groupId, code, link } = await office(server, name);
  await fillGroup(server, groupId, 200);
  const page = await openPhone(ben, DEAD_LINK, { serviceWorkers: 'block' });
  await sees(page, 'Code not valid');
  await inspect(page, 'invites-dead');
  const enter = (text) => field(page, 'Invite code').fill(text);
  await enter('see you all there');
  await sees(page, 'Enter the 6 letters and digits');
  await enter('ZZZ-ZZZ');
  await sees(page, 'Code not valid');
  await inspect(page, 'invites-wrong');

  let cut;
  const lineIsCut = new Promise((resolve) => (cut = resolve));
  await page.route('**/api', (route) => lineIsCut.then(() => route.abort()));
  await enter(appUrl + link);
  await inspect(page, 'invites-loading');
  cut();
  await sees(page, 'That did not load');
  await inspect(page, 'invites-failed');
  await page.unroute('**/api');
  await tap(page, 'Try again');
  await expect(preview(page)).toContainText(name);

  await page.context().setOffline(true);
  await sees(page, 'You are offline');
  await enter(code);
  await sees(page, 'Needs connection');
  await inspect(page, 'invites-offline');
  await goOnline(page);
  await sees(page, 'This group is full');
  await expect(button(page, 'Join group')).toBeDisabled();
  await inspect(page, 'invites-full');

  for (let guess = 2; guess <= 10; guess++)
    await expect(ben.send('previewCode', { invite: 'ZZZZZZ' })).rejects.toThrow(
      'Code not valid',
    );
  await enter('YYYYYY');
  await sees(page, '10 wrong codes in an hour');
});

import { appUrl } from '@/dev/stack/place';
import { claimsOf } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { rsvpsOf } from '@/lib/outings/refs';
import { billPath, invitePath, planPath } from '@/lib/paths';
import { ballotsOf } from '@/lib/plans/refs';
import { DAY, HOUR, startOfManilaDay } from '@/lib/time';
import { createActors } from '../support/actors';
import { finalize, setUpBill } from '../support/bills';
import { setUpGroup } from '../support/groups';
import { setUpOuting, setUpVote } from '../support/plans';
import {
  appHasTakenOver,
  IN_APP_BROWSERS,
  isAt,
  recordTaps,
  sharedMessage,
} from './links';
import { button, expect, field, inspect, sees, tap, test } from './phones';
import { enterName } from './signIn';

const TODAY = startOfManilaDay(Date.now());
const evening = (days) => TODAY + days * DAY + 19 * HOUR;
const row = (page, name) => page.getByRole('checkbox', { name }).first();
const planLink = ({ token }, { groupId, planId }) =>
  invitePath(token, { group: groupId, plan: planId });

async function inMessenger(openPhone, actor = null) {
  const page = await openPhone(actor, 'about:blank', {
    userAgent: IN_APP_BROWSERS.Messenger,
    serviceWorkers: 'block',
  });
  return [page, await recordTaps(page)];
}

/** Holds back one of the app's scripts, until the returned function is called. */
async function holdScript(page, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(`**/${name}-*.js`, (route) =>
    released.then(() => route.continue()),
  );
  return release;
}

const placesOfRows = (page) =>
  page
    .getByRole('checkbox')
    .evaluateAll((rows) =>
      rows.map((each) => each.getBoundingClientRect().toJSON()),
    );

test('from a plan’s link to a stored vote: two taps and a name, the first before the app has loaded', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId, invite } = await setUpGroup(server, [ana, ben], 'Barkada');
  const plan = await setUpVote(server, ana, groupId, {
    title: 'Payday dinner',
    restaurantId: 'toyo-eatery',
    places: ['Manam', 'Mesa'],
    dates: [evening(5)],
  });
  await plan.vote(ana, ['Manam', evening(5)], ['Toyo Eatery', evening(5)]);
  await plan.vote(ben, ['Toyo Eatery', evening(5)]);
  const anas = await openPhone(ana, planPath(plan.key));
  const message = await sharedMessage(anas);
  const link = message.split(' ').at(-1);
  expect(message).toMatch(
    /^Payday dinner\nToyo Eatery or Manam or Mesa\?\n.*7:00 pm\nVote by .*\n.*join the group “Barkada”/,
  );

  const [jun, taps] = await inMessenger(openPhone);
  const sendApp = await holdScript(jun, 'index');
  const sendRest = await holdScript(jun, 'behindSignIn');
  await jun.goto(`${link}&fbclid=IwAR0x-y_z`, { waitUntil: 'commit' });
  await sees(jun, 'adds you to the group “Barkada”');
  await row(jun, 'Mesa').click();
  await expect(row(jun, 'Mesa')).toHaveAttribute('data-tapped');
  sendApp();
  await sees(jun, 'Who are you?');
  await expect(field(jun, 'Your name')).toBeFocused();
  await inspect(jun, 'links-who');
  await enterName(jun, 'Jun');
  await sees(jun, 'Your vote is in.');
  await inspect(jun, 'links-arrived');
  const guestVotes = async () =>
    (await server.store.list(ballotsOf(plan.key)))
      .filter(({ id }) => id.startsWith('pass-'))
      .map(({ votes }) => Object.keys(votes).sort());
  expect(await guestVotes()).toEqual([[plan.optionId('Mesa', evening(5))]]);
  expect(taps).toEqual(['Mesa', 'Continue']);
  sendRest();
  await sees(jun, 'Who voted');
  await expect(row(jun, 'Mesa')).toBeChecked();

  await test.step('the next link knows them', async () => {
    const outing = await setUpOuting(server, ana, groupId);
    await jun.goto(planLink(invite, outing.key));
    await isAt(jun, planPath(outing.key));
    expect(taps).toHaveLength(2);
  });

  await test.step('connected but with no data passing, a member’s link opens the saved plan', async () => {
    await anas.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        /\/ballots/.test(JSON.stringify(localStorage)),
    );
    await anas.context().route(
      ({ pathname, origin }) => origin !== appUrl || pathname.startsWith('/j/'),
      () => {},
    );
    await anas.goto(link);
    await isAt(anas, planPath(plan.key));
    await sees(anas, 'Who voted');
    await expect(row(anas, 'Manam')).toBeVisible();
  });
});

test('the app takes over the server’s view with nothing moved, and names stay text', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const name = '"></script><img src=x onerror=a()>$&';
  const { groupId, invite } = await setUpGroup(server, [ana, ben], name);
  const plan = await setUpVote(server, ana, groupId, {
    title: 'Despedida for Tita Baby before she flies',
    restaurantId: 'helm',
    places: ['Manam', name],
    dates: [evening(5), evening(6)],
  });
  const link = planLink(invite, plan.key);
  const page = await openPhone(null, 'about:blank', {
    timezoneId: 'America/Toronto',
  });
  const sendApp = await holdScript(page, 'index');
  await page.goto(link, { waitUntil: 'commit' });
  await row(page, name).scrollIntoViewIfNeeded();
  const before = await placesOfRows(page);
  expect(before).toHaveLength(6);
  sendApp();
  await appHasTakenOver(page);
  expect(await placesOfRows(page)).toEqual(before);
  await page.getByText('You are invited to').scrollIntoViewIfNeeded();
  await inspect(page, 'links-grid');

  await test.step('a member’s early tap is their vote', async () => {
    const [bens] = await inMessenger(openPhone, ben);
    const send = await holdScript(bens, 'index');
    await bens.goto(link, { waitUntil: 'commit' });
    await row(bens, 'Manam').hover();
    await bens.mouse.down();
    send();
    // His finger is still down when the app learns that he is a member.
    await bens.waitForFunction(() =>
      /:read:.*memberIds/.test(JSON.stringify(localStorage)),
    );
    await bens.mouse.up();
    await isAt(bens, planPath(plan.key));
    await expect(row(bens, /Manam.*1 vote/)).toBeChecked();
  });

  await test.step('a vote that comes too late is not called stored', async () => {
    await row(page, 'Helm').click();
    await ana.send('closeVoting', { ...plan.key, revision: 0 });
    await enterName(page, 'Leo');
    await sees(page, 'Are you going?');
    await sees(page, 'it was not counted');
  });
});

test('an outing’s link takes an RSVP in two taps, unless guests are turned off', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const { groupId, invite } = await setUpGroup(server, [ana], 'Reyes family');
  const { key } = await setUpOuting(server, ana, groupId, {
    title: 'Lola turns 80',
    restaurantId: 'toyo-eatery',
    startsAt: evening(4),
  });
  const [page, taps] = await inMessenger(openPhone);
  await ana.send('allowGuests', { groupId, on: false });
  await page.goto(planLink(invite, key));
  await tap(page, 'Yes');
  await sees(page, 'Sign in to go on to “Lola turns 80”. Your tap is kept.');
  await inspect(page, 'links-sign-in');
  await tap(page, 'Back');

  await ana.send('allowGuests', { groupId, on: true });
  await page.reload();
  await appHasTakenOver(page);
  await inspect(page, 'links-outing');
  await tap(page, 'Maybe');
  await enterName(page, 'Tito Boy');
  await sees(page, 'You might go');
  expect(taps.slice(2)).toEqual(['Maybe', 'Continue']);
  expect(
    (await server.store.list(rsvpsOf(key))).map(({ status }) => status),
  ).toContain('maybe');
});

test('a bill’s link takes a claim in two taps, and admits to that bill alone', async ({
  server,
  openPhone,
}) => {
  const [ana, vic] = await createActors(server, 'Ana', 'Vic');
  const { groupId } = await setUpGroup(server, [ana], 'Barkada');
  const bill = (options) =>
    setUpBill(server, ana, groupId, { dinerIds: [ana.uid], ...options });
  const linkTo = async ({ billId }) =>
    invitePath((await ana.send('getBillLink', { billId })).token, {
      bill: billId,
    });
  const { billId } = await bill({
    title: 'Manam',
    mode: 'itemized',
    guests: [{ name: 'Mia Cruz' }, { name: 'Tito Boy' }],
    lines: [
      { label: 'House crispy sisig', total: 480_00 },
      { label: 'Sinigang na beef short rib with watermelon', total: 745_00 },
      { label: 'Garlic rice', qty: 4, total: 240_00 },
      { label: 'Halo-halo', total: 195_00 },
    ],
  });
  const link = await linkTo({ billId });

  const [mia, taps] = await inMessenger(openPhone);
  await mia.goto(link);
  await appHasTakenOver(mia);
  await inspect(mia, 'links-bill');
  await row(mia, 'Halo-halo').click();
  await sees(mia, 'Are you one of these?');
  await inspect(mia, 'links-seats');
  await tap(mia, 'Mia');
  await sees(mia, 'Your total');
  await expect(row(mia, 'Halo-halo')).toBeChecked();
  expect(taps).toEqual(['Halo-halo', 'Mia']);

  const vics = await openPhone(vic, link);
  await appHasTakenOver(vics);
  await sees(vics, 'You join as Vic');
  await inspect(vics, 'links-bill-signed-in');
  await row(vics, 'sisig').click();
  await tap(vics, 'None of these');
  await isAt(vics, billPath(billId));
  await sees(vics, 'Your total');
  expect(await server.store.list(claimsOf(billId))).toHaveLength(2);
  expect((await server.store.get(groupDoc(groupId))).memberIds).toEqual([
    ana.uid,
  ]);

  await test.step('a returning guest is not asked their name, and a final bill seats nobody', async () => {
    const coffee = await bill({
      title: 'Coffee',
      mode: 'equal',
      total: 400_00,
    });
    await mia.goto(await linkTo(coffee));
    await sees(mia, 'You join as Mia');
    await tap(mia, 'Join this bill');
    await isAt(mia, billPath(coffee.billId));
    await finalize(server, ana, coffee.billId);
    await vics.goto(await linkTo(coffee));
    await tap(vics, 'See my share');
    await sees(vics, 'seats nobody new');
    await expect(button(vics, 'See my share')).toBeEnabled();
    await inspect(vics, 'links-final');
  });
});

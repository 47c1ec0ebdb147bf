import { createAccount } from '@/dev/actors';
import { userDoc } from '@/lib/account/refs';
import { writeClaim } from '@/lib/bills/claims';
import { billDoc, claimsDoc } from '@/lib/bills/refs';
import { dinersOf } from '@/lib/bills/seats';
import { parseDocument } from '@/lib/collections';
import { groupDoc } from '@/lib/groups/refs';
import { billPath, planPath } from '@/lib/paths';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { docRef } from '@/lib/refs';
import { reviewDoc } from '@/lib/reviews/refs';
import { DAY } from '@/lib/time';
import documents from '../fixtures/format-1/documents.json';
import phones from '../fixtures/format-1/phones.json';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { noticesTo, setUpVote } from '../support/plans';
import { opinionOf } from '../support/reviews';
import { claim, setUpTable } from './bills';
import {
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
import { askForCode, enterCode } from './signIn';

const stored = (page) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage)));

async function setUpLunch(server) {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const date = Date.now() + 7 * DAY;
  const lunch = await setUpVote(server, ana, groupId, {
    places: ['Manam'],
    dates: [date],
    voteDeadline: Date.now() + DAY,
  });
  await lunch.vote(ana, ['Manam', lunch.options[0].date.startsAt]);
  const bensVote = async () =>
    (await server.store.get(ballotDoc(lunch.key, ben.uid)))?.votes[
      lunch.options[0].id
    ];
  return { ...lunch, ana, ben, bensVote, path: planPath(lunch.key) };
}

const option = (page) => page.getByTestId(/^option-/);

async function voteOfflineAndQuit(page) {
  await stored(page).toContain('/ballots\\"');
  await goOffline(page);
  await option(page).click();
  await stored(page).toContain(':queue:');
  await page.goto('about:blank');
  await goOnline(page);
}

const answerLookupOnce = (page, status, message) =>
  page.route(
    /accounts:lookup/,
    (route) => route.fulfill({ status, json: { error: { message } } }),
    { times: 1 },
  );

test('an unsent vote outlasts an Auth outage and a lapsed sign-in, but not a deletion', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, bensVote, path } = await setUpLunch(server);
  const page = await openPhone(ben, path);
  for (const [status, message, works] of [
    [503, 'The service is currently unavailable.', true],
    [429, 'Resource has been exhausted.', false],
  ]) {
    await voteOfflineAndQuit(page);
    await answerLookupOnce(page, status, message);
    await page.goto(path);
    await expect.poll(bensVote).toBe(works);
    await expect(option(page)).toBeChecked({ checked: works });
    await stored(page).not.toContain(':queue:');
    await expect.poll(() => noticesTo(server, ana, 'Everyone')).toHaveLength(1);
  }

  await voteOfflineAndQuit(page);
  await answerLookupOnce(page, 400, 'TOKEN_EXPIRED');
  await page.goto(path);
  await enterCode(page, await askForCode(page, ben.email));
  await expect.poll(bensVote).toBe(true);

  await page.goto('about:blank');
  await server.auth.deleteUser(ben.uid);
  await page.goto('/');
  await stored(page).not.toContain(ben.uid);
});

test('a phone two days ahead can vote, and is told of a vote that came too late', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, bensVote, path, key, read } = await setUpLunch(server);
  const page = await openPhone(ben, 'about:blank');
  await page.clock.setSystemTime(Date.now() + 2 * DAY);
  await page.goto(path);
  await stored(page).toContain('clock-skew');
  await option(page).check();
  await expect.poll(bensVote).toBe(true);

  await goOffline(page);
  await page.reload();
  await option(page).uncheck();
  await ana.send('closeVoting', { ...key, revision: (await read()).revision });
  await goOnline(page);
  await stored(page).toContain('problem');
  await page.goto('/');
  await sees(page, /closed before your vote arrived/);
  await inspect(page, 'home-not-saved');
  await tap(page, 'Dismiss');
  await expect(shown(page, 'Not saved')).toHaveCount(0);
  await stored(page).not.toContain(':queue:');
});

test('the app starts on truncated values and with cookies blocked, and says when its code is missing', async ({
  server,
  openPhone,
}) => {
  const { ben, bensVote } = await setUpLunch(server);
  const page = await openPhone(ben, '/', { serviceWorkers: 'block' });
  await stored(page).toContain('/ballots');
  await page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage))
      if (!key.startsWith('firebase:')) localStorage[key] = value.slice(0, -1);
  });
  await page.route(/behindSignIn/, (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await sees(page, 'Salusalo did not finish loading');
  await inspect(page, 'start-failed');
  await page.unrouteAll();
  await page.reload();
  await sees(page, 'Vote now');

  await page.addInitScript(() => {
    const deny = () => {
      throw new DOMException('Access is denied.', 'SecurityError');
    };
    for (const name of ['localStorage', 'sessionStorage', 'indexedDB'])
      Object.defineProperty(window, name, { get: deny });
    navigator.locks.request = async () => deny();
  });
  await page.reload();
  await enterCode(page, await askForCode(page, ben.email));
  await tap(page, /Vote now/);
  await option(page).check();
  await expect.poll(bensVote).toBe(true);
});

test('Home’s listeners do not grow with its groups', async ({
  server,
  openPhone,
}) => {
  const { ben, key, read } = await setUpLunch(server);
  const group = await server.store.get(groupDoc(key.groupId));
  const plan = await read();
  await server.store.transact(async (tx) => {
    for (let index = 1; index < 100; index++) {
      const groupId = `group${index}`;
      tx.set(groupDoc(groupId), group);
      tx.set(planDoc({ groupId, planId: `plan${index}` }), {
        ...plan,
        groupId,
      });
    }
  });
  await ben.write(ballotDoc({ groupId: 'group7', planId: 'plan7' }, ben.uid), {
    none: true,
  });

  const page = await openPhone(ben, 'about:blank');
  const targets = new Set();
  page.on('request', (request) => {
    const body = decodeURIComponent(request.postData() ?? '');
    for (const [target] of body.matchAll(/"targetId":\d+/g))
      targets.add(target);
  });
  await page.goto('/');
  await sees(page, '99 plans need you');
  await expect(shown(page, 'Vote now')).toHaveCount(3);
  expect(targets.size).toBeGreaterThan(3);
  expect(targets.size).toBeLessThan(16);
});

test('an old copy or draft never overwrites a newer edit', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const me = userDoc(ana.uid);
  await ana.write(me, { payment: { gcash: '09171111111' } });
  const page = await openPhone(ana, '/payment-details');
  await expect(field(page, 'GCash number')).toHaveValue(/111/);
  await goOffline(page);
  const payment = { gcash: '09172222222', maya: '09183333333' };
  await ana.write(me, { payment, phone: '+639174444444' });
  await field(page, 'Account name').fill('Ana Reyes');
  await tap(page, 'Save');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, /^Edit/);
  await field(page, 'Your name').fill('Anna');
  await tap(page, 'Save');
  await goOnline(page);
  await expect
    .poll(() => server.store.get(me))
    .toMatchObject({
      displayName: 'Anna',
      phone: '+639174444444',
      payment: { ...payment, accountName: 'Ana Reyes' },
    });

  const review = reviewDoc('r');
  await ana.write(review, {
    ...opinionOf({ text: 'First' }),
    restaurantId: 'helm',
    authorId: ana.uid,
    authorName: 'Anna',
    hasPhotos: false,
    createdAt: Date.now(),
    editedAt: null,
    editableUntil: Date.now() + DAY,
    revision: 0,
  });
  const text = field(page, 'Your review (optional)');
  const stars = page.getByRole('radiogroup', { name: 'Food' });
  await page.goto('/reviews/r/edit');
  await text.fill('An old draft');
  await stars.getByRole('radio').first().click();
  await page.goto('about:blank');
  await ana.write(review, { text: 'A newer edit', revision: 1 });
  await page.goto('/reviews/r/edit');
  await expect(text).toHaveValue('A newer edit');
  await expect(stars.getByRole('radio').first()).toBeChecked();
});

test('text stays live on a page that the browser has translated', async ({
  server,
  openPhone,
}) => {
  const { people, billId } = await setUpTable(server, ['Ana', 'Ben'], () => ({
    lines: [{ label: 'Sisig', total: 300_00 }],
  }));
  const page = await openPhone(people[1], billPath(billId));
  await sees(page, 'Nobody yet');
  // As Chrome does: each text node is replaced by an element.
  await page.evaluate(() => {
    const walker = document.createTreeWalker(window.root, NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    for (const node of nodes) {
      const font = document.createElement('font');
      font.textContent = node.textContent;
      node.replaceWith(font);
    }
  });
  await claim(page, 'Sisig');
  await expect(shown(page, 'Nobody yet')).toHaveCount(0);
});

test('the server seats and unseats a claimer, with no phone asking', async ({
  server,
}) => {
  const {
    people: [, ben],
    billId,
  } = await setUpTable(server, ['Ana', 'Ben'], (uid) => ({
    dinerIds: [uid],
    lines: [{ label: 'Sisig', total: 300_00 }],
  }));
  const bill = () => server.store.get(billDoc(billId));
  for (const [claimed, diners] of [
    ['share', 2],
    [0, 1],
  ]) {
    const { lines, revision } = await bill();
    await ben.write(claimsDoc(billId, ben.uid), {
      lines: { [lines[0].id]: writeClaim(claimed, revision) },
    });
    await expect.poll(async () => dinersOf(await bill())).toHaveLength(diners);
  }
});

test('what a phone of the first release had not sent arrives once its owner signs in again', async ({
  server: { auth, store },
  openPhone,
}) => {
  const email = 'ana@example.com';
  await createAccount({ auth }, email, 'ana');
  await store.transact(async (tx) => {
    for (const path of [
      'users/ana',
      'groups/barkada',
      'groups/barkada/plans/voting',
      'groups/barkada/plans/decided',
      'bills/claiming',
    ])
      tx.set(docRef(path), parseDocument(path, documents[path]).document);
  });
  const page = await openPhone(null, '/privacy');
  await page.evaluate(
    (items) => Object.assign(localStorage, items),
    phones.ana,
  );
  await page.evaluate(() => localStorage.removeItem('ana:lock'));
  await page.goto('/');
  await expect(field(page, 'Email')).toHaveValue(email);
  await inspect(page, 'sign-in-after-upgrade');
  await enterCode(page, await askForCode(page, email));

  const paths = [
    'groups/barkada/plans/voting/ballots/ana',
    'groups/barkada/plans/decided/rsvps/ana',
    'bills/claiming/claims/ana',
    'users/ana',
  ];
  await expect
    .poll(() => store.getAll(paths.map((path) => docRef(path))))
    .toMatchObject([
      { votes: { id36_id38: true, id35_id38: true } },
      { status: 'yes' },
      { lines: { 'line-0': 'share@4', 'line-3': '0@4', 'line-5': '0@4' } },
      { displayName: 'Ana R. Santos', notices: { rsvpNudge: false } },
    ]);
});

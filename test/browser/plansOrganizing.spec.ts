import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { groupDoc } from '@/lib/groups/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { groupPath, planPath } from '@/lib/paths';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { DAY, formatDay, HOUR, toManila } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpOuting } from '../support/plans';
import { evening, MONDAY, startOnMonday } from './monday';
import {
  advanceClock,
  button,
  expect,
  field,
  inspect,
  sees,
  shown,
  tap,
  test,
} from './phones';

const FRIDAY = evening(4);
const MAP_LINK = 'https://maps.app.goo.gl/Ab12';

const box = (page, name) => page.getByRole('checkbox', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function setUp(server) {
  startOnMonday();
  const people = await createActors(server, 'Ana Reyes', 'Ben', 'Carla');
  return { people, ...(await setUpGroup(server, people)) };
}

async function tapsTo(page, act) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => window.taps++;
    document.addEventListener('pointerdown', window.countTap, true);
  });
  await act();
  return page.evaluate(() => window.taps);
}

test('a birthday at home is already decided, and moves in three taps', async ({
  server,
  openPhone,
}) => {
  const { people, groupId } = await setUp(server);
  const ana = await openPhone(people[0], `${groupPath(groupId)}/new-plan`);
  await radio(ana, 'Already decided').click();
  await field(ana, 'Title').fill('Lola truns 80');
  await tap(ana, 'Create plan');
  await sees(ana, 'Choose the place.');
  await tap(ana, 'Find a place');
  await field(ana, 'Search restaurants').fill(MAP_LINK);
  await tap(ana, 'Use this link');
  await expect(field(ana, 'Name')).toHaveValue('');
  await sees(ana, 'Leads to maps.app.goo.gl.');
  await field(ana, 'Name').fill('Tita Baby’s');
  await ana.getByRole('switch', { name: 'Someone’s home' }).click();
  await field(ana, 'Address or pin (optional)').fill('12 Mabini St, Kapitolyo');
  await inspect(ana, 'plans-own-place');
  await tap(ana, 'Use this place');
  await box(ana, 'Saturday lunch').click();
  await box(ana, 'Friday 7 pm').click();
  await field(ana, 'Note (optional)').fill('Tower 2, 14F, bring drinks');
  await inspect(ana, 'plans-new-decided');
  await tap(ana, 'Create plan');
  await sees(ana, 'Your invitation is ready');
  await inspect(ana, 'plans-share');
  await tap(ana, 'Tell the chat');
  await sees(ana, 'Copied.');
  const message = await ana.evaluate(() => navigator.clipboard.readText());
  expect(message).toMatch(
    /^Lola truns 80\nTita Baby’s, Fri \d+ \w+, 7:00 pm\n12 Mabini.*\nTower 2/,
  );

  const ben = await openPhone(people[1], message.match(/http\S+$/)[0]);
  const invitation = ben.getByTestId('result');
  await radio(ben, 'Yes').click();
  await expect(invitation).toContainText(
    /Ana Reyes invites you to.*Tita Baby’s.*7:00 pm.*You and Ana.*Tower 2.*Tell the chat/,
  );
  await expect(
    ben.getByRole('link', { name: 'maps.app.goo.gl' }),
  ).toBeVisible();
  await inspect(ben, 'plans-invitation');
  await ben.evaluate(() => {
    window.open = (address) => (window.handedOver = address);
  });
  await tap(ben, 'Directions');
  expect(await ben.evaluate(() => window.handedOver)).toBe(MAP_LINK);
  await tap(ben, 'Add to calendar');
  await tap(ana, 'Add by name');
  await field(ana, 'Their name').fill('Lola');
  await tap(ana, 'Add guest');
  await expect(ana.getByTestId('going')).toContainText('3 going');
  for (const page of [ana, ben])
    await expect(shown(page, /table/i)).toHaveCount(0);

  const taps = await tapsTo(ana, async () => {
    await tap(ana, 'Change time or place');
    await tap(ana, '30 min later');
    await inspect(ana, 'plans-change');
    await tap(ana, 'Save and tell everyone');
    await expect(invitation).toContainText(/7:30 pm.*Moved from.*3 going/);
  });
  expect(taps).toBe(3);
  await expect(button(ben, 'Update calendar')).toBeVisible();
  await inspect(ben, 'plans-moved');
  await tap(ben, 'I can’t make it');
  await expect(ana.getByTestId('going')).toContainText('2 going');

  await tap(ana, 'Change time or place');
  await ana
    .getByLabel('Date', { exact: true })
    .fill(toManila(evening(5)).slice(0, 10));
  await sees(ana, 'everyone is asked again');
  await tap(ana, 'Save and tell everyone');
  await expect(invitation).toContainText(
    new RegExp(`${formatDay(evening(5))}.*Nobody has said yes`),
  );
  await expect(radio(ben, 'No')).not.toBeChecked();
  await button(ana, 'Lola is still going').scrollIntoViewIfNeeded();
  await inspect(ana, 'plans-guest-asked-again');
  await tap(ana, 'Lola is still going');
  await radio(ben, 'Yes').click();
  await expect(ana.getByTestId('going')).toContainText('Ben and Lola');

  await tap(ana, 'Plan menu');
  await tap(ana, 'Edit title and note');
  await field(ana, 'Title').fill('Lola turns 80');
  await tap(ana, 'Save');
  await expect(
    ben.getByRole('heading', { name: 'Lola turns 80' }),
  ).toBeVisible();
});

test('lunch today starts from past places, and an unanswered table is booked by phone, then moved', async ({
  server,
  openPhone,
}) => {
  const {
    people: [organizer],
    groupId,
  } = await setUp(server);
  await setUpOuting(server, organizer, groupId, {
    title: 'Despedida',
    restaurantId: 'gallery-by-chele',
  });
  const { key } = await setUpOuting(server, organizer, groupId, {
    startsAt: FRIDAY,
  });
  const ana = await openPhone(organizer, groupPath(groupId));
  const taps = await tapsTo(ana, async () => {
    await tap(ana, 'New plan');
    await tap(ana, 'Lunch');
    // "Today" is Monday only once the phone has the server's time.
    await sees(ana, `${formatDay(MONDAY + DAY)}, 10:00 am`);
    for (const name of ['Helm', 'Gallery by Chele', 'Lunch today'])
      await box(ana, name).click();
    await expect(button(ana, /Voting closes/)).toContainText(
      `${formatDay(MONDAY)}, 11:00 am`,
    );
    await inspect(ana, 'plans-new-vote');
    await tap(ana, 'Create plan');
    await tap(ana, 'Tell the chat');
    await sees(ana, `Voting closes ${formatDay(MONDAY)}, 11:00 am`);
  });
  expect(taps).toBe(7);

  await setBookingRequests(server, 'helm', 'tables@restaurant.example');
  await organizer.send('requestBooking', { ...key, partySize: 3, note: '' });
  await organizer.send('createPlan', {
    groupId,
    title: 'Merienda',
    openFor: '2 hours',
  });
  await advanceClock(DAY + HOUR);
  await tap(ana, 'Back');
  await tap(ana, /^Merienda/);
  await sees(ana, 'Voting closed with nothing to vote on');
  await expect(shown(ana, /Voting starts/)).toHaveCount(0);
  await inspect(ana, 'plans-empty-closed');
  await tap(ana, 'Back');
  await inspect(ana, 'plans-cards');
  await tap(ana, /^Team dinner.*Call to book/);
  await tap(ana, /^Call to book.*not answered/);
  await inspect(ana, 'outings-silence');
  await tap(ana, 'Mark as booked');
  await sees(ana, 'Table for 3 booked');
  await tap(ana, 'Change size or note');
  await tap(ana, 'Save change');
  await tap(ana, 'Back');

  const toMove = await tapsTo(ana, async () => {
    await tap(ana, 'Change time or place');
    await tap(ana, /Choose another place/);
    await inspect(ana, 'plans-place-picker');
    await tap(ana, 'Gallery by Chele');
    await sees(ana, 'Call the restaurant to give up your table.');
    await tap(ana, 'Save and tell everyone');
    await expect(ana.getByTestId('result')).toContainText(
      /Gallery by Chele.*Moved from Helm/,
    );
  });
  expect(toMove, 'three, and one in the picker').toBe(4);
  await expect(button(ana, 'Book a table')).toBeVisible();
});

const PLACES = [
  'helm',
  'gallery-by-chele',
  '101-hawker-food-house',
  'toyo-eatery',
]
  .map((restaurantId) => ({ restaurantId }))
  .concat({ name: 'Tita Baby’s', home: true, address: 'Kapitolyo' });
const DATES = [0, 17, 24, 41, 168].map((hours) => FRIDAY + hours * HOUR);

test('the vote shows people, as a list or a grid, among 3 and among 40', async ({
  server,
  openPhone,
}) => {
  const { people, groupId } = await setUp(server);
  const plans = [];
  for (const [places, dates] of [
    [1, 5],
    [5, 1],
    [5, 5],
  ]) {
    const title = `${places}x${dates}`;
    const { planId } = await people[0].send('createPlan', {
      groupId,
      title,
      places: PLACES.slice(0, places),
      dates: DATES.slice(0, dates),
    });
    const key = { groupId, planId };
    plans.push({
      key,
      title,
      options: pairingsOf(await server.store.get(planDoc(key))),
    });
  }
  const castBallots = (tx, uid, seat) =>
    plans.forEach(({ key, options }) =>
      tx.set(ballotDoc(key, uid), {
        at: MONDAY + HOUR,
        votes: Object.fromEntries(
          options.map(({ id }, index) => [
            id,
            (seat + index) % (1 + (index % 4)) === 0,
          ]),
        ),
      }),
    );
  await server.store.transact(async (tx) => castBallots(tx, people[0].uid, 0));
  const ben = await openPhone(people[1], groupPath(groupId));

  for (const { title, options } of plans) {
    await tap(ben, new RegExp(`^${title}`));
    const first = ben.getByTestId(`option-${options[0].id}`);
    await first.click();
    await expect(first).toHaveAccessibleName(/2 votes/);
    await expect(ben.getByTestId('leader')).toContainText('Waiting for Carla');
    if (options.length === 5) {
      await expect(first).toContainText('You and Ana');
      await expect(ben.getByRole('checkbox'), 'one each, and None').toHaveCount(
        6,
      );
    }
    await sees(ben, /^Over ₱2,500 est\. · /);
    if (options.length === 25)
      await expect(box(ben, /Hawker.*, Sun /)).toContainText('Closed');
    await inspect(ben, `plans-vote-${title}-of-3`);
    await tap(ben, 'Back');
  }

  const crowd = Array.from({ length: 37 }, () => server.store.newId());
  await server.store.transact(async (tx) => {
    const group = await tx.get(groupDoc(groupId));
    for (const [seat, uid] of crowd.entries()) {
      const name = `${['Dan', 'Eli', 'Fe', 'Gio', 'Hana'][seat % 5]} ${seat}`;
      group.memberIds.push(uid);
      group.members[uid] = { ...group.members[people[1].uid], name };
      if (seat < 28) castBallots(tx, uid, seat);
    }
    tx.set(groupDoc(groupId), group);
  });
  for (const { title } of plans) {
    await tap(ben, new RegExp(`^${title}`));
    await expect(ben.getByTestId('leader')).toContainText(
      /Carla, Gio and 8 more.*30 of 40/,
    );
    await inspect(ben, `plans-vote-${title}-of-40`);
    await tap(ben, 'Back');
  }

  const { key, options } = plans[0];
  await people[0].send('closeVoting', { ...key, revision: 0 });
  await server.store.transact(async (tx) => {
    for (const uid of crowd.slice(0, 24))
      tx.set(rsvpDoc(key, uid), {
        status: 'yes',
        guests: 0,
        optionId: options[0].id,
        at: 1,
      });
  });
  await tap(ben, /^1x5/);
  await expect(ben).toHaveURL(planPath(key));
  await expect(ben.getByTestId('going')).toContainText('Dan, Eli and 22 more');
  await inspect(ben, 'plans-invitation-of-40');
});

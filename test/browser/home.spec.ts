import { rsvpDoc } from '@/lib/outings/refs';
import { DAY, HOUR, startOfManilaDay } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpPastBill } from '../support/ledger';
import { setUpOuting } from '../support/plans';
import { button, expect, goOffline, inspect, sees, tap, test } from './phones';

const LONG_GROUP = 'Dimaculangan-Villanueva Family Reunions';

/** Waits until these texts stand on the page in this order. */
const expectInOrder = (page, ...texts) =>
  expect(page.locator('body')).toContainText(new RegExp(texts.join('.*')));

const splitDinner = (server, payer, diner, groupId) =>
  setUpPastBill(server, [payer, diner], groupId, 2469_00, 'Team dinner');

test('Home welcomes a newcomer, then offers a first plan', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const page = await openPhone(ana);
  await expect(button(page, 'Create group')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Join with code')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'home-welcome');

  await setUpGroup(server, [ana], LONG_GROUP);
  const { groupId } = await setUpGroup(server, [ana], 'Lunch crew');
  await expectInOrder(
    page,
    'You owe',
    'Nothing planned yet',
    LONG_GROUP,
    'Lunch crew',
  );
  await inspect(page, 'home-nothing-planned');
  await tap(page, 'Plan a meal');
  await tap(page, /^Lunch crew/);
  await expect(page).toHaveURL(new RegExp(`${groupId}/new-plan`));
});

test('Home puts what needs me first, and opens the same with no connection', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const office = await setUpGroup(server, [ana, ben], 'Lunch crew');
  const family = await setUpGroup(server, [ana, ben], LONG_GROUP);
  const evening = (days) =>
    startOfManilaDay(server.clock.now()) + days * DAY + 19 * HOUR;
  const outing = ({ groupId }, title, days) =>
    setUpOuting(server, ana, groupId, { title, startsAt: evening(days) });
  await outing(family, 'Despedida', 6);
  await outing(office, 'Payday dinner', 4);
  const { key, optionId } = await outing(family, 'Lola turns 80', 2);
  await ben.write(rsvpDoc(key, ben.uid), {
    status: 'yes',
    guests: 2,
    optionId,
  });
  await ana.send('createPlan', {
    groupId: office.groupId,
    title: 'Year-end party',
  });
  await splitDinner(server, ana, ben, office.groupId);

  const page = await openPhone(ben);
  const whole = [
    'Needs you',
    'Payday dinner',
    'Despedida',
    'Upcoming',
    'Lola turns 80',
    'You are going',
    'Being voted on',
    'Year-end party',
    'Your groups',
  ];
  await expectInOrder(page, '2 plans need you', ...whole);
  const yes = page.getByRole('radio', { name: 'Yes' });
  for (const name of [/^Pay Ana.*₱1,234\.50/, 'Plan a meal', 'Scan a receipt'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(yes.first()).toBeInViewport({ ratio: 1 });
  await inspect(page, 'home-busy');
  await button(page, 'Create group').scrollIntoViewIfNeeded();
  await inspect(page, 'home-busy-end');

  await goOffline(page);
  await page.reload();
  await expectInOrder(page, '2 plans need you', ...whole);

  await yes.first().click();
  await expectInOrder(page, '1 plan needs you', ...whole);
  await sees(page, /^Pending$/);
  await inspect(page, 'home-offline');
  await yes.nth(1).click();
  // Nothing slides under the thumb that answered the last card.
  await expectInOrder(page, 'Answered', ...whole.slice(1));
  for (const name of ['Profile', 'Home'])
    await page.getByRole('tab', { name }).click();
  await expectInOrder(
    page,
    '3 outings ahead',
    'Upcoming',
    'Lola turns 80',
    'Payday dinner',
    'Despedida',
  );
});

test('Home pages a long list, and keeps a debt to a group that I have left', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  for (const title of ['Brunch', 'Lunch', 'Merienda', 'Supper'])
    await ana.send('createPlan', { groupId, title });
  await splitDinner(server, ana, ben, groupId);
  const page = await openPhone(ben);
  const cards = page.getByTestId(/^plan-/);
  await expect(cards).toHaveCount(3);
  await tap(page, 'Show more (1)');
  await expect(cards).toHaveCount(4);

  await ben.send('leaveGroup', { groupId });
  await expectInOrder(page, 'You owe₱1,234.50', 'Who do you eat with');
  await expect(cards).toHaveCount(0);
  await inspect(page, 'home-debt-only');
});

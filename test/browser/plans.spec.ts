import { planPath } from '@/lib/paths';
import { ballotDoc, openPlansOf } from '@/lib/plans/refs';
import { formatDay, formatDayAndClock, HOUR, toManila } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { noticesTo, setUpVote } from '../support/plans';
import { evening, MONDAY, startOnMonday } from './monday';
import {
  advanceClock,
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

const [EARLY, LATE] = [evening(8), evening(9)];

const cell = (page, place, date) =>
  page.getByRole('checkbox', { name: `${place}, ${formatDayAndClock(date)},` });

const box = (page, name) => page.getByRole('checkbox', { name });

const hasVotes = (page, place, date, votes) =>
  expect(cell(page, place, date)).toHaveAccessibleName(
    new RegExp(`, ${votes} vote`),
  );

async function choose(page, item) {
  await tap(page, 'Plan menu');
  await page.getByRole('dialog').getByRole('button', { name: item }).click();
}

async function setUp(server, settings = {}, names = ['Ana', 'Ben', 'Carla']) {
  const people = await createActors(server, ...names);
  const { groupId } = await setUpGroup(server, people);
  const plan = await setUpVote(server, people[0], groupId, {
    places: ['Manam', 'Mesa'],
    dates: [LATE, EARLY],
    ...settings,
  });
  return { ...plan, people, path: planPath(plan.key) };
}

test('acceptance 2: four options show the votes of three members live', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUp(server);
  const [ana, ben, carla] = await Promise.all(
    people.map((each) => openPhone(each, path)),
  );
  await expect(ana.getByTestId(/^option-/)).toHaveCount(4);

  await cell(ana, 'Mesa', LATE).click();
  await box(ben, `Any place on ${formatDayAndClock(LATE)}`).click();
  await hasVotes(carla, 'Mesa', LATE, 2);
  await box(carla, 'Any date at Mesa').click();
  for (const page of [ana, ben, carla]) {
    await hasVotes(page, 'Mesa', LATE, 3);
    await hasVotes(page, 'Mesa', EARLY, 1);
    await hasVotes(page, 'Manam', LATE, 1);
    await hasVotes(page, 'Manam', EARLY, 0);
    await expect(cell(page, 'Mesa', LATE)).toHaveAccessibleName(/leading/);
  }
  await expect(button(ben, 'Close voting')).toHaveCount(0);
  await inspect(ben, 'plans-four-options');
  await expect
    .poll(() => noticesTo(server, people[0], 'Everyone has answered'))
    .toHaveLength(1);

  await box(carla, 'None of these work').click();
  await hasVotes(ana, 'Mesa', LATE, 2);
  await expect(ana.getByTestId('leader')).toContainText('3 of 3');
  await cell(ana, 'Mesa', LATE).click();
  await hasVotes(ben, 'Mesa', LATE, 1);
});

test('acceptance 3: closing a tie picks the earlier date', async ({
  server,
  openPhone,
}) => {
  const { people, path, vote, read } = await setUp(server);
  for (const voter of people.slice(0, 2))
    await vote(voter, ['Manam', LATE], ['Mesa', EARLY]);
  const ana = await openPhone(people[0], path);
  const ben = await openPhone(people[1], '/');
  await sees(ben, 'You answered');

  await tap(ana, 'Close voting');
  await expect(ana.getByRole('dialog')).toContainText(
    /Mesa.*Tied at 2; the earlier date wins.*1 person has yet/,
  );
  await inspect(ana, 'plans-close');
  await tap(ana, 'Close and tell everyone');

  await expect(ana.getByTestId('result')).toContainText('Mesa');
  for (const page of [ana, ben]) {
    await sees(page, formatDayAndClock(EARLY));
    await expect(page.getByRole('radio', { name: 'Yes' })).toBeVisible();
  }
  await inspect(ana, 'plans-decided');
  await inspect(ben, 'plans-decided-home');
  await expect(shown(ana, /\d votes/)).toHaveCount(0);
  await tap(ana, 'How the group voted');
  await sees(ana, 'the earlier date wins');
  await sees(ana, '2 other options had no votes.');
  expect(await read()).toMatchObject({
    state: 'decided',
    decision: { startsAt: EARLY, how: 'closed' },
  });
});

test('R11: a phone in Los Angeles reads and proposes Manila times', async ({
  server,
  openPhone,
}) => {
  startOnMonday();
  const [saturdayNoon, sunday] = [evening(12) - 7 * HOUR, evening(13)];
  const { people, path, read } = await setUp(server, { dates: [saturdayNoon] });
  const ben = await openPhone(people[1], path, {
    timezoneId: 'America/Los_Angeles',
  });
  const date = ben.getByLabel('Date', { exact: true });
  const dayOf = (instant) => toManila(instant).slice(0, 10);
  await sees(ben, `${formatDay(saturdayNoon)}, 12:00 pm Manila time`);
  await sees(ben, 'Times are Manila time');

  await tap(ben, 'Add date');
  await date.fill('');
  await expect(button(ben, 'Choose a date and a time')).toBeDisabled();
  await date.fill(dayOf(sunday));
  await ben.getByLabel('Time', { exact: true }).fill('19:00');
  await tap(ben, /^Add Sun .*, 7:00 pm$/);
  await sees(ben, 'In the plan: 2 of 5');
  expect((await read()).dates[1].startsAt).toBe(
    Date.parse(`${dayOf(sunday)}T11:00:00Z`),
  );

  await tap(ben, /^Add Sun .*, 7:00 pm$/);
  await sees(ben, 'is already in this plan');
  await date.fill(dayOf(evening(-1)));
  await tap(ben, `Add ${formatDay(evening(-1))}, 7:00 pm`);
  await sees(ben, 'That time has already passed');
  await inspect(ben, 'plans-date-refused');
  await tap(ben, 'Done');
  for (const [startsAt, heading] of [
    [saturdayNoon, /Sat\d+ \w+12 pm/],
    [sunday, /Sun\d+ \w+7 pm/],
  ])
    await expect(
      box(ben, `Any place on ${formatDayAndClock(startsAt)}`),
    ).toHaveText(heading);
});

test('R12: adding a date keeps every vote, and marks it new', async ({
  server,
  openPhone,
}) => {
  const { people, path, key, vote } = await setUp(server);
  await vote(people[0], ['Manam', EARLY], ['Mesa', LATE]);
  await vote(people[1], ['Manam', EARLY]);
  await vote(people[2], ['Manam', EARLY], ['Manam', LATE], ['Mesa', LATE]);
  const ana = await openPhone(people[0], path);
  const added = evening(7);
  await people[1].send('proposeDate', { ...key, startsAt: added });

  await expect(ana.getByTestId(/^option-/)).toContainText([
    '0',
    '3',
    '1',
    '0',
    '0',
    '2',
  ]);
  await expect(cell(ana, 'Mesa', added)).toHaveAccessibleName(/new$/);
  await inspect(ana, 'plans-new-date');
  await tap(ana, 'Got it');
  await expect(cell(ana, 'Mesa', added)).toHaveAccessibleName(/0 votes$/);

  await tap(ana, 'Close voting');
  await tap(ana, 'Close and tell everyone');
  await expect(ana.getByTestId('result')).toContainText(
    new RegExp(`Manam.*${formatDayAndClock(EARLY)}`),
  );
});

test('an offline vote is pending, survives a restart, and is sent or rolled back', async ({
  server,
  openPhone,
}) => {
  const { people, path, key, optionId } = await setUp(server);
  const ben = await openPhone(people[1], path);
  await hasVotes(ben, 'Mesa', LATE, 0);
  await ben.waitForFunction(() =>
    Object.keys(localStorage).some((name) => name.includes('/ballots')),
  );
  await goOffline(ben);
  await cell(ben, 'Mesa', LATE).click();
  await ben.reload();
  await expect(cell(ben, 'Mesa', LATE)).toHaveAccessibleName(
    /1 vote, leading, pending/,
  );
  await inspect(ben, 'plans-offline');
  await goOnline(ben);
  const stored = async () =>
    (await server.store.get(ballotDoc(key, people[1].uid)))?.votes;
  await expect.poll(stored).toEqual({ [optionId('Mesa', LATE)]: true });
  await expect(cell(ben, 'Mesa', LATE)).toHaveAccessibleName(/leading$/);

  await goOffline(ben);
  await cell(ben, 'Manam', EARLY).click();
  await people[0].send('closeVoting', { ...key, revision: 0 });
  await goOnline(ben);
  await sees(ben, 'closed before your vote arrived');
  await expect(ben.getByTestId('result')).toContainText('Mesa');
  await people[0].send('reopenVoting', { ...key, revision: 1 });
  await expect(cell(ben, 'Manam', EARLY)).not.toBeChecked();
  await expect(cell(ben, 'Mesa', LATE)).toBeChecked();
});

test('25 options with long names fit a small phone', async ({
  server,
  openPhone,
}) => {
  startOnMonday();
  const dates = [
    evening(3),
    evening(4) - 6.5 * HOUR,
    evening(4),
    evening(20),
    evening(27),
  ];
  const places = [
    'Manam',
    'Aling Nena’s Original Lutong Bahay at Ihaw-Ihaw sa Kapitolyo',
    'Mesa',
    'Din Tai Fung',
  ];
  const { people, path, vote } = await setUp(
    server,
    {
      title: 'Despedida for Maria Concepcion before she moves to Dumaguete',
      restaurantId: 'gallery-by-chele',
      places,
      dates,
    },
    [
      'Ana',
      'Ben',
      'Carla',
      'Maria Concepcion Dimaculangan-Villanueva',
      'Eli',
      'Fe',
      'Gio',
      'Hana',
    ],
  );
  for (const [index, voter] of people.slice(0, 5).entries())
    await vote(
      voter,
      [places[0], dates[2]],
      [places[index % 3], dates[1]],
      [places[1], dates[index % 2]],
      ['Gallery by Chele', dates[2 + (index % 2)]],
    );
  const ana = await openPhone(people[0], path);
  await expect(ana.getByTestId(/^option-/)).toHaveCount(25);
  const strays = await ana
    .getByRole('checkbox')
    .evaluateAll((boxes) =>
      boxes
        .filter((each) => each.getBoundingClientRect().right > innerWidth)
        .map((each) => each.ariaLabel),
    );
  expect(strays).toEqual([]);
  await inspect(ana, 'plans-full-grid');

  await button(ana, 'Remove a proposal').scrollIntoViewIfNeeded();
  await expect(
    box(ana, `Any place on ${formatDayAndClock(dates[0])}`),
  ).toBeInViewport();
  await inspect(ana, 'plans-full-grid-end');

  await ana.getByRole('radio', { name: 'Who voted' }).click();
  await expect(ana.getByTestId('not-answered')).toContainText(
    /3 yet to answer.*Fe.*Gio.*Hana/,
  );
  await inspect(ana, 'plans-who-voted');
  await ana.getByRole('button', { name: /Manam .* 5 votes/ }).click();
  await sees(ana, 'Works for (5)');
  await inspect(ana, 'plans-option');
  await tap(ana, 'Close');
  await tap(ana, 'Pick one');
  await inspect(ana, 'plans-pick');
  await tap(ana, 'Close');
  await tap(ana, 'Remind');
  await sees(ana, 'Reminded 3 people.');
  await tap(ana, 'Remind');
  await sees(ana, 'less than an hour ago');

  await ana.getByRole('radio', { name: 'Options' }).click();
  await tap(ana, 'Add place');
  await sees(ana, 'at most 5 places');
  await tap(ana, 'Remove a proposal');
  await inspect(ana, 'plans-proposals');
  await tap(ana, 'Remove Manam');
  await tap(ana, 'Remove');
  await expect(ana.getByTestId(/^option-/)).toHaveCount(20);
});

test('with no votes the organizer extends, picks, reopens and hands over, then cancels and plans again', async ({
  server,
  openPhone,
}) => {
  startOnMonday();
  const { people, path, read, key } = await setUp(server, {
    voteDeadline: MONDAY + HOUR,
  });
  await advanceClock(2 * HOUR);
  const ana = await openPhone(people[0], path);
  await sees(ana, 'Voting closed with no winner.');
  await expect(cell(ana, 'Mesa', LATE)).toBeDisabled();
  await inspect(ana, 'plans-pick-needed');
  await tap(ana, 'Extend voting');
  await box(ana, 'Set a time').click();
  await inspect(ana, 'plans-deadline');
  await box(ana, '3 days').click();
  await tap(ana, 'Save deadline');
  await cell(ana, 'Manam', EARLY).click();
  await expect
    .poll(() => server.store.get(ballotDoc(key, people[0].uid)))
    .not.toBeNull();

  await tap(ana, 'Pick one');
  await tap(ana, `Pick this: Mesa, ${formatDayAndClock(LATE)}`);
  await tap(ana, 'Pick it');
  await expect(ana.getByTestId('result')).toContainText('Mesa');

  await choose(ana, 'Reopen voting');
  await tap(ana, 'Reopen voting');
  await expect(cell(ana, 'Manam', EARLY)).toBeChecked();

  await choose(ana, 'Hand over');
  await inspect(ana, 'plans-hand-over');
  await tap(ana, 'Ben');
  await tap(ana, 'Hand over');
  await sees(ana, 'Organized by Ben.');
  await expect(button(ana, 'Close voting')).toHaveCount(0);
  expect((await read()).organizerId).toBe(people[1].uid);

  await people[1].send('handOverPlan', { ...key, memberId: people[0].uid });
  await expect(button(ana, 'Close voting')).toBeVisible();
  await tap(ana, 'Plan menu');
  await inspect(ana, 'plans-menu');
  await tap(ana, 'Cancel plan');
  await sees(ana, 'Cancel this plan?');
  await tap(ana, 'Cancel plan');
  await sees(ana, 'This plan was cancelled');
  await inspect(ana, 'plans-cancelled');

  await tap(ana, 'Plan again');
  await tap(ana, 'Create plan');
  await sees(ana, 'Enter a title.');
  await inspect(ana, 'plans-new');
  await field(ana, 'Title').fill('Second try');
  await tap(ana, 'Back');
  await tap(ana, 'Plan again');
  await expect(field(ana, 'Title')).toHaveValue('Second try');
  await tap(ana, 'Create plan');
  await tap(ana, 'Not now');
  await expect(shown(ana, 'Added by you')).toHaveCount(2);
  await inspect(ana, 'plans-set-up');
  await tap(ana, 'Add date');
  await ana.getByRole('button', { name: 'Friday 7 pm' }).click();
  await ana.getByRole('button', { name: 'Saturday lunch' }).click();
  await sees(ana, 'In the plan: 2 of 5');
  await inspect(ana, 'plans-add-date');
  await tap(ana, 'Done');
  await expect(ana.getByTestId(/^option-/)).toHaveCount(4);
  expect(await server.store.list(openPlansOf(key.groupId))).toMatchObject([
    { title: 'Second try' },
  ]);
});

test('one tap moves the deadline ahead of a date that would miss it', async ({
  server,
  openPhone,
}) => {
  const { people, path, read } = await setUp(server, { voteDeadline: LATE });
  const ana = await openPhone(people[0], path);
  await sees(ana, 'comes before the deadline');
  await inspect(ana, 'plans-clash');
  await tap(ana, 'Close an hour before it');
  await expect(shown(ana, 'comes before the deadline')).toHaveCount(0);
  expect((await read()).voteDeadline).toBe(EARLY - HOUR);

  const [stranger] = await createActors(server, 'Sam');
  await sees(await openPhone(stranger, path), 'You cannot open this plan');
});

import { readFile } from 'node:fs/promises';
import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { rsvpDoc } from '@/lib/outings/refs';
import { planPath } from '@/lib/paths';
import { planDoc } from '@/lib/plans/refs';
import { tallyOptions } from '@/lib/plans/voting';
import { DAY, HOUR } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { readIcs, replyPathIn } from '../support/outings';
import { setUpOuting } from '../support/plans';
import { evening, startOnMonday } from './monday';
import {
  advanceClock,
  button,
  expect,
  field,
  goOffline,
  goOnline,
  holdUndo,
  inspect,
  mailsTo,
  pushesTo,
  sees,
  shown,
  tap,
  test,
} from './phones';
import { newAddress } from './signIn';

const LONG_NAME = 'Maria Concepcion Dimaculangan-Villanueva';

async function setUpDinner(server, options = {}) {
  const [ana, ben, maria] = await createActors(server, 'Ana', 'Ben', LONG_NAME);
  const { groupId } = await setUpGroup(server, [ana, ben, maria]);
  const startsAt = evening(9) + HOUR / 2;
  const { key, optionId } = await setUpOuting(server, ana, groupId, {
    startsAt,
    ...options,
  });
  const answer = (actor, status, guests = 0) =>
    actor.write(rsvpDoc(key, actor.uid), { status, guests, optionId });
  return { ana, ben, maria, key, startsAt, answer, path: planPath(key) };
}

const choice = (page, name) =>
  page.getByRole('radio', { name, exact: true }).last();

const rowOf = (page, { uid }) => page.getByTestId(`rsvp-${uid}`);

async function downloadEvent(page) {
  const download = page.waitForEvent('download');
  await tap(page, 'Add to calendar');
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/\.ics$/);
  return readIcs(await readFile(await file.path(), 'utf8'));
}

test('acceptance 4: a pending member gets one push after 24 hours, and 3 in 4 days', async ({
  server,
  openPhone,
}) => {
  startOnMonday();
  const { ana, ben, maria, answer } = await setUpDinner(server);
  await answer(ana, 'yes');
  await answer(maria, 'no');
  const nudgesTo = async ({ uid }) =>
    (await pushesTo(uid)).filter(
      ({ title }) => title === 'Team dinner: are you going?',
    ).length;

  for (const expected of [1, 2, 3, 3]) {
    await advanceClock(DAY);
    await expect.poll(() => nudgesTo(ben)).toBe(expected);
  }
  const page = await openPhone(ben, '/inbox');
  await expect(shown(page, 'Team dinner: are you going?')).toHaveCount(3);
  expect(await Promise.all([ana, ben, maria].map(nudgesTo))).toEqual([0, 3, 0]);
});

test('acceptance 10: an RSVP changed in airplane mode shows pending, and reaches the others on reconnect', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, answer, path } = await setUpDinner(server);
  await answer(ben, 'maybe');
  const anas = await openPhone(ana, path);
  const bens = await openPhone(ben, path);
  await expect(rowOf(bens, ben)).toContainText('Maybe');
  await inspect(bens, 'outings-member');

  await goOffline(bens);
  await choice(bens, 'Yes').click();
  await sees(bens, /^Pending$/);
  await bens.reload();
  await sees(bens, /^Pending$/);
  await expect(choice(bens, 'Yes')).toBeChecked();
  await inspect(bens, 'outings-pending');
  await expect(rowOf(anas, ben)).toContainText('Maybe');

  await goOnline(bens);
  await expect(rowOf(anas, ben)).toContainText('Yes');
  await expect(shown(bens, /^Pending$/)).toHaveCount(0);
});

test('acceptance 12: with no calendar access, Add to calendar gives an .ics file with the time and place', async ({
  server,
  openPhone,
}) => {
  const title = 'Niño’s birthday; cake, then karaoke';
  const { ben, key, startsAt, path } = await setUpDinner(server, { title });
  const { address, area } = (await server.store.get(planDoc(key))).decision
    .restaurant.listing;
  const page = await openPhone(ben, path, {
    timezoneId: 'America/Los_Angeles',
  });
  await sees(page, /^RSVPs$/);
  await goOffline(page);
  expect(await downloadEvent(page)).toMatchObject({
    title,
    startsAt,
    location: `Helm, ${address}, ${area}`,
    alertMinutes: [-120],
  });

  await goOnline(page);
  await page.goto('/profile');
  await tap(page, /Calendar default/);
  await choice(page, '1 day').click();
  await inspect(page, 'outings-calendar-default');
  await tap(page, 'Done');
  await page.goto(path);
  expect((await downloadEvent(page)).alertMinutes).toEqual([-1440]);
});

test('guests make up the party, and the restaurant confirms its table by mail', async ({
  server,
  openPhone,
}) => {
  startOnMonday();
  const { ana, ben, maria, answer, path } = await setUpDinner(server);
  const desk = newAddress();
  await setBookingRequests(server, 'helm', desk);
  const letter = async (count) => {
    await expect.poll(() => mailsTo(desk)).toHaveLength(count);
    return (await mailsTo(desk)).at(-1);
  };
  await answer(maria, 'maybe', 1);
  const anas = await openPhone(ana, path);

  await tap(anas, 'Add guests');
  await button(anas, 'More guests').click({ clickCount: 3 });
  await expect(button(anas, 'More guests')).toBeDisabled();
  await tap(anas, 'Fewer guests');
  await inspect(anas, 'outings-rsvp-sheet');
  await tap(anas, 'Save RSVP');
  await expect(rowOf(anas, ana)).toContainText('with 2 guests');
  await tap(anas, 'Add by name');
  await tap(anas, 'Add guest');
  await sees(anas, 'Enter their name.');
  await field(anas, 'Their name').fill('Lola Iñez');
  await inspect(anas, 'outings-add-guest');
  await tap(anas, 'Add guest');
  const undo = await holdUndo(anas);
  await tap(anas, 'Remove Lola Iñez');
  await sees(anas, '3 going');
  await undo();
  await sees(anas, '4 going');
  await tap(anas, 'Remind');
  await sees(anas, 'Reminded 1 person.');
  await inspect(anas, 'outings-list');

  await tap(anas, 'Book a table');
  const size = anas.getByTestId('party-size').getByText(/^\d+$/);
  await expect(size).toHaveText('6');
  await answer(ben, 'yes');
  await expect(size).toHaveText('7');
  await tap(anas, 'More people');
  await answer(ben, 'yes', 2);
  await sees(anas, '7 going, 2 maybe');
  await expect(size).toHaveText('8');
  await field(anas, 'Note (optional)').fill('cake '.repeat(61));
  await sees(anas, 'Use at most 300 characters.');
  await field(anas, 'Note (optional)').fill('One wheelchair, and a cake');
  await inspect(anas, 'outings-request');
  await tap(anas, 'Send request');
  await sees(anas, '9 people may come, and the table is for 8.');
  await inspect(anas, 'outings-requested');

  const bens = await openPhone(ben, path);
  const staff = await openPhone(null, replyPathIn(await letter(1)));
  await sees(staff, 'One wheelchair, and a cake');
  await inspect(staff, 'outings-reply');
  await sees(bens, 'Table for 8 requested');
  await tap(staff, 'Confirm');
  await sees(staff, 'Booking confirmed');
  await tap(bens, /Table for 8 confirmed.*expecting you\.$/);
  await sees(bens, /^Reference/);
  await expect(button(bens, 'Withdraw booking')).toHaveCount(0);
  await inspect(bens, 'outings-confirmed');

  await tap(anas, 'Change size or note');
  await tap(anas, 'More people');
  await inspect(anas, 'outings-change');
  await tap(anas, 'Send change');
  await staff.goto(replyPathIn(await letter(2)));
  await tap(staff, 'Decline');
  await sees(bens, 'The restaurant declined the request for 1 more seat.');

  await tap(anas, 'Withdraw booking');
  await tap(anas, 'Withdraw');
  await sees(bens, 'Booking withdrawn');
  expect((await letter(3)).subject).toMatch(/^Booking cancelled/);
  await staff.reload();
  await sees(staff, 'This request is closed');
  await inspect(staff, 'outings-reply-stale');

  await tap(anas, 'Send request');
  await staff.goto(replyPathIn(await letter(4)));
  await tap(staff, 'Decline');
  await sees(anas, 'The restaurant has no table for 9 at that time.');
  await inspect(anas, 'outings-declined');
});

test('other places are called or looked up, then marked as booked', async ({
  server,
  openPhone,
}) => {
  const { ana, key, path } = await setUpDinner(server, {
    restaurantId: 'gallery-by-chele',
  });
  const page = await openPhone(ana, `${path}/booking`);
  /** The address that a tap hands to the dialer or the maps app. */
  async function handedOver(name) {
    await page.evaluate(() => {
      window.open = (address) => (window.handedOver = address);
    });
    await tap(page, name);
    return page.evaluate(() => window.handedOver);
  }
  await expect(button(page, /Call to book/)).toContainText('0917 546 1673');
  await inspect(page, 'outings-call');
  await goOffline(page);
  await field(page, 'Note (optional)').fill('Under Reyes');
  await tap(page, 'Mark as booked');
  await sees(page, /Needs connection/);
  await goOnline(page);
  await page.reload();
  await expect(field(page, 'Note (optional)')).toHaveValue('Under Reyes');
  await tap(page, 'Mark as booked');
  await sees(page, 'Table for 1 booked');
  await sees(page, 'Under Reyes');

  await page.goto(path);
  const booked = await server.store.get(planDoc(key));
  const { lat, lng } = booked.decision.restaurant.listing;
  expect(await handedOver('Directions')).toContain(`${lat},${lng}`);
  await tap(page, 'Restaurant');
  await expect(page).toHaveURL(/gallery-by-chele/);

  await ana.send('withdrawBooking', key);
  await ana.send('reopenVoting', { ...key, revision: booked.revision });
  await page.goto(`${path}/booking`);
  await sees(page, 'Nothing to book');
  await inspect(page, 'outings-nothing-to-book');
  await ana.send('proposePlace', {
    ...key,
    place: { name: 'Aling Nena & Sons Carinderia at the corner of Kalayaan' },
  });
  const reopened = await server.store.get(planDoc(key));
  await ana.send('pickOption', {
    ...key,
    revision: reopened.revision,
    optionId: tallyOptions(reopened, [], []).at(-1).id,
  });
  expect(await handedOver(/Look it up in Maps/)).toContain(
    'Aling%20Nena%20%26%20Sons',
  );
  await inspect(page, 'outings-look-up');
});

test('at the table the bill comes first, and a long list of RSVPs is folded', async ({
  server,
  openPhone,
}) => {
  const people = await createActors(
    server,
    ...'Ana Ben Cora Dan Eli Fe Gio Hana Ian'.split(' '),
  );
  const { groupId } = await setUpGroup(server, people);
  const startsAt = server.clock.now() + DAY;
  const { key } = await setUpOuting(server, people[0], groupId, { startsAt });
  await advanceClock(DAY);
  const page = await openPhone(people[0], planPath(key));
  await expect(
    page.getByRole('heading', { name: /^(Bills|RSVPs)$/ }),
  ).toHaveText(['Bills', 'RSVPs']);
  await expect(button(page, /Book a table|Add to calendar|Remind/)).toHaveCount(
    0,
  );
  await inspect(page, 'outings-at-the-table');

  const rows = page.getByTestId(/^rsvp-/);
  await expect(rows).toHaveCount(8);
  await tap(page, 'Show everyone');
  await expect(rows).toHaveCount(9);

  await advanceClock(3 * HOUR);
  await expect(button(page, 'Add by name')).toHaveCount(0);
  await expect(choice(page, 'Yes')).toHaveCount(0);
  await sees(page, 'The plan was');
  await inspect(page, 'outings-done');
});

import {
  DAY,
  formatDayAndClock,
  formatManila,
  HOUR,
  startOfManilaDay,
} from '@/lib/time';
import { confirmShares, photograph, WHILE_READING } from './bills';
import { button, expect, field, sees, tap } from './phones';
import { signUp } from './signIn';

const PLACES = ['Locavore', 'Sarsa'];
const [EARLY, LATE] = [8, 9].map(
  (days) => startOfManilaDay(Date.now()) + days * DAY + 19 * HOUR,
);

const option = (page, place, date) =>
  page.getByRole('checkbox', { name: `${place}, ${formatDayAndClock(date)},` });

/** Everyone signs up. The first creates "Office", the second joins by code and the rest by link. */
async function gather(openPhone, [organizer, byCode, ...byLink]) {
  const ana = await openPhone(null);
  await signUp(ana, organizer);
  await tap(ana, 'Create group');
  await field(ana, 'Group name').fill('Office');
  await tap(ana, 'Create group');
  await tap(ana, 'Share invite');
  await sees(ana, 'Paste it into your group chat');
  const [link] = (
    await ana.evaluate(() => navigator.clipboard.readText())
  ).match(/http\S+/);

  const ben = await openPhone(null);
  await signUp(ben, byCode);
  await tap(ben, 'Join with code');
  await field(ben, 'Invite code').fill(
    await ana.getByTestId('invite-code').innerText(),
  );
  await tap(ben, 'Join group');

  const phones = [ana, ben];
  for (const name of byLink) {
    await sees(ana, `${phones.length} members`);
    const page = await openPhone(null, link);
    await tap(page, 'Sign in');
    await signUp(page, name);
    await tap(page, 'Join group');
    phones.push(page);
  }
  for (const page of phones) await sees(page, `${phones.length} members`);
  return phones;
}

/** Two places and two dates, a tie, and the earlier date wins. */
async function decide(phones) {
  const [ana, ben, cai] = phones;
  await tap(ana, 'New plan');
  await field(ana, 'Title').fill('Payday dinner');
  await tap(ana, 'Create plan');
  await tap(ana, 'Not now');
  for (const page of phones.slice(1)) await tap(page, /^Payday dinner/);

  for (const [index, page] of [ben, cai].entries()) {
    await tap(page, 'Add place');
    await field(page, 'Search restaurants').fill(PLACES[index]);
    await tap(page, new RegExp(`^${PLACES[index]}`));
  }
  await tap(ana, 'Add date');
  for (const date of [LATE, EARLY]) {
    await ana
      .getByLabel('Date', { exact: true })
      .fill(formatManila(date, 'yyyy-MM-dd'));
    await tap(ana, `Add ${formatDayAndClock(date)}`);
  }
  await tap(ana, 'Done');

  const tied = [
    [PLACES[0], LATE],
    [PLACES[1], EARLY],
  ];
  for (const [voted, page] of phones.entries()) {
    await expect(page.getByTestId(/^option-/)).toHaveCount(4);
    for (const choice of tied) {
      await option(page, ...choice).click();
      await expect(option(ana, ...choice)).toHaveAccessibleName(
        new RegExp(`, ${voted + 1} vote`),
      );
    }
  }
  await tap(ana, 'Close voting');
  await tap(ana, 'Close and tell everyone');
  for (const page of phones) {
    await expect(page.getByTestId('result')).toContainText(
      new RegExp(`${PLACES[1]}.*${formatDayAndClock(EARLY)}`),
    );
    await page.getByRole('radio', { name: 'Yes' }).click();
  }
  await sees(ana, `${phones.length} going`);
}

/** The lines are dealt round the table. */
async function split(phones, photo) {
  const [ana, ...others] = phones;
  await photograph(ana, 'Scan a receipt', photo);
  await tap(ana, 'Own orders');
  await expect(button(ana, 'Finalize')).toBeVisible(WHILE_READING);
  for (const page of others) await tap(page, /Payday dinner.*Claiming/);
  for (const [seat, page] of phones.entries()) {
    const lines = page.getByRole('checkbox', { name: /, ₱/ });
    await lines.nth(seat).waitFor();
    for (
      let index = seat;
      index < (await lines.count());
      index += phones.length
    )
      await lines.nth(index).click();
  }
  await confirmShares(ana);
}

async function settle(phones) {
  const [ana, ...others] = phones;
  for (const [index, page] of others.entries()) {
    await tap(page, /^I paid/);
    await sees(ana, /marked paid/i);
    await button(ana, /^Received/)
      .first()
      .click();
    for (const each of [page, ana])
      await sees(each, `${index + 2} of ${phones.length} settled`);
  }
}

/** One dinner through the real screens, from sign-in to settled. Returns the phones. */
export async function haveDinner(openPhone, names, photo) {
  const phones = await gather(openPhone, names);
  await decide(phones);
  await split(phones, photo);
  await settle(phones);
  return phones;
}

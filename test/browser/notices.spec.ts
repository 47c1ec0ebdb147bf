import { notify } from '@/functions/notices/notify';
import { userDoc } from '@/lib/account/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { planPath } from '@/lib/paths';
import { HOUR } from '@/lib/time';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpOuting } from '../support/plans';
import { button, expect, inspect, mailsTo, sees, tap, test } from './phones';

test('a result arrives by push, mail and inbox, with the RSVP one tap away', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const page = await openPhone(ben);
  await expect
    .poll(async () => (await server.store.get(userDoc(ben.uid))).pushTokens)
    .toBeDefined();

  const { key } = await setUpOuting(server, ana, groupId);
  await expect(page.getByRole('alert')).toContainText('Team dinner');
  await expect
    .poll(() => mailsTo(ben.email))
    .toContainEqual(
      expect.objectContaining({
        subject: 'Decided: Team dinner',
        text: expect.stringContaining(planPath(key)),
      }),
    );

  await tap(page, 'Inbox, 2 unread');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expect
    .poll(async () => (await server.store.get(rsvpDoc(key, ben.uid)))?.status)
    .toBe('yes');
  await inspect(page, 'notices-inbox');

  await page.getByRole('button', { name: 'Decided: Team dinner' }).click();
  await expect(page.getByTestId('result')).toContainText('Helm');
  await tap(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, 'Inbox')).toBeVisible();
});

test('the inbox starts empty, and shows older notices on request', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  await ana.write(userDoc(ana.uid), { notices: { billActivity: false } });
  const page = await openPhone(ana, '/inbox');
  await sees(page, 'Nothing yet');
  await inspect(page, 'notices-empty');

  await server.store.transact(async (tx) => {
    for (let age = 1; age <= 16; age++)
      notify(tx, Date.now() - age * HOUR, [ana.uid], {
        kind: 'billActivity',
        title: `Bill ${age}`,
        body: 'Claim your items.',
        path: '/',
      });
  });
  await tap(page, 'Show more');
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText('Bill 16')).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(button(page, 'Show more')).toHaveCount(0);
});

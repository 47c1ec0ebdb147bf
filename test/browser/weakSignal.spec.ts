import { ports } from '@/dev/stack/place';
import { rsvpDoc } from '@/lib/outings/refs';
import { createActor } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpOuting } from '../support/plans';
import { expect, goOffline, goOnline, sees, test } from './phones';

async function returningPhone(server, openPhone) {
  const ana = await createActor(server, 'Ana');
  const { groupId } = await setUpGroup(server, [ana]);
  const { key } = await setUpOuting(server, ana, groupId);
  const page = await openPhone(ana);
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      JSON.stringify(localStorage).includes('/rsvps/'),
  );
  return { page, rsvp: () => server.store.get(rsvpDoc(key, ana.uid)) };
}

test('Home opens from its saved copy when requests hang', async ({
  server,
  openPhone,
}) => {
  const { page } = await returningPhone(server, openPhone);
  const hanging = [ports.app, ports.auth, ports.firestore, ports.functions];
  await page.context().route(
    ({ port }) => hanging.includes(Number(port)),
    () => {},
  );
  await page.reload();
  await sees(page, 'Team dinner');
});

test('a change is sent by the tab that made it, or by another once that has closed', async ({
  server,
  openPhone,
}) => {
  const { page: first, rsvp } = await returningPhone(server, openPhone);
  await goOffline(first);
  await first.getByRole('radio', { name: 'Maybe' }).click();

  const second = await first.context().newPage();
  const sentBySecond = [];
  second.on('request', (request) => {
    if (request.url().includes(':commit'))
      sentBySecond.push(...(request.postData().match(/"(yes|maybe)"/g) ?? []));
  });
  await second.goto('/');
  await sees(second, 'Team dinner');
  await goOnline(first);
  await expect(second.getByRole('radio', { name: 'Maybe' })).toBeChecked();
  expect(sentBySecond).toEqual([]);

  await goOffline(first);
  await first.getByRole('radio', { name: 'Yes' }).click();
  // One tab's storage reaches another a moment later.
  await second.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, changes]) => key.includes(':queue:') && changes.includes('"yes"'),
    ),
  );
  await first.close();
  await goOnline(second);
  await expect.poll(async () => (await rsvp()).status).toBe('yes');
});

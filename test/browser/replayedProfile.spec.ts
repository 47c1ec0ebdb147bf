import { userDoc } from '@/lib/account/refs';
import { createActors } from '../support/actors';
import { expect, goOffline, goOnline, test } from './phones';

// A replayed change can be acknowledged before the rest of its document has arrived.
test('a setting replayed at start-up leaves the profile whole', async ({
  server,
  openPhone,
}) => {
  const [ana] = await createActors(server, 'Ana');
  const page = await openPhone(ana, '/profile/notifications');
  const nudges = page.getByRole('switch', { name: 'RSVP nudges' });
  const stored = async () =>
    (await server.store.get(userDoc(ana.uid))).notices?.rsvpNudge;
  await expect(nudges).toBeChecked();

  for (const checked of [false, true, false, true]) {
    await goOffline(page);
    await expect(nudges).toBeChecked({ checked: !checked });
    await nudges.setChecked(checked);
    await page.goto('about:blank');
    await goOnline(page);
    await page.goto('/profile/notifications');
    await expect.poll(stored).toBe(checked);
    await expect(nudges).toBeChecked({ checked });
  }
});

import { tryOutUrl } from '@/dev/stack/place';
import { expect, sees, shown, tap, test } from './phones';

test('one person can try a group on the try-out page', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone(null, tryOutUrl, {
    viewport: { width: 1440, height: 900 },
  });
  await tap(page, 'Load samples and sign in');
  // Some forty commands and three sign-ins, which is more than one step's usual wait.
  await shown(page, 'Ana, Ben and Cai are signed in').waitFor({ timeout: 0 });
  await expect(shown(page, /^\d{6} is your Salusalo code/)).not.toHaveCount(0);
  await expect(
    page.getByRole('link', { name: 'Open a vote as a guest' }),
  ).toHaveAttribute('href', /\/j\/.+plan=/);

  const phones = [0, 1, 2].map((index) =>
    page.locator('iframe').nth(index).contentFrame(),
  );
  for (const phone of phones) await sees(phone, 'Payday dinner');
  await page.screenshot({ path: '.local/screens/try-out.png' });
  const [ana, ben] = phones;
  const controls = page.locator('form').first();

  // Back on one phone leaves the others where they are.
  for (const phone of [ana, ben]) {
    await shown(phone, 'Kusina ni Lola').first().click();
    await sees(phone, 'Crispy Sisig');
  }
  await tap(ana, 'Back');
  await sees(ana, 'Payday dinner');

  await controls.getByLabel('Airplane mode').check();
  await tap(controls, 'Restart');
  await sees(ana, 'You are offline');
  await sees(ana, 'Payday dinner');
  await expect(shown(ben, 'You are offline')).toHaveCount(0);
  await sees(ben, 'Crispy Sisig');
  await controls.getByLabel('Airplane mode').uncheck();

  await ana.getByRole('tab', { name: 'Profile' }).click();
  await ana.getByRole('switch', { name: /lock$/ }).click();
  await expect(ana.getByRole('switch', { name: /lock$/ })).toBeChecked();
  await controls.getByLabel('Face ID matches').uncheck();
  await tap(controls, 'Away for 6 minutes');
  await sees(ana, 'Salusalo is locked');
  await expect(shown(ana, 'ana@sample.example')).toHaveCount(0);

  await tap(page, '+1 hour');
  await expect
    .poll(() => server.clock.now() - Date.now())
    .toBeGreaterThan(3_500_000);
});

import {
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
import { signUp } from './signIn';

test('one dinner, from sign-in to settled', async ({ openPhone }) => {
  const ana = await openPhone(null);
  await inspect(ana, 'sign-in');
  await signUp(ana, 'Ana');
  await tap(ana, 'Create group');
  await field(ana, 'Group name').fill('Office');
  await inspect(ana, 'new-group');
  await tap(ana, 'Create group');
  const code = await ana.getByTestId('invite-code').innerText();
  await tap(ana, 'Share invite');
  const link = await ana.evaluate(() => navigator.clipboard.readText());

  const ben = await openPhone(null);
  await signUp(ben, 'Ben');
  await sees(ben, 'Join with code');
  await inspect(ben, 'home');
  await tap(ben, 'Join with code');
  await field(ben, 'Invite code').fill(code);
  await tap(ben, 'Join group');
  const cai = await openPhone(null, link);
  await signUp(cai, 'Cai');
  await tap(cai, 'Join group');
  await sees(ana, '3 members');
  await inspect(ana, 'group');

  await tap(ana, 'New plan');
  await field(ana, 'Title').fill('Dinner');
  await tap(ana, 'Create plan');
  for (const [page, place] of [
    [ben, /Helm/],
    [cai, /Gallery/],
  ]) {
    await tap(page, 'Dinner');
    await tap(page, 'Add restaurant');
    await tap(page, place);
  }
  const earlier = await button(ana, /7:00 pm/)
    .first()
    .getAttribute('aria-label');
  await button(ana, /7:00 pm/)
    .last()
    .click();
  await expect(ana.getByRole('switch')).toHaveCount(2);
  await button(ana, /7:00 pm/)
    .first()
    .click();
  await expect(ben.getByRole('switch')).toHaveCount(4);
  await goOffline(ben);
  await ben.getByRole('switch').nth(0).click();
  await ben.reload();
  await sees(ben, '1 vote');
  await inspect(ben, 'plan');
  await goOnline(ben);
  await cai.getByRole('switch').nth(3).click();
  await expect(shown(ana, '1 vote')).toHaveCount(2);
  await tap(ana, 'Close voting');
  for (const page of [ana, ben, cai])
    await page.getByRole('radio', { name: 'Yes' }).click();
  await sees(ben, earlier);
  await sees(ana, '3 going');

  await tap(ana, 'Split the bill');
  const chooser = ana.waitForEvent('filechooser');
  await tap(ana, 'Scan receipt');
  await (await chooser).setFiles(process.env.RECEIPT_PHOTO);
  for (const page of [ben, cai]) await tap(page, 'Open bill');
  await expect(ana.getByRole('switch').first()).toBeVisible();
  for (const page of [ana, ben, cai])
    for (const line of await page.getByRole('switch').all()) await line.click();
  await inspect(ana, 'bill');
  await tap(ana, 'Finalize');
  for (const page of [ben, cai]) {
    await tap(page, 'I paid');
    await tap(ana, 'Received');
    await expect(button(ana, 'Received')).toHaveCount(0);
  }
  await expect(shown(cai, 'Settled')).toHaveCount(3);
});

import { userDoc } from '@/lib/account/refs';
import { groupPath } from '@/lib/paths';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { button, expect, field, inspect, sees, tap, test } from './phones';

test('a payer with no details is asked for them beside their first bill', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const page = await openPhone(ana, `${groupPath(groupId)}/new-bill`);
  await field(page, 'Total').fill('1800');
  await tap(page, 'Add payment details');
  await field(page, 'GCash number').fill('0917 123 456');
  await tap(page, 'Save and continue');
  await sees(page, 'Enter a Philippine mobile number');
  await inspect(page, 'payqr-sheet');

  await tap(page, 'Close');
  await tap(page, 'Add payment details');
  await expect(field(page, 'GCash number')).toHaveValue('0917 123 456');
  await field(page, 'GCash number').fill('0917 123 4567');
  await tap(page, 'Save and continue');
  await expect
    .poll(() => server.store.get(userDoc(ana.uid)))
    .toMatchObject({ payment: { gcash: '09171234567' } });
  await expect(button(page, 'Add payment details')).toHaveCount(0);
});

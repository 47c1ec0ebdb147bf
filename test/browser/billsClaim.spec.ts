import { writeClaim } from '@/lib/bills/claims';
import { claimsDoc } from '@/lib/bills/refs';
import { HOUR } from '@/lib/time';
import {
  choose,
  claim,
  confirmShares,
  line,
  runningTotal,
  seesShares,
  setUpTable,
  sheet,
} from './bills';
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

const LONG_NAME = 'Maria Concepcion Villanueva-Dimaculangan';
const heldBy = (page, label, holders) =>
  expect(line(page, label)).toHaveAccessibleName(
    new RegExp(`\\d, ${holders}$`.replaceAll(' ', '\\s')),
  );

async function claimFor(page, name, ...labels) {
  await choose(page, name);
  await claim(page, ...labels);
}

test('acceptance 7: one unclaimed item disables Finalize with "1 item unclaimed"', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(server, ['Ana', 'Ben'], (ana) => ({
    lines: Array.from({ length: 40 }, (_, index) => ({
      label: `Dish ${index}`,
      total: 100_00,
      claims: index === 33 ? {} : { [ana]: 'share' },
    })),
  }));
  const ana = await openPhone(people[0], path);
  await expect(button(ana, 'Finalize')).toBeDisabled();
  await tap(ana, '1 item unclaimed');
  await expect(line(ana, 'Dish 33')).toBeInViewport({ ratio: 1 });
  await inspect(ana, 'bills-unclaimed');
  await tap(ana, 'Split the rest');
  await heldBy(ana, 'Dish 33', 'You and Ben');
  await tap(ana, 'Finalize');
  await tap(ana, 'Confirm shares');
  await seesShares(ana, people, ['₱3,950.00', '₱50.00']);
});

test('four people claim at once, one of them offline across a restart', async ({
  server,
  openPhone,
}) => {
  const dishes = {
    'Kare-kare': 400_00,
    Pancit: 250_00,
    Lumpia: 150_00,
    'Halo-halo': 200_00,
    Water: 0,
  };
  const { people, billId, path } = await setUpTable(
    server,
    ['Ana', 'Ben', 'Cai', 'Dee'],
    () => ({
      lines: Object.entries(dishes).map(([label, total]) => ({ label, total })),
      serviceCharge: 100_00,
    }),
  );
  const [ana, ben] = await Promise.all(
    people.slice(0, 2).map((person) => openPhone(person, path)),
  );
  const share = (person, ...lineIds) =>
    person.write(claimsDoc(billId, person.uid), {
      lines: Object.fromEntries(
        lineIds.map((id) => [id, writeClaim('share', 1)]),
      ),
    });
  await sees(ben, 'Pancit');
  await goOffline(ben);
  await Promise.all([
    claim(ana, 'Kare-kare'),
    // They arrive in order, so once Ana has the last she has them all.
    claim(ben, 'Halo-halo', 'Halo-halo', 'Pancit', 'Lumpia'),
    share(people[2], 'line-3', 'line-4'),
    share(people[3], 'line-4'),
  ]);
  await ben.reload();
  await sees(ben, '2 claims pending');
  await expect(ben.getByText(/^Pending · /)).toHaveCount(3);
  await expect(runningTotal(ben)).toHaveText('₱440.00');
  await inspect(ben, 'bills-claim-offline');
  await sees(ana, '2 items unclaimed');

  await goOnline(ben);
  await heldBy(ana, 'Pancit', 'Ben');
  await heldBy(ana, 'Lumpia', 'Ben');
  await heldBy(ana, 'Halo-halo', 'Cai');
  await heldBy(ben, 'Water', 'Cai and Dee');
  await expect(shown(ben, 'pending')).toHaveCount(0);
  await confirmShares(ana);
  for (const page of [ana, ben])
    await seesShares(page, people, ['₱440.00', '₱440.00', '₱220.00', '₱0.00']);
});

test('six beers, a cousin with no account, and a claim after the preview', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(
    server,
    ['Ana', 'Ben', LONG_NAME],
    (_ana, ben) => ({
      title: 'Despedida for Tita Baby at the usual place in Kapitolyo',
      guests: [{ name: 'Guest 1', hostId: ben }],
      lines: [
        { label: 'Pale Pilsen', qty: 6, total: 540_00 },
        { label: 'Crispy pata with atchara and extra sauce', total: 1200_00 },
        { label: 'Rice', total: 160_00 },
      ],
      serviceCharge: 190_00,
    }),
  );
  const [ana, ben] = await Promise.all(
    people.slice(0, 2).map((person) => openPhone(person, path)),
  );
  await sees(ben, 'Nobody yet');
  await inspect(ben, 'bills-claim-fresh');
  await claim(ana, 'Pale Pilsen');
  await tap(ana, 'Just 1: Pale Pilsen');
  await heldBy(ben, 'Pale Pilsen', 'Ana ×1');
  await claim(ben, 'Pale Pilsen');
  await sees(ben, '5 of 6');
  await inspect(ben, 'bills-claim-units');
  await tap(ben, 'Just 1: Pale Pilsen');
  for (const page of [ben, ana, ana]) await tap(page, 'More Pale Pilsen');
  await sees(ana, '1 left');

  await claimFor(ben, 'Guest 1', 'Pale Pilsen');
  await expect(button(ben, 'More Pale Pilsen')).toBeDisabled();
  await tap(ben, '0 of 3 done');
  await tap(ben, /^Guest 1 /);
  await field(ben, 'Guest’s name').fill('Jun');
  await ben.keyboard.press('Enter');
  await heldBy(ana, 'Pale Pilsen', 'You ×3, Ben ×2 and Jun');
  await tap(ben, 'Done');
  await choose(ben, 'You');
  await tap(ben, 'I’m done');

  await claim(ana, 'Crispy pata.*');
  await claimFor(ana, LONG_NAME, 'Crispy pata.*');
  await claimFor(ana, 'Everyone', 'Rice');
  await choose(ana, 'You');
  await inspect(ana, 'bills-claim-organizer');
  await tap(ana, '1 of 3 done');
  await expect(button(sheet(ana), /^Ben.*Done/)).toBeVisible();
  await inspect(ana, 'bills-progress');
  await tap(ana, 'Close');
  await expect(runningTotal(ben)).toHaveText('₱385.00');
  await inspect(ben, 'bills-claim');
  await runningTotal(ben).click();
  await sees(ben, 'Jun: Pale Pilsen');
  await inspect(ben, 'bills-breakdown');
  await tap(ben, 'Close');

  await tap(ana, 'Finalize');
  const bensShare = ana.getByTestId(`preview-${people[1].uid}`);
  await expect(bensShare).toHaveText('₱385.00');
  await expect(button(ana, 'Confirm shares')).toBeEnabled();
  await claim(ben, 'Crispy pata.*');
  await expect(runningTotal(ana)).toHaveText('₱781.00');
  await tap(ana, 'Confirm shares');
  await sees(ana, 'Claims changed after that preview');
  await expect(bensShare).toHaveText('₱825.00');
  await inspect(ana, 'bills-preview');
  await button(ana, 'Confirm shares').dblclick();
  await seesShares(ben, people, ['₱781.00', '₱825.00', '₱484.00']);
});

test('whoever is overruled is told, whatever a phone’s clock says, and a passer-by is no diner', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(server, ['Ana', 'Ben'], (ana) => ({
    dinerIds: [ana],
    lines: [
      { label: 'Sisig', total: 300_00 },
      { label: 'Pancit', total: 400_00 },
    ],
  }));
  const [ana, ben] = await Promise.all(
    people.map((person) => openPhone(person, path)),
  );
  await sees(ben, 'You are not on this bill');
  await claim(ben, 'Sisig');
  await sees(ana, '0 of 2 done');
  await claim(ben, 'Sisig');
  await expect(ana.getByRole('radio', { name: 'Ben' })).toHaveCount(0);
  await tap(ben, 'I was there');
  await sees(ana, '0 of 2 done');

  await goOffline(ben);
  await ben.clock.setSystemTime(Date.now() + 23 * HOUR);
  await claim(ben, 'Pancit');
  await claimFor(ana, 'Ben', 'Pancit', 'Pancit');
  await choose(ana, 'You');
  await goOnline(ben);
  await sees(ben, 'Ana changed this');
  await heldBy(ben, 'Pancit', 'Nobody yet');
  await inspect(ben, 'bills-overruled');
  await claim(ben, 'Pancit');
  await sees(ana, 'Ben changed this');

  await test.step('dropping out of a line just given to everyone holds', async () => {
    await claimFor(ana, 'Everyone', 'Sisig');
    await claimFor(ana, 'You', 'Sisig');
    await tap(ana, 'Finalize');
    await sees(ana, 'Ben pays alone for 2 whole dishes');
    await sees(ana, 'Ana has no claims.');
    await inspect(ana, 'bills-preview-warnings');
    await tap(ana, 'Confirm shares');
    await seesShares(ben, people, ['₱0.00', '₱700.00']);
  });
});

import { billDoc } from '@/lib/bills/refs';
import { sharesOf } from '@/lib/settle/refs';
import { DAY, MINUTE } from '@/lib/time';
import { drawReceipt } from '../support/receipts';
import {
  choose,
  claim,
  confirmShares,
  line,
  runningTotal,
  seesShares,
  setUpTable,
  sheet,
  tick,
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
import { scanPhoto } from './scan';

const LONG_NAME = 'Maria Concepcion Villanueva-Dimaculangan';
const everyone = (page, label) =>
  page.getByRole('switch', { name: `Everyone had ${label}` });
const heldBy = (page, label, holders) =>
  expect(line(page, label)).toHaveAccessibleName(
    new RegExp(`\\d, ${holders}$`.replaceAll(' ', '\\s')),
  );

async function claimFor(page, name, ...labels) {
  await tap(page, 'Claim for…');
  await tap(sheet(page), new RegExp(`^${name}`));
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
  await heldBy(ana, 'Dish 33', 'Split among all');
  await tap(ana, 'Finalize');
  await sees(ana, 'Ben has no claims.');
  await tap(ana, 'Confirm shares');
  await seesShares(ana, people, ['₱3,950.00', '₱50.00']);
});

test('R08: four people claim at once, one of them offline across a restart', async ({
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
  const { people, path } = await setUpTable(
    server,
    ['Ana', 'Ben', 'Cai', 'Dee'],
    () => ({
      lines: Object.entries(dishes).map(([label, total]) => ({ label, total })),
      serviceCharge: 100_00,
    }),
  );
  const pages = await Promise.all(
    people.map((person) => openPhone(person, path)),
  );
  const [ana, ben, cai, dee] = pages;
  await sees(ben, 'Pancit');
  await goOffline(ben);
  await Promise.all([
    claim(ana, 'Kare-kare'),
    claim(ben, 'Pancit', 'Lumpia', 'Halo-halo', 'Halo-halo'),
    claim(cai, 'Halo-halo', 'Water'),
    claim(dee, 'Water'),
  ]);
  await ben.reload();
  await sees(ben, '2 claims pending');
  await expect(ben.getByText('Pending', { exact: true })).toHaveCount(2);
  await expect(runningTotal(ben)).toHaveText('₱440.00');
  await inspect(ben, 'bills-claim-offline');
  await sees(ana, '2 items unclaimed');

  await goOnline(ben);
  for (const page of [ana, dee]) {
    await heldBy(page, 'Pancit', 'Ben');
    await heldBy(page, 'Lumpia', 'Ben');
    await heldBy(page, 'Halo-halo', 'Cai');
  }
  await heldBy(ben, 'Water', 'Cai and Dee');
  await expect(shown(ben, 'pending')).toHaveCount(0);
  await confirmShares(ana);
  for (const page of pages)
    await seesShares(page, people, ['₱440.00', '₱440.00', '₱220.00', '₱0.00']);
});

test('R02, R07: shared lines round once, and a double tap makes one set of shares', async ({
  server,
  openPhone,
}) => {
  const labels = ['Siomai', 'Hakaw', 'Siopao'];
  const { people, billId, path } = await setUpTable(
    server,
    ['Ana', 'Ben', 'Cai'],
    () => ({
      lines: labels.map((label) => ({ label, total: 100_00 })),
      serviceCharge: 30_00,
    }),
  );
  const ana = await openPhone(people[0], path);
  for (const label of labels) await everyone(ana, label).click();
  await heldBy(ana, 'Siopao', 'Everyone');
  await tap(ana, 'Finalize');
  await button(ana, 'Confirm shares').dblclick();
  await seesShares(ana, people, ['₱110.00', '₱110.00', '₱110.00']);
  expect(await server.store.count(sharesOf(billId))).toBe(3);
  await ana.goto('/');
  await expect(ana.getByTestId('owed-to-you')).toContainText('₱220.00');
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
  for (const page of [ana, ana, ana, ben, ben])
    await tap(page, 'More Pale Pilsen');
  await sees(ana, '1 left');

  await claimFor(ben, 'Guest 1');
  await tap(ben, 'More Pale Pilsen');
  await expect(button(ben, 'More Pale Pilsen')).toBeDisabled();
  await tap(ben, 'Name this guest');
  await field(ben, 'Guest’s name').fill('Jun');
  await tap(ben, 'Done');
  await heldBy(ana, 'Pale Pilsen', 'You ×3, Ben ×2 and Jun ×1');
  await inspect(ben, 'bills-claim-for-guest');
  await tap(ben, 'Back to me');
  await tap(ben, 'I’m done');

  await claim(ana, 'Crispy pata.*');
  await claimFor(ana, 'Maria', 'Crispy pata.*');
  await tap(ana, 'Back to me');
  await inspect(ana, 'bills-claim-organizer');
  await everyone(ana, 'Rice').click();
  await tap(ana, '1 of 3 done');
  await expect(button(sheet(ana), /^Ben.*Done/)).toBeVisible();
  await inspect(ana, 'bills-progress');
  await tap(ana, 'Close');
  await expect(runningTotal(ben)).toHaveText('₱385.00');
  await inspect(ben, 'bills-claim');
  await runningTotal(ben).click();
  await sees(ben, 'Covering Jun');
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
  await tap(ana, 'Confirm shares');
  await seesShares(ben, people, ['₱781.00', '₱825.00', '₱484.00']);
});

for (const [skew, by] of Object.entries({
  ahead: 30 * MINUTE,
  behind: -365 * DAY,
}))
  test(`the later word wins, offline too, with a diner's clock ${skew}`, async ({
    server,
    openPhone,
  }) => {
    const { people, billId, path } = await setUpTable(
      server,
      ['Ana', 'Ben'],
      () => ({
        lines: [
          { label: 'Sisig', total: 300_00 },
          { label: 'Beer', qty: 4, total: 400_00 },
          { label: 'Rice', qty: 4, total: 200_00 },
        ],
      }),
    );
    const [ana, ben] = await Promise.all([
      openPhone(people[0], path),
      openPhone(people[1]),
    ]);
    await ben.clock.setSystemTime(Date.now() + by);
    const clockRead = ben.waitForResponse((response) =>
      response.request().postData()?.includes('readClock'),
    );
    await ben.goto(path);
    await clockRead;

    await claim(ben, 'Sisig');
    await heldBy(ana, 'Sisig', 'Ben');
    await claimFor(ana, 'Ben', 'Sisig');
    await tap(ana, 'Back to me');
    await heldBy(ben, 'Sisig', 'Nobody yet');
    await claim(ben, 'Sisig');
    await heldBy(ana, 'Sisig', 'Ben');

    await goOffline(ben);
    await tap(ben, 'More Beer');
    for (const label of ['Beer', 'Rice']) await everyone(ana, label).click();
    await expect
      .poll(async () => (await server.store.get(billDoc(billId))).rulings)
      .toHaveLength(3);
    // A phone's idea of the server's time lags by the trip of one reply.
    await ben.clock.fastForward(MINUTE);
    await tap(ben, 'More Rice');
    await goOnline(ben);
    await heldBy(ana, 'Rice', 'You and Ben ×1');
    await heldBy(ana, 'Beer', 'You and Ben');

    await test.step('dropping out of a line just given to everyone holds', async () => {
      await everyone(ana, 'Sisig').click();
      await claim(ana, 'Sisig');
      await confirmShares(ana);
      await seesShares(ben, people, ['₱350.00', '₱550.00']);
    });
  });

test('a member who claims becomes a diner, and can then see the photo', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(server, ['Ana', 'Ben'], (ana) => ({
    dinerIds: [ana],
  }));
  const photo = await drawReceipt({
    items: [{ label: 'Sisig', qty: 1, total: 380_00 }],
  });
  const ana = await openPhone(people[0], path);
  await tap(ana, 'Scan receipt');
  await scanPhoto(ana, photo);
  await tap(ana, 'Start claiming');
  const ben = await openPhone(people[1], path);
  await sees(ben, 'Claim a line to join');
  await expect(button(ben, 'Receipt')).toHaveCount(0);
  await claim(ben, 'Sisig');
  await tap(ben, 'Receipt');
  await expect(button(ben, 'Zoom in')).toBeVisible();
  await inspect(ben, 'bills-photo');
});

test('who pays: a senior, covering, and siblings who pay for everyone', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(
    server,
    ['Ana', 'Ben', 'Cai', 'Dee', 'Nanay', LONG_NAME],
    () => ({
      mode: 'equal',
      total: 6000_00,
    }),
  );
  const ana = await openPhone(people[0], path);
  const shares = (...amounts) =>
    expect(ana.getByTestId(/^preview-/)).toHaveText(amounts);
  await tap(ana, /^Who pays/);
  await choose(ana, 'Senior, PWD');
  await tap(ana, 'Add a senior or PWD discount');
  await field(ana, 'Amount').fill('280');
  await inspect(ana, 'bills-discount');
  await tap(ana, 'Done');
  await tap(ana, 'Save');
  await tap(ana, 'Choose');
  await tick(ana, /₱280.00/, 'Nanay');
  await inspect(ana, 'bills-who-pays-senior');

  await choose(ana, 'Covering');
  await tick(ana, 'Ana pays for', LONG_NAME);
  await shares('₱2,000.00', '₱1,000.00', '₱1,000.00', '₱1,000.00', '₱720.00');
  await inspect(ana, 'bills-who-pays-covering');
  await tick(ana, 'Who covers', LONG_NAME);
  await tick(ana, /pays for/, 'Ana');
  await sees(ana, 'in a circle');

  await choose(ana, 'Treats');
  await tap(ana, 'Treat all but a few');
  await sees(ana, 'Nobody is left to pay');
  for (const sibling of ['Ana', 'Ben', 'Cai', 'Dee'])
    await tick(ana, 'Who is treated', sibling);
  await sees(sheet(ana), `Nanay and ${LONG_NAME} are treated.`);
  await inspect(ana, 'bills-who-pays-treats');
  await tap(ana, 'Done');
  await confirmShares(ana);
  await seesShares(ana, people, [...Array(4).fill('₱1,430.00'), '₱0.00']);
});

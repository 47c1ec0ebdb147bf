import { DAY } from '@/lib/time';
import { setUpVote } from '../support/plans';
import { claim, runningTotal, setUpTable } from './bills';
import { expect, goOffline, sees, tap, test } from './phones';

test('a plan and a bill seen only on Home take a vote and a claim offline', async ({
  server,
  openPhone,
}) => {
  const { people, groupId } = await setUpTable(server, ['Ana', 'Ben'], () => ({
    lines: [{ label: 'Sisig', total: 300_00 }],
  }));
  await setUpVote(server, people[0], groupId, {
    places: ['Manam'],
    dates: [Date.now() + 7 * DAY],
  });
  const ben = await openPhone(people[1]);
  for (const collection of ['ballots', 'claims'])
    await expect
      .poll(() => ben.evaluate(() => Object.keys(localStorage).join()))
      .toContain(`/${collection}"`);
  await goOffline(ben);
  await ben.reload();

  await tap(ben, /Vote now/);
  await ben.getByTestId(/^option-/).check();
  await sees(ben, 'Your answer is saved on this phone');
  await tap(ben, 'Back');
  await tap(ben, /Claiming/);
  await claim(ben, 'Sisig');
  await expect(runningTotal(ben)).toHaveText('₱300.00');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { remindDebtors } from '@/functions/ledger/reminders';
import { deliverDue } from '@/functions/notices/deliver';
import { sweep } from '@/functions/sweep';
import { DAY, formatManila, fromManila, HOUR } from '@/lib/time';
import { takeStep, takeStepWith } from '../../support/ledger';
import { setUpPeople } from './table';

test('reminders go by person: after 3 days, then weekly, 3 at most, and never at night', async (t) => {
  const { server, ana, ben, cai, lunch } = await setUpPeople(t);
  server.advance(fromManila('2027-02-01T23:00') - server.clock.now());
  await lunch([ana, ben, cai], 900_00);
  await lunch([ben, ana], 200_00);
  await takeStep(server, cai, 'disputeDebt', await lunch([ben, cai], 200_00));
  await takeStepWith(server, ana, 'stopReminders', cai);
  server.advance(DAY);
  await lunch([ana, ben, cai], 600_00);

  const reminders = [];
  // At 08:00 and at 23:00 on each day.
  for (let sweeps = 0; sweeps < 60; sweeps++) {
    server.advance((sweeps % 2 ? 15 : 9) * HOUR);
    await remindDebtors(server, server.clock.now());
    await deliverDue(server, server.clock.now());
    for (const { userId, title, body } of server.pushes.splice(0))
      if (title.includes('still owe'))
        reminders.push([
          formatManila(server.clock.now(), 'd MMM HH:mm'),
          userId,
          title,
          body.split(':')[0],
        ]);
  }
  assert.deepEqual(
    reminders,
    ['5', '12', '19'].map((day) => [
      `${day} Feb 08:00`,
      ben.uid,
      'You still owe Ana ₱400.00',
      '3 bills in Office',
    ]),
  );
});

test('a new bill waits for the weekly reminder, which the one owed can stop and resume', async (t) => {
  const { server, ana, ben, lunch } = await setUpPeople(t);
  async function remindedAfter(days) {
    server.advance(days * DAY);
    await Promise.all([sweep(server), sweep(server)]);
    return server.pushes
      .splice(0)
      .filter(({ title }) => title.includes('still owe')).length;
  }
  await lunch([ana, ben], 200_00);
  assert.equal(await remindedAfter(3), 1);
  await lunch([ana, ben], 200_00);
  assert.deepEqual([await remindedAfter(3), await remindedAfter(4)], [0, 1]);

  await takeStepWith(server, ana, 'stopReminders', ben);
  assert.equal(await remindedAfter(14), 0);
  await takeStepWith(server, ana, 'resumeReminders', ben);
  assert.deepEqual([await remindedAfter(1), await remindedAfter(1)], [1, 0]);

  // A bill made while they are stopped still has all three afterwards.
  await takeStepWith(server, ana, 'stopReminders', ben);
  await lunch([ana, ben], 200_00);
  for (const days of [7, 7, 7]) assert.equal(await remindedAfter(days), 0);
  await takeStepWith(server, ana, 'resumeReminders', ben);
  for (const sent of [1, 1, 1, 0]) assert.equal(await remindedAfter(7), sent);
});

import '@/dev/stack/noMetadata';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUNDLED_PLACES } from '@/functions/places/bundled';
import { importPlaces } from '@/functions/places/importPlaces';
import { sweep } from '@/functions/sweep';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { createActors } from '../../support/actors';
import { noticesTo, setUpVote } from '../../support/plans';
import { verify } from '../../support/reviews';
import { setUpEatenMeal, setUpMeal } from './meal';

test('check-in is judged by place and time, and stores no position', async (t) => {
  const { server, ben, cai, stranger, atTheDoor, attendance, post } =
    await setUpMeal(t);
  await assert.rejects(ben.send('checkIn', atTheDoor), /Check-in opens/);
  server.advance(DAY - 30 * MINUTE);
  await assert.rejects(
    ben.send('checkIn', { ...atTheDoor, lat: atTheDoor.lat + 0.002 }),
    /22\d m from/,
  );
  await assert.rejects(stranger.send('checkIn', atTheDoor), {
    code: 'permission-denied',
  });
  assert.deepEqual(await attendance(), {});

  await ben.send('checkIn', { ...atTheDoor, lat: atTheDoor.lat + 0.0017 });
  assert.deepEqual(await attendance(), {
    [ben.uid]: { verifiedBy: 'checkin', at: server.clock.now() },
  });
  await assert.rejects(post(ben), /once the meal has started/);
  server.advance(3 * HOUR + 31 * MINUTE);
  await assert.rejects(cai.send('checkIn', atTheDoor), /closed/);
  await assert.rejects(post(cai), /Only verified diners/);
  await assert.rejects(post(stranger), { code: 'permission-denied' });
  assert.ok(await post(ben));
});

test('asking tells the organizer once, and only their word verifies', async (t) => {
  const { server, ana, ben, cai, stranger, key, post } = await setUpMeal(t);
  await assert.rejects(ben.send('askToVerify', key), /30 minutes before/);
  await assert.rejects(verify(ana, key, ben), /30 minutes before/);
  server.advance(2 * DAY);
  await sweep(server);
  await Promise.all([
    ben.send('askToVerify', key),
    ben.send('askToVerify', key),
  ]);
  assert.deepEqual(await noticesTo(server, ana, 'Who was'), ['Who was there?']);
  await assert.rejects(post(ben), /Only verified diners/);
  await assert.rejects(stranger.send('askToVerify', key), {
    code: 'permission-denied',
  });
  for (const other of [ben, cai, stranger])
    await assert.rejects(verify(other, key, ben), {
      code: 'permission-denied',
    });
  await assert.rejects(verify(ana, key, stranger), /no longer in this group/);

  await verify(ana, key, ben, ben);
  await ben.send('askToVerify', key);
  assert.equal((await noticesTo(server, ben, 'You are a verified')).length, 1);
  assert.ok(await post(ben));
});

test('when the organizer of a past meal has left, their successor is asked, and verifies', async (t) => {
  const { server, ana, ben, cai, key, attendance } = await setUpMeal(t);
  server.advance(2 * DAY);
  await sweep(server);
  await ana.send('leaveGroup', { groupId: key.groupId });

  await cai.send('askToVerify', key);
  assert.deepEqual(await noticesTo(server, ana, 'Who was'), []);
  assert.deepEqual(await noticesTo(server, ben, 'Who was'), ['Who was there?']);
  await ben.send('markAttendance', {
    ...key,
    memberId: cai.uid,
    attended: true,
  });
  assert.equal((await attendance())[cai.uid].verifiedBy, 'organizer');
});

test('the organizer can take back their own mark, but not a check-in or a review', async (t) => {
  const { server, ana, ben, cai, dee, key, atTheDoor, post } =
    await setUpMeal(t);
  const unmark = ({ uid }) =>
    ana.send('markAttendance', { ...key, memberId: uid, attended: false });
  server.advance(DAY);
  await ben.send('checkIn', atTheDoor);
  await verify(ana, key, ben, cai, dee);
  await post(cai);
  await assert.rejects(unmark(ben), /checked in/);
  await assert.rejects(unmark(cai), /already reviewed/);
  await unmark(dee);
  await assert.rejects(post(dee), /Only verified diners/);
});

test('a cancelled plan, an undecided one and an unlisted place take no check-in', async (t) => {
  const { server, ana, ben, key, atTheDoor } = await setUpMeal(t);
  const other = await setUpVote(server, ana, key.groupId, {
    places: ["Lola's"],
    dates: [server.clock.now() + DAY],
  });
  const checkInThere = () =>
    ben.send('checkIn', { ...atTheDoor, ...other.key });
  await assert.rejects(checkInThere(), /not decided/);
  await ana.send('pickOption', {
    ...other.key,
    optionId: other.options[0].id,
    revision: (await other.read()).revision,
  });
  await ana.send('cancelPlan', key);
  server.advance(DAY);
  await assert.rejects(checkInThere(), /not in our catalogue/);
  await assert.rejects(ben.send('checkIn', atTheDoor), /cancelled/);
});

test('a table of twelve checks in at once, and reviews at once', async (t) => {
  const { server, diners, invite, atTheDoor, post, summary } =
    await setUpMeal(t);
  const friends = await createActors(server, ...'EFGHIJKL');
  for (const friend of friends)
    await friend.send('joinGroup', { invite: invite.token });
  const table = [...diners, ...friends];
  server.advance(DAY);
  await Promise.all(table.map((diner) => diner.send('checkIn', atTheDoor)));
  await Promise.all(table.map((diner) => post(diner)));
  const { count, stars } = await summary();
  assert.deepEqual(
    [count, stars],
    [12, { food: 60, ambience: 48, service: 36 }],
  );
});

test('moved to a chain at a mall, a meal takes check-ins across that mall, and a review of its own', async (t) => {
  const { server, ana, ben, key, post } = await setUpEatenMeal(t);
  await post(ben);
  const restaurantId = 'chain-mesa';
  await importPlaces(
    server,
    BUNDLED_PLACES.filter(({ id }) => id === restaurantId),
  );
  const moveTo = (place) =>
    ana.send('changeOuting', { ...key, revision: 1, place });
  await assert.rejects(moveTo({ restaurantId }), /which branch of Mesa/);
  await moveTo({ restaurantId, landmarkId: 'sm-megamall' });

  const northOfMegamall = (metres) => ({
    ...key,
    lat: 14.5847 + metres / 110_600,
    lng: 121.0567,
  });
  await assert.rejects(ben.send('checkIn', northOfMegamall(600)), /m from/);
  await ben.send('checkIn', northOfMegamall(280));
  await ana.send('cancelPlan', key);
  assert.ok(await post(ben));
  await assert.rejects(post(ben), /already reviewed/);
});

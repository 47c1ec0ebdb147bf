import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { connectUnderRules } from '@/dev/firestoreAs';
import { finishDeletions } from '@/functions/account/deletion';
import { deletionDoc } from '@/functions/account/refs';
import { spreadName } from '@/functions/account/spreadName';
import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { sweep } from '@/functions/sweep';
import { userDoc } from '@/lib/account/refs';
import { billDoc } from '@/lib/bills/refs';
import { groupDoc } from '@/lib/groups/refs';
import { inboxOf } from '@/lib/notices/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { restaurantDoc } from '@/lib/places/refs';
import { planDoc } from '@/lib/plans/refs';
import { reviewsBy } from '@/lib/reviews/refs';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { isAllowed } from '../../rules/world';
import { everyDocument, setUpDinner } from '../../support/account';
import { createActors } from '../../support/actors';
import { finalize, setUpBill } from '../../support/bills';
import { readInviteOf, setUpGroup } from '../../support/groups';
import { newDevice } from '../../support/guests';
import { lineOn, linesOn, takeStep } from '../../support/ledger';
import { setUpOuting } from '../../support/plans';
import { createTestServer } from '../../support/testServer';

const NAME = 'Anastacia Quisumbing';
const CONFIRMED = { confirmed: true };

async function setUp(t) {
  const server = createTestServer(t);
  const [ana, ben, cai] = await createActors(server, NAME, 'Ben', 'Cai');
  await ana.write(userDoc(ana.uid), {
    phone: '+639171234567',
    payment: { gcash: '+639171234567', accountName: NAME },
  });
  const dinner = await setUpDinner(server, [ana, ben, cai]);
  return { server, ana, ben, cai, ...dinner };
}

async function payAndBeTakenOff(server, diner, payer) {
  const { groupId, billId } = await setUpDinner(server, [payer, diner]);
  const dinerId = diner.uid;
  await takeStep(server, diner, 'markPaid', billId);
  const { revision } = await server.store.get(billDoc(billId));
  await payer.send('reopenBill', { billId, revision });
  const changes = [{ kind: 'removeDiner', dinerId }];
  await payer.send('changeBill', { billId, changes });
  await payer.send('removeMember', { groupId, memberId: dinerId });
}

/** Leaves Ana's details in every place that the product can put them. */
async function liveALittle({ server, ana, ben, cai, groupId }) {
  const create = { width: 64, height: 64, channels: 3, background: 'orange' };
  const photo = (await sharp({ create }).jpeg().toBuffer()).toString('base64');
  await ana.send('sendSignInCode', { email: ana.email });
  await ana.send('setPaymentQr', { photo });
  await ana.send('createDownload', { name: `${NAME}.jpeg`, file: photo });

  const outing = async (startsAt) => {
    const { key, optionId } = await setUpOuting(server, ana, groupId, {
      startsAt: server.clock.now() + startsAt,
    });
    const yes = { status: 'yes', guests: 1, optionId };
    await ana.write(rsvpDoc(key, ana.uid), yes);
    return key;
  };
  const [past, coming] = [await outing(DAY), await outing(9 * DAY)];
  await setBookingRequests(server, 'helm', 'tables@example.com');
  await ana.send('requestBooking', { ...coming, partySize: 3, note: '' });

  server.advance(DAY + HOUR);
  for (const [diner, stars] of [
    [ben, 5],
    [ana, 1],
  ]) {
    const { lat, lng } = await server.store.get(restaurantDoc('helm'));
    await diner.send('checkIn', { ...past, lat, lng });
    const { photoId } = await diner.send('addReviewPhoto', { photo });
    const ratings = { food: stars, ambience: stars, service: stars };
    const opinion = { ...ratings, text: '', diets: [], photoIds: [photoId] };
    await diner.send('postReview', { ...past, opinion });
  }
  const [review] = await server.store.list(reviewsBy(ana.uid));
  await cai.send('reportReview', { reviewId: review.id, reason: 'spam' });
  await ana.send('addReviewPhoto', { photo });

  const draft = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    planId: past.planId,
    dinerIds: [ana.uid, ben.uid],
    lines: [{ label: 'Sisig', total: 380_00, claims: { [ana.uid]: 'share' } }],
  });
  const left = await setUpDinner(server, [ben, ana]);
  await ana.send('leaveGroup', { groupId: left.groupId });
  await payAndBeTakenOff(server, ana, cai);
  const alone = await setUpGroup(server, [ana]);
  server.advance(3 * HOUR);
  await sweep(server);
  return { coming, draft, alone };
}

async function pathsNaming(server, { email }) {
  const details = new RegExp(
    `${NAME.replace(' ', '|')}|${email}|917 ?123 ?4567`,
    'i',
  );
  return Object.entries(await everyDocument(server))
    .filter((entry) => details.test(JSON.stringify(entry)))
    .map(([path]) => path);
}

test('deleting an account leaves no name, email or phone anywhere, and passes on its roles', async (t) => {
  const world = await setUp(t);
  const { server, ana, ben, cai, groupId } = world;
  const { store } = server;
  const { coming, draft, alone } = await liveALittle(world);
  const roots = (await pathsNaming(server, ana)).map((p) => p.split('/')[0]);
  for (const root of ['users', 'groups', 'bills', 'reviews'])
    assert.ok(roots.includes(root), `the scan finds her in ${root}`);

  await ana.send('deleteAccount', CONFIRMED);

  assert.deepEqual(await pathsNaming(server, ana), []);
  await assert.rejects(server.auth.getUser(ana.uid), /no user record/i);
  const paths = Object.keys(await everyDocument(server));
  const stillHers = paths.filter((path) => path.includes(ana.uid));
  assert.deepEqual(stillHers.map((path) => path.split('/').at(-2)).sort(), [
    'claims',
    'deletions',
  ]);
  const [kept] = await store.list(reviewsBy(ben.uid));
  const photos = paths.filter((path) => path.includes('/photos/'));
  assert.deepEqual(
    photos.map((path) => path.split('/photos/')[0]),
    [`reviews/${kept.id}`, `reviews/${kept.id}`],
  );
  const { reviews } = await store.get(restaurantDoc('helm'));
  assert.deepEqual([reviews.count, reviews.stars.food], [1, 5]);

  const group = await store.get(groupDoc(groupId));
  assert.deepEqual(group.memberIds, [ben.uid, cai.uid]);
  assert.equal(group.members[ben.uid].role, 'organizer');
  assert.equal((await store.get(planDoc(coming))).organizerId, ben.uid);
  assert.equal((await store.get(billDoc(draft.billId))).organizerId, ben.uid);
  assert.equal(await store.get(groupDoc(alone.groupId)), null);
});

test('after the payer deletes their account, the bill adds up and can still be paid', async (t) => {
  const { server, ana, ben, billId } = await setUp(t);
  const { store } = server;
  await ana.send('deleteAccount', CONFIRMED);
  await takeStep(server, ben, 'markPaid', billId);

  const bill = await store.get(billDoc(billId));
  assert.deepEqual(
    [bill.paidBy[0].seatId, bill.seats[0].name],
    [ana.uid, 'former member'],
  );
  assert.deepEqual(
    (await linesOn(server, billId)).map(({ seat, share, status }) => [
      seat.name,
      share,
      status,
    ]),
    [
      ['former member', 600_00, 'payer'],
      ['Ben', 600_00, 'settled'],
      ['Cai', 600_00, 'owes'],
    ],
  );
  assert.deepEqual(await pathsNaming(server, ana), []);
});

test('a guest’s erased name leaves the notices of their earlier browsers, and of before they signed in', async (t) => {
  const server = createTestServer(t);
  const [ben, account] = await createActors(server, 'Ben', NAME);
  const { groupId } = await setUpGroup(server, [ben]);
  const { token: invite } = await readInviteOf(server, groupId);
  const [lost, found, third] = [1, 2, 3].map(() => newDevice(server, NAME));
  const inboxNames = async () =>
    JSON.stringify(await server.store.list(inboxOf(ben.uid, 20))).includes(
      NAME,
    );

  await lost.join({ invite });
  const [{ id: seatId }] = (await server.store.get(groupDoc(groupId))).guests;
  const { requestId } = await found.join({ invite, seatId });
  await ben.send('answerSeatRequest', {
    seatRequestId: requestId,
    agree: true,
  });
  assert.equal(await inboxNames(), true);
  await found.send('erasePass', CONFIRMED);
  assert.equal(await inboxNames(), false);

  await third.join({ invite });
  await account.send('keepPass', { key: third.key });
  assert.equal(await inboxNames(), true);
  await account.send('deleteAccount', CONFIRMED);
  assert.equal(await inboxNames(), false);
});

test('a bill goes with the last account that could open it', async (t) => {
  const { server, ana, ben, cai, groupId, billId } = await setUp(t);
  await cai.send('leaveGroup', { groupId });
  for (const { send } of [ana, ben]) await send('deleteAccount', CONFIRMED);
  assert.equal((await lineOn(server, billId, cai.uid)).toPay, 600_00);

  await cai.send('deleteAccount', CONFIRMED);
  const paths = Object.keys(await everyDocument(server));
  assert.deepEqual(
    paths.filter((path) => /^(bills|debts)\//.test(path)),
    [],
  );
});

test('a deletion that is cut off after each of its writes is finished by the sweep', async (t) => {
  const { server, ana } = await setUp(t);
  const { transact } = server.store;
  const cutPoints = new Set();
  let isCut = false;
  t.mock.method(server.store, 'transact', async (work) => {
    if (isCut) throw new Error('Cut off.');
    const paths = [];
    const noting =
      (write) =>
      (ref, ...data) => {
        paths.push(ref.path);
        return write(ref, ...data);
      };
    const result = await transact((tx) =>
      work({
        ...tx,
        set: noting(tx.set),
        update: noting(tx.update),
        delete: noting(tx.delete),
      }),
    );
    isCut ||= paths.length > 0 && !cutPoints.has(paths.join());
    cutPoints.add(paths.join());
    return result;
  });

  await ana.send('deleteAccount', CONFIRMED);
  let restarts = 0;
  while ((await server.store.get(deletionDoc(ana.uid))).dueAt !== null) {
    assert.ok(++restarts < 30);
    isCut = false;
    await finishDeletions(server, server.advance(5 * MINUTE));
  }
  assert.ok(restarts > 4);
  assert.deepEqual(await pathsNaming(server, ana), []);
});

test('a bill finalized in the middle of a deletion keeps no name', async (t) => {
  const { server, ana, ben, groupId } = await setUp(t);
  const { billId } = await setUpBill(server, ben, groupId, {
    mode: 'equal',
    total: 500_00,
    dinerIds: [ana.uid, ben.uid],
  });
  const { deleteTree } = server.store;
  async function thenFinalize(ref) {
    await deleteTree(ref);
    await finalize(server, ben, billId);
  }
  t.mock.method(server.store, 'deleteTree', thenFinalize, { times: 1 });

  await ana.send('deleteAccount', CONFIRMED);

  const { seat, toPay } = await lineOn(server, billId, ana.uid);
  assert.deepEqual([seat.name, toPay], ['former member', 250_00]);
  assert.deepEqual(await pathsNaming(server, ana), []);
});

test('a deleted account’s token can repeat the deletion, and do nothing else', async (t) => {
  const { server, ana, groupId } = await setUp(t);
  const invite = await readInviteOf(server, groupId);
  await assert.rejects(ana.send('deleteAccount', {}), /did not understand/);
  await Promise.all([1, 2].map(() => ana.send('deleteAccount', CONFIRMED)));
  const before = await everyDocument(server);

  await ana.send('deleteAccount', CONFIRMED);
  await spreadName(server, ana.uid);
  for (const [name, input] of [
    ['joinGroup', { invite: invite.token }],
    ['createGroup', { name: 'Ghosts', type: 'friends' }],
    ['setPaymentQr', { photo: null }],
  ])
    await assert.rejects(ana.send(name, input), /has been deleted/);
  assert.deepEqual(await everyDocument(server), before);
});

test('the rules let a deleted account’s token read only what any account can', async (t) => {
  const world = await setUp(t);
  const { server, ana, billId } = world;
  await liveALittle(world);
  const { phone, close } = await connectUnderRules(server.projectId, ana.uid);
  t.after(close);
  const canRead = (path) =>
    isAllowed(phone.doc(path).get({ source: 'server' }));
  assert.equal(await canRead(billDoc(billId).path), true);

  await ana.send('deleteAccount', CONFIRMED);
  const paths = Object.keys(await everyDocument(server)).filter(
    (path) => !/^(restaurants|reviews)\//.test(path),
  );
  await Promise.all(
    paths.map(async (path) => assert.equal(await canRead(path), false, path)),
  );
});

test('a new name replaces the old one everywhere, even if it changes again midway', async (t) => {
  const world = await setUp(t);
  const { server, ana, groupId, billId } = world;
  const { store } = server;
  await liveALittle(world);
  await ana.write(userDoc(ana.uid), { displayName: 'Annie' });
  const { list } = store;
  async function renameAgain(ref) {
    await ana.write(userDoc(ana.uid), { displayName: 'Tasya' });
    return list(ref);
  }
  t.mock.method(store, 'list', renameAgain, { times: 1 });

  await spreadName(server, ana.uid);

  const { members } = await store.get(groupDoc(groupId));
  const [review] = await store.list(reviewsBy(ana.uid));
  const bill = await store.get(billDoc(billId));
  assert.deepEqual(
    [members[ana.uid].name, bill.seats[0].name, review.authorName],
    ['Tasya', 'Tasya', 'Tasya'],
  );
  // Her GCash account name is hers to edit, and a notice or a file keeps the name that she had.
  const stale = (await pathsNaming(server, ana)).filter(
    (path) => !/^(users|deliveries|downloads)/.test(path),
  );
  assert.deepEqual(stale, []);
});

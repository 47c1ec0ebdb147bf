import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { loadCatalogue } from '@/functions/places/loadCatalogue';
import { receiptOf } from '@/lib/bills/receipt';
import { billDoc } from '@/lib/bills/refs';
import { addMembers } from '@/lib/bills/start';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { MINUTE } from '@/lib/time';
import { previewOf, setUpBill } from './bills';
import { readInviteOf } from './groups';
import { newDevice } from './guests';
import {
  lineOn,
  reopen,
  settleGroupInput,
  setUpFinalBill,
  stepInput,
} from './ledger';
import { drawReceipt } from './receipts';

const RESTAURANT = 'locavore';
const GUEST = 'guest-1';
const FOR_ANYONE = { forAnyone: true };

async function gather({ server, step, people }) {
  const [ana, ben] = people;
  const { groupId } = await step(
    ana,
    'createGroup',
    { name: 'Office', type: 'office' },
    FOR_ANYONE,
  );
  const invite = await readInviteOf(server, groupId);
  await step(ben, 'previewLink', { invite: invite.token }, FOR_ANYONE);
  await step(ben, 'previewCode', { invite: invite.code }, FOR_ANYONE);
  for (const person of people.slice(2))
    await person.send('joinGroup', { invite: invite.token });
  await step(ben, 'joinGroup', { invite: invite.token }, FOR_ANYONE);
  await step(
    ana,
    'editGroup',
    { groupId, name: 'Lunch crew', type: 'friends' },
    { not: ben },
  );
  await step(ana, 'regenerateInvite', { groupId }, { not: ben });
  return groupId;
}

async function decide({ server, step, people }, groupId) {
  const [ana, ben, cai] = people;
  const soon = (minutes) => server.clock.now() + minutes * MINUTE;
  await step(ben, 'searchPlaces', { text: 'filipino in bgc' }, FOR_ANYONE);
  await step(
    ben,
    'findLocations',
    { text: 'moa', chainId: 'chain-vikings' },
    FOR_ANYONE,
  );
  const key = {
    groupId,
    ...(await step(ben, 'createPlan', { groupId, title: 'Dinner' })),
  };
  const atRevision = async () => ({
    ...key,
    revision: (await server.store.get(planDoc(key))).revision,
  });
  await step(ben, 'handOverPlan', { ...key, memberId: ana.uid }, { not: cai });
  await step(ana, 'rewordPlan', { ...key, note: 'Bring cash' }, { not: ben });
  await ben.send('proposePlace', {
    ...key,
    place: { restaurantId: RESTAURANT },
  });
  await step(ben, 'proposePlace', { ...key, place: { name: "Lola's" } });
  await step(ben, 'proposeDate', { ...key, startsAt: soon(25) });
  const [{ id: optionId }, spare] = pairingsOf(
    await server.store.get(planDoc(key)),
  );
  await step(
    ben,
    'removeProposal',
    { ...key, proposalId: spare.restaurant.id },
    { not: cai },
  );
  await step(
    ana,
    'setDeadline',
    { ...key, voteDeadline: soon(20) },
    { not: ben },
  );
  await step(ana, 'remindVoters', key);
  await server.store.transact(async (tx) =>
    people.forEach(({ uid }) =>
      tx.set(ballotDoc(key, uid), { votes: { [optionId]: true }, at: 1 }),
    ),
  );
  await step(
    ana,
    'pickOption',
    { ...(await atRevision()), optionId },
    { not: ben },
  );
  await step(
    ana,
    'reopenVoting',
    { ...(await atRevision()), voteDeadline: soon(20) },
    { not: ben },
  );
  await step(ana, 'closeVoting', await atRevision(), { not: ben });
  await step(
    ana,
    'changeOuting',
    { ...(await atRevision()), startsAt: soon(24) },
    { not: ben },
  );
  return key;
}

async function book({ server, step, people: [ana, ben] }, key) {
  const party = { ...key, partySize: 8, note: '' };
  await step(ana, 'remindRsvps', key);
  await step(ana, 'addNamedGuest', { ...key, name: 'Tita' }, { not: ben });
  const [guest] = (await server.store.get(planDoc(key))).namedGuests;
  for (const name of ['confirmNamedGuest', 'removeNamedGuest'])
    await step(ana, name, { ...key, guestId: guest.id }, { not: ben });
  await setBookingRequests(server, RESTAURANT, 'tables@restaurant.example');
  await step(ana, 'requestBooking', party, { not: ben });
  await step(ana, 'changeBooking', { ...party, partySize: 9 }, { not: ben });
  await step(ana, 'withdrawBooking', key, { not: ben });
  await setBookingRequests(server, RESTAURANT, null);
  await step(ana, 'markBooked', party, { not: ben });
}

async function split({ server, step, people, lines, photo }, key) {
  const [ana, ben] = people;
  const changes = [
    ...addMembers(people.map(({ uid }) => uid)),
    { kind: 'addGuest', dinerId: `new_${GUEST}`, name: 'Tita', hostId: null },
  ];
  const draft = {
    ...key,
    title: 'Dinner',
    mode: 'itemized',
    total: 1_00,
    final: false,
    changes,
  };
  await step(ana, 'deleteBill', await ana.send('createBill', draft), {
    not: ben,
  });
  const { billId } = await step(ana, 'createBill', draft);
  const read = () => server.store.get(billDoc(billId));
  await step(ana, 'wakeScanner', {}, FOR_ANYONE);
  const photos = [photo];
  const { scanId } = await step(ana, 'scanReceipt', { photos }, FOR_ANYONE);
  await step(ana, 'applyScan', { billId, scanId }, { not: ben });
  const base = receiptOf(await read());
  await step(
    ana,
    'saveReceipt',
    {
      billId,
      base,
      mine: { ...base, lines, printedSubtotal: null, amountDue: null },
    },
    { not: ben },
  );
  await step(ben, 'readClock', {}, FOR_ANYONE);
  await step(
    ben,
    'createDownload',
    { name: 'a.csv', file: 'YQ==' },
    FOR_ANYONE,
  );
  await step(ana, 'remindClaims', { billId });
  await step(
    ana,
    'changeBill',
    {
      billId,
      changes: lines.map(({ id }) => ({
        kind: 'everyone',
        lineIds: [id],
        on: true,
      })),
    },
    { not: ben },
  );
  await step(ana, 'finalizeBill', await previewOf(server, billId), {
    not: ben,
  });
  return billId;
}

async function settle(
  { server, step, people: [ana, ben, cai], photo },
  billId,
) {
  const { groupId } = await server.store.get(billDoc(billId));
  const [{ id: debtId }] = (await lineOn(server, billId, ben.uid)).debts;
  await step(ana, 'setPaymentQr', { photo }, FOR_ANYONE);
  await step(ana, 'agreeToBeOwed', { debtIds: [debtId] }, { not: cai });
  await step(
    ben,
    'readPaymentDetails',
    { debtId, withPicture: false },
    { not: cai },
  );
  await step(
    ana,
    'getGuestLink',
    { billId, seatId: `${billId}_${GUEST}` },
    { not: ben },
  );
  await step(ana, 'remindDebts', { billId });

  const coffee = await setUpFinalBill(server, [cai, ben, ana], groupId, 90_00, {
    payerId: ben.uid,
  });
  const settleUp = await step(
    cai,
    'settleGroup',
    await settleGroupInput(server, groupId),
  );
  await step(ben, 'undoSettleGroup', settleUp);
  await ben.send(
    'markReceived',
    await stepInput(server, ben, 'markReceived', coffee, ana.uid),
  );
  await reopen(server, cai, coffee);
  await cai.send('deleteBill', { billId: coffee });
  await step(ben, 'declineCorrection', { billId: coffee }, { not: cai });

  for (const [sender, name] of [
    [ben, 'disputeDebt'],
    [ben, 'withdrawDispute'],
    [ana, 'stopReminders'],
    [ana, 'resumeReminders'],
    [ben, 'markPaid'],
    [ben, 'undoPaid'],
    [ben, 'markPaid'],
    [ana, 'markReceived'],
    [ana, 'undoReceived'],
    [ana, 'markNotReceived'],
    [ana, 'forgiveDebt'],
  ]) {
    const input = await stepInput(server, sender, name, billId, ben.uid);
    await step(sender, name, input, { not: cai });
  }
  await step(
    ana,
    'reopenBill',
    { billId, revision: (await server.store.get(billDoc(billId))).revision },
    { not: ben },
  );
}

async function host({ server, step, people: [ana, ben, cai] }, { groupId }) {
  const scope = { kind: 'group', id: groupId };
  const details = (name) => ({ groupId, name, coveredBy: null, portion: 1 });
  const lola = await step(ana, 'saveGuest', details('Lola'));
  const others = [];
  for (const name of ['Lola Remy', 'Benjie', 'Kuya'])
    others.push((await ana.send('saveGuest', details(name))).guestId);
  const [remy, benjie, kuya] = others;
  await step(
    ana,
    'mergeGuests',
    { scope, seatId: remy, intoId: lola.guestId },
    { not: ben },
  );
  await step(
    ben,
    'takeSeat',
    { scope, seatId: benjie },
    { also: ['a group’s guest'] },
  );
  await step(ana, 'removeGuest', { groupId, guestId: kuya }, { not: ben });
  await step(ana, 'allowGuests', { groupId, on: true }, { not: ben });

  const { token: invite } = await readInviteOf(server, groupId);
  const [phone, laptop] = [
    newDevice(server, 'Lola'),
    newDevice(server, 'Lola'),
  ];
  const arrival = { invite, seatId: lola.guestId };
  await step(
    phone,
    'joinAsGuest',
    { ...arrival, key: phone.key, name: 'Lola' },
    FOR_ANYONE,
  );
  const { requestId } = await laptop.join(arrival);
  await step(
    ana,
    'answerSeatRequest',
    { seatRequestId: requestId, agree: true },
    { not: ben },
  );
  await step(
    phone,
    'erasePass',
    { confirmed: true },
    { not: ben, forAnyone: true },
  );
  await step(cai, 'keepPass', { key: laptop.key }, FOR_ANYONE);

  const { billId } = await setUpBill(server, ana, null, {
    mode: 'equal',
    dinerIds: [ana.uid],
    total: 90_00,
  });
  await step(ana, 'getBillLink', { billId }, { not: ben });
  const { token } = await step(
    ana,
    'replaceBillLink',
    { billId },
    { not: ben },
  );
  await step(ben, 'joinByLink', { invite: token }, FOR_ANYONE);
  await step(ana, 'letIn', { billId, seatId: ben.uid }, { not: ben });
}

async function review({ server, step, people: [ana, ben, cai], photo }, key) {
  const { lat, lng } = (await server.store.get(planDoc(key))).decision
    .restaurant.listing;
  server.advance(30 * MINUTE);
  await step(ben, 'checkIn', { ...key, lat, lng });
  await step(cai, 'askToVerify', key);
  await step(
    ana,
    'markAttendance',
    { ...key, memberId: cai.uid, attended: true },
    { not: cai },
  );
  const { photoId } = await step(ben, 'addReviewPhoto', { photo }, FOR_ANYONE);
  const opinion = {
    food: 5,
    ambience: 4,
    service: 3,
    text: 'Sarap!',
    diets: [],
    photoIds: [],
  };
  const { reviewId } = await step(
    ben,
    'postReview',
    { ...key, opinion: { ...opinion, photoIds: [photoId] } },
    { not: ana },
  );
  await step(
    ben,
    'editReview',
    { reviewId, revision: 0, opinion },
    { not: ana },
  );
  await step(cai, 'reportReview', { reviewId, reason: 'spam' }, FOR_ANYONE);
  await step(ben, 'deleteReview', { reviewId }, { not: ana });
  await cai.send('postReview', { ...key, opinion });
  await step(cai, 'deleteMyReviews', {}, FOR_ANYONE);
}

async function disperse(
  { step, people: [ana, ben, cai] },
  { groupId, planId },
) {
  await step(ana, 'cancelPlan', { groupId, planId }, { not: ben });
  await step(ana, 'removeMember', { groupId, memberId: cai.uid }, { not: ben });
  await step(
    ana,
    'handOverGroup',
    { groupId, memberId: ben.uid },
    { not: ben },
  );
  await step(ana, 'leaveGroup', { groupId }, { also: ['a group’s guest'] });
  await step(ben, 'deleteAccount', { confirmed: true }, FOR_ANYONE);
}

/**
 * One group's life, which sends each command at a moment when it should work.
 * `step(sender, name, input, {not, forAnyone})` sends it; `not` is a member in the wrong role, and `also` lists the guests who may.
 */
export async function sendEveryCommand(server, people, lineCount, step) {
  await loadCatalogue(server);
  const lines = Array.from({ length: lineCount }, (_, index) => ({
    id: `line-${index}`,
    label: `Dish ${index}`,
    qty: 1,
    total: 100_01 + index,
  }));
  const photo = (
    await drawReceipt({ items: [{ label: 'Sisig', qty: 1, total: 380_00 }] })
  ).toString('base64');
  const story = { server, step, people, lines, photo };
  const key = await decide(story, await gather(story));
  await book(story, key);
  await settle(story, await split(story, key));
  await host(story, key);
  await review(story, key);
  await disperse(story, key);
}

import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { userDoc } from '@/lib/account/refs';
import { pairOf } from '@/lib/ledger/debt';
import { debtsOfBill } from '@/lib/ledger/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { ballotDoc } from '@/lib/plans/refs';
import { DAY, HOUR, startOfManilaDay } from '@/lib/time';
import { createActors } from './actors';
import { finalize, setUpBill } from './bills';
import { setUpGroup } from './groups';
import { takeStep } from './ledger';
import { setUpOuting, setUpVote } from './plans';

const NAMES = [
  'Maria Concepcion Villanueva-Dimaculangan',
  'Ben',
  'Señora Iñiga 🌺',
];
const PLACES = [
  "Aling Nena's Original Lutong Bahay at Ihaw-Ihaw sa Kapitolyo",
  'Mesa',
  'Kanto',
  'Silantro',
  "Lola's",
];
const DISHES = [
  'Crispy pata with atchara and extra sauce',
  'Sinigang',
  'Pale Pilsen',
  'Garlic rice',
];

const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

/** A group with something on every screen, and long names throughout. Returns the ids. */
export async function setUpBusyGroup(server, { members, lines, pastDinners }) {
  const people = await createActors(
    server,
    ...times(members, (index) => NAMES[index] ?? `Diner ${index + 1}`),
  );
  const [ana, ben] = people;
  const dinerIds = people.map(({ uid }) => uid);
  const { groupId } = await setUpGroup(
    server,
    people,
    'Ortigas 14th floor Friday lunch club 🍜',
  );
  const { invite } = await setUpGroup(server, [ben], 'Badminton barkada');
  const evening = (days) =>
    startOfManilaDay(server.clock.now()) + days * DAY + 19 * HOUR;
  const everyoneWrites = (refOf, fieldsOf) =>
    server.store.transact(async (tx) =>
      dinerIds.forEach((uid, seat) =>
        tx.set(refOf(uid), { ...fieldsOf(seat), at: Date.now() }),
      ),
    );
  await ben.write(userDoc(ben.uid), {
    payment: { gcash: '09170000000', accountName: 'Benjamin Santos' },
  });

  const past = [];
  for (let count = 0; count <= pastDinners; count++) {
    past.push(
      (
        await setUpOuting(server, ana, groupId, {
          title: `Dinner ${count + 1}`,
          startsAt: server.clock.now() + HOUR,
        })
      ).key,
    );
  }
  await server.advance(5 * HOUR);
  let reviewId, finalBillId;
  for (const [index, key] of past.entries()) {
    await ana.send('markAttendance', {
      ...key,
      memberId: ana.uid,
      attended: true,
    });
    if (index === 0) continue;
    const opinion = {
      food: 5,
      ambience: 4,
      service: 4,
      text: 'Sulit! We will be back.',
      diets: ['no-pork'],
      photoIds: [],
    };
    ({ reviewId } = await ana.send('postReview', { ...key, opinion }));
    ({ billId: finalBillId } = await setUpBill(server, ana, groupId, {
      mode: 'equal',
      title: `Dinner ${index + 1}`,
      total: 12_480_50,
      dinerIds,
      payerId: ben.uid,
      planId: key.planId,
    }));
    await finalize(server, ana, finalBillId);
    const debts = await server.store.list(debtsOfBill(finalBillId));
    await ben.send('agreeToBeOwed', { debtIds: debts.map(({ id }) => id) });
  }
  await takeStep(server, people[2], 'markPaid', finalBillId);

  const vote = await setUpVote(server, ana, groupId, {
    title: 'Despedida for Tita Baby before she flies to Vancouver',
    places: PLACES,
    dates: times(5, (days) => evening(days + 9)),
  });
  await everyoneWrites(
    (uid) => ballotDoc(vote.key, uid),
    (seat) => ({
      votes: Object.fromEntries(
        vote.options
          .filter((_, index) => (index + 1) % (seat + 2) === 0)
          .map(({ id }) => [id, true]),
      ),
    }),
  );

  const outing = await setUpOuting(server, ana, groupId, {
    title: 'Birthday salu-salo',
    restaurantId: 'manam-at-the-triangle',
    startsAt: evening(3),
  });
  await everyoneWrites(
    (uid) => rsvpDoc(outing.key, uid),
    (seat) => ({
      status: ['yes', 'yes', 'maybe'][seat % 3],
      guests: Number(seat === 1),
      optionId: outing.optionId,
    }),
  );
  await setBookingRequests(
    server,
    'manam-at-the-triangle',
    'tables@restaurant.example',
  );
  await ana.send('requestBooking', {
    ...outing.key,
    partySize: 9,
    note: 'A high chair, please.',
  });

  const { billId: draftBillId } = await setUpBill(server, ana, groupId, {
    mode: 'itemized',
    title: 'Merienda at the usual place in Kapitolyo',
    dinerIds,
    serviceCharge: 250_00,
    guests: [{ name: 'Pinsan Jun', hostId: ben.uid }],
    lines: times(lines, (index) => ({
      label: DISHES[index] ?? `Dish ${index + 1}`,
      qty: 1 + (index % 3),
      total: 1200_00 - index * 7_01,
      claims: { [dinerIds[index % members]]: 'share' },
    })),
  });

  const { uid, email } = ana;
  return {
    uid,
    email,
    groupId,
    token: invite.token,
    votingId: vote.key.planId,
    outingId: outing.key.planId,
    pastId: past[0].planId,
    reviewId,
    draftBillId,
    finalBillId,
    pair: pairOf(uid, ben.uid),
  };
}

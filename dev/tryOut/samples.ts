// What the try-out page loads, all made through the product's own commands.
import QRCode from 'qrcode';
import type { Server } from '@/functions/core/server';
import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { userDoc } from '@/lib/account/refs';
import type { Receipt } from '@/lib/bills/fields';
import { guestSeatId } from '@/lib/bills/seats';
import { addMembers, NEW_BILL_ID } from '@/lib/bills/start';
import type { GroupType } from '@/lib/groups/group';
import { inviteOf } from '@/lib/groups/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { invitePath } from '@/lib/paths';
import type { Plan } from '@/lib/plans/plan';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { queryRef } from '@/lib/refs';
import { DAY, formatManila, fromManila } from '@/lib/time';
import { drawReceipt } from '@/test/support/receipts';
import { createActor, type Actor } from '../actors';

type People = Record<'ana' | 'ben' | 'cai' | 'dodong', Actor>;

const emailOf = (person: keyof People) => `${person}@sample.example`;

/** A QR Ph code for an account that does not exist. */
const ANAS_CODE =
  '00020101021127640012com.p2pqrpay0111GXCHPHM2XXX0208999644030417EXAMPLE00000000015204601653036085802PH5905ANA R6005Pasig6304D5E7';

const ORDER = {
  items: [
    { label: 'Crispy Sisig', qty: 1, total: 385_00 },
    { label: 'Sinigang na Baboy', qty: 1, total: 520_00 },
    { label: 'Kare-Kare', qty: 1, total: 645_00 },
    { label: 'Garlic Rice', qty: 4, total: 260_00 },
    { label: 'Pale Pilsen', qty: 6, total: 660_00 },
    { label: 'Halo-Halo', qty: 2, total: 390_00 },
  ],
  serviceCharge: 286_00,
};

const LUNCHES: [
  daysAgo: number,
  title: string,
  pesos: number,
  payer: keyof People,
][] = [
  [28, 'Chicken inasal', 1240, 'ana'],
  [24, 'Ramen', 1880, 'ben'],
  [20, 'Carinderia', 520, 'cai'],
  [16, 'Dim sum', 1460, 'ana'],
  [12, 'Shawarma', 680, 'dodong'],
  [8, 'Silog', 790, 'ben'],
  [4, 'Pancit bilao', 950, 'ana'],
  [1, 'Milk tea run', 645, 'cai'],
];

export const drawSampleReceipt = () => drawReceipt(ORDER);

const inDays = ({ clock }: Server, days: number, time: string) =>
  fromManila(formatManila(clock.now() + days * DAY, `yyyy-MM-dd'T${time}'`));

const seatEveryone = (people: People) =>
  addMembers(Object.values(people).map(({ uid }) => uid));

async function addPeople(server: Server): Promise<People> {
  const add = (person: keyof People, name: string) =>
    createActor(server, name, emailOf(person));
  const ana = await add('ana', 'Ana');
  await ana.write(userDoc(ana.uid), {
    payment: { gcash: '09170000000', accountName: ana.name },
  });
  const picture = await QRCode.toBuffer(ANAS_CODE, { scale: 10 });
  await ana.send('setPaymentQr', { photo: picture.toString('base64') });
  return {
    ana,
    ben: await add('ben', 'Ben'),
    cai: await add('cai', 'Cai'),
    dodong: await add('dodong', 'Dodong'),
  };
}

async function addGroup(
  server: Server,
  { ana, ...others }: People,
  name: string,
  type: GroupType,
) {
  const { groupId } = await ana.send('createGroup', { name, type });
  const { token } = (await server.store.get(inviteOf(groupId)))!;
  for (const member of Object.values(others))
    await member.send('joinGroup', { invite: token });
  return groupId;
}

/** Everyone but Ana has voted. */
async function addVote(
  server: Server,
  { ana, ...others }: People,
  groupId: string,
) {
  const { planId } = await ana.send('createPlan', {
    groupId,
    title: 'Payday dinner',
    places: [{ restaurantId: 'locavore' }, { restaurantId: 'sarsa' }],
    dates: [inDays(server, 9, '19:00'), inDays(server, 10, '19:00')],
  });
  const key = { groupId, planId };
  const options = pairingsOf((await server.store.get(planDoc(key)))!);
  for (const [member, liked] of [
    [others.ben, [0, 1]],
    [others.cai, [1, 2]],
    [others.dodong, [1, 2, 3]],
  ] as const) {
    const votes = Object.fromEntries(
      liked.map((nth) => [options[nth]!.id, true]),
    );
    await member.write(ballotDoc(key, member.uid), { votes });
  }
}

/** Already decided, at a restaurant that takes booking requests. Cai has not answered. */
async function addOuting(
  server: Server,
  { ana, ben, dodong }: People,
  groupId: string,
) {
  const restaurantId = 'manam-at-the-triangle';
  await setBookingRequests(server, restaurantId, 'tables@restaurant.example');
  const { planId } = await ana.send('createPlan', {
    groupId,
    title: 'Birthday salu-salo',
    places: [{ restaurantId }],
    dates: [inDays(server, 7, '19:00')],
    decided: true,
  });
  const key = { groupId, planId };
  const { optionId } = (await server.store.get(planDoc(key)))!.decision!;
  for (const member of [ana, ben, dodong])
    await member.write(rsvpDoc(key, member.uid), {
      status: 'yes',
      guests: 0,
      optionId,
    });
}

/** A draft with every platter shared, a child at half a portion, and two cards. */
async function addSharedDinner(people: People, groupId: string) {
  const { ana, ben, cai } = people;
  const child = guestSeatId(NEW_BILL_ID, 'miggy');
  const receipt: Receipt = {
    lines: ORDER.items.map((item, index) => ({ ...item, id: `line-${index}` })),
    serviceCharge: { amount: ORDER.serviceCharge },
    serviceBeforeVat: false,
    tax: { amount: 0 },
    taxIncluded: true,
    tip: { amount: 0 },
    fees: [],
    discounts: [],
    rounding: 0,
    deposit: 0,
    printedSubtotal: null,
    amountDue: null,
  };
  const beer = receipt.lines.find(({ label }) => label === 'Pale Pilsen')!;
  const { billId } = await ana.send('createBill', {
    groupId,
    planId: null,
    title: 'Kusina ni Lola',
    mode: 'itemized',
    total: null,
    receipt,
    final: false,
    changes: [
      ...seatEveryone(people),
      { kind: 'style', style: 'shared' },
      { kind: 'addGuest', dinerId: child, name: 'Miggy', hostId: cai.uid },
      { kind: 'portion', dinerId: child, portion: 0.5 },
      { kind: 'cover', dinerId: child, by: cai.uid },
      {
        kind: 'paidBy',
        payers: [
          { seatId: ana.uid, amount: null },
          { seatId: ben.uid, amount: 1200_00 },
        ],
      },
    ],
  });
  const dinerId = guestSeatId(billId, 'miggy');
  await ana.send('changeBill', {
    billId,
    changes: [{ kind: 'claim', lineId: beer.id, dinerId, claim: 0 }],
  });
}

/** A month of taking turns to pay, none of it settled. */
async function addLunches(server: Server, people: People, groupId: string) {
  for (const [daysAgo, title, pesos, payer] of LUNCHES)
    await people[payer].send('createBill', {
      groupId,
      planId: null,
      title,
      mode: 'equal',
      total: pesos * 100,
      final: true,
      changes: [
        ...seatEveryone(people),
        { kind: 'date', date: inDays(server, -daysAgo, '12:00') },
      ],
    });
}

/** The link that a friend with no account would get, while a sample plan is being voted on. */
async function findVoteLink({ auth, store }: Server) {
  const { uid } = await auth.getUserByEmail(emailOf('ana'));
  const [plan] = await store.list(
    queryRef<Plan>('plans', {
      anyParent: true,
      where: [
        ['organizerId', '==', uid],
        ['state', '==', 'voting'],
      ],
    }),
  );
  const invite = plan && (await store.get(inviteOf(plan.groupId)));
  return (
    invite && invitePath(invite.token, { group: plan.groupId, plan: plan.id })
  );
}

/** Loads them once. Returns who signs in on each phone, and a path for a guest. */
export async function loadSamples(server: Server) {
  const { users } = await server.auth.getUsers([{ email: emailOf('ana') }]);
  if (users.length === 0) {
    const people = await addPeople(server);
    const crew = await addGroup(server, people, 'Lunch crew', 'office');
    await addLunches(server, people, crew);
    await addVote(server, people, crew);
    const friends = await addGroup(server, people, 'Barkada', 'friends');
    await addOuting(server, people, friends);
    await addSharedDinner(people, friends);
  }
  return {
    emails: (['ana', 'ben', 'cai'] as const).map(emailOf),
    guestPath: await findVoteLink(server),
  };
}

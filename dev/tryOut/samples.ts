import type { Server } from '@/functions/core/server';
import { setBookingRequests } from '@/functions/outings/bookingContacts';
import { userDoc } from '@/lib/account/refs';
import { addMembers } from '@/lib/bills/start';
import type { GroupType } from '@/lib/groups/group';
import { inviteOf } from '@/lib/groups/refs';
import { rsvpDoc } from '@/lib/outings/refs';
import { ballotDoc, planDoc } from '@/lib/plans/refs';
import { pairingsOf } from '@/lib/plans/voting';
import { DAY, formatManila, fromManila, type Instant } from '@/lib/time';
import { createActor } from '../actors';

const NAMES = ['Ana Reyes', 'Ben Santos', 'Cai Villanueva', 'Dodong Peña'];
const emailOf = (name: string) =>
  `${name.split(' ')[0]?.toLowerCase()}@sample.example`;

/** Four people in two groups, all made through the product's own commands. Returns their addresses. */
export async function loadSamples(server: Server): Promise<string[]> {
  const emails = NAMES.map(emailOf);
  const { users } = await server.auth.getUsers(
    emails.map((email) => ({ email })),
  );
  if (users.length > 0) return emails;

  const everyone = await Promise.all(
    NAMES.map((name) => createActor(server, name, emailOf(name))),
  );
  const [ana, ...others] = everyone;
  if (!ana) return emails;
  const inDays = (days: number, time: string) =>
    fromManila(
      formatManila(server.clock.now() + days * DAY, `yyyy-MM-dd'T${time}'`),
    );

  const startGroup = async (name: string, type: GroupType) => {
    const { groupId } = await ana.send('createGroup', { name, type });
    const invite = (await server.store.get(inviteOf(groupId)))!;
    for (const member of others)
      await member.send('joinGroup', { invite: invite.token });
    return groupId;
  };

  const startPlan = async (
    groupId: string,
    title: string,
    restaurantIds: string[],
    dates: Instant[],
  ) => {
    const places = restaurantIds.map((restaurantId) => ({ restaurantId }));
    const key = {
      groupId,
      ...(await ana.send('createPlan', { groupId, title, places, dates })),
    };
    const plan = (await server.store.get(planDoc(key)))!;
    return {
      key,
      revision: plan.revision,
      optionIds: pairingsOf(plan).map(({ id }) => id),
    };
  };

  const startOuting = async (
    groupId: string,
    title: string,
    restaurantId: string,
    startsAt: Instant,
  ) => {
    const {
      key,
      revision,
      optionIds: [optionId = ''],
    } = await startPlan(groupId, title, [restaurantId], [startsAt]);
    await ana.send('pickOption', { ...key, revision, optionId });
    for (const [guests, member] of everyone.slice(0, 2).entries()) {
      await member.write(rsvpDoc(key, member.uid), {
        status: 'yes',
        guests,
        optionId,
      });
    }
  };

  const crew = await startGroup('Lunch crew', 'office');
  const vote = await startPlan(
    crew,
    'Payday dinner',
    ['locavore', 'sarsa', 'toyo-eatery'],
    [inDays(4, '19:00'), inDays(5, '12:00'), inDays(6, '19:00')],
  );
  for (const [seat, member] of others.entries()) {
    const votes = Object.fromEntries(
      vote.optionIds.map((id, index) => [id, (index + 2) % (seat + 2) === 0]),
    );
    await member.write(ballotDoc(vote.key, member.uid), { votes });
  }

  const friends = await startGroup('Barkada', 'friends');
  // One restaurant takes booking requests, and the other is "call to book".
  await setBookingRequests(
    server,
    'manam-at-the-triangle',
    'tables@restaurant.example',
  );
  await startOuting(
    friends,
    'Birthday salu-salo',
    'manam-at-the-triangle',
    inDays(7, '19:00'),
  );
  await startOuting(
    friends,
    'Reunion',
    'gallery-by-chele',
    inDays(14, '18:30'),
  );

  await ana.write(userDoc(ana.uid), {
    payment: { gcash: '09170000000', accountName: ana.name },
  });
  const changes = addMembers(everyone.map(({ uid }) => uid));
  await ana.send('createBill', {
    groupId: crew,
    planId: null,
    title: 'Milk tea run',
    mode: 'equal',
    total: 645_00,
    changes,
    final: true,
  });
  return emails;
}

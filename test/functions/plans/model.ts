// What each step should do to a plan, written with none of the product’s rules.
import { site } from '@/functions/web/site';
import { rsvpDoc } from '@/lib/outings/refs';
import { ballotDoc } from '@/lib/plans/refs';
import { DAY, HOUR, MINUTE, toManila } from '@/lib/time';

export const PLACES = Array.from({ length: 8 }, (_, index) => `P${index}`);
export const DOOR = { lat: 14.55, lng: 121.05 };
const PARTY = { partySize: 2, note: '' };
const SHIFTS = [30 * MINUTE, -30 * MINUTE, 4 * HOUR, DAY, -DAY];

const dayOf = (instant) => toManila(instant).slice(0, 10);
export const nth = (list, index) => list[index % list.length];

function winnerOf({ places, dates, votes, members, now }) {
  let winner = null;
  let best = 0;
  for (const date of dates.filter((each) => each > now).sort((a, b) => a - b))
    for (const place of places) {
      const count = members.filter(({ uid }) =>
        votes.has(`${uid} ${place} ${date}`),
      ).length;
      if (count > best) [winner, best] = [[place, date], count];
    }
  return winner;
}

const decided = (model, winner) => ({
  state: 'decided',
  winner,
  // What people are being asked to come to.
  question: winner.join(' '),
  stalled: false,
  results: model.results + 1,
});
const isVoting = (model) => model.state === 'voting';
const isUpcoming = ({ state }) => state === 'decided' || state === 'booked';
const takesVotes = (model) => isVoting(model) && model.now < model.deadline;
const mayAdd = (model, who, list, item) =>
  (takesVotes(model) || (isVoting(model) && who === model.members[0])) &&
  list.length < 5 &&
  !list.includes(item);
export const newRound = ({ now }) => ({
  state: 'voting',
  winner: null,
  stalled: false,
  deadline: now + DAY,
});

export function afterWaiting(model) {
  const { now, deadline, dates, winner, stalled } = model;
  if (isUpcoming(model))
    return now >= winner[1] + 3 * HOUR && { state: 'done' };
  if (!isVoting(model) || now < deadline) return false;
  if (stalled)
    return (
      now >= Math.max(deadline, ...dates) + 7 * DAY && { state: 'cancelled' }
    );
  return winnerOf(model) ? decided(model, winnerOf(model)) : { stalled: true };
}

function afterMoving(model, place, startsAt) {
  const [oldPlace, oldStart] = model.winner;
  if (place === oldPlace && startsAt === oldStart) return {};
  if (startsAt !== oldStart && startsAt <= model.now) return false;
  const sameDay = dayOf(startsAt) === dayOf(oldStart);
  const table = place === oldPlace && model.table;
  const stays = ([, at]) =>
    sameDay && place === oldPlace && startsAt - at <= 3 * HOUR;
  return {
    winner: [place, startsAt],
    question: sameDay ? model.question : Symbol('another day'),
    state: table?.byHand ? 'booked' : 'decided',
    table: table && (table.byHand ? table : { at: startsAt }),
    checkIns: new Map([...model.checkIns].filter(stays)),
  };
}

/** Each runs a step for real, and returns the model's change: false if it must be refused. */
export const STEPS = {
  place: ({ model, who, a, ask }) =>
    ask(
      who,
      'proposePlace',
      { place: { restaurantId: `P${a}` } },
      mayAdd(model, who, model.places, `P${a}`) && {
        places: [...model.places, `P${a}`],
      },
    ),
  date({ model, who, a, ask }) {
    const startsAt = model.now + a * 12 * HOUR;
    return ask(
      who,
      'proposeDate',
      { startsAt },
      a > 0 &&
        mayAdd(model, who, model.dates, startsAt) && {
          dates: [...model.dates, startsAt],
        },
    );
  },
  async vote({ model, who, option, optionId, key }) {
    if (!takesVotes(model)) return;
    const vote = `${who.uid} ${option.join(' ')}`;
    if (!model.votes.delete(vote)) model.votes.add(vote);
    await who.write(ballotDoc(key, who.uid), {
      votes: { [optionId]: model.votes.has(vote) },
    });
  },
  leave: ({ model: { members }, who, ask }) =>
    members.length > 1 &&
    ask(
      who,
      'leaveGroup',
      {},
      { members: members.filter((each) => each !== who) },
    ),
  close: ({ model, organize }) =>
    organize(
      'closeVoting',
      {},
      isVoting(model) && winnerOf(model) && decided(model, winnerOf(model)),
    ),
  pick: ({ model, option, optionId, organize }) =>
    organize(
      'pickOption',
      { optionId },
      isVoting(model) && option[1] > model.now && decided(model, option),
    ),
  extend: ({ model, organize }) =>
    organize(
      'setDeadline',
      { voteDeadline: model.now + DAY },
      isVoting(model) && newRound(model),
    ),
  reopen: ({ model, organize }) =>
    organize(
      'reopenVoting',
      { voteDeadline: model.now + DAY },
      model.state === 'decided' &&
        !model.table &&
        model.checkIns.size === 0 &&
        newRound(model),
    ),
  book: ({ model: { table, winner, state }, organize }) =>
    organize(
      'markBooked',
      PARTY,
      (state === 'decided' ||
        (state === 'booked' && table.at !== winner[1])) && {
        state: 'booked',
        table: { byHand: true, at: winner[1] },
      },
    ),
  request: ({ model: { table, winner, state, now }, organize }) =>
    organize(
      'requestBooking',
      PARTY,
      state === 'decided' &&
        !table &&
        now < winner[1] && { table: { at: winner[1] } },
    ),
  async confirm({ model, desks, server }) {
    // Staff may open any mail that they have ever had, and only the newest may count.
    for (const link of desks.links)
      await site.request(
        `${link}?answer=confirmed`,
        { method: 'POST' },
        server,
      );
    const { state, table, now } = model;
    return (
      state === 'decided' && table && now < table.at && { state: 'booked' }
    );
  },
  unbook: ({ model, organize }) =>
    organize(
      'withdrawBooking',
      {},
      isUpcoming(model) && !!model.table && { state: 'decided', table: null },
    ),
  moveTime({ model, b, organize }) {
    const [place, from] = model.winner ?? [null, model.now];
    const startsAt = from + SHIFTS[b];
    return organize(
      'changeOuting',
      { startsAt },
      isUpcoming(model) && afterMoving(model, place, startsAt),
    );
  },
  movePlace: ({ model, a, organize }) =>
    organize(
      'changeOuting',
      { place: { restaurantId: PLACES[a] } },
      isUpcoming(model) && afterMoving(model, PLACES[a], model.winner[1]),
    ),
  async rsvp({ model, who, key, plan }) {
    if (!isUpcoming(model)) return;
    const { optionId } = plan.decision;
    await who.write(rsvpDoc(key, who.uid), {
      status: 'yes',
      guests: 0,
      optionId,
    });
    model.answers.set(who.uid, model.question);
  },
  guest: ({ model, organize }) =>
    organize(
      'addNamedGuest',
      { name: `G${model.guests.length}` },
      isUpcoming(model) && { guests: [...model.guests, model.question] },
    ),
  checkIn: ({ model, model: { now, winner, checkIns }, who, ask }) =>
    isUpcoming(model) &&
    ask(
      who,
      'checkIn',
      DOOR,
      now >= winner[1] - 30 * MINUTE && {
        checkIns: new Map(checkIns).set(who.uid, now),
      },
    ),
  cancel: ({ model, organize }) =>
    organize(
      'cancelPlan',
      {},
      !['done', 'cancelled'].includes(model.state) && { state: 'cancelled' },
    ),
  wait: ({ a, wait }) => wait((a + 1) * 6 * HOUR),
  arrive: ({ model, wait }) =>
    isUpcoming(model) && wait(Math.max(0, model.winner[1] - model.now)),
};

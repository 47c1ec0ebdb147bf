import { z } from 'zod/v3';
import { findWinner, pairingsOf, tallyOptions } from '@/lib/plans/voting';
import { fromManila } from '@/lib/time';
import type { Trial } from '..';
import { readCases } from '../readCases';

const time = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(
    z.string().datetime({
      offset: true,
      local: true,
      message: 'Write a time like 2027-03-05T19:00:00+08:00.',
    }),
  );

const voteCase = z.object({
  now: time,
  members: z.array(z.string()),
  restaurants: z.array(z.string()),
  dates: z.array(time),
  ballots: z.record(z.array(z.tuple([z.string(), time]))).default({}),
});

/** A time that names no zone is Manila time. */
const instantOf = (text: string) =>
  /(Z|[+-]\d\d:?\d\d)$/.test(text) ? Date.parse(text) : fromManila(text);

const proposal = (index: number) => ({
  id: String(index),
  addedBy: '',
  addedAt: 0,
});

function settle({
  now,
  members,
  restaurants,
  dates,
  ballots,
}: z.output<typeof voteCase>) {
  const plan = {
    restaurants: restaurants.map((name, index) => ({
      ...proposal(index),
      name,
      listing: null,
    })),
    dates: dates.map((text, index) => ({
      ...proposal(index),
      startsAt: instantOf(text),
    })),
  };
  const cast = Object.entries(ballots).map(([id, chosen]) => ({
    id,
    at: 0,
    votes: Object.fromEntries(
      pairingsOf(plan).map(({ id: optionId, restaurant, date }) => [
        optionId,
        chosen.some(
          ([name, text]) =>
            name === restaurant.name && instantOf(text) === date.startsAt,
        ),
      ]),
    ),
  }));
  const winner = findWinner(
    tallyOptions(plan, cast, [...new Set(members)]),
    instantOf(now),
  );
  return {
    winner: winner && [winner.restaurant.name, dates[Number(winner.date.id)]],
  };
}

export const trial: Trial = (files) =>
  files.flatMap((file) => readCases(file, voteCase)).map(settle);

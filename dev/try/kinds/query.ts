import { BUNDLED_PLACES } from '@/functions/places/bundled';
import { placeCommands } from '@/lib/places/commands';
import type { Criterion } from '@/lib/places/criteria';
import { createQueryReader } from '@/lib/places/query/readQuery';
import type { Trial } from '..';

export const readQuery = createQueryReader(
  BUNDLED_PLACES.map(({ name }) => name),
);

export function labelQuery(q: string) {
  const { error } = placeCommands.searchPlaces.input.safeParse({ text: q });
  if (error) return { q, problem: error.issues[0]?.message };

  const { criteria } = readQuery(q);
  const all = (wanted: Criterion['kind']) =>
    criteria.filter(({ kind }) => kind === wanted).map(({ value }) => value);
  return {
    q,
    areas: all('area'),
    cuisines: all('cuisine'),
    notCuisines: all('notCuisine'),
    partySize: all('party')[0] ?? null,
    maxBudgetTier: all('maxBudget')[0] ?? null,
    minBudgetTier: all('minBudget')[0] ?? null,
    dietary: all('diet'),
    guideOnly: all('guide').length > 0,
  };
}

export const trial: Trial = (queries) => queries.map(labelQuery);

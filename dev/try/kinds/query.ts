import { BUNDLED_PLACES, LANDMARKS } from '@/functions/places/bundled';
import { searchablesOf } from '@/functions/places/pack';
import { linkBranches } from '@/lib/places/catalogue/chains';
import { placeCommands } from '@/lib/places/commands';
import { describeCriterion, valuesOf } from '@/lib/places/criteria';
import { search } from '@/lib/places/search/search';
import {
  createSearchIndex,
  type SearchIndex,
} from '@/lib/places/search/searchIndex';
import { NO_REVIEWS } from '@/lib/reviews/summary';
import type { Trial } from '..';

export async function indexOf(places = BUNDLED_PLACES) {
  const unreviewed = linkBranches(places).map((place) => ({
    ...place,
    reviews: NO_REVIEWS,
  }));
  return createSearchIndex(await searchablesOf(unreviewed), LANDMARKS);
}

export function labelQuery(index: SearchIndex, q: string) {
  const { data, error } = placeCommands.searchPlaces.input.safeParse({
    text: q,
  });
  if (error) return { q, problem: error.issues[0]?.message };

  const { understood, unused, results } = search(data, {
    index,
    now: Date.now(),
  });
  const landmarkAreas = valuesOf(understood, 'near').flatMap(
    (near) => LANDMARKS.find(({ name }) => name === near)?.areas[0] ?? [],
  );
  return {
    q,
    areas: [...new Set([...valuesOf(understood, 'area'), ...landmarkAreas])],
    cuisines: valuesOf(understood, 'cuisine'),
    notCuisines: valuesOf(understood, 'notCuisine'),
    partySize: valuesOf(understood, 'party')[0] ?? null,
    maxBudgetTier: valuesOf(understood, 'maxBudget')[0] ?? null,
    minBudgetTier: valuesOf(understood, 'minBudget')[0] ?? null,
    dietary: valuesOf(understood, 'diet'),
    guideOnly: valuesOf(understood, 'guide').length > 0,
    chips: understood.map(describeCriterion),
    unused: unused.flatMap((phrase) => phrase.split(' ')),
    results: results.slice(0, 10).map(({ name }) => name),
  };
}

export const trial: Trial = async function* (queries) {
  const index = await indexOf();
  for (const q of queries) yield labelQuery(index, q);
};

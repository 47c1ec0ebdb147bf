import type { WithId } from '../../refs';
import { averageRating } from '../../reviews/summary';
import { withFamilies } from '../cuisines';
import { dietFitsOf } from '../dietFits';
import type { Diet } from '../diets';
import type { GuideTier } from '../guide';
import { nameWords } from '../query/words';
import type { Restaurant, Venue } from '../restaurant';
import type { PlaceSummary } from './reply';

/** The part of a restaurant that search holds. */
export function searchableOf(place: WithId<Restaurant>) {
  const {
    id,
    name,
    area,
    areas,
    venue,
    cuisines,
    serves,
    budget,
    diets,
    seats,
    reviews,
  } = place;
  const tier = place.guide?.tier ?? null;
  return {
    id,
    name,
    area,
    areas,
    venue,
    cuisines,
    serves,
    budget,
    diets,
    seats,
    reviews,
    tier,
  };
}

export type Searchable = ReturnType<typeof searchableOf>;

/** The stars that we expect of a place before anyone has reviewed it. */
const EXPECTED_STARS: Record<GuideTier | Venue, number> = {
  star3: 4.3,
  star2: 4.2,
  star1: 4.1,
  value: 4,
  selected: 3.85,
  restaurant: 3.5,
  cafe: 3.4,
  bar: 3.35,
  'fast-food': 3.2,
};

/** How many reviews that expectation is worth, so that one rave does not take the top. */
const EXPECTATION_WEIGHT = 3;
const STARS_PER_KNOWN_FACT = 0.02;

function scoreOf({
  tier,
  venue,
  reviews,
  cuisines,
  budget,
}: Searchable): number {
  const knownFacts = Number(cuisines.length > 0) + Number(budget !== null);
  const expected =
    EXPECTED_STARS[tier ?? venue] + knownFacts * STARS_PER_KNOWN_FACT;
  return (
    (expected * EXPECTATION_WEIGHT +
      (averageRating(reviews) ?? 0) * reviews.count) /
    (EXPECTATION_WEIGHT + reviews.count)
  );
}

export const nameKeyOf = (name: string) => nameWords(name).join('');

/** A place, with all that a search would otherwise work out afresh. */
export const entryOf = (place: Searchable) => ({
  place,
  score: scoreOf(place),
  nameKey: nameKeyOf(place.name),
  foundUnder: withFamilies(place.cuisines),
  fits: dietFitsOf(place),
});

export type Entry = ReturnType<typeof entryOf>;

export function summaryOf({ place, fits }: Entry, diets: Diet[]): PlaceSummary {
  const { id, name, area, venue, cuisines, budget, tier, reviews } = place;
  return {
    id,
    name,
    area,
    venue,
    cuisines,
    budget,
    tier,
    rating: averageRating(reviews),
    reviewCount: reviews.count,
    cover: reviews.cover,
    fits: fits.filter(({ diet }) => diets.includes(diet)),
  };
}

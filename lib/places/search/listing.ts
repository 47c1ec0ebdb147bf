import { z } from 'zod/v3';
import { averageRating } from '../../reviews/summary';
import { keyOf } from '../../stored';
import { withFamilies } from '../cuisines';
import { dietFitsOf } from '../dietFits';
import { GUIDE_TIER_LABELS, type GuideTier } from '../guide';
import { openingWeekSchema } from '../hours';
import { nameKeyOf } from '../query/words';
import { positionOf, restaurantSchema, type Venue } from '../restaurant';

/** The part of a restaurant that search holds. */
export const searchableSchema = restaurantSchema
  .pick({
    name: true,
    otherNames: true,
    area: true,
    areas: true,
    lat: true,
    lng: true,
    venue: true,
    cuisines: true,
    serves: true,
    budget: true,
    diets: true,
    seats: true,
    reviews: true,
    isChain: true,
    fame: true,
    chainId: true,
  })
  .extend({
    id: z.string(),
    address: z.string().nullish(),
    tier: keyOf(GUIDE_TIER_LABELS).nullable(),
    week: openingWeekSchema.optional(),
  });
export type Searchable = z.infer<typeof searchableSchema>;

/** The stars that we expect of a place before anyone has reviewed it. */
const EXPECTED_STARS: Record<GuideTier | Venue, number> = {
  star3: 4.3,
  star2: 4.2,
  star1: 4.1,
  value: 4,
  selected: 3.85,
  restaurant: 3.5,
  bar: 3.2,
  cafe: 3.1,
  'fast-food': 2.9,
};

const STARS_BY_FAME = [0, 0.1, 0.3, 0.55];

/** Few meals are occasions, so a dear place must be better to lead. */
const STARS_BY_BUDGET = [0, 0, 0, -0.25, -0.6];

/** How many reviews that expectation is worth, so that one rave does not take the top. */
const EXPECTATION_WEIGHT = 3;
const STARS_PER_KNOWN_FACT = 0.02;

function scoreOf(place: Searchable, fame = 0): number {
  const { tier, venue, reviews, cuisines, budget } = place;
  const knownFacts = Number(cuisines.length > 0) + Number(budget !== null);
  const expected =
    EXPECTED_STARS[tier ?? venue] +
    (STARS_BY_FAME[fame] ?? 0) +
    (STARS_BY_BUDGET[budget?.tier ?? 0] ?? 0) +
    knownFacts * STARS_PER_KNOWN_FACT;
  return (
    (expected * EXPECTATION_WEIGHT +
      (averageRating(reviews) ?? 0) * reviews.count) /
    (EXPECTATION_WEIGHT + reviews.count)
  );
}

/** A place, with all that a search would otherwise work out afresh. */
export function listingOf(place: Searchable, chain?: Searchable) {
  const { name, serves } = place;
  // The guide picked that branch, and not its chain.
  const shownAs = chain && !place.tier ? chain : place;
  return {
    place,
    shownAs,
    score: scoreOf(place, shownAs.fame),
    nameKey: nameKeyOf(name),
    position: positionOf(place),
    foundUnder: withFamilies(place.cuisines),
    isBuffet: /buffet|eat.all.you.can/i.test([name, ...serves].join()),
    fits: dietFitsOf(place),
  };
}

export type Listing = ReturnType<typeof listingOf>;

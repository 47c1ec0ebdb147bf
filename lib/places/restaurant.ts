import { z } from 'zod/v3';
import { reviewSummarySchema } from '../reviews/summary';
import { instant, keyOf } from '../stored';
import { AREA_LABELS } from './areas';
import { budgetSchema } from './budget';
import { CUISINE_LABELS } from './cuisines';
import { DIETS } from './diets';
import { guidePickSchema } from './guide';
import type { Position } from './landmarks';

export const VENUE_LABELS = {
  restaurant: 'Restaurant',
  cafe: 'Café',
  'fast-food': 'Fast food',
  bar: 'Bar',
};

export type Venue = keyof typeof VENUE_LABELS;

/** What the sources say of a place. Null is "not listed". */
const placeFactsSchema = z.object({
  name: z.string(),
  otherNames: z.array(z.string()).optional(),
  /** The district, or else the city, as people read it. */
  area: z.string(),
  /** Every district that holds it, smallest first, then its city. */
  areas: z.array(keyOf(AREA_LABELS)),
  address: z.string().nullable(),
  /** A chain has no position. */
  lat: z.number().optional(),
  lng: z.number().optional(),
  venue: keyOf(VENUE_LABELS),
  cuisines: z.array(keyOf(CUISINE_LABELS)),
  /** A source's own words for the food, such as "ramen". */
  serves: z.array(z.string()),
  budget: budgetSchema.nullable(),
  /** False where a source says no. */
  diets: z.record(z.enum(DIETS), z.boolean()),
  /** In OpenStreetMap's notation. */
  hours: z.string().nullable(),
  seats: z.number().nullable(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  guide: guidePickSchema.nullable(),
  /** Its OpenStreetMap records, such as `node/123`. */
  osmIds: z.array(z.string()),
  isChain: z.literal(true).optional(),
  /** How widely a chain is known, from 1 to 3. */
  fame: z.number().optional(),
  /** The chain that this is a branch of. */
  chainId: z.string().optional(),
});
export type PlaceFacts = z.infer<typeof placeFactsSchema>;

export const restaurantSchema = placeFactsSchema.extend({
  bookingMode: z.enum(['request', 'phone']),
  reviews: reviewSummarySchema,
  /**
   * Set by every write but an import, so that search can fetch only what
   * changed. An import reaches search as a new edition of the packed index.
   */
  updatedAt: instant,
});
export type Restaurant = z.infer<typeof restaurantSchema>;

export const positionOf = ({
  lat,
  lng,
}: Pick<PlaceFacts, 'lat' | 'lng'>): Position | null =>
  lat === undefined || lng === undefined ? null : { lat, lng };

/** "Japanese · BGC" */
export function describePlace({
  cuisines,
  venue,
  area,
}: Pick<PlaceFacts, 'cuisines' | 'venue' | 'area'>): string {
  const cooking = cuisines.map((cuisine) => CUISINE_LABELS[cuisine]).join(', ');
  return `${cooking || VENUE_LABELS[venue]} · ${area}`;
}

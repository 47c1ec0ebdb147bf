import type { ReviewSummary } from '../reviews/summary';
import type { Instant } from '../time';
import type { Area } from './areas';
import type { Budget } from './budget';
import { CUISINE_LABELS, type Cuisine } from './cuisines';
import type { Diet } from './diets';
import type { GuidePick } from './guide';

export const VENUE_LABELS = {
  restaurant: 'Restaurant',
  cafe: 'Café',
  'fast-food': 'Fast food',
  bar: 'Bar',
};

export type Venue = keyof typeof VENUE_LABELS;

/** What the sources say of a place. Null is "not listed". */
export type PlaceFacts = {
  name: string;
  /** The district, or else the city, as people read it. */
  area: string;
  /** Every district that holds it, smallest first, then its city. */
  areas: Area[];
  address: string | null;
  lat: number;
  lng: number;
  venue: Venue;
  cuisines: Cuisine[];
  /** A source's own words for the food, such as "ramen". */
  serves: string[];
  budget: Budget | null;
  /** False where a source says no. */
  diets: Partial<Record<Diet, boolean>>;
  /** In OpenStreetMap's notation. */
  hours: string | null;
  seats: number | null;
  phone: string | null;
  website: string | null;
  guide: GuidePick | null;
  /** Its OpenStreetMap records, such as `node/123`. */
  osmIds: string[];
};

export type Restaurant = PlaceFacts & {
  bookingMode: 'request' | 'phone';
  reviews: ReviewSummary;
  /**
   * Set by every write but an import, so that search can fetch only what
   * changed. An import reaches search as a new edition of the packed index.
   */
  updatedAt: Instant;
};

/** "Japanese · BGC" */
export function describePlace({
  cuisines,
  venue,
  area,
}: Pick<PlaceFacts, 'cuisines' | 'venue' | 'area'>): string {
  const cooking = cuisines.map((cuisine) => CUISINE_LABELS[cuisine]).join(', ');
  return `${cooking || VENUE_LABELS[venue]} · ${area}`;
}

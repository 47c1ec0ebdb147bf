import type { ReviewSummary } from '../reviews/summary';
import type { Instant } from '../time';

export type Restaurant = {
  name: string;
  /** The district, or else the city, as people read it. */
  area: string;
  address: string | null;
  lat: number;
  lng: number;
  phone: string | null;
  bookingMode: 'request' | 'phone';
  reviews: ReviewSummary;
  /** Every write sets this, so that search can fetch only what changed. */
  updatedAt: Instant;
};

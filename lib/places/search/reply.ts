import type { ReviewSummary } from '../../reviews/summary';
import type { Criterion } from '../criteria';
import type { DietFit } from '../dietFits';
import type { GuideTier } from '../guide';
import type { PlaceFacts } from '../restaurant';

export type PlaceSummary = Pick<
  PlaceFacts,
  'name' | 'area' | 'venue' | 'cuisines' | 'budget'
> & {
  id: string;
  tier: GuideTier | null;
  rating: number | null;
  reviewCount: number;
  cover: ReviewSummary['cover'];
  /** Only the diets that were asked for. */
  fits: DietFit[];
};

/** Chips that stand between a search and some results. */
export type Loosening = { drop: Criterion[]; count: number };

export type SearchReply = {
  results: PlaceSummary[];
  total: number;
  nextOffset: number | null;
  understood: Criterion[];
  /** Words that mean nothing to us and are in no name. */
  unmatched: string;
  /** Given only when nothing was found. */
  loosenings: Loosening[];
};

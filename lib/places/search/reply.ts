import type { ReviewSummary } from '../../reviews/summary';
import type { Criterion } from '../criteria';
import type { DietFit } from '../dietFits';
import type { GuideTier } from '../guide';
import type { Landmark } from '../landmarks';
import type { PlaceFacts } from '../restaurant';

type Rated = { rating: number | null; reviewCount: number };

export type PlaceSummary = Pick<
  PlaceFacts,
  'name' | 'area' | 'venue' | 'cuisines' | 'budget'
> &
  Rated & {
    id: string;
    tier: GuideTier | null;
    cover: ReviewSummary['cover'];
    /** Only the diets that were asked for. */
    fits: DietFit[];
    /** From the landmark that was asked for. */
    metres: number | null;
    /** For a chain, how many of its known branches fit the search. */
    branchCount: number | null;
  };

/** Chips that stand between a search and some results. */
export type Loosening = { drop: Criterion[]; count: number };

export type SearchReply = {
  results: PlaceSummary[];
  total: number;
  nextOffset: number | null;
  understood: Criterion[];
  /** Each run of words that had no effect, other than plain filler. */
  unused: string[];
  /** It said "near me", and not where that is. */
  asksWhere: boolean;
  /** It reads like a name, and no place has quite that one. */
  mayBeUnlisted: boolean;
  /** Given only when nothing was found. */
  loosenings: Loosening[];
};

export type Branch = Rated & {
  id: string;
  area: string;
  address: string | null;
  /** The landmark that it is in or beside. */
  near: string | null;
};

export type LandmarkSummary = Pick<
  Landmark,
  'id' | 'name' | 'kind' | 'lat' | 'lng'
> & { area: string };

export type Locations = {
  branches: Branch[];
  /** Of all that fit, some of which may not be listed. */
  branchCount: number;
  landmarks: LandmarkSummary[];
};

import type { PhotoKey } from '../photos';
import type { Diet } from '../places/diets';

export const ASPECTS = ['food', 'ambience', 'service'] as const;

export type Aspect = (typeof ASPECTS)[number];

/** Kept on a restaurant. Whole stars are summed, so that averages never drift. */
export type ReviewSummary = {
  count: number;
  stars: Record<Aspect, number>;
  /** How many verified diners ticked each diet. */
  diets: Partial<Record<Diet, number>>;
  cover: PhotoKey | null;
};

export const NO_REVIEWS: ReviewSummary = {
  count: 0,
  stars: { food: 0, ambience: 0, service: 0 },
  diets: {},
  cover: null,
};

/** For one aspect, or over all three. Null with no reviews. */
export function averageRating(
  { count, stars }: ReviewSummary,
  aspect?: Aspect,
): number | null {
  if (count === 0) return null;
  return (
    (aspect
      ? stars[aspect]
      : (stars.food + stars.ambience + stars.service) / ASPECTS.length) / count
  );
}
